import json
import math
from datetime import date

import pytest
import shapely

from orlio.zones.geojson import ZoneImportError, parse_zones
from orlio.zones.service import load_bundled_zones
from tests.support.zones import SQUARE, create_feature, encode_features

EXPECTED_POLYGON = [(28.47, -81.46), (28.47, -81.45), (28.48, -81.45), (28.48, -81.46)]
SOURCE = {"kind": "press_report", "publisher": "Gazette", "firstYear": 2016, "lastYear": 2016}


def parse_feature(feature):
    [zone] = parse_zones(encode_features(feature))
    return zone


@pytest.mark.parametrize(
    "ring",
    [
        pytest.param(SQUARE, id="counterclockwise"),
        pytest.param(SQUARE[::-1], id="clockwise"),
        pytest.param(SQUARE[:-1], id="open"),
        pytest.param([[*position, 31.5] for position in SQUARE], id="altitudes"),
        pytest.param([SQUARE[0], *SQUARE], id="repeated vertex"),
        pytest.param([[x + 1e-12, y] for x, y in SQUARE], id="excess decimals"),
    ],
)
def test_ring_variants_give_the_same_polygon(ring):
    assert parse_feature(create_feature(ring)).polygon == EXPECTED_POLYGON


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_byte_order_mark_is_accepted(encoding):
    content = encode_features(create_feature()).decode().encode(encoding)

    assert parse_zones(content)[0].name == "Outlet lots"


def test_single_feature_is_accepted():
    assert parse_zones(json.dumps(create_feature()).encode())[0].polygon == EXPECTED_POLYGON


def test_extra_properties_are_ignored():
    feature = create_feature(fill="#ff0000", OBJECTID=7, description=None)

    assert parse_feature(feature) == parse_feature(create_feature())


def test_keys_and_level_match_in_any_case():
    properties = {"Name": " Outlet lots ", "LEVEL": "High ", "reviewed_at": "2027-01-05"}

    zone = parse_feature(create_feature() | {"properties": properties})

    assert zone == parse_feature(create_feature())


@pytest.mark.parametrize("value", ["2027/01/05", "2027-1-5", "2027-01-05T14:30:00Z"])
def test_review_date_variants_are_accepted(value):
    assert parse_feature(create_feature(reviewedAt=value)).reviewed_at == date(2027, 1, 5)


def test_sources_are_accepted_as_json_text():
    assert parse_feature(create_feature(sources=json.dumps([SOURCE]))).sources[0].last_year == 2016


@pytest.mark.parametrize(
    ("feature", "expected_id"),
    [
        (create_feature(id="outlets") | {"id": 7}, "outlets"),
        (create_feature() | {"id": 0}, "0"),
        (create_feature(), "outlet-lots"),
    ],
)
def test_id_comes_from_the_property_then_the_feature_then_the_name(feature, expected_id):
    assert parse_feature(feature).id == expected_id


def test_multipolygon_gives_one_zone_per_part():
    shifted_square = [[x + 0.1, y] for x, y in SQUARE]
    geometry = {"type": "MultiPolygon", "coordinates": [[SQUARE], [shifted_square]]}

    zones = parse_zones(encode_features(create_feature(geometry=geometry)))

    assert [zone.id for zone in zones] == ["outlet-lots", "outlet-lots#2"]


def test_hole_is_kept():
    hole = [[-81.458, 28.472], [-81.455, 28.478], [-81.452, 28.472]]

    zone = parse_feature(create_feature(SQUARE, hole))

    assert zone.holes == [[(28.472, -81.458), (28.478, -81.455), (28.472, -81.452)]]


@pytest.mark.parametrize(
    ("feature", "expected_message"),
    [
        (create_feature([[y, x] for x, y in SQUARE]), "swapped coordinates"),
        (create_feature([SQUARE[index] for index in (0, 2, 1, 3)]), "Self-intersection"),
        (create_feature([[x * 111_319, y * 116_000] for x, y in SQUARE]), "EPSG:4326"),
        (create_feature(SQUARE[:2]), "at least 3 distinct positions, got 2"),
        (create_feature([[math.nan, 28.47], *SQUARE]), "finite number"),
        (create_feature(geometry={"type": "Point", "coordinates": SQUARE[0]}), "'Point'"),
        (create_feature() | {"geometry": None}, "geometry: expected a JSON object"),
        (create_feature(level="severe"), "'elevated' or 'high', got 'severe'"),
        (create_feature(Level="elevated"), "level is given twice"),
        (create_feature(reviewedAt=None), "reviewedAt: Field required"),
        (create_feature(reviewedAt="01/05/2027"), "YYYY-MM-DD, got '01/05/2027'"),
        (create_feature(sources=[SOURCE | {"firstYear": 2020}]), "2020 is after lastYear 2016"),
        (create_feature(sources=[SOURCE | {"url": "javascript:void(0)"}]), "sources.0.url"),
    ],
)
def test_invalid_feature_is_refused_by_name(feature, expected_message):
    with pytest.raises(
        ZoneImportError, match=rf"^Feature 2 \('Outlet lots'\): .*{expected_message}"
    ):
        parse_zones(encode_features(create_feature(name="Valid lots"), feature))


def test_every_invalid_feature_is_reported():
    content = encode_features(create_feature(level="low"), create_feature(SQUARE[:2]))

    with pytest.raises(ZoneImportError, match=r"Feature 1 .*\nFeature 2 "):
        parse_zones(content)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        pytest.param(b"", "not valid JSON", id="empty"),
        pytest.param(b"[]", "FeatureCollection or Feature", id="not GeoJSON"),
        pytest.param(encode_features(), "has no features", id="no features"),
        pytest.param(encode_features(*[create_feature()] * 2), "share the id", id="duplicate id"),
        pytest.param(encode_features(*[create_feature()] * 501), "limit is 500", id="zone count"),
        pytest.param(b" " * 10_000_001, "limit of 10,000,000 bytes", id="file size"),
    ],
)
def test_invalid_file_is_refused(content, expected_message):
    with pytest.raises(ZoneImportError, match=expected_message):
        parse_zones(content)


def test_list_too_large_for_the_app_cache_is_refused():
    ring = [[-81.5 + index * 1e-6, 28.470001 + index % 2 * 1e-6] for index in range(50_000)]

    with pytest.raises(ZoneImportError, match="Simplify the polygons"):
        parse_zones(encode_features(create_feature([*ring, [-81.45, 28.49], [-81.5, 28.49]])))


def test_bundled_zones_all_have_sources():
    assert [zone.id for zone in load_bundled_zones() if not zone.sources] == []


def test_bundled_label_points_are_inside_their_zones():
    for zone in load_bundled_zones():
        assert shapely.Polygon(zone.polygon).contains(shapely.Point(zone.label_point)), zone.id
