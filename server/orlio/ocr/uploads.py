"""Keeps uploads in memory, so that no photo reaches the disk, and bounds their total size."""

from collections.abc import Callable, Coroutine

from fastapi import Request, Response
from fastapi.routing import APIRoute
from starlette.formparsers import MultiPartParser
from starlette.types import Message

from orlio.ocr.images import MAX_IMAGE_BYTES
from orlio.ocr.scan_queue import OcrBusyError

MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_UPLOAD_BYTES = MAX_IMAGE_BYTES + MULTIPART_OVERHEAD_BYTES
MAX_BUFFERED_BYTES = 64 * 1024 * 1024

# Starlette moves a file past this size, by default 1 MB, to a temporary file.
MultiPartParser.spool_max_size = MAX_UPLOAD_BYTES


class UploadRoute(APIRoute):
    """A route that answers 503 when its open requests hold over `MAX_BUFFERED_BYTES`.

    Bytes count as they arrive, so a stalled upload reserves nothing that it has not sent.
    """

    buffered_byte_count = 0

    def get_route_handler(self) -> Callable[[Request], Coroutine[object, object, Response]]:
        handle_request = super().get_route_handler()

        async def handle_upload(request: Request) -> Response:
            received_byte_count = 0

            async def receive_within_limit() -> Message:
                nonlocal received_byte_count
                message = await request.receive()
                chunk_size = len(message.get("body", b""))
                if self.buffered_byte_count + chunk_size > MAX_BUFFERED_BYTES:
                    raise OcrBusyError(f"Pending uploads exceed {MAX_BUFFERED_BYTES} bytes.")
                received_byte_count += chunk_size
                self.buffered_byte_count += chunk_size
                return message

            try:
                return await handle_request(Request(request.scope, receive_within_limit))
            finally:
                self.buffered_byte_count -= received_byte_count

        return handle_upload
