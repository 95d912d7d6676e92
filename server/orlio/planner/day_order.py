"""Assigns a trip's park days to its dates, as a minimum-cost assignment."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date

import numpy as np
from scipy.optimize import linear_sum_assignment

from orlio.catalog.models import ParkId
from orlio.planner.hours import USUAL_HOURS, OpeningHours
from orlio.planner.profiles import ParkProfile
from orlio.planner.schemas import (
    DayAssignment,
    DayOrderRequest,
    DayReason,
    HoursResponse,
    ReasonCode,
    TripDayRequest,
)

MEAN_WAIT_WITHOUT_HISTORY = 20.0
CLOSED_PARK_COST = 100_000.0
PAST_DATE_COST = 10 * CLOSED_PARK_COST
# A day moves only for a gain above this many minutes of mean wait.
MOVE_COST = 0.1
MIN_STATED_PERCENT = 3


@dataclass(frozen=True)
class ParkOutlook:
    """What is known about one park over the dates of a trip."""

    park_id: ParkId
    profile: ParkProfile
    hours: Mapping[date, OpeningHours | None]

    def compute_costs(self, dates: list[date]) -> list[float]:
        """Return the expected mean wait on each date, scaled up as the open hours get shorter."""
        mean_wait = self.profile.compute_mean_wait() or MEAN_WAIT_WITHOUT_HISTORY
        usual_load = mean_wait * USUAL_HOURS[self.park_id].count_open_minutes()
        return [
            usual_load * self.profile.get_crowd_factor(day) / hours.count_open_minutes()
            if (hours := self.hours[day])
            else CLOSED_PARK_COST
            for day in dates
        ]


def assign_days(
    request: DayOrderRequest, outlooks: Mapping[ParkId, ParkOutlook], today: date
) -> list[DayAssignment]:
    """Return the assignment with the lowest total cost, in date order."""
    results: list[tuple[TripDayRequest, date, DayReason]] = []
    movable_days = []
    for day in request.days:
        if day.date and (code := _find_lock_reason(day.date, day.has_fixed_time, today)):
            results.append((day, day.date, DayReason(code=code)))
        else:
            movable_days.append(day)

    if movable_days:
        dates = sorted([day.date for day in movable_days if day.date] + request.free_dates)
        costs = np.array([outlooks[day.park_id].compute_costs(dates) for day in movable_days])
        is_move = np.array([[day.date != other for other in dates] for day in movable_days])
        is_past = np.array([day < today for day in dates])
        costs += MOVE_COST * is_move + PAST_DATE_COST * is_past
        _, date_indexes = linear_sum_assignment(costs)
        for day, index in zip(movable_days, date_indexes, strict=True):
            reason = _explain_date(outlooks[day.park_id], day.date, dates[index], dates)
            results.append((day, dates[index], reason))

    return [
        DayAssignment(
            id=day.id,
            date=new_date,
            hours=HoursResponse.from_hours(outlooks[day.park_id].hours[new_date]),
            reason=reason,
        )
        for day, new_date, reason in sorted(results, key=lambda result: result[1])
    ]


def _find_lock_reason(day: date, has_fixed_time: bool, today: date) -> ReasonCode | None:
    if day < today:
        return "past"
    if day == today:
        return "today"
    return "fixed_time" if has_fixed_time else None


def _explain_date(
    outlook: ParkOutlook, old_date: date | None, new_date: date, dates: list[date]
) -> DayReason:
    hours = outlook.hours[new_date]
    if hours is None:
        return DayReason(code="park_closed")
    factor = outlook.profile.get_crowd_factor(new_date)

    if old_date is not None:
        old_hours = outlook.hours[old_date]
        if old_hours is None:
            return DayReason(code="avoids_closed_date")
        if hours.close_minute > old_hours.close_minute and not hours.is_usual:
            return DayReason(code="closes_later")
        saved_percent = round(100 * (1 - factor / outlook.profile.get_crowd_factor(old_date)))
        if saved_percent >= MIN_STATED_PERCENT:
            return DayReason(code="quieter_than_before", percent=saved_percent)

    if not outlook.profile.hourly_waits:
        return DayReason(code="no_crowd_history")
    factors = [outlook.profile.get_crowd_factor(day) for day in dates]
    if factor == min(factors) < max(factors):
        return DayReason(code="quietest_date")
    percent = round(100 * abs(factor - 1))
    if percent < MIN_STATED_PERCENT:
        return DayReason(code="usual_crowds")
    if factor < 1:
        return DayReason(code="quieter_than_usual", percent=percent)
    return DayReason(code="busier_than_usual", percent=percent)
