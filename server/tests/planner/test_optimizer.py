from itertools import permutations

import numpy as np
import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from orlio.planner.optimizer import optimize_order
from orlio.planner.simulation import DayProblem, DaySimulator, Stop, WaitCurve

OPEN_MINUTE = 540


def build_ride(waits_by_hour, duration_minutes=10):
    return Stop(duration_minutes, WaitCurve.from_hourly_waits(waits_by_hour))


def build_fixed_stop(minute, duration_minutes=30):
    return Stop(duration_minutes, earliest_minute=minute, latest_minute=minute, is_fixed=True)


def build_problem(stops, close_minute=1260):
    return DayProblem(OPEN_MINUTE, close_minute, stops, np.full((len(stops) + 1,) * 2, 5.0))


def evaluate_order(problem, order):
    """Return (missed fixed times, stops after closing, cost), independently of the simulator."""
    clock, location, missed_count, skipped_count, cost = problem.start_minute, 0, 0, 0, 0
    for index in order:
        stop = problem.stops[index]
        walk = problem.walk_minutes[location][index + 1]
        start = max(clock + walk, stop.earliest_minute)
        if start > problem.close_minute and not stop.is_fixed:
            skipped_count += 1
            continue
        missed_count += stop.is_fixed and start > stop.latest_minute
        curve = stop.wait_curve
        wait = np.interp(start, curve.minutes, curve.waits) if curve else 0
        clock, location, cost = start + wait + stop.duration_minutes, index + 1, cost + walk + wait
    return missed_count, skipped_count, round(cost, 6)


@st.composite
def problems(draw, max_stop_count):
    hourly_waits = st.dictionaries(st.integers(9, 20), st.integers(0, 120), min_size=1)
    rides = st.builds(build_ride, hourly_waits, st.integers(2, 30))
    fixed_stops = st.builds(build_fixed_stop, st.integers(600, 1200))
    stops = draw(st.lists(rides, max_size=max_stop_count - 2))
    stops = draw(st.permutations(stops + draw(st.lists(fixed_stops, max_size=2))))
    size = len(stops) + 1
    # The irrational offset keeps an arrival from falling exactly on a deadline.
    points = np.array(draw(st.lists(st.integers(0, 15), min_size=size, max_size=size)))
    walk_minutes = np.abs(points[:, None] - points) + np.pi / 10
    return DayProblem(OPEN_MINUTE, draw(st.integers(720, 1320)), stops, walk_minutes)


def test_ride_whose_line_grows_comes_first():
    steady_ride = build_ride({9: 30, 10: 30})
    busy_ride = build_ride({9: 10, 10: 90})

    assert optimize_order(build_problem([steady_ride, busy_ride])) == [1, 0]


def test_nearby_stops_are_visited_together():
    positions = np.array([0, 20, 1, 21, 2])
    walk_minutes = np.abs(positions[:, None] - positions).astype(float)
    problem = DayProblem(OPEN_MINUTE, 1260, [Stop(10)] * 4, walk_minutes)

    assert optimize_order(problem) == [1, 3, 0, 2]


def test_fixed_time_is_kept_at_the_cost_of_a_longer_line():
    busy_ride = build_ride({9: 60, 11: 120})

    assert optimize_order(build_problem([busy_ride, build_fixed_stop(570)])) == [1, 0]


def test_order_fits_every_stop_before_closing_when_possible():
    problem = build_problem([build_ride({9: 100}), build_ride({9: 5})], close_minute=600)

    assert optimize_order(problem) == [1, 0]


def test_equally_good_order_is_unchanged():
    assert optimize_order(build_problem([build_ride({9: 20})] * 5)) == [0, 1, 2, 3, 4]


def test_wait_is_interpolated_between_half_hours():
    problem = build_problem([build_ride({8: 0, 9: 60})])

    timelines = DaySimulator(problem).simulate_orders(np.array([[0]]))

    assert timelines.wait_minutes[0, 0] == pytest.approx(35)


@settings(max_examples=25)
@given(problems(max_stop_count=25))
def test_result_is_a_permutation(problem):
    assert sorted(optimize_order(problem)) == list(range(len(problem.stops)))


@settings(max_examples=25)
@given(problems(max_stop_count=25))
def test_result_is_never_worse_than_the_listed_order(problem):
    listed_order = range(len(problem.stops))

    assert evaluate_order(problem, optimize_order(problem)) <= evaluate_order(problem, listed_order)


@settings(max_examples=15)
@given(problems(max_stop_count=12))
def test_result_is_deterministic(problem):
    assert optimize_order(problem) == optimize_order(problem)


@settings(max_examples=40)
@given(problems(max_stop_count=6))
def test_small_day_is_solved_exactly_when_fixed_times_can_be_kept(problem):
    orders = permutations(range(len(problem.stops)))
    optimum = min(evaluate_order(problem, order) for order in orders)

    result = evaluate_order(problem, optimize_order(problem))

    assert result == optimum or result[0] == optimum[0] > 0
