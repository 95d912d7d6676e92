"""The development API: `python -m dev.serve`. It needs PostgreSQL and nothing else."""

import asyncio
import contextlib
import os

import click
import uvicorn
from fastapi.middleware.cors import CORSMiddleware

from dev.database import create_database, get_database_url
from dev.services import create_development_services
from orlio.jobs.registry import JOBS
from orlio.jobs.runner import TICK_INTERVAL, run_job
from orlio.logs import configure_logging
from orlio.main import create_app
from orlio.services import Services
from orlio.settings import Settings, load_settings
from orlio.zones.service import publish_bundled_zones_unless_replaced


async def _load_initial_data(services: Services) -> None:
    await publish_bundled_zones_unless_replaced(services)
    for job in JOBS:
        await run_job(job, services)


async def _run_jobs_on_timer(services: Services) -> None:
    while True:
        await asyncio.sleep(TICK_INTERVAL.total_seconds())
        for job in JOBS:
            await run_job(job, services, only_if_due=True)


async def _run_server(settings: Settings, host: str, port: int) -> None:
    services = create_development_services(settings)
    await _load_initial_data(services)
    # The browser preview is served from another origin.
    app = CORSMiddleware(
        create_app(services),
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    config = uvicorn.Config(app, host, port, log_config=None, timeout_graceful_shutdown=1)
    timer = asyncio.create_task(_run_jobs_on_timer(services))
    click.echo(f"Orlio API: http://{host}:{port}")
    try:
        await uvicorn.Server(config).serve()
    finally:
        timer.cancel()


@click.command()
@click.option("--host", default="127.0.0.1", envvar="DEV_API_HOST", show_envvar=True)
@click.option("--port", default=8000, show_default=True)
def main(host: str, port: int) -> None:
    """Create and migrate the database, run the jobs, and serve the API with stand-in feeds."""
    os.environ["DATABASE_URL"] = get_database_url()
    os.environ.setdefault("LOG_LEVEL", "WARNING")
    settings = load_settings()
    create_database(settings.database_url)
    configure_logging(settings.log_level)
    with contextlib.suppress(KeyboardInterrupt):
        asyncio.run(_run_server(settings, host, port))


if __name__ == "__main__":
    main()
