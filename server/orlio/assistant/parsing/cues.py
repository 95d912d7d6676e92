"""Cues: the concepts that the phrases in `lexicon/` stand for."""

import tomllib
from enum import StrEnum, auto
from functools import cache
from pathlib import Path
from typing import get_args

from orlio.assistant.parsing.phrase_index import PhraseIndex
from orlio.assistant.schemas import Language
from orlio.catalog.models import Food

LEXICON_DIRECTORY = Path(__file__).parent / "lexicon"


class Cue(StrEnum):
    # Waits and rides
    WAIT = auto()
    CROWDS = auto()
    SHORT = auto()
    QUICK = auto()
    UNCROWDED = auto()
    STATUS = auto()
    RIDE = auto()
    NEXT = auto()
    FINISHED = auto()
    ADVICE = auto()
    THRILL = auto()
    COASTER = auto()
    GENTLE = auto()
    SCARY = auto()
    SUITABLE = auto()
    # Riders
    HEIGHT = auto()
    SIZE = auto()
    """A word such as "minimum", which is about height only beside a ride or a number."""
    CAN_RIDE = auto()
    AGE = auto()
    CHILD = auto()
    TODDLER = auto()
    BABY = auto()
    TEEN = auto()
    ADULTS_ONLY = auto()
    # Dining
    FOOD = auto()
    MEALTIME = auto()
    ALLERGY = auto()
    ALLERGEN = auto()
    """An ingredient such as "egg", which indicates an allergy only after a negation."""
    DIET = auto()
    TABLE_SERVICE = auto()
    QUICK_SERVICE = auto()
    ASIAN = auto()
    BBQ = auto()
    BREAKFAST = auto()
    BURGERS = auto()
    BUTTERBEER = auto()
    COFFEE = auto()
    DRINKS = auto()
    ICE_CREAM = auto()
    MEXICAN = auto()
    PIZZA = auto()
    SANDWICHES = auto()
    SEAFOOD = auto()
    SNACK = auto()
    SWEET = auto()
    # Weather
    RAIN = auto()
    HEAT = auto()
    WEATHER = auto()
    INDOOR = auto()
    WET = auto()
    # Times and entertainment
    HOURS = auto()
    EARLY_ENTRY = auto()
    EVENT = auto()
    OPEN_OR_CLOSE = auto()
    WHEN = auto()
    TOMORROW = auto()
    PARK = auto()
    PARK_CHOICE = auto()
    SHOW = auto()
    PARADE = auto()
    FIREWORKS = auto()
    MEET = auto()
    # Logistics
    ACCESSIBILITY = auto()
    BABY_CARE = auto()
    FIRST_AID = auto()
    GUEST_SERVICES = auto()
    HEALTH = auto()
    LINE_SKIPPING = auto()
    LOCKERS = auto()
    PARKING = auto()
    PAYMENT = auto()
    PHONE = auto()
    RESTROOMS = auto()
    RIDER_SWITCH = auto()
    SINGLE_RIDER = auto()
    SMOKING = auto()
    STROLLERS = auto()
    TICKETS = auto()
    TRANSPORT = auto()
    WATER = auto()
    LOST = auto()
    BELONGING = auto()
    BRING = auto()
    WHERE = auto()
    # Conversation
    WHICH = auto()
    ANYTHING = auto()
    DO = auto()
    GO = auto()
    NOW = auto()
    BEFORE = auto()
    DISNEY = auto()
    UNIVERSAL = auto()
    REFERENCE = auto()
    ALTERNATIVE = auto()
    INSTEAD = auto()
    DISLIKE = auto()
    WITHOUT = auto()
    THANKS = auto()
    GREETING = auto()
    OFF_TOPIC = auto()
    NEUTRAL = auto()
    """Has no meaning itself. It keeps a common word from matching another cue or a name."""


FOOD_BY_CUE: dict[Cue, Food] = {Cue(food): food for food in get_args(Food) if food in set(Cue)}
CHILD_CUES = (Cue.CHILD, Cue.TODDLER, Cue.BABY, Cue.TEEN)
FUNCTION_CUES = (Cue.NEUTRAL, Cue.REFERENCE, Cue.WHICH, Cue.ANYTHING, Cue.NOW, Cue.THANKS)


def _load_entries(name: str) -> list[tuple[str, Cue]]:
    phrases_by_cue = tomllib.loads((LEXICON_DIRECTORY / f"{name}.toml").read_text("utf-8"))
    return [
        (phrase.strip(), Cue(cue))
        for cue, phrases in phrases_by_cue.items()
        for phrase in phrases.split(",")
    ]


@cache
def get_cue_index(language: Language) -> PhraseIndex[Cue]:
    return PhraseIndex(_load_entries("common") + _load_entries(language))
