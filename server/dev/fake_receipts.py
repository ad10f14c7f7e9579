from pydantic import ValidationError

from crewslate.core.errors import InvalidReceiptError
from crewslate.core.fields import LineText, Timestamp
from crewslate.core.receipts import VerifiedReceipt
from crewslate.core.schemas import RequestSchema


class FakeReceipt(RequestSchema):
    """The unsigned JSON text that the app's fake billing adapter issues."""

    subscription_id: LineText
    issued_at: Timestamp
    expires_at: Timestamp
    will_renew: bool


class FakeReceiptVerifier:
    async def verify_receipt(self, receipt: str) -> VerifiedReceipt:
        try:
            return VerifiedReceipt(**dict(FakeReceipt.model_validate_json(receipt)))
        except ValidationError as error:
            message = "receipt must be JSON text with subscriptionId, issuedAt, expiresAt and willRenew"
            raise InvalidReceiptError(message) from error
