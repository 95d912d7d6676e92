"""Walking times between points of a park."""

from collections.abc import Sequence

import numpy as np

from orlio.catalog.models import Coordinates
from orlio.planner.simulation import FloatArray

METERS_PER_DEGREE = 111_195
WALKING_METERS_PER_MINUTE = 67
# Paths are about this much longer than the straight line.
PATH_DETOUR_FACTOR = 1.4
DEFAULT_WALK_MINUTES = 7


def compute_walk_minutes(locations: Sequence[Coordinates | None]) -> FloatArray:
    """Return the time between each pair of `locations`; the default where one is None."""
    latitudes, longitudes = np.array([point or (np.nan, np.nan) for point in locations]).T
    north_degrees = latitudes[:, None] - latitudes
    east_degrees = (longitudes[:, None] - longitudes) * np.cos(np.radians(latitudes))
    meters = np.hypot(north_degrees, east_degrees) * METERS_PER_DEGREE * PATH_DETOUR_FACTOR
    return np.where(np.isnan(meters), DEFAULT_WALK_MINUTES, meters / WALKING_METERS_PER_MINUTE)
