"""The catalog data that the app bundles."""

from orlio.catalog.schemas import ParkResponse
from orlio.catalog.service import list_parks


def export_parks() -> list[ParkResponse]:
    return [ParkResponse(**park.model_dump()) for park in list_parks()]
