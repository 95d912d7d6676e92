from orlio.zones.geojson import parse_zones
from orlio.zones.service import publish_bundled_zones_unless_replaced, publish_zones
from tests.support.zones import create_feature, encode_features


async def import_feature(services, feature):
    await publish_zones(services, parse_zones(encode_features(feature)), is_bundled=False)


async def test_list_is_empty_before_the_first_import(client):
    assert (await client.get("/zones")).json() == []


async def test_zone_is_served_with_latitude_first(client, services):
    await import_feature(services, create_feature())

    assert (await client.get("/zones")).json() == [
        {
            "id": "outlet-lots",
            "name": "Outlet lots",
            "level": "high",
            "polygon": [[28.47, -81.46], [28.47, -81.45], [28.48, -81.45], [28.48, -81.46]],
            "holes": [],
            "labelPoint": [28.475, -81.455],
            "reviewedAt": "2027-01-05",
            "sources": [],
        }
    ]


async def test_unchanged_list_answers_304(client, services):
    await import_feature(services, create_feature())
    etag = (await client.get("/zones")).headers["ETag"]

    assert (await client.get("/zones", headers={"If-None-Match": etag})).status_code == 304


async def test_replaced_list_is_served_despite_the_old_etag(client, services):
    await import_feature(services, create_feature())
    etag = (await client.get("/zones")).headers["ETag"]
    await import_feature(services, create_feature(name="Hotel lots"))

    response = await client.get("/zones", headers={"If-None-Match": etag})

    assert [zone["name"] for zone in response.json()] == ["Hotel lots"]


async def test_development_startup_publishes_the_bundled_list(client, services):
    await publish_bundled_zones_unless_replaced(services)

    assert len((await client.get("/zones")).json()) == 8


async def test_development_startup_keeps_an_imported_list(client, services):
    await import_feature(services, create_feature())

    await publish_bundled_zones_unless_replaced(services)

    assert len((await client.get("/zones")).json()) == 1
