"""Every background job, in the order of a first run. Each one is also a CLI command."""

from datetime import timedelta

from orlio.fx.jobs import refresh_rates
from orlio.jobs.job import Job
from orlio.limits.jobs import prune_limits

JOBS: tuple[Job, ...] = (
    Job("refresh-rates", refresh_rates, interval=timedelta(hours=6)),
    Job("prune-limits", prune_limits, interval=timedelta(hours=1)),
)  # fmt: skip
