"""Validates a GeoJSON geometry and converts it to polygons."""

from typing import Annotated, Literal

import shapely
from pydantic import BaseModel, Field, FiniteFloat
from shapely.ops import polylabel

from orlio.zones.schemas import LatLng

# Six decimals are about 0.1 m.
COORDINATE_DECIMALS = 6
LABEL_TOLERANCE_DEGREES = 0.00005
MIN_LATITUDE, MAX_LATITUDE = 24.0, 31.5
MIN_LONGITUDE, MAX_LONGITUDE = -88.0, -79.5

Position = Annotated[list[FiniteFloat], Field(min_length=2)]
"""Longitude and latitude, then optional values such as an altitude."""

Rings = Annotated[list[list[Position]], Field(min_length=1)]


class PolygonGeometry(BaseModel):
    type: Literal["Polygon"]
    coordinates: Rings


class MultiPolygonGeometry(BaseModel):
    type: Literal["MultiPolygon"]
    coordinates: list[Rings] = Field(min_length=1)


Geometry = Annotated[PolygonGeometry | MultiPolygonGeometry, Field(discriminator="type")]


def _is_in_florida(longitude: float, latitude: float) -> bool:
    return MIN_LATITUDE <= latitude <= MAX_LATITUDE and MIN_LONGITUDE <= longitude <= MAX_LONGITUDE


def _convert_position(position: Position) -> tuple[float, float]:
    x, y = position[:2]
    if _is_in_florida(x, y):
        return round(x, COORDINATE_DECIMALS), round(y, COORDINATE_DECIMALS)
    if _is_in_florida(y, x):
        raise ValueError(
            f"position [{x}, {y}] has swapped coordinates; GeoJSON order is [longitude, latitude]"
        )
    raise ValueError(
        f"position [{x}, {y}] is outside Florida; export in WGS 84 degrees (EPSG:4326)"
    )


def _convert_ring(ring: list[Position]) -> list[tuple[float, float]]:
    vertices = [_convert_position(position) for position in ring]
    distinct_count = len(set(vertices))
    if distinct_count < 3:
        raise ValueError(f"a ring needs at least 3 distinct positions, got {distinct_count}")
    return vertices


def _create_polygon(rings: Rings) -> shapely.Polygon:
    outline, *holes = [_convert_ring(ring) for ring in rings]
    polygon = shapely.Polygon(outline, holes)
    if not polygon.is_valid:
        raise ValueError(f"invalid polygon: {shapely.is_valid_reason(polygon)}")
    return shapely.orient_polygons(shapely.remove_repeated_points(polygon))


def create_polygons(geometry: Geometry) -> list[shapely.Polygon]:
    """Return one valid, counterclockwise polygon per part. Raise `ValueError` otherwise."""
    if isinstance(geometry, PolygonGeometry):
        return [_create_polygon(geometry.coordinates)]
    return [_create_polygon(rings) for rings in geometry.coordinates]


def get_open_ring(ring: shapely.LinearRing) -> list[LatLng]:
    """Convert `ring` to `[lat, lng]` vertices, without the closing one."""
    return [(latitude, longitude) for longitude, latitude in ring.coords[:-1]]


def get_label_point(polygon: shapely.Polygon) -> LatLng:
    """Return the interior point farthest from the edges. A centroid can lie outside the polygon."""
    point = polylabel(polygon, LABEL_TOLERANCE_DEGREES)
    return round(point.y, COORDINATE_DECIMALS), round(point.x, COORDINATE_DECIMALS)
