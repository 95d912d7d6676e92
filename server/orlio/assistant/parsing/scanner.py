"""Finds the cues and catalog names in a text."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import get_args

from orlio.assistant.parsing.cues import Cue, get_cue_index
from orlio.assistant.parsing.names import Entity, get_name_index
from orlio.assistant.parsing.phrase_index import Match
from orlio.assistant.parsing.text import split_tokens
from orlio.assistant.schemas import Language

LANGUAGES: tuple[Language, ...] = get_args(Language)

MAX_MISSPELLED_LENGTH = 24
MAX_MISSPELLED_TOKENS = 80
"""Misspellings are only looked for in this many leading tokens, which bounds the CPU time."""

OTHER_LANGUAGE_MARGIN = 3
"""The extra characters that another language's cues must cover to replace the request's."""


@dataclass(frozen=True)
class Scan:
    language: Language
    """The language that the text is written in."""
    token_count: int
    cues: frozenset[Cue]
    misspelled_cues: frozenset[Cue]
    """The cues that unmatched words would have if they were typing errors."""
    mentions: tuple[tuple[Entity, ...], ...]
    """For each name in the text, the entities that have it."""


def _match_phrases(
    tokens: Sequence[str], language: Language
) -> tuple[list[Match[Cue]], list[Match[Entity]]]:
    """Scan from left to right. The longest phrase wins, so "hot dog" is not about heat."""
    cue_matches, name_matches = [], []
    start = 0
    while start < len(tokens):
        cue = get_cue_index(language).match_at(tokens, start)
        name = get_name_index().match_at(tokens, start)
        if name and (cue is None or name.end > cue.end):
            name_matches.append(name)
            start = name.end
        elif cue:
            cue_matches.append(cue)
            start = cue.end
        else:
            start += 1
    return cue_matches, name_matches


def _detect_language(tokens: Sequence[str], request_language: Language) -> Language:
    leading_tokens = tokens[:MAX_MISSPELLED_TOKENS]

    def count_covered_characters(language: Language) -> int:
        cue_matches, _ = _match_phrases(leading_tokens, language)
        count = sum(len("".join(tokens[match.start : match.end])) for match in cue_matches)
        return count + OTHER_LANGUAGE_MARGIN * (language == request_language)

    return max((request_language, *LANGUAGES), key=count_covered_characters)


def _collect_indexes(matches: Sequence[Match[Cue] | Match[Entity]]) -> set[int]:
    return {index for match in matches for index in range(match.start, match.end)}


def _match_misspelled_name_at(
    tokens: Sequence[str], start: int, cue_indexes: set[int]
) -> Match[Entity] | None:
    match = None
    for end in range(start + 1, len(tokens) + 1):
        text = "".join(tokens[start:end])
        if len(text) > MAX_MISSPELLED_LENGTH:
            break
        if cue_indexes.issuperset(range(start, end)):
            continue
        if entities := get_name_index().look_up_misspelled(text):
            match = Match(start, end, entities)
    return match


def _correct_names(
    tokens: Sequence[str], cue_matches: list[Match[Cue]], name_matches: list[Match[Entity]]
) -> list[Match[Entity]]:
    """Add the misspelled names to `name_matches`, in the order of the text."""
    cue_indexes = _collect_indexes(cue_matches)
    name_indexes = _collect_indexes(name_matches)
    matches = list(name_matches)
    for start in range(min(len(tokens), MAX_MISSPELLED_TOKENS)):
        if start in name_indexes:
            continue
        limit = min((index for index in name_indexes if index > start), default=len(tokens))
        if match := _match_misspelled_name_at(tokens[:limit], start, cue_indexes):
            matches.append(match)
            name_indexes.update(range(match.start, match.end))
    return sorted(matches, key=lambda match: match.start)


def scan_text(text: str, request_language: Language) -> Scan:
    """Find the cues and names in `text`, which can be in any of the seven languages."""
    tokens = split_tokens(text)
    language = _detect_language(tokens, request_language)
    cue_matches, name_matches = _match_phrases(tokens, language)
    name_matches = _correct_names(tokens, cue_matches, name_matches)
    name_indexes = _collect_indexes(name_matches)
    matched_indexes = name_indexes | _collect_indexes(cue_matches)
    return Scan(
        language=language,
        token_count=len(tokens),
        cues=frozenset(
            cue
            for match in cue_matches
            if not name_indexes.issuperset(range(match.start, match.end))
            for cue in match.values
        ),
        misspelled_cues=frozenset(
            cue
            for index, token in enumerate(tokens[:MAX_MISSPELLED_TOKENS])
            if index not in matched_indexes
            for cue in get_cue_index(language).look_up_misspelled(token)
        ),
        mentions=tuple(match.values for match in name_matches),
    )


def find_exact_names(text: str, language: Language) -> list[tuple[Entity, ...]]:
    """Return the entities of each correctly spelled name in `text`."""
    _, name_matches = _match_phrases(split_tokens(text), language)
    return [match.values for match in name_matches]
