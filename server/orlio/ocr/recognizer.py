"""Reads the prices in a photo."""

import math
import re
from dataclasses import dataclass, replace
from decimal import Decimal

from PIL import Image, ImageOps

from orlio.ocr.amounts import Amount, parse_amounts
from orlio.ocr.detection import detect_boxes, find_text_bounds
from orlio.ocr.extractor import extract_prices
from orlio.ocr.networks import LINE_HEIGHT_PIXELS, TextNetworks
from orlio.ocr.reading import LineReader, crop_box, crop_line, measure_line_width
from orlio.ocr.text import Box, TextLine
from orlio.ocr.typesetting import typeset_superscript_price

# The detector finds large digits whole at a coarse scale, and small print at a fine one.
COARSE_SIDE_PIXELS = 288
FINE_SIDE_PIXELS = 512
MAX_UPSCALE = 3
# Recognition time is proportional to the total width of the line images, so each pass has a limit.
COARSE_BUDGET_PIXELS = 700
FINE_BUDGET_PIXELS = 1000
ROTATIONS_DEGREES = (0, 90, 270, 180)
MAX_TILT_RADIANS = math.radians(50)
# Rotated text yields few legible glyphs, so this many prove that the photo is upright.
UPRIGHT_LEGIBLE_COUNT = 10
MAX_REREAD_COUNT = 3
REREAD_STRETCH = 1.4
SHORT_NUMBER_PATTERN = re.compile(r"(?=.*[\d$])(?!.*\d{7}).{1,9}")
WORDS_OR_CODE_PATTERN = re.compile(r"[A-Za-z]{4}|\d{7}")


@dataclass(frozen=True)
class _View:
    """One rotation of the photo, after the coarse pass."""

    image: Image.Image
    boxes: list[Box]
    lines: list[TextLine]

    @property
    def legible_count(self) -> int:
        return sum(line.legible_count for line in self.lines)


class PriceRecognizer:
    """Finds price candidates in photos. Safe to share between threads."""

    def __init__(self) -> None:
        self._networks = TextNetworks()
        self._reader = LineReader(self._networks)

    def recognize_prices(self, image: Image.Image) -> list[Decimal]:
        """Return the prices that the RGB `image` may show, most likely first."""
        view = self._find_upright_view(image)
        lines = view.lines + self._read_fine_lines(view)
        numbers = [line for line in lines if SHORT_NUMBER_PATTERN.fullmatch(line.text)]
        numbers.sort(key=lambda line: -line.box.height)
        superscript_amounts: list[Amount] = []
        for line in numbers[:MAX_REREAD_COUNT]:
            lines.append(self._read_stretched_line(view.image, line.box))
            superscript_amounts += self._read_superscript_price(view.image, line.box)
        return [candidate.value for candidate in extract_prices(lines, superscript_amounts)]

    def _find_upright_view(self, image: Image.Image) -> _View:
        views = []
        for degrees in ROTATIONS_DEGREES:
            rotated_image = image.rotate(degrees, expand=True)
            boxes = detect_boxes(self._networks, rotated_image, COARSE_SIDE_PIXELS)
            view = _View(
                rotated_image, boxes, self._read_lines(rotated_image, boxes, COARSE_BUDGET_PIXELS)
            )
            glyph_count = sum(len(line.glyphs) for line in view.lines)
            if view.legible_count >= max(UPRIGHT_LEGIBLE_COUNT, glyph_count / 2):
                return view
            views.append(view)
        return max(
            views,
            key=lambda view: (
                view.legible_count + 2 * (view is views[0]) + 2 * bool(extract_prices(view.lines))
            ),
        )

    def _read_fine_lines(self, view: _View) -> list[TextLine]:
        """Detect again, zoomed in on the text, and read what the coarse pass left open."""
        left, top, right, bottom = find_text_bounds(view.boxes, view.image.size)
        crop = view.image.crop((left, top, right, bottom))
        side_pixels = min(FINE_SIDE_PIXELS, MAX_UPSCALE * math.sqrt(crop.width * crop.height))
        boxes = [
            replace(box, center_x=box.center_x + left, center_y=box.center_y + top)
            for box in detect_boxes(self._networks, crop, side_pixels)
        ]
        settled_boxes = [
            line.box
            for line in view.lines
            if WORDS_OR_CODE_PATTERN.search(line.text) and not parse_amounts(line)
        ]
        open_boxes = [
            box
            for box in boxes
            if not any(
                settled.overlaps(box) and box.width < 1.2 * settled.width
                for settled in settled_boxes
            )
        ]
        return self._read_lines(view.image, open_boxes, FINE_BUDGET_PIXELS)

    def _read_lines(
        self, image: Image.Image, boxes: list[Box], budget_pixels: int
    ) -> list[TextLine]:
        """Read the tall, short boxes first, as prices are, until `budget_pixels` is spent."""
        lines = []
        for box in sorted(boxes, key=lambda box: -box.height * (box.height / box.width) ** 0.3):
            if abs(box.angle) > MAX_TILT_RADIANS:
                continue
            padded_box = replace(box, width=box.width + 0.3 * box.height)
            lines.append(self._reader.read_line(crop_line(image, padded_box), padded_box))
            budget_pixels -= measure_line_width(box)
            if budget_pixels <= 0:
                break
        return lines

    def _read_stretched_line(self, image: Image.Image, box: Box) -> TextLine:
        """Read `box` widened and at full contrast, for narrow digits and faint points."""
        box = replace(box, height=box.height * 1.12, width=box.width + 0.2 * box.height)
        size = (round(REREAD_STRETCH * measure_line_width(box)), LINE_HEIGHT_PIXELS)
        line_image = ImageOps.autocontrast(crop_box(image, box, size).convert("L"), cutoff=1)
        return self._reader.read_line(line_image.convert("RGB"), box)

    def _read_superscript_price(self, image: Image.Image, box: Box) -> list[Amount]:
        price = typeset_superscript_price(image, box)
        if price is None:
            return []
        line = self._reader.read_line(price.image, price.box)
        if not re.fullmatch(r"\$?\w+\.\w\w", line.text):
            return []
        return [replace(amount, box=price.box) for amount in parse_amounts(line)]
