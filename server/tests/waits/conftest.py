from dataclasses import replace

import pytest

from tests.support.waits import StubWaitFeed


@pytest.fixture
def feed():
    return StubWaitFeed()


@pytest.fixture
def services(services, feed):
    return replace(services, wait_feed=feed)


@pytest.fixture
def get_waits(client):
    async def get_body(park_id="magic-kingdom"):
        return (await client.get("/waits", params={"parkId": park_id})).json()

    return get_body
