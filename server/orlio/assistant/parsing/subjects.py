"""Decides which park, attractions and restaurant the names in a question refer to."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import Literal

from orlio.assistant.parsing.cues import FUNCTION_CUES, Cue
from orlio.assistant.parsing.guessing import guess_ride
from orlio.assistant.parsing.names import Entity
from orlio.assistant.parsing.scanner import Scan
from orlio.catalog.models import (
    Attraction,
    AttractionKind,
    Land,
    Park,
    ParkId,
    Restaurant,
    RetiredAttraction,
)
from orlio.catalog.service import get_park

_Venue = Attraction | RetiredAttraction | Restaurant
_Kind = AttractionKind | Literal["restaurant"]

_ONE_RIDE_CUES = (Cue.WAIT, Cue.STATUS, Cue.HEIGHT, Cue.SCARY)
_LIST_CUES = (Cue.UNCROWDED, Cue.CROWDS, Cue.ANYTHING, Cue.SHORT, Cue.NEXT)
_PARK_BY_RESORT_CUE = {Cue.DISNEY: ParkId.MAGIC_KINGDOM, Cue.UNIVERSAL: ParkId.UNIVERSAL_STUDIOS}


@dataclass(frozen=True)
class Subjects:
    """What a question names."""

    attractions: tuple[Attraction, ...] = ()
    retired_attraction: RetiredAttraction | None = None
    restaurants: tuple[Restaurant, ...] = ()
    park_id: ParkId | None = None
    land_names: frozenset[str] = frozenset()

    @property
    def has_attraction(self) -> bool:
        return bool(self.attractions or self.retired_attraction)


def _find_named_park(scan: Scan, current_park_id: ParkId | None) -> ParkId | None:
    park_ids = [entity.id for row in scan.mentions for entity in row if isinstance(entity, Park)]
    if park_ids:
        return park_ids[-1]
    current_resort = get_park(current_park_id).resort if current_park_id else None
    for cue, park_id in _PARK_BY_RESORT_CUE.items():
        if cue in scan.cues and get_park(park_id).resort != current_resort:
            return park_id
    return None


def _get_expected_kind(cues: frozenset[Cue]) -> _Kind:
    if not cues.isdisjoint((Cue.FOOD, Cue.MEALTIME, Cue.TABLE_SERVICE)):
        return "restaurant"
    if Cue.MEET in cues:
        return "meet"
    if Cue.SHOW in cues or (Cue.WHEN in cues and Cue.WAIT not in cues):
        return "show"
    return "ride"


def _choose_venue(entities: Sequence[Entity], park_id: ParkId | None, kind: _Kind) -> _Venue | None:
    """Prefer the current park, then the expected kind, then the more popular attraction."""

    def rank_venue(venue: _Venue) -> tuple[bool, bool, int]:
        if isinstance(venue, Restaurant):
            # A restaurant that shares its name with an attraction is meant only beside a meal.
            is_meal = kind == "restaurant"
            return is_meal and venue.park_id == park_id, is_meal, -1
        if isinstance(venue, RetiredAttraction):
            return venue.park_id == park_id, False, 0
        return venue.park_id == park_id, venue.kind == kind, venue.typical_wait_minutes or 0

    venues = [entity for entity in entities if isinstance(entity, _Venue)]
    return max(venues, key=rank_venue, default=None)


def _is_about_one_ride(cues: frozenset[Cue]) -> bool:
    if cues.issubset(FUNCTION_CUES):
        return True
    return not cues.isdisjoint(_ONE_RIDE_CUES) and cues.isdisjoint(_LIST_CUES)


def resolve_subjects(scan: Scan, current_park_id: ParkId | None) -> Subjects:
    named_park_id = _find_named_park(scan, current_park_id)
    park_id = named_park_id or current_park_id
    kind = _get_expected_kind(scan.cues)
    specific_venues: list[_Venue] = []
    # "Star Wars" names both a land and its main ride, and yields to a more specific name.
    themed_venues: list[_Venue] = []
    characters: list[_Venue] = []
    unique_entities = {entities[0] for entities in scan.mentions if len(entities) == 1}
    for entities in scan.mentions:
        # In "Frozen, the sing-along", the second name settles the first.
        if len(entities) > 1 and not unique_entities.isdisjoint(entities):
            continue
        venue = _choose_venue(entities, park_id, kind)
        if venue is None:
            continue
        if any(isinstance(entity, Land) for entity in entities):
            themed_venues.append(venue)
        elif isinstance(venue, Attraction) and venue.kind == "meet" and kind != "meet":
            characters.append(venue)
        else:
            specific_venues.append(venue)
    venues = list(dict.fromkeys(specific_venues or themed_venues or characters))
    if _is_about_one_ride(scan.cues) and park_id and not (specific_venues or characters):
        guess = guess_ride(scan.unknown_words, park_id)
        venues = [guess] if guess else venues
    return Subjects(
        attractions=tuple(venue for venue in venues if isinstance(venue, Attraction)),
        retired_attraction=next(
            (row for row in venues if isinstance(row, RetiredAttraction)), None
        ),
        restaurants=tuple(venue for venue in venues if isinstance(venue, Restaurant)),
        park_id=named_park_id,
        land_names=frozenset(
            entity.name for row in scan.mentions for entity in row if isinstance(entity, Land)
        ),
    )
