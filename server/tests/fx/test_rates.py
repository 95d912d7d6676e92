from dataclasses import replace

import httpx
import pytest
from babel.core import get_global
from babel.numbers import get_territory_currencies

from dev.fx_feed import FakeFxFeed
from orlio.fx.jobs import refresh_rates
from orlio.jobs.job import JobError
from orlio.main import create_app
from tests.support.servers import open_client

FEED_URL = "https://rates.test/v2"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"fx_feed_url": FEED_URL})


@pytest.fixture
def feed_route(respx_mock):
    return respx_mock.get(f"{FEED_URL}/rates", params={"base": "USD"})


@pytest.fixture
async def stored_brl_rate(feed_route, services, clock):
    """Store BRL at 5.25, then advance the clock to the next refresh."""
    feed_route.respond(json=[create_row("BRL", 5.25)])
    await refresh_rates(services)
    clock.advance(hours=6)
    return {
        "base": "USD",
        "quote": "BRL",
        "rate": 5.25,
        "fetchedAt": "2027-01-12T19:05:00Z",
        "isSample": False,
    }


def create_row(quote, rate, base="USD"):
    return {"date": "2027-01-12", "base": base, "quote": quote, "rate": rate}


async def get_rate(client, quote):
    return (await client.get("/fx", params={"quote": quote})).json()


@pytest.mark.parametrize("quote", ["BRL", "brl"])
async def test_fetched_rate_is_served_with_its_fetch_time(client, stored_brl_rate, quote):
    assert await get_rate(client, quote) == stored_brl_rate


@pytest.mark.usefixtures("stored_brl_rate")
async def test_refresh_replaces_the_rate(client, services, feed_route):
    feed_route.respond(json=[create_row("BRL", 5)])

    await refresh_rates(services)

    body = await get_rate(client, "BRL")
    assert (body["rate"], body["fetchedAt"]) == (5, "2027-01-13T01:05:00Z")


@pytest.mark.parametrize(
    "invalid_row",
    [
        create_row("BRL", 0),
        create_row("BRL", -5),
        create_row("BRL", None),
        create_row("BRL", "NaN"),
        create_row("BRL", True),
        create_row("BRL", 6.1, base="EUR"),
        {"base": "USD", "quote": "BRL"},
        "BRL",
    ],
)
async def test_invalid_row_keeps_the_stored_rate_and_the_other_rows(
    client, services, feed_route, stored_brl_rate, invalid_row
):
    feed_route.respond(json=[invalid_row, create_row("EUR", 0.86)])

    await refresh_rates(services)

    assert await get_rate(client, "BRL") == stored_brl_rate
    assert (await get_rate(client, "EUR"))["rate"] == 0.86


@pytest.mark.parametrize(
    ("outcome", "expected_message"),
    [
        (httpx.Response(429), "status 429"),
        (httpx.Response(500), "status 500"),
        (httpx.Response(200, text="<html>"), "not a JSON array"),
        (httpx.Response(200, json={"rates": {"BRL": 5}}), "not a JSON array"),
        (httpx.Response(200, json=[]), "no valid rate"),
        (httpx.Response(200, json=[create_row("USD", 1)]), "no valid rate"),
        (httpx.Response(200, text='[{"base":"USD","quote":"BRL","rate":1e999}]'), "no valid rate"),
        (httpx.ReadTimeout("timeout"), "ReadTimeout"),
    ],
)
async def test_failed_refresh_names_its_cause_and_keeps_the_stored_rate(
    client, services, feed_route, stored_brl_rate, outcome, expected_message
):
    feed_route.side_effect = [outcome]

    with pytest.raises(JobError, match=expected_message):
        await refresh_rates(services)

    assert await get_rate(client, "BRL") == stored_brl_rate


async def test_refresh_without_a_feed_names_the_setting(services):
    with pytest.raises(JobError, match="FX_FEED_URL"):
        await refresh_rates(replace(services, fx_feed=None))


async def test_usd_is_one_without_any_fetch(client):
    assert (await get_rate(client, "USD"))["rate"] == 1


async def test_currency_without_a_rate_is_not_found(client):
    response = await client.get("/fx", params={"quote": "BRL"})

    assert (response.status_code, response.json()["code"]) == (404, "rate_unavailable")


@pytest.mark.parametrize("quote", ["", "BR", "REAL", "B\x00L", "BRL\n"])
async def test_malformed_quote_is_rejected(client, quote):
    assert (await get_rate(client, quote))["code"] == "invalid_request"


async def test_sample_rate_is_marked_in_development(services):
    services = replace(services, fx_feed=FakeFxFeed(), is_sample_data_allowed=True)
    await refresh_rates(services)

    async with open_client(create_app(services)) as client:
        body = await get_rate(client, "BRL")

    assert (body["rate"], body["isSample"]) == (5, True)


async def test_sample_rate_is_not_served_in_production(client, services):
    await refresh_rates(replace(services, fx_feed=FakeFxFeed()))

    assert (await get_rate(client, "BRL"))["code"] == "rate_unavailable"


async def test_sample_feed_has_the_currency_of_every_country(clock):
    currencies = {
        currency
        for country in get_global("territory_zones")
        for currency in get_territory_currencies(country, clock.now().date())
    }

    assert currencies - set(await FakeFxFeed().fetch_rates()) == {"USD"}
