"""The injected clock and the parks' time zone."""

from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

PARK_TIME_ZONE = ZoneInfo("America/New_York")


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""


class SystemClock:
    def now(self) -> datetime:
        return datetime.now(UTC)


def get_park_date(timestamp: datetime) -> date:
    """Return the calendar date in Orlando at `timestamp`."""
    return timestamp.astimezone(PARK_TIME_ZONE).date()
