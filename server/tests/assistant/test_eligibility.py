import pytest

from orlio.assistant.eligibility import Eligibility, Rider, check_rider
from orlio.catalog.service import find_attraction

BARNSTORMER = find_attraction("magic-kingdom--the-barnstormer")  # 35 in
DUMBO = find_attraction("magic-kingdom--dumbo-the-flying-elephant")
MINE_TRAIN = find_attraction("magic-kingdom--seven-dwarfs-mine-train")  # 38 in
SPACE_MOUNTAIN = find_attraction("magic-kingdom--space-mountain")  # 44 in, 111.76 cm
TRON = find_attraction("magic-kingdom--tron-lightcycle-run")  # 48 in
PTERANODON_FLYERS = find_attraction("islands-of-adventure--pteranodon-flyers")  # 36 to 56 in
UNKNOWN_HEIGHT = find_attraction("magic-kingdom--cinderella-castle")


@pytest.mark.parametrize(
    ("height_cm", "expected"),
    [(111, Eligibility.TOO_SHORT), (111.76, Eligibility.CAN_RIDE), (112, Eligibility.CAN_RIDE)],
)
def test_height_is_compared_exactly(height_cm, expected):
    assert check_rider(Rider(height_cm=height_cm), SPACE_MOUNTAIN) is expected


@pytest.mark.parametrize(
    ("ride", "expected"),
    [
        (MINE_TRAIN, Eligibility.CAN_RIDE),
        (SPACE_MOUNTAIN, Eligibility.MEASURE_FIRST),
        (TRON, Eligibility.TOO_SHORT),
    ],
)
def test_age_5_is_judged_by_its_5th_and_95th_percentiles(ride, expected):
    assert check_rider(Rider(age=5), ride) is expected


def test_height_overrides_age():
    assert check_rider(Rider(age=10, height_cm=110), SPACE_MOUNTAIN) is Eligibility.TOO_SHORT


@pytest.mark.parametrize(
    ("ride", "expected"), [(DUMBO, Eligibility.CAN_RIDE), (BARNSTORMER, Eligibility.TOO_SHORT)]
)
def test_child_under_2_clears_only_rides_without_a_minimum(ride, expected):
    assert check_rider(Rider(age=1), ride) is expected


def test_adult_exceeds_a_maximum_meant_for_children():
    assert check_rider(Rider(age=35), PTERANODON_FLYERS) is Eligibility.TOO_TALL


def test_unknown_minimum_is_never_cleared_by_a_child():
    assert check_rider(Rider(age=12, height_cm=160), UNKNOWN_HEIGHT) is Eligibility.MEASURE_FIRST
