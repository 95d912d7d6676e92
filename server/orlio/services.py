"""The server's outside dependencies, which an entry point hands to the API and to the jobs."""

from dataclasses import dataclass

import httpx
from sqlalchemy.ext.asyncio import AsyncEngine

from orlio.clock import Clock, SystemClock
from orlio.database import SessionFactory, create_engine, create_session_factory
from orlio.fx.feed import FxFeed, HttpFxFeed
from orlio.geo.locator import CountryLocator, MmdbCountryLocator
from orlio.settings import Settings

FEED_TIMEOUT_SECONDS = 10


@dataclass(frozen=True, kw_only=True)
class Services:
    """Everything that touches the network or the clock.

    The development entry and the tests swap members with `dataclasses.replace`.
    """

    settings: Settings
    clock: Clock
    engine: AsyncEngine
    session_factory: SessionFactory
    http_client: httpx.AsyncClient
    fx_feed: FxFeed | None
    country_locator: CountryLocator | None
    is_sample_data_allowed: bool = False
    """Whether rows from a stand-in feed may be served. Never true in production."""

    async def close(self) -> None:
        """Close the connection pools."""
        await self.http_client.aclose()
        await self.engine.dispose()


def create_services(settings: Settings) -> Services:
    """Create the production dependencies. None of them connects before its first use."""
    engine = create_engine(settings)
    http_client = httpx.AsyncClient(
        timeout=FEED_TIMEOUT_SECONDS, follow_redirects=True, headers={"User-Agent": "Orlio"}
    )
    return Services(
        settings=settings,
        clock=SystemClock(),
        engine=engine,
        session_factory=create_session_factory(engine),
        http_client=http_client,
        fx_feed=HttpFxFeed(http_client, settings.fx_feed_url) if settings.fx_feed_url else None,
        country_locator=MmdbCountryLocator(settings.geoip_database_path)
        if settings.geoip_database_path
        else None,
    )
