"""Tables of the rate limits."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel


class RateLimitCounter(SQLModel, table=True):
    """The requests that one subject, an install or a hashed address, made in its current window."""

    __tablename__ = "rate_limit_counter"

    name: str = Field(primary_key=True)
    subject: str = Field(primary_key=True)
    window_ends_at: datetime
    request_count: int


class Install(SQLModel, table=True):
    """An install id that has passed the per-address limit on new ids."""

    id: UUID = Field(primary_key=True)
    created_at: datetime
