"""Bodies of `/forecast` and `/plans/*`. Dates and `HH:mm` times are local to Orlando."""

from collections.abc import Hashable, Sequence
from datetime import date, datetime
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from orlio.catalog.models import ParkId
from orlio.planner.hours import OpeningHours, format_time
from orlio.schemas import ApiSchema, RequestSchema
from orlio.waits.schemas import Attribution

MAX_DAY_COUNT = 30
MAX_STOP_COUNT = 40

Identifier = Annotated[str, Field(min_length=1, max_length=200)]
LocalDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 1, 1))]
LocalTime = Annotated[str, Field(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
StopKind = Literal["ride", "meal", "show", "other"]
StopStatus = Literal["scheduled", "after_closing", "fixed_time_missed", "closed"]
ReasonCode = Literal[
    "past",
    "today",
    "fixed_time",
    "park_closed",
    "avoids_closed_date",
    "closes_later",
    "quieter_than_before",
    "quietest_date",
    "quieter_than_usual",
    "usual_crowds",
    "busier_than_usual",
    "no_crowd_history",
]


def _require_unique(values: Sequence[Hashable], name: str) -> None:
    if len(set(values)) < len(values):
        raise ValueError(f"{name} must be unique")


class HoursResponse(ApiSchema):
    open_time: str
    close_time: str
    is_usual: bool = Field(description="The date has no published schedule.")
    is_sample: bool

    @classmethod
    def from_hours(cls, hours: OpeningHours | None) -> Self | None:
        if hours is None:
            return None
        return cls(
            open_time=format_time(hours.open_minute),
            close_time=format_time(hours.close_minute),
            is_usual=hours.is_usual,
            is_sample=hours.is_sample,
        )


class HourlyWait(ApiSchema):
    hour: int
    wait_minutes: int


class ForecastResponse(ApiSchema):
    """Estimated waits of one ride on one date."""

    date: date
    hours: HoursResponse | None = Field(description="Null when the park is closed on that date.")
    waits: list[HourlyWait] = Field(description="One per open hour; empty without a history.")
    current_hour: int | None = Field(description="Null unless `date` is today.")
    best_hour: HourlyWait | None = Field(description="The shortest wait that is still ahead.")
    is_sample: bool = Field(description="The hours or the live waits are sample data.")


class StopRequest(RequestSchema):
    id: Identifier
    kind: StopKind
    attraction_id: Identifier | None = Field(None, description="An attraction or a restaurant.")
    time: LocalTime | None = None
    is_fixed_time: bool = False

    @model_validator(mode="after")
    def _require_time_when_fixed(self) -> Self:
        if self.is_fixed_time and self.time is None:
            raise ValueError("time is required when isFixedTime is true")
        return self


class DayPlanRequest(RequestSchema):
    """The stops that remain of one day, in the user's order."""

    park_id: ParkId
    date: LocalDate
    stops: list[StopRequest] = Field(max_length=MAX_STOP_COUNT)
    origin_attraction_id: Identifier | None = Field(None, description="By default the gate.")

    @model_validator(mode="after")
    def _require_unique_ids(self) -> Self:
        _require_unique([stop.id for stop in self.stops], "stop ids")
        return self


class StopEstimate(ApiSchema):
    id: str
    status: StopStatus
    time: str | None = Field(default=None, description="Null for a stop that is left out.")
    wait_minutes: int | None = Field(default=None, description="Null without a forecast.")


class Timeline(ApiSchema):
    """Every requested stop, once, in visiting order."""

    stops: list[StopEstimate]
    wait_minutes: int
    walk_minutes: int


class DefaultFigures(ApiSchema):
    """The figures used for a stop whose location, wait or both are unknown."""

    id: str
    walk_minutes: int | None = Field(description="Null when the stop has coordinates.")
    duration_minutes: int = Field(description="The time allowed for the stop.")


class TimelineResponse(ApiSchema):
    """Estimated times and waits of the user's order."""

    hours: HoursResponse | None = Field(description="Null when the park is closed on that date.")
    waits_as_of: datetime | None = Field(description="Set when live waits were used.")
    attribution: Attribution | None = Field(description="The credit of those live waits.")
    is_sample: bool
    unestimated_stops: list[DefaultFigures]
    timeline: Timeline


class ItemOrderResponse(TimelineResponse):
    optimized_timeline: Timeline | None = Field(description="Null when no order is better.")


class TripDayRequest(RequestSchema):
    id: Identifier
    park_id: ParkId
    date: LocalDate | None = Field(None, description="Null for a day that has no date yet.")
    has_fixed_time: bool = False


class DayOrderRequest(RequestSchema):
    days: list[TripDayRequest] = Field(max_length=MAX_DAY_COUNT)
    free_dates: list[LocalDate] = Field([], max_length=MAX_DAY_COUNT)

    @model_validator(mode="after")
    def _require_one_date_per_day(self) -> Self:
        dates = [day.date for day in self.days if day.date] + self.free_dates
        _require_unique([day.id for day in self.days], "day ids")
        _require_unique(dates, "dates")
        if len(dates) < len(self.days):
            raise ValueError("freeDates must hold a date for each day that has none")
        return self


class DayReason(ApiSchema):
    """A fact that the day order used. The app puts it into words."""

    code: ReasonCode
    percent: int | None = Field(default=None, description="The difference in expected waits.")


class DayAssignment(ApiSchema):
    id: str
    date: date
    hours: HoursResponse | None
    reason: DayReason


class DayOrderResponse(ApiSchema):
    """Every requested day, once, in date order."""

    days: list[DayAssignment]
