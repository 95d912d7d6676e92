"""Recognized text and its position in the image."""

import math
from collections.abc import Mapping
from dataclasses import dataclass
from statistics import median

LEGIBLE_CONFIDENCE = 0.9


@dataclass(frozen=True)
class Box:
    """A rotated rectangle in image pixels. `angle` is the reading direction, clockwise radians."""

    center_x: float
    center_y: float
    width: float
    height: float
    angle: float = 0.0

    def measure_offset(self, other: "Box") -> tuple[float, float]:
        """Return the offset to the center of `other`: along the line, and down from it."""
        delta_x = other.center_x - self.center_x
        delta_y = other.center_y - self.center_y
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        return delta_x * cosine + delta_y * sine, delta_y * cosine - delta_x * sine

    def measure_gaps(self, other: "Box") -> tuple[float, float]:
        """Return the horizontal and vertical gaps to `other`; an overlap is negative."""
        along, down = self.measure_offset(other)
        return (
            abs(along) - (self.width + other.width) / 2,
            abs(down) - (self.height + other.height) / 2,
        )

    def overlaps(self, other: "Box") -> bool:
        """Return whether the boxes cover the same text, rather than merely touch."""
        horizontal_gap, vertical_gap = self.measure_gaps(other)
        is_same_column = -horizontal_gap > 0.4 * min(self.width, other.width)
        is_same_row = -vertical_gap > 0.5 * min(self.height, other.height)
        return is_same_column and is_same_row

    def select_region(self, left: float, top: float, right: float, bottom: float) -> "Box":
        """Return the box with these edges, given as offsets from this box's center."""
        along, down = (left + right) / 2, (top + bottom) / 2
        cosine, sine = math.cos(self.angle), math.sin(self.angle)
        return Box(
            center_x=self.center_x + along * cosine - down * sine,
            center_y=self.center_y + along * sine + down * cosine,
            width=right - left,
            height=bottom - top,
            angle=self.angle,
        )

    def merge(self, other: "Box") -> "Box":
        """Return the box at this box's angle that covers both boxes."""
        along, down = self.measure_offset(other)
        return self.select_region(
            left=min(-self.width / 2, along - other.width / 2),
            top=min(-self.height / 2, down - other.height / 2),
            right=max(self.width / 2, along + other.width / 2),
            bottom=max(self.height / 2, down + other.height / 2),
        )


@dataclass(frozen=True)
class Glyph:
    """One recognized character. `probabilities` holds its likeliest symbols; `box`, its ink."""

    symbol: str
    probabilities: Mapping[str, float]
    box: Box

    @property
    def confidence(self) -> float:
        """The probability of `symbol`."""
        return self.probabilities[self.symbol]


@dataclass(frozen=True)
class TextLine:
    """The characters recognized in one detected box, in reading order."""

    box: Box
    glyphs: tuple[Glyph, ...]

    @property
    def text(self) -> str:
        """The line's symbols; index `i` of the text is index `i` of `glyphs`."""
        return "".join(glyph.symbol for glyph in self.glyphs)

    @property
    def legible_count(self) -> int:
        """The number of visible glyphs that were recognized with high confidence."""
        return sum(
            glyph.symbol != " " and glyph.confidence >= LEGIBLE_CONFIDENCE for glyph in self.glyphs
        )

    @property
    def text_height(self) -> float:
        """The median height of the glyphs' ink."""
        return median(glyph.box.height for glyph in self.glyphs) if self.glyphs else 0
