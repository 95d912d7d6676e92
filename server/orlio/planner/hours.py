"""Opening hours in minutes after local midnight, and their `HH:mm` form."""

from dataclasses import dataclass

from orlio.catalog.models import ParkId

MINUTES_PER_HOUR = 60
HOURS_PER_DAY = 24
MINUTES_PER_DAY = HOURS_PER_DAY * MINUTES_PER_HOUR
DAY_ROLLOVER_MINUTE = 4 * MINUTES_PER_HOUR
"""A time in a plan that is earlier than this belongs to the night at the end of the day."""


@dataclass(frozen=True)
class OpeningHours:
    """A park's regular hours on one date. `close_minute` exceeds 1440 after midnight."""

    open_minute: int
    close_minute: int
    is_usual: bool = False
    """True when the date has no published schedule, so that these are the park's usual hours."""
    is_sample: bool = False

    def count_open_minutes(self) -> int:
        return self.close_minute - self.open_minute

    def parse_plan_time(self, time: str) -> int:
        """Convert a stop's `HH:mm` to a minute of this park day: 00:30 follows the evening."""
        minute = parse_time(time)
        is_after_midnight = minute < min(DAY_ROLLOVER_MINUTE, self.open_minute)
        return minute + MINUTES_PER_DAY if is_after_midnight else minute


def _build_usual_hours(open_hour: int, close_hour: int) -> OpeningHours:
    return OpeningHours(open_hour * MINUTES_PER_HOUR, close_hour * MINUTES_PER_HOUR, is_usual=True)


# The median published hours of January and February 2027. SeaWorld's are an assumption.
USUAL_HOURS = {
    ParkId.MAGIC_KINGDOM: _build_usual_hours(9, 21),
    ParkId.EPCOT: _build_usual_hours(9, 21),
    ParkId.HOLLYWOOD_STUDIOS: _build_usual_hours(9, 21),
    ParkId.ANIMAL_KINGDOM: _build_usual_hours(8, 18),
    ParkId.UNIVERSAL_STUDIOS: _build_usual_hours(10, 20),
    ParkId.ISLANDS_OF_ADVENTURE: _build_usual_hours(9, 19),
    ParkId.EPIC_UNIVERSE: _build_usual_hours(10, 21),
    ParkId.SEAWORLD: _build_usual_hours(9, 18),
}


def parse_time(time: str) -> int:
    """Convert `HH:mm` to minutes after midnight."""
    hour, minute = time.split(":")
    return int(hour) * MINUTES_PER_HOUR + int(minute)


def format_time(minutes: float) -> str:
    """Convert minutes after midnight to `HH:mm`, rounding down and wrapping at midnight."""
    hour, minute = divmod(int(minutes), MINUTES_PER_HOUR)
    return f"{hour % HOURS_PER_DAY:02}:{minute:02}"
