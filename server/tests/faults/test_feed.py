import asyncio
from dataclasses import replace
from types import SimpleNamespace

import pytest
from fastapi import FastAPI
from fastapi.responses import StreamingResponse
from sqlmodel import select

from orlio.catalog.models import ParkId
from orlio.catalog.service import get_park
from orlio.waits import feed
from orlio.waits.jobs import refresh_waits
from orlio.waits.models import WaitSnapshot
from tests.support.servers import serve_app, wait_until
from tests.support.waits import create_live_row


@pytest.fixture
def hanging_responses():
    return set()


@pytest.fixture
async def services(services, hanging_responses, monkeypatch):
    """Services whose feed starts Epcot's response and never ends it."""
    monkeypatch.setattr(feed, "FETCH_TIMEOUT_SECONDS", 2)
    feed_app = FastAPI()

    async def generate_endless_body():
        hanging_responses.add("epcot")
        try:
            yield b'{"liveData": ['
            await asyncio.Event().wait()
        finally:
            hanging_responses.remove("epcot")

    @feed_app.get("/entity/{feed_id}/live")
    async def get_live(feed_id: str):
        if feed_id == get_park(ParkId.EPCOT).feed_id:
            return StreamingResponse(generate_endless_body())
        return {"liveData": [create_live_row()]}

    async with serve_app(feed_app) as feed_url:
        yield replace(services, wait_feed=feed.HttpWaitFeed(services.http_client, feed_url, None))


async def test_hanging_park_times_out_and_the_others_are_stored(services, session):
    async def fetch_document(feed_id, resource):
        if feed_id == get_park(ParkId.EPCOT).feed_id:
            return await services.wait_feed.fetch_document(feed_id, resource)
        # These skip HTTP, so that a busy machine cannot make them time out as well.
        return {"liveData": [create_live_row()]}

    wait_feed = SimpleNamespace(is_sample=False, fetch_document=fetch_document)

    await refresh_waits(replace(services, wait_feed=wait_feed))

    assert set(ParkId) - set(await session.exec(select(WaitSnapshot.park_id))) == {"epcot"}


async def test_timeout_closes_the_connection_to_the_feed(services, hanging_responses):
    refresh = asyncio.create_task(refresh_waits(services))
    await wait_until(lambda: hanging_responses == {"epcot"})

    await refresh

    await wait_until(lambda: hanging_responses == set())
