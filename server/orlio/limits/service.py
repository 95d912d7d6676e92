"""Fixed-window counters in PostgreSQL."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import ip_address, ip_network
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql.dml import ReturningInsert
from sqlmodel import bindparam, case, col
from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.errors import ApiError
from orlio.limits.models import Install, RateLimitCounter

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class Quota:
    """At most `max_requests` in a `window` that starts with a subject's first request."""

    name: str
    max_requests: int
    window: timedelta


def _build_count_statement() -> ReturningInsert[int, datetime]:
    new_counter = insert(RateLimitCounter).values(request_count=1)
    is_expired = col(RateLimitCounter.window_ends_at) <= bindparam("now")
    return new_counter.on_conflict_do_update(
        index_elements=["name", "subject"],
        set_={
            "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
            "window_ends_at": case(
                (is_expired, new_counter.excluded.window_ends_at),
                else_=RateLimitCounter.window_ends_at,
            ),
        },
    ).returning(col(RateLimitCounter.request_count), col(RateLimitCounter.window_ends_at))


# Building this statement costs more than running it, so it is built once.
_COUNT_STATEMENT = _build_count_statement()


async def count_request(session: AsyncSession, quota: Quota, subject: str, now: datetime) -> None:
    """Count one request of `subject` atomically, or raise a 429 if it exceeds `quota`."""
    parameters = {
        "name": quota.name,
        "subject": subject,
        "window_ends_at": now + quota.window,
        "now": now,
    }
    connection = await session.connection()
    request_count, window_ends_at = (await connection.execute(_COUNT_STATEMENT, parameters)).one()
    if request_count > quota.max_requests:
        retry_after_seconds = math.ceil((window_ends_at - now).total_seconds())
        raise ApiError(
            429,
            "rate_limited",
            f"The {quota.name} limit is {quota.max_requests} requests "
            f"in {quota.window.total_seconds():.0f} seconds.",
            headers={"Retry-After": str(retry_after_seconds)},
        )


def hash_address(host: str) -> str:
    """Return the counter subject of a client address. One IPv6 subscriber has one subject."""
    try:
        address = ip_address(host)
    except ValueError:
        # A proxy can forward a value such as "unknown". All such clients share one subject.
        return "unknown"
    if address.version == 4:
        subscriber = str(address)
    elif address.ipv4_mapped:
        subscriber = str(address.ipv4_mapped)
    else:
        subscriber = str(ip_network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
    return hashlib.sha256(subscriber.encode()).hexdigest()


async def register_install(session: AsyncSession, install_id: UUID, now: datetime) -> None:
    """Record `install_id`, unless a concurrent request already has."""
    await session.exec(
        insert(Install).values(id=install_id, created_at=now).on_conflict_do_nothing()
    )
