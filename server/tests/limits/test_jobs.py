from datetime import timedelta
from uuid import uuid4

from sqlmodel import select

from orlio.limits.jobs import prune_limits
from orlio.limits.models import Install, RateLimitCounter


async def test_only_expired_counters_are_pruned(services, session, clock):
    for subject, remaining_seconds in (("expired", 0), ("current", 1)):
        window_ends_at = clock.now() + timedelta(seconds=remaining_seconds)
        session.add(
            RateLimitCounter(
                name="ocr", subject=subject, window_ends_at=window_ends_at, request_count=1
            )
        )
    await session.commit()

    await prune_limits(services)

    assert list(await session.exec(select(RateLimitCounter.subject))) == ["current"]


async def test_install_ids_are_kept_for_30_days(services, session, clock):
    recent_id = uuid4()
    session.add(Install(id=recent_id, created_at=clock.now() - timedelta(days=30)))
    session.add(Install(id=uuid4(), created_at=clock.now() - timedelta(days=31)))
    await session.commit()

    await prune_limits(services)

    assert list(await session.exec(select(Install.id))) == [recent_id]
