from datetime import datetime

from crewslate.core.schemas import ResponseSchema


class InvitationResponse(ResponseSchema):
    """`email` is the member's personal address, which received the code."""

    email: str
    expires_at: datetime
