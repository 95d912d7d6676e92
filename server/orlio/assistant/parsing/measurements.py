"""Reads ages and body heights from a question."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from orlio.assistant.parsing.numbers import replace_number_words
from orlio.assistant.parsing.text import normalize_text
from orlio.assistant.schemas import Language
from orlio.catalog.models import CENTIMETRES_PER_INCH

MIN_HEIGHT_CM = 45
MAX_HEIGHT_CM = 230
MAX_AGE = 99

_START = r"(?<![0-9$:])(?<![0-9][.,])"
_WORD_END = r"(?![a-z])"
_AND = r"(?:and|y|e|et|und|u|o|or|ou|oder|と)"
_LIST = rf"[0-9]{{1,2}}(?:\s*(?:,|、|/|\+|{_AND})\s*(?:de |di |a )?[0-9]{{1,2}}){{0,5}}"
_YEARS = (
    r"(?:(?:years?|yrs?|y[/.]?o|anos?|anitos?|aninhos?|ans?|ann[oi]|annetti|enne|j\.)"
    rf"{_WORD_END}|yearold|yrold|jae?hr|歳|才|さい)"
)
_MONTHS = rf"(?:(?:months?|mos?|meses|mois|mesi){_WORD_END}|monat|[ヶかカケヵ]月)"
_METRES = rf"(?:(?:m|mts?|met(?:er|re|ro|ri)s?){_WORD_END}|メートル)"
_CENTIMETRES = rf"(?:cms?{_WORD_END}|[cz]entim|センチ)"
_INCHES = rf"(?:\"|''|(?:ins?|inch(?:es)?|zoll|pollici){_WORD_END}|p[ou]le?g|pouce|インチ)"
_FEET = rf"(?:'|(?:ft|feet|foot|pies|pes|pieds?|fuss|piedi){_WORD_END}|フィート)"
# A number without a unit of its own is neither an age nor a height when one of these follows.
_NO_OTHER_UNIT = (
    r"(?![0-9]|[.,:][0-9]|\s*(?:[°%$€£'\"分時度円人回個]|ドル|of us|min|deg|gra[du]|dol|euro|pers|"
    r"people|kids|hour|hora|heure|stunde|(?:h|hrs?|hs|ore|uhr|[ap]m|f|km|usd|kg|lbs?)\b))"
)
# "Three years ago", "for two years" and "five months pregnant" are not ages.
_DURATION_PATTERN = re.compile(
    rf"(?:hace|faz|il y a|depuis|vor|seit|in|for the last|enceinte de|embarazada de|gravida de|"
    rf"incinta di|妊娠)\s*{_LIST}\s*(?:{_YEARS}|{_MONTHS})(?![ -]*old|ig)"
    rf"|{_LIST}\s*(?:{_YEARS}|{_MONTHS})\s*(?:ago|atras|fa\b|pregnant|de embarazo|前)"
    rf"|[0-9]\s*{_METRES}\s*{_AND}\s*(?:medio|meio|demi|mezzo)"
)
# "Almost 40 inches" and "under 3 years" are less than their number.
_UPPER_BOUND_PREFIX_PATTERN = re.compile(
    r"(?:\b(?:almost|nearly|not quite|not yet|under|below|less than|shy of|casi|menos de|"
    r"menores de|no llega al?|quase|abaixo de|presque|moins de|bientot|fast|knapp|unter|"
    r"bald|quasi|meno di|sotto (?:i|il|ai))|もうすぐ|ほぼ) ?$"
)
_UPPER_BOUND_SUFFIXES = ("弱", "未満")
_MAX_PREFIX_LENGTH = 12
_CLOCK_TIME_PATTERN = re.compile(r"\b(?:at|las?|as|alle|um|until|hasta|bis) [01][.,][0-9]{2}")


def _convert_metres(match: re.Match[str]) -> float:
    return int(match[1]) * 100 + int(match[2] or 0)


def _convert_decimal_metres(match: re.Match[str]) -> float:
    return int(match[1]) * 100 + int(match[2].ljust(2, "0"))


def _convert_centimetres(match: re.Match[str]) -> float:
    return float(match[1].replace(",", "."))


def _convert_inches(match: re.Match[str]) -> float:
    return float(match[1].replace(",", ".")) * CENTIMETRES_PER_INCH


def _convert_feet(match: re.Match[str]) -> float:
    feet = float(match[1].replace(",", "."))
    return (feet * 12 + int(match[2] or 0)) * CENTIMETRES_PER_INCH


_HeightRule = tuple[str, Callable[[re.Match[str]], float]]

# In order of priority: each rule removes what it matches from the text.
_HEIGHT_RULES: tuple[_HeightRule, ...] = (
    (rf"([0-2])[.,]([0-9]{{1,2}})\s*(?:{_METRES}|{_CENTIMETRES})", _convert_decimal_metres),
    (
        rf"([01])\s*{_METRES}(?:\s*(?:{_AND}|con)?\s*([0-9]{{1,2}}){_NO_OTHER_UNIT})?",
        _convert_metres,
    ),
    (rf"([0-9]{{2,3}}(?:[.,][0-9])?)\s*{_CENTIMETRES}", _convert_centimetres),
    (rf"([2-6](?:[.,][0-9])?)\s*{_FEET}[ .,]*(?:and )?(1[01]|[0-9](?![0-9]))?", _convert_feet),
    (rf"([2-8][0-9](?:[.,][0-9])?)[ -]*{_INCHES}(?! (?:the|line|a|orlando)\b)", _convert_inches),
    (rf"([01])[.,]([0-9]{{2}}){_NO_OTHER_UNIT}", _convert_decimal_metres),
)
_BARE_HEIGHT_RULES: tuple[_HeightRule, ...] = (
    (rf"(1)(?: {_AND} | con | )([0-9]{{2}}){_NO_OTHER_UNIT}", _convert_metres),
    (rf"([89][0-9]|1[0-9]{{2}}){_NO_OTHER_UNIT}", _convert_centimetres),
)

_BARE_INCHES_RULE: _HeightRule = (
    rf"\b(?:is|s|s?hes|only|just)(?: almost| nearly| under)? ([3-5][0-9]){_NO_OTHER_UNIT}",
    _convert_inches,
)

_MONTHS_PATTERN = re.compile(rf"{_START}([0-9]{{1,2}})[ -]*{_MONTHS}")
_AGE_PATTERNS = (
    re.compile(rf"{_START}({_LIST})(?:[.,]5| and a half| 1⁄2)?[ -]*{_YEARS}"),
    re.compile(
        rf"\b(?:1|uma|una|une|outr[oa]|otr[oa]|altr[oa]) d[ei] (1[0-7]|[2-9]){_NO_OTHER_UNIT}"
    ),
    # "DD6" is a dear daughter of six on parenting forums.
    re.compile(r"\bd[ds] ?(1[0-7]|[1-9])\b"),
    re.compile(rf"\b(?:age[sd]?|edad(?:es)?|idades?|alter|eta)(?: of| de| von)?:? ({_LIST})"),
)
_BARE_AGE_PATTERN = re.compile(
    r"\b(?:is|are|s|[s]?hes|re|only|just|turn(?:s|ed|ing)|tienen?|cumple|cumplio|de|tem|faz|fez|"
    r"ist|sind|wird|mit|fur|di|ha|compie|for a|"
    r"nearly|almost|casi|quase|presque|fast|quasi|other|kleine|grosse|andere|otr[oa]|outr[oa]|"
    r"menor|autre|petite?|altr[oa]|piccol[oa]|"
    rf"son|daughter|kids?|twins)[ (]+({_LIST}){_NO_OTHER_UNIT}"
    rf"|\(({_LIST})\)"
)
MAX_BARE_AGE = 17


@dataclass(frozen=True)
class Measurements:
    ages: tuple[int, ...]
    heights_cm: tuple[float, ...]


def _extract_matches(pattern: str | re.Pattern[str], text: str) -> tuple[list[re.Match[str]], str]:
    """Return the matches of `pattern`, and `text` without them."""
    return list(re.finditer(pattern, text)), re.sub(pattern, " ; ", text)


def _is_upper_bound(match: re.Match[str]) -> bool:
    start = max(match.start(1), match.start())
    prefix = match.string[max(start - _MAX_PREFIX_LENGTH, 0) : start]
    has_suffix = match.string.startswith(_UPPER_BOUND_SUFFIXES, match.end())
    return has_suffix or _UPPER_BOUND_PREFIX_PATTERN.search(prefix) is not None


def _list_ages(match: re.Match[str]) -> list[int]:
    ages = [int(number) for number in re.findall("[0-9]+", match[match.lastindex or 0])]
    if _is_upper_bound(match):
        ages[0] = max(ages[0] - 1, 0)
    return ages


def _extract_heights(rules: Sequence[_HeightRule], text: str) -> tuple[list[float], str]:
    """Return the heights in centimetres, and `text` without them."""
    heights_cm: list[float] = []
    for pattern, convert in rules:
        matches, text = _extract_matches(_START + pattern, text)
        heights_cm += (
            convert(row) - 1 if _is_upper_bound(row) else convert(row) for row in matches
        )
    return heights_cm, text


def read_measurements(
    text: str, language: Language, *, is_about_child: bool, is_about_height: bool
) -> Measurements:
    """Read the ages and heights in `text`.

    A number without a unit is an age only if `is_about_child`, and a height only if
    `is_about_height`. An upper bound counts as one year or one centimetre less.
    """
    text = replace_number_words(" ".join(normalize_text(text).split()), language)
    text = _CLOCK_TIME_PATTERN.sub(" ; ", _DURATION_PATTERN.sub(" ; ", text))

    heights_cm, text = _extract_heights(_HEIGHT_RULES, text)

    ages: list[int] = []
    for age_pattern in _AGE_PATTERNS:
        matches, text = _extract_matches(age_pattern, text)
        ages += (age for match in matches for age in _list_ages(match))
    # "2 years and 3 months" is one child.
    text = re.sub(rf";\s*{_AND}?\s*[0-9]{{1,2}}\s*{_MONTHS}", " ; ", text)
    matches, text = _extract_matches(_MONTHS_PATTERN, text)
    ages += (int(match[1]) // 12 for match in matches)

    if is_about_height:
        bare_heights_cm, text = _extract_heights(_BARE_HEIGHT_RULES, text)
        heights_cm += bare_heights_cm
    if is_about_height and is_about_child:
        bare_heights_cm, text = _extract_heights([_BARE_INCHES_RULE], text)
        heights_cm += bare_heights_cm
    if is_about_child:
        bare_ages = (age for row in _BARE_AGE_PATTERN.finditer(text) for age in _list_ages(row))
        ages += (age for age in bare_ages if 2 <= age <= MAX_BARE_AGE)

    return Measurements(
        ages=tuple(sorted(age for age in set(ages) if age <= MAX_AGE)),
        heights_cm=tuple(
            sorted(round(cm, 2) for cm in set(heights_cm) if MIN_HEIGHT_CM <= cm <= MAX_HEIGHT_CM)
        ),
    )
