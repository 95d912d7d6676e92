"""Fills the templates in `messages/`, and formats their values for one language."""

import math
import re
import tomllib
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from pathlib import Path

from babel.dates import format_skeleton
from babel.lists import format_list

from orlio.assistant.eligibility import MIN_TEEN_AGE, Rider
from orlio.assistant.schemas import Language
from orlio.catalog.models import CENTIMETRES_PER_INCH, convert_limit_to_cm
from orlio.clock import PARK_TIME_ZONE

MESSAGE_DIRECTORY = Path(__file__).parent / "messages"

# A sentence can end with a value such as "Fantasmic!" or "Main Street, U.S.A.".
_EXTRA_PERIOD_PATTERN = re.compile(r"(?<=[^.][.!])\.(?= |$)")


@cache
def load_templates(language: Language) -> dict[str, str]:
    return tomllib.loads((MESSAGE_DIRECTORY / f"{language}.toml").read_text("utf-8"))


def format_park_time(timestamp: datetime) -> str:
    return f"{timestamp.astimezone(PARK_TIME_ZONE):%H:%M}"


@dataclass(frozen=True)
class Translator:
    language: Language

    def translate(self, key: str, **values: object) -> str:
        return _EXTRA_PERIOD_PATTERN.sub("", load_templates(self.language)[key].format(**values))

    def join_sentences(self, sentences: Iterable[str]) -> str:
        return ("" if self.language == "ja" else " ").join(sentences)

    def format_list(self, items: Iterable[str]) -> str:
        return format_list(list(items), locale=self.language)

    def format_min_height(self, inches: int) -> str:
        return self.translate("height", cm=convert_limit_to_cm(inches), inches=inches)

    def format_max_height(self, inches: int) -> str:
        return self.translate("height", cm=math.floor(inches * CENTIMETRES_PER_INCH), inches=inches)

    def format_rider(self, rider: Rider) -> str:
        """Return a noun phrase such as "a child of 5". A height is rounded down."""
        if rider.height_cm is not None:
            inches = math.floor(round(rider.height_cm / CENTIMETRES_PER_INCH, 2))
            height = self.translate("height", cm=math.floor(rider.height_cm), inches=inches)
            return self.translate("rider_with_height", height=height)
        if rider.age is None:
            return self.translate("rider_unknown")
        if rider.is_adult:
            return self.translate("rider_adult")
        if rider.age >= MIN_TEEN_AGE:
            return self.translate("rider_teen", age=rider.age)
        key = {0: "rider_baby", 1: "rider_aged_one"}.get(rider.age, "rider_with_age")
        return self.translate(key, age=rider.age)

    def format_day(self, day: date, today: date) -> str:
        """Return an adverbial such as "tomorrow" or "on Sat, Jan 16"."""
        key = {0: "day_today", 1: "day_tomorrow"}.get((day - today).days, "day_other")
        return self.translate(key, date=format_skeleton("MMMEd", day, locale=self.language))
