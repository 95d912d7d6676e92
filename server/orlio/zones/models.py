"""The table of the published zone list."""

from sqlalchemy import Text
from sqlmodel import Field, SQLModel

PUBLISHED_LIST_ID = 1


class ZoneList(SQLModel, table=True):
    """The one published list. It is only read and replaced whole, so it is stored as served."""

    __tablename__ = "zone_list"

    id: int = Field(default=PUBLISHED_LIST_ID, primary_key=True)
    zones_json: str = Field(sa_type=Text)
    is_bundled: bool
