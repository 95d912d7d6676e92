"""Weighs an amount by the words that label it, such as "was", "CAD" or "per oz"."""

import math
import re
from collections.abc import Sequence
from dataclasses import dataclass

from orlio.ocr.amounts import Amount
from orlio.ocr.text import Box, TextLine

UNLABELED_WEIGHT = 1.0
# A word on another line may label something else, so it cannot demote a much larger price.
MIN_ADJACENT_WEIGHT = 0.5
# The greatest distance of a label on the amount's row, in digit heights.
MAX_ROW_GAP = 3
NEGATIVE_PATTERN = re.compile(r" ?- ?\$?")
# "2 for $5" and "2/$5" announce an offer.
MULTIPLE_PATTERN = re.compile(r"(?<![\d.])\d\d? ?(/|for) ?[$s]? ?$", re.IGNORECASE)


@dataclass(frozen=True)
class LabelKind:
    """The patterns match lowercase text without spaces or punctuation, around an amount."""

    weight: float
    prefix_pattern: str
    suffix_pattern: str


FORMER_PRICE = LabelKind(
    0.3, r"was|reg|regular|orig|original|originally|msrp|compare(at|to)|list|retail|value", r"value"
)
UNIT_PRICE = LabelKind(0.3, r"^or|unit|per[a-z]{2,5}", r"per[a-z]{2,5}|/[a-z]{2,4}")
SAVINGS = LabelKind(0.04, r"save|saveupto|saving|discount|rebate|coupon|take", r"off|saving")
FOREIGN_PRICE = LabelKind(
    0.04, r"cad|^can|cdn|canada|^ca?|^eur|gbp|mxn|aud|£|¥", r"cad|can$|cdn|canada|ca$|eur|gbp|mxn"
)
CURRENT_PRICE = LabelKind(1.5, r"now|sale|^y?our|youpay|outlet|clearance|^us[ad]?", r"us[ad]?$")
LABEL_KINDS = (FORMER_PRICE, UNIT_PRICE, SAVINGS, FOREIGN_PRICE, CURRENT_PRICE)


def weigh_label(amount: Amount, lines: Sequence[TextLine]) -> float | None:
    """Return the weight of the label of `amount`, in its own or an adjacent line, if it has one."""
    return _weigh_inline_label(amount) or _weigh_adjacent_label(amount.box, lines)


def _weigh_inline_label(amount: Amount) -> float | None:
    if MULTIPLE_PATTERN.search(amount.text_before):
        return CURRENT_PRICE.weight
    if NEGATIVE_PATTERN.fullmatch(amount.text_before):
        return SAVINGS.weight
    *earlier_parts, prefix = re.split(r"\d", amount.text_before)
    suffix, *later_parts = re.split(r"\d", amount.text_after)
    prefix_weight, suffix_weight = _weigh_prefix(prefix), _weigh_suffix(suffix)
    if not (prefix_weight and suffix_weight):
        return prefix_weight or suffix_weight
    # A word between two amounts labels the one that has no label on its outer side.
    if later_parts:
        return prefix_weight
    return suffix_weight if earlier_parts else min(prefix_weight, suffix_weight)


def _weigh_adjacent_label(box: Box, lines: Sequence[TextLine]) -> float | None:
    """Weigh the nearest line of words beside or above `box` that no other number is nearer to."""
    word_lines = [line for line in lines if not re.search(r"\d", line.text)]
    other_boxes = [
        line.box
        for line in lines
        if re.search(r"\d\.\d|\$", line.text) and not line.box.overlaps(box)
    ]
    for line in sorted(word_lines, key=lambda line: _measure_label_distance(box, line.box)):
        distance = _measure_label_distance(box, line.box)
        if distance == math.inf:
            break
        if any(_measure_label_distance(other, line.box) < distance for other in other_boxes):
            continue
        along, down = box.measure_offset(line.box)
        is_suffix = along > box.width / 2 and abs(down) < box.height / 2
        if weight := _weigh_suffix(line.text) if is_suffix else _weigh_prefix(line.text):
            return max(weight, MIN_ADJACENT_WEIGHT)
    return None


def _measure_label_distance(number_box: Box, label_box: Box) -> float:
    """Return the gap in pixels to a label beside or above a number, or else infinity."""
    horizontal_gap, vertical_gap = number_box.measure_gaps(label_box)
    _, down = number_box.measure_offset(label_box)
    if abs(down) < number_box.height / 2 and horizontal_gap < MAX_ROW_GAP * number_box.height:
        return horizontal_gap
    if down < 0 and max(horizontal_gap, vertical_gap) < number_box.height:
        # A number on the label's own row has the stronger claim, so this gap counts for more.
        return max(vertical_gap, 0) + label_box.height
    return math.inf


def _weigh_prefix(text: str) -> float | None:
    label = _normalize_label(text)
    for kind in LABEL_KINDS:
        # The final "s" is a plural, or a misread "$".
        if re.search(f"({kind.prefix_pattern})(price)?s?$", label):
            return kind.weight
    return None


def _weigh_suffix(text: str) -> float | None:
    label = _normalize_label(text)
    return next((kind.weight for kind in LABEL_KINDS if re.match(kind.suffix_pattern, label)), None)


def _normalize_label(text: str) -> str:
    return re.sub(r"[^a-z/£¥]", "", text.lower()).rstrip("/")
