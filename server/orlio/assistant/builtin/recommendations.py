"""Answers that choose rides: the shortest waits, and rides for a child."""

import statistics
from collections.abc import Sequence

from orlio.assistant.builtin.answer import Answer
from orlio.assistant.builtin.ranking import (
    apply_preferences,
    get_expected_wait,
    has_unmet_preference,
    list_candidates,
    sort_by_value,
    sort_by_wait,
)
from orlio.assistant.eligibility import Eligibility
from orlio.assistant.facts import AttractionState, Facts
from orlio.assistant.parsing.cues import Cue
from orlio.catalog.models import convert_limit_to_cm
from orlio.waits.schemas import WaitStatus

MAX_RECOMMENDATIONS = 3
MAX_MEASURE_FIRST = 2
NOTABLE_WAIT_DIFFERENCE_MINUTES = 10

_NOT_RUNNING_STATUSES = (WaitStatus.DOWN, WaitStatus.CLOSED, WaitStatus.REFURBISHMENT)


def list_offers(facts: Facts) -> list[AttractionState]:
    """Return the rides that every rider clears and that fit the question."""
    return apply_preferences(facts, list_candidates(facts))


def add_wait_comparison(answer: Answer, state: AttractionState) -> None:
    typical_minutes = state.attraction.typical_wait_minutes
    if state.wait_minutes is None or typical_minutes is None:
        return
    difference = state.wait_minutes - typical_minutes
    if abs(difference) >= NOTABLE_WAIT_DIFFERENCE_MINUTES:
        key = "wait_above_usual" if difference > 0 else "wait_below_usual"
        answer.add_sentence(key, minutes=typical_minutes)


def _add_intense_versions(answer: Answer, facts: Facts, states: Sequence[AttractionState]) -> None:
    """Warn of a second version with a higher minimum, which a card does not show."""
    if all(rider.is_adult for rider in facts.riders):
        return
    for state in states:
        if inches := state.attraction.intense_version_min_height_inches:
            height = answer.translator.format_min_height(inches)
            answer.add_notice("intense_version", ride=state.attraction.name, height=height)


def add_recommendations(
    answer: Answer, facts: Facts, key: str, states: Sequence[AttractionState], **values: object
) -> None:
    """Recommend the first of `states` with the template `key`, and the next ones as options."""
    answer.add_wait_availability(facts)
    if not states:
        answer.add_sentence("no_suitable_rides")
        return
    if has_unmet_preference(facts, states):
        answer.add_sentence("no_such_ride")
    best, *others = states[:MAX_RECOMMENDATIONS]
    answer.add_sentence(key, ride=best.attraction.name, **values)
    answer.add_wait(facts, best)
    answer.add_other_options([state.attraction.name for state in others])
    _add_intense_versions(answer, facts, [best, *others])
    # A card offers a ride for now, which a closed park cannot.
    if not facts.is_park_closed:
        answer.add_cards([best, *others])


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
        asks_for_short_wait = facts.question.has_cue(
            Cue.SHORT, Cue.UNCROWDED, Cue.QUICK, Cue.WITHOUT
        )
        if all_rides and not asks_for_short_wait:
            answer.add_sentence(
                "crowds",
                average=round(statistics.mean(map(get_expected_wait, all_rides))),
                longest=all_rides[-1].wait_minutes,
                ride=all_rides[-1].attraction.name,
            )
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


def add_measure_first(answer: Answer, facts: Facts, states: Sequence[AttractionState]) -> None:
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
        _add_intense_versions(answer, facts, states)


def _add_scary_rides(answer: Answer, facts: Facts) -> None:
    names = [
        state.attraction.name
        for state in facts.states.values()
        if state.attraction.kind == "ride"
        and state.eligibility <= Eligibility.MEASURE_FIRST
        and not {"dark", "scary"}.isdisjoint(state.attraction.cautions)
    ]
    if names:
        answer.start_paragraph()
        answer.add_sentence("avoid_rides", rides=answer.translator.format_list(names))


def answer_rides_for_riders(answer: Answer, facts: Facts) -> None:
    question = facts.question
    is_about_waits = question.has_cue(Cue.WAIT, Cue.UNCROWDED)
    sort_states = sort_by_wait if is_about_waits else sort_by_value
    offers = sort_states(facts, list_offers(facts))
    no_minimum = [state for state in offers if state.attraction.min_height_inches == 0]
    if question.has_cue(Cue.HEIGHT) and not question.measurements.heights_cm:
        if question.has_cue(Cue.WITHOUT):
            add_recommendations(answer, facts, "no_minimum_ride", no_minimum)
            return
        answer.add_sentence("name_ride_for_height")
        answer.start_paragraph()
    shortest_rider = facts.riders[0] if facts.riders else None
    if shortest_rider is None or (shortest_rider.age is None and shortest_rider.height_cm is None):
        add_recommendations(answer, facts, "no_minimum_ride", no_minimum)
        answer.add_sentence("ask_for_height")
        return
    rider = answer.translator.format_rider(shortest_rider)
    add_recommendations(answer, facts, "ride_for_rider", offers, rider=rider)
    if offers and sum(not rider.is_adult for rider in facts.riders) > 1:
        answer.add_sentence("suits_all_riders")
    if question.has_cue(Cue.SCARY):
        _add_scary_rides(answer, facts)
    if question.has_cue(Cue.GENTLE, Cue.SCARY):
        return
    borderline = sort_by_value(facts, list_candidates(facts, Eligibility.MEASURE_FIRST))
    borderline = [row for row in borderline if not row.attraction.allows_taller_companion]
    add_measure_first(answer, facts, borderline[:MAX_MEASURE_FIRST])
    if not facts.is_park_closed:
        answer.add_cards(borderline[:MAX_MEASURE_FIRST])
