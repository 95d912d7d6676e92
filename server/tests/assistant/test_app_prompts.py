"""The app sends its quick prompts as ordinary questions, so each one has to be understood."""

import json
from pathlib import Path

import pytest

from orlio.assistant.parsing.question import parse_question
from orlio.assistant.parsing.scanner import LANGUAGES
from orlio.assistant.schemas import Turn
from orlio.catalog.models import ParkId
from orlio.catalog.service import list_attractions

LOCALE_DIRECTORY = Path(__file__).parents[3] / "src" / "i18n" / "locales"
INTENT_BY_PROMPT = {
    "waits": "shortest_waits",
    "age": "rides_for_age",
    "dining": "dining",
    "indoor": "rain_or_heat",
    "next": "next_ride",
    "shows": "show_times",
}


def read_prompts(language):
    prompts = json.loads((LOCALE_DIRECTORY / language / "assistant.json").read_text("utf-8"))[
        "prompts"
    ]
    return {
        name: (prompts[name].get("text") or prompts[name]["text_other"]).replace("{{count}}", "5")
        for name in INTENT_BY_PROMPT
    }


@pytest.mark.parametrize("previous", ["Tron 44 in?", "Tron?"])
@pytest.mark.parametrize("language", LANGUAGES)
def test_quick_prompt_keeps_its_meaning_after_a_question_about_a_ride(language, previous):
    history = [Turn(role="user", text=previous)]

    questions = {
        name: parse_question(text, language, ParkId.MAGIC_KINGDOM, history)
        for name, text in read_prompts(language).items()
    }

    assert {name: question.intent for name, question in questions.items()} == INTENT_BY_PROMPT
    assert [name for name, question in questions.items() if question.subjects.attractions] == []


@pytest.mark.parametrize("park_id", ParkId)
@pytest.mark.parametrize("language", LANGUAGES)
def test_every_attraction_is_found_by_its_own_name(language, park_id):
    attractions = list_attractions(park_id)

    found = [
        parse_question(row.name, language, park_id).subjects.attractions for row in attractions
    ]

    assert found == [(attraction,) for attraction in attractions]
