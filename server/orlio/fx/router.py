"""Exchange rates and card fees."""

from typing import Annotated

from fastapi import APIRouter, Query

from orlio.dependencies import ServicesDep, SessionDep
from orlio.errors import ApiError
from orlio.fx.fees import get_fee_rules
from orlio.fx.models import BASE_CURRENCY
from orlio.fx.schemas import CountryFeeRule, FxRate
from orlio.fx.service import find_rate

router = APIRouter(tags=["fx"])


@router.get("/fx")
async def get_exchange_rate(
    quote: Annotated[str, Query(pattern=r"^[A-Za-z]{3}$", description="An ISO 4217 code")],
    session: SessionDep,
    services: ServicesDep,
) -> FxRate:
    """Return the last fetched rate of `quote`, or 404 `rate_unavailable`."""
    quote = quote.upper()
    if quote == BASE_CURRENCY:
        return FxRate(quote=quote, rate=1, fetched_at=services.clock.now(), is_sample=False)
    stored_rate = await find_rate(session, quote, include_samples=services.is_sample_data_allowed)
    if stored_rate is None:
        raise ApiError(404, "rate_unavailable", f"There is no exchange rate for quote {quote}.")
    return FxRate.model_validate(stored_rate, from_attributes=True)


@router.get("/fees")
async def list_fee_rules() -> list[CountryFeeRule]:
    """Return the default card surcharge of each country that has one."""
    return get_fee_rules()
