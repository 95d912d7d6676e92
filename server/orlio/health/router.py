"""`GET /health`."""

from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from orlio.dependencies import SessionDep
from orlio.schemas import ApiSchema

router = APIRouter(tags=["health"])


class HealthResponse(ApiSchema):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(session: SessionDep) -> HealthResponse:
    """Answer 200 when the database answers, and 503 otherwise."""
    await session.exec(select(1))
    return HealthResponse()
