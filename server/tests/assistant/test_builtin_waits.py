from datetime import datetime

import pytest

from orlio.catalog.models import ParkId


@pytest.mark.parametrize("value", ["closed", "down", "refurbishment", "unknown", None])
async def test_ride_without_a_posted_wait_is_excluded_from_shortest_waits(
    ask_question, set_waits, value
):
    await set_waits({"Mad Tea Party": value or "operating", "Haunted Mansion": 25})

    reply = await ask_question("Shortest waits now")

    assert reply.card_names == ["Haunted Mansion"]


@pytest.mark.parametrize("name", ["Swiss Family Treehouse", "A ride that the catalog lacks"])
async def test_walk_through_or_unlisted_ride_is_not_the_shortest_ride(
    ask_question, set_waits, name
):
    await set_waits({name: 0, "Haunted Mansion": 25})

    reply = await ask_question("Shortest waits now", partyAges=[5])

    assert reply.card_names == ["Haunted Mansion"]


async def test_shortest_waits_lead_with_one_recommendation_in_park_time(ask_question, set_waits):
    await set_waits(
        {"Jungle Cruise": 40, "Mad Tea Party": 5, "Haunted Mansion": 25, "Astro Orbiter": 45}
    )

    reply = await ask_question("Shortest waits now")

    assert reply.text == (
        "Mad Tea Party has the shortest line right now. The wait is 5 min as of 14:05. "
        "Other options: Haunted Mansion and Jungle Cruise."
    )


async def test_shortest_waits_leave_out_a_ride_that_a_child_may_not_clear(ask_question, set_waits):
    await set_waits({"Space Mountain": 5, "Haunted Mansion": 25})

    reply = await ask_question("Shortest waits now", partyAges=[38, 5])

    assert reply.card_names == ["Haunted Mansion"]


async def test_operating_ride_without_a_wait_is_said_to_be_open(ask_question, set_waits):
    await set_waits({"Space Mountain": "operating"})

    reply = await ask_question("Space Mountain wait?")

    assert reply.text == "Space Mountain is open, with no wait posted."


async def test_ride_that_is_down_gets_an_open_alternative(ask_question, set_waits):
    await set_waits({"Space Mountain": "down", "Haunted Mansion": 25})

    reply = await ask_question("Space Mountain wait?")

    assert reply.text.startswith("Space Mountain is temporarily down.")
    assert reply.card_names == ["Haunted Mansion"]


async def test_stale_waits_are_said_to_be_unavailable_and_have_no_stamp(
    ask_question, set_waits, clock
):
    await set_waits({"Space Mountain": 55})
    clock.advance(minutes=16)

    reply = await ask_question("Space Mountain wait?")

    assert reply.text.startswith("I can’t get live wait times right now")
    assert (reply.start["waitsAsOf"], reply.start["areWaitsUnavailable"]) == (None, True)
    assert reply.cards[0]["waitMinutes"] is None


async def test_announced_closure_is_not_offered_without_waits(ask_question, clock):
    clock.set(datetime.fromisoformat("2027-01-20T19:00Z"))

    reply = await ask_question("Which rides get you soaked?", parkId="islands-of-adventure")

    assert reply.card_names == ["Dudley Do-Right's Ripsaw Falls"]


async def test_closed_park_says_when_it_opens_and_offers_no_cards(
    ask_question, set_waits, set_hours, clock
):
    await set_hours("2027-01-12", "09:00", "19:00")
    await set_hours("2027-01-13", "08:00", "22:00")
    clock.set(datetime.fromisoformat("2027-01-13T01:00Z"))
    await set_waits({"Space Mountain": 55})

    reply = await ask_question("Shortest waits now")

    assert reply.text.startswith("Magic Kingdom is closed right now. It opens tomorrow at 08:00.")
    assert (reply.cards, reply.start["waitsAsOf"]) == ([], None)


async def test_ride_of_another_park_is_answered_from_that_park(ask_question, set_waits):
    await set_waits({"Test Track": 65}, ParkId.EPCOT)

    reply = await ask_question("Test Track wait?")

    assert reply.text == "The wait for Test Track is 65 min as of 14:05. Test Track is at EPCOT."


async def test_retired_ride_is_said_to_be_closed_for_good(ask_question):
    reply = await ask_question("Splash Mountain wait?")

    assert reply.text == (
        "Splash Mountain at Magic Kingdom has closed for good. "
        "Tiana's Bayou Adventure has taken its place."
    )


async def test_unknown_ride_is_said_to_be_unknown(ask_question):
    reply = await ask_question("Wait for Cheetah Hunt?")

    assert reply.text.startswith("I can’t tell which ride you mean.")


async def test_closed_rides_are_listed(ask_question, set_waits):
    await set_waits({"Space Mountain": "down", "Haunted Mansion": 25})

    reply = await ask_question("Which rides are closed?")

    assert reply.text == "Not running right now: Space Mountain."


async def test_next_ride_prefers_a_popular_ride_that_is_quieter_than_usual(ask_question, set_waits):
    await set_waits(
        {"Prince Charming Regal Carrousel": 5, "Peter Pan's Flight": 15, "Jungle Cruise": 70}
    )

    reply = await ask_question("What next?")

    assert reply.card_names[0] == "Peter Pan's Flight"


async def test_next_ride_is_not_the_one_just_ridden(ask_question, set_waits):
    await set_waits({"Peter Pan's Flight": 5, "Haunted Mansion": 25})

    reply = await ask_question("Just got off Peter Pan, what next?")

    assert reply.card_names == ["Haunted Mansion"]


async def test_next_ride_is_the_first_open_stop_of_the_plan(ask_question, set_waits):
    await set_waits({"Space Mountain": "down", "Jungle Cruise": 40, "Peter Pan's Flight": 5})
    stops = [
        {"title": "Space Mountain", "attractionId": "magic-kingdom--space-mountain"},
        {"title": "Jungle Cruise", "attractionId": "magic-kingdom--jungle-cruise"},
    ]

    reply = await ask_question("What next?", remainingStops=stops)

    assert reply.text == (
        "Space Mountain is on your plan, but it isn’t running right now. "
        "Next on your plan: Jungle Cruise. The wait is 40 min as of 14:05."
    )


async def test_typed_stop_of_the_plan_is_quoted_as_text(ask_question, set_waits):
    await set_waits({"Jungle Cruise": 40})

    reply = await ask_question(
        "What next?", remainingStops=[{"title": "Meet {Ana}", "time": "15:30"}]
    )

    assert reply.text == "Next on your plan, at 15:30: Meet {Ana}."


async def test_ride_last_seen_closed_is_not_offered_without_waits(ask_question):
    reply = await ask_question("Which rides get you soaked?", parkId="seaworld")

    assert reply.card_names == ["Journey to Atlantis"]


async def test_comparison_leads_with_the_shorter_line(ask_question, set_waits):
    await set_waits({"Space Mountain": 55, "Haunted Mansion": 25})

    reply = await ask_question("Space Mountain or Haunted Mansion, which wait is better?")

    assert reply.text.startswith("Haunted Mansion has the shorter line.")


async def test_question_about_crowds_gets_the_average_and_the_longest_wait(ask_question, set_waits):
    await set_waits({"Space Mountain": 55, "Haunted Mansion": 25})

    reply = await ask_question("How busy is the park?")

    assert reply.text.startswith(
        "Waits average 40 min, and the longest is 55 min at Space Mountain."
    )


async def test_next_ride_is_outside_the_land_that_the_party_has_finished(ask_question, set_waits):
    await set_waits({"Astro Orbiter": 5, "Haunted Mansion": 40})

    reply = await ask_question("We are done with Tomorrowland, what next?")

    assert reply.card_names == ["Haunted Mansion"]


async def test_request_for_thrills_gets_an_intense_ride_over_a_moderate_one(
    ask_question, set_waits
):
    await set_waits({"Penguin Trek": 5, "Mako": 45}, ParkId.SEAWORLD)

    reply = await ask_question("Which extreme ride next?", parkId=ParkId.SEAWORLD)

    assert reply.card_names == ["Mako"]


async def test_adults_get_a_coaster_before_a_ride_for_young_children(ask_question, set_waits):
    await set_waits({"Elmo's Choo Choo Train": 5, "Mako": 45}, ParkId.SEAWORLD)

    reply = await ask_question("What next?", parkId=ParkId.SEAWORLD, partyAges=[20, 21])

    assert reply.card_names[0] == "Mako"
