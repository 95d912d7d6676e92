import io
import json
import logging

import httpx
import pytest
import structlog

from dev.price_tags import BUNDLED_FONT_PATHS, encode_image, generate_tag
from orlio.logs import configure_logging
from tests.support.servers import INSTALL_HEADERS, INSTALL_ID


@pytest.fixture
def log_stream():
    stream = io.StringIO()
    root_handlers, root_level = logging.root.handlers[:], logging.root.level
    configure_logging("DEBUG", stream)
    yield stream
    structlog.reset_defaults()
    logging.root.handlers = root_handlers
    logging.root.setLevel(root_level)


def read_events(log_stream, name):
    entries = [json.loads(line) for line in log_stream.getvalue().splitlines()]
    return [entry for entry in entries if entry["event"] == name]


async def test_request_is_logged_with_the_id_of_its_response(client, log_stream):
    response = await client.get("/waits?parkId=epcot")

    [entry] = read_events(log_stream, "request")
    assert (entry["route"], entry["status"]) == ("/waits", 200)
    assert entry["request_id"] == response.headers["X-Request-Id"]


async def test_exception_is_logged_with_its_stack_and_without_its_message(app, client, log_stream):
    @app.get("/fail")
    async def fail(question: str):
        raise ValueError(question)

    await client.get("/fail", params={"question": "private words"})

    [entry] = read_events(log_stream, "request_failed")
    assert "ValueError" in entry["exception"]
    assert "test_logs.py" in entry["exception"]
    assert "private" not in log_stream.getvalue()


async def test_logs_hold_no_question_age_photo_address_or_install_id(server_url, log_stream):
    headers = {**INSTALL_HEADERS, "X-Forwarded-For": "203.0.113.77"}
    question = {"parkId": "epcot", "language": "en", "partyAges": [7], "question": "private words"}
    async with httpx.AsyncClient(base_url=server_url, headers=headers) as client:
        await client.post("/assistant", json=question)
        await client.post("/assistant", json=question | {"language": "private"})
        await client.post("/ocr", files={"image": ("private.jpg", b"private pixels")})
        await client.get("/private?private=1")

    assert len(read_events(log_stream, "request")) == 4
    for private_text in ("private", "[7]", "203.0.113.77", INSTALL_ID):
        assert private_text not in log_stream.getvalue()


async def test_scan_logs_nothing_but_its_request(client, log_stream):
    photo = encode_image(generate_tag(0, BUNDLED_FONT_PATHS).photo, "PNG")

    await client.post("/ocr", files={"image": ("tag.png", photo)})

    entries = [json.loads(line) for line in log_stream.getvalue().splitlines()]
    assert [(entry["event"], entry["status"]) for entry in entries] == [("request", 200)]
