"""Redraws a price that has superscript cents as an ordinary decimal number.

The recognizer was trained on lines of one type size, and drops or merges small raised digits.
It reads them reliably once they are enlarged and follow a decimal point.
"""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageDraw
from scipy import ndimage

from orlio.ocr.ink import find_ink
from orlio.ocr.networks import LINE_HEIGHT_PIXELS
from orlio.ocr.reading import crop_box
from orlio.ocr.text import Box

# The detected box is scaled to this height, inside margins that recover what the detector cut.
BOX_HEIGHT_PIXELS = 80
SIDE_MARGIN_PIXELS = 160
VERTICAL_MARGIN_PIXELS = 40
DIGIT_HEIGHT_PIXELS = 36
POINT_WIDTH_PIXELS = 18

MIN_DOLLAR_HEIGHT_PIXELS = 32
# The remaining limits are fractions of the height of the dollar digits.
DOLLAR_HEIGHT_TOLERANCE = 0.2
MAX_GLYPH_GAP = 0.45
MIN_CENT_HEIGHT = 0.28
MAX_CENT_HEIGHT = 0.78
MIN_CENT_RAISE = 0.2
CENT_TOP_TOLERANCE = 0.22


@dataclass(frozen=True)
class TypesetPrice:
    """`image` is the redrawn line; `box` bounds the original digits in the photo."""

    image: Image.Image
    box: Box


@dataclass(frozen=True)
class _Component:
    """A connected area of ink, in crop pixels."""

    label: int
    left: int
    top: int
    right: int
    bottom: int

    @property
    def height(self) -> int:
        return self.bottom - self.top


def typeset_superscript_price(image: Image.Image, box: Box) -> TypesetPrice | None:
    """Return the price at `box` redrawn, or None if no small raised glyphs follow large ones."""
    scale = box.height / BOX_HEIGHT_PIXELS
    half_width = box.width / 2 + SIDE_MARGIN_PIXELS * scale
    half_height = box.height / 2 + VERTICAL_MARGIN_PIXELS * scale
    region = box.select_region(-half_width, -half_height, half_width, half_height)
    crop = crop_box(image, region, (round(region.width / scale), round(region.height / scale)))
    core = np.s_[
        VERTICAL_MARGIN_PIXELS:-VERTICAL_MARGIN_PIXELS, SIDE_MARGIN_PIXELS:-SIDE_MARGIN_PIXELS
    ]
    labels, _ = ndimage.label(find_ink(crop, core))
    components = _list_components(labels)
    dollars = _select_dollars(components, crop.width)
    cents = _select_cents(components, dollars) if dollars else []
    # Two digits that touch form one component.
    if not 1 <= len(cents) <= 2:
        return None
    digits = dollars + cents
    digits_box = region.select_region(
        left=min(digit.left for digit in digits) * scale - half_width,
        top=min(digit.top for digit in dollars) * scale - half_height,
        right=max(digit.right for digit in digits) * scale - half_width,
        bottom=max(digit.bottom for digit in dollars) * scale - half_height,
    )
    return TypesetPrice(_draw_price(labels, dollars, cents), digits_box)


def _list_components(labels: NDArray[np.int32]) -> list[_Component]:
    """Return the components from left to right, except those that the crop's edge cuts."""
    row_count, column_count = labels.shape
    components = [
        _Component(label, columns.start, rows.start, columns.stop, rows.stop)
        for label, (rows, columns) in enumerate(ndimage.find_objects(labels), start=1)
        if rows.start > 0
        and rows.stop < row_count
        and columns.start > 0
        and columns.stop < column_count
    ]
    return sorted(components, key=lambda component: component.left)


def _select_dollars(components: list[_Component], crop_width: int) -> list[_Component]:
    """Return the tallest component in the detected box, and its neighbors of the same height."""
    middle_row = VERTICAL_MARGIN_PIXELS + BOX_HEIGHT_PIXELS / 2
    on_line = [
        component for component in components if component.top < middle_row < component.bottom
    ]
    in_box = [
        component
        for component in on_line
        if SIDE_MARGIN_PIXELS
        < (component.left + component.right) / 2
        < crop_width - SIDE_MARGIN_PIXELS
    ]
    tallest = max(in_box, key=lambda component: component.height, default=None)
    if tallest is None or tallest.height < MIN_DOLLAR_HEIGHT_PIXELS:
        return []
    groups: list[list[_Component]] = []
    for component in on_line:
        if abs(component.height / tallest.height - 1) > DOLLAR_HEIGHT_TOLERANCE:
            continue
        if not groups or component.left - groups[-1][-1].right > MAX_GLYPH_GAP * tallest.height:
            groups.append([])
        groups[-1].append(component)
    return next(group for group in groups if tallest in group)


def _select_cents(components: list[_Component], dollars: list[_Component]) -> list[_Component]:
    """Return the small components that follow `dollars` and align with their top."""
    last_dollar = dollars[-1]
    height = last_dollar.height
    cents: list[_Component] = []
    for component in components:
        previous = cents[-1] if cents else last_dollar
        if (
            component.left > (previous.left + previous.right) / 2
            and component.left - previous.right < MAX_GLYPH_GAP * height
            and MIN_CENT_HEIGHT < component.height / height < MAX_CENT_HEIGHT
            and last_dollar.bottom - component.bottom > MIN_CENT_RAISE * height
            and abs(component.top - last_dollar.top) < CENT_TOP_TOLERANCE * height
        ):
            cents.append(component)
    return cents


def _draw_price(
    labels: NDArray[np.int32], dollars: list[_Component], cents: list[_Component]
) -> Image.Image:
    dollars_mask, cents_mask = _extract_mask(labels, dollars), _extract_mask(labels, cents)
    margin = (LINE_HEIGHT_PIXELS - DIGIT_HEIGHT_PIXELS) // 2
    point_left = 2 * margin + dollars_mask.width
    cents_left = point_left + POINT_WIDTH_PIXELS
    line_image = Image.new(
        "RGB", (cents_left + cents_mask.width + 2 * margin, LINE_HEIGHT_PIXELS), "white"
    )
    line_image.paste("black", (2 * margin, margin), dollars_mask)
    line_image.paste("black", (cents_left, margin), cents_mask)
    point_center = (point_left + POINT_WIDTH_PIXELS / 2, margin + DIGIT_HEIGHT_PIXELS - 4)
    ImageDraw.Draw(line_image).circle(point_center, radius=3.5, fill="black")
    return line_image


def _extract_mask(labels: NDArray[np.int32], components: list[_Component]) -> Image.Image:
    """Return the ink of `components` alone, scaled to `DIGIT_HEIGHT_PIXELS`."""
    mask = Image.fromarray(np.isin(labels, [component.label for component in components]))
    mask = mask.crop(mask.getbbox()).convert("L")
    width = max(round(mask.width * DIGIT_HEIGHT_PIXELS / mask.height), 1)
    return mask.resize((width, DIGIT_HEIGHT_PIXELS), Image.Resampling.BILINEAR)
