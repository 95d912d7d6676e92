"""The development services: the production ones, with a stand-in for each unset upstream."""

from dataclasses import replace

from dev.country_locator import FakeCountryLocator
from dev.fake_wait_feed import FakeWaitFeed
from dev.fx_feed import FakeFxFeed
from orlio.services import Services, create_services
from orlio.settings import Settings


def create_development_services(settings: Settings) -> Services:
    """Create services that work with PostgreSQL alone."""
    services = create_services(settings)
    return replace(
        services,
        fx_feed=services.fx_feed or FakeFxFeed(),
        country_locator=services.country_locator or FakeCountryLocator(),
        is_sample_data_allowed=True,
        wait_feed=services.wait_feed or FakeWaitFeed(services.clock),
    )
