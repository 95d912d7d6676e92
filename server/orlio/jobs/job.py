"""The definition of a background job."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from datetime import timedelta

from orlio.services import Services


class JobError(Exception):
    """An expected failure of a job, such as a feed that is down. Its message is logged."""


@dataclass(frozen=True)
class Job:
    """An idempotent function that runs once per `interval` and is cancelled after `timeout`."""

    name: str
    run: Callable[[Services], Awaitable[object]]
    interval: timedelta
    timeout: timedelta = timedelta(seconds=50)
