"""One process's copy of the current waits, so that reading them costs no query."""

import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta

import structlog
from sqlmodel import select

from orlio.catalog.models import ParkId
from orlio.clock import Clock, get_park_date
from orlio.database import SessionFactory
from orlio.errors import DATABASE_ERRORS, ApiError
from orlio.waits.models import ParkDay, WaitSnapshot
from orlio.waits.schedule import get_park_days
from orlio.waits.schemas import Attribution, ParkWaits
from orlio.waits.service import build_park_waits

logger = structlog.get_logger()

RELOAD_INTERVAL = timedelta(seconds=1)
"""Rows of this age are reloaded in the background."""
MAX_UNBLOCKED_AGE = timedelta(seconds=5)
"""With older rows, a reader waits for the reload, for at most `RELOAD_WAIT_SECONDS`."""
RELOAD_WAIT_SECONDS = 2
SCHEDULE_LOOKAHEAD = timedelta(days=7)


@dataclass(frozen=True)
class _Rows:
    loaded_at: datetime
    snapshot_by_park: dict[str, WaitSnapshot]
    park_days: list[ParkDay]


@dataclass(frozen=True)
class _Entry:
    built_at: datetime
    waits: ParkWaits
    json: str


class WaitCache:
    """Serves each park's waits from rows that it reloads on demand, at most once a second.

    Every process reads the same rows, so all of them see a poll within seconds. While PostgreSQL
    is unreachable the last rows are served. Their age is checked on reading, so they still expire.
    """

    def __init__(
        self,
        session_factory: SessionFactory,
        clock: Clock,
        attribution: Attribution,
        *,
        include_samples: bool,
    ) -> None:
        self._session_factory = session_factory
        self._clock = clock
        self._attribution = attribution
        self._include_samples = include_samples
        self._rows: _Rows | None = None
        self._entry_by_park: dict[ParkId, _Entry] = {}
        self._reload_task: asyncio.Task[None] | None = None
        self._reload_started_at: datetime | None = None

    async def get_waits(self, park_id: ParkId) -> ParkWaits:
        """Return the park's current waits. The object is shared, so callers must not change it."""
        return (await self._get_entry(park_id)).waits

    async def get_json(self, park_id: ParkId) -> str:
        """Return the park's current waits as the API's JSON body."""
        return (await self._get_entry(park_id)).json

    async def close(self) -> None:
        """Cancel a running reload."""
        if self._reload_task is not None:
            self._reload_task.cancel()
            await asyncio.wait([self._reload_task])

    async def _get_entry(self, park_id: ParkId) -> _Entry:
        rows = await self._get_rows()
        now = self._clock.now().replace(microsecond=0)
        entry = self._entry_by_park.get(park_id)
        if entry is None or entry.built_at != now:
            park_days = [day for day in rows.park_days if day.park_id == park_id]
            snapshot = rows.snapshot_by_park.get(park_id)
            waits = build_park_waits(park_id, snapshot, park_days, self._attribution, now)
            entry = self._entry_by_park[park_id] = _Entry(now, waits, waits.model_dump_json())
        return entry

    async def _get_rows(self) -> _Rows:
        now = self._clock.now()
        reload_task = self._start_reload_if_due(now)
        must_wait = self._rows is None or abs(now - self._rows.loaded_at) > MAX_UNBLOCKED_AGE
        if must_wait and not reload_task.done():
            await asyncio.wait([reload_task], timeout=RELOAD_WAIT_SECONDS)
        if self._rows is None:
            raise ApiError(503, "service_unavailable", "The waits could not be loaded.")
        return self._rows

    def _start_reload_if_due(self, now: datetime) -> asyncio.Task[None]:
        """Return the latest reload. One task serves all readers, and outlives any of them."""
        task, started_at = self._reload_task, self._reload_started_at
        if task and started_at and (not task.done() or abs(now - started_at) < RELOAD_INTERVAL):
            return task
        self._reload_started_at = now
        self._reload_task = asyncio.create_task(self._reload_rows(now))
        return self._reload_task

    async def _reload_rows(self, now: datetime) -> None:
        today = get_park_date(now)
        try:
            async with self._session_factory() as session:
                snapshots = (await session.exec(select(WaitSnapshot))).all()
                park_days = await get_park_days(
                    session,
                    today - timedelta(days=1),
                    today + SCHEDULE_LOOKAHEAD,
                    include_samples=self._include_samples,
                )
        except DATABASE_ERRORS as error:
            logger.error("wait_reload_failed", error_type=type(error).__name__)
            return
        snapshot_by_park = {
            snapshot.park_id: snapshot
            for snapshot in snapshots
            if self._include_samples or not snapshot.is_sample
        }
        self._rows = _Rows(now, snapshot_by_park, park_days)
        self._entry_by_park.clear()
