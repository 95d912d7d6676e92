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
    (?P<sign>
        \$\ ?
        | (?<![A-RT-Za-rt-z])[Ss](?=\d)  # "$" is often recognized as "S",
        | (?<=^\d/)5(?=[1-9]$)           # and as "5" in "2/$3"
    )?
    (?P<whole>\d{1,3}(?:,\d{3})+(?!\d) | \d+ | (?<!\w)(?=\.\d))
    (?:\ ?[.,]+\ ?(?P<fraction>\d+) | \ (?P<spaced_cents>\d\d)(?![\d.,%]))?
    """,
    re.VERBOSE,
)
MEASUREMENT_SUFFIX_PATTERN = re.compile(
    r" ?(%|\"|fl|oz|0z|ounce|lb|pound|kg|mg|ml|lt|liter|litre|gal|qt|ct|pk|pc|inch|ft|cm|mm|hp"
    r"|(g|l|m|in|x|v|w)\b)",
    re.IGNORECASE,
)
# Digits on the other side of a separator make a date, a range or a product code.
CODE_PREFIX_PATTERN = re.compile(r"(\d[-.,:]|#|(style|sku|item|model|size)\W*)$", re.IGNORECASE)
CODE_SUFFIX_PATTERN = re.compile(r"[-.,:]\d|/\d+(?![\d.])")
DOLLAR_PREFIX_PATTERN = re.compile(r"(usd|\d ?for) ?s?$", re.IGNORECASE)
DOLLAR_SUFFIX_PATTERN = re.compile(r" ?usd", re.IGNORECASE)
# "¢" is often recognized as "c" or "t". The capitals would also match sizes: 34C, 4T.
CENT_SUFFIX_PATTERN = re.compile(r" ?(¢|[ct] ?$)")
# A line such as "328" may be a price whose point is too faint to read. Years are excluded.
BARE_PRICE_PATTERN = re.compile(r"(?!19\d\d|20[0-3]\d)[1-9]\d{1,2}[789]")

DIGIT_LOOKALIKES = {"O": "0", "o": "0", "Z": "2", "z": "2", "g": "9", "q": "9"}
LOOKALIKE_RUN_PATTERN = re.compile(r"(?<![A-RT-Za-rt-z])[\d.OoZzgq]{3,}(?![A-Za-z])")
LOOKALIKE_UNIT_PATTERN = re.compile(r"[o0]z$|\dg$", re.IGNORECASE)

# A glyph below this fraction of the digits' height is in a smaller type size.
SMALL_GLYPH_RATIO = 0.75

# The likelihood that a number of each form is a price of the value read.
DECIMAL_LIKELIHOOD = 1.0  # 19.99
LOST_POINT_LIKELIHOOD = 0.85  # $1999, as 19.99
SIGNED_LIKELIHOOD = 0.8  # $19, or $19 with raised cents
CENT_SIGN_LIKELIHOOD = 0.6  # 99¢
UNSIGNED_LIKELIHOOD = 0.4  # .99, S19, or 19 with raised cents
BARE_LIKELIHOOD = 0.3  # 1999
UNLIKELY_POINT_LIKELIHOOD = 0.1  # $199, as 1.99

Interpretation = tuple[Decimal, float]
"""A value and its likelihood."""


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
    amounts = []
    for match in NUMBER_PATTERN.finditer(line.text):
        text_before, text_after = line.text[: match.start("whole")], line.text[match.end() :]
        if _is_code_or_measurement(text_before, text_after):
            continue
        number_glyphs = line.glyphs[match.start("whole") : match.end()]
        digits = [glyph for glyph in number_glyphs if glyph.symbol.isdigit()]
        legibility = fmean(glyph.confidence for glyph in digits) ** 2
        amounts += [
            Amount(value, legibility * likelihood, _measure_digits(digits), text_before, text_after)
            for value, likelihood in _interpret_number(match, digits, text_before, text_after)
            if 0 < value <= MAX_PRICE
        ]
    return amounts


def _replace_lookalikes(line: TextLine) -> TextLine:
    """Return `line` with digits for the letters that resemble them inside a number: "$1O.99"."""
    glyphs = list(line.glyphs)
    for match in LOOKALIKE_RUN_PATTERN.finditer(line.text):
        if not re.search(r"\d", match[0]) or LOOKALIKE_UNIT_PATTERN.search(match[0]):
            continue
        for index in range(match.start(), match.end()):
            glyph = glyphs[index]
            if digit := DIGIT_LOOKALIKES.get(glyph.symbol):
                probability = glyph.confidence + glyph.probabilities.get(digit, 0)
                glyphs[index] = Glyph(digit, {digit: probability}, glyph.box)
    return TextLine(line.box, tuple(glyphs))


def _is_code_or_measurement(text_before: str, text_after: str) -> bool:
    if text_before.rstrip().endswith("$"):
        return False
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
    match: re.Match[str], digits: Sequence[Glyph], text_before: str, text_after: str
) -> Iterator[Interpretation]:
    """Yield each price that the matched number may denote."""
    has_sign = bool(match["sign"])
    is_in_dollars = (
        "$" in (match["sign"] or "")
        or DOLLAR_PREFIX_PATTERN.search(text_before)
        or DOLLAR_SUFFIX_PATTERN.match(text_after)
    )
    if match["fraction"] is not None:
        if len(match["fraction"]) == 2:
            is_certain = bool(match["whole"] or is_in_dollars)
            likelihood = DECIMAL_LIKELIHOOD if is_certain else UNSIGNED_LIKELIHOOD
            yield from _interpret_cents(digits, has_sign, likelihood)
    elif _has_raised_cents(digits):
        likelihood = SIGNED_LIKELIHOOD if has_sign else UNSIGNED_LIKELIHOOD
        yield from _interpret_cents(digits, has_sign, likelihood)
    elif is_in_dollars:
        yield Decimal(match["whole"].replace(",", "")), SIGNED_LIKELIHOOD
        if len(digits) >= 3 and "," not in match["whole"]:
            # Few items cost $1,000, and their tags print a comma.
            is_likely = len(digits) >= 4 or match["spaced_cents"]
            likelihood = LOST_POINT_LIKELIHOOD if is_likely else UNLIKELY_POINT_LIKELIHOOD
            yield _join_digits(digits) / 100, likelihood
    elif len(digits) <= 2 and CENT_SUFFIX_PATTERN.match(text_after):
        yield _join_digits(digits) / 100, CENT_SIGN_LIKELIHOOD
    elif has_sign and len(digits) <= 3:
        yield _join_digits(digits), UNSIGNED_LIKELIHOOD
    elif BARE_PRICE_PATTERN.fullmatch(match.string.strip("Ss ")):
        yield _join_digits(digits) / 100, BARE_LIKELIHOOD


def _interpret_cents(
    digits: Sequence[Glyph], has_sign: bool, likelihood: float
) -> Iterator[Interpretation]:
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
    sign_probability = sum(first.probabilities.get(symbol, 0) for symbol in "$Ss")
    return 0.4 if sign_probability > 0.02 or first.confidence < 0.8 else 0.0


def _has_raised_cents(digits: Sequence[Glyph]) -> bool:
    """Return whether the last two of `digits` are smaller than the dollars before them."""
    if not 3 <= len(digits) <= 5:
        return False
    dollar_height = max(glyph.box.height for glyph in digits[:-2])
    return all(glyph.box.height < SMALL_GLYPH_RATIO * dollar_height for glyph in digits[-2:])


def _join_digits(digits: Sequence[Glyph]) -> Decimal:
    return Decimal("".join(glyph.symbol for glyph in digits))
