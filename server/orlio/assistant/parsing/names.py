"""The names of the catalog, as a phrase index."""

import re
from collections.abc import Iterator
from functools import cache

from orlio.assistant.parsing.phrase_index import PhraseIndex
from orlio.catalog.models import Attraction, Land, Park, Restaurant, RetiredAttraction
from orlio.catalog.service import (
    list_attractions,
    list_lands,
    list_parks,
    list_restaurants,
    list_retired_attractions,
)

Entity = Attraction | RetiredAttraction | Restaurant | Park | Land

_OPTIONAL_WORD_PATTERN = re.compile(r"^The | Restaurant$")


def _list_names(entity: Entity) -> Iterator[str]:
    feed_names = entity.feed_names if isinstance(entity, Attraction) else ()
    for name in (entity.name, *feed_names, *entity.aliases):
        short_name = _OPTIONAL_WORD_PATTERN.sub("", name)
        yield from {name, short_name, f"{short_name}s"}


@cache
def get_name_index() -> PhraseIndex[Entity]:
    entities: list[Entity] = [*list_parks(), *list_lands(), *list_retired_attractions()]
    for park in list_parks():
        entities += [*list_attractions(park.id), *list_restaurants(park.id)]
    return PhraseIndex((name, entity) for entity in entities for name in _list_names(entity))
