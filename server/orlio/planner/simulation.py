"""Simulates a park day for many stop orders at once. Times are minutes after local midnight."""

import math
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

FloatArray = NDArray[np.float64]
IndexArray = NDArray[np.intp]


@dataclass(frozen=True)
class WaitCurve:
    """Expected wait as a piecewise linear function of the time of day, flat beyond its ends."""

    minutes: FloatArray
    waits: FloatArray

    @classmethod
    def from_hourly_waits(cls, waits_by_hour: Mapping[int, float]) -> "WaitCurve":
        """Build a curve on which each wait holds at half past its hour."""
        hours, waits = np.array(sorted(waits_by_hour.items()), dtype=float).T
        return cls((hours + 0.5) * 60, waits)

    def get_waits(self, minutes: FloatArray) -> FloatArray:
        """Return the expected wait at each of `minutes`."""
        return np.asarray(np.interp(minutes, self.minutes, self.waits))


@dataclass(frozen=True)
class Stop:
    """One thing to do. The party idles until `earliest_minute` if it arrives before that."""

    duration_minutes: float
    wait_curve: WaitCurve | None = None
    earliest_minute: float = 0
    latest_minute: float = math.inf
    is_fixed: bool = False
    """A fixed stop must start by `latest_minute`; for any other stop that is a preference."""


@dataclass(frozen=True)
class DayProblem:
    """A day to order. In `walk_minutes`, index 0 is the origin and index i + 1 is stop i."""

    start_minute: float
    close_minute: float
    stops: Sequence[Stop]
    walk_minutes: FloatArray


@dataclass(frozen=True)
class Timelines:
    """Simulation results. Each array has one row per position and one column per order."""

    start_minutes: FloatArray
    wait_minutes: FloatArray
    walk_minutes: FloatArray
    late_minutes: FloatArray
    is_after_closing: NDArray[np.bool_]
    is_fixed_time_missed: NDArray[np.bool_]

    def sum_costs(self) -> FloatArray:
        """Return the queue minutes plus walk minutes of each order."""
        return np.asarray(self.wait_minutes.sum(axis=0) + self.walk_minutes.sum(axis=0))


class DaySimulator:
    """Holds a `DayProblem` as lookup tables, so that a batch of orders costs a few array passes."""

    def __init__(self, problem: DayProblem) -> None:
        stops = problem.stops
        self._problem = problem
        self._durations = np.array([stop.duration_minutes for stop in stops], dtype=float)
        self._earliest = np.array([stop.earliest_minute for stop in stops], dtype=float)
        self._latest = np.array([stop.latest_minute for stop in stops], dtype=float)
        self._is_fixed = np.array([stop.is_fixed for stop in stops], dtype=bool)
        # A reservation holds even when it is after closing time.
        self._closing = np.where(self._is_fixed, math.inf, problem.close_minute)
        self._walks = np.ascontiguousarray(problem.walk_minutes[:, 1:]).ravel()

        self._minute_count = math.ceil(problem.close_minute) + 1
        minutes = np.arange(self._minute_count + 1, dtype=float)
        waits = np.zeros((len(stops), len(minutes)))
        for index, stop in enumerate(stops):
            if stop.wait_curve is not None:
                waits[index] = stop.wait_curve.get_waits(minutes)
        self._waits = waits[:, :-1].ravel()
        self._wait_slopes = np.diff(waits).ravel()

    def simulate_orders(self, orders: IndexArray) -> Timelines:
        """Simulate each row of `orders`. A stop that is reached after closing time is skipped."""
        stops_by_position = np.ascontiguousarray(orders.T)
        stop_count, order_count = stops_by_position.shape
        starts, waits, walks = np.empty((3, stop_count, order_count))
        is_visited = np.empty((stop_count, order_count), dtype=bool)
        clock = np.full(order_count, float(self._problem.start_minute))
        location = np.zeros(order_count, dtype=np.intp)

        for position, stops in enumerate(stops_by_position):
            walk = self._walks[location * stop_count + stops]
            start = np.maximum(clock + walk, self._earliest[stops])
            wait = self._interpolate_waits(stops, start)
            fits = start <= self._closing[stops]
            clock = np.where(fits, start + wait + self._durations[stops], clock)
            location = np.where(fits, stops + 1, location)
            starts[position], waits[position], walks[position] = start, wait, walk
            is_visited[position] = fits

        late_minutes = np.maximum(starts - self._latest[stops_by_position], 0) * is_visited
        return Timelines(
            start_minutes=starts,
            wait_minutes=waits * is_visited,
            walk_minutes=walks * is_visited,
            late_minutes=late_minutes,
            is_after_closing=~is_visited,
            is_fixed_time_missed=(late_minutes > 0) & self._is_fixed[stops_by_position],
        )

    def _interpolate_waits(self, stops: IndexArray, minutes: FloatArray) -> FloatArray:
        clamped_minutes = np.minimum(minutes, self._minute_count - 1)
        whole_minutes = clamped_minutes.astype(np.intp)
        cells = stops * self._minute_count + whole_minutes
        fractions = clamped_minutes - whole_minutes
        return np.asarray(self._waits[cells] + self._wait_slopes[cells] * fractions)
