import asyncio
from dataclasses import replace
from email import message_from_bytes, policy

import pytest
from sqlmodel import select

from dev.processes import find_free_port
from orlio.assistant.jobs import mail_reports, prune_assistant
from orlio.assistant.mailer import create_mailer
from orlio.assistant.models import AnswerReport, MessageUsage
from orlio.jobs.job import JobError

REPORT = {
    "answer": "待ち時間は5分です。",
    "reason": "incorrect",
    "comment": "It was 50.\r\nBcc: someone@example.com",
    "responder": "builtin",
    "language": "ja",
    "parkId": "epcot",
}


class StubSmtpServer:
    """Accepts every command, and keeps the messages."""

    def __init__(self):
        self.messages = []

    async def handle_connection(self, reader, writer):
        writer.write(b"220 ready\r\n")
        async for command in reader:
            if command.startswith(b"DATA"):
                writer.write(b"354 continue\r\n")
                data = await reader.readuntil(b"\r\n.\r\n")
                self.messages.append(message_from_bytes(data[:-3], policy=policy.default))
            writer.write(b"221 bye\r\n" if command.startswith(b"QUIT") else b"250 ok\r\n")
        writer.close()


def add_mailer(services, port):
    settings = services.settings.model_copy(
        update={
            "smtp_host": "127.0.0.1",
            "smtp_port": port,
            "smtp_security": "none",
            "smtp_from": "orlio@example.com",
            "smtp_to": "operator@example.com",
        }
    )
    return replace(services, mailer=create_mailer(settings))


@pytest.fixture
def smtp_server():
    return StubSmtpServer()


@pytest.fixture
async def mailing_services(services, smtp_server):
    async with await asyncio.start_server(smtp_server.handle_connection, "127.0.0.1") as server:
        yield add_mailer(services, server.sockets[0].getsockname()[1])


@pytest.fixture
async def report(client):
    response = await client.post("/assistant/reports", json=REPORT)
    assert response.status_code == 204


async def test_report_is_stored(report, session):
    row = (await session.exec(select(AnswerReport))).one()

    assert (row.answer, row.reason, row.park_id) == (REPORT["answer"], "incorrect", "epcot")


@pytest.mark.parametrize(
    "overrides", [{"answer": ""}, {"reason": "boring"}, {"comment": "a" * 501}]
)
async def test_invalid_report_is_rejected(client, overrides):
    response = await client.post("/assistant/reports", json=REPORT | overrides)

    assert response.status_code == 422


async def test_report_is_mailed_as_plain_text_to_the_operator(
    report, mailing_services, smtp_server
):
    await mail_reports(mailing_services)

    (message,) = smtp_server.messages
    assert (message["To"].addresses[0].addr_spec, message["Bcc"]) == ("operator@example.com", None)
    assert REPORT["answer"] in message.get_body(["plain"]).get_content()


async def test_report_is_mailed_once(report, mailing_services, smtp_server):
    await mail_reports(mailing_services)
    await mail_reports(mailing_services)

    assert len(smtp_server.messages) == 1


async def test_report_is_mailed_after_smtp_recovers(
    report, services, mailing_services, smtp_server
):
    with pytest.raises(JobError):
        await mail_reports(add_mailer(services, find_free_port()))

    await mail_reports(mailing_services)

    assert len(smtp_server.messages) == 1


async def test_report_stays_unmailed_without_smtp(report, services, session):
    await mail_reports(services)

    assert (await session.exec(select(AnswerReport.mailed_at))).all() == [None]


@pytest.mark.parametrize(("days", "expected"), [(90, 1), (91, 0)])
async def test_report_is_deleted_after_90_days(report, services, session, clock, days, expected):
    clock.advance(days=days)

    await prune_assistant(services)

    assert len((await session.exec(select(AnswerReport))).all()) == expected


@pytest.mark.parametrize(("days", "expected"), [(1, 1), (2, 0)])
async def test_message_count_is_deleted_after_the_next_day(
    ask_question, services, session, clock, days, expected
):
    await ask_question("Where to eat?")
    clock.advance(days=days)

    await prune_assistant(services)

    assert len((await session.exec(select(MessageUsage))).all()) == expected
