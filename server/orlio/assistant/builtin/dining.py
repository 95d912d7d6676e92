"""Answers about where to eat."""

from orlio.assistant.builtin.answer import Answer
from orlio.assistant.builtin.attractions import add_other_park
from orlio.assistant.builtin.ranking import estimate_walk_minutes, get_origin
from orlio.assistant.facts import Facts
from orlio.assistant.parsing.cues import FOOD_BY_CUE, Cue
from orlio.catalog.models import Food, Restaurant, Service
from orlio.catalog.service import get_park, list_restaurants

MAX_RESTAURANTS = 3

_SIMILAR_FOOD: dict[Food, Food] = {"ice_cream": "sweet"}


def _describe_restaurant(answer: Answer, restaurant: Restaurant) -> str:
    translate = answer.translator.translate
    details = [translate(f"service_{restaurant.service}")]
    if restaurant.has_characters:
        details.append(translate("with_characters"))
    if restaurant.land:
        details.append(restaurant.land)
    return translate("restaurant", name=restaurant.name, details=translate("comma").join(details))


def _list_asked_foods(facts: Facts) -> set[Food]:
    if facts.question.has_cue(Cue.ALLERGY, Cue.DIET):
        return set()  # A stall for one dish has no alternatives and no chef to ask.
    foods = {food for cue, food in FOOD_BY_CUE.items() if facts.question.has_cue(cue)}
    return foods | {_SIMILAR_FOOD[food] for food in foods if food in _SIMILAR_FOOD}


def _asks_for_characters(facts: Facts) -> bool:
    attractions = facts.question.subjects.attractions
    return facts.question.has_cue(Cue.MEET) or any(row.kind == "meet" for row in attractions)


def _get_preferred_service(facts: Facts) -> Service:
    has_cue = facts.question.has_cue
    if has_cue(Cue.TABLE_SERVICE, Cue.GENTLE) and not has_cue(Cue.QUICK_SERVICE):
        return "table_service"
    if has_cue(Cue.ALLERGY, Cue.DIET):
        return "quick_service"
    if has_cue(Cue.DRINKS):
        return "bar"
    return "snack" if has_cue(Cue.SNACK, Cue.SWEET, Cue.ICE_CREAM) else "quick_service"


def _rank_restaurants(facts: Facts) -> list[Restaurant]:
    foods = _list_asked_foods(facts)
    service = _get_preferred_service(facts)
    needs_characters = _asks_for_characters(facts)
    origin = get_origin(facts)
    lands = {
        *facts.question.subjects.land_names,
        *(row.attraction.land for row in facts.named_states),
    }

    def rank_restaurant(restaurant: Restaurant) -> tuple[float, ...]:
        return (
            needs_characters and not restaurant.has_characters,
            -len(foods.intersection(restaurant.foods)),
            restaurant.service != service,
            restaurant.land is None or restaurant.land not in lands,
            estimate_walk_minutes(origin, restaurant.location),
            # For a meal, prefer a full menu and a restaurant that the answer can locate.
            restaurant.foods == ("snack",),
            restaurant.land is None,
        )

    restaurants = sorted(list_restaurants(facts.park.id), key=rank_restaurant)
    if facts.question.has_cue(Cue.ALTERNATIVE):
        answers = " ".join(turn.text for turn in facts.request.history if turn.role == "assistant")
        return [row for row in restaurants if row.name not in answers] or restaurants
    return restaurants


def _choose_restaurants(answer: Answer, facts: Facts) -> list[Restaurant]:
    """Return the best matches, and say so if none serves what the question asks for."""
    restaurants = _rank_restaurants(facts)
    foods = _list_asked_foods(facts)
    if _asks_for_characters(facts):
        matches = [row for row in restaurants if row.has_characters]
    else:
        matches = [row for row in restaurants if not foods or foods.intersection(row.foods)]
    if not matches:
        answer.add_sentence("no_matching_restaurant", park=facts.park.name)
    restaurants = matches or restaurants
    return [row for row in restaurants if row.service == restaurants[0].service][:MAX_RESTAURANTS]


def answer_dining(answer: Answer, facts: Facts) -> None:
    has_cue = facts.question.has_cue
    if has_cue(Cue.DIET):
        answer.add_sentence("diet")
    if facts.is_park_closed:
        answer.add_park_closure(facts)
    answer.start_paragraph()

    if restaurants := list(facts.question.subjects.restaurants[:MAX_RESTAURANTS]):
        for restaurant in restaurants:
            description = _describe_restaurant(answer, restaurant)
            answer.add_sentence("in_park", name=description, park=get_park(restaurant.park_id).name)
        answer.add_sentence("no_menus")
    else:
        restaurants = _choose_restaurants(answer, facts)
        best, *others = (_describe_restaurant(answer, row) for row in restaurants)
        # The catalog has no allergen data, so a restaurant is then only a place to ask.
        key = "ask_at_restaurant" if has_cue(Cue.ALLERGY, Cue.DIET) else "eat_at"
        answer.add_sentence(key, restaurant=best)
        answer.add_other_options(others)
        add_other_park(answer, facts, restaurants[0].name)

    if restaurants[0].service == "table_service":
        answer.add_sentence("reserve_table")
    elif restaurants[0].service == "quick_service" and not has_cue(Cue.ALLERGY, *FOOD_BY_CUE):
        answer.add_sentence("avoid_lunch_peak")
