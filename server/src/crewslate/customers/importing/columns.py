"""Decides the field of each column of a table."""

from dataclasses import replace

from crewslate.core.errors import InvalidInputError
from crewslate.core.fields import MAX_LINE_LENGTH
from crewslate.customers.csv_cells import unescape_cell
from crewslate.customers.importing.headers import ADDRESS_FIELDS, Column, parse_header
from crewslate.customers.importing.schemas import ColumnField, ImportColumn
from crewslate.customers.importing.tables import Table


def map_columns(headers: list[str], mapping: list[ColumnField] | None) -> list[Column]:
    """`mapping` holds the owner's field for each column, and replaces the detected ones."""
    columns = [parse_header(header) for header in headers]
    fields = _detect_fields(columns) if mapping is None else mapping
    if len(fields) != len(columns):
        raise InvalidInputError(f"mapping must have {len(columns)} entries, got {len(fields)}", code="invalid_mapping")
    return _remove_line_numbers([replace(column, field=field) for column, field in zip(columns, fields, strict=True)])


def describe_columns(table: Table, columns: list[Column]) -> list[ImportColumn]:
    cell_by_index: dict[int, str] = {}
    for row in table.rows:
        if not row.is_malformed:
            for index, cell in row.cells.items():
                cell_by_index.setdefault(index, cell)
    samples = {index: unescape_cell(cell)[:MAX_LINE_LENGTH] for index, cell in cell_by_index.items()}
    return [
        ImportColumn(index=index, header=column.header or None, sample=samples.get(index), field=column.field)
        for index, column in enumerate(columns)
    ]


def _detect_fields(columns: list[Column]) -> list[ColumnField]:
    fields = [column.field for column in columns]
    if "firstName" in fields and "lastName" not in fields:
        # Beside a first name, `Name` is the surname.
        return ["lastName" if column.header.casefold() in {"name", "nom"} else column.field for column in columns]
    return fields


def _remove_line_numbers(columns: list[Column]) -> list[Column]:
    """`Street 2` is a second address beside `City 2`, and otherwise the second line of the first."""
    addresses = {(column.qualifier, column.number) for column in columns if column.field in {"city", "postalCode"}}
    return [
        replace(column, number="")
        if column.field in ADDRESS_FIELDS and (column.qualifier, column.number) not in addresses
        else column
        for column in columns
    ]
