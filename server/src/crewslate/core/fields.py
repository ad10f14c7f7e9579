"""Constrained field types. The app's forms apply the same limits, from `client/domain/validation.js`."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, Field, PlainSerializer, StringConstraints, WithJsonSchema

MAX_LINE_LENGTH = 200
MAX_ADDRESS_LENGTH = 500
MAX_NOTE_LENGTH = 10_000
MAX_LINE_COUNT = 500
MAX_CENTS = 999_999_999

# PostgreSQL cannot store NUL in text.
_TEXT_PATTERN = r"^[^\x00]*$"
EMAIL_PATTERN = r"^[^\x00\s@,;<>]+@[^\x00\s@,;<>.]+(\.[^\x00\s@,;<>.]+)+$"

_Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, pattern=_TEXT_PATTERN)]
LineText = Annotated[_Text, StringConstraints(max_length=MAX_LINE_LENGTH)]
AddressText = Annotated[_Text, StringConstraints(max_length=MAX_ADDRESS_LENGTH)]
NoteText = Annotated[_Text, StringConstraints(max_length=MAX_NOTE_LENGTH)]
EmailText = Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_LINE_LENGTH, pattern=EMAIL_PATTERN)]

Cents = Annotated[int, Field(ge=0, le=MAX_CENTS)]

# A Decimal in Python and a number in JSON.
DecimalNumber = Annotated[Decimal, PlainSerializer(float, when_used="json"), WithJsonSchema({"type": "number"})]
Hours = Annotated[DecimalNumber, Field(gt=0, le=10_000, decimal_places=2)]
Quantity = Annotated[DecimalNumber, Field(gt=0, le=1_000_000, decimal_places=3)]
# `decimal_places` ignores trailing zeros, and PostgreSQL rejects a value with thousands of them.
ROUND_TO_HUNDREDTHS = AfterValidator(lambda number: round(number, 2))
MarginPercent = Annotated[DecimalNumber, Field(ge=0, le=200, decimal_places=2), ROUND_TO_HUNDREDTHS]
VatPercent = Annotated[DecimalNumber, Field(ge=0, le=100, decimal_places=2), ROUND_TO_HUNDREDTHS]

# The bounds keep date arithmetic and time zone conversion from overflowing.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC)),
    AfterValidator(lambda time: time.astimezone(UTC)),
]
CalendarDate = Annotated[date, Field(ge=date(1970, 1, 1), lt=date(2200, 1, 1))]
