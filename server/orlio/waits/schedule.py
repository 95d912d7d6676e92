"""Park hours: storage, and whether a park is open."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime

from sqlmodel import col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.clock import get_park_date
from orlio.waits.models import ParkDay
from orlio.waits.schemas import ParkStatus


@dataclass(frozen=True)
class OpeningState:
    """`opens_at` is the next opening of a closed park; `closes_at` the closing of an open one."""

    status: ParkStatus
    opens_at: datetime | None = None
    closes_at: datetime | None = None


async def get_park_days(
    session: AsyncSession, first_date: date, last_date: date, *, include_samples: bool
) -> list[ParkDay]:
    """Return the known days of every park between both dates, inclusive, sorted by date."""
    statement = select(ParkDay).where(col(ParkDay.date).between(first_date, last_date))
    if not include_samples:
        statement = statement.where(col(ParkDay.is_sample).is_(False))
    return list(await session.exec(statement.order_by(col(ParkDay.date))))


async def replace_park_days(session: AsyncSession, park_days: Sequence[ParkDay]) -> None:
    """Store one park's schedule. Earlier dates are kept, since their hours can pass midnight."""
    first_day = park_days[0]
    await session.exec(
        delete(ParkDay).where(
            col(ParkDay.park_id) == first_day.park_id,
            or_(col(ParkDay.date) >= first_day.date, col(ParkDay.is_sample) != first_day.is_sample),
        )
    )
    session.add_all(park_days)


def get_opening_state(park_days: Sequence[ParkDay], now: datetime) -> OpeningState:
    """Decide from one park's days, from yesterday onwards, whether it is open at `now`."""
    for day in park_days:
        if day.opens_at and day.closes_at and day.opens_at <= now < day.closes_at:
            return OpeningState(ParkStatus.OPEN, closes_at=day.closes_at)
    today = get_park_date(now)
    if all(day.date != today for day in park_days):
        return OpeningState(ParkStatus.UNKNOWN)
    next_openings = (day.opens_at for day in park_days if day.opens_at and day.opens_at > now)
    return OpeningState(ParkStatus.CLOSED, opens_at=min(next_openings, default=None))
