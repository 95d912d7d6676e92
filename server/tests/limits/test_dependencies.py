import asyncio
from datetime import timedelta
from uuid import uuid4

import pytest
from fastapi import APIRouter, Depends, Request

from orlio.limits.dependencies import limit_per_install
from orlio.limits.service import hash_address


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"new_installs_per_address_per_hour": 2})


@pytest.fixture
def app(app):
    router = APIRouter()
    limit = limit_per_install("echo", max_requests=3, window=timedelta(minutes=1))

    @router.post("/echo", dependencies=[Depends(limit)], max_body_size=100)
    async def count_bytes(request: Request):
        return len(await request.body())

    app.include_router(router, max_body_size=10)
    return app


async def post_statuses(client, request_count):
    """Send one request that registers the install, then the others at once."""
    first_response = await client.post("/echo")
    responses = await asyncio.gather(*(client.post("/echo") for _ in range(request_count - 1)))
    return sorted(response.status_code for response in [first_response, *responses])


async def post_as(client, install_id):
    return await client.post("/echo", headers={"X-Install-Id": str(install_id)})


async def test_concurrent_requests_past_the_limit_are_refused(client):
    assert await post_statuses(client, 5) == [200, 200, 200, 429, 429]


async def test_refusal_is_retryable_at_the_end_of_the_window(client, clock):
    await post_statuses(client, 3)
    clock.advance(seconds=20)

    response = await client.post("/echo")

    assert (response.json()["code"], response.headers["Retry-After"]) == ("rate_limited", "40")


async def test_limit_resets_after_the_window(client, clock):
    await post_statuses(client, 4)
    clock.advance(minutes=1)

    assert await post_statuses(client, 4) == [200, 200, 200, 429]


async def test_each_install_has_its_own_limit(client):
    await post_statuses(client, 4)

    assert (await post_as(client, uuid4())).status_code == 200


async def test_address_is_refused_a_third_new_install_id_on_every_attempt(client):
    third_id = uuid4()

    responses = [await post_as(client, id) for id in (uuid4(), uuid4(), third_id, third_id)]

    assert [response.status_code for response in responses] == [200, 200, 429, 429]


async def test_known_install_passes_after_its_address_reaches_the_limit(client):
    await client.post("/echo")
    await post_as(client, uuid4())
    await post_as(client, uuid4())

    assert (await client.post("/echo")).status_code == 200


@pytest.mark.parametrize(
    ("first_host", "second_host", "is_same_subject"),
    [
        ("2001:db8::1", "2001:db8::ffff", True),
        ("2001:db8::1", "2001:db8:0:1::1", False),
        ("::ffff:192.0.2.1", "192.0.2.1", True),
        ("192.0.2.1", "192.0.2.2", False),
    ],
)
def test_one_subscriber_is_one_subject(first_host, second_host, is_same_subject):
    assert (hash_address(first_host) == hash_address(second_host)) is is_same_subject


async def test_body_at_the_route_limit_is_accepted(client):
    assert (await client.post("/echo", content=b"x" * 100)).json() == 100


async def test_declared_body_past_the_limit_is_refused(client):
    response = await client.post("/echo", content=b"x" * 101)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


async def test_endless_body_without_content_length_is_refused(client):
    async def generate_chunks():
        while True:
            yield b"x" * 30

    response = await client.post("/echo", content=generate_chunks())

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")
