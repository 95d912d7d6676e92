import json
from contextlib import AsyncExitStack

import pytest
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed, InvalidStatus

from orlio.waits import router
from orlio.waits.jobs import refresh_waits
from tests.support.servers import INSTALL_ID, wait_until
from tests.support.waits import create_live_row


@pytest.fixture(autouse=True)
def shorten_change_checks(monkeypatch):
    monkeypatch.setattr(router, "CHANGE_CHECK_INTERVAL_SECONDS", 0.01)


@pytest.fixture
def open_socket(server_url):
    def connect_to_park(park_id="magic-kingdom", subprotocols=(INSTALL_ID,)):
        url = f"{server_url.replace('http', 'ws')}/waits/live?parkId={park_id}"
        return connect(url, subprotocols=subprotocols, proxy=None)

    return connect_to_park


async def test_socket_selects_the_install_id_as_its_subprotocol(open_socket):
    async with open_socket() as socket:
        assert socket.subprotocol == INSTALL_ID


async def test_socket_sends_the_http_body_on_connect(services, open_socket, get_waits):
    await refresh_waits(services)

    async with open_socket() as socket:
        assert json.loads(await socket.recv()) == await get_waits()


async def test_socket_sends_the_next_poll(services, clock, feed, open_socket):
    await refresh_waits(services)
    async with open_socket() as socket:
        await socket.recv()
        feed.live_rows = [create_live_row(35)]

        await refresh_waits(services)
        clock.advance(seconds=1)

        assert json.loads(await socket.recv())["waits"][0]["waitMinutes"] == 35


async def test_socket_withdraws_waits_that_expire(services, clock, open_socket):
    await refresh_waits(services)
    async with open_socket() as socket:
        await socket.recv()

        clock.advance(minutes=16)

        body = json.loads(await socket.recv())
        assert (body["asOf"], body["waits"]) == (None, [])


@pytest.mark.parametrize(
    ("options", "expected_status"),
    [({"subprotocols": None}, 400), ({"subprotocols": ["chat"]}, 400), ({"park_id": "x"}, 422)],
)
async def test_invalid_handshake_is_refused(open_socket, options, expected_status):
    with pytest.raises(InvalidStatus) as error:
        await open_socket(**options)

    assert error.value.response.status_code == expected_status


async def test_sixth_socket_of_an_install_is_refused(open_socket):
    async with AsyncExitStack() as stack:
        for _ in range(5):
            await stack.enter_async_context(open_socket())

        with pytest.raises(InvalidStatus) as error:
            await open_socket()

    assert json.loads(error.value.response.body)["code"] == "rate_limited"


async def test_aborted_socket_is_released(app, open_socket):
    socket = await open_socket()
    await socket.recv()
    assert len(app.state.socket_count_by_install) == 1

    socket.transport.abort()

    await wait_until(lambda: len(app.state.socket_count_by_install) == 0)


async def test_client_message_closes_the_socket(open_socket):
    async with open_socket() as socket:
        await socket.recv()

        await socket.send("hello")

        with pytest.raises(ConnectionClosed):
            await socket.recv()
