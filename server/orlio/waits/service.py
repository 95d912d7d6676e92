"""Stores fetched waits, and decides what they mean at a given time."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.catalog.models import ParkId
from orlio.clock import get_park_date
from orlio.waits.models import ParkDay, WaitObservation, WaitSnapshot
from orlio.waits.parsing import UNCATALOGED_ID_PREFIX
from orlio.waits.schedule import get_opening_state, get_park_days
from orlio.waits.schemas import AttractionWait, Attribution, ParkStatus, ParkWaits, WaitStatus

MAX_WAIT_AGE = timedelta(minutes=15)
OBSERVATION_INTERVAL_MINUTES = 15


async def store_waits(
    session: AsyncSession,
    park_id: ParkId,
    waits: Sequence[AttractionWait],
    fetched_at: datetime,
    *,
    is_sample: bool = False,
) -> None:
    """Replace the park's snapshot and, for real data, extend its history. The caller commits."""
    await session.merge(
        WaitSnapshot(
            park_id=park_id,
            fetched_at=fetched_at.replace(microsecond=0),
            is_sample=is_sample,
            waits=[wait.model_dump(mode="json") for wait in waits],
        )
    )
    if not is_sample and not await _is_park_closed(session, park_id, fetched_at):
        await _record_observations(session, park_id, waits, fetched_at)


async def _is_park_closed(session: AsyncSession, park_id: ParkId, now: datetime) -> bool:
    today = get_park_date(now)
    days = await get_park_days(session, today - timedelta(days=1), today, include_samples=False)
    park_days = [day for day in days if day.park_id == park_id]
    return get_opening_state(park_days, now).status is ParkStatus.CLOSED


async def _record_observations(
    session: AsyncSession, park_id: ParkId, waits: Sequence[AttractionWait], fetched_at: datetime
) -> None:
    interval_minute = fetched_at.minute - fetched_at.minute % OBSERVATION_INTERVAL_MINUTES
    observed_at = fetched_at.replace(minute=interval_minute, second=0, microsecond=0)
    observations = [
        WaitObservation(
            park_id=park_id,
            observed_at=observed_at,
            attraction_id=wait.attraction_id,
            wait_minutes=wait.wait_minutes,
        ).model_dump()
        for wait in waits
        if wait.wait_minutes is not None
        and not wait.attraction_id.startswith(UNCATALOGED_ID_PREFIX)
    ]
    if observations:
        await session.exec(insert(WaitObservation).values(observations).on_conflict_do_nothing())


def _update_wait(wait: AttractionWait, park_status: ParkStatus, now: datetime) -> AttractionWait:
    wait.show_times = [show_time for show_time in wait.show_times if show_time >= now]
    # Feeds keep reporting rides as operating after closing time, so the schedule decides.
    if park_status is ParkStatus.CLOSED and wait.status is not WaitStatus.REFURBISHMENT:
        wait.status = WaitStatus.CLOSED
        wait.wait_minutes = None
    return wait


def build_park_waits(
    park_id: ParkId,
    snapshot: WaitSnapshot | None,
    park_days: Sequence[ParkDay],
    attribution: Attribution,
    now: datetime,
) -> ParkWaits:
    """Combine a park's last fetch and its hours into what is true at `now`."""
    if snapshot is not None:
        # A development database can hold real rows beside samples from an earlier run.
        park_days = [day for day in park_days if day.is_sample == snapshot.is_sample]
    opening_state = get_opening_state(park_days, now)
    is_sample = snapshot.is_sample if snapshot else any(day.is_sample for day in park_days)
    has_feed_data = snapshot is not None or len(park_days) > 0
    park_waits = ParkWaits(
        park_id=park_id,
        attribution=attribution if has_feed_data and not is_sample else None,
        is_sample=is_sample,
        park_status=opening_state.status,
        opens_at=opening_state.opens_at,
        closes_at=opening_state.closes_at,
    )
    if snapshot is not None and now - snapshot.fetched_at <= MAX_WAIT_AGE:
        park_waits.as_of = snapshot.fetched_at
        park_waits.waits = [
            _update_wait(AttractionWait.model_validate(row), opening_state.status, now)
            for row in snapshot.waits
        ]
    return park_waits
