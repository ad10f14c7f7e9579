"""The interface that a store integration implements on the server."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

from crewslate.core.errors import InvalidReceiptError


@dataclass(frozen=True)
class VerifiedReceipt:
    """The state of a store subscription at `issued_at`. `subscription_id` stays the same across its renewals."""

    subscription_id: str
    issued_at: datetime
    expires_at: datetime
    will_renew: bool


class ReceiptVerifier(Protocol):
    async def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        """Raise `InvalidReceiptError` unless the store issued `receipt`."""


class RejectingReceiptVerifier:
    async def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        raise InvalidReceiptError("receipt cannot be verified: the server has no store integration")
