"""Answers to "what next?", from today's plan or else from the waits."""

from orlio.assistant.builtin.answer import Answer
from orlio.assistant.builtin.ranking import sort_by_value
from orlio.assistant.builtin.recommendations import (
    add_measure_first,
    add_recommendations,
    add_wait_comparison,
    list_offers,
)
from orlio.assistant.eligibility import Eligibility
from orlio.assistant.facts import AttractionState, Facts
from orlio.assistant.parsing.cues import Cue
from orlio.catalog.service import find_attraction


def _add_next_stop(answer: Answer, facts: Facts) -> bool:
    """Name the first stop of today's plan that is possible, and return whether there is one."""
    for stop in facts.request.remaining_stops:
        state = facts.states.get(stop.attraction_id or "")
        if state is None and find_attraction(stop.attraction_id or ""):
            continue  # The plan is for another park.
        if state in facts.named_states:
            continue
        if state and state.attraction.kind == "ride":
            if not state.is_available:
                answer.add_sentence("plan_stop_closed", ride=state.attraction.name)
                continue
            if state.eligibility > Eligibility.MEASURE_FIRST:
                answer.add_notice("plan_stop_unsuitable", ride=state.attraction.name)
                continue
        key = "plan_next_at" if stop.time else "plan_next"
        answer.add_sentence(
            key, title=state.attraction.name if state else stop.title, time=stop.time
        )
        answer.quotes_client = state is None
        if state and state.is_available:
            answer.add_wait(facts, state)
            add_wait_comparison(answer, state)
            add_measure_first(answer, facts, [state])
            answer.add_cards([state])
        return True
    return False


def _list_named_choices(facts: Facts) -> list[AttractionState]:
    """Return the possible rides of a question such as "Tron or Space Mountain first?"."""
    if facts.question.asks_for_other_ride or facts.question.has_cue(Cue.FINISHED):
        return []
    return [
        row
        for row in facts.named_states
        if row.is_available and row.eligibility is Eligibility.CAN_RIDE
    ]


def answer_next_ride(answer: Answer, facts: Facts) -> None:
    answer.add_wait_availability(facts)
    choices = _list_named_choices(facts)
    has_own_preference = facts.question.has_cue(
        Cue.ALTERNATIVE, Cue.THRILL, Cue.COASTER, Cue.GENTLE
    )
    if not (facts.is_park_closed or choices or has_own_preference) and _add_next_stop(
        answer, facts
    ):
        return
    key = "good_start" if facts.is_park_closed else "next_ride"
    add_recommendations(answer, facts, key, sort_by_value(facts, choices or list_offers(facts)))
