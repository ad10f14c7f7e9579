"""Writes vCard 3.0, the version that the address books of iOS and Android both read.

vobject escapes and folds the lines. Its component objects are not used, because building them dominates the time.
"""

from collections.abc import Iterator, Sequence
from io import StringIO

from vobject.base import backslashEscape, foldOneLine

from crewslate.customers.schemas import CustomerContent


def write_vcards(customers: Sequence[CustomerContent]) -> bytes:
    stream = StringIO()
    for customer in customers:
        for line in ("BEGIN:VCARD", "VERSION:3.0", *_iterate_property_lines(customer), "END:VCARD"):
            foldOneLine(stream, line)
    return stream.getvalue().encode()


def _iterate_property_lines(customer: CustomerContent) -> Iterator[str]:
    given_name, _, family_name = customer.name.rpartition(" ")
    properties: list[tuple[str, str, str | None]] = [
        ("FN", _escape_text(customer.name), None),
        ("N", f"{_escape_text(family_name)};{_escape_text(given_name)};;;", None),
        ("ORG", _escape_text(customer.company), None),
        ("TEL", _escape_text(customer.phone), None),
        ("EMAIL", _escape_text(customer.email), None),
        ("ADR", _format_address(customer.address), None),
        ("CATEGORIES", ",".join(map(_escape_text, customer.tags)), None),
        ("NOTE", _escape_text(_build_note(customer)), None),
    ]
    for contact in customer.contacts:
        properties.append(("TEL", _escape_text(contact.phone), contact.label))
        properties.append(("EMAIL", _escape_text(contact.email), contact.label))
    properties += [("ADR", _format_address(site.address), site.label) for site in customer.sites]

    for index, (property_name, value, label) in enumerate(properties):
        if value and label:
            yield f"item{index}.{property_name}:{value}"
            yield f"item{index}.X-ABLABEL:{_escape_text(label)}"
        elif value:
            yield f"{property_name}:{value}"


def _escape_text(text: str | None) -> str:
    return backslashEscape(text or "")


def _format_address(address: str | None) -> str:
    """The whole address goes into the street component, because it is stored as one text."""
    return f";;{_escape_text(address)};;;;" if address else ""


def _build_note(customer: CustomerContent) -> str:
    """Append the values for which address books have no field."""
    lines = [
        customer.notes,
        customer.vat_id and f"VAT ID: {customer.vat_id}",
        *(f"Contact: {item.label}" for item in customer.contacts if item.label and not (item.phone or item.email)),
        *(f"Access to {site.label or site.address}: {site.access_note}" for site in customer.sites if site.access_note),
    ]
    return "\n".join(filter(None, lines))
