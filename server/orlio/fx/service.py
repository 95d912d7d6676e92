"""Reads and writes exchange rates."""

from collections.abc import Mapping
from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.fx.models import ExchangeRate


async def find_rate(
    session: AsyncSession, quote: str, *, include_samples: bool
) -> ExchangeRate | None:
    """Return the stored rate of `quote`, if there is one that may be served."""
    stored_rate = await session.get(ExchangeRate, quote)
    if stored_rate is None or (stored_rate.is_sample and not include_samples):
        return None
    return stored_rate


async def save_rates(
    session: AsyncSession, rates: Mapping[str, float], fetched_at: datetime, *, is_sample: bool
) -> None:
    """Upsert `rates`. A currency that is not among them keeps its rate and `fetched_at`."""
    statement = insert(ExchangeRate).values(
        [
            {"quote": quote, "rate": rate, "fetched_at": fetched_at, "is_sample": is_sample}
            for quote, rate in rates.items()
        ]
    )
    updates = {name: statement.excluded[name] for name in ("rate", "fetched_at", "is_sample")}
    await session.exec(statement.on_conflict_do_update(index_elements=["quote"], set_=updates))
