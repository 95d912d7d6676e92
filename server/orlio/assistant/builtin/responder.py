"""Chooses the answer for a question's intent."""

from datetime import date

from orlio.assistant.builtin.answer import Answer
from orlio.assistant.builtin.attractions import (
    answer_retired_attraction,
    answer_ride_suitability,
    answer_ride_wait,
)
from orlio.assistant.builtin.dining import answer_dining
from orlio.assistant.builtin.logistics import add_tips, answer_logistics, list_topics
from orlio.assistant.builtin.next_ride import answer_next_ride
from orlio.assistant.builtin.recommendations import (
    answer_rides_for_riders,
    answer_shortest_waits,
    answer_unnamed_ride_wait,
)
from orlio.assistant.builtin.schedule import answer_park_hours, answer_show_times
from orlio.assistant.builtin.translator import Translator, load_templates
from orlio.assistant.builtin.weather import answer_weather
from orlio.assistant.facts import Facts
from orlio.assistant.parsing.cues import FUNCTION_CUES, Cue
from orlio.assistant.parsing.question import Question, parse_question
from orlio.assistant.parsing.scanner import LANGUAGES
from orlio.assistant.schemas import Intent, Language
from orlio.catalog.tips import load_tips

_ANSWER_BY_INTENT = {
    Intent.SHORTEST_WAITS: answer_shortest_waits,
    Intent.RIDE_WAIT: answer_unnamed_ride_wait,
    Intent.NEXT_RIDE: answer_next_ride,
    Intent.RIDES_FOR_AGE: answer_rides_for_riders,
    Intent.HEIGHT_REQUIREMENT: answer_rides_for_riders,
    Intent.DINING: answer_dining,
    Intent.PARK_HOURS: answer_park_hours,
    Intent.SHOW_TIMES: answer_show_times,
    Intent.RAIN_OR_HEAT: answer_weather,
    Intent.LOGISTICS: answer_logistics,
}
_NAMED_ANSWER_BY_INTENT = {
    **_ANSWER_BY_INTENT,
    Intent.RIDE_WAIT: answer_ride_wait,
    Intent.RIDES_FOR_AGE: answer_ride_suitability,
    Intent.HEIGHT_REQUIREMENT: answer_ride_suitability,
}


def _answer_out_of_scope(answer: Answer, question: Question) -> None:
    is_small_talk = (
        question.cues <= {*FUNCTION_CUES, Cue.GREETING} and not question.unknown_word_count
    )
    if is_small_talk and question.has_cue(Cue.THANKS):
        answer.add_sentence("thanks")
        return
    answer.add_sentence(
        "greeting" if is_small_talk and question.has_cue(Cue.GREETING) else "out_of_scope"
    )
    answer.add_sentence("capabilities")


def _answer_without_park(answer: Answer, question: Question) -> None:
    add_tips(answer, list_topics(question), park=None)
    answer.add_sentence("choose_park")


def compose_answer(question: Question, language: Language, facts: Facts | None) -> Answer:
    """Answer from templates. `facts` is None when neither the request nor the text has a park."""
    answer = Answer(Translator(language))
    if question.has_cue(Cue.ALLERGY) and not question.has_cue(Cue.FIRST_AID):
        answer.add_notice("allergy")
        answer.start_paragraph()
    retired_attraction = question.subjects.retired_attraction
    is_general = question.intent in (Intent.OUT_OF_SCOPE, Intent.NEXT_RIDE, Intent.RIDES_FOR_AGE)
    if is_general and question.has_cue(Cue.PARK_CHOICE) and not question.subjects.has_attraction:
        answer.add_sentence("park_choice")
    elif question.intent is Intent.OUT_OF_SCOPE:
        _answer_out_of_scope(answer, question)
    elif facts is None:
        _answer_without_park(answer, question)
    elif retired_attraction and not facts.named_states and question.intent is not Intent.DINING:
        answer_retired_attraction(answer, facts, retired_attraction)
    elif facts.named_states:
        _NAMED_ANSWER_BY_INTENT[question.intent](answer, facts)
    else:
        _ANSWER_BY_INTENT[question.intent](answer, facts)
    return answer


def preload_languages() -> None:
    """Fill the caches of every language, so that the first question does not wait for them."""
    for language in LANGUAGES:
        parse_question("?", language, park_id=None)
        load_templates(language)
        load_tips(language)
        Translator(language).format_day(date.max, today=date.min)
