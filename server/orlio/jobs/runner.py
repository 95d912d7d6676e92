"""Runs a job with a timeout, on one process at a time."""

import asyncio
import time
from datetime import timedelta
from enum import StrEnum

import structlog
from sqlmodel import func, select

from orlio.jobs.job import Job, JobError
from orlio.jobs.models import JobRun
from orlio.services import Services

logger = structlog.get_logger()

TICK_INTERVAL = timedelta(minutes=1)
"""How often a scheduler offers each job. A job that failed is retried at the next tick."""


class JobOutcome(StrEnum):
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    SKIPPED = "skipped"


async def run_job(job: Job, services: Services, *, only_if_due: bool = False) -> JobOutcome:
    """Run `job` unless another process is running it, and log the outcome instead of raising.

    With `only_if_due`, a job that succeeded within its interval is skipped too.
    """
    start_time = time.perf_counter()
    try:
        async with asyncio.timeout(job.timeout.total_seconds()):
            has_run = await _run_exclusively(job, services, only_if_due)
    except JobError as error:
        logger.error("job_failed", job=job.name, reason=str(error))
        return JobOutcome.FAILED
    except Exception:
        logger.exception("job_failed", job=job.name)
        return JobOutcome.FAILED
    if not has_run:
        return JobOutcome.SKIPPED
    duration_ms = round((time.perf_counter() - start_time) * 1000)
    logger.info("job_succeeded", job=job.name, duration_ms=duration_ms)
    return JobOutcome.SUCCEEDED


async def _run_exclusively(job: Job, services: Services, only_if_due: bool) -> bool:
    started_at = services.clock.now()
    # The lock lasts as long as this transaction, so PostgreSQL releases it if the process dies.
    async with services.session_factory.begin() as session:
        try_lock = select(func.pg_try_advisory_xact_lock(func.hashtext(job.name)))
        if not (await session.exec(try_lock)).one():
            return False
        last_run = await session.get(JobRun, job.name)
        # Ticks jitter, so a job is due from half a tick before the end of its interval.
        min_age = job.interval - TICK_INTERVAL / 2
        if only_if_due and last_run and started_at - last_run.started_at < min_age:
            return False
        await job.run(services)
        await session.merge(JobRun(name=job.name, started_at=started_at))
    return True
