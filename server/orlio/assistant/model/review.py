"""Checks a model's finished text against the facts."""

from orlio.assistant.builtin.answer import Answer
from orlio.assistant.builtin.attractions import add_height_warning, add_status
from orlio.assistant.eligibility import Eligibility
from orlio.assistant.facts import AttractionState, Facts
from orlio.assistant.model.prompt import includes_waits
from orlio.assistant.parsing.scanner import find_exact_names
from orlio.catalog.models import Attraction

MAX_CARDS = 5


def _find_mentioned_states(text: str, facts: Facts) -> list[AttractionState]:
    attraction_ids = dict.fromkeys(
        entities[0].id
        for entities in find_exact_names(text, facts.request.language)
        # A name that also belongs to a land or another attraction may not mean this one.
        if len(entities) == 1 and isinstance(entities[0], Attraction)
    )
    return [facts.states[row] for row in attraction_ids if row in facts.states]


def review_text(text: str, facts: Facts | None, draft: Answer) -> Answer:
    """Return what follows `text`: the draft's notices, corrections, and cards from the facts.

    A mentioned ride that is closed or that a rider is too short for gets a warning, not a card.
    """
    review = Answer(draft.translator, paragraphs=[list(draft.notices)])
    if facts is None:
        return review
    named_states = facts.named_states
    cards = [state for state in draft.cards if state in named_states]
    for state in _find_mentioned_states(text, facts):
        if state in named_states:
            continue
        if state.eligibility > Eligibility.MEASURE_FIRST:
            review.start_paragraph()
            add_height_warning(review, facts, state.attraction)
        elif state.is_available:
            cards.append(state)
        elif state.attraction.kind == "ride":
            review.start_paragraph()
            add_status(review, facts, state)
    has_unstamped_waits = facts.has_current_waits and not includes_waits(facts)
    if not (facts.is_park_closed or has_unstamped_waits):
        review.add_cards(cards[:MAX_CARDS])
    return review
