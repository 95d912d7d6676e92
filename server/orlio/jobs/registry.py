"""Every background job, in the order of a first run. Each one is also a CLI command."""

from datetime import timedelta

from orlio.assistant.jobs import mail_reports, prune_assistant
from orlio.fx.jobs import refresh_rates
from orlio.jobs.job import Job
from orlio.limits.jobs import prune_limits
from orlio.planner.jobs import learn_forecasts
from orlio.waits.jobs import prune_waits, refresh_schedules, refresh_waits

JOBS: tuple[Job, ...] = (
    # Parks change their hours on the day, and stale hours would report an open park as closed.
    Job("refresh-schedules", refresh_schedules, interval=timedelta(hours=1)),
    Job("refresh-waits", refresh_waits, interval=timedelta(minutes=1)),
    Job("prune-waits", prune_waits, interval=timedelta(days=1)),
    Job("learn-forecasts", learn_forecasts, interval=timedelta(days=1)),
    Job("refresh-rates", refresh_rates, interval=timedelta(hours=6)),
    Job("mail-reports", mail_reports, interval=timedelta(minutes=5)),
    Job("prune-assistant", prune_assistant, interval=timedelta(hours=1)),
    Job("prune-limits", prune_limits, interval=timedelta(hours=1)),
)
