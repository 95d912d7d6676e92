"""The body of `GET /zones`."""

from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, TypeAdapter, model_validator

from orlio.schemas import ApiSchema

RiskLevel = Literal["elevated", "high"]
LatLng = tuple[float, float]
Year = Annotated[int, Field(ge=1990, le=2100)]


class ZoneSource(ApiSchema):
    """A piece of evidence for a zone. The years are null when the source is undated."""

    kind: Literal["police_calls", "area_statistics", "press_report"]
    publisher: str = Field(min_length=1, max_length=80)
    url: str | None = Field(default=None, max_length=300, pattern=r"^https?://\S+$")
    first_year: Year | None = None
    last_year: Year | None = None
    incident_count: int | None = Field(default=None, ge=1, le=1_000_000)

    @model_validator(mode="after")
    def _check_year_range(self) -> Self:
        if (self.first_year is None) != (self.last_year is None):
            raise ValueError("firstYear and lastYear must be given together")
        if self.first_year and self.last_year and self.first_year > self.last_year:
            raise ValueError(f"firstYear {self.first_year} is after lastYear {self.last_year}")
        return self


class RiskZone(ApiSchema):
    """An area where vehicle break-ins have been reported. Rings are open, as `[lat, lng]`."""

    id: str
    name: str
    level: RiskLevel
    polygon: list[LatLng]
    holes: list[list[LatLng]]
    label_point: LatLng = Field(description="A point inside the polygon, far from its edges.")
    reviewed_at: date
    sources: list[ZoneSource]


ZONE_LIST_ADAPTER = TypeAdapter(list[RiskZone])
