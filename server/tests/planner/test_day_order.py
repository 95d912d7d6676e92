from datetime import date

import pytest

from orlio.catalog.models import ParkId
from orlio.planner.day_order import ParkOutlook, assign_days
from orlio.planner.hours import USUAL_HOURS, OpeningHours
from orlio.planner.profiles import ParkProfile
from orlio.planner.schemas import DayOrderRequest

MONDAY, TUESDAY, WEDNESDAY, SATURDAY = (date(2027, 3, day) for day in (15, 16, 17, 20))
EVEN_WEEK = ParkProfile(hourly_waits={"ride": {12: 30}})
BUSY_SATURDAY = ParkProfile(
    hourly_waits={"ride": {12: 30}}, weekday_factors=[1, 0.9, 1, 1, 1, 1.5, 1]
)


def build_outlooks(profile=BUSY_SATURDAY, hours=None):
    """Give Magic Kingdom `profile` and `hours`. EPCOT is the same on every date."""
    dates = (MONDAY, TUESDAY, WEDNESDAY, SATURDAY)
    usual_hours = dict.fromkeys(dates, USUAL_HOURS[ParkId.EPCOT])
    return {
        ParkId.MAGIC_KINGDOM: ParkOutlook(
            ParkId.MAGIC_KINGDOM, profile, usual_hours | (hours or {})
        ),
        ParkId.EPCOT: ParkOutlook(ParkId.EPCOT, EVEN_WEEK, usual_hours),
    }


def assign_two_days(outlooks, today=MONDAY, has_fixed_time=False):
    """Start from EPCOT on Tuesday and Magic Kingdom on Saturday; return the days by id."""
    request = DayOrderRequest(
        days=[
            {"id": "epcot", "parkId": "epcot", "date": TUESDAY, "hasFixedTime": has_fixed_time},
            {"id": "castle", "parkId": "magic-kingdom", "date": SATURDAY},
        ]
    )
    return {day.id: day for day in assign_days(request, outlooks, today)}


def test_park_moves_away_from_its_busy_weekday():
    days = assign_two_days(build_outlooks())

    assert (days["castle"].date, days["epcot"].date) == (TUESDAY, SATURDAY)


def test_reason_states_the_expected_saving():
    reason = assign_two_days(build_outlooks())["castle"].reason

    assert (reason.code, reason.percent) == ("quieter_than_before", 40)


def test_park_moves_away_from_an_early_closing():
    hours = {TUESDAY: OpeningHours(540, 1320), SATURDAY: OpeningHours(540, 1080)}

    day = assign_two_days(build_outlooks(EVEN_WEEK, hours))["castle"]

    assert (day.date, day.reason.code, day.hours.close_time) == (TUESDAY, "closes_later", "22:00")


def test_park_moves_away_from_a_date_on_which_it_is_closed():
    day = assign_two_days(build_outlooks(EVEN_WEEK, {SATURDAY: None}))["castle"]

    assert (day.date, day.reason.code) == (TUESDAY, "avoids_closed_date")


def test_days_stay_when_no_order_is_better():
    day = assign_two_days(build_outlooks(EVEN_WEEK))["castle"]

    assert (day.date, day.reason.code) == (SATURDAY, "usual_crowds")


def test_park_without_history_makes_no_claim_about_crowds():
    assert (
        assign_two_days(build_outlooks(ParkProfile()))["castle"].reason.code == "no_crowd_history"
    )


@pytest.mark.parametrize(
    ("today", "has_fixed_time", "expected_code"),
    [(WEDNESDAY, False, "past"), (TUESDAY, False, "today"), (MONDAY, True, "fixed_time")],
)
def test_locked_day_keeps_its_date(today, has_fixed_time, expected_code):
    day = assign_two_days(build_outlooks(), today, has_fixed_time)["epcot"]

    assert (day.date, day.reason.code) == (TUESDAY, expected_code)


def test_day_without_a_date_takes_the_quietest_free_date():
    request = DayOrderRequest(
        days=[{"id": "castle", "parkId": "magic-kingdom"}],
        free_dates=[SATURDAY, TUESDAY, WEDNESDAY],
    )

    [day] = assign_days(request, build_outlooks(), MONDAY)

    assert (day.date, day.reason.code) == (TUESDAY, "quietest_date")


def test_day_does_not_move_to_a_free_date_in_the_past():
    request = DayOrderRequest(
        days=[{"id": "castle", "parkId": "magic-kingdom", "date": SATURDAY}], free_dates=[TUESDAY]
    )

    [day] = assign_days(request, build_outlooks(), WEDNESDAY)

    assert day.date == SATURDAY
