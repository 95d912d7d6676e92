"""Selects and orders the rides that an answer may offer."""

import math
from collections.abc import Callable, Iterable, Sequence

from orlio.assistant.eligibility import Eligibility
from orlio.assistant.facts import AttractionState, Facts
from orlio.assistant.parsing.cues import Cue
from orlio.catalog.models import Attraction, AttractionKind, Coordinates

DEFAULT_TYPICAL_WAIT_MINUTES = 15
METRES_PER_DEGREE = 111_320
STRAIGHT_LINE_METRES_PER_MINUTE = 48
UNKNOWN_WALK_MINUTES = 8

# A ride's typical wait is the best available measure of its appeal. With these weights, a ride
# with a usual wait of 25 minutes ranks first unless a more popular one is quieter than usual.
APPEAL_WEIGHT = 6
WAIT_WEIGHT = 0.6
AGE_MISMATCH_PENALTY = 12
YOUNG_CHILD_RIDE_PENALTY = 40
MAX_YOUNG_CHILD_AGE = 6
MIN_OLDER_CHILD_AGE = 10
MIN_SENIOR_AGE = 65

_YOUNG_CHILD_CATEGORIES = ("carousel", "spinner", "tower", "train")


def is_gentle(attraction: Attraction) -> bool:
    return attraction.intensity == "gentle" and "scary" not in attraction.cautions


def _is_free_of_scary_effects(attraction: Attraction) -> bool:
    has_dark_or_noise = not {"dark", "loud"}.isdisjoint(attraction.cautions)
    return is_gentle(attraction) and not has_dark_or_noise and attraction.category != "dark_ride"


_FILTER_BY_CUE: dict[Cue, Callable[[Attraction], bool]] = {
    Cue.GENTLE: is_gentle,
    Cue.SCARY: _is_free_of_scary_effects,
    Cue.COASTER: lambda attraction: attraction.category == "coaster",
    Cue.THRILL: lambda attraction: attraction.intensity != "gentle",
}


def estimate_walk_minutes(origin: Coordinates | None, destination: Coordinates | None) -> float:
    if origin is None:
        return 0
    if destination is None:
        return UNKNOWN_WALK_MINUTES
    east_degrees = (destination.lng - origin.lng) * math.cos(math.radians(origin.lat))
    metres = math.hypot(destination.lat - origin.lat, east_degrees) * METRES_PER_DEGREE
    return metres / STRAIGHT_LINE_METRES_PER_MINUTE


def get_origin(facts: Facts) -> Coordinates | None:
    """Return where the party seems to be: at the last attraction that the question names."""
    return facts.named_states[-1].attraction.location if facts.named_states else None


def get_expected_wait(state: AttractionState) -> int:
    if state.wait_minutes is not None:
        return state.wait_minutes
    return state.attraction.typical_wait_minutes or DEFAULT_TYPICAL_WAIT_MINUTES


def _filter_preferred(
    states: list[AttractionState], is_preferred: Callable[[Attraction], bool]
) -> list[AttractionState]:
    """Return the states that satisfy `is_preferred`, or all of `states` if none does."""
    return [state for state in states if is_preferred(state.attraction)] or states


def list_candidates(
    facts: Facts, eligibility: Eligibility = Eligibility.CAN_RIDE, kind: AttractionKind = "ride"
) -> list[AttractionState]:
    """Return the available attractions with `eligibility`, except those that the question names."""
    named_states = facts.named_states
    return [
        state
        for state in facts.states.values()
        if state.attraction.kind == kind
        and state.is_available
        and state.eligibility is eligibility
        and state not in named_states
        and (facts.has_current_waits or not state.attraction.may_be_closed)
    ]


def has_unmet_preference(facts: Facts, states: Sequence[AttractionState]) -> bool:
    """Return whether the question asks for a type of ride that none of `states` is."""
    return any(
        facts.question.has_cue(cue) and not any(is_preferred(row.attraction) for row in states)
        for cue, is_preferred in _FILTER_BY_CUE.items()
    )


def apply_preferences(facts: Facts, states: list[AttractionState]) -> list[AttractionState]:
    """Keep the rides that the question asks for. A preference that no ride meets is ignored."""
    question = facts.question
    if question.has_cue(Cue.ALTERNATIVE):
        answers = " ".join(turn.text for turn in facts.request.history if turn.role == "assistant")
        states = _filter_preferred(states, lambda ride: ride.name not in answers)
    for cue, is_preferred in _FILTER_BY_CUE.items():
        if question.has_cue(cue):
            states = _filter_preferred(states, is_preferred)
    if question.has_cue(Cue.THRILL):
        states = _filter_preferred(states, lambda ride: ride.intensity == "intense")
    land_names = question.subjects.land_names
    if question.has_cue(Cue.FINISHED):
        return _filter_preferred(states, lambda ride: ride.land not in land_names)
    return _filter_preferred(states, lambda ride: ride.land in land_names)


def sort_by_wait(facts: Facts, states: Iterable[AttractionState]) -> list[AttractionState]:
    """Sort by the posted wait, and leave out rides that post none. Ties go to the popular ride."""
    posting = (row for row in states if row.wait_minutes is not None or not facts.has_current_waits)
    return sorted(
        posting,
        key=lambda row: (get_expected_wait(row), -(row.attraction.typical_wait_minutes or 0)),
    )


def _get_age_penalty(facts: Facts, attraction: Attraction) -> int:
    youngest_age = min((rider.age for rider in facts.riders if rider.age is not None), default=None)
    if youngest_age is None:
        return 0
    if youngest_age <= MAX_YOUNG_CHILD_AGE or youngest_age >= MIN_SENIOR_AGE:
        return 0 if is_gentle(attraction) else AGE_MISMATCH_PENALTY
    if youngest_age < MIN_OLDER_CHILD_AGE or attraction.intensity != "gentle":
        return 0
    is_for_young_children = attraction.category in _YOUNG_CHILD_CATEGORIES
    return YOUNG_CHILD_RIDE_PENALTY if is_for_young_children else AGE_MISMATCH_PENALTY


def sort_by_value(facts: Facts, states: Iterable[AttractionState]) -> list[AttractionState]:
    """Sort by appeal less the wait and the walk, best first. Transport comes last."""
    origin = get_origin(facts)

    def rank_state(state: AttractionState) -> tuple[bool, float]:
        attraction = state.attraction
        appeal = math.sqrt(attraction.typical_wait_minutes or DEFAULT_TYPICAL_WAIT_MINUTES)
        cost = (
            WAIT_WEIGHT * get_expected_wait(state)
            + estimate_walk_minutes(origin, attraction.location)
            + _get_age_penalty(facts, attraction)
        )
        return attraction.is_transport, cost - APPEAL_WEIGHT * appeal

    return sorted(states, key=rank_state)
