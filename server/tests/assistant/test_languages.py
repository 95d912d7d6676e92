from datetime import UTC, datetime
from string import Formatter

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from benchmarks.assistant.cases import BUNDLED_PATHS, read_cases
from orlio.assistant.builtin.responder import compose_answer
from orlio.assistant.builtin.translator import load_templates
from orlio.assistant.eligibility import Eligibility
from orlio.assistant.facts import build_facts, select_park
from orlio.assistant.parsing.question import parse_question
from orlio.assistant.parsing.scanner import LANGUAGES
from orlio.assistant.schemas import AssistantRequest
from orlio.catalog.models import ParkId
from orlio.catalog.service import get_park, list_attractions
from orlio.catalog.tips import Topic, get_tip, load_tips
from orlio.waits.schemas import AttractionWait, ParkStatus, ParkWaits, WaitStatus

NOW = datetime(2027, 1, 12, 19, 5, tzinfo=UTC)
QUESTIONS = [case.question for path in BUNDLED_PATHS for case in read_cases(path)]


def list_placeholders(language):
    return {
        key: {name for _, name, _, _ in Formatter().parse(template) if name}
        for key, template in load_templates(language).items()
    }


@pytest.mark.parametrize("language", LANGUAGES)
def test_templates_have_the_keys_and_placeholders_of_english(language):
    assert list_placeholders(language) == list_placeholders("en")


@pytest.mark.parametrize("language", LANGUAGES)
def test_tips_have_the_scopes_of_english(language):
    def list_scopes(tips):
        return {topic: set(texts) for topic, texts in tips.items()}

    assert list_scopes(load_tips(language)) == list_scopes(load_tips("en"))


@pytest.mark.parametrize("park_id", ParkId)
def test_every_topic_has_a_tip_for_the_park(park_id):
    assert [topic for topic in Topic if not get_tip(topic, get_park(park_id), "en")] == []


def create_random_waits(park_id, random):
    waits = ParkWaits(park_id=park_id, park_status=random.choice(list(ParkStatus)))
    if random.random() < 0.7:
        waits.as_of = NOW
        for attraction in list_attractions(park_id):
            status = random.choice([*WaitStatus, *[WaitStatus.OPERATING] * 4])
            minutes = random.choice([None, 0, 45]) if status is WaitStatus.OPERATING else None
            waits.waits.append(
                AttractionWait(
                    attraction_id=attraction.id,
                    name=attraction.name,
                    status=status,
                    wait_minutes=minutes,
                )
            )
    return waits


@st.composite
def draw_answer(draw):
    request = AssistantRequest(
        park_id=draw(st.sampled_from(ParkId)),
        language=draw(st.sampled_from(LANGUAGES)),
        party_ages=draw(st.lists(st.integers(0, 20), max_size=5)),
        question=" ".join(draw(st.lists(st.sampled_from(QUESTIONS), min_size=1, max_size=3))),
    )
    question = parse_question(request.question, request.language, request.park_id)
    random = draw(st.randoms(use_true_random=True))
    waits = create_random_waits(select_park(question, request.park_id), random)
    facts = build_facts(request, question, waits, [], NOW)
    return facts, compose_answer(question, request.language, facts)


@settings(max_examples=500)
@given(draw_answer())
def test_any_question_gets_a_text_within_the_length_limit(facts_and_answer):
    _, answer = facts_and_answer

    assert 0 < len(answer.render_text()) <= 2_000


@settings(max_examples=500)
@given(draw_answer())
def test_no_answer_offers_a_closed_or_too_tall_ride(facts_and_answer):
    _, answer = facts_and_answer

    assert all(state.is_available for state in answer.cards)
    assert all(state.eligibility <= Eligibility.MEASURE_FIRST for state in answer.cards)
