"""Everything that the planner knows about one park on one date."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date, datetime

from orlio.catalog.models import ParkId
from orlio.planner.hours import OpeningHours
from orlio.planner.simulation import WaitCurve
from orlio.waits.schemas import Attribution


@dataclass(frozen=True, kw_only=True)
class ParkConditions:
    """`now_minute` and the live fields keep their defaults unless `date` is today."""

    park_id: ParkId
    date: date
    hours: OpeningHours | None
    """None when the schedule says that the park is closed."""
    typical_curves: Mapping[str, WaitCurve]
    now_minute: int | None = None
    live_curves: Mapping[str, WaitCurve] = field(default_factory=dict)
    """Curves from `now_minute` on, corrected by today's waits."""
    closed_ids: frozenset[str] = frozenset()
    down_ids: frozenset[str] = frozenset()
    waits_as_of: datetime | None = None
    attribution: Attribution | None = None
    is_sample: bool = False

    def find_curve(self, attraction_id: str) -> WaitCurve | None:
        """Return the best available forecast, or None for an attraction with no history."""
        return self.live_curves.get(attraction_id) or self.typical_curves.get(attraction_id)
