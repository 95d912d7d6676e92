"""Cancels queued work whose client has disconnected."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager

from anyio import CancelScope
from fastapi import Request

from orlio.errors import ApiError
from orlio.middleware import STATUS_NO_RESPONSE


@contextmanager
def cancel_on_disconnect(request: Request) -> Iterator[None]:
    """Cancel the block and raise `ApiError` if the client of `request` disconnects.

    The body of `request` must have been read, so that the only message left is the disconnect.
    """
    with CancelScope() as scope:
        disconnect = asyncio.ensure_future(request.receive())
        disconnect.add_done_callback(lambda _: scope.cancel())
        try:
            yield
        finally:
            disconnect.cancel()
    if scope.cancelled_caught:
        raise ApiError(STATUS_NO_RESPONSE, "client_disconnected", "The client disconnected.")
