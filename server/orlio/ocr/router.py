"""`POST /ocr`."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from datetime import timedelta
from functools import cache

from fastapi import APIRouter, Depends, FastAPI, Request, UploadFile
from fastapi.concurrency import run_in_threadpool

from orlio.disconnects import cancel_on_disconnect
from orlio.limits.dependencies import limit_per_install
from orlio.ocr.images import decode_image, validate_image_header
from orlio.ocr.recognizer import PriceRecognizer
from orlio.ocr.scan_queue import ScanQueue
from orlio.ocr.schemas import PriceCandidates
from orlio.ocr.uploads import MAX_UPLOAD_BYTES, UploadRoute

MAX_SCANS_PER_MINUTE = 120


@cache
def _load_recognizer() -> PriceRecognizer:
    """Load the networks once per process."""
    return PriceRecognizer()


@asynccontextmanager
async def _open_scan_queue(app: FastAPI) -> AsyncIterator[None]:
    app.state.price_recognizer = _load_recognizer()
    with closing(ScanQueue()) as app.state.scan_queue:
        yield


router = APIRouter(tags=["ocr"], lifespan=_open_scan_queue, route_class=UploadRoute)


@router.post(
    "/ocr",
    dependencies=[Depends(limit_per_install("ocr", MAX_SCANS_PER_MINUTE, timedelta(minutes=1)))],
    max_body_size=MAX_UPLOAD_BYTES,
    form_limits={"max_files": 1},
)
async def recognize_prices(image: UploadFile, request: Request) -> PriceCandidates:
    """Read the prices in a JPEG, PNG or WebP photo of at most 10 MB and 50 megapixels."""
    recognizer: PriceRecognizer = request.app.state.price_recognizer
    scan_queue: ScanQueue = request.app.state.scan_queue
    await run_in_threadpool(validate_image_header, image.file, image.size or 0)
    with cancel_on_disconnect(request):
        prices = await scan_queue.run_scan(
            lambda: recognizer.recognize_prices(decode_image(image.file))
        )
    return PriceCandidates(candidates=[float(price) for price in prices])
