"""The jobs that poll the wait feed and bound its tables."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta

import structlog
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select

from orlio.catalog.models import Park, ParkId
from orlio.catalog.service import list_parks
from orlio.clock import get_park_date
from orlio.jobs.job import JobError
from orlio.services import Services
from orlio.waits.feed import WaitFeed, WaitFeedError, parse_retry_after
from orlio.waits.models import ParkDay, WaitFeedBackoff, WaitObservation
from orlio.waits.parsing import parse_park_days, parse_waits
from orlio.waits.schedule import replace_park_days
from orlio.waits.service import store_waits

logger = structlog.get_logger()

HISTORY_RETENTION = timedelta(days=400)

RefreshPark = Callable[[Services, WaitFeed, Park], Awaitable[None]]


async def refresh_waits(services: Services) -> None:
    """Fetch and store the current waits of every park."""
    await _refresh_parks(services, _refresh_park_waits)


async def refresh_schedules(services: Services) -> None:
    """Fetch and store the opening hours of every park."""
    await _refresh_parks(services, _refresh_park_schedule)


async def prune_waits(services: Services) -> None:
    """Delete wait history and park hours older than 400 days."""
    cutoff = services.clock.now() - HISTORY_RETENTION
    async with services.session_factory.begin() as session:
        # Naming the parks lets PostgreSQL use the primary key instead of scanning the table.
        await session.exec(
            delete(WaitObservation).where(
                col(WaitObservation.park_id).in_(ParkId), col(WaitObservation.observed_at) < cutoff
            )
        )
        await session.exec(delete(ParkDay).where(col(ParkDay.date) < get_park_date(cutoff)))


async def _refresh_park_waits(services: Services, feed: WaitFeed, park: Park) -> None:
    waits = parse_waits(park.id, await feed.fetch_document(park.feed_id, "live"))
    async with services.session_factory.begin() as session:
        await store_waits(session, park.id, waits, services.clock.now(), is_sample=feed.is_sample)


async def _refresh_park_schedule(services: Services, feed: WaitFeed, park: Park) -> None:
    document = await feed.fetch_document(park.feed_id, "schedule")
    park_days = parse_park_days(park.id, document, is_sample=feed.is_sample)
    async with services.session_factory.begin() as session:
        await replace_park_days(session, park_days)


async def _refresh_parks(services: Services, refresh_park: RefreshPark) -> None:
    """Refresh the parks concurrently and independently. Raise `JobError` if all of them fail."""
    feed = services.wait_feed
    if feed is None:
        raise JobError("WAITS_FEED_URL is not set")
    await _check_backoff(services)

    parks = list_parks()
    results = await asyncio.gather(
        *(refresh_park(services, feed, park) for park in parks), return_exceptions=True
    )
    for park, result in zip(parks, results, strict=True):
        if isinstance(result, WaitFeedError):
            logger.warning("park_refresh_failed", park_id=park.id, reason=str(result))
        elif result is not None:
            logger.error("park_refresh_failed", park_id=park.id, exc_info=result)
    await _store_backoff(services, [error for error in results if isinstance(error, WaitFeedError)])
    if None not in results:
        raise JobError("no park could be refreshed")


async def _check_backoff(services: Services) -> None:
    async with services.session_factory() as session:
        retry_at = (await session.exec(select(WaitFeedBackoff.retry_at))).first()
    if retry_at is not None and services.clock.now() < retry_at:
        raise JobError(f"the feed asked not to be called before {retry_at.isoformat()}")


async def _store_backoff(services: Services, errors: list[WaitFeedError]) -> None:
    retry_times = (parse_retry_after(error.retry_after, services.clock.now()) for error in errors)
    retry_at = max(filter(None, retry_times), default=None)
    if retry_at is None:
        return
    async with services.session_factory.begin() as session:
        await session.exec(
            insert(WaitFeedBackoff)
            .values(WaitFeedBackoff(retry_at=retry_at).model_dump())
            .on_conflict_do_update(index_elements=["id"], set_={"retry_at": retry_at})
        )
