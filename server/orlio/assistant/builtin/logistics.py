"""Answers about the day's logistics, from the catalog's tips."""

from orlio.assistant.builtin.answer import Answer
from orlio.assistant.facts import Facts
from orlio.assistant.parsing.cues import FOOD_BY_CUE, Cue
from orlio.assistant.parsing.intents import TOPIC_CUES
from orlio.assistant.parsing.question import Question
from orlio.catalog.models import Attraction, Park
from orlio.catalog.service import get_park
from orlio.catalog.tips import Topic, get_tip

MAX_TIPS = 2

_URGENT_TOPICS = (Topic.FIRST_AID, Topic.LOST_CHILD)
_RIDE_TOPICS = {
    Topic.ACCESSIBILITY,
    Topic.HEALTH,
    Topic.LINE_SKIPPING,
    Topic.LOCKERS,
    Topic.RIDER_SWITCH,
    Topic.SINGLE_RIDER,
    Topic.STROLLERS,
    Topic.TICKETS,
}


def _list_lost_topics(question: Question) -> list[Topic]:
    if not question.is_about_rider:
        return [Topic.LOST_ITEMS]
    # "My son lost his hat" has the same cues as "I lost my son, he wears a hat".
    if question.has_cue(Cue.BELONGING):
        return [Topic.LOST_CHILD, Topic.LOST_ITEMS]
    return [Topic.LOST_CHILD]


def list_topics(question: Question) -> list[Topic]:
    topics = []
    for cue in filter(question.has_cue, TOPIC_CUES):
        if cue is Cue.LOST:
            topics += _list_lost_topics(question)
        else:
            topics.append(Topic(cue.value))
    is_food = question.has_cue(Cue.FOOD, Cue.MEALTIME, Cue.WATER, *FOOD_BY_CUE)
    if question.has_cue(Cue.BRING) and (is_food or not topics):
        topics = [topic for topic in topics if topic not in (Topic.LOCKERS, Topic.WATER)]
        topics.insert(0, Topic.OUTSIDE_FOOD)
    return topics[:MAX_TIPS]


def add_tips(answer: Answer, topics: list[Topic], park: Park | None) -> None:
    for topic in topics:
        tip = get_tip(topic, park, answer.translator.language)
        answer.add_text(tip, is_notice=topic in _URGENT_TOPICS)
        answer.start_paragraph()


def _add_ride_tips(answer: Answer, topics: list[Topic], attraction: Attraction) -> None:
    is_locker_required = Topic.LOCKERS in topics and attraction.requires_locker
    if is_locker_required:
        answer.add_sentence("locker_required", ride=attraction.name)
    add_tips(answer, topics, get_park(attraction.park_id))
    if not is_locker_required:
        answer.add_sentence("ride_rules", ride=attraction.name)


def answer_logistics(answer: Answer, facts: Facts) -> None:
    question = facts.question
    topics = list_topics(question)
    attraction = next(iter(question.subjects.attractions), None)
    asks_for_directions = topics in ([], [Topic.TRANSPORT]) and not question.has_cue(
        Cue.GUEST_SERVICES
    )
    if attraction and asks_for_directions:
        answer.add_sentence("in_park", name=attraction.name, park=get_park(attraction.park_id).name)
        if attraction.land:
            answer.add_sentence("in_land", land=attraction.land)
        return
    current_park = get_park(facts.request.park_id or facts.park.id)
    if Topic.TRANSPORT in topics and facts.park.resort != current_park.resort:
        answer.add_sentence("other_resort", park=facts.park.name)
        return
    if attraction and _RIDE_TOPICS.intersection(topics):
        _add_ride_tips(answer, topics, attraction)
    else:
        add_tips(answer, topics or [Topic.GUEST_SERVICES], facts.park)
