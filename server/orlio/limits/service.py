"""Fixed-window counters in PostgreSQL."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import ip_address, ip_network
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import case, col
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


async def count_request(session: AsyncSession, quota: Quota, subject: str, now: datetime) -> None:
    """Count one request of `subject` atomically, or raise a 429 if it exceeds `quota`."""
    is_expired = col(RateLimitCounter.window_ends_at) <= now
    next_window_end = now + quota.window
    statement = (
        insert(RateLimitCounter)
        .values(name=quota.name, subject=subject, window_ends_at=next_window_end, request_count=1)
        .on_conflict_do_update(
            index_elements=["name", "subject"],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitCounter.request_count + 1),
                "window_ends_at": case(
                    (is_expired, next_window_end), else_=RateLimitCounter.window_ends_at
                ),
            },
        )
        .returning(col(RateLimitCounter.request_count), col(RateLimitCounter.window_ends_at))
    )
    request_count, window_ends_at = (await session.exec(statement)).one()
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


async def register_install(session: AsyncSession, install_id: UUID, now: datetime) -> bool:
    """Record `install_id`, and return whether it is new."""
    statement = (
        insert(Install)
        .values(id=install_id, created_at=now)
        .on_conflict_do_nothing()
        .returning(col(Install.id))
    )
    return (await session.exec(statement)).first() is not None
