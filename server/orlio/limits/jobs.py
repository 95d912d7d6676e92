"""Retention of the rate limit tables."""

from datetime import timedelta

from sqlmodel import col, delete

from orlio.limits.models import Install, RateLimitCounter
from orlio.services import Services

INSTALL_RETENTION = timedelta(days=30)


async def prune_limits(services: Services) -> None:
    """Delete expired counters, and install ids older than `INSTALL_RETENTION`."""
    now = services.clock.now()
    async with services.session_factory.begin() as session:
        await session.exec(
            delete(RateLimitCounter).where(col(RateLimitCounter.window_ends_at) <= now)
        )
    async with services.session_factory.begin() as session:
        await session.exec(delete(Install).where(col(Install.created_at) < now - INSTALL_RETENTION))
