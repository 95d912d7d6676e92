from dataclasses import replace
from datetime import UTC, datetime

import httpx
import pytest
from sqlmodel import select

from orlio.jobs.job import JobError
from orlio.waits.feed import HttpWaitFeed
from orlio.waits.jobs import prune_waits, refresh_schedules, refresh_waits
from orlio.waits.models import WaitObservation
from tests.support.waits import create_live_row

FEED_URL = "http://feed.test/v1"


@pytest.fixture
def http_services(services):
    return replace(services, wait_feed=HttpWaitFeed(services.http_client, FEED_URL, "feed-key"))


@pytest.fixture
def feed_route(respx_mock):
    return respx_mock.get(url__startswith=FEED_URL)


async def list_history(session):
    statement = select(WaitObservation.observed_at, WaitObservation.wait_minutes)
    return sorted(tuple(row) for row in await session.exec(statement))


async def test_feed_is_asked_for_each_park_with_the_key(http_services, feed_route):
    feed_route.respond(json={"liveData": [create_live_row()]})

    await refresh_waits(http_services)

    key_by_path = {
        call.request.url.path: call.request.headers["x-api-key"] for call in feed_route.calls
    }
    assert len(key_by_path) == 8
    assert key_by_path["/v1/entity/75ea578a-adc8-4116-a54d-dccb60765ef9/live"] == "feed-key"


async def test_failure_of_other_parks_does_not_affect_a_park(services, get_waits):
    await refresh_waits(services)

    assert len((await get_waits("magic-kingdom"))["waits"]) == 1
    assert (await get_waits("epcot"))["asOf"] is None


@pytest.mark.parametrize("refresh", [refresh_waits, refresh_schedules])
@pytest.mark.parametrize(
    "failure",
    [
        httpx.Response(429),
        httpx.Response(500),
        httpx.Response(200, html="<html>Sign in</html>"),
        httpx.Response(200, json={"liveData": [], "schedule": []}),
        httpx.Response(200, json=[]),
        httpx.Response(200, content=b""),
        httpx.Response(200, content=b"\xff\xfe\x00garbage"),
        httpx.Response(200, content=b"[" * 100_000),
        httpx.ConnectError("refused"),
    ],
)
async def test_last_good_data_survives_a_failed_fetch(
    services, http_services, feed_route, clock, get_waits, refresh, failure
):
    await refresh_schedules(services)
    await refresh_waits(services)
    feed_route.mock(side_effect=[failure] * 8)
    clock.advance(minutes=1)

    with pytest.raises(JobError, match="no park"):
        await refresh(http_services)

    body = await get_waits()
    assert (body["asOf"], body["parkStatus"]) == ("2027-01-12T19:05:00Z", "open")


@pytest.mark.parametrize(
    ("retry_after", "delay_seconds"),
    [("120", 120), ("Tue, 12 Jan 2027 19:07:00 GMT", 120), ("86400", 3600)],
)
async def test_feed_is_not_called_again_before_retry_after(
    http_services, feed_route, clock, retry_after, delay_seconds
):
    feed_route.respond(429, headers={"Retry-After": retry_after})
    call_counts = []

    for elapsed_seconds in (0, delay_seconds - 1, 1):
        clock.advance(seconds=elapsed_seconds)
        with pytest.raises(JobError):
            await refresh_waits(http_services)
        call_counts.append(feed_route.call_count)

    assert call_counts == [8, 8, 16]


async def test_refresh_fails_without_a_feed(services):
    with pytest.raises(JobError, match="WAITS_FEED_URL"):
        await refresh_waits(replace(services, wait_feed=None))


async def test_history_keeps_the_first_wait_of_each_quarter_hour(services, session, clock, feed):
    for wait_minutes in (20, 25, 30):
        feed.live_rows = [create_live_row(wait_minutes)]
        await refresh_waits(services)
        clock.advance(minutes=5)

    assert await list_history(session) == [
        (datetime(2027, 1, 12, 19, 0, tzinfo=UTC), 20),
        (datetime(2027, 1, 12, 19, 15, tzinfo=UTC), 30),
    ]


async def test_history_excludes_samples(services, session, feed):
    feed.is_sample = True

    await refresh_waits(services)

    assert await list_history(session) == []


async def test_history_excludes_waits_after_closing_time(services, session, clock):
    await refresh_schedules(services)
    clock.advance(hours=8)

    await refresh_waits(services)

    assert await list_history(session) == []


async def test_history_older_than_400_days_is_pruned(services, session, clock):
    await refresh_waits(services)
    clock.advance(days=2)
    await refresh_waits(services)
    clock.advance(days=399)

    await prune_waits(services)

    assert await list_history(session) == [(datetime(2027, 1, 14, 19, 0, tzinfo=UTC), 20)]
