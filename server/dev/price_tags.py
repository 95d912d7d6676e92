"""Draws hang tags and theme-park stickers with known prices, for tests and the benchmark."""

import io
import random
from collections.abc import Callable
from dataclasses import dataclass
from decimal import Decimal
from pathlib import Path

import numpy as np
from PIL import Image, ImageDraw, ImageFilter, ImageFont

FONT_DIRECTORY = Path(__file__).parents[2] / "assets" / "fonts"
BUNDLED_FONT_PATHS = sorted(FONT_DIRECTORY.glob("*.ttf"))
HANG_TAG_SIZE = (420, 720)
STICKER_SIZE = (600, 400)
PHOTO_SIZE = (960, 1280)
BRANDS = ("HARBOR & PINE", "NORTH LOOP 1973", "Studio 54", "COASTLINE", "ATLAS DENIM")
GARMENTS = ("SLIM FIT JEAN", "CREW TEE", "Fleece Hoodie", "POLO S/S", "RUNNING SHOE")
SIZES = ("SIZE M", "32 x 34", "US 10.5  EU 44", "SIZE 8", "XL / TG", "W30 L32", "4T")
SOUVENIRS = ("PLUSH 12 IN", "MUG 16 OZ", "PIN SET 2027", "EAR HEADBAND", "WAND 13.5 IN")


class TagCanvas:
    """A tag that is drawn from the top, one centered row at a time."""

    def __init__(
        self,
        size: tuple[int, int],
        font_path: Path,
        paper_color: str = "white",
        ink_color: str = "black",
    ) -> None:
        self.image = Image.new("RGB", size, paper_color)
        self._draw = ImageDraw.Draw(self.image)
        self._font_path = font_path
        self._ink_color = ink_color
        self._top = size[1] // 12

    def draw_row(self, text: str, font_size: int, is_struck: bool = False) -> None:
        """Draw `text`, smaller than `font_size` if it would not fit."""
        font = self._fit_font(text, font_size)
        position = (self.image.width / 2, self._top)
        self._draw.text(position, text, self._ink_color, font, anchor="mt")
        left, top, right, bottom = self._draw.textbbox(position, text, font, anchor="mt")
        if is_struck:
            middle = (top + bottom) / 2
            self._draw.line((left, middle, right, middle), self._ink_color, width=2)
        self._top = int(bottom + 10 + font_size * 0.2)

    def draw_superscript_price(self, price: Decimal, font_size: int) -> None:
        """Draw `price` with a small raised sign, small raised cents and no decimal point."""
        dollars, cents = f"{price:.2f}".split(".")
        large_font = self._fit_font(f"{dollars}{cents}", font_size)
        small_font = large_font.font_variant(size=large_font.size * 0.52)
        parts = [("$", small_font), (dollars, large_font), (cents, small_font)]
        left = (self.image.width - sum(font.getlength(text) for text, font in parts)) / 2
        for text, font in parts:
            self._draw.text((left, self._top), text, self._ink_color, font, anchor="lt")
            left += font.getlength(text) + 2
        self._top += int(large_font.size * 0.95)

    def draw_barcode(self, generator: random.Random, height: int) -> None:
        """Draw random bars above twelve digits, grouped as in UPC-A."""
        left = self.image.width // 2 - 140
        while left < self.image.width // 2 + 140:
            width = generator.choice((2, 2, 4, 6))
            self._draw.rectangle(
                (left, self._top, left + width, self._top + height), self._ink_color
            )
            left += width + generator.choice((4, 4, 6, 8))
        self._top += height + 6
        digits = "".join(generator.choices("0123456789", k=12))
        self.draw_row(f"{digits[0]} {digits[1:6]} {digits[6:11]} {digits[11]}", 26)

    def _fit_font(self, text: str, font_size: int) -> ImageFont.FreeTypeFont:
        # The basic layout engine is in every Pillow build, so every machine draws the same tag.
        font = ImageFont.truetype(self._font_path, font_size, layout_engine=ImageFont.Layout.BASIC)
        scale = min(1, 0.88 * self.image.width / font.getlength(text))
        return font.font_variant(size=font_size * scale)


@dataclass(frozen=True)
class GeneratedTag:
    """A photo of a tag. `price` is what a shopper in the US pays, or None if none is printed."""

    layout_name: str
    photo: Image.Image
    price: Decimal | None


def _draw_plain(canvas: TagCanvas, price: Decimal, size: int, _: random.Random) -> Decimal:
    canvas.draw_row(f"${price:,.2f}", size)
    return price


def _draw_whole_dollars(canvas: TagCanvas, price: Decimal, size: int, _: random.Random) -> Decimal:
    canvas.draw_row(f"${int(price)}", size)
    return Decimal(int(price))


def _draw_superscript(canvas: TagCanvas, price: Decimal, size: int, _: random.Random) -> Decimal:
    canvas.draw_superscript_price(price, size * 2)
    return price


def _draw_markdown(
    canvas: TagCanvas, price: Decimal, size: int, generator: random.Random
) -> Decimal:
    former_label, current_label = generator.choice(
        [("WAS", "NOW"), ("MSRP", "OUR PRICE"), ("Compare at", ""), ("Reg.", "SALE"), ("", "")]
    )
    former_text = f"{former_label} ${int(price * Decimal('1.6')) + 1}.00".strip()
    canvas.draw_row(former_text, int(size * generator.uniform(0.6, 1)), is_struck=not former_label)
    canvas.draw_row(f"{current_label} ${price}".strip(), size)
    return price


def _draw_two_currencies(
    canvas: TagCanvas, price: Decimal, size: int, generator: random.Random
) -> Decimal:
    us_format, canadian_format = generator.choice(
        [
            ("USD ${}", "CAD ${}"),
            ("${} US", "${} CAN"),
            ("U.S. ${}", "Canada ${}"),
            ("US${}", "C${}"),
        ]
    )
    rows = [us_format.format(price), canadian_format.format(price + int(price / 3) + 1)]
    generator.shuffle(rows)
    for row in generator.choice([rows, ["   ".join(rows)]]):
        canvas.draw_row(row, int(size * 0.8))
    return price


def _draw_multiple(
    canvas: TagCanvas, price: Decimal, size: int, generator: random.Random
) -> Decimal:
    total = int(price) + 2
    canvas.draw_row(generator.choice([f"2 for ${total}", f"2/${total}"]), size)
    canvas.draw_row(f"or ${total // 2 + 1}.50 each", size // 2)
    return Decimal(total)


def _draw_savings(
    canvas: TagCanvas, price: Decimal, size: int, generator: random.Random
) -> Decimal:
    canvas.draw_row(generator.choice(["40% OFF", "SAVE $10.00", "$5 OFF", "EXTRA 25%"]), size)
    canvas.draw_row(f"${price}", int(size * 0.8))
    return price


def _draw_unit_price(
    canvas: TagCanvas, price: Decimal, size: int, generator: random.Random
) -> Decimal:
    canvas.draw_row(f"UNIT PRICE {price / 3:.2f} PER LB", size // 2)
    canvas.draw_row(generator.choice([f"{price}", f"$ {price}", f"{price} ea"]), size)
    return price


def _draw_stacked_labels(
    canvas: TagCanvas, price: Decimal, size: int, generator: random.Random
) -> Decimal:
    canvas.draw_row(generator.choice(["WAS", "COMPARE AT", "Original price"]), 22)
    canvas.draw_row(f"${int(price * 2)}.00", int(size * generator.uniform(0.6, 0.9)))
    canvas.draw_row(generator.choice(["NOW", "OUR PRICE", "Clearance"]), 22)
    canvas.draw_row(f"${price}", int(size * 0.7))
    return price


def _draw_no_price(canvas: TagCanvas, _: Decimal, size: int, generator: random.Random) -> None:
    canvas.draw_row(generator.choice(["100% COTTON", "EST. 1969", "501", "3.38 FL OZ"]), size)


LAYOUTS: dict[str, Callable[[TagCanvas, Decimal, int, random.Random], Decimal | None]] = {
    "plain": _draw_plain,
    "whole dollars": _draw_whole_dollars,
    "superscript": _draw_superscript,
    "markdown": _draw_markdown,
    "two currencies": _draw_two_currencies,
    "multiple": _draw_multiple,
    "savings": _draw_savings,
    "unit price": _draw_unit_price,
    "stacked labels": _draw_stacked_labels,
    "no price": _draw_no_price,
}


def generate_tag(seed: int, font_paths: list[Path]) -> GeneratedTag:
    """Return the hang tag or sticker that `seed` selects; consecutive seeds cycle the layouts."""
    generator = random.Random(seed)
    layout_name = list(LAYOUTS)[seed % len(LAYOUTS)]
    font_path = generator.choice(font_paths)
    colors = generator.choice(
        [("white", "black"), ("ivory", "navy"), ("burlywood", "black"), ("black", "white")]
    )
    if generator.random() < 0.6:
        canvas = TagCanvas(HANG_TAG_SIZE, font_path, *colors)
        canvas.draw_row(generator.choice(BRANDS), generator.randint(40, 64))
        canvas.draw_row(generator.choice(GARMENTS), 26)
        canvas.draw_row(
            f"STYLE {generator.randint(10000, 99999)}-{generator.randint(100, 999)}", 24
        )
        canvas.draw_row(generator.choice(SIZES), generator.randint(28, 64))
        canvas.draw_barcode(generator, height=110)
    else:
        canvas = TagCanvas(STICKER_SIZE, font_path, *colors)
        canvas.draw_row(f"{generator.choice(SOUVENIRS)}  FAC-{generator.randint(10000, 99999)}", 24)
        canvas.draw_barcode(generator, height=70)
    dollars = int(10 ** generator.uniform(0.3, 2.6))
    price = Decimal(f"{dollars}.{generator.choice(['99', '99', '00', '95', '50', '97', '49'])}")
    printed_price = LAYOUTS[layout_name](canvas, price, generator.randint(36, 64), generator)
    return GeneratedTag(layout_name, simulate_photo(canvas.image, generator), printed_price)


def simulate_photo(tag_image: Image.Image, generator: random.Random) -> Image.Image:
    """Return `tag_image` tilted on a background, with uneven light, blur and noise."""
    width = generator.uniform(0.45, 0.85) * PHOTO_SIZE[0]
    tag = tag_image.convert("RGBA").resize(
        (int(width), int(width * tag_image.height / tag_image.width))
    )
    tag.thumbnail((PHOTO_SIZE[0], int(PHOTO_SIZE[1] * 0.85)))
    tag = tag.rotate(generator.uniform(-15, 15), Image.Resampling.BICUBIC, expand=True)
    photo = Image.new("RGB", PHOTO_SIZE, tuple(generator.choices(range(40, 200), k=3)))
    photo.paste(tag, ((photo.width - tag.width) // 2, (photo.height - tag.height) // 2), tag)
    keystone = [generator.uniform(-1e-4, 1e-4) for _ in range(2)]
    photo = photo.transform(
        PHOTO_SIZE,
        Image.Transform.PERSPECTIVE,
        (1, 0, 0, 0, 1, 0, *keystone),
        Image.Resampling.BILINEAR,
    ).filter(ImageFilter.GaussianBlur(generator.uniform(0.3, 1.8)))
    light = np.linspace(generator.uniform(0.55, 1), generator.uniform(0.55, 1), photo.width)
    noise = np.random.default_rng(generator.getrandbits(32)).normal(
        0, 5, (photo.height, photo.width)
    )
    pixels = np.asarray(photo) * light[:, np.newaxis] + noise[..., np.newaxis]
    return Image.fromarray(pixels.clip(0, 255).astype(np.uint8))


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: object) -> bytes:
    """Return `image` as a file of `image_format`; `options` go to Pillow's encoder."""
    buffer = io.BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()
