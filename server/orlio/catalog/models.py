"""Types of the records in `data/`."""

import math
from datetime import date
from enum import StrEnum
from typing import Literal, NamedTuple

from pydantic import BaseModel, ConfigDict

CENTIMETRES_PER_INCH = 2.54


class ParkId(StrEnum):
    MAGIC_KINGDOM = "magic-kingdom"
    EPCOT = "epcot"
    HOLLYWOOD_STUDIOS = "hollywood-studios"
    ANIMAL_KINGDOM = "animal-kingdom"
    UNIVERSAL_STUDIOS = "universal-studios"
    ISLANDS_OF_ADVENTURE = "islands-of-adventure"
    EPIC_UNIVERSE = "epic-universe"
    SEAWORLD = "seaworld"


Resort = Literal["disney", "universal", "seaworld"]
AttractionKind = Literal["ride", "show", "meet", "experience"]
Intensity = Literal["gentle", "moderate", "intense"]
Caution = Literal["dark", "loud", "scary", "spinning", "big_drops"]
Service = Literal["quick_service", "table_service", "snack", "bar"]
Category = Literal[
    "boat",
    "carousel",
    "coaster",
    "dark_ride",
    "driving",
    "fireworks",
    "meet",
    "parade",
    "play_area",
    "safari",
    "show",
    "simulator",
    "spinner",
    "tower",
    "train",
    "walkthrough",
    "water",
]
Food = Literal[
    "asian",
    "bbq",
    "breakfast",
    "burgers",
    "butterbeer",
    "coffee",
    "comfort",
    "drinks",
    "ice_cream",
    "international",
    "mexican",
    "pizza",
    "sandwiches",
    "seafood",
    "snack",
    "sweet",
]


class Coordinates(NamedTuple):
    """A WGS 84 position."""

    lat: float
    lng: float


class CatalogRecord(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid")


class Park(CatalogRecord):
    id: ParkId
    name: str
    resort: Resort
    feed_id: str
    """The park's entity id in a ThemeParks.wiki v1 feed."""
    aliases: tuple[str, ...]
    center: Coordinates
    gate: Coordinates
    geofence: tuple[Coordinates, ...]
    """An open ring: the last vertex does not repeat the first."""


class Land(CatalogRecord):
    """A themed area. `lands.json` lists only those that have aliases."""

    name: str
    aliases: tuple[str, ...] = ()


class Closure(CatalogRecord):
    """An announced closure. Both dates are inclusive."""

    first_date: date
    last_date: date


class Attraction(CatalogRecord):
    """A ride, show, character meet or walk-through experience. `None` means unknown."""

    id: str
    park_id: ParkId
    name: str
    kind: AttractionKind
    category: Category
    land: str | None = None
    location: Coordinates | None = None
    min_height_inches: int | None = None
    """0 means that there is no minimum."""
    intense_version_min_height_inches: int | None = None
    """Set when one queue leads to a second, more intense version with its own minimum."""
    companion_below_inches: int | None = None
    """A shorter rider needs a supervising companion."""
    max_height_inches: int | None = None
    allows_taller_companion: bool = False
    """Riders above `max_height_inches` may accompany a child."""
    requires_locker: bool = False
    """Known to allow no bags on board."""
    is_transport: bool = False
    """Mainly a way to get somewhere else."""
    duration_minutes: float | None = None
    typical_wait_minutes: int | None = None
    """The median posted wait in regular hours."""
    intensity: Intensity
    is_indoor: bool | None = None
    cautions: tuple[Caution, ...] = ()
    closure: Closure | None = None
    may_be_closed: bool = False
    """Seasonal, or closed with no reopening date. It is offered only once the feed reports it."""
    feed_ids: tuple[str, ...] = ()
    """Entity ids in the wait feed. A seasonal overlay has an id of its own."""
    feed_names: tuple[str, ...] = ()
    """Other official spellings of `name`, for feed rows with an unknown id."""
    aliases: tuple[str, ...] = ()
    """Nicknames and localized names. Several attractions can share an alias."""

    def has_closure_on(self, day: date) -> bool:
        return self.closure is not None and self.closure.first_date <= day <= self.closure.last_date


class RetiredAttraction(CatalogRecord):
    """An attraction that no longer operates but that visitors still ask about."""

    park_id: ParkId
    name: str
    successor_id: str | None = None
    aliases: tuple[str, ...] = ()


class Restaurant(CatalogRecord):
    id: str
    park_id: ParkId
    name: str
    service: Service
    land: str | None = None
    location: Coordinates | None = None
    foods: tuple[Food, ...] = ()
    has_characters: bool = False
    aliases: tuple[str, ...] = ()


class Stature(CatalogRecord):
    """CDC 2000 stature for one year of age, over both sexes.

    `p5_cm` is taken at the birthday and `p95_cm` at mid-year.
    """

    age: int
    p5_cm: float
    p95_cm: float


def convert_limit_to_cm(inches: int) -> int:
    """Round up, as the operators' signs do, so that a rider of this height clears the limit."""
    return math.ceil(round(inches * CENTIMETRES_PER_INCH, 2))
