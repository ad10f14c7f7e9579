"""Converts the cells of a table row according to their columns."""

import re
from collections import defaultdict
from itertools import zip_longest

from crewslate.customers.comparison import build_text_key
from crewslate.customers.csv_cells import TEXT_MARKER, unescape_cell
from crewslate.customers.importing.addresses import format_address
from crewslate.customers.importing.headers import ADDRESS_FIELDS, Column
from crewslate.customers.importing.schemas import ColumnField
from crewslate.customers.importing.sources import SourceContact, SourceRow, SourceSite, SourceValue
from crewslate.customers.importing.tables import TableRow

_LIST_SEPARATOR_PATTERN = re.compile(r":::|[;,\n]")
# A comma after one digit is a decimal comma: `4,9171E+11`. A space separates only before a prefix: `… Fax: …`.
_PHONE_SEPARATOR_PATTERN = re.compile(r":::|[;\n]|(?<=\d\d),|(?<=\d) (?=[A-Za-z]+:)")
_PHONE_PREFIX_PATTERN = re.compile(r"([A-Za-z]+)\.?:\s*(.*)")
_GENERIC_PHONE_PREFIXES = {"phone", "tel", "telephone", "telefon"}

Values = defaultdict[ColumnField, list[str]]


def convert_table_row(row: TableRow, columns: list[Column], country_code: str) -> SourceRow:
    if row.is_malformed:
        return SourceRow(row.number, unreadable_text=row.text)

    source = SourceRow(row.number)
    values: Values = defaultdict(list)
    values_by_group: defaultdict[tuple[str, str], Values] = defaultdict(lambda: defaultdict(list))
    # Repeated columns with equal values count once.
    for column, cell in dict.fromkeys((columns[index], cell) for index, cell in row.cells.items()):
        if column.field == "phone":
            source.phones += _split_phones(cell, column.qualifier)
        elif column.field == "email":
            source.emails += _split_emails(cell, column.qualifier)
        elif column.field == "tags":
            source.tags += _split_tags(cell)
        elif column.field != "unused":
            text = unescape_cell(cell)
            values[column.field].append(text)
            values_by_group[column.qualifier, column.number][column.field].append(text)

    source.phones.sort(key=lambda phone: (phone.label == "Fax", phone.label not in {"", "Main", "Mobile"}))
    source.name, *other_names = _list_names(values) or [""]
    source.company, *other_companies = values["company"] or [""]
    source.vat_id, *other_vat_ids = values["vatId"] or [""]
    source.contacts = [SourceContact(name) for name in other_names if name != source.company]
    source.notes = values["notes"] + other_companies + other_vat_ids
    for (qualifier, _), group in values_by_group.items():
        _add_group(source, group, qualifier, country_code)
    return source


def _split_phones(cell: str, label: str) -> list[SourceValue]:
    if cell.startswith(TEXT_MARKER):
        return [SourceValue(label, cell[1:])]
    phones = []
    for text in _PHONE_SEPARATOR_PATTERN.split(cell):
        if match := _PHONE_PREFIX_PATTERN.match(text.strip()):
            phones.append(SourceValue(label if match[1].casefold() in _GENERIC_PHONE_PREFIXES else match[1], match[2]))
        else:
            phones.append(SourceValue(label, text))
    return phones


def _split_emails(cell: str, label: str) -> list[SourceValue]:
    text = unescape_cell(cell)
    emails = _LIST_SEPARATOR_PATTERN.split(text) if text.count("@") > 1 else [text.strip(",;")]
    return [SourceValue(label, email) for email in emails]


def _split_tags(cell: str) -> list[str]:
    if cell.startswith(TEXT_MARKER):
        return [cell[1:]]
    # An asterisk marks the system groups of an address book: `* myContacts`.
    return [tag for tag in _LIST_SEPARATOR_PATTERN.split(cell) if not tag.lstrip().startswith("* ")]


def _list_names(values: Values) -> list[str]:
    person_name = " ".join(values["firstName"] + values["middleName"] + values["lastName"])
    return _remove_repeated_texts([*values["name"], person_name])


def _remove_repeated_texts(texts: list[str]) -> list[str]:
    """Keep each text that has a word which the earlier ones lack."""
    known_words: set[str] = set()
    distinct_texts = []
    for text in texts:
        words = set(build_text_key(text).split())
        if words - known_words:
            distinct_texts.append(text)
            known_words |= words
    return distinct_texts


def _add_group(source: SourceRow, group: Values, qualifier: str, country_code: str) -> None:
    """Add the contact, site or address that the columns with one qualifier and number describe."""
    if group.keys() & {"contactName", "contactPhone", "contactEmail"}:
        name = " ".join(_remove_repeated_texts(group["contactName"]))
        details = zip_longest(group["contactPhone"] or [""], group["contactEmail"], fillvalue="")
        source.contacts += [SourceContact(name, phone, email) for phone, email in details]

    address = _build_address(group, country_code) if group.keys() & ADDRESS_FIELDS else ""
    if group.keys() & {"siteLabel", "siteAddress", "siteAccessNote"}:
        site_address = "\n".join([*group["siteAddress"], address])
        source.sites.append(SourceSite(" ".join(group["siteLabel"]), site_address, "\n".join(group["siteAccessNote"])))
    elif address:
        source.addresses.append(SourceValue("" if qualifier == "Service" else qualifier, address))


def _build_address(group: Values, country_code: str) -> str:
    full_address = "\n".join(group["address"])
    joined_parts = format_address(
        street=_join_street_lines(group["street"]),
        postal_code=" ".join(group["postalCode"]),
        city=" ".join(group["city"]),
        region=" ".join(group["region"]),
        country=" ".join(group["country"]),
        country_code=country_code,
    )
    # `Address` holds either the whole address, which the other columns repeat, or only the street.
    # A city alone is no evidence of repetition: `4 York Road` can be in York.
    if full_address and (group["street"] or group["postalCode"]):
        return "\n".join(_remove_repeated_texts([full_address, joined_parts]))
    return full_address if full_address.endswith(joined_parts) else f"{full_address}\n{joined_parts}".strip()


def _join_street_lines(lines: list[str]) -> str:
    """A house number in a column of its own continues the street's line."""
    return re.sub(r"\n(?=\d+ ?[A-Za-z]?$)", " ", "\n".join(lines), flags=re.MULTILINE)
