"""One valid request per route. The fuzz tests mutate them, and the load benchmark times them."""

import io
from dataclasses import dataclass, field
from datetime import date, timedelta
from uuid import uuid4

import httpx
from PIL import Image, ImageDraw

from orlio.catalog.models import ParkId
from orlio.catalog.service import list_attractions
from orlio.dependencies import INSTALL_ID_HEADER

PARK_ID = ParkId.MAGIC_KINGDOM
STOP_COUNT = 15


@dataclass(frozen=True)
class SampleRequest:
    method: str
    path: str
    query: dict[str, str] = field(default_factory=dict)
    body: dict[str, object] | None = None
    image: bytes | None = None

    async def send(self, client: httpx.AsyncClient) -> httpx.Response:
        """Send the request from a new install, which no per-install limit applies to yet."""
        return await client.request(
            self.method,
            self.path,
            params=self.query,
            json=self.body,
            files={"image": self.image} if self.image else None,
            headers={INSTALL_ID_HEADER: str(uuid4())},
        )


def _draw_price_tag() -> bytes:
    image = Image.new("RGB", (1200, 1600), "white")
    ImageDraw.Draw(image).text((300, 700), "$19.99", fill="black", font_size=180)
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def create_sample_requests(today: date) -> dict[str, SampleRequest]:
    """Return the requests by path."""
    rides = [attraction for attraction in list_attractions(PARK_ID) if attraction.kind == "ride"]
    stops = [{"id": ride.id, "kind": "ride", "attractionId": ride.id} for ride in rides]
    meal = {"id": "dinner", "kind": "meal", "time": "18:00", "isFixedTime": True}
    day_plan: dict[str, object] = {
        "parkId": PARK_ID,
        "date": today.isoformat(),
        "stops": [meal, *stops[: STOP_COUNT - 1]],
    }
    trip_days = [
        {"id": park_id, "parkId": park_id, "date": (today + timedelta(days=index)).isoformat()}
        for index, park_id in enumerate(ParkId)
    ]
    question: dict[str, object] = {
        "parkId": PARK_ID,
        "language": "en",
        "partyAges": [38, 5],
        "partyHeightsCm": [None, 108],
        "question": "What should we ride next?",
        "history": [{"role": "user", "text": "Is Space Mountain open?"}],
    }
    report: dict[str, object] = {
        "answer": "Space Mountain has a 20 minute wait.",
        "reason": "incorrect",
        "comment": "It was 45.",
        "responder": "builtin",
        "language": "en",
    }
    requests = [
        SampleRequest("GET", "/health"),
        SampleRequest("GET", "/geo"),
        SampleRequest("GET", "/fx", {"quote": "BRL"}),
        SampleRequest("GET", "/fees"),
        SampleRequest("GET", "/zones"),
        SampleRequest("GET", "/attractions", {"parkId": PARK_ID}),
        SampleRequest("GET", "/waits", {"parkId": PARK_ID}),
        SampleRequest("GET", "/forecast", {"parkId": PARK_ID, "attractionId": rides[0].id}),
        SampleRequest("POST", "/ocr", image=_draw_price_tag()),
        SampleRequest("POST", "/assistant", body=question),
        SampleRequest("POST", "/assistant/reports", body=report),
        SampleRequest("POST", "/plans/timeline", body=day_plan),
        SampleRequest("POST", "/plans/item-order", body=day_plan),
        SampleRequest("POST", "/plans/day-order", body={"days": trip_days}),
    ]
    return {request.path: request for request in requests}
