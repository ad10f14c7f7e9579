"""Outgoing mail."""

import asyncio
import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from typing import Protocol

import aiosmtplib
from email_validator import EmailNotValidError, validate_email

from crewslate.core.errors import MailUnavailableError, RecipientRejectedError
from crewslate.core.logs import describe_error_chain
from crewslate.core.settings import Settings

# Below the app's request timeout of 15 s, so that the app receives the error.
SMTP_TIMEOUT_SECONDS = 10

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class MailMessage:
    """`subject` becomes a header, so users' text belongs in `body` only."""

    recipient: str
    subject: str
    body: str


class Mailer(Protocol):
    async def check_connection(self) -> None:
        """Raise `MailUnavailableError` unless the mail server accepts a connection."""

    async def send_message(self, message: MailMessage) -> None:
        """Raise `MailUnavailableError` or `RecipientRejectedError` unless the mail server accepts `message`."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def check_connection(self) -> None:
        async with self._open_connection() as connection:
            await connection.noop()

    async def send_message(self, message: MailMessage) -> None:
        async with self._open_connection() as connection:
            await connection.send_message(_build_email(message, sender=str(self._settings.mail_from)))

    @asynccontextmanager
    async def _open_connection(self) -> AsyncIterator[aiosmtplib.SMTP]:
        settings = self._settings
        if not settings.smtp_host:
            raise MailUnavailableError("SMTP_HOST is not set", code="mail_not_configured")
        connection = aiosmtplib.SMTP(
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SECONDS), connection:
                yield connection
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise RecipientRejectedError("mail server refused the recipient") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            reply_code = getattr(error, "code", None)
            logger.warning(
                "request to SMTP_HOST failed with reply_code=%s: %s", reply_code, describe_error_chain(error)
            )
            raise MailUnavailableError("mail server is unavailable") from error


def _build_email(message: MailMessage, sender: str) -> EmailMessage:
    email = EmailMessage()
    email["From"] = formataddr(("Crewslate", sender))
    email["To"] = _encode_recipient(message.recipient)
    email["Subject"] = message.subject
    email["Date"] = formatdate(usegmt=True)
    email["Message-ID"] = make_msgid(domain=sender.rpartition("@")[2])
    email.set_content(message.body, cte="quoted-printable")
    return email


def _encode_recipient(recipient: str) -> str:
    # The header parser decodes an RFC 2047 encoded word, which can hide a line break or a second address.
    if "=?" in recipient:
        raise RecipientRejectedError("recipient must not contain an encoded word")
    try:
        address = validate_email(recipient, allow_smtputf8=False, check_deliverability=False)
    except EmailNotValidError as error:
        raise RecipientRejectedError(f"recipient is not a valid address: {error}") from error
    return f"{address.local_part}@{address.ascii_domain}"
