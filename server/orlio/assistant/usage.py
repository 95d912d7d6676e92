"""The daily message limit and the model's budget. Each check is one atomic upsert."""

from datetime import UTC, date, datetime, time, timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.assistant.models import MessageUsage, ModelUsage
from orlio.clock import PARK_TIME_ZONE
from orlio.errors import ApiError

DAILY_MESSAGE_LIMIT = 60


async def count_message(session: AsyncSession, install_id: UUID, today: date) -> int:
    """Count one message and return how many remain, or raise a 429 if none did."""
    statement = (
        insert(MessageUsage)
        .values(date=today, install_id=install_id, message_count=1)
        .on_conflict_do_update(
            index_elements=["date", "install_id"],
            set_={"message_count": MessageUsage.message_count + 1},
            where=col(MessageUsage.message_count) < DAILY_MESSAGE_LIMIT,
        )
        .returning(col(MessageUsage.message_count))
    )
    message_count: int | None = (await session.exec(statement)).scalar()
    if message_count is None:
        midnight = datetime.combine(today + timedelta(days=1), time.min, PARK_TIME_ZONE)
        raise ApiError(
            429,
            "daily_limit_reached",
            f"An install can send {DAILY_MESSAGE_LIMIT} messages a day.",
            resets_at=midnight.astimezone(UTC),
        )
    return DAILY_MESSAGE_LIMIT - message_count


async def refund_message(session: AsyncSession, install_id: UUID, counted_date: date) -> None:
    await session.exec(
        update(MessageUsage)
        .where(col(MessageUsage.date) == counted_date, col(MessageUsage.install_id) == install_id)
        .values(message_count=MessageUsage.message_count - 1)
    )


async def reserve_model_request(session: AsyncSession, today: date, daily_limit: int) -> bool:
    """Count one request to the model, and return whether it is within `daily_limit`."""
    if daily_limit == 0:
        return False
    statement = (
        insert(ModelUsage)
        .values(date=today, request_count=1)
        .on_conflict_do_update(
            index_elements=["date"],
            set_={"request_count": ModelUsage.request_count + 1},
            where=col(ModelUsage.request_count) < daily_limit,
        )
        .returning(col(ModelUsage.request_count))
    )
    return (await session.exec(statement)).first() is not None
