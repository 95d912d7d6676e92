"""The catalog as the app receives it."""

from typing import Self

from orlio.catalog.models import (
    Attraction,
    AttractionKind,
    Category,
    Caution,
    Food,
    Intensity,
    ParkId,
    Resort,
    Service,
    convert_limit_to_cm,
)
from orlio.schemas import ApiSchema


class ParkResponse(ApiSchema):
    """A record of the app's bundled parks.json. Positions are `[lat, lng]`."""

    id: ParkId
    name: str
    resort: Resort
    center: tuple[float, float]
    geofence: list[tuple[float, float]]


class AttractionResponse(ApiSchema):
    """A ride, show, meet or experience. Null means unknown; a minimum height of 0 means none."""

    id: str
    name: str
    kind: AttractionKind
    category: Category
    land: str | None
    min_height_inches: int | None
    min_height_cm: int | None
    intense_version_min_height_inches: int | None
    companion_below_inches: int | None
    max_height_inches: int | None
    duration_minutes: float | None
    typical_wait_minutes: int | None
    intensity: Intensity
    is_indoor: bool | None
    cautions: list[Caution]
    aliases: list[str]

    @classmethod
    def from_attraction(cls, attraction: Attraction) -> Self:
        inches = attraction.min_height_inches
        min_height_cm = None if inches is None else convert_limit_to_cm(inches)
        return cls(**attraction.model_dump(), min_height_cm=min_height_cm)


class RestaurantResponse(ApiSchema):
    id: str
    name: str
    service: Service
    land: str | None
    foods: list[Food]
    has_characters: bool
    aliases: list[str]


class ParkCatalogResponse(ApiSchema):
    park_id: ParkId
    attractions: list[AttractionResponse]
    restaurants: list[RestaurantResponse]
