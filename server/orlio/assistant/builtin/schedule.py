"""Answers about park hours, shows and character meets."""

from datetime import date, timedelta

from orlio.assistant.builtin.answer import Answer
from orlio.assistant.builtin.attractions import add_other_park, add_status
from orlio.assistant.builtin.ranking import get_expected_wait
from orlio.assistant.builtin.translator import format_park_time
from orlio.assistant.facts import AttractionState, Facts
from orlio.assistant.parsing.cues import Cue
from orlio.catalog.tips import Topic, get_tip

MAX_SHOWS = 3
MAX_SHOW_TIMES = 4
DAYS_PER_WEEK = 7


def _get_asked_date(facts: Facts) -> date:
    today = facts.now.date()
    if facts.question.has_cue(Cue.TOMORROW):
        return today + timedelta(days=1)
    if facts.question.weekday is None:
        return today
    return today + timedelta(days=(facts.question.weekday - today.weekday()) % DAYS_PER_WEEK)


def answer_park_hours(answer: Answer, facts: Facts) -> None:
    asked_date = _get_asked_date(facts)
    values = {
        "park": facts.park.name,
        "day": answer.translator.format_day(asked_date, facts.now.date()),
    }
    park_day = next((day for day in facts.park_days if day.date == asked_date), None)
    if park_day is None:
        answer.add_sentence("hours_unknown", **values)
    elif park_day.opens_at and park_day.closes_at:
        opens, closes = format_park_time(park_day.opens_at), format_park_time(park_day.closes_at)
        key = "hours_past" if park_day.closes_at <= facts.now else "hours"
        answer.add_sentence(key, opens=opens, closes=closes, **values)
    else:
        answer.add_sentence("hours_closed", **values)
    if facts.is_park_closed and asked_date == facts.now.date():
        answer.add_park_closure(facts)
    if facts.question.has_cue(Cue.EVENT):
        answer.add_sentence("evening_events")
    if facts.question.has_cue(Cue.EARLY_ENTRY):
        answer.add_text(get_tip(Topic.EARLY_ENTRY, facts.park, answer.translator.language))


def _add_show_times(answer: Answer, facts: Facts, state: AttractionState) -> None:
    attraction = state.attraction
    if state.show_times:
        times = map(format_park_time, state.show_times[:MAX_SHOW_TIMES])
        answer.add_sentence(
            "show_times", show=attraction.name, times=answer.translator.format_list(times)
        )
    elif attraction.kind == "meet":
        answer.add_sentence("meet", show=attraction.name)
        if facts.has_current_waits and not state.is_available:
            add_status(answer, facts, state)
        answer.add_wait(facts, state)
    elif state.wait_minutes is not None:
        add_status(answer, facts, state)
    else:
        answer.add_sentence("no_show_times", show=attraction.name)


def _list_asked_shows(facts: Facts) -> list[AttractionState]:
    """Return the park's shows of the asked type, the next to start first."""
    has_cue = facts.question.has_cue
    categories = {cue.value for cue in (Cue.FIREWORKS, Cue.PARADE, Cue.MEET) if has_cue(cue)}
    if not categories:
        shows = [row for row in facts.states.values() if row.attraction.kind == "show"]
        lands = facts.question.subjects.land_names
        shows = [row for row in shows if row.attraction.land in lands] or shows
    else:
        shows = [row for row in facts.states.values() if row.attraction.category in categories]
    scheduled = sorted((row for row in shows if row.show_times), key=lambda row: row.show_times)
    regular = [row for row in shows if not row.attraction.may_be_closed]
    return scheduled or [row for row in regular if row.is_available] or regular


def answer_show_times(answer: Answer, facts: Facts) -> None:
    named_states = facts.named_states
    if facts.question.has_cue(Cue.FIREWORKS, Cue.PARADE, Cue.SHOW):
        named_states = [state for state in named_states if state.attraction.kind == "show"]
    states = (named_states or _list_asked_shows(facts))[:MAX_SHOWS]
    if not states:
        answer.add_sentence("no_such_show", park=facts.park.name)
        return
    if facts.is_park_closed:
        answer.add_park_closure(facts)
        answer.add_sentence("show_times_later")
        return
    if _get_asked_date(facts) != facts.now.date():
        answer.add_sentence("show_times_today_only")
    if not named_states and states[0].attraction.kind == "meet":
        states = sorted(states, key=get_expected_wait)
        _add_show_times(answer, facts, states[0])
    elif named_states or any(row.show_times for row in states):
        for state in states:
            _add_show_times(answer, facts, state)
    else:
        names = answer.translator.format_list(state.attraction.name for state in states)
        answer.add_sentence("no_show_times", show=names)
    if named_states:
        add_other_park(answer, facts, states[0].attraction.name)
        if land := states[0].attraction.land:
            answer.add_sentence("in_land", land=land)
    answer.add_cards(states)
