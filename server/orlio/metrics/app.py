"""The metrics exporter: `uvicorn orlio.metrics.app:create_metrics_app --factory --port 9464`.

It is a process of its own, so it adds up every API process of a host and has no public route.
"""

import math
import os
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime

from fastapi import FastAPI, Response
from prometheus_client import CONTENT_TYPE_PLAIN_0_0_4, Metric, generate_latest
from prometheus_client.core import GaugeMetricFamily
from prometheus_client.multiprocess import MultiProcessCollector
from sqlmodel import col, select

from orlio.catalog.models import ParkId
from orlio.dependencies import ServicesDep
from orlio.errors import DATABASE_ERRORS
from orlio.jobs.models import JobRun
from orlio.jobs.registry import JOBS
from orlio.lifecycle import close_services_on_shutdown, load_services
from orlio.services import Services
from orlio.waits.models import WaitSnapshot


@dataclass(frozen=True)
class _MetricList:
    """Presents collected metrics as the collector that `generate_latest` takes."""

    metrics: list[Metric]

    def collect(self) -> Iterable[Metric]:
        return self.metrics


def _add_ages(
    gauge: GaugeMetricFamily, labels: Iterable[str], times: Mapping[str, datetime], now: datetime
) -> None:
    """Add each label's age. One with no time is infinitely old, so that an alert on age fires."""
    for label in labels:
        age_seconds = (now - times[label]).total_seconds() if label in times else math.inf
        gauge.add_metric([label], age_seconds)


async def _collect_ages(services: Services) -> list[Metric]:
    async with services.session_factory() as session:
        real_snapshots = select(WaitSnapshot).where(col(WaitSnapshot.is_sample).is_(False))
        fetch_times = {row.park_id: row.fetched_at for row in await session.exec(real_snapshots)}
        success_times = {row.name: row.started_at for row in await session.exec(select(JobRun))}
    now = services.clock.now()
    feed_age = GaugeMetricFamily(
        "orlio_wait_feed_age_seconds", "Time since a park's last fetch.", labels=["park_id"]
    )
    _add_ages(feed_age, ParkId, fetch_times, now)
    job_age = GaugeMetricFamily(
        "orlio_job_age_seconds", "Time since a job's last success.", labels=["name"]
    )
    _add_ages(job_age, (job.name for job in JOBS), success_times, now)
    return [feed_age, job_age]


async def get_metrics(services: ServicesDep) -> Response:
    """Return the ages from PostgreSQL and the request metrics of this host's API processes."""
    try:
        metrics = await _collect_ages(services)
        is_database_up = True
    except DATABASE_ERRORS:
        metrics = []
        is_database_up = False
    metrics.append(GaugeMetricFamily("orlio_database_up", "1 if it answers.", is_database_up))
    if directory := os.environ.get("PROMETHEUS_MULTIPROC_DIR"):
        metrics.extend(MultiProcessCollector(None, directory).collect())  # type: ignore[no-untyped-call]
    return Response(generate_latest(_MetricList(metrics)), media_type=CONTENT_TYPE_PLAIN_0_0_4)


def create_metrics_app(services: Services | None = None) -> FastAPI:
    """Create the exporter on `services`, by default the production ones from the environment."""
    app = FastAPI(lifespan=close_services_on_shutdown, openapi_url=None)
    app.state.services = services or load_services()
    app.add_api_route("/metrics", get_metrics)
    return app
