"""A park's typical waits by ride, hour and day, and the bundled figures that they start from."""

from datetime import date
from functools import cache
from pathlib import Path
from statistics import fmean

from pydantic import BaseModel

from orlio.planner.crowds import DAYS_PER_WEEK, is_holiday_period
from orlio.planner.simulation import WaitCurve

SEED_PATH = Path(__file__).parent / "data" / "forecast_seed.json"


class ParkProfile(BaseModel):
    """Typical posted waits of one park. The default instance describes a park with no history."""

    hourly_waits: dict[str, dict[int, float]] = {}
    """Median wait in minutes, by attraction id and local hour."""
    weekday_factors: list[float] = [1.0] * DAYS_PER_WEEK
    holiday_factor: float = 1.0

    def get_crowd_factor(self, day: date) -> float:
        """Return the multiple of the typical waits that is expected on `day`."""
        if is_holiday_period(day):
            return self.holiday_factor
        return self.weekday_factors[day.weekday()]

    def compute_mean_wait(self) -> float | None:
        """Return the mean of the rides' typical waits, or None for a park with no history."""
        ride_waits = [fmean(waits.values()) for waits in self.hourly_waits.values()]
        return fmean(ride_waits) if ride_waits else None

    def build_curves(self, day: date) -> dict[str, WaitCurve]:
        """Return the expected waits on `day` of each attraction that has a history."""
        factor = self.get_crowd_factor(day)
        return {
            attraction_id: WaitCurve.from_hourly_waits(
                {hour: wait * factor for hour, wait in waits.items()}
            )
            for attraction_id, waits in self.hourly_waits.items()
        }


class ForecastSeed(BaseModel):
    """The bundled figures, which `python -m benchmarks.forecast_seed` writes."""

    credit: str
    correction_weights: dict[int, list[float]]
    """Weights of the live correction terms, by minutes ahead."""
    parks: dict[str, ParkProfile]

    def get_profile(self, park_id: str) -> ParkProfile:
        """Return the profile of `park_id`, which is empty if the seed has no figures for it."""
        return self.parks.get(park_id, ParkProfile())


@cache
def load_seed() -> ForecastSeed:
    """Read the bundled figures."""
    return ForecastSeed.model_validate_json(SEED_PATH.read_bytes())
