"""Operator commands: `python -m orlio.cli --help`."""

from typing import BinaryIO

import click

from orlio.jobs.job import Job
from orlio.jobs.registry import JOBS
from orlio.jobs.runner import JobOutcome, run_job
from orlio.lifecycle import run_with_services
from orlio.zones.geojson import MAX_FILE_BYTES, ZoneImportError, parse_zones
from orlio.zones.service import load_bundled_zones, publish_zones


@click.group()
def cli() -> None:
    """Run one of Orlio's jobs once. The exit status is 1 if it fails."""


@cli.command("import-zones")
@click.argument("file", type=click.File("rb"), required=False)
def import_zones(file: BinaryIO | None) -> None:
    """Replace the risk zones with those of a GeoJSON FILE, by default the bundled list."""
    try:
        zones = parse_zones(file.read(MAX_FILE_BYTES + 1)) if file else load_bundled_zones()
    except ZoneImportError as error:
        raise click.ClickException(f"No zone was imported.\n{error}") from None
    run_with_services(lambda services: publish_zones(services, zones, is_bundled=file is None))
    high_count = sum(zone.level == "high" for zone in zones)
    click.echo(
        f"Imported {len(zones)} zones: {high_count} high, {len(zones) - high_count} elevated."
    )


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
