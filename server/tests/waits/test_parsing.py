from datetime import UTC, date, datetime

import pytest
from structlog.testing import capture_logs

from orlio.catalog.models import ParkId
from orlio.waits.parsing import parse_park_days, parse_waits
from tests.support.waits import SPACE_MOUNTAIN_ID, create_live_row, create_schedule_row


def parse_live_rows(*rows):
    return parse_waits(ParkId.MAGIC_KINGDOM, {"liveData": list(rows)})


def parse_schedule_rows(*rows):
    return parse_park_days(ParkId.MAGIC_KINGDOM, {"schedule": list(rows)}, is_sample=False)


@pytest.mark.parametrize(
    ("feed_status", "expected_status"),
    [
        ("CLOSED", "closed"),
        ("DOWN", "down"),
        ("REFURBISHMENT", "refurbishment"),
        ("WEATHER_DELAY", "unknown"),
        (None, "unknown"),
    ],
)
def test_ride_that_is_not_operating_has_no_wait(feed_status, expected_status):
    [wait] = parse_live_rows(create_live_row(0, status=feed_status))

    assert (wait.status, wait.wait_minutes) == (expected_status, None)


@pytest.mark.parametrize(
    "queue",
    [
        None,
        {},
        {"STANDBY": None},
        {"STANDBY": {"waitTime": None}},
        {"SINGLE_RIDER": {"waitTime": 5}},
        {"STANDBY": {"waitTime": -1}},
        {"STANDBY": {"waitTime": 999}},
    ],
)
def test_operating_ride_without_a_plausible_standby_wait_posts_none(queue):
    [wait] = parse_live_rows(create_live_row(queue=queue))

    assert (wait.status, wait.wait_minutes) == ("operating", None)


def test_operating_ride_can_post_zero():
    assert parse_live_rows(create_live_row(0))[0].wait_minutes == 0


@pytest.mark.parametrize(
    "malformed_row",
    [
        None,
        "text",
        {"id": "other"},
        create_live_row("soon", id="other"),
        create_live_row(id="other", name="Nul\x00"),
        create_live_row(id="other", name="Surrogate\ud800"),
    ],
)
def test_malformed_row_is_skipped_and_logged(malformed_row):
    with capture_logs() as logs:
        waits = parse_live_rows(malformed_row, create_live_row())

    assert [wait.attraction_id for wait in waits] == [SPACE_MOUNTAIN_ID]
    assert [log["event"] for log in logs] == ["feed_row_skipped"]


def test_renamed_ride_is_matched_by_id():
    [wait] = parse_live_rows(create_live_row(name="Haunted Mansion"))

    assert (wait.attraction_id, wait.name) == (SPACE_MOUNTAIN_ID, "Space Mountain")


@pytest.mark.parametrize(
    ("name", "expected_id"),
    [
        ("SPACE MOUNTAIN®", SPACE_MOUNTAIN_ID),
        ("Space Mountain™ - NEW!", SPACE_MOUNTAIN_ID),
        ("Peter Pan’s Flight", "magic-kingdom--peter-pans-flight"),
    ],
)
def test_unknown_id_is_matched_by_normalized_name(name, expected_id):
    assert parse_live_rows(create_live_row(id="new", name=name))[0].attraction_id == expected_id


def test_ride_that_the_catalog_lacks_is_listed_under_its_feed_id():
    [wait] = parse_live_rows(create_live_row(id="new", name="Piston Peak Rally"))

    assert (wait.attraction_id, wait.name) == ("feed--new", "Piston Peak Rally")


@pytest.mark.parametrize(
    "row",
    [
        create_live_row(id="park", name="Magic Kingdom Park", entityType="PARK"),
        create_live_row(55, id="diner", name="Diner", entityType="RESTAURANT"),
        create_live_row(None, id="band", name="Street Band", entityType="SHOW"),
    ],
)
def test_parks_restaurants_and_street_shows_are_not_listed(row):
    waits = parse_live_rows(row, create_live_row())

    assert [wait.attraction_id for wait in waits] == [SPACE_MOUNTAIN_ID]


@pytest.mark.parametrize("step", [1, -1])
def test_running_overlay_replaces_its_closed_ride(step):
    rows = [create_live_row(0, status="CLOSED"), create_live_row(45, id="overlay")]

    [wait] = parse_live_rows(*rows[::step])

    assert (wait.status, wait.wait_minutes) == ("operating", 45)


def test_show_times_are_the_performance_starts():
    showtimes = [
        {"type": "Operating", "startTime": "2027-01-12T09:00:00-05:00"},
        {"type": "Performance Time", "startTime": None},
        {"type": "Performance Time", "startTime": "2027-01-12T15:00:00-05:00"},
    ]

    [wait] = parse_live_rows(create_live_row(showtimes=showtimes))

    assert wait.show_times == [datetime(2027, 1, 12, 20, tzinfo=UTC)]


def test_regular_hours_exclude_early_entry_and_parties():
    [day] = parse_schedule_rows(
        create_schedule_row(opens="08:30", closes="09:00", type="TICKETED_EVENT"),
        create_schedule_row(opens="09:00", closes="18:00"),
        create_schedule_row(opens="19:00", closes="23:59", type="TICKETED_EVENT"),
    )

    assert day.opens_at == datetime(2027, 1, 12, 14, tzinfo=UTC)
    assert day.closes_at == datetime(2027, 1, 12, 23, tzinfo=UTC)


@pytest.mark.parametrize("closing_date", ["2027-01-12", "2027-01-13"])
def test_closing_at_midnight_is_on_the_next_day(closing_date):
    row = create_schedule_row(opens="18:00") | {"closingTime": f"{closing_date}T00:00:00-05:00"}

    assert parse_schedule_rows(row)[0].closes_at == datetime(2027, 1, 13, 5, tzinfo=UTC)


def test_date_missing_between_open_dates_is_closed():
    days = parse_schedule_rows(create_schedule_row("2027-01-12"), create_schedule_row("2027-01-14"))

    assert (days[1].date, days[1].opens_at) == (date(2027, 1, 13), None)


def test_date_with_a_malformed_row_is_unknown_rather_than_closed():
    days = parse_schedule_rows(
        create_schedule_row("2027-01-12"),
        create_schedule_row("2027-01-13", opens="later"),
        create_schedule_row("2027-01-14"),
    )

    assert [day.date.day for day in days] == [12, 14]
