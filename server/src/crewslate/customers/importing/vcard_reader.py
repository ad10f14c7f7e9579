"""Reads vCard 2.1, 3.0 and 4.0 with vobject's line parser.

`vobject.readComponents` cuts a text at its first unescaped comma, which vCard 2.1 allows, and stops at a bad card.
"""

import re
from collections import defaultdict
from collections.abc import Iterable, Iterator
from io import StringIO
from itertools import dropwhile
from typing import TextIO

from vobject.base import ContentLine, VObjectError, getLogicalLines, textLineToContentLine
from vobject.icalendar import stringToTextValues

from crewslate.customers.importing.addresses import format_address
from crewslate.customers.importing.limits import (
    MAX_COLUMN_COUNT,
    MAX_VCARD_VALUE_COUNT,
    check_limit,
    check_row_count,
)
from crewslate.customers.importing.pickled_list import PickledList
from crewslate.customers.importing.sources import SourceRow, SourceValue

# Concatenated files can have a byte order mark before each card.
CARD_START_PATTERN = re.compile(r"^\ufeff?BEGIN:VCARD\b", re.IGNORECASE)

_USED_PROPERTIES = {"FN", "N", "ORG", "TEL", "EMAIL", "ADR", "LABEL", "NOTE", "CATEGORIES", "X-ABLABEL"}
_METADATA_PROPERTIES = {"VERSION", "PRODID", "REV", "UID", "X-ABADR", "X-ABUID", "X-ABSHOWAS"}
_LABEL_BY_TYPE = {"FAX": "Fax", "CELL": "Mobile", "WORK": "Work", "HOME": "Home"}

Card = defaultdict[str, list[ContentLine]]


def read_vcards(stream: TextIO, country_code: str) -> tuple[Iterable[SourceRow], list[str]]:
    """Return one row for each card, and the names of the properties that no customer field receives."""
    rows: PickledList[SourceRow] = PickledList()
    property_names: set[str] = set()
    value_count = 0
    for row_number, card_text in enumerate(_split_cards(stream), start=1):
        check_row_count(row_number)
        # An upper bound, because one of these characters precedes each value.
        value_count += sum(map(card_text.count, ":;,"))
        check_limit("file_too_large", "value_count", value_count, MAX_VCARD_VALUE_COUNT)
        try:
            card = _parse_card(card_text)
            rows.append(_convert_card(row_number, card, country_code))
            property_names.update(card)
        except (VObjectError, ValueError, LookupError, TypeError):
            # vobject raises the built-in errors for an invalid CHARSET or ENCODING parameter.
            rows.append(SourceRow(row_number, unreadable_text=card_text))
    return rows, sorted(property_names - _USED_PROPERTIES - _METADATA_PROPERTIES)


def _split_cards(stream: TextIO) -> Iterator[str]:
    """Yield the text after each `BEGIN` line. `stream` must not translate line ends, because CR CR LF is one."""
    lines = dropwhile(str.isspace, stream)
    next(lines)
    card = StringIO()
    for line in lines:
        if CARD_START_PATTERN.match(line):
            yield card.getvalue()
            card = StringIO()
        else:
            card.write(line)
    yield card.getvalue()


def _parse_card(card_text: str) -> Card:
    card: Card = defaultdict(list)
    normalized_text = re.sub(r"\r+\n?", "\n", card_text.lstrip())
    # Quoted-printable allows spaces after the `=` of a soft line break, and vobject does not.
    unpadded_text = re.sub(r"= +\n(?! )", "=\n", normalized_text)
    for property_count, (line_text, line_number) in enumerate(getLogicalLines(StringIO(unpadded_text))):
        check_limit("too_many_columns", "property_count", property_count, MAX_COLUMN_COUNT)
        line = textLineToContentLine(line_text, line_number)
        if line.name == "END":
            return card
        card[line.name].append(line)
    raise VObjectError("card has no END line")


def _convert_card(row_number: int, card: Card, country_code: str) -> SourceRow:
    # Apple wraps its built-in labels: `_$!<Work>!$_`.
    label_by_group = {line.group: _decode_text(line).strip("_$!<>") for line in card["X-ABLABEL"] if line.group}

    def list_labelled_lines(property_name: str) -> list[tuple[str, ContentLine]]:
        lines = sorted(card[property_name], key=lambda line: not ("PREF" in line.params or "PREF" in _get_types(line)))
        return [(label_by_group.get(line.group) or _get_type_label(line), line) for line in lines]

    names = [*map(_decode_text, card["FN"]), *map(_format_name, card["N"])]
    companies = [", ".join(filter(None, _decode_parts(line, ";"))) for line in card["ORG"]]
    phones = [SourceValue(label, _decode_text(line).removeprefix("tel:")) for label, line in list_labelled_lines("TEL")]
    addresses = [SourceValue(label, _format_address(line, country_code)) for label, line in list_labelled_lines("ADR")]
    fax_notes = [f"Fax: {phone.value}" for phone in phones if phone.label == "Fax" and phone.value]
    return SourceRow(
        row_number,
        name=next(filter(None, names), ""),
        company=next(iter(companies), ""),
        phones=[phone for phone in phones if phone.label != "Fax"],
        emails=[SourceValue(label, _decode_text(line)) for label, line in list_labelled_lines("EMAIL")],
        addresses=addresses or [SourceValue(label, _decode_text(line)) for label, line in list_labelled_lines("LABEL")],
        notes=[*map(_decode_text, card["NOTE"]), *companies[1:], *fax_notes],
        tags=[tag for line in card["CATEGORIES"] for tag in _decode_parts(line, ",") if tag != "myContacts"],
    )


def _decode_parts(line: ContentLine, separator: str) -> list[str]:
    return list(stringToTextValues(line.value, listSeparator=separator, charList='\\;,:Nn"'))


def _decode_text(line: ContentLine) -> str:
    return ";".join(_decode_parts(line, ";")).strip()


def _get_types(line: ContentLine) -> set[str]:
    return set(",".join([*line.params.get("TYPE", []), *line.singletonparams]).upper().split(","))


def _get_type_label(line: ContentLine) -> str:
    types = _get_types(line)
    return next((label for type_name, label in _LABEL_BY_TYPE.items() if type_name in types), "")


def _format_name(line: ContentLine) -> str:
    family_name, given_name, middle_name, *_ = _decode_parts(line, ";") + [""] * 3
    return " ".join(filter(None, [given_name, middle_name, family_name]))


def _format_address(line: ContentLine, country_code: str) -> str:
    po_box, extension, street, city, region, postal_code, country, *_ = _decode_parts(line, ";") + [""] * 7
    street_lines = "\n".join(filter(None, [street, extension, po_box]))
    return format_address(
        street=street_lines,
        postal_code=postal_code,
        city=city,
        region=region,
        country=country,
        country_code=country_code,
    )
