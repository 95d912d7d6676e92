import pytest

pytestmark = pytest.mark.anyio


async def test_attraction_has_its_height_in_both_units(client):
    response = await client.get("/attractions", params={"parkId": "magic-kingdom"})

    ride = next(row for row in response.json()["attractions"] if row["name"] == "Space Mountain")
    assert (ride["minHeightInches"], ride["minHeightCm"], ride["category"]) == (44, 112, "coaster")


async def test_catalog_lists_the_restaurants_of_the_requested_park(client):
    response = await client.get("/attractions", params={"parkId": "animal-kingdom"})

    names = [row["name"] for row in response.json()["restaurants"]]
    assert "Satu'li Canteen" in names
    assert "Columbia Harbour House" not in names


async def test_matching_etag_gives_304(client):
    first = await client.get("/attractions", params={"parkId": "epcot"})

    second = await client.get(first.url, headers={"If-None-Match": first.headers["ETag"]})

    assert second.status_code == 304


async def test_unknown_park_is_rejected(client):
    response = await client.get("/attractions", params={"parkId": "disneyland"})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")
