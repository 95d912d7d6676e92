"""A real Celery worker, on a Redis process of its own and a local feed."""

import asyncio
import os
import signal
import sys
from contextlib import asynccontextmanager, contextmanager
from datetime import UTC, datetime

import pytest
from celery import Celery
from fastapi import FastAPI
from sqlmodel import func, select

from dev.processes import find_free_port, start_process, wait_until_listening
from orlio.jobs.models import JobRun
from orlio.jobs.registry import JOBS
from orlio.waits.models import WaitSnapshot
from tests.support.servers import serve_app, wait_until
from tests.support.waits import create_live_row, create_schedule_row

pytestmark = pytest.mark.worker

TIMEOUT_SECONDS = 60


class LocalFeed:
    def __init__(self):
        self.live_request_count = 0
        self.is_answering = asyncio.Event()
        self.is_answering.set()
        self.app = FastAPI()
        self.app.add_api_route("/entity/{feed_id}/{resource}", self.get_document)
        self.app.add_api_route("/rates", self.get_rates)

    async def get_document(self, resource: str):
        if resource == "live":
            self.live_request_count += 1
            await self.is_answering.wait()
        return {"liveData": [create_live_row()], "schedule": [create_schedule_row()]}

    async def get_rates(self):
        return [{"date": datetime.now(UTC).date(), "base": "USD", "quote": "BRL", "rate": 5}]


class Cluster:
    """Starts Redis and workers, and reads what they stored."""

    def __init__(self, services, feed_url, directory):
        self._services = services
        self._directory = directory
        self._redis_port = find_free_port()
        self._environment = {
            "DATABASE_URL": services.settings.database_url,
            "REDIS_URL": f"redis://127.0.0.1:{self._redis_port}/0",
            "WAITS_FEED_URL": feed_url,
            "FX_FEED_URL": feed_url,
        }

    @asynccontextmanager
    async def start_redis(self):
        command = ["redis-server", "--bind", "127.0.0.1", "--port", str(self._redis_port)]
        with start_process([*command, "--save", ""], {}, self._directory / "redis.log") as process:
            await wait_until_listening(process, self._redis_port)
            yield

    @contextmanager
    def start_worker(self, *options):
        command = [sys.executable, "-m", "celery", "--app", "orlio.worker", "worker", *options]
        with start_process(command, self._environment, self._directory / "worker.log") as process:
            yield process

    def send_tick(self, job_name):
        with Celery(broker=self._environment["REDIS_URL"], set_as_current=False) as producer:
            producer.send_task(job_name, queue="orlio")

    async def wait_for_log(self, text, count=1):
        log_path = self._directory / "worker.log"
        await wait_until(lambda: log_path.read_text().count(text) >= count, TIMEOUT_SECONDS)

    async def wait_for_rows(self, table, count):
        async def has_rows():
            async with self._services.session_factory() as session:
                return (await session.exec(select(func.count()).select_from(table))).one() == count

        await wait_until(has_rows, TIMEOUT_SECONDS)


@pytest.fixture
def feed():
    return LocalFeed()


@pytest.fixture
async def cluster(services, feed, tmp_path):
    async with serve_app(feed.app) as feed_url:
        yield Cluster(services, feed_url, tmp_path)


async def test_scheduler_runs_every_job_at_startup(cluster, session):
    async with cluster.start_redis():
        with cluster.start_worker("--beat"):
            await cluster.wait_for_rows(JobRun, len(JOBS))

    assert set(await session.exec(select(JobRun.name))) == {job.name for job in JOBS}


async def test_backlog_after_an_outage_polls_the_feed_once(cluster, feed):
    async with cluster.start_redis():
        for _ in range(10):
            cluster.send_tick("refresh-waits")

        with cluster.start_worker():
            await cluster.wait_for_log("succeeded in", count=10)

    assert feed.live_request_count == 8


async def test_job_of_a_killed_worker_runs_on_the_next_worker(cluster, feed):
    async with cluster.start_redis():
        feed.is_answering.clear()
        with cluster.start_worker() as worker:
            cluster.send_tick("refresh-waits")
            await wait_until(lambda: feed.live_request_count == 8, TIMEOUT_SECONDS)
            os.killpg(worker.pid, signal.SIGKILL)
        feed.is_answering.set()

        with cluster.start_worker():
            cluster.send_tick("refresh-waits")
            await cluster.wait_for_rows(WaitSnapshot, 8)

    assert feed.live_request_count == 16


async def test_worker_reconnects_after_redis_restarts(cluster, feed):
    with cluster.start_worker():
        async with cluster.start_redis():
            await cluster.wait_for_log("ready.")
        await cluster.wait_for_log("Connection to broker lost")

        async with cluster.start_redis():
            cluster.send_tick("refresh-waits")
            await cluster.wait_for_rows(WaitSnapshot, 8)

    assert feed.live_request_count == 8
