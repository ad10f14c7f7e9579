"""Combines the fields of two customers without losing a value."""

from collections.abc import Callable
from functools import partial

from crewslate.customers.comparison import build_name_key, build_phone_key, build_text_key
from crewslate.customers.models import Contact, Site
from crewslate.customers.schemas import CustomerContent


def combine_customers(kept: CustomerContent, other: CustomerContent, country_code: str) -> CustomerContent:
    """Fill the empty fields of `kept` from `other`, and keep differing values as contacts, sites or notes.

    Raises `ValidationError` if the result exceeds a field's limit.
    """
    tag_keys = {tag.casefold() for tag in kept.tags}
    return CustomerContent(
        name=kept.name,
        company=kept.company or other.company,
        email=kept.email or other.email,
        phone=kept.phone or other.phone,
        address=kept.address or other.address,
        vat_id=kept.vat_id or other.vat_id,
        notes=_combine_notes(kept, other),
        tags=kept.tags + [tag for tag in other.tags if tag.casefold() not in tag_keys],
        contacts=_combine_contacts(kept, other, country_code),
        sites=_combine_sites(kept, other),
    )


def _combine_contacts(kept: CustomerContent, other: CustomerContent, country_code: str) -> list[Contact]:
    contacts = kept.contacts + [contact for contact in other.contacts if contact not in kept.contacts]
    names = [kept.name, *(contact.label for contact in contacts)]
    phones = [kept.phone or other.phone, *(contact.phone for contact in contacts)]
    emails = [kept.email or other.email, *(contact.email for contact in contacts)]
    name = _find_new_value(other.name, names, build_name_key)
    phone = _find_new_value(other.phone, phones, partial(build_phone_key, country_code=country_code))
    email = _find_new_value(other.email, emails, str.casefold)
    return [*contacts, Contact(label=name, phone=phone, email=email)] if name or phone or email else contacts


def _combine_sites(kept: CustomerContent, other: CustomerContent) -> list[Site]:
    sites = kept.sites + [site for site in other.sites if site not in kept.sites]
    addresses = [kept.address or other.address, *(site.address for site in sites)]
    address = _find_new_value(other.address, addresses, build_text_key)
    return [*sites, Site(address=address)] if address else sites


def _combine_notes(kept: CustomerContent, other: CustomerContent) -> str | None:
    company = _find_new_value(other.company, [kept.company or other.company], build_text_key)
    vat_id = _find_new_value(other.vat_id, [kept.vat_id or other.vat_id], build_text_key)
    paragraphs = [kept.notes, other.notes, company and f"Company: {company}", vat_id and f"VAT ID: {vat_id}"]
    return "\n\n".join(dict.fromkeys(filter(None, paragraphs))) or None


def _find_new_value(value: str | None, known_values: list[str | None], build_key: Callable[[str], str]) -> str | None:
    """Return `value` unless it equals one of `known_values` under `build_key`."""
    return value if value and build_key(value) not in map(build_key, filter(None, known_values)) else None
