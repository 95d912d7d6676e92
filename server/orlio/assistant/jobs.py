"""Mails reported answers, and enforces the retention of the assistant's tables."""

from datetime import timedelta

from sqlmodel import col, delete, select, update

from orlio.assistant.mailer import MailError
from orlio.assistant.models import AnswerReport, MessageUsage, ModelUsage
from orlio.assistant.reports import format_report
from orlio.clock import get_park_date
from orlio.jobs.job import JobError
from orlio.services import Services

MAX_REPORTS_PER_MAIL = 100
REPORT_RETENTION = timedelta(days=90)
USAGE_RETENTION = timedelta(days=1)


async def mail_reports(services: Services) -> None:
    """Mail the new reports to the operator in one message, if SMTP is set."""
    if services.mailer is None:
        return
    statement = select(AnswerReport).where(col(AnswerReport.mailed_at).is_(None))
    async with services.session_factory() as session:
        rows = await session.exec(
            statement.order_by(col(AnswerReport.id)).limit(MAX_REPORTS_PER_MAIL)
        )
        reports = rows.all()
    if not reports:
        return
    text = "\n\n-----\n\n".join(map(format_report, reports))
    try:
        await services.mailer.send_mail(f"Orlio: reported answers ({len(reports)})", text)
    except MailError as error:
        raise JobError(f"Sending the reports to SMTP_HOST failed with {error}.") from error
    async with services.session_factory.begin() as session:
        await session.exec(
            update(AnswerReport)
            .where(col(AnswerReport.id).in_([report.id for report in reports]))
            .values(mailed_at=services.clock.now())
        )


async def prune_assistant(services: Services) -> None:
    """Delete reports older than 90 days, and message counts from before yesterday."""
    now = services.clock.now()
    first_kept_date = get_park_date(now) - USAGE_RETENTION
    async with services.session_factory.begin() as session:
        await session.exec(delete(MessageUsage).where(col(MessageUsage.date) < first_kept_date))
        await session.exec(delete(ModelUsage).where(col(ModelUsage.date) < first_kept_date))
        await session.exec(
            delete(AnswerReport).where(col(AnswerReport.created_at) < now - REPORT_RETENTION)
        )
