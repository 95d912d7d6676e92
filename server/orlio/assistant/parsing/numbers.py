"""Rewrites the number words that occur in ages and heights as digits."""

import re
from functools import cache

from orlio.assistant.schemas import Language

_VALUES = (*range(1, 18), 20, 30, 40, 50)

# One entry per value of `_VALUES`, in normalized spelling. A slash separates variants.
_WORDS: dict[Language, str] = {
    "en": "one two three four five six seven eight nine ten eleven twelve thirteen fourteen "
    "fifteen sixteen seventeen twenty thirty forty fifty",
    "es": "un/uno dos tres cuatro cinco seis siete ocho nueve diez once doce trece catorce "
    "quince dieciseis diecisiete veinte treinta cuarenta cincuenta",
    "pt": "um dois tres quatro cinco seis sete oito nove dez onze doze treze quatorze/catorze "
    "quinze dezesseis dezessete vinte trinta quarenta cinquenta",
    "fr": "un deux trois quatre cinq six sept huit neuf dix onze douze treize quatorze quinze "
    "seize dix-sept vingt trente quarante cinquante",
    "de": "ein/eins/einem zwei drei vier funf/fuenf sechs sieben acht neun zehn elf zwolf/zwoelf "
    "dreizehn vierzehn funfzehn sechzehn siebzehn zwanzig dreissig vierzig funfzig",
    "it": "un due tre quattro cinque sei sette otto nove dieci undici dodici tredici quattordici "
    "quindici sedici diciassette venti trenta quaranta cinquanta",
    "ja": "一 二 三 四 五 六 七 八 九 十 十一 十二 十三 十四 十五 十六 十七 二十 三十 四十 五十",
}


@cache
def _compile_words(language: Language) -> tuple[re.Pattern[str], dict[str, int]]:
    values = {
        word: value
        for variants, value in zip(_WORDS[language].split(), _VALUES, strict=True)
        for word in variants.split("/")
    }
    alternatives = "|".join(sorted(values, key=len, reverse=True))
    # German joins the number to its unit, as in "dreijährig".
    return re.compile(rf"(?<![a-z])({alternatives})(?=jae?hr|[^a-z]|$)"), values


def replace_number_words(normalized_text: str, language: Language) -> str:
    pattern, values = _compile_words(language)
    return pattern.sub(lambda match: str(values[match[1]]), normalized_text)
