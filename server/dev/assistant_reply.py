"""Reads the event stream of POST /assistant, for tests and benchmarks."""

import json
from dataclasses import dataclass
from typing import Any, Self


@dataclass(frozen=True)
class AssistantReply:
    events: list[tuple[str, dict[str, Any]]]
    """Each event's name and data."""

    @classmethod
    def from_body(cls, body: str) -> Self:
        blocks = [block for block in body.split("\n\n") if block.startswith("event: ")]
        fields = [dict(line.split(": ", 1) for line in block.split("\n")) for block in blocks]
        return cls([(row["event"], json.loads(row["data"])) for row in fields])

    @property
    def event_names(self) -> list[str]:
        return [name for name, _ in self.events]

    @property
    def start(self) -> dict[str, Any]:
        return dict(self.events)["start"]

    @property
    def text(self) -> str:
        return "".join(data["text"] for name, data in self.events if name == "delta")

    @property
    def cards(self) -> list[dict[str, Any]]:
        return list(dict(self.events).get("attractions", {"items": []})["items"])

    @property
    def card_names(self) -> list[str]:
        return [card["name"] for card in self.cards]
