"""The unvalidated form to which table rows, vCards and phone contacts are all converted."""

from dataclasses import dataclass, field
from typing import NamedTuple

from crewslate.customers.importing.schemas import LabelledValue, PhoneContact


class SourceValue(NamedTuple):
    label: str
    value: str


class SourceContact(NamedTuple):
    label: str
    phone: str = ""
    email: str = ""


class SourceSite(NamedTuple):
    label: str
    address: str
    access_note: str = ""


@dataclass
class SourceRow:
    """The first valid entry of `phones`, `emails` and `addresses` is the main one; others become contacts or sites."""

    row_number: int
    name: str = ""
    company: str = ""
    vat_id: str = ""
    phones: list[SourceValue] = field(default_factory=list)
    emails: list[SourceValue] = field(default_factory=list)
    addresses: list[SourceValue] = field(default_factory=list)
    notes: list[str] = field(default_factory=list)
    tags: list[str] = field(default_factory=list)
    contacts: list[SourceContact] = field(default_factory=list)
    sites: list[SourceSite] = field(default_factory=list)
    unreadable_text: str | None = None


def convert_phone_contact(row_number: int, contact: PhoneContact) -> SourceRow:
    return SourceRow(
        row_number,
        name=contact.name or "",
        company=contact.company or "",
        phones=_convert_values(contact.phones),
        emails=_convert_values(contact.emails),
        addresses=_convert_values(contact.addresses),
        notes=[contact.note or ""],
    )


def _convert_values(values: list[LabelledValue] | None) -> list[SourceValue]:
    return [SourceValue(item.label or "", item.value or "") for item in values or []]
