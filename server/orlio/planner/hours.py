"""Opening hours in minutes after local midnight, and their `HH:mm` form."""

from dataclasses import dataclass

from orlio.catalog.models import ParkId

MINUTES_PER_HOUR = 60
HOURS_PER_DAY = 24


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
