import pytest

from orlio.catalog.models import ParkId

WAITS = {
    "Seven Dwarfs Mine Train": 45,
    "Space Mountain": 10,
    "TRON Lightcycle / Run": 5,
    "Dumbo the Flying Elephant": 15,
}


@pytest.fixture(autouse=True)
async def store_waits(set_waits):
    await set_waits(WAITS)


async def test_limit_is_stated_in_centimetres_and_inches(ask_question):
    reply = await ask_question("How tall for Space Mountain?")

    assert reply.text == "The minimum height for Space Mountain is 112 cm (44 in)."


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Can she ride Space Mountain at 1m12?", "For a height of 112 cm (44 in), that’s fine."),
        (
            "Can she ride Space Mountain at 1m11?",
            "For a height of 111 cm (43 in), riding isn’t allowed.",
        ),
        ("Can a 5 year old ride Space Mountain?", "so measure first."),
        ("Can a 3 year old ride Space Mountain?", "almost certainly out of reach."),
    ],
)
async def test_rider_in_the_question_gets_a_verdict(ask_question, question, expected):
    reply = await ask_question(question)

    assert expected in reply.text


async def test_ride_that_the_child_is_too_short_for_gets_no_card(ask_question):
    reply = await ask_question("Can a 3 year old ride Space Mountain?")

    assert reply.card_names == ["Dumbo the Flying Elephant"]


async def test_age_alone_recommends_sure_rides_and_marks_borderline_ones(ask_question):
    reply = await ask_question("Rides for age 5")

    assert {card["name"]: card["isMeasurementNeeded"] for card in reply.cards} == {
        "Dumbo the Flying Elephant": False,
        "Seven Dwarfs Mine Train": False,
        "Space Mountain": True,
    }
    assert "Measure first for Space Mountain (from 112 cm / 44 in)." in reply.text


async def test_stored_height_of_the_child_replaces_the_percentiles(ask_question):
    reply = await ask_question("Rides for age 5", partyAges=[38, 5], partyHeightsCm=[None, 95])

    assert reply.card_names == ["Dumbo the Flying Elephant"]


async def test_child_of_unknown_age_gets_only_rides_without_a_minimum_as_sure(ask_question):
    reply = await ask_question("What can my daughter ride?")

    assert reply.card_names == ["Dumbo the Flying Elephant"]


async def test_wait_answer_warns_when_a_child_is_too_short(ask_question):
    reply = await ask_question("Tron wait?", partyAges=[4, 35])

    assert "The minimum height for TRON Lightcycle / Run is 122 cm (48 in)." in reply.text


async def test_stop_of_the_plan_that_a_child_is_too_short_for_is_skipped(ask_question):
    stops = [{"title": "TRON", "attractionId": "magic-kingdom--tron-lightcycle-run"}]

    reply = await ask_question("What next?", partyAges=[4, 35], remainingStops=stops)

    assert "not everyone meets its height limit" in reply.text
    assert "TRON Lightcycle / Run" not in reply.card_names


async def test_ride_with_two_versions_states_both_limits(ask_question):
    reply = await ask_question("Mission Space height?", parkId=ParkId.EPCOT)

    assert "102 cm (40 in)" in reply.text
    assert "112 cm (44 in)" in reply.text


async def test_offer_of_a_ride_with_two_versions_states_the_higher_limit(ask_question, set_waits):
    await set_waits({"Mission: SPACE": 5}, ParkId.EPCOT)

    reply = await ask_question("Rides for age 6", parkId=ParkId.EPCOT)

    assert (
        "Mission: SPACE has two versions, and the intense one needs 112 cm (44 in)." in reply.text
    )


async def test_request_for_a_type_of_ride_that_the_party_cannot_ride_is_said_to_be_unmet(
    ask_question,
):
    reply = await ask_question("Best roller coaster?", partyAges=[2, 35])

    assert reply.text.startswith("No open ride of that kind is sure to suit everyone")


async def test_follow_up_with_a_bare_age_asks_the_same_about_another_child(ask_question):
    history = [{"role": "user", "text": "minha filha de 4 anos pode ir na Space Mountain?"}]

    reply = await ask_question("e o de 9?", language="pt", history=history)

    assert "Space Mountain é 112 cm (44 polegadas). Para uma criança de 9 anos" in reply.text


async def test_timid_child_is_told_which_rides_are_dark(ask_question):
    reply = await ask_question("My 4 year old is afraid of the dark, what should we avoid?")

    assert "Haunted Mansion" in reply.text.split("dark or scary scenes:")[1]


async def test_wait_answer_has_no_card_when_a_child_is_too_short(ask_question):
    reply = await ask_question("Tron wait?", partyAges=[4, 35])

    assert reply.card_names == []


async def test_height_that_is_implausible_for_the_age_belongs_to_a_second_child(ask_question):
    reply = await ask_question("Can my 4 year old and my 130 cm son ride Tron?")

    assert "For a child of 4, that’s almost certainly out of reach." in reply.text
