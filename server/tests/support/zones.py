"""Builds GeoJSON files for the zone tests."""

import json

SQUARE = [[-81.46, 28.47], [-81.45, 28.47], [-81.45, 28.48], [-81.46, 28.48], [-81.46, 28.47]]


def create_feature(*rings, geometry=None, **properties):
    return {
        "type": "Feature",
        "properties": {"name": "Outlet lots", "level": "high", "reviewedAt": "2027-01-05"}
        | properties,
        "geometry": geometry or {"type": "Polygon", "coordinates": list(rings) or [SQUARE]},
    }


def encode_features(*features):
    return json.dumps({"type": "FeatureCollection", "features": features}).encode()
