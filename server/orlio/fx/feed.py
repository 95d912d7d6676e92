"""The client of an exchange-rate feed in the Frankfurter v2 format."""

from dataclasses import dataclass
from typing import Annotated, Literal, Protocol

import httpx
import structlog
from pydantic import BaseModel, Field, TypeAdapter, ValidationError

logger = structlog.get_logger()

_ROW_LIST_ADAPTER = TypeAdapter(list[object])


class FxFeedError(Exception):
    """The feed is unreachable, or its response is not a list of rates."""


class FxFeed(Protocol):
    @property
    def is_sample(self) -> bool:
        """Whether the rates come from a stand-in."""

    async def fetch_rates(self) -> dict[str, float]:
        """Return the units per USD, all positive and finite, by ISO 4217 code."""


class _RateRow(BaseModel):
    base: Literal["USD"]
    quote: Annotated[str, Field(pattern=r"^[A-Z]{3}$")]
    rate: Annotated[float, Field(gt=0, allow_inf_nan=False, strict=True)]


@dataclass(frozen=True)
class HttpFxFeed:
    http_client: httpx.AsyncClient
    base_url: str
    is_sample: bool = False

    async def fetch_rates(self) -> dict[str, float]:
        """Return the valid rates. An invalid row is skipped, so that it costs only its currency."""
        rows = await self._fetch_rows()
        rates: dict[str, float] = {}
        for row_index, row in enumerate(rows):
            try:
                rate_row = _RateRow.model_validate(row)
            except ValidationError:
                logger.warning("rate_row_skipped", row_index=row_index)
            else:
                rates[rate_row.quote] = rate_row.rate
        return rates

    async def _fetch_rows(self) -> list[object]:
        try:
            response = await self.http_client.get(f"{self.base_url}/rates", params={"base": "USD"})
        except httpx.HTTPError as error:
            raise FxFeedError(f"The rate feed request failed: {type(error).__name__}.") from error
        if not response.is_success:
            raise FxFeedError(f"The rate feed answered with status {response.status_code}.")
        try:
            return _ROW_LIST_ADAPTER.validate_json(response.content)
        except ValidationError as error:
            raise FxFeedError("The rate feed's response is not a JSON array.") from error
