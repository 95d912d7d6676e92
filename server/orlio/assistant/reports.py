"""Reported answers: storage, and their text in the operator's mail."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from orlio.assistant.models import AnswerReport
from orlio.assistant.schemas import ReportRequest


async def store_report(session: AsyncSession, report: ReportRequest, now: datetime) -> None:
    session.add(AnswerReport(**report.model_dump(mode="json", by_alias=False), created_at=now))
    await session.commit()


def format_report(report: AnswerReport) -> str:
    return "\n".join(
        [
            f"Report {report.id} at {report.created_at.isoformat(timespec='seconds')}",
            f"Reason: {report.reason}",
            f"Responder: {report.responder}",
            f"Language: {report.language}",
            f"Park: {report.park_id or '-'}",
            f"Comment: {report.comment or '-'}",
            f"Answer:\n{report.answer}",
        ]
    )
