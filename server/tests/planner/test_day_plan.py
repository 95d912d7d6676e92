from dataclasses import replace
from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from orlio.catalog.models import ParkId
from orlio.catalog.service import list_attractions, list_restaurants
from orlio.planner.conditions import ParkConditions
from orlio.planner.day_plan import estimate_day, optimize_day
from orlio.planner.hours import OpeningHours
from orlio.planner.profiles import load_seed
from orlio.planner.schemas import DayPlanRequest
from orlio.planner.simulation import WaitCurve

PARK_ID = ParkId.MAGIC_KINGDOM
TUESDAY = date(2027, 3, 16)
SPACE_MOUNTAIN = "magic-kingdom--space-mountain"
HAUNTED_MANSION = "magic-kingdom--haunted-mansion"
CONDITIONS = ParkConditions(
    park_id=PARK_ID,
    date=TUESDAY,
    hours=OpeningHours(9 * 60, 21 * 60),
    typical_curves={
        SPACE_MOUNTAIN: WaitCurve.from_hourly_waits({9: 10, 10: 90}),
        HAUNTED_MANSION: WaitCurve.from_hourly_waits({9: 40}),
    },
)
SEED_CONDITIONS = replace(
    CONDITIONS, typical_curves=load_seed().get_profile(PARK_ID).build_curves(TUESDAY)
)
SPACE = {"kind": "ride", "attractionId": SPACE_MOUNTAIN}
MANSION = {"kind": "ride", "attractionId": HAUNTED_MANSION}


def build_request(*stops):
    stops = [{"id": str(index), **stop} for index, stop in enumerate(stops)]
    return DayPlanRequest(park_id=PARK_ID, date=TUESDAY, stops=stops)


def estimate_stops(*stops, conditions=CONDITIONS):
    return estimate_day(build_request(*stops), conditions).timeline.stops


def test_optimized_day_saves_time_in_line():
    result = optimize_day(build_request(MANSION, SPACE), CONDITIONS)

    waits = [(stop.id, stop.wait_minutes) for stop in result.optimized_timeline.stops]
    assert waits == [("1", 10), ("0", 40)]


def test_best_order_gets_no_suggestion():
    assert optimize_day(build_request(SPACE, MANSION), CONDITIONS).optimized_timeline is None


def test_empty_day_has_an_empty_timeline():
    result = optimize_day(build_request(), CONDITIONS)

    assert (result.timeline.stops, result.optimized_timeline) == ([], None)


def test_free_text_stop_is_reported_with_its_default_figures():
    [figures] = estimate_day(build_request({"kind": "show"}, SPACE), CONDITIONS).unestimated_stops

    assert (figures.id, figures.walk_minutes, figures.duration_minutes) == ("0", 7, 30)


def test_ride_without_a_forecast_has_no_wait_and_is_reported():
    result = estimate_day(build_request(SPACE), replace(CONDITIONS, typical_curves={}))

    assert result.timeline.stops[0].wait_minutes is None
    assert [figures.id for figures in result.unestimated_stops] == ["0"]


def test_attraction_of_another_park_is_treated_as_free_text():
    request = build_request({"kind": "ride", "attractionId": "epcot--frozen-ever-after"})

    assert estimate_day(request, CONDITIONS).unestimated_stops[0].walk_minutes == 7


def test_meals_without_a_time_become_lunch_and_dinner():
    stops = estimate_stops({"kind": "meal"}, {"kind": "meal"})

    assert [stop.time for stop in stops] == ["11:00", "17:00"]


def test_estimate_does_not_start_a_stop_before_its_own_time():
    [stop] = estimate_stops(SPACE | {"time": "14:10"})

    assert (stop.time, stop.wait_minutes) == ("14:10", 90)


@pytest.mark.parametrize("time", ["08:15", "09:00", "21:40"])
def test_reservation_at_the_edge_of_park_hours_is_kept(time):
    [stop] = estimate_stops({"kind": "meal", "time": time, "isFixedTime": True})

    assert (stop.status, stop.time) == ("scheduled", time)


@pytest.mark.parametrize("now_minute", [None, 14 * 60])
@pytest.mark.parametrize("is_fixed_time", [True, False])
@pytest.mark.parametrize("kind", ["show", "meal"])
@pytest.mark.parametrize("time", ["00:00", "00:30"])
def test_time_after_midnight_is_at_the_end_of_the_day(time, kind, is_fixed_time, now_minute):
    conditions = replace(CONDITIONS, hours=OpeningHours(9 * 60, 25 * 60), now_minute=now_minute)
    late_stop = {"kind": kind, "time": time, "isFixedTime": is_fixed_time}

    _, stop = estimate_stops(SPACE, late_stop, conditions=conditions)

    assert (stop.status, stop.time) == ("scheduled", time)


def test_overlapping_fixed_times_name_the_missed_stop():
    meal = {"kind": "meal", "time": "12:00", "isFixedTime": True}
    show = {"kind": "show", "time": "12:10", "isFixedTime": True}

    assert [stop.status for stop in estimate_stops(meal, show)] == [
        "scheduled",
        "fixed_time_missed",
    ]


def test_stop_after_closing_is_named():
    stops = estimate_stops(SPACE, MANSION, conditions=replace(CONDITIONS, now_minute=20 * 60 + 30))

    assert [(stop.status, stop.time) for stop in stops[1:]] == [("after_closing", None)]


def test_fixed_time_in_the_past_takes_no_time_from_the_rest_of_today():
    lunch = {"kind": "meal", "time": "12:00", "isFixedTime": True}

    stops = estimate_stops(lunch, {"kind": "other"}, conditions=replace(CONDITIONS, now_minute=900))

    assert [(stop.status, stop.time) for stop in stops] == [
        ("fixed_time_missed", None),
        ("scheduled", "15:05"),
    ]


def test_reservation_that_is_under_way_delays_the_next_stop():
    lunch = {"kind": "meal", "time": "12:00", "isFixedTime": True}

    stops = estimate_stops(lunch, {"kind": "other"}, conditions=replace(CONDITIONS, now_minute=730))

    assert [(stop.status, stop.time) for stop in stops] == [
        ("scheduled", "12:00"),
        ("scheduled", "12:50"),
    ]


def test_ride_that_is_down_is_postponed():
    conditions = replace(CONDITIONS, now_minute=720, down_ids=frozenset({SPACE_MOUNTAIN}))

    assert estimate_stops(SPACE, conditions=conditions)[0].time == "13:00"


def test_every_stop_is_closed_when_the_park_is():
    stops = estimate_stops(SPACE, {"kind": "meal"}, conditions=replace(CONDITIONS, hours=None))

    assert [stop.status for stop in stops] == ["closed", "closed"]


@st.composite
def stop_requests(draw):
    records = list_attractions(PARK_ID) + list_restaurants(PARK_ID)
    time = draw(st.none() | st.times().map(lambda value: value.strftime("%H:%M")))
    return {
        "kind": draw(st.sampled_from(["ride", "meal", "show", "other"])),
        "attractionId": draw(st.none() | st.sampled_from([record.id for record in records])),
        "time": time,
        "isFixedTime": time is not None and draw(st.booleans()),
    }


def rank_timeline(timeline):
    statuses = [stop.status for stop in timeline.stops]
    minutes = timeline.wait_minutes + timeline.walk_minutes
    return statuses.count("fixed_time_missed"), statuses.count("after_closing"), minutes


optimized_days = st.builds(
    lambda stops, now_minute: (
        request := build_request(*stops),
        optimize_day(request, replace(SEED_CONDITIONS, now_minute=now_minute)),
    ),
    st.lists(stop_requests(), max_size=14),
    st.none() | st.integers(0, 1439),
)


@settings(max_examples=30)
@given(optimized_days)
def test_no_stop_is_lost_or_duplicated(day):
    request, result = day

    stops = (result.optimized_timeline or result.timeline).stops

    assert sorted(stop.id for stop in stops) == sorted(stop.id for stop in request.stops)


@settings(max_examples=30)
@given(optimized_days)
def test_suggestion_is_never_worse_than_the_users_order(day):
    _, result = day

    timeline = result.optimized_timeline or result.timeline

    assert rank_timeline(timeline) <= rank_timeline(result.timeline)


@settings(max_examples=30)
@given(optimized_days)
def test_scheduled_fixed_stop_starts_at_its_time(day):
    request, result = day
    fixed_times = {stop.id: stop.time for stop in request.stops if stop.is_fixed_time}

    for stop in (result.optimized_timeline or result.timeline).stops:
        if stop.status == "scheduled" and stop.id in fixed_times:
            assert stop.time == fixed_times[stop.id]
