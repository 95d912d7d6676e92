"""The table of exchange rates."""

from datetime import datetime

from sqlmodel import Field, SQLModel

BASE_CURRENCY = "USD"


class ExchangeRate(SQLModel, table=True):
    """The last valid rate of one currency, in units per USD."""

    __tablename__ = "exchange_rate"

    quote: str = Field(primary_key=True)
    rate: float
    fetched_at: datetime
    is_sample: bool
