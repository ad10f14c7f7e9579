import pytest

from crewslate.core.errors import MailUnavailableError, RecipientRejectedError
from crewslate.core.mail import MailMessage


async def test_starttls_setting_refuses_a_server_without_encryption(smtp_server, settings):
    mailer = smtp_server.build_mailer(settings, smtp_security="starttls")

    with pytest.raises(MailUnavailableError):
        await mailer.send_message(MailMessage("anna@example.com", "Subject", "Body"))


async def test_international_domain_is_sent_as_ascii(smtp_server, settings):
    await smtp_server.build_mailer(settings).send_message(MailMessage("anna@müller.example", "Subject", "Body"))

    assert smtp_server.recipients == ["anna@xn--mller-kva.example"]


@pytest.mark.parametrize(
    "recipient",
    ["anna@example.com\r\nBcc: eve@example.com", "group:anna@example.com", "=?utf-8?q?a=2Cb?=@example.com"],
)
async def test_recipient_with_header_syntax_is_rejected(smtp_server, settings, recipient):
    with pytest.raises(RecipientRejectedError):
        await smtp_server.build_mailer(settings).send_message(MailMessage(recipient, "Subject", "Body"))
