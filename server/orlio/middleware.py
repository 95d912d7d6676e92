"""ASGI middleware around every route."""

import asyncio
import secrets
import time

import structlog
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from orlio.errors import ApiError
from orlio.metrics.requests import REQUEST_DURATION, SOCKET_DURATION

logger = structlog.get_logger()

BODY_TIMEOUT_SECONDS = 60.0
STATUS_NO_RESPONSE = 499
"""The status logged, by nginx's convention, for a request that ended before its response."""


class BodyLimitMiddleware:
    """Bounds the time that a body takes to arrive, and gives a 413 the API's error shape.

    FastAPI enforces each route's `max_body_size` while it reads, but answers in plain text.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return
        deadline: float | None = asyncio.get_running_loop().time() + BODY_TIMEOUT_SECONDS
        is_response_replaced = False

        async def receive_before_deadline() -> Message:
            nonlocal deadline
            try:
                async with asyncio.timeout_at(deadline):
                    message = await receive()
            except TimeoutError:
                raise HTTPException(408, headers={"Connection": "close"}) from None
            # After the body, a streaming route calls `receive` to wait for a disconnect.
            if not message.get("more_body"):
                deadline = None
            return message

        async def send_or_replace(message: Message) -> None:
            nonlocal is_response_replaced
            if message.get("status") == 413 and _is_plain_text(message):
                is_response_replaced = True
                error = ApiError(413, "body_too_large", "The body exceeds the route's size limit.")
                await error.to_response()(scope, receive, send)
            elif not is_response_replaced:
                await send(message)

        await self._app(scope, receive_before_deadline, send_or_replace)


def _is_plain_text(response_start: Message) -> bool:
    content_type: bytes = dict(response_start["headers"]).get(b"content-type", b"")
    return content_type.startswith(b"text/plain")


class RequestLogMiddleware:
    """Gives each request an id, a log line and a metric, and answers an unexpected error with 500.

    Only the route's pattern is recorded, because a path, a query or a header can hold anything.
    """

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "lifespan":
            await self._app(scope, receive, send)
            return
        start_time = time.perf_counter()
        request_id = secrets.token_hex(8)
        context_tokens = structlog.contextvars.bind_contextvars(request_id=request_id)
        status = STATUS_NO_RESPONSE

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if "status" in message:
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            elif message["type"] == "websocket.accept":
                status = 101
            await send(message)

        try:
            await self._app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("request_failed")
            if status == STATUS_NO_RESPONSE:
                error = ApiError(500, "internal_error", f"Request {request_id} failed.")
                await error.to_response()(scope, receive, send_with_request_id)
        finally:
            _record_request(scope, status, time.perf_counter() - start_time)
            structlog.contextvars.reset_contextvars(**context_tokens)


def _record_request(scope: Scope, status: int, duration_seconds: float) -> None:
    route = scope["route"].path if "route" in scope else "unmatched"
    histogram = REQUEST_DURATION if scope["type"] == "http" else SOCKET_DURATION
    histogram.labels(route, status).observe(duration_seconds)
    logger.info(
        "request",
        method=scope.get("method", "WS"),
        route=route,
        status=status,
        duration_ms=round(duration_seconds * 1000, 1),
    )
