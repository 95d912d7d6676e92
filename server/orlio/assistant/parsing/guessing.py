"""Guesses a ride from one word of its name, such as "torre" or "ratatui"."""

import re
from collections import defaultdict
from collections.abc import Sequence
from functools import cache

from rapidfuzz import fuzz

from orlio.assistant.parsing.phrase_index import fold_spelling
from orlio.assistant.parsing.text import normalize_text
from orlio.catalog.models import Attraction, ParkId
from orlio.catalog.service import list_attractions

MIN_SIMILARITY = 82
"""Above 80, the score of five-letter words that differ in one letter: "tanta" is not "Tiana"."""

MIN_COMPOUND_PART_LENGTH = 5

_WORD_PATTERN = re.compile(r"[a-z]{4,}|[ァ-ヺー]{3,}")


@cache
def _index_distinctive_words(park_id: ParkId) -> dict[str, Attraction]:
    """Return the words that occur in the names of exactly one of the park's rides."""
    rides_by_word: dict[str, set[Attraction]] = defaultdict(set)
    for ride in list_attractions(park_id):
        if ride.kind == "ride":
            for word in _WORD_PATTERN.findall(normalize_text(" ".join([ride.name, *ride.aliases]))):
                rides_by_word[fold_spelling(word)].add(ride)
    return {word: rides.pop() for word, rides in rides_by_word.items() if len(rides) == 1}


def _measure_similarity(typed_word: str, name_word: str) -> float:
    # German compounds and Japanese phrases contain the word without a space around it.
    is_distinctive = len(name_word) >= MIN_COMPOUND_PART_LENGTH or not name_word.isascii()
    if is_distinctive and typed_word.startswith(name_word):
        return max(MIN_SIMILARITY, fuzz.ratio(typed_word, name_word))
    return fuzz.ratio(typed_word, name_word)


def guess_ride(unknown_words: Sequence[str], park_id: ParkId) -> Attraction | None:
    candidates = [
        (_measure_similarity(typed_word, name_word), ride)
        for typed_word in map(fold_spelling, unknown_words)
        for name_word, ride in _index_distinctive_words(park_id).items()
    ]
    similarity, ride = max(candidates, key=lambda row: row[0], default=(0, None))
    return ride if similarity >= MIN_SIMILARITY else None
