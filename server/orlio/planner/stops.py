"""Resolves requested stops against the catalog and the day's conditions."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from orlio.catalog.models import Attraction, Coordinates, ParkId, Restaurant, Service
from orlio.catalog.service import find_attraction, find_restaurant
from orlio.planner.conditions import ParkConditions
from orlio.planner.hours import DAY_ROLLOVER_MINUTE, MINUTES_PER_DAY, OpeningHours, parse_time
from orlio.planner.schemas import DefaultFigures, StopKind, StopRequest, StopStatus
from orlio.planner.simulation import Stop, WaitCurve
from orlio.planner.walking import DEFAULT_WALK_MINUTES

DEFAULT_DURATION_MINUTES: dict[StopKind, int] = {"ride": 30, "meal": 45, "show": 30, "other": 20}
"""The time allowed for a stop with no forecast. A ride's figure includes its line."""
MEAL_DURATION_MINUTES: dict[Service, int] = {
    "quick_service": 45,
    "table_service": 75,
    "snack": 15,
    "bar": 30,
}
DEFAULT_RIDE_LENGTH_MINUTES = 5
BOARDING_MINUTES = 3
DOWNTIME_MINUTES = 60
"""How long a ride that is down now is assumed to stay down."""

# A flexible meal starts between these times, so that the optimizer cannot move lunch to 09:00.
BREAKFAST = (parse_time("00:00"), parse_time("10:59"))
LUNCH = (parse_time("11:00"), parse_time("13:59"))
AFTERNOON = (parse_time("14:00"), parse_time("16:59"))
DINNER = (parse_time("17:00"), parse_time("20:29"))
LATE_EVENING = (parse_time("20:30"), MINUTES_PER_DAY + DAY_ROLLOVER_MINUTE)
MEAL_PERIODS = (BREAKFAST, LUNCH, AFTERNOON, DINNER, LATE_EVENING)

MealPeriod = tuple[int, int]


@dataclass(frozen=True)
class ResolvedStop:
    """A requested stop with the figures that the simulation needs."""

    request: StopRequest
    requested_minute: int | None
    stop: Stop
    location: Coordinates | None
    excluded_status: StopStatus | None
    """Set when no order could include the stop."""
    default_figures: DefaultFigures | None


def find_record(park_id: ParkId, record_id: str | None) -> Attraction | Restaurant | None:
    """Return the attraction or restaurant `record_id`, if `park_id` has it."""
    record = record_id and (find_attraction(record_id) or find_restaurant(record_id))
    return record if record and record.park_id == park_id else None


def resolve_stops(
    requests: list[StopRequest], conditions: ParkConditions, hours: OpeningHours
) -> list[ResolvedStop]:
    """Resolve each of `requests`, in order."""
    records = [find_record(conditions.park_id, request.attraction_id) for request in requests]
    meals = [
        request
        for request, record in zip(requests, records, strict=True)
        if request.kind == "meal"
        and not (isinstance(record, Restaurant) and record.service in ("snack", "bar"))
    ]
    first_minute = max(hours.open_minute, conditions.now_minute or 0)
    meal_periods = dict(_assign_meal_periods(meals, first_minute, hours))

    resolved_stops = []
    for request, record in zip(requests, records, strict=True):
        curve = conditions.find_curve(record.id) if record else None
        stop = Stop(_estimate_duration(request.kind, record, curve), curve, first_minute)
        minute = hours.parse_plan_time(request.time) if request.time else None
        if request.is_fixed_time and minute is not None:
            stop = replace(stop, earliest_minute=minute, latest_minute=minute, is_fixed=True)
        elif period := meal_periods.get(request.id):
            earliest_minute = max(period[0], first_minute)
            stop = replace(stop, earliest_minute=earliest_minute, latest_minute=period[1])
        elif request.attraction_id in conditions.down_ids:
            stop = replace(stop, earliest_minute=first_minute + DOWNTIME_MINUTES)
        location = record.location if record else None
        resolved_stops.append(
            ResolvedStop(
                request=request,
                requested_minute=minute,
                stop=stop,
                location=location,
                excluded_status=_find_excluded_status(stop, record, conditions),
                default_figures=_find_default_figures(request, stop, location),
            )
        )
    return resolved_stops


def _assign_meal_periods(
    meals: list[StopRequest], first_minute: int, hours: OpeningHours
) -> Iterator[tuple[str, MealPeriod]]:
    """Yield (stop id, period). Meals with no time take lunch, then dinner, if those are free."""
    free_periods = [
        period
        for period in (LUNCH, DINNER)
        if period[1] >= first_minute and period[0] < hours.close_minute
    ]
    for meal in meals:
        if meal.time:
            minute = hours.parse_plan_time(meal.time)
            period = next(period for period in MEAL_PERIODS if minute <= period[1])
            free_periods = [other for other in free_periods if other != period]
            yield meal.id, period
    yield from zip((meal.id for meal in meals if not meal.time), free_periods, strict=False)


def _estimate_duration(
    kind: StopKind, record: Attraction | Restaurant | None, curve: WaitCurve | None
) -> float:
    if isinstance(record, Restaurant):
        return MEAL_DURATION_MINUTES[record.service]
    if record is None or curve is None:
        known_minutes = record.duration_minutes if record else None
        return max(DEFAULT_DURATION_MINUTES[kind], known_minutes or 0)
    default_minutes = (
        DEFAULT_RIDE_LENGTH_MINUTES if record.kind == "ride" else DEFAULT_DURATION_MINUTES["other"]
    )
    return (record.duration_minutes or default_minutes) + BOARDING_MINUTES


def _find_excluded_status(
    stop: Stop, record: Attraction | Restaurant | None, conditions: ParkConditions
) -> StopStatus | None:
    end_minute = stop.latest_minute + stop.duration_minutes
    if stop.is_fixed and end_minute <= (conditions.now_minute or 0):
        return "fixed_time_missed"
    if not isinstance(record, Attraction):
        return None
    # The feed lists a show as closed between its performances.
    is_closed_now = record.id in conditions.closed_ids and record.kind == "ride"
    return "closed" if is_closed_now or record.has_closure_on(conditions.date) else None


def _find_default_figures(
    request: StopRequest, stop: Stop, location: Coordinates | None
) -> DefaultFigures | None:
    is_forecast_missing = request.kind == "ride" and stop.wait_curve is None
    if location and not is_forecast_missing:
        return None
    return DefaultFigures(
        id=request.id,
        walk_minutes=None if location else DEFAULT_WALK_MINUTES,
        duration_minutes=round(stop.duration_minutes),
    )
