"""Estimates and optimizes one day's plan. Everything here is synchronous and does no I/O."""

from dataclasses import replace

import numpy as np

from orlio.catalog.service import get_park
from orlio.planner.conditions import ParkConditions
from orlio.planner.hours import OpeningHours, format_time
from orlio.planner.optimizer import optimize_order
from orlio.planner.ride_forecast import round_wait
from orlio.planner.schemas import (
    DayPlanRequest,
    HoursResponse,
    ItemOrderResponse,
    StopEstimate,
    StopStatus,
    Timeline,
    TimelineResponse,
)
from orlio.planner.simulation import DayProblem, DaySimulator, Stop
from orlio.planner.stops import ResolvedStop, find_record, resolve_stops
from orlio.planner.walking import compute_walk_minutes

TIME_STEP_MINUTES = 5
# A smaller saving is within the rounding of the waits that the app shows.
MIN_SAVED_MINUTES = 5


def estimate_day(request: DayPlanRequest, conditions: ParkConditions) -> TimelineResponse:
    """Return the expected times and waits of the user's order."""
    if conditions.hours is None:
        estimates = [StopEstimate(id=stop.id, status="closed") for stop in request.stops]
        timeline, default_figures = Timeline(stops=estimates, wait_minutes=0, walk_minutes=0), []
    else:
        plan = _DayPlan(request, conditions, conditions.hours)
        timeline = plan.simulate_user_order()
        default_figures = [stop.default_figures for stop in plan.stops if stop.default_figures]
    return TimelineResponse(
        hours=HoursResponse.from_hours(conditions.hours),
        waits_as_of=conditions.waits_as_of,
        attribution=conditions.attribution,
        is_sample=conditions.is_sample,
        unestimated_stops=default_figures,
        timeline=timeline,
    )


def optimize_day(request: DayPlanRequest, conditions: ParkConditions) -> ItemOrderResponse:
    """Return the estimate of the user's order, and a better order if there is one."""
    estimate = estimate_day(request, conditions)
    optimized_timeline = None
    if conditions.hours is not None:
        timeline = _DayPlan(request, conditions, conditions.hours).simulate_best_order()
        if _rank_timeline(timeline, MIN_SAVED_MINUTES) <= _rank_timeline(estimate.timeline, 0):
            optimized_timeline = timeline
    return ItemOrderResponse(**dict(estimate), optimized_timeline=optimized_timeline)


def _rank_timeline(timeline: Timeline, margin_minutes: int) -> tuple[int, int, int]:
    statuses = [stop.status for stop in timeline.stops]
    return (
        statuses.count("fixed_time_missed"),
        statuses.count("after_closing"),
        timeline.wait_minutes + timeline.walk_minutes + margin_minutes,
    )


class _DayPlan:
    """A request as a `DayProblem`, without the stops that no order could include."""

    def __init__(
        self, request: DayPlanRequest, conditions: ParkConditions, hours: OpeningHours
    ) -> None:
        self._all_stops = resolve_stops(request.stops, conditions, hours)
        self.stops = [stop for stop in self._all_stops if stop.excluded_status is None]
        origin = find_record(request.park_id, request.origin_attraction_id)
        origin_location = origin.location if origin else get_park(request.park_id).gate
        walk_minutes = compute_walk_minutes([origin_location, *(s.location for s in self.stops)])

        # The day starts early enough for a reservation before opening, or one that is under way.
        now_minute = conditions.now_minute or 0
        departure_minutes = [
            resolved.stop.latest_minute - walk - 1
            for resolved, walk in zip(self.stops, walk_minutes[0, 1:], strict=True)
            if resolved.stop.is_fixed
        ]
        self._problem = DayProblem(
            start_minute=min([max(hours.open_minute, now_minute), *departure_minutes]),
            close_minute=hours.close_minute,
            stops=[resolved.stop for resolved in self.stops],
            walk_minutes=walk_minutes,
        )

    def simulate_user_order(self) -> Timeline:
        """Simulate the listed order, in which no stop starts before the time that it was given."""
        problem = replace(
            self._problem, stops=[_delay_until_requested_time(stop) for stop in self.stops]
        )
        estimates = self._simulate_order(problem, list(range(len(self.stops))))
        by_id = {stop.id: stop for stop in estimates.stops + self._list_excluded_stops()}
        stops = [by_id[resolved.request.id] for resolved in self._all_stops]
        return estimates.model_copy(update={"stops": stops})

    def simulate_best_order(self) -> Timeline:
        """Simulate the optimized order, with the stops that were left out at the end."""
        estimates = self._simulate_order(self._problem, optimize_order(self._problem))
        stops = sorted(estimates.stops + self._list_excluded_stops(), key=lambda s: s.time is None)
        return estimates.model_copy(update={"stops": stops})

    def _list_excluded_stops(self) -> list[StopEstimate]:
        return [
            StopEstimate(id=stop.request.id, status=stop.excluded_status)
            for stop in self._all_stops
            if stop.excluded_status
        ]

    def _simulate_order(self, problem: DayProblem, order: list[int]) -> Timeline:
        timelines = DaySimulator(problem).simulate_orders(np.array([order], dtype=np.intp))
        estimates = []
        for position, index in enumerate(order):
            request, stop = self.stops[index].request, problem.stops[index]
            if timelines.is_after_closing[position, 0]:
                estimates.append(StopEstimate(id=request.id, status="after_closing"))
                continue
            is_missed = timelines.is_fixed_time_missed[position, 0]
            status: StopStatus = "fixed_time_missed" if is_missed else "scheduled"
            wait = round_wait(timelines.wait_minutes[position, 0]) if stop.wait_curve else None
            time = _format_start(timelines.start_minutes[position, 0], self.stops[index])
            estimates.append(
                StopEstimate(id=request.id, status=status, time=time, wait_minutes=wait)
            )
        return Timeline(
            stops=estimates,
            wait_minutes=round(timelines.wait_minutes.sum()),
            walk_minutes=round(timelines.walk_minutes.sum()),
        )


def _delay_until_requested_time(resolved: ResolvedStop) -> Stop:
    earliest_minute = max(resolved.stop.earliest_minute, resolved.requested_minute or 0)
    return replace(resolved.stop, earliest_minute=earliest_minute)


def _format_start(start_minute: float, resolved: ResolvedStop) -> str:
    """Round down to a step, but not to before a time that the user gave and the stop keeps."""
    rounded_minute = start_minute - start_minute % TIME_STEP_MINUTES
    requested_minute = resolved.requested_minute
    if requested_minute is not None and rounded_minute <= requested_minute <= start_minute:
        return format_time(requested_minute)
    return format_time(rounded_minute)
