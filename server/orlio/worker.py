"""The Celery worker and scheduler: `celery --app orlio.worker worker --beat`.

The scheduler offers every job once a minute, and PostgreSQL decides whether it is due. So a
restart does not reset a daily job's interval, and duplicate or late messages do no harm.
"""

from datetime import UTC, datetime

from celery import Celery, signals

from orlio.jobs.job import Job
from orlio.jobs.registry import JOBS
from orlio.jobs.runner import TICK_INTERVAL, run_job
from orlio.lifecycle import run_with_services
from orlio.logs import configure_logging
from orlio.settings import load_settings

KILL_DELAY_SECONDS = 10
"""A job that outlives its timeout by this long has its process killed."""
BROKER_TIMEOUT_SECONDS = 10


def _create_schedule_entry(job: Job) -> dict[str, object]:
    return {
        "task": job.name,
        "schedule": TICK_INTERVAL,
        # The first tick is at startup.
        "last_run_at": datetime.now(UTC) - TICK_INTERVAL,
        # A message that no worker took before the next tick is dropped, so none pile up.
        "options": {"expires": TICK_INTERVAL.total_seconds()},
    }


def _load_configuration() -> dict[str, object]:
    settings = load_settings()
    if settings.redis_url is None:
        raise SystemExit("The worker requires REDIS_URL, such as redis://localhost:6379/0")
    return {
        "broker_url": str(settings.redis_url),
        "broker_connection_retry_on_startup": True,
        "broker_connection_max_retries": None,
        "broker_transport_options": {
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        },
        "task_default_queue": "orlio",
        "task_ignore_result": True,
        # Enough processes that the slow daily jobs cannot delay the poll of the waits.
        "worker_concurrency": 3,
        "worker_prefetch_multiplier": 1,
        # The default scheduler keeps a state file, and this schedule needs none.
        "beat_scheduler": "celery.beat:Scheduler",
        "beat_schedule": {job.name: _create_schedule_entry(job) for job in JOBS},
    }


def _register_task(job: Job) -> None:
    @app.task(name=job.name, time_limit=int(job.timeout.total_seconds()) + KILL_DELAY_SECONDS)
    def run_due_job() -> None:
        run_with_services(lambda services: run_job(job, services, only_if_due=True))


@signals.setup_logging.connect
def _replace_celery_logging(**_signal_arguments: object) -> None:
    configure_logging(load_settings().log_level)


app = Celery("orlio")
app.add_defaults(_load_configuration)
for registered_job in JOBS:
    _register_task(registered_job)
