"""Who may ride what. Heights are a safety matter, so every doubt resolves against riding."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum

from orlio.assistant.parsing.cues import Cue
from orlio.assistant.parsing.question import Question
from orlio.catalog.models import CENTIMETRES_PER_INCH, Attraction
from orlio.catalog.service import list_statures

MIN_TEEN_AGE = 13
ADULT_AGE = 18

# The age that a word stands for when neither the question nor the party gives one.
_AGE_RANGE_BY_CUE = {
    Cue.BABY: range(0, 3),
    Cue.TODDLER: range(2, 5),
    Cue.TEEN: range(MIN_TEEN_AGE, ADULT_AGE),
}


class Eligibility(IntEnum):
    """Ordered from the most to the least permissive."""

    CAN_RIDE = 0
    MEASURE_FIRST = 1
    TOO_TALL = 2
    TOO_SHORT = 3


@dataclass(frozen=True)
class Rider:
    """A person of whom the age, the height, both or neither are known."""

    age: int | None = None
    height_cm: float | None = None

    @property
    def is_adult(self) -> bool:
        return self.age is not None and self.age >= ADULT_AGE


def estimate_height_range(rider: Rider) -> tuple[float, float]:
    """Return the measured height twice, or else the 5th and 95th percentiles of the age."""
    if rider.height_cm is not None:
        return rider.height_cm, rider.height_cm
    statures = list_statures()
    if rider.age is None:
        return 0, statures[-1].p95_cm
    if rider.age < statures[0].age:
        return 0, 0
    stature = next((row for row in statures if row.age == rider.age), statures[-1])
    return stature.p5_cm, stature.p95_cm


def check_rider(rider: Rider, attraction: Attraction) -> Eligibility:
    if attraction.min_height_inches is None:
        return Eligibility.CAN_RIDE if rider.is_adult else Eligibility.MEASURE_FIRST
    shortest_cm, tallest_cm = estimate_height_range(rider)
    min_height_cm = round(attraction.min_height_inches * CENTIMETRES_PER_INCH, 2)
    if tallest_cm < min_height_cm:
        return Eligibility.TOO_SHORT
    if shortest_cm < min_height_cm:
        return Eligibility.MEASURE_FIRST
    if attraction.max_height_inches is not None:
        max_height_cm = round(attraction.max_height_inches * CENTIMETRES_PER_INCH, 2)
        if shortest_cm > max_height_cm:
            return Eligibility.TOO_TALL
        if tallest_cm > max_height_cm:
            return Eligibility.MEASURE_FIRST
    return Eligibility.CAN_RIDE


def check_riders(riders: Sequence[Rider], attraction: Attraction) -> Eligibility:
    """Return the least permissive result among `riders`."""
    return max((check_rider(rider, attraction) for rider in riders), default=Eligibility.CAN_RIDE)


def select_riders(question: Question, party: Sequence[Rider]) -> list[Rider]:
    """Return whom the question is about, shortest first: those it describes, or else the party."""
    return sorted(dict.fromkeys(_list_riders(question, party)), key=estimate_height_range)


def _is_plausible_height(height_cm: float, age: int) -> bool:
    """Return whether `height_cm` is at most the 95th percentile of the next age in the table."""
    stature = next((row for row in list_statures() if row.age > age), None)
    return stature is None or height_cm <= stature.p95_cm


def _list_riders(question: Question, party: Sequence[Rider]) -> list[Rider]:
    ages, heights_cm = question.measurements.ages, question.measurements.heights_cm
    # "My 4-year-old and my 130 cm son" are two riders.
    if len(ages) == len(heights_cm) == 1 and _is_plausible_height(heights_cm[0], ages[0]):
        return [Rider(ages[0], heights_cm[0])]
    if ages or heights_cm:
        riders = [Rider(height_cm=height_cm) for height_cm in heights_cm]
        for age in ages:
            riders += [member for member in party if member.age == age] or [Rider(age)]
        return riders
    for cue, age_range in _AGE_RANGE_BY_CUE.items():
        if question.has_cue(cue):
            return [member for member in party if member.age in age_range] or [Rider(age_range[0])]
    if question.has_cue(Cue.ADULTS_ONLY):
        return [member for member in party if member.is_adult]
    if question.has_cue(Cue.CHILD):
        return [member for member in party if not member.is_adult] or [Rider()]
    return list(party)
