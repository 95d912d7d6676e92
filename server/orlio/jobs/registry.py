"""Every background job, in the order of a first run. Each one is also a CLI command."""

from datetime import timedelta

from orlio.jobs.job import Job
from orlio.limits.jobs import prune_limits

JOBS: tuple[Job, ...] = (
    Job("prune-limits", prune_limits, interval=timedelta(hours=1)),
)  # fmt: skip
