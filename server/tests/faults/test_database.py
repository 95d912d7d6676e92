from dataclasses import replace

import pytest

from orlio.jobs.registry import JOBS
from orlio.jobs.runner import JobOutcome, run_job
from orlio.waits import cache
from orlio.waits.jobs import refresh_waits
from tests.support.proxy import DatabaseProxy
from tests.support.waits import StubWaitFeed, create_live_row

WAITS_PATH = "/waits?parkId=magic-kingdom"


@pytest.fixture
def proxy(database_url):
    return DatabaseProxy(database_url)


@pytest.fixture
async def settings(settings, proxy):
    async with proxy.serve() as proxied_url:
        yield settings.model_copy(update={"database_url": proxied_url})


@pytest.fixture
async def services(services):
    services = replace(services, wait_feed=StubWaitFeed())
    await refresh_waits(services)
    return services


def start_outage(proxy):
    proxy.is_refusing = True
    proxy.drop_connections()


async def test_dropped_connections_are_replaced_without_an_error(client, proxy):
    await client.get("/health")

    proxy.drop_connections()

    assert (await client.get("/health")).status_code == 200


@pytest.mark.parametrize("path", ["/health", WAITS_PATH])
async def test_route_answers_503_during_an_outage_and_recovers(client, proxy, clock, path):
    start_outage(proxy)
    outage_response = await client.get(path)
    proxy.is_refusing = False
    clock.advance(seconds=1)

    recovered_response = await client.get(path)

    assert (outage_response.status_code, outage_response.json()["code"]) == (
        503,
        "service_unavailable",
    )
    assert recovered_response.status_code == 200


async def test_outage_leaks_no_connection(services, client, proxy):
    start_outage(proxy)

    for _ in range(3 * services.settings.database_pool_size):
        await client.get("/health")

    assert services.engine.pool.checkedout() == 0


@pytest.mark.parametrize(
    ("outage_minutes", "expected_as_of"), [(5, "2027-01-12T19:05:00Z"), (16, None)]
)
async def test_loaded_waits_are_served_during_an_outage_until_they_expire(
    client, proxy, clock, outage_minutes, expected_as_of
):
    await client.get(WAITS_PATH)
    start_outage(proxy)
    clock.advance(minutes=outage_minutes)

    assert (await client.get(WAITS_PATH)).json()["asOf"] == expected_as_of


async def test_waits_expire_while_the_database_hangs(client, proxy, clock, monkeypatch):
    await client.get(WAITS_PATH)
    monkeypatch.setattr(cache, "RELOAD_WAIT_SECONDS", 0.01)
    proxy.is_forwarding.clear()
    clock.advance(minutes=16)

    response = await client.get(WAITS_PATH)

    proxy.is_forwarding.set()
    assert (response.json()["asOf"], response.json()["waits"]) == (None, [])


async def test_poll_fails_during_an_outage_and_the_next_one_is_served(
    services, client, proxy, clock
):
    job = next(job for job in JOBS if job.name == "refresh-waits")
    services.wait_feed.live_rows = [create_live_row(35)]
    start_outage(proxy)
    assert await run_job(job, services) is JobOutcome.FAILED
    proxy.is_refusing = False
    clock.advance(minutes=1)

    await run_job(job, services, only_if_due=True)

    assert (await client.get(WAITS_PATH)).json()["waits"][0]["waitMinutes"] == 35
