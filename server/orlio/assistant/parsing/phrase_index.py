"""Longest-match lookup of phrases in a list of tokens."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar

from rapidfuzz import process
from rapidfuzz.distance import OSA

from orlio.assistant.parsing.text import list_spellings, split_tokens

ValueT = TypeVar("ValueT")

MIN_JOINED_LENGTH = 6
"""From this length on, spacing is ignored: "spider man" equals "spiderman"."""

MIN_TYPO_LENGTH = 5
MIN_JAPANESE_TYPO_LENGTH = 4

_REPEATED_LETTER_PATTERN = re.compile(r"(.)\1+")
_KATAKANA_BY_HIRAGANA = {code: code + ord("ア") - ord("あ") for code in range(ord("ぁ"), ord("ゖ"))}
_EQUIVALENT_LETTERS = str.maketrans("ykz", "ics", "ー") | _KATAKANA_BY_HIRAGANA


@dataclass(frozen=True)
class Match(Generic[ValueT]):
    """The values of the phrase at `tokens[start:end]`."""

    start: int
    end: int
    values: tuple[ValueT, ...]


def _create_key(tokens: Sequence[str]) -> str:
    joined = "".join(tokens)
    return joined if len(joined) >= MIN_JOINED_LENGTH else " ".join(tokens)


def fold_spelling(text: str) -> str:
    """Remove the differences that most misspellings consist of: "mumy" equals "mummy"."""
    return _REPEATED_LETTER_PATTERN.sub(r"\1", text.translate(_EQUIVALENT_LETTERS))


def _get_max_edit_distance(length: int) -> int:
    return sum(length >= threshold for threshold in (6, 11, 17))


class PhraseIndex(Generic[ValueT]):
    """Maps phrases to values. `stem*` matches the start of a word, and `*stem*` any part of one."""

    def __init__(self, entries: Iterable[tuple[str, ValueT]]) -> None:
        self._phrases: dict[str, list[ValueT]] = defaultdict(list)
        self._prefixes: dict[str, list[ValueT]] = defaultdict(list)
        self._infixes: dict[str, list[ValueT]] = defaultdict(list)
        self._folded_by_initial: dict[str, dict[str, list[ValueT]]] = defaultdict(dict)
        self._partial_phrases: set[str] = set()
        for phrase, value in entries:
            for spelling in list_spellings(phrase):
                self._add(spelling, value)

    def _add(self, phrase: str, value: ValueT) -> None:
        tokens = split_tokens(phrase)
        joined = "".join(tokens)
        if phrase.startswith("*"):
            self._infixes[joined].append(value)
        elif phrase.endswith("*"):
            self._prefixes[" ".join(tokens)].append(value)
        else:
            self._phrases[_create_key(tokens)].append(value)
        self._partial_phrases.update(joined[:length] for length in range(1, len(joined)))
        if len(joined) >= (MIN_TYPO_LENGTH if joined.isascii() else MIN_JAPANESE_TYPO_LENGTH):
            folded = fold_spelling(joined)
            self._folded_by_initial[folded[0]].setdefault(folded, []).append(value)

    def _look_up(self, tokens: Sequence[str]) -> list[ValueT]:
        if values := self._phrases.get(_create_key(tokens)):
            return values
        text = " ".join(tokens)
        prefixes = (text[:length] for length in range(len(text), len(text) - len(tokens[-1]), -1))
        values = next((self._prefixes[row] for row in prefixes if row in self._prefixes), [])
        if len(tokens) > 1:
            return values
        return values + [
            value for stem, row in self._infixes.items() if stem in text for value in row
        ]

    def match_at(self, tokens: Sequence[str], start: int) -> Match[ValueT] | None:
        """Return the longest phrase that begins at `tokens[start]`."""
        match = None
        for end in range(start + 1, len(tokens) + 1):
            if values := self._look_up(tokens[start:end]):
                match = Match(start, end, tuple(dict.fromkeys(values)))
            if "".join(tokens[start:end]) not in self._partial_phrases:
                break
        return match

    def look_up_misspelled(self, text: str) -> tuple[ValueT, ...]:
        """Return the values of the closest phrase with the same initial, if one is close enough."""
        folded = fold_spelling(text)
        candidates = self._folded_by_initial.get(folded[:1], {})
        closest = process.extractOne(
            folded,
            candidates.keys(),
            scorer=OSA.distance,
            score_cutoff=_get_max_edit_distance(len(folded)),
        )
        # A short phrase is one edit away from too many words.
        if closest is None or (closest[1] > 0 and len(closest[0]) < MIN_TYPO_LENGTH):
            return ()
        return tuple(dict.fromkeys(candidates[closest[0]]))
