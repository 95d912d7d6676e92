"""Parses a question, with the previous question as context."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from babel.dates import get_day_names

from orlio.assistant.parsing.cues import CHILD_CUES, FUNCTION_CUES, Cue
from orlio.assistant.parsing.intents import Evidence, classify_intent
from orlio.assistant.parsing.measurements import Measurements, read_measurements
from orlio.assistant.parsing.scanner import scan_text
from orlio.assistant.parsing.subjects import resolve_subjects
from orlio.assistant.parsing.text import normalize_text
from orlio.assistant.schemas import Intent, Language, Turn
from orlio.catalog.models import ParkId

MAX_FOLLOW_UP_LENGTH = 100

_ATTRACTION_INTENTS = (
    Intent.RIDE_WAIT,
    Intent.HEIGHT_REQUIREMENT,
    Intent.RIDES_FOR_AGE,
    Intent.SHOW_TIMES,
)
# A follow-up such as "and Tron?" or "and tomorrow?" has no other cues than these.
_FOLLOW_UP_CUES = {*FUNCTION_CUES, Cue.ALTERNATIVE, Cue.TOMORROW}
# With a reference such as "it", these ask about the attraction of the previous question.
_ATTRACTION_CUES = (Cue.WAIT, Cue.STATUS, Cue.HEIGHT, Cue.CAN_RIDE, Cue.SCARY, Cue.WET, Cue.WHERE)

_DECISIVE_CUES = (Cue.NEXT, Cue.FINISHED, Cue.STATUS, Cue.WAIT, Cue.OFF_TOPIC)

_BARE_AGE_PATTERN = re.compile(r"(?<![0-9])(?:1[0-7]|[1-9])(?![0-9])")
_CLAUSE_END_PATTERN = re.compile(r"[,.](?![0-9])|[;?!？！、。\n]")
_BACKGROUND_INTENTS = (Intent.LOGISTICS, Intent.DINING, Intent.OUT_OF_SCOPE)
_EXPLICIT_CUES_BY_INTENT = {
    Intent.DINING: (Cue.FOOD,),
    Intent.HEIGHT_REQUIREMENT: (Cue.HEIGHT,),
    Intent.NEXT_RIDE: (Cue.COASTER, Cue.THRILL, Cue.GENTLE),
    Intent.PARK_HOURS: (Cue.HOURS, Cue.PARK),
    Intent.RIDES_FOR_AGE: (Cue.RIDE,),
    Intent.SHORTEST_WAITS: (Cue.UNCROWDED,),
    Intent.SHOW_TIMES: (Cue.WHEN,),
}


@dataclass(frozen=True)
class Question(Evidence):
    intent: Intent
    weekday: int | None
    """A day of the week that the question names. Monday is 0."""


def _find_weekday(text: str, language: Language) -> int | None:
    normalized_text = normalize_text(text)
    for weekday, name in get_day_names("wide", locale=language).items():
        # Visitors write "sexta" for "sexta-feira", and "金曜" for "金曜日".
        if re.sub("-feira$|日$", "", normalize_text(name)) in normalized_text:
            return int(weekday)
    return None


def _parse_text(text: str, language: Language, park_id: ParkId | None) -> Question:
    scan = scan_text(text, language, park_id)
    subjects = resolve_subjects(scan, park_id)

    weekday = _find_weekday(text, scan.language)

    def build_question(cues: frozenset[Cue]) -> Question:
        measurements = read_measurements(
            text,
            scan.language,
            is_about_child=not cues.isdisjoint(CHILD_CUES),
            is_about_height=not cues.isdisjoint((Cue.HEIGHT, Cue.SIZE, Cue.CAN_RIDE)),
        )
        evidence = Evidence(
            cues, scan.cues_after_names, subjects, measurements, len(scan.unknown_words)
        )
        return Question(**vars(evidence), intent=classify_intent(evidence), weekday=weekday)

    question = build_question(scan.cues)
    # A correctly spelled word can resemble a cue, so corrections count only as a last resort.
    is_uncertain = question.intent in (Intent.OUT_OF_SCOPE, Intent.NEXT_RIDE, Intent.RIDE_WAIT)
    if is_uncertain and not question.has_cue(*_DECISIVE_CUES):
        return build_question(scan.cues | scan.misspelled_cues)
    return question


def _prefer_last_clause(
    question: Question, text: str, language: Language, park_id: ParkId | None
) -> Question:
    """In "we came by bus, which line is shortest?", the first clause is only background."""
    clauses = [clause for clause in _CLAUSE_END_PATTERN.split(text) if clause.strip()]
    if question.intent not in _BACKGROUND_INTENTS or len(clauses) < 2:
        return question
    if question.has_cue(Cue.FIRST_AID, Cue.LOST, Cue.HEALTH, Cue.RIDER_SWITCH, Cue.ACCESSIBILITY):
        return question
    last_clause = _parse_text(clauses[-1], language, park_id)
    if last_clause.has_cue(*_EXPLICIT_CUES_BY_INTENT.get(last_clause.intent, ())):
        return replace(question, intent=last_clause.intent)
    return question


def _apply_context(question: Question, previous: Question) -> Question:
    subjects, measurements = question.subjects, question.measurements
    is_stating_rider = bool(measurements.ages or measurements.heights_cm)

    if question.cues <= _FOLLOW_UP_CUES and not is_stating_rider:
        if subjects.has_attraction and previous.intent in _ATTRACTION_INTENTS:
            is_same_kind = (question.intent is Intent.SHOW_TIMES) == (
                previous.intent is Intent.SHOW_TIMES
            )
            return replace(previous, subjects=subjects) if is_same_kind else question
        is_new_day = question.has_cue(Cue.TOMORROW) or question.weekday is not None
        is_continuation = is_new_day or subjects.park_id or question.has_cue(Cue.ALTERNATIVE)
        if is_continuation and not subjects.has_attraction:
            return replace(
                previous,
                cues=previous.cues - {Cue.TOMORROW} | question.cues,
                subjects=subjects,
                weekday=question.weekday,
            )

    if previous.subjects.has_attraction and not subjects.has_attraction:
        is_reference = question.has_cue(Cue.REFERENCE) and question.has_cue(*_ATTRACTION_CUES)
        is_reply = (
            is_stating_rider
            and previous.intent is Intent.HEIGHT_REQUIREMENT
            and not question.has_cue(Cue.RIDE, Cue.WHICH, Cue.ANYTHING)
        )
        is_new_search = question.has_cue(Cue.UNCROWDED, Cue.ALTERNATIVE, Cue.ADVICE, Cue.PARK)
        if (is_reference or is_reply) and not is_new_search:
            question = replace(question, subjects=previous.subjects)
            return replace(
                question, intent=previous.intent if is_reply else classify_intent(question)
            )
    return question


def parse_question(
    text: str, language: Language, park_id: ParkId | None, history: Sequence[Turn] = ()
) -> Question:
    """Recognize what `text` asks. `park_id` decides between attractions that share a name."""
    question = _prefer_last_clause(_parse_text(text, language, park_id), text, language, park_id)
    previous_texts = [turn.text for turn in history if turn.role == "user"]
    if not previous_texts or len(text) > MAX_FOLLOW_UP_LENGTH:
        return question
    previous = _parse_text(previous_texts[-1], language, park_id)
    # After a question about one child, "and the one who is 9?" asks the same about another.
    ages = tuple(int(age) for age in _BARE_AGE_PATTERN.findall(normalize_text(text)))
    is_bare = question.intent is Intent.OUT_OF_SCOPE and not question.unknown_word_count
    if is_bare and ages and previous.measurements.ages:
        return replace(previous, measurements=Measurements(ages, heights_cm=()))
    return _apply_context(question, previous)
