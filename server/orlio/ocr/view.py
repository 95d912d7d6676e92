"""One rotation of a photo, and what has been read in it so far."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, field, replace
from functools import cached_property

from PIL import Image

from orlio.ocr.amounts import Amount
from orlio.ocr.extractor import PrintedPrice, extract_prices
from orlio.ocr.labels import UNLABELED_WEIGHT
from orlio.ocr.text import Box, TextLine

# Rotated text yields few legible glyphs, so this many prove that the photo is upright.
UPRIGHT_LEGIBLE_COUNT = 10
UPRIGHT_PRICE_CONFIDENCE = 0.95
# Above that of any whole-dollar reading, whose cents the coarse pass may have missed.
CLEAR_PRICE_CONFIDENCE = 0.85


@dataclass(frozen=True)
class View:
    """`boxes` are those of the coarse detection; `lines` may hold several readings of one box."""

    image: Image.Image
    boxes: list[Box]
    unread_boxes: list[Box]
    lines: list[TextLine]
    typeset_amounts: list[Amount] = field(default_factory=list)

    def add_readings(
        self, lines: Sequence[TextLine], typeset_amounts: Sequence[Amount] = ()
    ) -> "View":
        """Return a view that also holds these readings."""
        return replace(
            self,
            lines=[*self.lines, *lines],
            typeset_amounts=[*self.typeset_amounts, *typeset_amounts],
        )

    @cached_property
    def prices(self) -> list[PrintedPrice]:
        """The prices read so far, most likely first."""
        return extract_prices(self.lines, self.image.size, self.typeset_amounts)

    @property
    def legible_count(self) -> int:
        """The number of glyphs that were recognized with high confidence."""
        return sum(line.legible_count for line in self.lines)

    @property
    def is_upright(self) -> bool:
        """Whether the text is too legible for another rotation to be the right one."""
        glyph_count = sum(len(line.glyphs) for line in self.lines)
        has_legible_text = self.legible_count >= max(UPRIGHT_LEGIBLE_COUNT, glyph_count / 2)
        return has_legible_text or any(
            price.confidence >= UPRIGHT_PRICE_CONFIDENCE for price in self.prices
        )

    @property
    def has_clear_price(self) -> bool:
        """Whether the largest number is a current price with a single, confident reading."""
        if not self.prices:
            return False
        best = self.prices[0]
        number_boxes = [line.box for line in self.lines if re.search(r"\d\d", line.text)]
        largest_box = max(number_boxes, key=lambda box: box.height, default=best.box)
        return (
            largest_box.overlaps(best.box)
            and best.confidence >= CLEAR_PRICE_CONFIDENCE
            and best.label_weight >= UNLABELED_WEIGHT
            and len(best.votes) == 1
        )
