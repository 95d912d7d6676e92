"""The response bodies of /fx and /fees."""

from datetime import datetime
from typing import Literal

from orlio.schemas import ApiSchema


class FxRate(ApiSchema):
    """The units of `quote` that one USD buys. `isSample` marks a rate from a stand-in feed."""

    base: Literal["USD"] = "USD"
    quote: str
    rate: float
    fetched_at: datetime
    is_sample: bool


class CountryFeeRule(ApiSchema):
    """The default card surcharge of a home country. A country without a rule has none."""

    country: str
    fee_name: str
    default_pct: float
