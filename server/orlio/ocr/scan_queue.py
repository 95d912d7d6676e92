"""Runs scans one at a time, off the event loop."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from orlio.errors import ApiError

MAX_PENDING_COUNT = 12
RETRY_AFTER_SECONDS = 3

ResultT = TypeVar("ResultT")


class OcrBusyError(ApiError):
    """The process cannot take another scan at the moment."""

    def __init__(self, message: str) -> None:
        headers = {"Retry-After": str(RETRY_AFTER_SECONDS)}
        super().__init__(503, "ocr_busy", message, headers=headers)


class ScanQueue:
    """A bounded queue in front of one thread, so that a burst takes one core and fixed memory."""

    def __init__(self) -> None:
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="ocr")
        self.pending_count = 0
        """The number of scans that are running or waiting."""

    async def run_scan(self, scan: Callable[[], ResultT]) -> ResultT:
        """Return the result of `scan`, or raise `OcrBusyError` if the queue is full.

        Cancelling the call drops `scan` unless it has started.
        """
        if self.pending_count >= MAX_PENDING_COUNT:
            raise OcrBusyError(f"The recognition queue is full ({MAX_PENDING_COUNT} scans).")
        self.pending_count += 1
        try:
            return await asyncio.get_running_loop().run_in_executor(self._executor, scan)
        finally:
            self.pending_count -= 1

    def close(self) -> None:
        """Drop the waiting scans and let the thread exit."""
        self._executor.shutdown(wait=False, cancel_futures=True)
