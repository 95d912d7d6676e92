from dataclasses import replace
from datetime import datetime

import pytest

from dev.fake_wait_feed import FakeWaitFeed
from orlio.catalog.models import ParkId
from orlio.waits.jobs import refresh_schedules, refresh_waits


@pytest.fixture
def services(services, clock):
    return replace(services, wait_feed=FakeWaitFeed(clock), is_sample_data_allowed=True)


@pytest.mark.parametrize("time", ["03:00", "14:00", "23:30"])
async def test_every_park_is_open_until_the_next_schedule_refresh(services, clock, get_waits, time):
    clock.set(datetime.fromisoformat(f"2027-01-12T{time}-05:00"))
    await refresh_schedules(services)
    clock.advance(hours=1)
    await refresh_waits(services)

    for park_id in ParkId:
        body = await get_waits(park_id)
        assert (body["parkStatus"], body["isSample"]) == ("open", True)
        assert any(wait["waitMinutes"] for wait in body["waits"])


async def test_waits_move(services, clock, get_waits):
    await refresh_waits(services)
    earlier_waits = (await get_waits())["waits"]
    clock.advance(minutes=3)

    await refresh_waits(services)

    assert (await get_waits())["waits"] != earlier_waits
