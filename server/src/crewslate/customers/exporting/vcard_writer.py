"""Writes vCard 3.0, the version that the address books of iOS and Android both read."""

from collections.abc import Sequence

import vobject
from vobject.vcard import Address, Name

from crewslate.customers.schemas import CustomerContent


def write_vcards(customers: Sequence[CustomerContent]) -> bytes:
    return "".join(map(_write_card, customers)).encode()


def _write_card(customer: CustomerContent) -> str:
    card = vobject.vCard()
    given_name, _, family_name = customer.name.rpartition(" ")
    properties: list[tuple[str, object, str | None]] = [
        ("fn", customer.name, None),
        ("n", Name(family=family_name, given=given_name), None),
        ("org", customer.company and [customer.company], None),
        ("tel", customer.phone, None),
        ("email", customer.email, None),
        ("adr", customer.address and Address(street=customer.address), None),
        ("categories", customer.tags, None),
        ("note", _build_note(customer), None),
    ]
    for contact in customer.contacts:
        properties += [("tel", contact.phone, contact.label), ("email", contact.email, contact.label)]
    properties += [("adr", Address(street=site.address), site.label) for site in customer.sites]

    for index, (property_name, value, label) in enumerate(properties):
        if value:
            line = card.add(property_name)
            line.value = value
            if label:
                label_line = card.add("x-ablabel")
                label_line.value = label
                line.group = label_line.group = f"item{index}"
    return str(card.serialize())


def _build_note(customer: CustomerContent) -> str:
    """Append the values for which address books have no field."""
    lines = [
        customer.notes,
        customer.vat_id and f"VAT ID: {customer.vat_id}",
        *(f"Contact: {item.label}" for item in customer.contacts if item.label and not (item.phone or item.email)),
        *(f"Access to {site.label or site.address}: {site.access_note}" for site in customer.sites if site.access_note),
    ]
    return "\n".join(filter(None, lines))
