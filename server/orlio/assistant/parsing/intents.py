"""Rules that turn a question's cues into one intent. The first rule that applies wins."""

from dataclasses import dataclass
from typing import get_args

from orlio.assistant.parsing.cues import Cue
from orlio.assistant.parsing.measurements import Measurements
from orlio.assistant.parsing.subjects import Subjects
from orlio.assistant.schemas import Intent
from orlio.catalog.models import Food

FOOD_BY_CUE: dict[Cue, Food] = {Cue(food): food for food in get_args(Food) if food in set(Cue)}
CHILD_CUES = (Cue.CHILD, Cue.TODDLER, Cue.BABY, Cue.TEEN)

# In order of priority, for a question with several.
TOPIC_CUES = (
    Cue.FIRST_AID,
    Cue.LOST,
    Cue.RIDER_SWITCH,
    Cue.BABY_CARE,
    Cue.ACCESSIBILITY,
    Cue.HEALTH,
    Cue.SINGLE_RIDER,
    Cue.LINE_SKIPPING,
    Cue.RESTROOMS,
    Cue.STROLLERS,
    Cue.LOCKERS,
    Cue.SMOKING,
    Cue.PARKING,
    Cue.TRANSPORT,
    Cue.PHONE,
    Cue.PAYMENT,
    Cue.TICKETS,
    Cue.WATER,
)
_FOOD_CUES = (Cue.FOOD, Cue.ALLERGY, Cue.DIET, *FOOD_BY_CUE)
_ENTERTAINMENT_CUES = (Cue.SHOW, Cue.PARADE, Cue.FIREWORKS)
_WEATHER_CUES = (Cue.RAIN, Cue.HEAT, Cue.WEATHER, Cue.INDOOR, Cue.WET)
_RIDE_CUES = (Cue.RIDE, Cue.COASTER, Cue.THRILL, Cue.GENTLE)


@dataclass(frozen=True)
class Evidence:
    """Everything that was recognized in a question."""

    cues: frozenset[Cue]
    subjects: Subjects
    measurements: Measurements

    def has_cue(self, *cues: Cue) -> bool:
        """Return whether the question has any of `cues`."""
        return not self.cues.isdisjoint(cues)

    @property
    def is_about_rider(self) -> bool:
        return bool(self.measurements.ages) or self.has_cue(Cue.AGE, *CHILD_CUES)


def _is_logistics(evidence: Evidence) -> bool:
    has_cue = evidence.has_cue
    if has_cue(Cue.BRING) and has_cue(Cue.MEALTIME, *_FOOD_CUES):
        return True
    return has_cue(*TOPIC_CUES)


def _is_dining(evidence: Evidence) -> bool:
    has_cue = evidence.has_cue
    if evidence.subjects.restaurant or has_cue(*_FOOD_CUES):
        return True
    # In "what can we ride before lunch", the meal is only a time of day.
    has_other_topic = has_cue(Cue.RIDE, Cue.NEXT, Cue.FINISHED, Cue.WAIT, *_ENTERTAINMENT_CUES)
    return has_cue(Cue.MEALTIME, Cue.TABLE_SERVICE) and not has_other_topic


def _classify_named_attraction(evidence: Evidence) -> Intent:
    has_cue = evidence.has_cue
    attractions = evidence.subjects.attractions
    kind = attractions[0].kind if attractions else "ride"
    if has_cue(Cue.FINISHED) and has_cue(Cue.NEXT, Cue.ADVICE, Cue.ALTERNATIVE, Cue.RIDE):
        return Intent.NEXT_RIDE
    if has_cue(Cue.PARADE, Cue.FIREWORKS):
        return Intent.SHOW_TIMES
    if kind in ("show", "meet") and (has_cue(Cue.WHEN) or not has_cue(Cue.WAIT)):
        return Intent.SHOW_TIMES
    if evidence.is_about_rider and has_cue(Cue.CAN_RIDE) and not has_cue(Cue.SCARY):
        return Intent.HEIGHT_REQUIREMENT
    if has_cue(Cue.WAIT, Cue.STATUS, Cue.UNCROWDED):
        return Intent.RIDE_WAIT
    if evidence.is_about_rider or has_cue(Cue.SCARY):
        return Intent.RIDES_FOR_AGE
    if has_cue(Cue.SHOW):
        return Intent.SHOW_TIMES
    if has_cue(Cue.WHERE, Cue.BRING):
        return Intent.LOGISTICS
    if has_cue(Cue.FINISHED) or (has_cue(Cue.NEXT) and len(attractions) > 1):
        return Intent.NEXT_RIDE
    return Intent.RIDE_WAIT


def _is_park_hours(evidence: Evidence) -> bool:
    has_cue = evidence.has_cue
    if has_cue(Cue.NEXT) and has_cue(Cue.ADVICE, Cue.UNCROWDED, *_RIDE_CUES):
        return False
    if has_cue(Cue.HOURS, Cue.EARLY_ENTRY):
        return True
    is_about_park = has_cue(Cue.WHEN, Cue.TOMORROW, Cue.PARK) or bool(evidence.subjects.park_id)
    return has_cue(Cue.OPEN_OR_CLOSE) and is_about_park and not has_cue(Cue.RIDE, Cue.NEXT)


def _classify_general_question(evidence: Evidence) -> Intent:
    has_cue = evidence.has_cue
    if has_cue(*_ENTERTAINMENT_CUES, Cue.MEET):
        is_deadline = has_cue(Cue.RIDE) and has_cue(Cue.NEXT, Cue.FINISHED, Cue.WAIT)
        if not is_deadline:
            return Intent.SHOW_TIMES
    if _is_park_hours(evidence):
        return Intent.PARK_HOURS
    if evidence.measurements.ages:
        return Intent.RIDES_FOR_AGE
    if has_cue(Cue.UNCROWDED) or (has_cue(Cue.WAIT) and has_cue(Cue.SHORT)):
        return Intent.SHORTEST_WAITS
    if has_cue(Cue.NEXT, Cue.FINISHED):
        return Intent.NEXT_RIDE
    if has_cue(Cue.WAIT):
        return Intent.SHORTEST_WAITS
    if has_cue(Cue.GUEST_SERVICES, Cue.BRING):
        return Intent.LOGISTICS
    if evidence.is_about_rider:
        return Intent.RIDES_FOR_AGE
    if has_cue(Cue.ADVICE, Cue.ADULTS_ONLY, *_RIDE_CUES):
        return Intent.NEXT_RIDE
    if has_cue(Cue.OPEN_OR_CLOSE):
        return Intent.PARK_HOURS
    if has_cue(Cue.WHERE):
        return Intent.LOGISTICS
    return Intent.OUT_OF_SCOPE


def classify_intent(evidence: Evidence) -> Intent:
    has_cue = evidence.has_cue
    has_attraction = evidence.subjects.has_attraction
    if _is_logistics(evidence):
        return Intent.LOGISTICS
    if has_cue(Cue.OFF_TOPIC) and not (has_attraction or has_cue(Cue.EARLY_ENTRY, *_RIDE_CUES)):
        return Intent.OUT_OF_SCOPE
    if _is_dining(evidence):
        return Intent.DINING
    if evidence.measurements.heights_cm or has_cue(Cue.HEIGHT):
        return Intent.HEIGHT_REQUIREMENT
    if has_cue(*_WEATHER_CUES):
        return Intent.RAIN_OR_HEAT
    if has_attraction:
        return _classify_named_attraction(evidence)
    return _classify_general_question(evidence)
