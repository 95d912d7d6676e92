"""Answers about an attraction that the question names."""

from orlio.assistant.builtin.answer import Answer
from orlio.assistant.builtin.ranking import get_expected_wait, sort_by_value
from orlio.assistant.builtin.recommendations import add_wait_comparison, list_offers
from orlio.assistant.builtin.translator import format_park_time
from orlio.assistant.eligibility import Eligibility, Rider, check_rider, estimate_height_range
from orlio.assistant.facts import AttractionState, Facts
from orlio.assistant.parsing.cues import Cue
from orlio.catalog.models import CENTIMETRES_PER_INCH, Attraction, RetiredAttraction
from orlio.catalog.service import find_attraction, get_park
from orlio.waits.schemas import WaitStatus

MAX_NAMED_ATTRACTIONS = 2
MAX_VERDICTS = 3


def add_other_park(answer: Answer, facts: Facts, name: str) -> None:
    if facts.park.id != facts.request.park_id:
        answer.add_sentence("in_park", name=name, park=facts.park.name)


def _add_alternative(answer: Answer, facts: Facts) -> None:
    """Offer another ride if the party is in this park and can ride now."""
    if not facts.has_current_waits or facts.park.id != facts.request.park_id:
        return
    for state in sort_by_value(facts, list_offers(facts))[:1]:
        answer.add_wait_availability(facts)
        answer.start_paragraph()
        answer.add_sentence("alternative_ride", ride=state.attraction.name)
        answer.add_wait(facts, state)
        answer.add_cards([state])


def answer_retired_attraction(answer: Answer, facts: Facts, retired: RetiredAttraction) -> None:
    answer.add_notice("retired", ride=retired.name, park=get_park(retired.park_id).name)
    if successor := find_attraction(retired.successor_id or ""):
        answer.add_sentence("successor", ride=successor.name)
    else:
        _add_alternative(answer, facts)


def add_status(answer: Answer, facts: Facts, state: AttractionState) -> None:
    name = state.attraction.name
    if not facts.has_current_waits:
        typical_minutes = state.attraction.typical_wait_minutes
        if not state.is_available:
            answer.add_sentence("status_refurbishment", ride=name)
        elif typical_minutes is not None:
            answer.add_sentence("usual_wait", ride=name, minutes=typical_minutes)
    elif state.wait_minutes is not None and facts.waits.as_of:
        time = format_park_time(facts.waits.as_of)
        answer.add_sentence("ride_wait", ride=name, minutes=state.wait_minutes, time=time)
        add_wait_comparison(answer, state)
    else:
        answer.add_sentence(f"status_{state.status}", ride=name)


def _add_limit(answer: Answer, attraction: Attraction) -> None:
    if attraction.min_height_inches is None:
        answer.add_notice("min_height_unknown", ride=attraction.name)
    elif attraction.min_height_inches == 0:
        answer.add_notice("no_min_height", ride=attraction.name)
    else:
        height = answer.translator.format_min_height(attraction.min_height_inches)
        answer.add_notice("min_height", ride=attraction.name, height=height)
    if inches := attraction.intense_version_min_height_inches:
        height = answer.translator.format_min_height(inches)
        answer.add_notice("intense_version", ride=attraction.name, height=height)
    if inches := attraction.max_height_inches:
        key = "max_height_with_child" if attraction.allows_taller_companion else "max_height"
        answer.add_notice(key, height=answer.translator.format_max_height(inches))


def _add_verdict(answer: Answer, rider: Rider, attraction: Attraction) -> None:
    basis = "age" if rider.height_cm is None else "height"
    key = {
        Eligibility.CAN_RIDE: f"can_ride_by_{basis}",
        Eligibility.MEASURE_FIRST: "needs_measuring",
        Eligibility.TOO_SHORT: f"too_short_by_{basis}",
        Eligibility.TOO_TALL: "too_tall",
    }[check_rider(rider, attraction)]
    answer.add_notice(key, rider=answer.translator.format_rider(rider))


def add_height_warning(answer: Answer, facts: Facts, attraction: Attraction) -> None:
    """State the limit if a rider may not meet it."""
    if not attraction.min_height_inches:
        return
    for rider in facts.riders:
        eligibility = check_rider(rider, attraction)
        if eligibility is not Eligibility.CAN_RIDE:
            _add_limit(answer, attraction)
            if eligibility is not Eligibility.TOO_TALL:
                _add_verdict(answer, rider, attraction)
            return


def _add_height_rules(answer: Answer, facts: Facts, state: AttractionState) -> None:
    attraction = state.attraction
    _add_limit(answer, attraction)
    children = [rider for rider in facts.riders if not rider.is_adult]
    if attraction.min_height_inches:
        riders = children or [rider for rider in facts.riders if rider.height_cm is not None]
        for rider in riders[:MAX_VERDICTS]:
            _add_verdict(answer, rider, attraction)
    if state.eligibility is Eligibility.TOO_SHORT:
        answer.add_sentence("suggest_rider_switch")
    elif inches := attraction.companion_below_inches:
        shortest_cm = estimate_height_range(facts.riders[0])[0] if facts.riders else 0
        if shortest_cm < inches * CENTIMETRES_PER_INCH:
            answer.add_notice("companion", height=answer.translator.format_min_height(inches))


def _add_description(answer: Answer, attraction: Attraction) -> None:
    if attraction.kind == "ride":
        answer.add_sentence(f"intensity_{attraction.intensity}")
    cautions = [*attraction.cautions, *(["wet"] if attraction.category == "water" else [])]
    if cautions:
        translate = answer.translator.translate
        features = answer.translator.format_list(translate(f"caution_{row}") for row in cautions)
        answer.add_sentence("cautions", features=features)


def answer_ride_wait(answer: Answer, facts: Facts) -> None:
    states = facts.named_states[:MAX_NAMED_ATTRACTIONS]
    answer.add_wait_availability(facts)
    waits = {get_expected_wait(row) for row in states if row.wait_minutes is not None}
    if len(waits) > 1:
        answer.add_sentence("shorter_wait", ride=min(states, key=get_expected_wait).attraction.name)
        answer.start_paragraph()
    for state in states:
        add_status(answer, facts, state)
        if len(states) == 1 and not facts.question.has_cue(Cue.WAIT, Cue.STATUS, Cue.OPEN_OR_CLOSE):
            _add_description(answer, state.attraction)
        add_height_warning(answer, facts, state.attraction)
        add_other_park(answer, facts, state.attraction.name)
        answer.start_paragraph()
    answer.add_cards(states)
    if not any(state.is_available for state in states):
        _add_alternative(answer, facts)


def answer_ride_suitability(answer: Answer, facts: Facts) -> None:
    """Say whether the riders may ride and, if asked, what the ride is like."""
    states = facts.named_states[:MAX_NAMED_ATTRACTIONS]
    question = facts.question
    is_about_height = question.has_cue(Cue.HEIGHT) or bool(question.measurements.heights_cm)
    for state in states:
        _add_height_rules(answer, facts, state)
        if question.has_cue(Cue.SCARY, Cue.GENTLE) or not is_about_height:
            _add_description(answer, state.attraction)
        add_other_park(answer, facts, state.attraction.name)
        if facts.has_current_waits and state.status not in (
            WaitStatus.OPERATING,
            WaitStatus.UNKNOWN,
        ):
            add_status(answer, facts, state)
        answer.start_paragraph()
    answer.add_cards(states)
    if not answer.cards:
        _add_alternative(answer, facts)
