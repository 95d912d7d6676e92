import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from orlio.jobs.job import Job, JobError
from orlio.jobs.runner import JobOutcome, run_job
from tests.support.servers import wait_until


def create_job(run, **options):
    return Job("test-job", run, interval=timedelta(hours=6), **options)


async def block_forever(_services):
    await asyncio.Event().wait()


@pytest.mark.parametrize(
    ("elapsed_minutes", "expected_outcome"),
    [(0, JobOutcome.SKIPPED), (359, JobOutcome.SKIPPED), (360, JobOutcome.SUCCEEDED)],
)
async def test_job_is_due_after_its_interval(services, clock, elapsed_minutes, expected_outcome):
    job = create_job(AsyncMock())
    await run_job(job, services)
    clock.advance(minutes=elapsed_minutes)

    assert await run_job(job, services, only_if_due=True) is expected_outcome


async def test_backlog_of_ticks_runs_a_job_once(services):
    job = create_job(AsyncMock())

    await asyncio.gather(*(run_job(job, services, only_if_due=True) for _ in range(20)))

    assert job.run.await_count == 1


@pytest.mark.parametrize("error", [JobError("the feed is down"), ZeroDivisionError()])
async def test_failed_job_is_due_at_the_next_tick(services, error):
    job = create_job(AsyncMock(side_effect=[error, None]))

    outcomes = [await run_job(job, services, only_if_due=True) for _ in range(2)]

    assert outcomes == [JobOutcome.FAILED, JobOutcome.SUCCEEDED]


async def test_job_is_skipped_while_it_runs_elsewhere(services):
    outcomes = []

    async def start_second_run(services):
        outcomes.append(await run_job(create_job(AsyncMock()), services))

    await run_job(create_job(start_second_run), services)

    assert outcomes == [JobOutcome.SKIPPED]


async def test_job_past_its_timeout_fails(services):
    job = create_job(block_forever, timeout=timedelta(milliseconds=200))

    assert await run_job(job, services) is JobOutcome.FAILED


async def test_job_past_its_timeout_releases_its_lock(services):
    await run_job(create_job(block_forever, timeout=timedelta(milliseconds=200)), services)

    async def has_next_run_succeeded():
        return await run_job(create_job(AsyncMock()), services) is JobOutcome.SUCCEEDED

    # A timeout during a query closes the connection, and PostgreSQL then releases the lock.
    await wait_until(has_next_run_succeeded)
