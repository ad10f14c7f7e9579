from crewslate.core.mail import MailMessage


class FakeMailer:
    """Prints each message and keeps the latest one per recipient."""

    def __init__(self) -> None:
        self._message_by_recipient: dict[str, MailMessage] = {}

    async def check_connection(self) -> None:
        """There is no mail server that could be unavailable."""

    async def send_message(self, message: MailMessage) -> None:
        self._message_by_recipient[message.recipient.lower()] = message
        print(f"Mail to {message.recipient}: {message.subject}\n{message.body}", flush=True)

    def get_latest_message(self, recipient: str) -> MailMessage | None:
        return self._message_by_recipient.get(recipient.lower())
