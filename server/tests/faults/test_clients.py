import asyncio
import json
import socket
from dataclasses import replace
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
from structlog.testing import capture_logs
from websockets.asyncio.client import connect

from orlio import middleware
from orlio.waits import router as waits_router
from orlio.waits.jobs import refresh_waits
from tests.support.servers import INSTALL_ID, wait_until
from tests.support.waits import StubWaitFeed, create_live_row

UNFINISHED_UPLOAD = (
    "POST /ocr HTTP/1.1\r\nHost: orlio.test\r\n"
    f"X-Install-Id: {INSTALL_ID}\r\n"
    "Content-Type: multipart/form-data; boundary=part\r\nContent-Length: 100000\r\n\r\n"
    '--part\r\nContent-Disposition: form-data; name="image"; filename="tag.jpg"\r\n\r\nJFIF'
).encode()


@pytest.fixture
def services(services):
    return replace(services, wait_feed=StubWaitFeed())


async def start_upload(server_url):
    reader, writer = await asyncio.open_connection("127.0.0.1", urlsplit(server_url).port)
    writer.write(UNFINISHED_UPLOAD)
    await writer.drain()
    return reader, writer


async def test_disconnect_during_an_upload_ends_the_request_without_an_error(server_url):
    with capture_logs() as logs:
        _, writer = await start_upload(server_url)

        writer.close()

        await wait_until(lambda: logs)
    assert [(log["event"], log["status"]) for log in logs] == [("request", 400)]


async def test_stalled_upload_is_answered_with_408_and_closed(server_url, monkeypatch):
    monkeypatch.setattr(middleware, "BODY_TIMEOUT_SECONDS", 0.05)
    reader, writer = await start_upload(server_url)

    response = await reader.read()

    writer.close()
    assert response.startswith(b"HTTP/1.1 408")
    assert b'"code":"request_timeout"' in response


async def test_slow_reader_is_dropped_while_another_socket_keeps_receiving(
    app, services, clock, server_url, monkeypatch
):
    monkeypatch.setattr(waits_router, "CHANGE_CHECK_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(waits_router, "SEND_TIMEOUT_SECONDS", 0.5)
    # Bodies of about 600 kB fill the kernel's buffers within a few polls.
    services.wait_feed.live_rows = [
        create_live_row(None, id=f"{index:0200}", name="名" * 200) for index in range(700)
    ]
    url = f"{server_url.replace('http', 'ws')}/waits/live?parkId=magic-kingdom"
    options = {"compression": None, "proxy": None}
    slow_socket = await connect(url, subprotocols=[str(uuid4())], **options)
    slow_socket.transport.pause_reading()
    slow_socket.transport.get_extra_info("socket").setsockopt(
        socket.SOL_SOCKET, socket.SO_RCVBUF, 4096
    )

    async with connect(url, subprotocols=[INSTALL_ID], **options) as healthy_socket:
        while len(app.state.socket_count_by_install) == 2:
            clock.advance(seconds=1)
            await refresh_waits(services)
            clock.advance(seconds=1)
            as_of = json.loads(await healthy_socket.recv())["asOf"]

        assert [str(id) for id in app.state.socket_count_by_install] == [INSTALL_ID]
        assert as_of is not None
    slow_socket.transport.abort()
