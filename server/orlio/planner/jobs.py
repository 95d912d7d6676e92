"""Learns typical waits from the stored wait history, which holds no sample data."""

from datetime import date, datetime, time, timedelta
from statistics import fmean

from sqlalchemy import ColumnElement, Date, Integer, and_, cast, distinct, extract, func
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.catalog.models import ParkId
from orlio.clock import PARK_TIME_ZONE, get_park_date
from orlio.planner.crowds import fit_weekday_factors
from orlio.planner.models import LearnedProfile
from orlio.planner.profiles import ParkProfile, load_seed
from orlio.services import Services
from orlio.waits.models import WaitObservation

# Short enough to follow the season, long enough that a holiday week does not move a median much.
HOURLY_WINDOW = timedelta(weeks=8)
WEEKDAY_WINDOW = timedelta(weeks=26)
# Days of history at which an observed median weighs as much as the seed's.
SEED_DAY_COUNT = 7
MIN_DAY_COUNT_WITHOUT_SEED = 3
MIN_OBSERVED_HOURS_PER_DAY = 6

_LOCAL_TIME = func.timezone(PARK_TIME_ZONE.key, WaitObservation.observed_at)
_LOCAL_DATE = cast(_LOCAL_TIME, Date)
_LOCAL_HOUR = cast(extract("hour", _LOCAL_TIME), Integer)


async def learn_forecasts(services: Services) -> None:
    """Update each park's typical waits from the wait history."""
    now = services.clock.now()
    today = get_park_date(now)
    for park_id in ParkId:
        profile = load_seed().get_profile(park_id).model_copy(deep=True)
        async with services.session_factory.begin() as session:
            await _blend_hourly_waits(session, profile, _match_days(park_id, today, HOURLY_WINDOW))
            mean_waits = await _get_daily_means(
                session, _match_days(park_id, today, WEEKDAY_WINDOW)
            )
            profile.weekday_factors = fit_weekday_factors(mean_waits, profile.weekday_factors)
            values = profile.model_dump(mode="json")
            await session.merge(LearnedProfile(park_id=park_id, profile=values, learned_at=now))


def _match_days(park_id: ParkId, today: date, window: timedelta) -> ColumnElement[bool]:
    """Match the observations of `park_id` on the complete days of `window`."""
    midnight = datetime.combine(today, time(), PARK_TIME_ZONE)
    return and_(
        col(WaitObservation.park_id) == park_id,
        col(WaitObservation.observed_at) >= midnight - window,
        col(WaitObservation.observed_at) < midnight,
    )


async def _blend_hourly_waits(
    session: AsyncSession, profile: ParkProfile, condition: ColumnElement[bool]
) -> None:
    median_wait = func.percentile_cont(0.5).within_group(col(WaitObservation.wait_minutes))
    rows = await session.exec(
        select(
            col(WaitObservation.attraction_id),
            _LOCAL_HOUR,
            median_wait,
            func.count(distinct(_LOCAL_DATE)),
        )
        .where(condition)
        .group_by(col(WaitObservation.attraction_id), _LOCAL_HOUR)
    )
    for attraction_id, hour, wait, day_count in rows:
        seed_wait = profile.hourly_waits.get(attraction_id, {}).get(hour)
        if seed_wait is not None:
            blended_wait = fmean([wait, seed_wait], [day_count, SEED_DAY_COUNT])
            profile.hourly_waits[attraction_id][hour] = round(blended_wait, 1)
        elif day_count >= MIN_DAY_COUNT_WITHOUT_SEED:
            profile.hourly_waits.setdefault(attraction_id, {})[hour] = wait


async def _get_daily_means(
    session: AsyncSession, condition: ColumnElement[bool]
) -> dict[date, float]:
    rows = await session.exec(
        select(_LOCAL_DATE, func.avg(WaitObservation.wait_minutes))
        .where(condition)
        .group_by(_LOCAL_DATE)
        .having(func.count(distinct(_LOCAL_HOUR)) >= MIN_OBSERVED_HOURS_PER_DAY)
    )
    return {day: float(mean_wait) for day, mean_wait in rows}
