import math
from dataclasses import replace

import httpx
import pytest
from prometheus_client.parser import text_string_to_metric_families

from dev.processes import start_uvicorn
from orlio.jobs.registry import JOBS
from orlio.jobs.runner import run_job
from orlio.metrics.app import create_metrics_app
from orlio.services import create_services
from tests.support.servers import open_client
from tests.support.waits import StubWaitFeed


async def scrape_metric(services, name):
    """Return the samples of metric `name`, keyed by their sorted label values."""
    async with open_client(create_metrics_app(services)) as client:
        response = await client.get("/metrics")
    return {
        tuple(sorted(sample.labels.values())): sample.value
        for family in text_string_to_metric_families(response.text)
        for sample in family.samples
        if sample.name == name
    }


@pytest.mark.parametrize(
    ("name", "updated_label", "missing_label"),
    [
        ("orlio_wait_feed_age_seconds", "magic-kingdom", "epcot"),
        ("orlio_job_age_seconds", "refresh-waits", "refresh-rates"),
    ],
)
async def test_age_counts_from_the_last_success(
    services, clock, name, updated_label, missing_label
):
    job = next(job for job in JOBS if job.name == "refresh-waits")
    await run_job(job, replace(services, wait_feed=StubWaitFeed()))
    clock.advance(seconds=90)

    ages = await scrape_metric(services, name)

    assert (ages[updated_label,], ages[missing_label,]) == (90, math.inf)


async def test_unreachable_database_is_reported(settings, tmp_path):
    settings = settings.model_copy(update={"database_url": f"postgresql:///orlio?host={tmp_path}"})

    assert await scrape_metric(create_services(settings), "orlio_database_up") == {(): 0}


async def test_requests_of_an_api_process_are_exported(
    services, database_url, tmp_path, monkeypatch
):
    monkeypatch.setenv("PROMETHEUS_MULTIPROC_DIR", str(tmp_path))
    environment = {"DATABASE_URL": database_url}
    async with (
        start_uvicorn("orlio.main:create_app", environment, tmp_path / "api.log") as api,
        httpx.AsyncClient(base_url=api.url) as client,
    ):
        for path in ("/health", "/health", "/missing"):
            await client.get(path)
        api.process.terminate()
        api.process.wait()

    counts = await scrape_metric(services, "orlio_request_duration_seconds_count")

    assert counts == {("/health", "200"): 2, ("404", "unmatched"): 1}
