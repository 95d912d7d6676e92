"""The server's outside dependencies, which an entry point hands to the API and to the jobs."""

from dataclasses import dataclass, field
from functools import cached_property

import httpx
from sqlalchemy.ext.asyncio import AsyncEngine

from orlio.assistant.mailer import Mailer, create_mailer
from orlio.assistant.model.client import ModelClient, create_model_client
from orlio.clock import Clock, SystemClock
from orlio.database import SessionFactory, create_engine, create_session_factory
from orlio.fx.feed import FxFeed, HttpFxFeed
from orlio.geo.locator import CountryLocator, MmdbCountryLocator
from orlio.planner.optimizer_pool import OptimizerPool
from orlio.settings import Settings
from orlio.waits.cache import WaitCache
from orlio.waits.feed import HttpWaitFeed, WaitFeed
from orlio.waits.schemas import Attribution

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
    wait_feed: WaitFeed | None
    fx_feed: FxFeed | None
    country_locator: CountryLocator | None
    model_client: ModelClient | None
    mailer: Mailer | None
    optimizer_pool: OptimizerPool = field(default_factory=OptimizerPool)
    is_sample_data_allowed: bool = False
    """Whether rows from a stand-in feed may be served. Never true in production."""

    @cached_property
    def wait_cache(self) -> WaitCache:
        """The current waits. It is created on first use, so that it follows `replace`."""
        attribution = Attribution(
            text=self.settings.waits_credit_text, url=self.settings.waits_credit_url
        )
        return WaitCache(
            self.session_factory,
            self.clock,
            attribution,
            include_samples=self.is_sample_data_allowed,
        )

    async def close(self) -> None:
        """Close the connection pools."""
        await self.wait_cache.close()
        if self.model_client:
            await self.model_client.close()
        await self.http_client.aclose()
        await self.engine.dispose()


def _create_wait_feed(settings: Settings, http_client: httpx.AsyncClient) -> WaitFeed | None:
    if settings.waits_feed_url is None:
        return None
    api_key = settings.waits_feed_api_key
    return HttpWaitFeed(
        http_client, settings.waits_feed_url, api_key.get_secret_value() if api_key else None
    )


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
        wait_feed=_create_wait_feed(settings, http_client),
        model_client=create_model_client(settings),
        mailer=create_mailer(settings),
        fx_feed=HttpFxFeed(http_client, settings.fx_feed_url) if settings.fx_feed_url else None,
        country_locator=MmdbCountryLocator(settings.geoip_database_path)
        if settings.geoip_database_path
        else None,
    )
