"""Answers that choose rides: the shortest waits, what to do next, and rides for a child."""

from collections.abc import Sequence

from orlio.assistant.builtin.answer import Answer
from orlio.assistant.builtin.ranking import (
    apply_preferences,
    list_rides,
    sort_by_value,
    sort_by_wait,
)
from orlio.assistant.eligibility import Eligibility
from orlio.assistant.facts import AttractionState, Facts
from orlio.assistant.parsing.cues import Cue
from orlio.catalog.models import convert_limit_to_cm
from orlio.catalog.service import find_attraction
from orlio.waits.schemas import WaitStatus

MAX_RECOMMENDATIONS = 3
MAX_MEASURE_FIRST = 2
NOTABLE_WAIT_DIFFERENCE_MINUTES = 10

_NOT_RUNNING_STATUSES = (WaitStatus.DOWN, WaitStatus.CLOSED, WaitStatus.REFURBISHMENT)


def list_offers(facts: Facts) -> list[AttractionState]:
    """Return the rides that every rider clears and that fit the question."""
    return apply_preferences(facts, list_rides(facts, Eligibility.CAN_RIDE))


def add_wait_comparison(answer: Answer, state: AttractionState) -> None:
    typical_minutes = state.attraction.typical_wait_minutes
    if state.wait_minutes is None or typical_minutes is None:
        return
    difference = state.wait_minutes - typical_minutes
    if abs(difference) >= NOTABLE_WAIT_DIFFERENCE_MINUTES:
        key = "wait_above_usual" if difference > 0 else "wait_below_usual"
        answer.add_sentence(key, minutes=typical_minutes)


def add_recommendations(
    answer: Answer, facts: Facts, key: str, states: Sequence[AttractionState], **values: object
) -> None:
    """Recommend the first of `states` with the template `key`, and the next ones as options."""
    answer.add_wait_availability(facts)
    if not states:
        answer.add_sentence("no_suitable_rides")
        return
    best, *others = states[:MAX_RECOMMENDATIONS]
    answer.add_sentence(key, ride=best.attraction.name, **values)
    answer.add_wait(facts, best)
    if others:
        names = answer.translator.format_list(state.attraction.name for state in others)
        answer.add_sentence("other_options", names=names)
    # A card offers a ride for now, which a closed park cannot.
    if not facts.is_park_closed:
        answer.cards += [best, *others]


def answer_shortest_waits(answer: Answer, facts: Facts) -> None:
    offers = sort_by_wait(facts, list_offers(facts))
    if not facts.has_current_waits:
        has_typical_wait = bool(offers and offers[0].attraction.typical_wait_minutes)
        key = "shortest_usually" if has_typical_wait else "good_start"
    else:
        rides = (state for state in facts.states.values() if state.attraction.kind == "ride")
        all_rides = sort_by_wait(facts, rides)
        is_overall = bool(offers) and offers[0].wait_minutes == all_rides[0].wait_minutes
        key = "shortest_wait" if is_overall else "shortest_suitable_wait"
    add_recommendations(answer, facts, key, offers)


def answer_unnamed_ride_wait(answer: Answer, facts: Facts) -> None:
    """List the rides that are not running or, asked about an unknown ride, the shortest waits."""
    if facts.question.has_cue(Cue.WAIT) or not facts.has_current_waits:
        if facts.question.has_cue(Cue.WAIT):
            answer.add_sentence("unknown_ride")
            answer.start_paragraph()
        answer_shortest_waits(answer, facts)
        return
    answer.add_wait_availability(facts)
    names = [
        state.attraction.name
        for state in facts.states.values()
        if state.attraction.kind == "ride" and state.status in _NOT_RUNNING_STATUSES
    ]
    if names:
        answer.add_sentence("rides_not_running", rides=answer.translator.format_list(names))
    else:
        answer.add_sentence("no_rides_closed")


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
            _add_measure_first(answer, [state])
            answer.cards.append(state)
        return True
    return False


def _list_named_choices(facts: Facts) -> list[AttractionState]:
    """Return the possible rides of a question such as "Tron or Space Mountain first?"."""
    if facts.question.is_moving_on or facts.question.has_cue(Cue.FINISHED):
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


def _add_measure_first(answer: Answer, states: Sequence[AttractionState]) -> None:
    translator = answer.translator
    rides = [
        translator.translate(
            "ride_with_height",
            ride=state.attraction.name,
            cm=convert_limit_to_cm(inches),
            inches=inches,
        )
        for state in states
        if state.eligibility is Eligibility.MEASURE_FIRST
        and (inches := state.attraction.min_height_inches)
    ]
    if rides:
        answer.start_paragraph()
        answer.add_sentence("measure_first", rides=translator.format_list(rides))


def answer_rides_for_riders(answer: Answer, facts: Facts) -> None:
    question = facts.question
    is_about_waits = question.has_cue(Cue.WAIT, Cue.UNCROWDED)
    sort_states = sort_by_wait if is_about_waits else sort_by_value
    offers = sort_states(facts, list_offers(facts))
    if question.has_cue(Cue.HEIGHT) and not question.measurements.heights_cm:
        answer.add_sentence("name_ride_for_height")
        answer.start_paragraph()
    shortest_rider = facts.riders[0] if facts.riders else None
    if shortest_rider is None or (shortest_rider.age is None and shortest_rider.height_cm is None):
        no_minimum = [state for state in offers if state.attraction.min_height_inches == 0]
        add_recommendations(answer, facts, "no_minimum_ride", no_minimum)
        answer.add_sentence("ask_for_height")
        return
    rider = answer.translator.format_rider(shortest_rider)
    add_recommendations(answer, facts, "ride_for_rider", offers, rider=rider)
    if question.has_cue(Cue.GENTLE, Cue.SCARY):
        return
    borderline = sort_by_value(facts, list_rides(facts, Eligibility.MEASURE_FIRST))
    borderline = [row for row in borderline if not row.attraction.allows_taller_companion]
    _add_measure_first(answer, borderline[:MAX_MEASURE_FIRST])
    if not facts.is_park_closed:
        answer.cards += borderline[:MAX_MEASURE_FIRST]
