"""Corrects typical waits with today's readings.

The corrected wait is the typical wait plus three weighted terms: the ride's current deviation, its
level over the last three hours, and the whole park's level over the last hour.
"""

from collections.abc import Mapping
from dataclasses import dataclass

import numpy as np

from orlio.planner.simulation import FloatArray, WaitCurve

RIDE_WINDOW_MINUTES = 180
PARK_WINDOW_MINUTES = 60
# Added to both sides of a ratio, so that 10 minutes instead of 5 does not count as twice as busy.
RATIO_SMOOTHING_MINUTES = 5
MINUTES_AHEAD = np.arange(0, 18 * 60, 15, dtype=float)


@dataclass(frozen=True)
class LiveWaits:
    """Today's posted waits of one park up to `now_minute`, by attraction id."""

    now_minute: float
    current_waits: Mapping[str, float]
    readings: Mapping[str, FloatArray]
    """Rows of (minute, wait)."""


@dataclass(frozen=True)
class Deviation:
    """How far today differs from the typical waits, for one ride. Levels are 0 on a typical day."""

    current_minutes: float
    ride_level: float
    park_level: float

    def build_terms(self, typical_waits: FloatArray) -> FloatArray:
        """Return the three correction terms, as one row for each of `typical_waits`."""
        return np.column_stack(
            [
                np.full_like(typical_waits, self.current_minutes),
                typical_waits * self.ride_level,
                typical_waits * self.park_level,
            ]
        )


def measure_deviations(curves: Mapping[str, WaitCurve], live: LiveWaits) -> dict[str, Deviation]:
    """Compare `live` with the typical `curves`, for every ride that has a curve."""
    park_means = sum(
        (_average_window(curves, live, ride_id, PARK_WINDOW_MINUTES) for ride_id in curves),
        start=np.zeros(2),
    )
    deviations = {}
    for ride_id, curve in curves.items():
        typical_wait = float(curve.get_waits(np.array(live.now_minute)))
        deviations[ride_id] = Deviation(
            current_minutes=live.current_waits.get(ride_id, typical_wait) - typical_wait,
            ride_level=_compute_level(_average_window(curves, live, ride_id, RIDE_WINDOW_MINUTES)),
            park_level=_compute_level(park_means),
        )
    return deviations


def _average_window(
    curves: Mapping[str, WaitCurve], live: LiveWaits, ride_id: str, window_minutes: int
) -> FloatArray:
    """Return the mean posted wait and the mean typical wait at the ride's recent readings."""
    minutes, waits = live.readings.get(ride_id, np.empty((0, 2))).T
    is_recent = (minutes > live.now_minute - window_minutes) & (minutes <= live.now_minute)
    if not is_recent.any():
        return np.zeros(2)
    return np.array([waits[is_recent].mean(), curves[ride_id].get_waits(minutes[is_recent]).mean()])


def _compute_level(means: FloatArray) -> float:
    posted_wait, typical_wait = means + RATIO_SMOOTHING_MINUTES
    return float(posted_wait / typical_wait - 1)


def correct_curves(
    curves: Mapping[str, WaitCurve], live: LiveWaits, weights: Mapping[int, list[float]]
) -> dict[str, WaitCurve]:
    """Return curves from `live.now_minute` on. `weights` is keyed by ascending minutes ahead."""
    minutes = live.now_minute + MINUTES_AHEAD
    weights_by_term = np.array(list(weights.values())).T
    interpolated_weights = np.column_stack(
        [np.interp(MINUTES_AHEAD, list(weights), term_weights) for term_weights in weights_by_term]
    )
    corrected_curves = {}
    for ride_id, deviation in measure_deviations(curves, live).items():
        typical_waits = curves[ride_id].get_waits(minutes)
        corrections = (deviation.build_terms(typical_waits) * interpolated_weights).sum(axis=1)
        corrected_curves[ride_id] = WaitCurve(minutes, np.maximum(typical_waits + corrections, 0))
    return corrected_curves
