import pytest


@pytest.fixture
def get_forecast(client):
    async def get_body(attraction_id="magic-kingdom--space-mountain", **params):
        park_id = attraction_id.split("--")[0]
        params = {"parkId": park_id, "attractionId": attraction_id, **params}
        return (await client.get("/forecast", params=params)).json()

    return get_body
