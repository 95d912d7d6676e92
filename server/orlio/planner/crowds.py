"""How crowded a park is on a date, as a multiple of its typical waits."""

from calendar import MONDAY, THURSDAY
from collections.abc import Mapping
from datetime import date, timedelta
from statistics import fmean, median

DAYS_PER_WEEK = 7
# Weeks of history at which an observed weekday factor weighs as much as the prior one.
PRIOR_WEEK_COUNT = 4


def is_holiday_period(day: date) -> bool:
    """Tell whether `day` is in the Columbus Day weekend, Thanksgiving week or 20 to 31 December."""
    columbus_day = _find_weekday_from(date(day.year, 10, 8), MONDAY)
    thanksgiving = _find_weekday_from(date(day.year, 11, 22), THURSDAY)
    return (
        -3 <= (day - columbus_day).days <= 1
        or -4 <= (day - thanksgiving).days <= 2
        or day >= date(day.year, 12, 20)
    )


def _find_weekday_from(first_day: date, weekday: int) -> date:
    return first_day + timedelta(days=(weekday - first_day.weekday()) % DAYS_PER_WEEK)


def fit_weekday_factors(
    mean_waits: Mapping[date, float], prior_factors: list[float]
) -> list[float]:
    """Return seven factors, Monday first, from a park's daily `mean_waits` outside holidays.

    A weekday with few observations stays close to its value in `prior_factors`.
    """
    ordinary_waits = {
        day: wait for day, wait in mean_waits.items() if wait > 0 and not is_holiday_period(day)
    }
    if len({day.weekday() for day in ordinary_waits}) < DAYS_PER_WEEK:
        return prior_factors
    typical_wait = median(ordinary_waits.values())
    factors = []
    for weekday, prior_factor in enumerate(prior_factors):
        waits = [wait for day, wait in ordinary_waits.items() if day.weekday() == weekday]
        factor = fmean([median(waits) / typical_wait, prior_factor], [len(waits), PRIOR_WEEK_COUNT])
        factors.append(round(factor, 3))
    return factors
