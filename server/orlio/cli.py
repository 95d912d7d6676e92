"""Operator commands: `python -m orlio.cli --help`."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar

import click

from orlio.jobs.job import Job
from orlio.jobs.registry import JOBS
from orlio.jobs.runner import JobOutcome, run_job
from orlio.logs import configure_logging
from orlio.services import Services, create_services
from orlio.settings import load_settings

ResultT = TypeVar("ResultT")


def run_with_services(action: Callable[[Services], Awaitable[ResultT]]) -> ResultT:
    """Run `action` on the production services, and close them afterwards."""
    settings = load_settings()
    configure_logging(settings.log_level)

    async def run_action() -> ResultT:
        services = create_services(settings)
        try:
            return await action(services)
        finally:
            await services.close()

    return asyncio.run(run_action())


@click.group()
def cli() -> None:
    """Run one of Orlio's jobs once. The exit status is 1 if it fails."""


def _create_job_command(job: Job) -> click.Command:
    @click.command(job.name, help=job.run.__doc__)
    def run_command() -> None:
        outcome = run_with_services(lambda services: run_job(job, services))
        if outcome is JobOutcome.SKIPPED:
            raise click.ClickException(f"Job {job.name} is running in another process.")
        if outcome is JobOutcome.FAILED:
            raise click.ClickException(f"Job {job.name} failed.")

    return run_command


for registered_job in JOBS:
    cli.add_command(_create_job_command(registered_job))

if __name__ == "__main__":
    cli()
