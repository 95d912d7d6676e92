from dataclasses import replace

import httpx
import pytest

from dev.country_locator import FakeCountryLocator
from orlio.geo.locator import MmdbCountryLocator
from orlio.main import create_app
from tests.support.mmdb import create_mmdb
from tests.support.servers import INSTALL_HEADERS

PROXY_ADDRESS = "127.0.0.1"
PUBLIC_ADDRESS = "203.0.113.7"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"geo_country_header": "CF-IPCountry"})


async def guess_country(services, peer_address, header_value=None):
    transport = httpx.ASGITransport(create_app(services), client=(peer_address, 50_000))
    headers = INSTALL_HEADERS | ({"CF-IPCountry": header_value} if header_value else {})
    async with httpx.AsyncClient(transport=transport, base_url="http://orlio.test") as client:
        return (await client.get("/geo", headers=headers)).json()["country"]


def add_database(services, directory, record):
    database_path = directory / "countries.mmdb"
    database_path.write_bytes(create_mmdb(record))
    return replace(services, country_locator=MmdbCountryLocator(database_path))


async def test_country_is_null_without_a_source(services):
    assert await guess_country(services, PUBLIC_ADDRESS) is None


@pytest.mark.parametrize("header_value", ["GB", "gb"])
async def test_header_of_a_trusted_proxy_precedes_the_database(services, header_value):
    services = replace(services, country_locator=FakeCountryLocator())

    assert await guess_country(services, PROXY_ADDRESS, header_value) == "GB"


async def test_header_counts_when_the_proxy_forwards_no_address(services):
    assert await guess_country(services, "unknown", "GB") == "GB"


async def test_header_of_any_other_peer_is_ignored(services):
    assert await guess_country(services, PUBLIC_ADDRESS, "GB") is None


@pytest.mark.parametrize("header_value", ["XX", "T1", "EU", "ZZ", "001", "Brazil"])
async def test_header_that_names_no_country_is_ignored(services, header_value):
    assert await guess_country(services, PROXY_ADDRESS, header_value) is None


@pytest.mark.parametrize(
    ("record", "expected_country"),
    [
        ({"country": {"iso_code": "JP"}}, "JP"),
        ({"country_code": "JP"}, "JP"),
        ({"continent": {"code": "AS"}}, None),
    ],
)
async def test_country_is_read_from_each_database_layout(
    services, tmp_path, record, expected_country
):
    services = add_database(services, tmp_path, record)

    assert await guess_country(services, PUBLIC_ADDRESS) == expected_country


@pytest.mark.parametrize("peer_address", ["10.0.0.1", "2001:db8::1"])
async def test_address_outside_the_database_has_no_country(services, tmp_path, peer_address):
    services = add_database(services, tmp_path, {"country_code": "JP"})

    assert await guess_country(services, peer_address) is None


async def test_guess_is_not_cacheable(client):
    assert (await client.get("/geo")).headers["Cache-Control"] == "no-store"
