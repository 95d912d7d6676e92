"""`GET /waits` and `WS /waits/live`."""

import asyncio
import contextlib
import random
from collections import Counter
from collections.abc import AsyncIterator
from datetime import timedelta
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, FastAPI, Query, Response, WebSocket, WebSocketDisconnect

from orlio.catalog.models import ParkId
from orlio.dependencies import InstallIdDep, ServicesDep
from orlio.errors import ApiError
from orlio.limits.dependencies import limit_per_install
from orlio.waits.cache import WaitCache
from orlio.waits.schemas import ParkWaits

CHANGE_CHECK_INTERVAL_SECONDS = 2.0
SEND_TIMEOUT_SECONDS = 10.0
MAX_SOCKETS_PER_INSTALL = 5

ParkIdQuery = Annotated[ParkId, Query(alias="parkId")]


@contextlib.asynccontextmanager
async def _create_socket_counts(app: FastAPI) -> AsyncIterator[None]:
    app.state.socket_count_by_install = Counter[UUID]()
    yield


router = APIRouter(tags=["waits"], lifespan=_create_socket_counts)


@router.get("/waits", response_model=ParkWaits)
async def get_waits(park_id: ParkIdQuery, services: ServicesDep) -> Response:
    """Return a park's current waits. `WS /waits/live?parkId=` sends this body on each change."""
    return Response(await services.wait_cache.get_json(park_id), media_type="application/json")


async def _reserve_socket(websocket: WebSocket, install_id: InstallIdDep) -> AsyncIterator[None]:
    """Count the socket while it is open, and refuse one past this process's limit."""
    socket_counts: Counter[UUID] = websocket.app.state.socket_count_by_install
    if socket_counts[install_id] >= MAX_SOCKETS_PER_INSTALL:
        message = f"An install can hold at most {MAX_SOCKETS_PER_INSTALL} sockets."
        raise ApiError(429, "rate_limited", message)
    socket_counts[install_id] += 1
    try:
        yield
    finally:
        socket_counts[install_id] -= 1
        if socket_counts[install_id] == 0:
            del socket_counts[install_id]


@router.websocket(
    "/waits/live",
    dependencies=[
        Depends(limit_per_install("wait-sockets", 60, timedelta(minutes=1))),
        Depends(_reserve_socket),
    ],
)
async def stream_waits(websocket: WebSocket, park_id: ParkIdQuery, services: ServicesDep) -> None:
    """Send a park's waits on connect and on each change. Any client message ends the socket."""
    # Loading before the handshake turns an unreachable database into an HTTP 503.
    await services.wait_cache.get_json(park_id)
    # A browser fails the handshake unless the server selects one of its subprotocols.
    await websocket.accept(subprotocol=websocket.scope["subprotocols"][0])
    with contextlib.suppress(TimeoutError, WebSocketDisconnect):
        await _send_changes(websocket, services.wait_cache, park_id)


async def _send_changes(websocket: WebSocket, wait_cache: WaitCache, park_id: ParkId) -> None:
    """Send only the latest body, so that a slow reader queues nothing and delays nobody."""
    client_event = asyncio.create_task(websocket.receive())
    sent_body = None
    try:
        while not client_event.done():
            body = await wait_cache.get_json(park_id)
            if body != sent_body and not client_event.done():
                async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                    await websocket.send_text(body)
                sent_body = body
            # Without jitter, each event loop stall synchronizes more timers, until one loop
            # iteration sends a poll to every socket and blocks all other requests.
            delay_seconds = CHANGE_CHECK_INTERVAL_SECONDS * random.uniform(0.75, 1.25)
            await asyncio.wait([client_event], timeout=delay_seconds)
    finally:
        client_event.cancel()
