from datetime import timedelta

import pytest

from orlio.catalog.models import ParkId
from orlio.planner.jobs import learn_forecasts
from orlio.planner.models import LearnedProfile
from orlio.planner.profiles import load_seed
from orlio.waits.schemas import AttractionWait
from orlio.waits.service import store_waits
from tests.support.waits import SPACE_MOUNTAIN_ID

MAKO_ID = "seaworld--mako"


@pytest.fixture
def record_history(session, clock):
    """Store one reading at 14:05 on each of the last `day_count` days."""

    async def store_history(attraction_id, wait_minutes, day_count, is_sample=False):
        park_id = ParkId(attraction_id.split("--")[0])
        wait = AttractionWait(
            attraction_id=attraction_id, name="", status="operating", wait_minutes=wait_minutes
        )
        for offset in range(1, day_count + 1):
            fetched_at = clock.now() - timedelta(days=offset)
            await store_waits(session, park_id, [wait], fetched_at, is_sample=is_sample)
        await session.commit()

    return store_history


async def test_ride_gets_a_forecast_after_three_days(services, record_history, get_forecast):
    await record_history(MAKO_ID, 35, day_count=3)

    await learn_forecasts(services)

    assert {"hour": 14, "waitMinutes": 35} in (await get_forecast(MAKO_ID))["waits"]


async def test_two_days_are_too_few_for_a_forecast(services, record_history, get_forecast):
    await record_history(MAKO_ID, 35, day_count=2)

    await learn_forecasts(services)

    assert (await get_forecast(MAKO_ID))["waits"] == []


async def test_sample_waits_give_no_forecast(services, record_history, get_forecast):
    await record_history(MAKO_ID, 35, day_count=7, is_sample=True)

    await learn_forecasts(services)

    assert (await get_forecast(MAKO_ID))["waits"] == []


@pytest.mark.parametrize("run_count", [1, 2])
async def test_week_of_history_weighs_as_much_as_the_seed(
    services, session, record_history, run_count
):
    seed_wait = load_seed().get_profile("magic-kingdom").hourly_waits[SPACE_MOUNTAIN_ID][14]
    await record_history(SPACE_MOUNTAIN_ID, int(seed_wait) + 60, day_count=7)

    for _ in range(run_count):
        await learn_forecasts(services)

    row = await session.get(LearnedProfile, "magic-kingdom")
    assert row.profile["hourly_waits"][SPACE_MOUNTAIN_ID]["14"] == seed_wait + 30


async def test_busy_weekday_is_learned(services, session, clock):
    for offset in range(1, 8):
        day_time = clock.now() - timedelta(days=offset)
        wait_minutes = 60 if day_time.weekday() == 5 else 10
        wait = AttractionWait(
            attraction_id=MAKO_ID, name="", status="operating", wait_minutes=wait_minutes
        )
        for hour_count in range(6):
            fetched_at = day_time - timedelta(hours=hour_count)
            await store_waits(session, ParkId.SEAWORLD, [wait], fetched_at)
    await session.commit()

    await learn_forecasts(services)

    row = await session.get(LearnedProfile, "seaworld")
    assert row.profile["weekday_factors"] == [1, 1, 1, 1, 1, 2, 1]
