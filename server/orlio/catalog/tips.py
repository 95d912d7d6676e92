"""Short logistics tips in seven languages. docs/assistant.md lists their sources."""

import tomllib
from enum import StrEnum, auto
from functools import cache

from orlio.catalog.models import Park
from orlio.catalog.service import DATA_DIRECTORY


class Topic(StrEnum):
    ACCESSIBILITY = auto()
    BABY_CARE = auto()
    EARLY_ENTRY = auto()
    FIRST_AID = auto()
    GUEST_SERVICES = auto()
    HEALTH = auto()
    LINE_SKIPPING = auto()
    LOCKERS = auto()
    LOST_CHILD = auto()
    LOST_ITEMS = auto()
    OUTSIDE_FOOD = auto()
    PARKING = auto()
    PAYMENT = auto()
    PHONE = auto()
    RESTROOMS = auto()
    RIDER_SWITCH = auto()
    SINGLE_RIDER = auto()
    SMOKING = auto()
    STORMS = auto()
    STROLLERS = auto()
    TICKETS = auto()
    TRANSPORT = auto()
    WATER = auto()


@cache
def load_tips(language: str) -> dict[str, dict[str, str]]:
    """Return each topic's texts, keyed by `general`, a resort or a park id."""
    return tomllib.loads((DATA_DIRECTORY / "tips" / f"{language}.toml").read_text("utf-8"))


def get_tip(topic: Topic, park: Park | None, language: str) -> str:
    """Return the topic's general text, followed by the park's or else its resort's."""
    texts = load_tips(language)[topic]
    local_text = texts.get(park.id) or texts.get(park.resort) if park else None
    separator = "" if language == "ja" else " "
    return separator.join(text for text in (texts.get("general"), local_text) if text)
