"""Runs the day optimizer in worker processes, because on a thread it would compete for the GIL."""

from collections.abc import Iterator
from contextlib import contextmanager

from anyio import CapacityLimiter, to_process

from orlio.errors import ApiError
from orlio.planner.conditions import ParkConditions
from orlio.planner.day_plan import optimize_day
from orlio.planner.schemas import DayPlanRequest, ItemOrderResponse

WORKER_COUNT = 2
MAX_PENDING_COUNT = 32
RETRY_AFTER_SECONDS = 5


def _import_optimizer() -> None:
    """Do nothing: a worker imports this module, and so the optimizer, in order to call this."""


class OptimizerPool:
    """A few processes behind a bounded queue."""

    def __init__(self, max_pending_count: int = MAX_PENDING_COUNT) -> None:
        self._limiter = CapacityLimiter(WORKER_COUNT)
        self._max_pending_count = max_pending_count
        self._pending_count = 0

    async def start_worker(self) -> None:
        """Start one process, so that the first request does not wait for its imports."""
        await to_process.run_sync(_import_optimizer, cancellable=True, limiter=self._limiter)

    @contextmanager
    def reserve_slot(self) -> Iterator[None]:
        """Count one request as pending, or answer 429 when the queue is full."""
        if self._pending_count >= self._max_pending_count:
            raise ApiError(
                429,
                "rate_limited",
                f"{self._pending_count} optimizations are already pending.",
                headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
            )
        self._pending_count += 1
        try:
            yield
        finally:
            self._pending_count -= 1

    async def optimize_day(
        self, request: DayPlanRequest, conditions: ParkConditions
    ) -> ItemOrderResponse:
        return await to_process.run_sync(optimize_day, request, conditions, limiter=self._limiter)
