from datetime import date, timedelta

import pytest

from orlio.planner.crowds import fit_weekday_factors, is_holiday_period

FIRST_MONDAY = date(2027, 3, 1)


@pytest.mark.parametrize(
    ("day", "expected"),
    [
        (date(2027, 10, 7), False),
        (date(2027, 10, 8), True),
        (date(2027, 10, 12), True),
        (date(2027, 11, 20), False),
        (date(2027, 11, 21), True),
        (date(2027, 11, 27), True),
        (date(2027, 11, 28), False),
        (date(2027, 12, 31), True),
        (date(2028, 1, 1), False),
    ],
)
def test_holiday_periods_follow_the_calendar(day, expected):
    assert is_holiday_period(day) is expected


def test_four_weeks_of_history_weigh_as_much_as_the_prior():
    days = [FIRST_MONDAY + timedelta(days=offset) for offset in range(28)]
    mean_waits = {day: 40 if day.weekday() == 5 else 20 for day in days}

    assert fit_weekday_factors(mean_waits, [1.0] * 7) == [1, 1, 1, 1, 1, 1.5, 1]


def test_less_than_a_week_of_history_keeps_the_prior():
    prior_factors = [0.9, 0.9, 0.9, 1.0, 1.1, 1.2, 1.0]

    assert fit_weekday_factors({FIRST_MONDAY: 80}, prior_factors) == prior_factors
