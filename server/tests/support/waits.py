"""Builders of wait feed documents, and a feed that serves them."""

from orlio.catalog.models import ParkId
from orlio.catalog.service import get_park
from orlio.waits.feed import WaitFeedError

SPACE_MOUNTAIN_ID = "magic-kingdom--space-mountain"
SPACE_MOUNTAIN_FEED_ID = "b2260923-9315-40fd-9c6b-44dd811dbe64"


def create_live_row(wait_minutes=20, **overrides):
    return {
        "id": SPACE_MOUNTAIN_FEED_ID,
        "name": "Space Mountain",
        "entityType": "ATTRACTION",
        "status": "OPERATING",
        "queue": {"STANDBY": {"waitTime": wait_minutes}},
        "lastUpdated": "2027-01-12T19:04:00Z",
        **overrides,
    }


def create_schedule_row(date="2027-01-12", opens="09:00", closes="21:00", type="OPERATING"):
    return {
        "date": date,
        "type": type,
        "openingTime": f"{date}T{opens}:00-05:00",
        "closingTime": f"{date}T{closes}:00-05:00",
    }


class StubWaitFeed:
    """Serves `live_rows` and `schedule_rows` for Magic Kingdom, and fails for the other parks."""

    is_sample = False

    def __init__(self):
        self.live_rows = [create_live_row()]
        self.schedule_rows = [create_schedule_row(), create_schedule_row("2027-01-13")]

    async def fetch_document(self, park_feed_id, resource):
        if park_feed_id != get_park(ParkId.MAGIC_KINGDOM).feed_id:
            raise WaitFeedError("the feed answered HTTP 500")
        return {"liveData": self.live_rows, "schedule": self.schedule_rows}
