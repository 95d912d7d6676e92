"""The job that keeps exchange rates current."""

from orlio.fx.feed import FxFeedError
from orlio.fx.models import BASE_CURRENCY
from orlio.fx.service import save_rates
from orlio.jobs.job import JobError
from orlio.services import Services


async def refresh_rates(services: Services) -> None:
    """Fetch the exchange rates from FX_FEED_URL."""
    feed = services.fx_feed
    if feed is None:
        raise JobError("FX_FEED_URL is not set.")
    try:
        rates = await feed.fetch_rates()
    except FxFeedError as error:
        raise JobError(str(error)) from error

    # A feed that has no data yet still lists the identity row of its base currency.
    rates.pop(BASE_CURRENCY, None)
    if not rates:
        raise JobError(f"The rate feed returned no valid rate with base {BASE_CURRENCY}.")
    async with services.session_factory.begin() as session:
        await save_rates(session, rates, services.clock.now(), is_sample=feed.is_sample)
