"""Rewrites the number words that occur in ages and heights as digits."""

import re
from functools import cache
from itertools import product

from orlio.assistant.schemas import Language

_VALUES = (*range(1, 20), 20, 30, 40, 50)

# One entry per value of `_VALUES`, in normalized spelling. A slash separates variants.
_WORDS: dict[Language, str] = {
    "en": "one two three four five six seven eight nine ten eleven twelve thirteen fourteen "
    "fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty",
    "es": "un/uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce "
    "quince dieciseis diecisiete dieciocho diecinueve veinte/veinti treinta cuarenta cincuenta",
    "pt": "um dois tres quatro cinco seis sete oito nove dez onze doze treze quatorze/catorze "
    "quinze dezesseis dezessete dezoito dezenove vinte trinta quarenta cinquenta",
    "fr": "un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze "
    "seize dix-sept dix-huit dix-neuf vingt trente quarante cinquante",
    "de": "ein/eins/einem/anderthalb zwei drei vier funf/fuenf sechs sieben acht neun zehn elf "
    "zwolf/zwoelf dreizehn vierzehn funfzehn sechzehn siebzehn achtzehn neunzehn zwanzig dreissig "
    "vierzig funfzig",
    "it": "un/uno due tre quattro cinque sei sette otto nove dieci undici dodici tredici "
    "quattordici quindici sedici diciassette diciotto diciannove venti/vent trenta/trent "
    "quaranta/quarant cinquanta/cinquant",
    "ja": "一 二 三 四 五 六 七 八 九 十 十一 十二 十三 十四 十五 十六 十七 十八 十九 "
    "二十 三十 四十 五十",
}
_COMPOUND_FORMATS: dict[Language, tuple[str, ...]] = {
    "en": ("{tens} {units}", "{tens}-{units}"),
    "es": ("{tens} y {units}", "{tens}{units}"),
    "pt": ("{tens} e {units}",),
    "fr": ("{tens} {units}", "{tens}-{units}", "{tens} et {units}"),
    "de": ("{units}und{tens}",),
    "it": ("{tens}{units}",),
    "ja": ("{tens}{units}",),
}


@cache
def _index_words(language: Language) -> dict[str, int]:
    """Return the value of each number word from 1 to 59."""
    values = {
        word: value
        for variants, value in zip(_WORDS[language].split(), _VALUES, strict=True)
        for word in variants.split("/")
    }
    tens_words = [word for word, value in values.items() if value >= 20]
    units_words = [word for word, value in values.items() if value < 10]
    return values | {
        template.format(tens=tens, units=units): values[tens] + values[units]
        for template, tens, units in product(_COMPOUND_FORMATS[language], tens_words, units_words)
    }


@cache
def _compile_pattern(language: Language) -> re.Pattern[str]:
    alternatives = "|".join(sorted(_index_words(language), key=len, reverse=True))
    # German joins the number to what follows, as in "dreijährig" and "zweieinhalb".
    return re.compile(rf"(?<![a-z])({alternatives})(?:einhalb)?(?=jae?hr|[^a-z]|$)")


def replace_number_words(normalized_text: str, language: Language) -> str:
    values = _index_words(language)
    return _compile_pattern(language).sub(lambda match: str(values[match[1]]), normalized_text)
