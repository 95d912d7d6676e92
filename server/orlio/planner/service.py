"""Loads what the planner needs from the database and the current waits."""

from collections import defaultdict
from dataclasses import replace
from datetime import date, datetime, timedelta

import numpy as np
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.catalog.models import ParkId
from orlio.clock import PARK_TIME_ZONE, get_park_date
from orlio.planner.conditions import ParkConditions
from orlio.planner.day_order import ParkOutlook
from orlio.planner.hours import HOURS_PER_DAY, MINUTES_PER_HOUR, USUAL_HOURS, OpeningHours
from orlio.planner.live_correction import RIDE_WINDOW_MINUTES, LiveWaits, correct_curves
from orlio.planner.models import LearnedProfile
from orlio.planner.profiles import ParkProfile, load_seed
from orlio.planner.simulation import FloatArray, WaitCurve
from orlio.services import Services
from orlio.waits.models import ParkDay, WaitObservation
from orlio.waits.schedule import get_park_days
from orlio.waits.schemas import WaitStatus

# Some rides open after the park does, and the feed calls them closed until then.
LATE_OPENING_MINUTES = 60


async def load_outlooks(
    services: Services, park_ids: set[ParkId], dates: list[date]
) -> dict[ParkId, ParkOutlook]:
    """Return the profile of each of `park_ids`, and its hours on each of `dates`."""
    async with services.session_factory() as session:
        rows = await session.exec(
            select(LearnedProfile).where(col(LearnedProfile.park_id).in_(park_ids))
        )
        profiles = {row.park_id: ParkProfile.model_validate(row.profile) for row in rows}
        park_days = await get_park_days(
            session, min(dates), max(dates), include_samples=services.is_sample_data_allowed
        )
    published_hours = {(row.park_id, row.date): _convert_to_hours(row) for row in park_days}
    return {
        park_id: ParkOutlook(
            park_id=park_id,
            profile=profiles.get(park_id) or load_seed().get_profile(park_id),
            hours={day: published_hours.get((park_id, day), USUAL_HOURS[park_id]) for day in dates},
        )
        for park_id in park_ids
    }


async def load_conditions(services: Services, park_id: ParkId, day: date) -> ParkConditions:
    """Return the hours and forecasts of `day`, with live waits and closures if it is today."""
    outlook = (await load_outlooks(services, {park_id}, [day]))[park_id]
    hours = outlook.hours[day]
    conditions = ParkConditions(
        park_id=park_id,
        date=day,
        hours=hours,
        typical_curves=outlook.profile.build_curves(day),
        is_sample=hours is not None and hours.is_sample,
    )
    now = services.clock.now()
    if day != get_park_date(now):
        return conditions
    return await _add_live_waits(services, conditions, now)


async def _add_live_waits(
    services: Services, conditions: ParkConditions, now: datetime
) -> ParkConditions:
    now_minute = _convert_to_minute(now, conditions.date)
    hours = conditions.hours
    park_waits = await services.wait_cache.get_waits(conditions.park_id)
    is_open = hours is not None and hours.open_minute <= now_minute < hours.close_minute
    if park_waits.as_of is None or hours is None or not is_open:
        return replace(conditions, now_minute=now_minute)

    async with services.session_factory() as session:
        readings = await _get_recent_readings(session, conditions.park_id, now)
    current_waits = {
        wait.attraction_id: wait.wait_minutes
        for wait in park_waits.waits
        if wait.wait_minutes is not None
    }
    live = LiveWaits(now_minute, current_waits, readings)
    # A ride with no history keeps its posted wait for the rest of the day.
    live_curves = {
        attraction_id: WaitCurve.from_hourly_waits({0: wait})
        for attraction_id, wait in current_waits.items()
    } | correct_curves(conditions.typical_curves, live, load_seed().correction_weights)

    ids_by_status = defaultdict(set)
    may_open_later = now_minute < hours.open_minute + LATE_OPENING_MINUTES
    for wait in park_waits.waits:
        is_not_yet_open = wait.status is WaitStatus.CLOSED and may_open_later
        ids_by_status[WaitStatus.DOWN if is_not_yet_open else wait.status].add(wait.attraction_id)
    return replace(
        conditions,
        now_minute=now_minute,
        live_curves=live_curves,
        closed_ids=frozenset(
            ids_by_status[WaitStatus.CLOSED] | ids_by_status[WaitStatus.REFURBISHMENT]
        ),
        down_ids=frozenset(ids_by_status[WaitStatus.DOWN]),
        waits_as_of=park_waits.as_of,
        attribution=park_waits.attribution,
        is_sample=conditions.is_sample or park_waits.is_sample,
    )


async def _get_recent_readings(
    session: AsyncSession, park_id: ParkId, now: datetime
) -> dict[str, FloatArray]:
    rows = await session.exec(
        select(
            WaitObservation.attraction_id, WaitObservation.observed_at, WaitObservation.wait_minutes
        ).where(
            WaitObservation.park_id == park_id,
            WaitObservation.observed_at > now - timedelta(minutes=RIDE_WINDOW_MINUTES),
        )
    )
    today = get_park_date(now)
    readings = defaultdict(list)
    for attraction_id, observed_at, wait_minutes in rows:
        readings[attraction_id].append((_convert_to_minute(observed_at, today), wait_minutes))
    return {attraction_id: np.array(rows, dtype=float) for attraction_id, rows in readings.items()}


def _convert_to_hours(park_day: ParkDay) -> OpeningHours | None:
    if park_day.opens_at is None or park_day.closes_at is None:
        return None
    open_minute = _convert_to_minute(park_day.opens_at, park_day.date)
    close_minute = _convert_to_minute(park_day.closes_at, park_day.date)
    if close_minute <= open_minute:
        return None
    return OpeningHours(open_minute, close_minute, is_sample=park_day.is_sample)


def _convert_to_minute(timestamp: datetime, day: date) -> int:
    """Return the wall-clock minutes in Orlando from the start of `day` to `timestamp`."""
    local_time = timestamp.astimezone(PARK_TIME_ZONE)
    hours = (local_time.date() - day).days * HOURS_PER_DAY + local_time.hour
    return hours * MINUTES_PER_HOUR + local_time.minute
