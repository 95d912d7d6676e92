from dataclasses import replace
from datetime import datetime

import pytest

from orlio.catalog.models import ParkId
from orlio.waits.jobs import refresh_schedules, refresh_waits
from tests.support.waits import SPACE_MOUNTAIN_ID, create_live_row, create_schedule_row


async def refresh_all(services):
    await refresh_schedules(services)
    await refresh_waits(services)


async def test_waits_follow_the_contract(services, get_waits):
    await refresh_all(services)

    assert await get_waits() == {
        "parkId": "magic-kingdom",
        "asOf": "2027-01-12T19:05:00Z",
        "attribution": {"text": "Powered by ThemeParks.wiki", "url": "https://themeparks.wiki"},
        "isSample": False,
        "parkStatus": "open",
        "opensAt": None,
        "closesAt": "2027-01-13T02:00:00Z",
        "waits": [
            {
                "attractionId": SPACE_MOUNTAIN_ID,
                "name": "Space Mountain",
                "status": "operating",
                "waitMinutes": 20,
                "showTimes": [],
            }
        ],
    }


async def test_waits_are_empty_before_the_first_fetch(get_waits):
    body = await get_waits()

    assert (body["asOf"], body["waits"], body["parkStatus"]) == (None, [], "unknown")


async def test_unknown_park_is_refused(client):
    response = await client.get("/waits", params={"parkId": "tokyo-disneyland"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_row_that_last_changed_hours_ago_is_current(services, feed, get_waits):
    feed.live_rows = [create_live_row(lastUpdated="2027-01-12T11:00:00Z")]
    await refresh_waits(services)

    body = await get_waits()

    assert (body["asOf"], body["waits"][0]["waitMinutes"]) == ("2027-01-12T19:05:00Z", 20)


@pytest.mark.parametrize(
    ("age_seconds", "expected_as_of", "expected_count"),
    [(900, "2027-01-12T19:05:00Z", 1), (901, None, 0)],
)
async def test_waits_expire_after_15_minutes(
    services, clock, get_waits, age_seconds, expected_as_of, expected_count
):
    await refresh_waits(services)
    await get_waits()
    clock.advance(seconds=age_seconds)

    body = await get_waits()

    assert (body["asOf"], len(body["waits"])) == (expected_as_of, expected_count)


async def test_next_poll_replaces_the_cached_waits(services, clock, feed, get_waits):
    await refresh_waits(services)
    await get_waits()
    clock.advance(minutes=1)
    feed.live_rows = [create_live_row(35)]

    await refresh_waits(services)

    assert (await get_waits())["waits"][0]["waitMinutes"] == 35


async def test_ride_still_operating_after_closing_time_is_closed(services, clock, get_waits):
    clock.set(datetime.fromisoformat("2027-01-12T21:00-05:00"))
    await refresh_all(services)

    [wait] = (await get_waits())["waits"]

    assert (wait["status"], wait["waitMinutes"]) == ("closed", None)


async def test_rows_are_trusted_without_a_schedule(services, clock, get_waits):
    clock.set(datetime.fromisoformat("2027-01-12T23:30-05:00"))
    await refresh_waits(services)

    body = await get_waits()

    assert (body["parkStatus"], body["waits"][0]["waitMinutes"]) == ("unknown", 20)


@pytest.mark.parametrize(
    ("now", "expected_status", "expected_opens_at"),
    [
        ("2027-01-12T08:59-05:00", "closed", "2027-01-12T14:00:00Z"),
        ("2027-01-12T09:00-05:00", "open", None),
        ("2027-01-13T01:00+00:00", "open", None),
        ("2027-01-12T21:00-05:00", "closed", "2027-01-13T14:00:00Z"),
        ("2027-01-13T22:00-05:00", "closed", None),
        ("2027-01-14T12:00-05:00", "unknown", None),
    ],
)
async def test_schedule_decides_the_park_status(
    services, clock, get_waits, now, expected_status, expected_opens_at
):
    await refresh_schedules(services)
    clock.set(datetime.fromisoformat(now))

    body = await get_waits()

    assert (body["parkStatus"], body["opensAt"]) == (expected_status, expected_opens_at)


async def test_park_stays_open_past_midnight_after_the_feed_drops_that_date(
    services, clock, feed, get_waits
):
    feed.schedule_rows = [create_schedule_row("2027-01-12", closes="01:00")]
    await refresh_schedules(services)
    clock.set(datetime.fromisoformat("2027-01-13T00:30-05:00"))
    feed.schedule_rows = [create_schedule_row("2027-01-13")]

    await refresh_schedules(services)

    assert (await get_waits())["parkStatus"] == "open"


async def test_past_performances_are_left_out(services, feed, get_waits):
    showtimes = [
        {"type": "Performance Time", "startTime": f"2027-01-12T{time}:00-05:00"}
        for time in ("14:00", "15:00")
    ]
    feed.live_rows = [create_live_row(showtimes=showtimes)]
    await refresh_waits(services)

    assert (await get_waits())["waits"][0]["showTimes"] == ["2027-01-12T20:00:00Z"]


async def test_production_never_serves_samples(services, feed, get_waits):
    feed.is_sample = True
    await refresh_all(services)

    body = await get_waits()

    assert (body["asOf"], body["waits"], body["parkStatus"]) == (None, [], "unknown")


async def test_development_labels_samples_and_credits_no_feed(services, feed):
    feed.is_sample = True
    await refresh_all(services)
    wait_cache = replace(services, is_sample_data_allowed=True).wait_cache

    park_waits = await wait_cache.get_waits(ParkId.MAGIC_KINGDOM)

    assert (park_waits.is_sample, park_waits.attribution, len(park_waits.waits)) == (True, None, 1)
