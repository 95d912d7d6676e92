"""Startup and shutdown of a production process."""

import asyncio
import gc
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from typing import TypeVar

from fastapi import FastAPI

from orlio.logs import configure_logging
from orlio.services import Services, create_services
from orlio.settings import load_settings

ResultT = TypeVar("ResultT")

GC_YOUNG_GENERATION_THRESHOLD = 10_000
"""Net allocations between collections. Python's default of 700 suits a much smaller heap."""


def load_services() -> Services:
    """Validate the settings, configure logging and create the production services."""
    settings = load_settings()
    configure_logging(settings.log_level)
    return create_services(settings)


def run_with_services(action: Callable[[Services], Awaitable[ResultT]]) -> ResultT:
    """Run `action` on the production services, and close them afterwards."""

    async def run_action() -> ResultT:
        services = load_services()
        try:
            return await action(services)
        finally:
            await services.close()

    return asyncio.run(run_action())


@asynccontextmanager
async def close_services_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await app.state.services.close()


@asynccontextmanager
async def tune_garbage_collector(_app: FastAPI) -> AsyncIterator[None]:
    """Make full collections shorter and rarer, because each one blocks the event loop.

    Objects that exist at startup, such as modules and the catalog, are excluded from collections.
    """
    previous_thresholds = gc.get_threshold()
    gc.freeze()
    gc.set_threshold(GC_YOUNG_GENERATION_THRESHOLD)
    try:
        yield
    finally:
        gc.set_threshold(*previous_thresholds)
        gc.unfreeze()
