import asyncio
import threading
from decimal import Decimal

import httpx
import pytest

from dev.price_tags import encode_image
from orlio.ocr import uploads
from orlio.ocr.scan_queue import MAX_PENDING_COUNT
from tests.support.servers import INSTALL_HEADERS, wait_until


class StubRecognizer:
    """Blocks every scan until `release` is set."""

    def __init__(self):
        self.release = threading.Event()
        self.scan_count = 0

    def recognize_prices(self, image):
        self.scan_count += 1
        self.release.wait(timeout=60)
        return [Decimal("19.99")]


@pytest.fixture
def files(tag_image):
    return {"image": ("tag.jpg", encode_image(tag_image))}


@pytest.fixture
def recognizer(app, client):
    app.state.price_recognizer = StubRecognizer()
    return app.state.price_recognizer


@pytest.fixture
async def pending_scans(app, client, recognizer, files):
    """Fill the queue, and yield the future of the responses."""
    scans = asyncio.gather(*(client.post("/ocr", files=files) for _ in range(MAX_PENDING_COUNT)))
    await wait_until(lambda: app.state.scan_queue.pending_count == MAX_PENDING_COUNT)
    yield scans
    recognizer.release.set()
    await scans


@pytest.mark.usefixtures("pending_scans")
async def test_full_queue_answers_503_with_retry_after(client, files):
    response = await client.post("/ocr", files=files)

    assert (response.status_code, response.json()["code"]) == (503, "ocr_busy")
    assert response.headers["Retry-After"] == "3"


@pytest.mark.usefixtures("pending_scans")
async def test_other_routes_answer_while_the_queue_is_full(client):
    assert (await client.get("/health")).status_code == 200


@pytest.mark.usefixtures("pending_scans")
async def test_invalid_header_is_refused_without_waiting_in_the_queue(client):
    response = await client.post("/ocr", files={"image": ("tag.jpg", b"not an image")})

    assert response.status_code == 415


async def test_queued_scans_all_complete(recognizer, pending_scans):
    recognizer.release.set()

    responses = await pending_scans

    assert [response.json() for response in responses] == 12 * [{"candidates": [19.99]}]


async def test_failed_scans_leave_the_queue(client, files):
    truncated_files = {"image": ("tag.jpg", files["image"][1][:-2_000])}
    for _ in range(MAX_PENDING_COUNT):
        assert (await client.post("/ocr", files=truncated_files)).status_code == 422

    assert (await client.post("/ocr", files=files)).status_code == 200


async def test_waiting_scan_is_dropped_when_its_client_disconnects(app, server_url, files):
    recognizer = app.state.price_recognizer = StubRecognizer()
    async with httpx.AsyncClient(
        base_url=server_url, headers=INSTALL_HEADERS, timeout=60
    ) as client:
        running_scan = asyncio.create_task(client.post("/ocr", files=files))
        await wait_until(lambda: recognizer.scan_count == 1)
        waiting_scan = asyncio.create_task(client.post("/ocr", files=files))
        await wait_until(lambda: app.state.scan_queue.pending_count == 2)

        waiting_scan.cancel()

        await wait_until(lambda: app.state.scan_queue.pending_count == 1)
        recognizer.release.set()
        await running_scan
        # Scans run in order, so this one ends after any that is still queued.
        await client.post("/ocr", files=files)
    assert recognizer.scan_count == 2


@pytest.fixture
def buffer_for_one_upload(files, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_BUFFERED_BYTES", len(files["image"][1]) + 1_000)


@pytest.mark.usefixtures("buffer_for_one_upload")
async def test_upload_past_the_buffer_limit_answers_503(client, recognizer, files):
    running_scan = asyncio.create_task(client.post("/ocr", files=files))
    await wait_until(lambda: recognizer.scan_count == 1)

    response = await client.post("/ocr", files=files)

    recognizer.release.set()
    await running_scan
    assert (response.status_code, response.json()["code"]) == (503, "ocr_busy")


@pytest.mark.usefixtures("buffer_for_one_upload")
async def test_finished_upload_frees_the_buffer(client, recognizer, files):
    recognizer.release.set()
    await client.post("/ocr", files=files)

    assert (await client.post("/ocr", files=files)).status_code == 200
