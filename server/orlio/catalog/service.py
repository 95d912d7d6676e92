"""Read access to the catalog. Each file is parsed once per process."""

from functools import cache
from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

from orlio.catalog.models import (
    Attraction,
    CatalogRecord,
    Land,
    Park,
    ParkId,
    Restaurant,
    RetiredAttraction,
    Stature,
)

DATA_DIRECTORY = Path(__file__).parent / "data"

RecordT = TypeVar("RecordT", bound=CatalogRecord)


def _load_records(adapter: TypeAdapter[tuple[RecordT, ...]], path: str) -> tuple[RecordT, ...]:
    return adapter.validate_json((DATA_DIRECTORY / path).read_bytes())


@cache
def list_parks() -> tuple[Park, ...]:
    return _load_records(TypeAdapter(tuple[Park, ...]), "parks.json")


@cache
def get_park(park_id: ParkId) -> Park:
    return next(park for park in list_parks() if park.id == park_id)


@cache
def list_attractions(park_id: ParkId) -> tuple[Attraction, ...]:
    return _load_records(TypeAdapter(tuple[Attraction, ...]), f"attractions/{park_id}.json")


@cache
def list_restaurants(park_id: ParkId) -> tuple[Restaurant, ...]:
    return _load_records(TypeAdapter(tuple[Restaurant, ...]), f"restaurants/{park_id}.json")


@cache
def list_lands() -> tuple[Land, ...]:
    """Return the lands that attractions are in, sorted by name."""
    records = _load_records(TypeAdapter(tuple[Land, ...]), "lands.json")
    aliases_by_name = {land.name: land.aliases for land in records}
    names = {record.land for record in _index_attractions().values() if record.land}
    return tuple(Land(name=name, aliases=aliases_by_name.get(name, ())) for name in sorted(names))


@cache
def list_retired_attractions() -> tuple[RetiredAttraction, ...]:
    return _load_records(TypeAdapter(tuple[RetiredAttraction, ...]), "retired_attractions.json")


@cache
def list_statures() -> tuple[Stature, ...]:
    """Return one record for each age from 2 to 14, youngest first."""
    return _load_records(TypeAdapter(tuple[Stature, ...]), "statures.json")


@cache
def _index_attractions() -> dict[str, Attraction]:
    return {record.id: record for park_id in ParkId for record in list_attractions(park_id)}


@cache
def _index_restaurants() -> dict[str, Restaurant]:
    return {record.id: record for park_id in ParkId for record in list_restaurants(park_id)}


def find_attraction(attraction_id: str) -> Attraction | None:
    return _index_attractions().get(attraction_id)


def find_restaurant(restaurant_id: str) -> Restaurant | None:
    return _index_restaurants().get(restaurant_id)
