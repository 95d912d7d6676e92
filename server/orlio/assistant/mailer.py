"""Mail to the operator."""

from typing import Protocol

from aiosmtplib import SMTPException
from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
from fastapi_mail.errors import ConnectionErrors
from pydantic import NameEmail, SecretStr

from orlio.settings import Settings

SMTP_TIMEOUT_SECONDS = 15


class MailError(Exception):
    """The SMTP server is unreachable or refused the message."""


class Mailer(Protocol):
    async def send_mail(self, subject: str, text: str) -> None:
        """Send plain text to the operator, or raise `MailError`."""


class SmtpMailer:
    def __init__(self, config: ConnectionConfig, recipient: str) -> None:
        self._client = FastMail(config)
        self._recipient = NameEmail("", recipient)

    async def send_mail(self, subject: str, text: str) -> None:
        message = MessageSchema(
            subject=subject, recipients=[self._recipient], body=text, subtype=MessageType.plain
        )
        try:
            await self._client.send_message(message)
        except (ConnectionErrors, SMTPException) as error:
            raise MailError(type(error).__name__) from error


def create_mailer(settings: Settings) -> Mailer | None:
    """Return a mailer for the configured SMTP server, or None if there is none."""
    if not (settings.smtp_host and settings.smtp_from and settings.smtp_to):
        return None
    config = ConnectionConfig(
        MAIL_SERVER=settings.smtp_host,
        MAIL_PORT=settings.smtp_port,
        MAIL_STARTTLS=settings.smtp_security == "starttls",
        MAIL_SSL_TLS=settings.smtp_security == "tls",
        USE_CREDENTIALS=settings.smtp_username is not None,
        MAIL_USERNAME=settings.smtp_username or "",
        MAIL_PASSWORD=settings.smtp_password or SecretStr(""),
        MAIL_FROM=settings.smtp_from,
        TIMEOUT=SMTP_TIMEOUT_SECONDS,
    )
    return SmtpMailer(config, settings.smtp_to)
