from collections import Counter
from datetime import date
from itertools import combinations

import pytest
from shapely import Point, Polygon

from orlio.catalog.models import ParkId, convert_limit_to_cm
from orlio.catalog.service import (
    find_attraction,
    get_park,
    list_attractions,
    list_parks,
    list_restaurants,
    list_retired_attractions,
)

ATTRACTIONS = [record for park_id in ParkId for record in list_attractions(park_id)]
RESTAURANTS = [record for park_id in ParkId for record in list_restaurants(park_id)]


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def test_every_park_id_has_a_record():
    assert [park.id for park in list_parks()] == list(ParkId)


def test_ids_are_unique():
    assert find_duplicates(record.id for record in ATTRACTIONS + RESTAURANTS) == []


def test_feed_ids_are_unique():
    assert find_duplicates(feed_id for record in ATTRACTIONS for feed_id in record.feed_ids) == []


def test_every_ride_has_a_known_minimum_height():
    rides = [record for record in ATTRACTIONS if record.kind == "ride"]

    assert [ride.id for ride in rides if ride.min_height_inches is None] == []


@pytest.mark.parametrize("park_id", ParkId)
def test_geofence_contains_the_gate_and_every_location(park_id):
    park = get_park(park_id)
    records = list_attractions(park_id) + list_restaurants(park_id)
    locations = [park.gate, *(record.location for record in records if record.location)]

    geofence = Polygon(park.geofence)

    assert [location for location in locations if not geofence.contains(Point(location))] == []


def test_geofences_do_not_overlap():
    for first, second in combinations(list_parks(), 2):
        assert not Polygon(first.geofence).intersects(Polygon(second.geofence))


def test_successors_of_retired_attractions_exist():
    for retired in list_retired_attractions():
        assert retired.successor_id is None or find_attraction(retired.successor_id)


@pytest.mark.parametrize(("inches", "expected"), [(0, 0), (32, 82), (44, 112), (50, 127)])
def test_height_limit_is_rounded_up_to_whole_centimetres(inches, expected):
    assert convert_limit_to_cm(inches) == expected


@pytest.mark.parametrize(
    ("day", "expected"), [(7, False), (8, True), (19, True), (20, False)], ids=str
)
def test_closure_includes_its_first_and_last_date(day, expected):
    ride = find_attraction("islands-of-adventure--harry-potter-and-the-forbidden-journey")

    assert ride.has_closure_on(date(2027, 2, day)) is expected
