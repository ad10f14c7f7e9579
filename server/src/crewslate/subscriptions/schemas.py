from typing import Annotated

from pydantic import Field

from crewslate.core.schemas import RequestSchema


class ReceiptRequest(RequestSchema):
    """`receipt` is the text that the app's `Billing` adapter returned."""

    receipt: Annotated[str, Field(min_length=1, max_length=100_000)]
