"""Finds the cues and catalog names in a text."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import get_args

from orlio.assistant.parsing.cues import FOOD_BY_CUE, Cue, get_cue_index
from orlio.assistant.parsing.names import Entity, get_name_index
from orlio.assistant.parsing.phrase_index import Match
from orlio.assistant.parsing.text import split_tokens
from orlio.assistant.schemas import Language
from orlio.catalog.models import ParkId

LANGUAGES: tuple[Language, ...] = get_args(Language)

MAX_INSPECTED_TOKENS = 60
"""Language detection and typo correction read this many tokens, which bounds their CPU time."""

MAX_MISSPELLED_LENGTH = 24
MIN_MISSPELLED_CUE_LENGTH = 6
MIN_DISTANT_NAME_LENGTH = 8
MAX_NEGATION_GAP = 2
REQUEST_LANGUAGE_WEIGHT = 1.5

_CONTENT_WORD_PATTERN = re.compile(r"[a-z]{4,}|[^a-z0-9 ]{3,}|[一-鿿]{2}")
_CUE_WHEN_NEGATED = {
    Cue.THRILL: Cue.GENTLE,
    Cue.COASTER: Cue.GENTLE,
    Cue.WET: Cue.RIDE,
    Cue.ALLERGEN: Cue.ALLERGY,
    **dict.fromkeys(FOOD_BY_CUE, Cue.FOOD),
}


@dataclass(frozen=True)
class Scan:
    language: Language
    """The language that the text is written in."""
    cues: frozenset[Cue]
    cues_after_names: frozenset[Cue]
    """The cues that follow the last name."""
    misspelled_cues: frozenset[Cue]
    """The cues that `unknown_words` would have if they were typing errors."""
    mentions: tuple[tuple[Entity, ...], ...]
    """For each name in the text, the entities that have it."""
    unknown_words: tuple[str, ...]


def _match_phrases(
    tokens: Sequence[str], language: Language
) -> tuple[list[Match[Cue]], list[Match[Entity]]]:
    """Return the phrases that no longer phrase contains, so "hot dog" is not about heat."""
    cue_index, name_index = get_cue_index(language), get_name_index()
    cue_matches, name_matches = [], []
    covered_end = 0
    for start in range(len(tokens)):
        cue = cue_index.match_at(tokens, start)
        name = name_index.match_at(tokens, start)
        is_neutral_word = cue and name and cue.end == name.end and Cue.NEUTRAL in cue.values
        if (
            name
            and name.end > covered_end
            and (cue is None or name.end >= cue.end)
            and not is_neutral_word
        ):
            name_matches.append(name)
            covered_end = name.end
        elif cue and cue.end > covered_end:
            cue_matches.append(cue)
            covered_end = cue.end
    return cue_matches, name_matches


def _detect_language(tokens: Sequence[str], request_language: Language) -> Language:
    """Return the language whose lexicon covers the most text, with a bias to the request's."""
    starts = range(min(len(tokens), MAX_INSPECTED_TOKENS))
    names = (get_name_index().match_at(tokens, start) for start in starts)
    name_indexes = _collect_indexes(filter(None, names))

    def score_language(language: Language) -> float:
        cue_index = get_cue_index(language)
        matches = (
            cue_index.match_at(tokens, start) for start in starts if start not in name_indexes
        )
        length = sum(len(tokens[index]) for index in _collect_indexes(filter(None, matches)))
        return (length + 1) * (REQUEST_LANGUAGE_WEIGHT if language == request_language else 1)

    return max(LANGUAGES, key=score_language)


def _collect_indexes(matches: Iterable[Match[Cue] | Match[Entity]]) -> set[int]:
    return {index for match in matches for index in range(match.start, match.end)}


def _match_misspelled_name_at(
    tokens: Sequence[str], start: int, known_indexes: set[int], park_id: ParkId | None
) -> Match[Entity] | None:
    """Return the longest misspelled name from `start` on that contains an unknown token."""
    match = None
    for end in range(start + 1, len(tokens) + 1):
        text = "".join(tokens[start:end])
        if len(text) > MAX_MISSPELLED_LENGTH:
            break
        if known_indexes.issuperset(range(start, end)):
            continue
        entities = get_name_index().look_up_misspelled(text)
        # A short word is often a near miss of a name, so it must be the name of a nearby ride.
        is_nearby = any(getattr(entity, "park_id", None) == park_id for entity in entities)
        if entities and (is_nearby or len(text) >= MIN_DISTANT_NAME_LENGTH or not text.isascii()):
            match = Match(start, end, entities)
    return match


def _correct_names(
    tokens: Sequence[str],
    cue_matches: list[Match[Cue]],
    name_matches: list[Match[Entity]],
    park_id: ParkId | None,
) -> list[Match[Entity]]:
    """Add misspelled names. Each replaces the names within it: "donky kong" is not "Kong"."""
    known_indexes = _collect_indexes([*cue_matches, *name_matches])
    matches = list(name_matches)
    for start in range(min(len(tokens), MAX_INSPECTED_TOKENS)):
        if start in _collect_indexes(matches):
            continue
        if match := _match_misspelled_name_at(tokens, start, known_indexes, park_id):
            matches = [row for row in matches if row.start < start or row.end > match.end]
            matches.append(match)
    return sorted(matches, key=lambda match: match.start)


def _is_negated(
    match: Match[Cue] | Match[Entity], negations: Sequence[Match[Cue]], language: Language
) -> bool:
    # A Japanese negation follows its object.
    gaps = (
        row.start - match.end if language == "ja" else match.start - row.end for row in negations
    )
    return any(0 <= gap <= MAX_NEGATION_GAP for gap in gaps)


def _collect_cues(cue_matches: Sequence[Match[Cue]], language: Language) -> frozenset[Cue]:
    """Return the cues. In "no coasters" or "sick of burgers", the object is not a preference."""
    negations = [row for row in cue_matches if {Cue.DISLIKE, Cue.WITHOUT} & set(row.values)]
    return frozenset(
        _CUE_WHEN_NEGATED[cue]
        if cue in _CUE_WHEN_NEGATED and _is_negated(match, negations, language)
        else cue
        for match in cue_matches
        for cue in match.values
    )


def _collect_cues_after(
    index: int, tokens: Sequence[str], cue_matches: Sequence[Match[Cue]], language: Language
) -> frozenset[Cue]:
    cues = {cue for match in cue_matches if match.start >= index for cue in match.values}
    # A question word counts even as a part of a longer phrase, such as "where to now".
    words = (get_cue_index(language).match_at([token], 0) for token in set(tokens[index:]))
    if any(word and Cue.WHICH in word.values for word in words):
        cues.add(Cue.WHICH)
    return frozenset(cues)


def _list_unknown_words(tokens: Sequence[str], matched_indexes: set[int]) -> tuple[str, ...]:
    # Adjacent kana and kanji are joined into one word.
    text = "".join(
        " " if index in matched_indexes else token + " " * token.isascii()
        for index, token in enumerate(tokens[:MAX_INSPECTED_TOKENS])
    )
    return tuple(_CONTENT_WORD_PATTERN.findall(text))


def scan_text(text: str, request_language: Language, park_id: ParkId | None) -> Scan:
    """Find the cues and names in `text`, which can be in any of the seven languages."""
    tokens = split_tokens(text)
    language = _detect_language(tokens, request_language)
    cue_matches, name_matches = _match_phrases(tokens, language)
    name_matches = _correct_names(tokens, cue_matches, name_matches, park_id)
    name_indexes = _collect_indexes(name_matches)
    cue_matches = [row for row in cue_matches if not _collect_indexes([row]) <= name_indexes]
    unknown_words = _list_unknown_words(tokens, name_indexes | _collect_indexes(cue_matches))
    dislikes = [match for match in cue_matches if Cue.DISLIKE in match.values]
    names_end = max(name_indexes, default=len(tokens)) + 1
    return Scan(
        language=language,
        cues=_collect_cues(cue_matches, language),
        cues_after_names=_collect_cues_after(names_end, tokens, cue_matches, language),
        misspelled_cues=frozenset(
            cue
            for word in unknown_words
            if len(word) >= MIN_MISSPELLED_CUE_LENGTH
            for cue in get_cue_index(language).look_up_misspelled(word)
        ),
        mentions=tuple(
            match.values for match in name_matches if not _is_negated(match, dislikes, language)
        ),
        unknown_words=unknown_words,
    )


def find_exact_names(text: str, language: Language) -> list[tuple[Entity, ...]]:
    """Return the entities of each correctly spelled name in `text`."""
    _, name_matches = _match_phrases(split_tokens(text), language)
    return [match.values for match in name_matches]
