from collections.abc import Iterable
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, SkipValidation

from crewslate.core.schemas import RequestSchema, ResponseSchema
from crewslate.customers.importing.limits import MAX_COLUMN_COUNT, MAX_ROW_COUNT
from crewslate.customers.schemas import CustomerContent

ColumnField = Literal[
    "name",
    "firstName",
    "middleName",
    "lastName",
    "company",
    "email",
    "phone",
    "address",
    "street",
    "postalCode",
    "city",
    "region",
    "country",
    "notes",
    "vatId",
    "tags",
    "contactName",
    "contactPhone",
    "contactEmail",
    "siteLabel",
    "siteAddress",
    "siteAccessNote",
    "unused",
]
RowStatus = Literal["new", "duplicate", "invalid"]
IssueCode = Literal[
    "missing_name",
    "unreadable_row",
    "already_imported",
    "same_email",
    "same_phone",
    "same_name",
    "invalid_email",
    "phone_in_scientific_notation",
    "phone_without_prefix",
    "value_too_long",
    "notes_truncated",
    "too_many_values",
]


class ImportCustomer(CustomerContent):
    id: UUID


class ImportColumn(ResponseSchema):
    """`header` is null in a file without a header row, and `sample` is null for a column without values."""

    index: int
    header: str | None
    sample: str | None
    field: ColumnField


class RowIssue(ResponseSchema):
    """A match names either a stored customer (`matchedId`) or an earlier row (`matchedRowNumber`)."""

    code: IssueCode
    value: str | None = None
    matched_name: str | None = None
    matched_id: UUID | None = None
    matched_row_number: int | None = None


class ImportRow(ResponseSchema):
    """`rowNumber` is the 1-based spreadsheet row, card or contact. `reason` explains a status other than `new`.

    `customer` is null for an invalid row, and otherwise is accepted unchanged by `POST /customers/import`.
    """

    row_number: int
    status: RowStatus
    customer: ImportCustomer | None
    reason: RowIssue | None
    warnings: list[RowIssue]


class SkippedRow(ResponseSchema):
    """A title or footer row."""

    row_number: int
    text: str


class ImportPreview(ResponseSchema):
    """`columns` is empty for vCards and contacts. `unusedProperties` holds vCard property names, such as `BDAY`."""

    format: Literal["csv", "xlsx", "vcard", "contacts"]
    columns: list[ImportColumn] = Field(default=[])
    skipped_rows: list[SkippedRow] = Field(default=[])
    unused_sheets: list[str] = Field(default=[])
    unused_properties: list[str] = Field(default=[])
    # Built during serialisation, so that one row is in memory at a time and the GIL is released between rows.
    rows: Iterable[ImportRow]


class LabelledValue(RequestSchema):
    label: str | None = None
    value: str | None = None


LabelledValues = Annotated[list[LabelledValue], Field(max_length=MAX_COLUMN_COUNT)]


class PhoneContact(RequestSchema):
    name: str | None = None
    company: str | None = None
    phones: LabelledValues | None = None
    emails: LabelledValues | None = None
    addresses: LabelledValues | None = None
    note: str | None = None


# `validate_items` validates the items of these two bodies in a thread. FastAPI would do so on the event loop.
class ContactsPreviewRequest(RequestSchema):
    contacts: Annotated[list[SkipValidation[PhoneContact]], Field(max_length=MAX_ROW_COUNT)]


class ImportRequest(RequestSchema):
    customers: Annotated[list[SkipValidation[ImportCustomer]], Field(max_length=MAX_ROW_COUNT)]


class ImportResult(ResponseSchema):
    """`existingCount` counts the ids that were already stored, as after a retry."""

    created_count: int
    existing_count: int
