"""Runs scans one at a time, off the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from orlio.errors import ApiError

MAX_PENDING_COUNT = 12
RETRY_AFTER_SECONDS = 3

Result = TypeVar("Result")


class ScanQueue:
    """A bounded queue in front of one thread, so that a burst takes one core and fixed memory."""

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="ocr")
        self.pending_count = 0
        """The number of scans that are running or waiting."""

    async def run_scan(self, scan: Callable[[], Result]) -> Result:
        """Return the result of `scan`, or raise a 503 `ApiError` if the queue is full."""
        if self.pending_count >= MAX_PENDING_COUNT:
            raise ApiError(
                503,
                "ocr_busy",
                f"The recognition queue is full ({MAX_PENDING_COUNT} scans).",
                headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
            )
        self.pending_count += 1
        try:
            return await asyncio.get_running_loop().run_in_executor(self._executor, scan)
        finally:
            self.pending_count -= 1

    def close(self) -> None:
        """Drop the waiting scans and let the thread exit."""
        self._executor.shutdown(wait=False, cancel_futures=True)
