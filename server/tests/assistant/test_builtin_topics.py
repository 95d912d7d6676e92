from datetime import datetime

import pytest


@pytest.mark.parametrize(
    "question", ["Where can we eat with a peanut allergy?", "Can I bring food for my celiac son?"]
)
async def test_allergy_is_sent_to_the_staff(ask_question, question):
    reply = await ask_question(question)

    assert reply.text.startswith("I can’t tell which food is safe")
    assert "Tell the restaurant’s staff before you order" in reply.text


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("Where can we get pizza?", "Try Pinocchio Village Haus"),
        ("Where to eat in Tomorrowland?", "Try Cosmic Ray's Starlight Café"),
        ("Lunch with princesses?", "Try Cinderella's Royal Table"),
        ("Any sushi?", "I don’t know of a place for that at Magic Kingdom."),
    ],
)
async def test_restaurant_matches_the_question(ask_question, question, expected):
    reply = await ask_question(question)

    assert reply.text.startswith(expected)


@pytest.mark.parametrize(
    ("question", "expected"),
    [
        ("When does the park close?", "Magic Kingdom is open today from 09:00 to 21:00."),
        ("When does it open tomorrow?", "Magic Kingdom is open tomorrow from 08:00 to 22:00."),
        ("Park hours on Saturday?", "I don’t know when Magic Kingdom is open on Sat, Jan 16."),
    ],
)
async def test_hours_are_those_of_the_asked_day_in_orlando(
    ask_question, set_hours, clock, question, expected
):
    await set_hours("2027-01-12", "09:00", "21:00")
    await set_hours("2027-01-13", "08:00", "22:00")
    clock.set(datetime.fromisoformat("2027-01-13T01:00Z"))

    reply = await ask_question(question)

    assert reply.text.startswith(expected)


async def test_fireworks_are_found_without_their_name(ask_question, set_waits):
    await set_waits({"Happily Ever After": [datetime.fromisoformat("2027-01-13T01:00Z")]})

    reply = await ask_question("When are the fireworks?")

    assert reply.text == "Happily Ever After starts at 20:00."


async def test_show_without_times_says_so(ask_question):
    reply = await ask_question("When is Fantasmic?", parkId="hollywood-studios")

    assert reply.text == "I have no upcoming times today for Fantasmic! Check the park’s own app."


async def test_rain_gets_indoor_rides_and_the_storm_tip(ask_question, set_waits):
    await set_waits({"Dumbo the Flying Elephant": 5, "Haunted Mansion": 25})

    reply = await ask_question("It's raining")

    assert reply.card_names == ["Haunted Mansion"]
    assert "If you hear thunder, go inside" in reply.text


@pytest.mark.parametrize(
    ("park_id", "expected"), [("epcot", "Rider Switch"), ("islands-of-adventure", "Child Swap")]
)
async def test_tip_is_that_of_the_resort(ask_question, park_id, expected):
    reply = await ask_question("Can we take turns with the baby?", parkId=park_id)

    assert expected in reply.text


@pytest.mark.parametrize(
    "question", ["I can't find my son", "My wife fainted", "She is dizzy from the heat"]
)
async def test_emergency_names_911_even_without_a_park(ask_question, question):
    reply = await ask_question(question, parkId=None)

    assert "911" in reply.text


async def test_question_without_a_park_asks_for_one(ask_question):
    reply = await ask_question("Shortest waits now", parkId=None)

    assert reply.text.startswith("Choose your park")


async def test_question_outside_the_scope_is_declined(ask_question):
    reply = await ask_question("Who won the football game?")

    assert reply.text.startswith("I can’t answer that one.")
    assert reply.cards == []


async def test_choice_between_parks_is_sent_to_the_planner(ask_question):
    reply = await ask_question("We have 5 days, which parks should we visit?")

    assert "“Plan across parks”" in reply.text


@pytest.mark.parametrize(
    ("language", "question"),
    [
        ("en", "a snack without egg"),
        ("es", "no puede comer huevo, que hay"),
        ("de", "mein sohn darf keine milch, wo essen"),
        ("it", "dolci senza latte"),
        ("ja", "卵抜きのランチ"),
    ],
)
async def test_excluded_ingredient_gets_the_allergy_notice(ask_question, language, question):
    reply = await ask_question(question, language=language)

    assert "911" in reply.text


@pytest.mark.parametrize(
    ("language", "question"),
    [("fr", "mon fils s etouffe"), ("de", "mein mann ist umgekippt"), ("ja", "息子が息ができない")],
)
async def test_described_symptom_gets_the_emergency_number(ask_question, language, question):
    reply = await ask_question(question, language=language)

    assert "911" in reply.text


async def test_item_that_a_child_lost_gets_the_lost_property_tip(ask_question):
    reply = await ask_question("My son lost his hat")

    assert "Guest Services" in reply.text


async def test_seasonal_fireworks_without_show_times_are_not_named(ask_question):
    reply = await ask_question("When are the fireworks?", parkId="epcot")

    assert reply.card_names == ["Luminous The Symphony of Us"]
