"""The client of a wait feed in the ThemeParks.wiki v1 format."""

import asyncio
from datetime import datetime, timedelta
from email.utils import parsedate_to_datetime
from typing import Literal, Protocol

import httpx

FETCH_TIMEOUT_SECONDS = 15
MAX_RETRY_DELAY = timedelta(hours=1)

Resource = Literal["live", "schedule"]


class WaitFeedError(Exception):
    """A fetch that gave no usable data. `retry_after` is the feed's `Retry-After` header."""

    def __init__(self, message: str, retry_after: str = "") -> None:
        super().__init__(message)
        self.retry_after = retry_after


class WaitFeed(Protocol):
    is_sample: bool

    async def fetch_document(self, park_feed_id: str, resource: Resource) -> object:
        """Return the decoded JSON of `/entity/{park_feed_id}/{resource}`."""


def parse_retry_after(header: str, now: datetime) -> datetime | None:
    """Convert `Retry-After`, in seconds or as an HTTP date, to a time within `MAX_RETRY_DELAY`."""
    try:
        if header.isdecimal():
            delay = timedelta(seconds=int(header))
        else:
            delay = parsedate_to_datetime(header) - now
    except (OverflowError, TypeError, ValueError):
        return None
    return now + min(delay, MAX_RETRY_DELAY)


class HttpWaitFeed:
    is_sample = False

    def __init__(self, http_client: httpx.AsyncClient, base_url: str, api_key: str | None) -> None:
        self._http_client = http_client
        self._base_url = base_url
        self._headers = {"X-Api-Key": api_key} if api_key else {}

    async def fetch_document(self, park_feed_id: str, resource: Resource) -> object:
        url = f"{self._base_url}/entity/{park_feed_id}/{resource}"
        try:
            # httpx times each read, so only this timeout ends a response that trickles.
            async with asyncio.timeout(FETCH_TIMEOUT_SECONDS):
                response = await self._http_client.get(url, headers=self._headers)
        except (httpx.HTTPError, TimeoutError) as error:
            raise WaitFeedError(f"the request failed with {type(error).__name__}") from error
        if not response.is_success:
            retry_after = response.headers.get("Retry-After", "")
            raise WaitFeedError(f"the feed answered HTTP {response.status_code}", retry_after)
        try:
            return response.json()
        except (RecursionError, ValueError) as error:
            raise WaitFeedError("the response is not JSON") from error
