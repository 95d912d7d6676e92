"""Weighs an amount by the words that label it, such as "was", "CAD" or "per oz"."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from orlio.ocr.amounts import Amount
from orlio.ocr.text import TextLine


@dataclass(frozen=True)
class Label:
    """A kind of label. The patterns match lowercase text without spaces or punctuation."""

    weight: float
    prefix: str
    suffix: str


LABELS = (
    # A former or reference price stays a candidate, behind the current one.
    Label(
        0.3,
        r"was|reg|regular|orig|original|originally|msrp|compareat|compareto|comparablevalue|list|retail|ticketed",
        r"value",
    ),
    Label(0.05, r"save|saveupto|savings|discount|rebate|coupon|take", r"off|savings"),
    Label(0.3, r"^or|unit|per[a-z]{2,5}", r"per[a-z]{2,5}|/[a-z]{2,4}"),
    Label(
        0.05,
        r"cad|can|cdn|canada|^ca?|eur|gbp|mxn|aud|£|¥",
        r"cad|can|cdn|canada|ca$|eur|gbp|mxn|aud",
    ),
    Label(1.5, r"now|sale|our|your|youpay|outlet|clearance|usd|usa|^us", r"usd|usa|us$"),
)


def weigh_labels(amount: Amount, lines: Sequence[TextLine]) -> float:
    """Return the weight of the label of `amount`, in its own or an adjacent line."""
    text_before = _normalize_label(re.split(r"\d", amount.text_before)[-1])
    text_after = _normalize_label(re.split(r"\d", amount.text_after)[0])
    weight = _match_prefix(text_before) or _match_suffix(text_after)
    if weight:
        return weight
    for line in _list_adjacent_lines(amount, lines):
        along, down = amount.box.measure_offset(line.box)
        is_after = along > amount.box.width / 2 and abs(down) < amount.box.height / 2
        text = _normalize_label(line.text)
        weight = _match_suffix(text) if is_after else _match_prefix(text)
        if weight:
            return weight
    return 1.0


def _list_adjacent_lines(amount: Amount, lines: Sequence[TextLine]) -> list[TextLine]:
    """Return the lines without digits that are beside or directly above `amount`, nearest first."""
    height = amount.box.height
    adjacent_lines = []
    for line in lines:
        horizontal_gap, vertical_gap = amount.box.measure_gaps(line.box)
        _, down = amount.box.measure_offset(line.box)
        is_beside = abs(down) < height / 2 and horizontal_gap < 3 * height
        is_above = down < 0 and horizontal_gap < 0 and vertical_gap < height
        if (is_beside or is_above) and not re.search(r"\d", line.text):
            adjacent_lines.append((not is_beside, max(horizontal_gap, vertical_gap), line))
    return [line for *_, line in sorted(adjacent_lines, key=lambda entry: entry[:2])]


def _normalize_label(text: str) -> str:
    return re.sub(r"[^a-z/£¥]", "", text.lower())


def _match_prefix(text: str) -> float | None:
    return next(
        (label.weight for label in LABELS if re.search(f"({label.prefix})(price)?s?$", text)), None
    )


def _match_suffix(text: str) -> float | None:
    return next((label.weight for label in LABELS if re.match(label.suffix, text)), None)
