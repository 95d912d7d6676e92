"""Parses the amounts of money in one line of text."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal
from functools import reduce
from statistics import fmean

from orlio.ocr.text import Box, Glyph, TextLine

MAX_PRICE = Decimal(100_000)

NUMBER_PATTERN = re.compile(
    r"""
    (?P<sign>\$\ ?|(?<![A-RTV-Za-rtv-z])[Ss](?=\d))?   # "$" is often recognized as "S"
    (?P<whole>\d{1,3}(?:,\d{3})+(?!\d)|\d+|(?=\.\d))
    (?:\ ?[.,]\ ?(?P<fraction>\d+)|\ (?P<spaced_cents>\d\d)(?![\d.,]))?
    """,
    re.VERBOSE,
)
MEASUREMENT_SUFFIX_PATTERN = re.compile(
    r" ?(%|\"|(fl|oz|0z|ounce|lb|pound|kg|mg|ml|lt|liter|litre|gal|qt|ct|pk|pc|inch|ft|cm|mm|hp)"
    r"|(g|l|m|in|x|v|w)\b)",
    re.IGNORECASE,
)
# Digits on the other side of a separator make a date, a range or a product code.
CODE_PREFIX_PATTERN = re.compile(r"(\d[-.,:]|#)$")
CODE_SUFFIX_PATTERN = re.compile(r"[-.,:/]\d")
CENT_SUFFIX_PATTERN = re.compile(r" ?(¢|c$)")
POINTLESS_PRICE_PATTERN = re.compile(r"(?!19\d\d|20[0-3]\d)[1-9]\d{1,2}[789]")
DIGIT_LOOKALIKES = {"O": "0", "o": "0", "Z": "2", "z": "2", "g": "9", "q": "9"}
LOOKALIKE_RUN_PATTERN = re.compile(r"(?<![A-RT-Za-rt-z])[\d.OoZzgq]{3,}(?![A-Za-z])")

# A glyph below this fraction of the digits' height is in a smaller type size.
SMALL_GLYPH_RATIO = 0.75


@dataclass(frozen=True)
class Amount:
    """One reading of a printed amount. `box` bounds its digits; `confidence` is from 0 to 1."""

    value: Decimal
    confidence: float
    box: Box
    text_before: str = ""
    text_after: str = ""


def parse_amounts(line: TextLine) -> list[Amount]:
    """Return every plausible reading of each number in `line` as a price."""
    line = _replace_lookalikes(line)
    text = line.text
    matches = list(NUMBER_PATTERN.finditer(text))
    amounts = []
    for match in matches:
        text_before, text_after = text[: match.start()], text[match.end() :]
        if _is_code_or_measurement(match, text_before, text_after):
            continue
        digits = [
            glyph
            for glyph in line.glyphs[match.start("whole") : match.end()]
            if glyph.symbol.isdigit()
        ]
        box = _measure_digits(digits)
        legibility = fmean(glyph.confidence for glyph in digits) ** 2
        amounts += [
            Amount(
                value, legibility * likelihood, box, text_before + (match["sign"] or ""), text_after
            )
            for value, likelihood in _interpret_number(match, digits, text_after)
            if 0 < value <= MAX_PRICE
        ]
    return amounts


def _replace_lookalikes(line: TextLine) -> TextLine:
    """Return `line` with digits for the letters that resemble them inside a number: "$1O.99"."""
    glyphs = list(line.glyphs)
    for match in LOOKALIKE_RUN_PATTERN.finditer(line.text):
        if not re.search(r"\d", match[0]) or re.search(r"(?i)[o0]z$|\dg$", match[0]):
            continue
        for index in range(match.start(), match.end()):
            glyph = glyphs[index]
            if digit := DIGIT_LOOKALIKES.get(glyph.symbol):
                probability = 0.8 * glyph.confidence + glyph.probabilities.get(digit, 0)
                glyphs[index] = Glyph(digit, {digit: probability}, glyph.box)
    return TextLine(line.box, tuple(glyphs))


def _is_code_or_measurement(match: re.Match[str], text_before: str, text_after: str) -> bool:
    if match["sign"] and "$" in match["sign"]:
        return text_after.startswith("%")
    return bool(
        CODE_PREFIX_PATTERN.search(text_before)
        or CODE_SUFFIX_PATTERN.match(text_after)
        or MEASUREMENT_SUFFIX_PATTERN.match(text_after)
    )


def _measure_digits(digits: Sequence[Glyph]) -> Box:
    """Return the box of `digits`, as high as the tallest of them."""
    bounds = reduce(Box.merge, (glyph.box for glyph in digits))
    return replace(bounds, height=max(glyph.box.height for glyph in digits))


def _interpret_number(
    match: re.Match[str], digits: Sequence[Glyph], text_after: str
) -> Iterator[tuple[Decimal, float]]:
    """Yield each value that the number may denote, with the likelihood that it is that price."""
    sign = match["sign"] or ""
    if match["fraction"] is not None:
        if len(match["fraction"]) == 2 and len(digits) <= 7:
            yield from _interpret_cents(
                digits, bool(sign), likelihood=1.0 if len(digits) > 2 else 0.4
            )
    elif _has_raised_cents(digits):
        yield from _interpret_cents(digits, bool(sign), likelihood=0.8 if sign else 0.45)
    elif "$" in sign:
        yield Decimal(match["whole"].replace(",", "")), 0.8
        if 3 <= len(digits) <= 6 and "," not in match["whole"]:
            yield _join_digits(digits) / 100, 0.8 if match["spaced_cents"] else 0.15
    elif len(digits) <= 2 and CENT_SUFFIX_PATTERN.match(text_after):
        yield _join_digits(digits) / 100, 0.6
    elif sign and len(digits) <= 3:
        yield _join_digits(digits), 0.4
    elif POINTLESS_PRICE_PATTERN.fullmatch(match.string):
        yield _join_digits(digits) / 100, 0.3


def _interpret_cents(
    digits: Sequence[Glyph], has_sign: bool, likelihood: float
) -> Iterator[tuple[Decimal, float]]:
    """Yield the values of `digits`, whose last two are cents and whose first may be a "$"."""
    sign_probability = 0.0 if has_sign or len(digits) < 4 else _estimate_sign_probability(digits)
    yield _join_digits(digits) / 100, likelihood * (1 - sign_probability)
    if sign_probability > 0:
        yield _join_digits(digits[1:]) / 100, likelihood * sign_probability


def _estimate_sign_probability(digits: Sequence[Glyph]) -> float:
    """Return the probability that the first of `digits` is a misread "$"."""
    first = digits[0]
    is_small = first.box.height < SMALL_GLYPH_RATIO * digits[1].box.height
    if is_small and first.confidence < 0.98:
        return 0.7
    rival_probability = sum(first.probabilities.get(symbol, 0) for symbol in "$Ss")
    if rival_probability > 0.02 or (first.symbol in "358" and first.confidence < 0.9):
        return 0.4
    return 0.0


def _has_raised_cents(digits: Sequence[Glyph]) -> bool:
    if not 3 <= len(digits) <= 6:
        return False
    dollar = max((glyph.box for glyph in digits[:-2]), key=lambda box: box.height)
    return all(glyph.box.height < SMALL_GLYPH_RATIO * dollar.height for glyph in digits[-2:])


def _join_digits(digits: Sequence[Glyph]) -> Decimal:
    return Decimal("".join(glyph.symbol for glyph in digits))
