import asyncio
from dataclasses import replace
from datetime import datetime
from uuid import uuid4

import pytest

from orlio.catalog.models import ParkId
from orlio.errors import ApiError

BODY = {"parkId": "magic-kingdom", "language": "en", "partyAges": [5], "question": "Where to eat?"}


async def use_messages(client, count):
    return await asyncio.gather(*(client.post("/assistant", json=BODY) for _ in range(count)))


async def test_answer_streams_the_events_of_the_contract(ask_question, set_waits):
    await set_waits({"Space Mountain": 55})

    reply = await ask_question("How long is the wait for Space Mountain?")

    assert reply.event_names == ["start", "delta", "attractions", "done"]
    assert reply.start == {
        "responder": "builtin",
        "intent": "ride_wait",
        "waitsAsOf": "2027-01-12T19:05:00Z",
        "areWaitsUnavailable": False,
        "attribution": {"text": "Powered by ThemeParks.wiki", "url": "https://themeparks.wiki"},
        "isSample": False,
        "remainingMessageCount": 59,
    }
    assert reply.cards == [
        {
            "attractionId": "magic-kingdom--space-mountain",
            "parkId": "magic-kingdom",
            "name": "Space Mountain",
            "category": "coaster",
            "status": "operating",
            "waitMinutes": 55,
            "minHeightInches": 44,
            "minHeightCm": 112,
            "isMeasurementNeeded": False,
        }
    ]


async def test_japanese_question_about_a_4_year_old_gets_a_stamped_japanese_reply(
    ask_question, set_waits
):
    await set_waits({"Dumbo the Flying Elephant": 15})

    reply = await ask_question("４歳の子が乗れるアトラクションは？", language="ja")

    assert reply.text == (
        "4歳のお子さまには、まずDumbo the Flying Elephantがおすすめです。"
        "待ち時間は15分です（14:05時点）。"
    )
    assert reply.start["waitsAsOf"] == "2027-01-12T19:05:00Z"


async def test_answer_that_uses_no_waits_has_no_stamp(ask_question, set_waits):
    await set_waits({"Space Mountain": 55})

    reply = await ask_question("Where can I rent a stroller?")

    assert (reply.start["waitsAsOf"], reply.start["attribution"]) == (None, None)


class TestInDevelopment:
    @pytest.fixture
    def services(self, services):
        return replace(services, is_sample_data_allowed=True)

    async def test_answer_from_a_stand_in_feed_is_marked_as_a_sample(self, ask_question, set_waits):
        await set_waits({"Space Mountain": 55}, is_sample=True)

        reply = await ask_question("Shortest waits now")

        assert reply.start["isSample"] is True


@pytest.mark.parametrize(
    "overrides",
    [
        {"question": ""},
        {"question": " \n "},
        {"question": "a" * 2_001},
        {"language": "nl"},
        {"parkId": "disneyland"},
        {"partyAges": [-1]},
        {"partyHeightsCm": [110, 120]},
        {"history": [{"role": "user", "text": "Hi"}] * 11},
        {"history": [{"role": "system", "text": "Hi"}]},
        {"remainingStops": [{"title": "Lunch"}] * 41},
        {"remainingStops": [{"title": "Lunch", "time": "25:00"}]},
    ],
    ids=lambda overrides: str(overrides)[:40],
)
async def test_invalid_request_is_rejected(client, overrides):
    response = await client.post("/assistant", json=BODY | overrides)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_longest_question_with_the_longest_history_is_answered(ask_question):
    history = [{"role": role, "text": "待" * 2_000} for role in ["user", "assistant"] * 5]

    reply = await ask_question("待" * 2_000, language="ja", history=history)

    assert reply.event_names[-1] == "done"


async def test_exactly_60_of_70_simultaneous_messages_are_answered(client):
    responses = await use_messages(client, 70)

    assert sorted(response.status_code for response in responses) == [200] * 60 + [429] * 10


async def test_daily_limit_names_the_next_midnight_in_orlando(client):
    await use_messages(client, 60)

    response = await client.post("/assistant", json=BODY)

    assert response.json()["code"] == "daily_limit_reached"
    assert response.json()["resetsAt"] == "2027-01-13T05:00:00Z"


@pytest.mark.parametrize(
    ("time", "expected"), [("2027-01-13T01:00Z", 58), ("2027-01-13T05:00Z", 59)]
)
async def test_count_resets_at_midnight_in_orlando(ask_question, clock, time, expected):
    await ask_question("Where to eat?")
    clock.set(datetime.fromisoformat(time))

    reply = await ask_question("Where to eat?")

    assert reply.start["remainingMessageCount"] == expected


async def test_each_install_has_its_own_limit(client):
    await use_messages(client, 60)

    response = await client.post("/assistant", json=BODY, headers={"X-Install-Id": str(uuid4())})

    assert response.status_code == 200


async def test_request_that_fails_on_the_server_is_not_counted(
    ask_question, client, services, monkeypatch
):
    async def fail_to_get_waits(_park_id: ParkId):
        raise ApiError(503, "service_unavailable", "The waits could not be loaded.")

    with monkeypatch.context() as patch:
        patch.setattr(services.wait_cache, "get_waits", fail_to_get_waits)
        failure = await client.post("/assistant", json=BODY)

    reply = await ask_question("Where to eat?")

    assert (failure.status_code, reply.start["remainingMessageCount"]) == (503, 59)
