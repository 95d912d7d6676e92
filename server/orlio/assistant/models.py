"""Tables of the assistant. None of them holds a question."""

import datetime as dt
from uuid import UUID

from sqlmodel import Field, SQLModel


class MessageUsage(SQLModel, table=True):
    """The messages that one install sent on one date in Orlando."""

    __tablename__ = "message_usage"

    date: dt.date = Field(primary_key=True)
    install_id: UUID = Field(primary_key=True)
    message_count: int


class ModelUsage(SQLModel, table=True):
    """The requests that all installs made to the model on one date in Orlando."""

    __tablename__ = "model_usage"

    date: dt.date = Field(primary_key=True)
    request_count: int


class AnswerReport(SQLModel, table=True):
    """An answer that a user reported. It is not linked to an install."""

    __tablename__ = "answer_report"

    id: int | None = Field(default=None, primary_key=True)
    created_at: dt.datetime = Field(index=True)
    mailed_at: dt.datetime | None = None
    reason: str
    answer: str
    comment: str | None
    responder: str
    language: str
    park_id: str | None
