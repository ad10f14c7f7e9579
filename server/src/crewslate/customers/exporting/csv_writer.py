"""Writes every customer field, in columns that the import maps back."""

import csv
from collections.abc import Sequence
from io import StringIO

from crewslate.customers.csv_cells import TEXT_MARKER, escape_cell, escape_first_cell
from crewslate.customers.schemas import CustomerContent

_HEADERS = ["Name", "Company", "Email", "Phone", "Address", "Notes", "VAT ID"]


def write_csv(customers: Sequence[CustomerContent]) -> bytes:
    headers = list(_HEADERS)
    rows = [_list_main_cells(customer) for customer in customers]
    for header_templates, list_cells in (
        (["Tag {}"], _list_tag_cells),
        (["Contact {} Name", "Contact {} Phone", "Contact {} Email"], _list_contact_cells),
        (["Site {} Name", "Site {} Address", "Site {} Access Note"], _list_site_cells),
    ):
        cell_lists = [list_cells(customer) for customer in customers]
        column_count = max(map(len, cell_lists), default=0)
        for item_index in range(column_count // len(header_templates)):
            headers += [template.format(item_index + 1) for template in header_templates]
        for row, cells in zip(rows, cell_lists, strict=True):
            row.extend(cells + [""] * (column_count - len(cells)))

    stream = StringIO()
    # Quoting keeps a spreadsheet that also splits at semicolons from starting a cell inside a text.
    writer = csv.writer(stream, quoting=csv.QUOTE_ALL)
    for row in [headers, *rows]:
        writer.writerow(row)
    # Excel reads UTF-8 only after a byte order mark.
    return stream.getvalue().encode("utf-8-sig")


def _list_main_cells(customer: CustomerContent) -> list[str]:
    return [
        escape_first_cell(customer.name),
        *map(_format_text, [customer.company, customer.email]),
        _format_literal(customer.phone),
        *map(_format_text, [customer.address, customer.notes, customer.vat_id]),
    ]


def _list_tag_cells(customer: CustomerContent) -> list[str]:
    return [tag if tag.replace(" ", "").isalpha() else _format_literal(tag) for tag in customer.tags]


def _list_contact_cells(customer: CustomerContent) -> list[str]:
    return [_format_text(text) for item in customer.contacts for text in (item.label, item.phone, item.email)]


def _list_site_cells(customer: CustomerContent) -> list[str]:
    return [_format_text(text) for site in customer.sites for text in (site.label, site.address, site.access_note)]


def _format_text(text: str | None) -> str:
    return escape_cell(text or "")


def _format_literal(text: str | None) -> str:
    """The marker also keeps the import from splitting a phone or tag cell into several values."""
    return TEXT_MARKER + text if text else ""
