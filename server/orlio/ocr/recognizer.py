"""Reads the prices in a photo."""

import math
import re
from dataclasses import replace
from decimal import Decimal

from PIL import Image, ImageOps

from orlio.ocr.amounts import Amount, parse_amounts
from orlio.ocr.detection import detect_boxes, find_text_bounds
from orlio.ocr.extractor import list_candidates
from orlio.ocr.networks import LINE_HEIGHT_PIXELS, TextNetworks
from orlio.ocr.reading import LineReader, crop_box, crop_line, measure_line_width
from orlio.ocr.text import Box, TextLine
from orlio.ocr.typesetting import typeset_superscript_price
from orlio.ocr.view import View

# The detector finds large digits whole at a coarse scale, and small print at a fine one.
COARSE_SIDE_PIXELS = 288
CLOSE_UP_SIDE_PIXELS = 128
FINE_SIDE_PIXELS = 512
MAX_UPSCALE = 3
# Recognition time is proportional to the total width of the line images, so each pass has a limit.
COARSE_BUDGET_PIXELS = 600
FINE_BUDGET_PIXELS = 750
CLOSE_UP_BUDGET_PIXELS = 150
CONTEXT_BUDGET_PIXELS = 400

ROTATIONS_DEGREES = (0, 90, 270, 180)
MAX_TILT_RADIANS = math.radians(50)
# Bonuses, in legible glyphs, for comparing rotations of which none is clearly upright.
PRICE_BONUS = 5
UNROTATED_BONUS = 2

MAX_REREAD_COUNT = 2
MIN_REREAD_HEIGHT_SHARE = 0.5
REREAD_STRETCH = 1.4

# Up to nine characters with a digit, but no product code, range or word.
SHORT_NUMBER_PATTERN = re.compile(r"(?=.*[\d$])(?!\d{6})(?!.*\d-\d)(?!.*[A-Za-z]{3}).{1,9}")
WORDS_OR_CODE_PATTERN = re.compile(r"[A-Za-z]{4}|\d{7}")
TYPESET_PRICE_PATTERN = re.compile(r".*\w\.\w\w")


class PriceRecognizer:
    """Finds price candidates in photos. Safe to share between threads."""

    def __init__(self) -> None:
        self._networks = TextNetworks()
        self._reader = LineReader(self._networks)

    def recognize_prices(self, image: Image.Image) -> list[Decimal]:
        """Return the prices that the RGB `image` may show, most likely first."""
        view = self._find_upright_view(image)
        view = self._reread_numbers(view, view.lines)
        if view.has_clear_price:
            view = view.add_readings(self._read_context(view))
        else:
            lines = self._read_fine_lines(view)
            if not view.prices:
                lines += self._read_close_up_lines(view)
            view = self._reread_numbers(view.add_readings(lines), lines)
        return list_candidates(view.prices)

    def _find_upright_view(self, image: Image.Image) -> View:
        """Return the first rotation that is clearly upright, or else the most legible one."""
        views = []
        for degrees in ROTATIONS_DEGREES:
            view = self._read_coarse_view(image.rotate(degrees, expand=True))
            if view.is_upright:
                return view
            views.append(view)
        scores = [view.legible_count + PRICE_BONUS * bool(view.prices) for view in views]
        scores[0] += UNROTATED_BONUS
        return views[scores.index(max(scores))]

    def _read_coarse_view(self, image: Image.Image) -> View:
        boxes = _order_boxes(detect_boxes(self._networks, image, COARSE_SIDE_PIXELS))
        lines = self._read_lines(image, boxes, COARSE_BUDGET_PIXELS)
        return View(image, boxes, unread_boxes=boxes[len(lines) :], lines=lines)

    def _reread_numbers(self, view: View, lines: list[TextLine]) -> View:
        """Read the tallest numbers in `lines` in two more ways, whose results vote."""
        for box in _select_number_boxes(lines):
            view = view.add_readings(
                [self._read_stretched_line(view.image, box)],
                self._read_superscript_price(view.image, box),
            )
        return view

    def _read_context(self, view: View) -> list[TextLine]:
        """Read the boxes nearest to the price, which hold its label and any second price."""
        price_box = view.prices[0].box
        boxes = sorted(
            view.unread_boxes, key=lambda box: max(price_box.measure_gaps(box)) + box.width / 2
        )
        return self._read_lines(view.image, boxes, CONTEXT_BUDGET_PIXELS)

    def _read_fine_lines(self, view: View) -> list[TextLine]:
        """Detect again, zoomed in on the text, and read all but the known words and codes."""
        left, top, right, bottom = find_text_bounds(view.boxes, view.image.size)
        crop = view.image.crop((left, top, right, bottom))
        crop_side = math.sqrt(crop.width * crop.height)
        crop_share = crop_side / math.sqrt(view.image.width * view.image.height)
        # A smaller crop is detected at a smaller size, which still enlarges its text.
        side_pixels = min(FINE_SIDE_PIXELS * math.sqrt(crop_share), MAX_UPSCALE * crop_side)
        boxes = [
            replace(box, center_x=box.center_x + left, center_y=box.center_y + top)
            for box in detect_boxes(self._networks, crop, side_pixels)
        ]
        known_boxes = [
            line.box
            for line in view.lines
            if WORDS_OR_CODE_PATTERN.search(line.text) and not parse_amounts(line)
        ]
        new_boxes = [
            box
            for box in boxes
            if not any(
                known.overlaps(box) and box.width < 1.2 * known.width for known in known_boxes
            )
        ]
        return self._read_lines(view.image, _order_boxes(new_boxes), FINE_BUDGET_PIXELS)

    def _read_close_up_lines(self, view: View) -> list[TextLine]:
        """Detect again at a small scale, which finds digits that fill the photo."""
        boxes = _order_boxes(detect_boxes(self._networks, view.image, CLOSE_UP_SIDE_PIXELS))
        return self._read_lines(view.image, boxes, CLOSE_UP_BUDGET_PIXELS)

    def _read_lines(
        self, image: Image.Image, boxes: list[Box], budget_pixels: int
    ) -> list[TextLine]:
        """Read `boxes` in order until `budget_pixels` is spent."""
        lines = []
        for box in boxes:
            # The detector tends to cut off a leading "$".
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
        if not TYPESET_PRICE_PATTERN.fullmatch(line.text):
            return []
        return [replace(amount, box=price.box) for amount in parse_amounts(line)]


def _order_boxes(boxes: list[Box]) -> list[Box]:
    """Return the roughly horizontal `boxes`, with the tall, short ones first, as prices are."""
    horizontal_boxes = [box for box in boxes if abs(box.angle) <= MAX_TILT_RADIANS]
    return sorted(horizontal_boxes, key=lambda box: -box.height * (box.height / box.width) ** 0.3)


def _select_number_boxes(lines: list[TextLine]) -> list[Box]:
    """Return the boxes of the tallest short numbers, which are worth reading again."""
    boxes = [line.box for line in lines if SHORT_NUMBER_PATTERN.fullmatch(line.text)]
    boxes.sort(key=lambda box: -box.height)
    return [
        box
        for box in boxes[:MAX_REREAD_COUNT]
        if box.height >= MIN_REREAD_HEIGHT_SHARE * boxes[0].height
    ]
