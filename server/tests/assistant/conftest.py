from datetime import datetime

import pytest

from dev.assistant_reply import AssistantReply
from orlio.catalog.models import ParkId
from orlio.catalog.service import list_attractions
from orlio.waits.models import ParkDay
from orlio.waits.schemas import AttractionWait, WaitStatus
from orlio.waits.service import store_waits


@pytest.fixture
def ask_question(client):
    async def post_question(question, **overrides):
        body = {"parkId": "magic-kingdom", "language": "en", "partyAges": [], "question": question}
        response = await client.post("/assistant", json=body | overrides)
        assert response.status_code == 200, response.text
        return AssistantReply.from_body(response.text)

    return post_question


@pytest.fixture
def set_waits(services):
    """Store a park's waits. A value is a wait in minutes, a status, or a list of show times."""

    async def store_rows(value_by_name, park_id=ParkId.MAGIC_KINGDOM, is_sample=False):
        id_by_name = {row.name: row.id for row in list_attractions(park_id)}
        waits = [
            AttractionWait(
                attraction_id=id_by_name.get(name, "feed--unlisted"),
                name=name,
                status=value if isinstance(value, str) else WaitStatus.OPERATING,
                wait_minutes=value if isinstance(value, int) else None,
                show_times=value if isinstance(value, list) else [],
            )
            for name, value in value_by_name.items()
        ]
        async with services.session_factory.begin() as session:
            await store_waits(session, park_id, waits, services.clock.now(), is_sample=is_sample)

    return store_rows


@pytest.fixture
def set_hours(services):
    async def store_day(date, opens, closes, park_id=ParkId.MAGIC_KINGDOM):
        opens_at = datetime.fromisoformat(f"{date}T{opens}-05:00")
        closes_at = datetime.fromisoformat(f"{date}T{closes}-05:00")
        day = ParkDay(
            park_id=park_id,
            date=opens_at.date(),
            opens_at=opens_at,
            closes_at=closes_at,
            is_sample=False,
        )
        async with services.session_factory.begin() as session:
            session.add(day)

    return store_day
