"""Converts feed documents to waits and park hours. A malformed row is skipped and logged."""

import datetime as dt
from collections.abc import Mapping
from functools import cache
from typing import Annotated, TypeVar
from unicodedata import normalize

import structlog
from pydantic import (
    AliasPath,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    OnErrorOmit,
    ValidationError,
)
from pydantic.alias_generators import to_camel

from orlio.catalog.models import Attraction, ParkId
from orlio.catalog.service import list_attractions
from orlio.waits.feed import WaitFeedError
from orlio.waits.models import ParkDay
from orlio.waits.schemas import AttractionWait, WaitStatus

logger = structlog.get_logger()

UNCATALOGED_ID_PREFIX = "feed--"
MAX_WAIT_MINUTES = 720
MAX_SCHEDULE_DAYS = 400

_STATUS_BY_FEED_STATUS = {
    "OPERATING": WaitStatus.OPERATING,
    "DOWN": WaitStatus.DOWN,
    "CLOSED": WaitStatus.CLOSED,
    "REFURBISHMENT": WaitStatus.REFURBISHMENT,
}

FeedText = Annotated[str, Field(min_length=1, max_length=200, pattern=r"^[^\x00]*$")]


class FeedRow(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)


class ShowTimeRow(FeedRow):
    type: str
    start_time: AwareDatetime


class LiveRow(FeedRow):
    """A row of `/live`. `lastUpdated` is the last change, not the last poll, so it is unused."""

    id: FeedText
    name: FeedText
    entity_type: str
    status: str | None = None
    standby_minutes: float | None = Field(
        default=None, validation_alias=AliasPath("queue", "STANDBY", "waitTime")
    )
    showtimes: list[OnErrorOmit[ShowTimeRow]] | None = None


class ScheduleRow(FeedRow):
    date: dt.date
    type: str
    opening_time: AwareDatetime
    closing_time: AwareDatetime


RowT = TypeVar("RowT", bound=FeedRow)


def _validate_rows(
    park_id: ParkId, document: object, key: str, row_type: type[RowT]
) -> tuple[list[RowT], int]:
    """Return the valid rows of `document[key]`, and the count of malformed ones."""
    raw_rows = document.get(key) if isinstance(document, dict) else None
    if not isinstance(raw_rows, list):
        raise WaitFeedError(f"the response has no {key} list")
    rows = []
    for row_index, raw_row in enumerate(raw_rows):
        try:
            rows.append(row_type.model_validate(raw_row))
        except ValidationError:
            logger.warning("feed_row_skipped", park_id=park_id, list=key, row_index=row_index)
    return rows, len(raw_rows) - len(rows)


def _normalize_name(name: str) -> str:
    """Drop case, accents, punctuation, trademark signs and a "NEW!" label."""
    unmarked_name = name.replace("™", "").replace("℠", "").replace("NEW!", "")
    return "".join(filter(str.isalnum, normalize("NFKD", unmarked_name).casefold()))


@cache
def _index_by_feed_id(park_id: ParkId) -> Mapping[str, Attraction]:
    return {
        feed_id: attraction
        for attraction in list_attractions(park_id)
        for feed_id in attraction.feed_ids
    }


@cache
def _index_by_name(park_id: ParkId) -> Mapping[str, Attraction]:
    return {
        _normalize_name(name): attraction
        for attraction in list_attractions(park_id)
        for name in (attraction.name, *attraction.feed_names)
    }


def _match_attraction(park_id: ParkId, row: LiveRow) -> Attraction | None:
    matched_by_id = _index_by_feed_id(park_id).get(row.id)
    return matched_by_id or _index_by_name(park_id).get(_normalize_name(row.name))


def _convert_live_row(row: LiveRow, attraction: Attraction | None) -> AttractionWait:
    status = _STATUS_BY_FEED_STATUS.get(row.status or "", WaitStatus.UNKNOWN)
    wait = AttractionWait(
        attraction_id=attraction.id if attraction else f"{UNCATALOGED_ID_PREFIX}{row.id}",
        name=attraction.name if attraction else row.name,
        status=status,
    )
    # A closed ride often posts a wait of 0, and a cancelled show keeps its times.
    if status is not WaitStatus.OPERATING:
        return wait
    if row.standby_minutes is not None and 0 <= row.standby_minutes <= MAX_WAIT_MINUTES:
        wait.wait_minutes = round(row.standby_minutes)
    wait.show_times = sorted(
        show_time.start_time.astimezone(dt.UTC)
        for show_time in row.showtimes or []
        if show_time.type == "Performance Time"
    )
    return wait


def _rank_wait(wait: AttractionWait) -> tuple[bool, bool, bool]:
    is_operating = wait.status is WaitStatus.OPERATING
    return is_operating, wait.wait_minutes is not None, wait.status is WaitStatus.DOWN


def parse_waits(park_id: ParkId, document: object) -> list[AttractionWait]:
    """Convert a `/live` document to one wait per attraction, sorted by id."""
    rows, _ = _validate_rows(park_id, document, "liveData", LiveRow)
    waits = []
    for row in rows:
        if row.entity_type not in ("ATTRACTION", "SHOW"):
            continue
        attraction = _match_attraction(park_id, row)
        wait = _convert_live_row(row, attraction)
        # Street performers are shows with no queue and no catalog entry.
        if attraction or row.entity_type == "ATTRACTION" or wait.wait_minutes is not None:
            waits.append(wait)
    if not waits:
        raise WaitFeedError("the response lists no attraction")
    # A ride and its seasonal overlay are two rows. The one that is running ranks last, and wins.
    wait_by_id = {wait.attraction_id: wait for wait in sorted(waits, key=_rank_wait)}
    return [wait_by_id[attraction_id] for attraction_id in sorted(wait_by_id)]


def _get_closing_time(row: ScheduleRow) -> dt.datetime:
    """Return the closing time, on the next day if the row dates it before the opening."""
    is_past_midnight = row.closing_time <= row.opening_time
    return row.closing_time + dt.timedelta(days=1 if is_past_midnight else 0)


def parse_park_days(park_id: ParkId, document: object, *, is_sample: bool) -> list[ParkDay]:
    """Convert a `/schedule` document to regular hours, sorted by date.

    Early entry and parties are not regular hours. A date between two open dates that has no
    `OPERATING` row is a closed day, unless a malformed row could have been that row.
    """
    rows, malformed_row_count = _validate_rows(park_id, document, "schedule", ScheduleRow)
    operating_rows = [row for row in rows if row.type == "OPERATING"]
    if not operating_rows:
        raise WaitFeedError("the response lists no regular hours")
    first_date = min(row.date for row in operating_rows)
    day_count = (max(row.date for row in operating_rows) - first_date).days + 1
    if day_count > MAX_SCHEDULE_DAYS:
        raise WaitFeedError(f"the schedule spans more than {MAX_SCHEDULE_DAYS} days")

    park_days = []
    for day_index in range(day_count):
        date = first_date + dt.timedelta(days=day_index)
        day_rows = [row for row in operating_rows if row.date == date]
        if day_rows or malformed_row_count == 0:
            park_days.append(
                ParkDay(
                    park_id=park_id,
                    date=date,
                    opens_at=min((row.opening_time for row in day_rows), default=None),
                    closes_at=max((_get_closing_time(row) for row in day_rows), default=None),
                    is_sample=is_sample,
                )
            )
    return park_days
