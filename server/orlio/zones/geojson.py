"""Converts an operator's GeoJSON file to risk zones."""

import json
import re
import reprlib
from collections import Counter

from pydantic import BaseModel, ValidationError
from pydantic_core import ErrorDetails

from orlio.zones.geometry import Geometry, create_polygons, get_label_point, get_open_ring
from orlio.zones.properties import ZoneProperties
from orlio.zones.schemas import ZONE_LIST_ADAPTER, RiskZone

MAX_FILE_BYTES = 10_000_000
MAX_ZONE_COUNT = 500
MAX_LIST_BYTES = 1_000_000
"""The app caches the list in one AsyncStorage value, which Android limits to 2 MB."""


class ZoneImportError(Exception):
    """A file that cannot be imported. The message has one line per problem."""


class _Feature(BaseModel):
    id: str | int | None = None
    properties: ZoneProperties
    geometry: Geometry


def _read_features(content: bytes) -> list[object]:
    if len(content) > MAX_FILE_BYTES:
        raise ZoneImportError(f"The file exceeds the limit of {MAX_FILE_BYTES:,} bytes.")
    try:
        document = json.loads(content)
    except (ValueError, RecursionError) as error:
        raise ZoneImportError(f"The file is not valid JSON: {error}.") from None

    match document:
        case {"type": "Feature"}:
            return [document]
        case {"type": "FeatureCollection", "features": []}:
            raise ZoneImportError("The FeatureCollection has no features.")
        case {"type": "FeatureCollection", "features": list(features)}:
            return features
        case _:
            raise ZoneImportError("The file must hold a GeoJSON FeatureCollection or Feature.")


def _convert_feature(feature: _Feature) -> list[RiskZone]:
    properties = feature.properties
    name_slug = re.sub(r"\W+", "-", properties.name.lower()).strip("-")
    zone_id = properties.id or (name_slug if feature.id is None else str(feature.id))
    return [
        RiskZone(
            id=zone_id if part_number == 1 else f"{zone_id}#{part_number}",
            name=properties.name,
            level=properties.level,
            polygon=get_open_ring(polygon.exterior),
            holes=[get_open_ring(ring) for ring in polygon.interiors],
            label_point=get_label_point(polygon),
            reviewed_at=properties.reviewed_at,
            sources=properties.sources,
        )
        for part_number, polygon in enumerate(create_polygons(feature.geometry), start=1)
    ]


def _describe_feature(feature: object, feature_number: int) -> str:
    match feature:
        case {"properties": {"name": name} | {"Name": name} | {"NAME": name}} if name:
            return f"Feature {feature_number} ({name!r})"
        case {"id": feature_id} | {"properties": {"id": feature_id}}:
            return f"Feature {feature_number} (id {feature_id!r})"
        case _:
            return f"Feature {feature_number}"


def _describe_field_error(error: ErrorDetails) -> str:
    path = ".".join(str(part) for part in error["loc"]) or "feature"
    if error["type"] in ("model_type", "model_attributes_type"):
        return f"{path}: expected a JSON object, got {reprlib.repr(error['input'])}"
    message = f"{path}: {error['msg'].removeprefix('Value error, ')}"
    if isinstance(error["input"], dict):
        return message
    return f"{message}, got {reprlib.repr(error['input'])}"


def _check_zone_count(zone_count: int) -> None:
    if zone_count > MAX_ZONE_COUNT:
        raise ZoneImportError(f"The file has {zone_count} zones; the limit is {MAX_ZONE_COUNT}.")


def _check_zone_list(zones: list[RiskZone]) -> None:
    _check_zone_count(len(zones))
    [(zone_id, use_count)] = Counter(zone.id for zone in zones).most_common(1)
    if use_count > 1:
        names = ", ".join(repr(zone.name) for zone in zones if zone.id == zone_id)
        raise ZoneImportError(f"Features {names} share the id {zone_id!r}; give each its own id.")
    byte_count = len(ZONE_LIST_ADAPTER.dump_json(zones))
    if byte_count > MAX_LIST_BYTES:
        raise ZoneImportError(
            f"The zone list takes {byte_count:,} bytes; the limit is {MAX_LIST_BYTES:,}. "
            "Simplify the polygons."
        )


def parse_zones(content: bytes) -> list[RiskZone]:
    """Return one zone per polygon, or raise `ZoneImportError` naming every invalid feature."""
    features = _read_features(content)
    _check_zone_count(len(features))
    zones: list[RiskZone] = []
    problems: list[str] = []
    for feature_number, feature in enumerate(features, start=1):
        label = _describe_feature(feature, feature_number)
        try:
            zones += _convert_feature(_Feature.model_validate(feature))
        except ValidationError as error:
            problems += [f"{label}: {_describe_field_error(item)}" for item in error.errors()[:3]]
        except ValueError as error:
            problems.append(f"{label}: {error}")
    if problems:
        raise ZoneImportError("\n".join(problems))
    _check_zone_list(zones)
    return zones
