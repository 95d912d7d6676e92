"""Rules that turn a question's cues into one intent. The first rule that applies wins."""

from dataclasses import dataclass

from orlio.assistant.parsing.cues import CHILD_CUES, FOOD_BY_CUE, Cue
from orlio.assistant.parsing.measurements import Measurements
from orlio.assistant.parsing.subjects import Subjects
from orlio.assistant.schemas import Intent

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
_PARK_CUES = (
    Cue.PARK,
    Cue.HOURS,
    Cue.EARLY_ENTRY,
    Cue.HEIGHT,
    Cue.UNCROWDED,
    Cue.RIDE,
    Cue.COASTER,
)


@dataclass(frozen=True)
class Evidence:
    """Everything that was recognized in a question."""

    cues: frozenset[Cue]
    cues_after_names: frozenset[Cue]
    subjects: Subjects
    measurements: Measurements
    unknown_word_count: int

    def has_cue(self, *cues: Cue) -> bool:
        """Return whether the question has any of `cues`."""
        return not self.cues.isdisjoint(cues)

    @property
    def is_about_rider(self) -> bool:
        return bool(self.measurements.ages) or self.has_cue(Cue.AGE, *CHILD_CUES)

    @property
    def asks_for_other_ride(self) -> bool:
        """The named attraction is only where the party is or was: "Tron broke, where now?"."""
        if self.has_cue(Cue.INSTEAD):
            return True
        if self.has_cue(Cue.FINISHED):
            return self.has_cue(Cue.NEXT, Cue.ADVICE, Cue.ALTERNATIVE, Cue.NOW, Cue.WHICH)
        after = self.cues_after_names
        is_choice = len(self.subjects.attractions) > 1 or not after.isdisjoint((Cue.WAIT, Cue.WHEN))
        asks_for_action = self.has_cue(Cue.NEXT) or not after.isdisjoint((Cue.DO, Cue.ALTERNATIVE))
        is_unavailable = self.has_cue(Cue.STATUS)
        return Cue.WHICH in after and (asks_for_action or is_unavailable) and not is_choice


def _is_logistics(evidence: Evidence) -> bool:
    has_cue = evidence.has_cue
    if has_cue(Cue.BRING) and has_cue(Cue.MEALTIME, *_FOOD_CUES):
        return True
    topics = evidence.cues.intersection(TOPIC_CUES)
    if topics <= {Cue.LINE_SKIPPING, Cue.SINGLE_RIDER}:
        # In "how long is Tron without Lightning Lane", the type of line is a detail.
        is_about_wait = evidence.subjects.has_attraction and has_cue(Cue.WAIT, Cue.STATUS)
        return bool(topics) and not (is_about_wait or has_cue(Cue.UNCROWDED, Cue.NEXT))
    if topics == {Cue.WATER}:
        return not has_cue(Cue.WET, Cue.RIDE)
    return True


def _is_off_topic(evidence: Evidence) -> bool:
    subjects = evidence.subjects
    has_park_name = subjects.has_attraction or subjects.restaurants
    has_park_cue = evidence.has_cue(*_PARK_CUES, Cue.PARADE, Cue.FIREWORKS)
    return evidence.has_cue(Cue.OFF_TOPIC) and not (has_park_name or has_park_cue)


def _is_dining(evidence: Evidence) -> bool:
    has_cue = evidence.has_cue
    if has_cue(*_FOOD_CUES):
        return True
    if evidence.subjects.restaurants:
        return not has_cue(Cue.RIDE, Cue.FINISHED)
    # In "what can we ride before lunch", the meal is only a time of day.
    has_other_topic = has_cue(
        Cue.BEFORE, Cue.RIDE, Cue.NEXT, Cue.FINISHED, Cue.WAIT, *_ENTERTAINMENT_CUES
    )
    return has_cue(Cue.MEALTIME, Cue.TABLE_SERVICE) and not has_other_topic


def _is_height_requirement(evidence: Evidence) -> bool:
    has_cue = evidence.has_cue
    if evidence.measurements.heights_cm or has_cue(Cue.HEIGHT):
        return True
    is_about_wait = has_cue(Cue.WAIT, Cue.STATUS, Cue.OPEN_OR_CLOSE, Cue.NEXT)
    return has_cue(Cue.SIZE) and evidence.subjects.has_attraction and not is_about_wait


def _classify_named_attraction(evidence: Evidence) -> Intent:
    has_cue = evidence.has_cue
    attractions = evidence.subjects.attractions
    kind = attractions[0].kind if attractions else "ride"
    if has_cue(Cue.PARADE, Cue.FIREWORKS) and not has_cue(Cue.WAIT):
        return Intent.SHOW_TIMES
    if kind == "show" and has_cue(Cue.WHEN, Cue.SHOW) and not has_cue(Cue.FINISHED):
        return Intent.SHOW_TIMES
    if evidence.asks_for_other_ride:
        is_about_waits = has_cue(Cue.UNCROWDED) and not has_cue(Cue.NEXT)
        return Intent.SHORTEST_WAITS if is_about_waits else Intent.NEXT_RIDE
    if kind in ("show", "meet") and not has_cue(Cue.WAIT, Cue.SCARY, Cue.SUITABLE):
        return Intent.SHOW_TIMES
    if evidence.is_about_rider and has_cue(Cue.CAN_RIDE) and not has_cue(Cue.SCARY, Cue.SUITABLE):
        return Intent.HEIGHT_REQUIREMENT
    if has_cue(Cue.WAIT, Cue.STATUS, Cue.UNCROWDED):
        return Intent.RIDE_WAIT
    if evidence.is_about_rider or has_cue(Cue.SCARY, Cue.SUITABLE):
        return Intent.RIDES_FOR_AGE
    if has_cue(Cue.SHOW):
        return Intent.SHOW_TIMES
    if has_cue(Cue.WHERE, Cue.BRING):
        return Intent.LOGISTICS
    if has_cue(Cue.FINISHED) or (has_cue(Cue.NEXT, Cue.ADVICE) and len(attractions) > 1):
        return Intent.NEXT_RIDE
    return Intent.RIDE_WAIT


def _is_park_hours(evidence: Evidence) -> bool:
    has_cue = evidence.has_cue
    if has_cue(Cue.NEXT) and has_cue(Cue.ADVICE, Cue.UNCROWDED, Cue.DO, *_RIDE_CUES):
        return False
    if has_cue(Cue.HOURS, Cue.EARLY_ENTRY, Cue.EVENT):
        return True
    is_about_park = has_cue(Cue.WHEN, Cue.TOMORROW, Cue.PARK) or bool(evidence.subjects.park_id)
    return has_cue(Cue.OPEN_OR_CLOSE) and is_about_park and not has_cue(Cue.RIDE, Cue.NEXT)


def _classify_general_question(evidence: Evidence) -> Intent:
    has_cue = evidence.has_cue
    if has_cue(*_ENTERTAINMENT_CUES, Cue.MEET):
        # In "one more ride before the parade", the show is only a deadline.
        asks_for_action = has_cue(Cue.NEXT, Cue.FINISHED, Cue.DO, Cue.RIDE) and not has_cue(
            Cue.WHEN
        )
        is_deadline = asks_for_action and has_cue(Cue.BEFORE, Cue.FINISHED)
        return Intent.NEXT_RIDE if is_deadline else Intent.SHOW_TIMES
    if _is_park_hours(evidence):
        return Intent.PARK_HOURS
    if evidence.measurements.ages:
        return Intent.RIDES_FOR_AGE
    avoids_waits = has_cue(Cue.WAIT) and has_cue(Cue.SHORT, Cue.DISLIKE, Cue.WITHOUT)
    if has_cue(Cue.UNCROWDED) or avoids_waits:
        return Intent.SHORTEST_WAITS
    if has_cue(Cue.NEXT, Cue.FINISHED, Cue.INSTEAD):
        return Intent.NEXT_RIDE
    if has_cue(Cue.WAIT):
        # An unknown word beside "wait" is probably a ride that the catalog lacks.
        is_general = has_cue(Cue.CROWDS, Cue.PARK, Cue.ANYTHING) or not evidence.unknown_word_count
        return Intent.SHORTEST_WAITS if is_general else Intent.RIDE_WAIT
    if has_cue(Cue.GUEST_SERVICES) or (has_cue(Cue.BRING) and not evidence.is_about_rider):
        return Intent.LOGISTICS
    if evidence.is_about_rider:
        return Intent.RIDES_FOR_AGE
    return _classify_weak_cues(evidence)


def _classify_weak_cues(evidence: Evidence) -> Intent:
    """Decide from words that also occur outside the parks. Unknown words count against them."""
    has_cue = evidence.has_cue
    is_other_park = evidence.subjects.park_id or {Cue.PARK, Cue.ALTERNATIVE} <= evidence.cues
    has_no_unknown_words = evidence.unknown_word_count == 0
    has_few_unknown_words = evidence.unknown_word_count <= 1
    if has_cue(Cue.STATUS, Cue.OPEN_OR_CLOSE) and has_cue(*_RIDE_CUES, Cue.ANYTHING):
        return Intent.RIDE_WAIT
    if has_cue(Cue.OPEN_OR_CLOSE):
        return Intent.PARK_HOURS
    if has_cue(Cue.QUICK) and (has_no_unknown_words or has_cue(Cue.RIDE, Cue.ANYTHING, Cue.NOW)):
        return Intent.SHORTEST_WAITS
    if has_cue(Cue.ADULTS_ONLY, *_RIDE_CUES):
        return Intent.NEXT_RIDE
    if has_cue(Cue.WHEN) and (has_cue(Cue.TOMORROW, Cue.PARK) or has_few_unknown_words):
        return Intent.PARK_HOURS
    if has_cue(Cue.WHERE) or (is_other_park and has_cue(Cue.GO, Cue.CAN_RIDE)):
        return Intent.LOGISTICS
    if has_cue(Cue.QUICK_SERVICE) and has_few_unknown_words:
        return Intent.DINING
    if has_cue(Cue.ADVICE, Cue.DO) and (has_no_unknown_words or has_cue(Cue.NOW, Cue.PARK)):
        return Intent.NEXT_RIDE
    is_open_question = has_cue(Cue.WHICH, Cue.ANYTHING) and has_few_unknown_words
    if is_open_question and has_cue(Cue.ADVICE, Cue.DO, Cue.NOW, Cue.GO, Cue.BEFORE):
        return Intent.NEXT_RIDE
    if is_open_question and has_cue(Cue.SHORT):
        return Intent.SHORTEST_WAITS
    return Intent.OUT_OF_SCOPE


def classify_intent(evidence: Evidence) -> Intent:
    if evidence.has_cue(Cue.FIRST_AID) and evidence.has_cue(Cue.HEAT):
        return Intent.RAIN_OR_HEAT
    if _is_logistics(evidence):
        return Intent.LOGISTICS
    if _is_off_topic(evidence):
        return Intent.OUT_OF_SCOPE
    if _is_dining(evidence):
        return Intent.DINING
    if _is_height_requirement(evidence):
        return Intent.HEIGHT_REQUIREMENT
    if evidence.has_cue(*_WEATHER_CUES, Cue.WATER):
        return Intent.RAIN_OR_HEAT
    if evidence.subjects.has_attraction:
        return _classify_named_attraction(evidence)
    return _classify_general_question(evidence)
