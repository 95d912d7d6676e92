import pytest

from orlio.assistant.parsing.question import parse_question
from orlio.assistant.schemas import Turn
from orlio.catalog.models import ParkId


def parse_text(text, language="en", park_id="magic-kingdom", previous=None):
    history = [Turn(role="user", text=previous)] if previous else []
    return parse_question(text, language, ParkId(park_id), history)


def list_names(question):
    return [attraction.name for attraction in question.subjects.attractions]


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "anything with no line?", "shortest_waits"),
        ("es", "cuanta fila hay en dumbo", "ride_wait"),
        ("pt", "e agora, pra onde vamos", "next_ride"),
        ("fr", "des manèges pour un enfant de 4 ans", "rides_for_age"),
        ("de", "mindestgroesse space mountain", "height_requirement"),
        ("it", "dove si mangia", "dining"),
        ("ja", "何時に閉まりますか", "park_hours"),
        ("en", "when are the fireworks", "show_times"),
        ("es", "esta lloviendo", "rain_or_heat"),
        ("de", "wo gibt es Schließfächer", "logistics"),
        ("fr", "raconte moi une blague", "out_of_scope"),
    ],
)
def test_intent_is_recognized(language, text, expected):
    assert parse_text(text, language).intent == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("where can I get a hot dog", "dining"),
        ("which water rides are there", "rain_or_heat"),
        ("how does lightning lane work", "logistics"),
        ("show me the shortest waits", "shortest_waits"),
    ],
)
def test_longest_phrase_decides(text, expected):
    assert parse_text(text).intent == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("what should we ride before lunch", "next_ride"),
        ("one more ride before the fireworks", "next_ride"),
        ("tron is down, where should we go", "next_ride"),
        ("we came by bus, which line is shortest", "shortest_waits"),
        ("how long is tron without lightning lane", "ride_wait"),
    ],
)
def test_background_does_not_decide_the_intent(text, expected):
    assert parse_text(text).intent == expected


def test_misspelled_cue_is_corrected():
    assert parse_text("any good resturaunts").intent == "dining"


def test_question_in_another_language_than_the_request_is_understood():
    assert parse_text("donde podemos comer", language="ja").intent == "dining"


@pytest.mark.parametrize(
    ("language", "text", "expected"),
    [
        ("en", "7dmt wait", "Seven Dwarfs Mine Train"),
        ("en", "space montain wait", "Space Mountain"),
        ("en", "peterpan wait", "Peter Pan's Flight"),
        ("en", "donky kong wait", "Mine-Cart Madness"),
        ("pt", "fila da mansao assombrada", "Haunted Mansion"),
        ("de", "wartezeit zwergenzug", "Seven Dwarfs Mine Train"),
        ("ja", "ビッグサンダーマウンテン何分", "Big Thunder Mountain Railroad"),
        ("ja", "ｽﾍﾟｰｽﾏｳﾝﾃﾝ何分", "Space Mountain"),
        ("ja", "ほーんてっどまんしょん何分", "Haunted Mansion"),
    ],
)
def test_ride_is_recognized_as_visitors_write_it(language, text, expected):
    assert list_names(parse_text(text, language)) == [expected]


@pytest.mark.parametrize(
    ("park_id", "expected"),
    [
        ("universal-studios", "Harry Potter and the Escape from Gringotts"),
        ("islands-of-adventure", "Harry Potter and the Forbidden Journey"),
        ("epic-universe", "Harry Potter and the Battle at the Ministry"),
    ],
)
def test_shared_nickname_means_the_ride_of_the_current_park(park_id, expected):
    assert list_names(parse_text("harry potter wait", park_id=park_id)) == [expected]


def test_theme_yields_to_a_specific_name():
    question = parse_text("star wars falcon wait", park_id="hollywood-studios")

    assert list_names(question) == ["Millennium Falcon: Smugglers Run"]


def test_disliked_ride_is_not_the_subject():
    assert list_names(parse_text("my son hates tron, what can he ride")) == []


def test_follow_up_with_a_name_keeps_the_intent():
    question = parse_text("and tron?", previous="how tall for space mountain")

    assert (question.intent, list_names(question)) == (
        "height_requirement",
        ["TRON Lightcycle / Run"],
    )


@pytest.mark.parametrize("text", ["is it scary?", "he's 110 cm"])
def test_follow_up_without_a_name_keeps_the_ride(text):
    assert list_names(parse_text(text, previous="how tall for space mountain")) == [
        "Space Mountain"
    ]


@pytest.mark.parametrize("text", ["shortest waits now", "rides for age 5", "is there a short line"])
def test_new_question_does_not_inherit_the_ride(text):
    assert list_names(parse_text(text, previous="how tall for space mountain")) == []


@pytest.mark.parametrize(
    ("language", "text"),
    [("es", "donde no haya tanta cola"), ("it", "dove non c e troppa fila")],
)
def test_negated_wait_asks_for_the_shortest_waits(language, text):
    assert parse_text(text, language).intent == "shortest_waits"


def test_question_about_what_follows_a_ride_asks_for_the_next_ride():
    assert parse_text("depois do tron vou onde", "pt").intent == "next_ride"
