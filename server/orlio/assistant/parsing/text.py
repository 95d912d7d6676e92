"""Normalization that makes typed text comparable with the lexicon and the catalog."""

import re
import unicodedata

_LATIN_ACCENT_PATTERN = re.compile(r"[\u0300-\u036f]")
# Japanese has no spaces, so each kana or kanji is a token. U+30FB, the middle dot, separates.
_TOKEN_PATTERN = re.compile(r"[a-z0-9]+|[\u3005\u3041-\u30fa\u30fc\u4e00-\u9fff]")
_REPLACEMENTS = {
    "ヴァ": "バ",
    "ヴィ": "ビ",
    "ヴェ": "ベ",
    "ヴォ": "ボ",
    "ヴ": "ブ",
    "œ": "oe",
    "’": "'",
    "′": "'",
    "”": '"',
    "&": " and ",
}
_UMLAUT_DIGRAPHS = str.maketrans({"ä": "ae", "ö": "oe", "ü": "ue"})


def normalize_text(text: str) -> str:
    """Fold case, character width and Latin accents."""
    decomposed = unicodedata.normalize("NFKD", text.replace("™", "").casefold())
    normalized = unicodedata.normalize("NFC", _LATIN_ACCENT_PATTERN.sub("", decomposed))
    for old, new in _REPLACEMENTS.items():
        normalized = normalized.replace(old, new)
    return normalized


def split_tokens(text: str) -> list[str]:
    return _TOKEN_PATTERN.findall(normalize_text(text))


def list_spellings(phrase: str) -> set[str]:
    """Return `phrase`, and its spelling on a keyboard without umlauts."""
    return {phrase, phrase.translate(_UMLAUT_DIGRAPHS)}
