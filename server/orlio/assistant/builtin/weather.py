"""Answers about rain and heat."""

from orlio.assistant.builtin.answer import Answer
from orlio.assistant.builtin.attractions import MAX_NAMED_ATTRACTIONS, add_other_park
from orlio.assistant.builtin.logistics import add_tips
from orlio.assistant.builtin.ranking import apply_preferences, list_candidates, sort_by_value
from orlio.assistant.builtin.recommendations import add_recommendations
from orlio.assistant.facts import AttractionState, Facts
from orlio.assistant.parsing.cues import Cue
from orlio.catalog.tips import Topic, get_tip


def _list_indoor_offers(facts: Facts) -> list[AttractionState]:
    """Return the indoor rides, then the indoor shows."""
    rides, shows = list_candidates(facts), list_candidates(facts, kind="show")
    states = sort_by_value(facts, rides) + sort_by_value(facts, shows)
    indoor = [row for row in states if row.attraction.is_indoor and not row.attraction.is_transport]
    return apply_preferences(facts, indoor)


def _describe_named_attractions(answer: Answer, facts: Facts) -> None:
    for state in facts.named_states[:MAX_NAMED_ATTRACTIONS]:
        attraction = state.attraction
        if facts.question.has_cue(Cue.WET):
            key = "is_wet" if attraction.category == "water" else "is_not_water_ride"
        else:
            key = {True: "is_indoor", False: "is_outdoor", None: "indoor_unknown"}[
                attraction.is_indoor
            ]
        answer.add_sentence(key, ride=attraction.name)
        add_other_park(answer, facts, attraction.name)


def _recommend_water_rides(answer: Answer, facts: Facts) -> None:
    rides = sort_by_value(facts, list_candidates(facts))
    if water_rides := [state for state in rides if state.attraction.category == "water"]:
        add_recommendations(answer, facts, "water_ride", water_rides)
        return
    answer.add_sentence("no_water_ride")
    if indoor_offers := _list_indoor_offers(facts):
        add_recommendations(answer, facts, "indoor_ride", indoor_offers)


def answer_weather(answer: Answer, facts: Facts) -> None:
    has_cue = facts.question.has_cue
    if has_cue(Cue.FIRST_AID):
        add_tips(answer, [Topic.FIRST_AID, Topic.WATER], facts.park)
        return
    if has_cue(Cue.WEATHER) or (has_cue(Cue.RAIN) and has_cue(Cue.TOMORROW, Cue.WHEN)):
        answer.add_sentence("no_forecast")
    if facts.named_states:
        _describe_named_attractions(answer, facts)
    elif has_cue(Cue.WET) and not has_cue(Cue.RAIN, Cue.INDOOR):
        _recommend_water_rides(answer, facts)
    else:
        add_recommendations(answer, facts, "indoor_ride", _list_indoor_offers(facts))
    answer.start_paragraph()
    for cue, topic in ((Cue.RAIN, Topic.STORMS), (Cue.HEAT, Topic.WATER)):
        if has_cue(cue):
            answer.add_text(get_tip(topic, facts.park, answer.translator.language))
