"""Production API processes on one database, with Redis unreachable."""

import asyncio
import json
from collections import Counter
from contextlib import AsyncExitStack
from dataclasses import replace
from uuid import uuid4

import httpx
import pytest
from websockets.asyncio.client import connect

from dev.assistant_reply import AssistantReply
from dev.fake_model import FakeModelEndpoint
from dev.processes import find_free_port, start_uvicorn
from orlio.clock import SystemClock
from orlio.waits.jobs import refresh_waits
from tests.support.servers import INSTALL_HEADERS, INSTALL_ID, serve_app
from tests.support.waits import StubWaitFeed

QUESTION = {"parkId": "epcot", "language": "en", "partyAges": [], "question": "What next?"}


@pytest.fixture(scope="module")
async def start_api(database_url, tmp_path_factory):
    model = FakeModelEndpoint(chunks=["One. ", "Two. ", "Three."], delay_seconds=0.3)
    async with serve_app(model, lifespan="off") as model_url:
        environment = {
            "DATABASE_URL": database_url,
            "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}",
            "LLM_BASE_URL": model_url,
            "LLM_MODEL": "stand-in",
            "LLM_DAILY_REQUEST_LIMIT": "5",
            "GEO_COUNTRY_HEADER": "X-Country",
        }
        log_path = tmp_path_factory.mktemp("api") / "log"
        yield lambda **overrides: start_uvicorn(
            "orlio.main:create_app", environment | overrides, log_path
        )


@pytest.fixture(scope="module")
async def apis(start_api):
    """Two processes. The second trusts no proxy on loopback."""
    async with start_api() as first, start_api(FORWARDED_ALLOW_IPS="192.0.2.1") as second:
        yield first, second


@pytest.fixture
async def http_client(services):
    limits = httpx.Limits(max_connections=None)
    async with httpx.AsyncClient(headers=INSTALL_HEADERS, timeout=60, limits=limits) as client:
        yield client


def connect_to_waits(api):
    url = f"ws://127.0.0.1:{api.port}/waits/live?parkId=magic-kingdom"
    return connect(url, subprotocols=[INSTALL_ID], proxy=None)


async def test_200_simultaneous_questions_give_exactly_60_answers(apis, http_client):
    question = QUESTION | {"isModelAllowed": False}

    responses = await asyncio.gather(
        *(http_client.post(f"{api.url}/assistant", json=question) for api in apis * 100)
    )

    assert Counter(response.status_code for response in responses) == {200: 60, 429: 140}


async def test_model_budget_is_shared(apis, http_client):
    responses = await asyncio.gather(
        *(
            http_client.post(
                f"{api.url}/assistant", json=QUESTION, headers={"X-Install-Id": str(uuid4())}
            )
            for api in apis * 6
        )
    )

    replies = [AssistantReply.from_body(response.text) for response in responses]
    assert Counter(reply.start["responder"] for reply in replies) == {"model": 5, "builtin": 7}


async def test_poll_reaches_the_sockets_of_every_process(apis, services):
    async with AsyncExitStack() as stack:
        sockets = [await stack.enter_async_context(connect_to_waits(api)) for api in apis]
        for socket in sockets:
            await socket.recv()

        await refresh_waits(replace(services, clock=SystemClock(), wait_feed=StubWaitFeed()))

        bodies = [json.loads(await socket.recv()) for socket in sockets]
    assert [body["waits"][0]["waitMinutes"] for body in bodies] == [20, 20]


async def test_forwarded_headers_count_only_from_a_configured_proxy(apis, http_client):
    headers = {"X-Forwarded-For": "203.0.113.7", "X-Country": "DE"}

    responses = [await http_client.get(f"{api.url}/geo", headers=headers) for api in apis]

    assert [response.json()["country"] for response in responses] == ["DE", None]


async def test_sigterm_finishes_streams_and_closes_sockets_for_a_restart(start_api, http_client):
    async with (
        start_api() as api,
        connect_to_waits(api) as socket,
        http_client.stream("POST", f"{api.url}/assistant", json=QUESTION) as response,
    ):
        api.process.terminate()

        reply = AssistantReply.from_body((await response.aread()).decode())
        await socket.wait_closed()
        await asyncio.to_thread(api.process.wait)

    assert reply.text.startswith("One. Two. Three.")
    assert reply.event_names[-1] == "done"
    assert socket.close_code == 1012
