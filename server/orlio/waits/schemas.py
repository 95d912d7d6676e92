"""The body of `GET /waits` and `WS /waits/live`."""

from datetime import datetime
from enum import StrEnum

from pydantic import Field

from orlio.catalog.models import ParkId
from orlio.schemas import ApiSchema


class WaitStatus(StrEnum):
    OPERATING = "operating"
    DOWN = "down"
    CLOSED = "closed"
    REFURBISHMENT = "refurbishment"
    UNKNOWN = "unknown"


class ParkStatus(StrEnum):
    """Whether a park is in its regular hours. `unknown` means that it has no schedule today."""

    OPEN = "open"
    CLOSED = "closed"
    UNKNOWN = "unknown"


class Attribution(ApiSchema):
    """The linked credit that the feed's terms require wherever its waits appear."""

    text: str
    url: str


class AttractionWait(ApiSchema):
    """One attraction's state. `waitMinutes` is null unless it is operating and posts a wait.

    `attractionId` is a catalog id, or starts with `feed--` when the catalog lacks the attraction.
    `showTimes` holds the start times of the remaining performances.
    """

    attraction_id: str
    name: str
    status: WaitStatus
    wait_minutes: int | None = None
    show_times: list[datetime] = Field(default_factory=list)


class ParkWaits(ApiSchema):
    """A park's waits. Without a fetch in the last 15 minutes, `asOf` is null and `waits` is empty.

    `opensAt` is the next opening of a closed park, and `closesAt` the closing of an open one.
    """

    park_id: ParkId
    as_of: datetime | None = None
    attribution: Attribution | None = None
    is_sample: bool = False
    park_status: ParkStatus = ParkStatus.UNKNOWN
    opens_at: datetime | None = None
    closes_at: datetime | None = None
    waits: list[AttractionWait] = Field(default_factory=list)
