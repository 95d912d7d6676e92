import numpy as np
import pytest

from orlio.planner.live_correction import LiveWaits, correct_curves
from orlio.planner.simulation import WaitCurve

NOON = 720
CURVES = {
    "coaster": WaitCurve.from_hourly_waits({12: 45}),
    "carousel": WaitCurve.from_hourly_waits({12: 10}),
}


def predict_wait(live, weights_in_two_hours, minute=NOON + 120, ride_id="coaster"):
    curves = correct_curves(CURVES, live, {0: [1, 0, 0], 120: weights_in_two_hours})
    return curves[ride_id].get_waits(np.array(minute))


def test_forecast_for_now_is_the_posted_wait():
    assert predict_wait(LiveWaits(NOON, {"coaster": 85}, {}), [0.25, 0, 0], minute=NOON) == 85


def test_current_deviation_fades_with_the_horizon():
    assert predict_wait(LiveWaits(NOON, {"coaster": 85}, {}), [0.25, 0, 0]) == 55


def test_busy_morning_raises_the_ride_forecast():
    live = LiveWaits(NOON, {}, {"coaster": np.array([[600, 95], [660, 95]])})

    assert predict_wait(live, [0, 0.5, 0]) == pytest.approx(67.5)


def test_reading_older_than_three_hours_is_ignored():
    live = LiveWaits(NOON, {}, {"coaster": np.array([[530, 200]])})

    assert predict_wait(live, [0, 0.5, 0]) == 45


def test_busy_park_raises_the_forecast_of_a_ride_with_no_reading():
    live = LiveWaits(NOON, {}, {"coaster": np.array([[NOON, 95]])})

    assert predict_wait(live, [0, 0, 0.2], ride_id="carousel") == pytest.approx(12)


def test_forecast_is_never_negative():
    live = LiveWaits(NOON, {"coaster": 0}, {"coaster": np.array([[NOON, 0]])})

    assert predict_wait(live, [1, 1, 1]) == 0
