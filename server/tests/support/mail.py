import re
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller

from crewslate.core.mail import SmtpMailer

NEW_PASSWORD = "battery staple"
UNKNOWN_MAILBOX = "unknown.mailbox@example.com"


class SmtpServer:
    """A real SMTP server on the loopback interface. aiosmtpd prescribes the names of the `handle_` methods."""

    def __init__(self, port):
        self.messages = []
        self.recipients = []
        self._controller = Controller(self, hostname="127.0.0.1", port=port)
        self._controller.start()
        self._is_listening = True

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == UNKNOWN_MAILBOX:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients += envelope.rcpt_tos
        return "250 OK"

    def build_mailer(self, settings, smtp_security="none"):
        smtp_settings = {
            "smtp_host": "127.0.0.1",
            "smtp_port": self._controller.port,
            "smtp_security": smtp_security,
            "mail_from": "no-reply@crewslate.example",
        }
        return SmtpMailer(settings.model_copy(update=smtp_settings))

    def get_latest_code(self):
        return extract_code(self.messages[-1].get_content())

    def stop_listening(self):
        if self._is_listening:
            self._controller.stop()
            self._is_listening = False


def extract_code(body):
    return re.search(r"Code: (\d{3} \d{3} \d{3})", body)[1]


async def request_reset(client, email):
    return await client.post("/auth/password-reset", json={"email": email})


async def redeem_code(client, email, code, new_password=NEW_PASSWORD):
    payload = {"email": email, "code": code, "newPassword": new_password}
    return await client.post("/auth/password-reset/confirm", json=payload)
