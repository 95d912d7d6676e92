"""The table of learned profiles."""

from datetime import datetime

from pydantic import JsonValue
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel


class LearnedProfile(SQLModel, table=True):
    """A park's `ParkProfile` after the last learning run. Without a row, the seed applies."""

    __tablename__ = "learned_profile"

    park_id: str = Field(primary_key=True)
    profile: dict[str, JsonValue] = Field(sa_type=JSONB)
    learned_at: datetime
