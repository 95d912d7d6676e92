"""The hourly forecast that the ride sheet charts."""

import math

import numpy as np

from orlio.catalog.service import find_attraction
from orlio.planner.conditions import ParkConditions
from orlio.planner.hours import MINUTES_PER_HOUR, OpeningHours
from orlio.planner.schemas import ForecastResponse, HourlyWait, HoursResponse

WAIT_STEP_MINUTES = 5


def round_wait(minutes: float) -> int:
    """Round to the step in which the parks post their waits."""
    return WAIT_STEP_MINUTES * round(minutes / WAIT_STEP_MINUTES)


def build_forecast(conditions: ParkConditions, attraction_id: str) -> ForecastResponse:
    """Return the expected wait of `attraction_id` for each hour that the park is open."""
    hours, now_minute = conditions.hours, conditions.now_minute
    waits = _list_hourly_waits(conditions, hours, attraction_id) if hours else []
    current_hour = None if now_minute is None else now_minute // MINUTES_PER_HOUR
    remaining_waits = [wait for wait in waits if wait.hour >= (current_hour or 0)]
    attraction = find_attraction(attraction_id)
    if attraction_id in conditions.closed_ids or (
        attraction and attraction.has_closure_on(conditions.date)
    ):
        remaining_waits = []
    elif attraction_id in conditions.down_ids:
        remaining_waits = remaining_waits[1:]
    return ForecastResponse(
        date=conditions.date,
        hours=HoursResponse.from_hours(hours),
        waits=waits,
        current_hour=current_hour,
        best_hour=min(remaining_waits, key=lambda wait: wait.wait_minutes, default=None),
        is_sample=conditions.is_sample,
    )


def _list_hourly_waits(
    conditions: ParkConditions, hours: OpeningHours, attraction_id: str
) -> list[HourlyWait]:
    typical_curve = conditions.typical_curves.get(attraction_id)
    if typical_curve is None:
        return []
    live_curve = conditions.live_curves.get(attraction_id, typical_curve)
    now_minute = conditions.now_minute or 0
    current_hour = now_minute // MINUTES_PER_HOUR

    waits = []
    end_hour = math.ceil(hours.close_minute / MINUTES_PER_HOUR)
    for hour in range(hours.open_minute // MINUTES_PER_HOUR, end_hour):
        curve = typical_curve if hour < current_hour else live_curve
        minute = now_minute if hour == current_hour else (hour + 0.5) * MINUTES_PER_HOUR
        wait = float(curve.get_waits(np.array(minute)))
        waits.append(HourlyWait(hour=hour, wait_minutes=round_wait(wait)))
    return waits
