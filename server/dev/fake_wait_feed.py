"""A stand-in wait feed: every park is open at any hour, and its waits move each minute."""

import math
import zlib
from datetime import date, datetime, time, timedelta

from orlio.catalog.models import Attraction, Park
from orlio.catalog.service import list_attractions, list_parks
from orlio.clock import PARK_TIME_ZONE, Clock, get_park_date
from orlio.waits.feed import Resource

DEFAULT_WAIT_MINUTES = {"gentle": 10, "moderate": 25, "intense": 40}
WAIT_CYCLE_MINUTES = 45
WAIT_AMPLITUDE = 0.35
DOWN_PROBABILITY = 0.04
SCHEDULE_DAY_COUNT = 30
REGULAR_HOURS = (timedelta(hours=9), timedelta(hours=21))
ALL_DAY_HOURS = (timedelta(hours=0), timedelta(hours=24))


def _hash_to_fraction(text: str) -> float:
    """Map `text` to a number in [0, 1) that is the same in every run."""
    return zlib.crc32(text.encode()) / 2**32


def _compute_wait_minutes(attraction: Attraction, now: datetime) -> int:
    typical_minutes = attraction.typical_wait_minutes or DEFAULT_WAIT_MINUTES[attraction.intensity]
    cycle = now.timestamp() / 60 / WAIT_CYCLE_MINUTES + _hash_to_fraction(attraction.id)
    minutes = typical_minutes * (1 + WAIT_AMPLITUDE * math.sin(math.tau * cycle))
    return max(5, 5 * round(minutes / 5))


def _create_show_times(attraction: Attraction, now: datetime) -> list[dict[str, str]]:
    minute = 15 * int(4 * _hash_to_fraction(attraction.id))
    first_start = now.replace(minute=minute, second=0, microsecond=0)
    return [
        {"type": "Performance Time", "startTime": (first_start + timedelta(hours=hour)).isoformat()}
        for hour in range(4)
    ]


def _create_live_row(attraction: Attraction, now: datetime) -> dict[str, object]:
    row: dict[str, object] = {
        "id": attraction.feed_ids[0] if attraction.feed_ids else attraction.id,
        "name": attraction.name,
        "entityType": "SHOW" if attraction.kind in ("show", "meet") else "ATTRACTION",
        "status": "OPERATING",
    }
    if attraction.has_closure_on(get_park_date(now)):
        row["status"] = "REFURBISHMENT"
    elif attraction.kind == "show":
        row["showtimes"] = _create_show_times(attraction, now)
    elif _hash_to_fraction(f"{now:%Y-%m-%d %H} {attraction.id}") < DOWN_PROBABILITY:
        row["status"] = "DOWN"
    elif attraction.kind != "experience":
        row["queue"] = {"STANDBY": {"waitTime": _compute_wait_minutes(attraction, now)}}
    return row


def _create_schedule_row(day: date, now: datetime) -> dict[str, str]:
    # A day is open around the clock from shortly before it starts, so no refresh finds the park
    # closed. Later days have ordinary hours, which the planner needs.
    is_current = day <= get_park_date(now + timedelta(hours=2))
    opening_offset, closing_offset = ALL_DAY_HOURS if is_current else REGULAR_HOURS
    midnight = datetime.combine(day, time(), PARK_TIME_ZONE)
    return {
        "date": day.isoformat(),
        "type": "OPERATING",
        "openingTime": (midnight + opening_offset).isoformat(),
        "closingTime": (midnight + closing_offset).isoformat(),
    }


class FakeWaitFeed:
    """Generates documents in the feed's format from the catalog and the clock."""

    is_sample = True

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._park_by_feed_id: dict[str, Park] = {park.feed_id: park for park in list_parks()}

    async def fetch_document(self, park_feed_id: str, resource: Resource) -> object:
        now = self._clock.now()
        if resource == "live":
            attractions = list_attractions(self._park_by_feed_id[park_feed_id].id)
            return {"liveData": [_create_live_row(attraction, now) for attraction in attractions]}
        today = get_park_date(now)
        days = (today + timedelta(days=offset) for offset in range(SCHEDULE_DAY_COUNT))
        return {"schedule": [_create_schedule_row(day, now) for day in days]}
