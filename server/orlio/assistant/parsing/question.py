"""Parses a question, with the previous question as context."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from babel.dates import get_day_names

from orlio.assistant.parsing.cues import Cue
from orlio.assistant.parsing.intents import CHILD_CUES, Evidence, classify_intent
from orlio.assistant.parsing.measurements import read_measurements
from orlio.assistant.parsing.scanner import scan_text
from orlio.assistant.parsing.subjects import resolve_subjects
from orlio.assistant.parsing.text import normalize_text
from orlio.assistant.schemas import Intent, Language, Turn
from orlio.catalog.models import ParkId

_ATTRACTION_INTENTS = (
    Intent.RIDE_WAIT,
    Intent.HEIGHT_REQUIREMENT,
    Intent.RIDES_FOR_AGE,
    Intent.SHOW_TIMES,
)
# A follow-up such as "and Tron?" or "and tomorrow?" has no other cues than these.
_FOLLOW_UP_CUES = {Cue.NEUTRAL, Cue.REFERENCE, Cue.ALTERNATIVE, Cue.TOMORROW, Cue.THANKS}
# With a reference such as "it", these ask about the attraction of the previous question.
_ATTRACTION_CUES = (Cue.WAIT, Cue.STATUS, Cue.HEIGHT, Cue.CAN_RIDE, Cue.SCARY, Cue.WET, Cue.WHERE)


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
    scan = scan_text(text, language)
    subjects = resolve_subjects(scan, park_id)

    def build_question(cues: frozenset[Cue]) -> Question:
        measurements = read_measurements(
            text,
            scan.language,
            is_about_child=not cues.isdisjoint(CHILD_CUES),
            is_about_height=not cues.isdisjoint((Cue.HEIGHT, Cue.CAN_RIDE)),
        )
        intent = classify_intent(Evidence(cues, subjects, measurements))
        return Question(cues, subjects, measurements, intent, _find_weekday(text, scan.language))

    question = build_question(scan.cues)
    # A correctly spelled word can resemble a cue, so corrections count only as a last resort.
    has_weak_evidence = question.intent in (Intent.OUT_OF_SCOPE, Intent.NEXT_RIDE, Intent.RIDE_WAIT)
    if has_weak_evidence and not question.has_cue(Cue.NEXT, Cue.WAIT, Cue.STATUS, Cue.FINISHED):
        return build_question(scan.cues | scan.misspelled_cues)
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
        is_reply = is_stating_rider and previous.intent is Intent.HEIGHT_REQUIREMENT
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
    question = _parse_text(text, language, park_id)
    previous_texts = [turn.text for turn in history if turn.role == "user"]
    if not previous_texts:
        return question
    return _apply_context(question, _parse_text(previous_texts[-1], language, park_id))
