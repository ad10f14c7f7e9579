"""Finds the header, data, title and footer rows of a CSV file or a worksheet."""

import re
from collections.abc import Iterable, Iterator, Sequence
from dataclasses import dataclass
from itertools import chain, islice

from crewslate.core.fields import MAX_LINE_LENGTH
from crewslate.customers.csv_cells import DATE_PATTERN, TEXT_MARKER, resembles_footer
from crewslate.customers.importing import limits
from crewslate.customers.importing.headers import parse_header
from crewslate.customers.importing.pickled_list import PickledList
from crewslate.customers.importing.schemas import SkippedRow

HEADER_SEARCH_ROW_COUNT = 25
_MAX_FOOTER_ROW_COUNT = 10

_EMAIL_OR_PHONE_PATTERN = re.compile(r"\w@\w|^'?[+(]?\d[\d ()/-]{6,}$")


@dataclass(frozen=True, slots=True)
class TableRow:
    """`cells` holds the non-empty cells by column index."""

    number: int
    cells: dict[int, str]
    is_malformed: bool = False

    @property
    def text(self) -> str:
        return ", ".join(self.cells.values())[:MAX_LINE_LENGTH]


@dataclass(frozen=True)
class Table:
    headers: list[str]
    rows: PickledList[TableRow]
    skipped_rows: list[SkippedRow]


def iterate_table_rows(raw_rows: Iterable[list[str] | str]) -> Iterator[TableRow]:
    """Yield the non-empty rows. A `str` in `raw_rows` is a line that could not be split into cells."""
    cell_count = filled_cell_count = text_length = 0
    for row_number, raw_row in enumerate(raw_rows, start=1):
        cell_count += len(raw_row)
        limits.check_limit("too_many_rows", "row_count with empty rows", row_number, limits.MAX_SCANNED_ROW_COUNT)
        limits.check_limit("file_too_large", "cell_count", cell_count, limits.MAX_SCANNED_CELL_COUNT)
        if isinstance(raw_row, str):
            yield TableRow(row_number, {0: raw_row.strip()}, is_malformed=True)
            continue
        if any(raw_row[limits.MAX_COLUMN_COUNT :]):
            limits.check_limit("too_many_columns", "column_count", len(raw_row), limits.MAX_COLUMN_COUNT)
        if cells := {index: text for index, cell in enumerate(raw_row) if (text := cell.strip())}:
            filled_cell_count += len(cells)
            text_length += sum(map(len, cells.values()))
            limits.check_limit("file_too_large", "filled_cell_count", filled_cell_count, limits.MAX_FILLED_CELL_COUNT)
            limits.check_limit("file_too_large", "text_length", text_length, limits.MAX_TEXT_LENGTH)
            yield TableRow(row_number, cells)


def score_rows(rows: Iterable[TableRow]) -> tuple[int, int]:
    """Return a sort key that is higher the more the first rows resemble a table of customers."""
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    return max(map(_count_known_fields, first_rows), default=0), sum(min(len(row.cells), 2) for row in first_rows)


def build_table(rows: Iterator[TableRow]) -> Table:
    first_rows = list(islice(rows, HEADER_SEARCH_ROW_COUNT))
    title_rows, header_cells, first_data_rows = _split_at_header(first_rows)
    # A report repeats its header row on each page.
    remaining_rows = (row for row in chain(first_data_rows, rows) if row.cells != header_cells)
    data_rows = PickledList(islice(remaining_rows, limits.MAX_ROW_COUNT + _MAX_FOOTER_ROW_COUNT + 1))
    footer_rows: list[TableRow] = []
    while data_rows and len(footer_rows) < _MAX_FOOTER_ROW_COUNT and _is_footer(data_rows[-1]):
        footer_rows.insert(0, data_rows.pop())
    if not data_rows:
        raise limits.ImportFileError("file_empty", "file contains no data rows")
    limits.check_row_count(len(data_rows))

    column_count = 1 + max(chain(header_cells, (max(row.cells) for row in data_rows)))
    return Table(
        headers=[header_cells.get(index, "") for index in range(column_count)],
        rows=data_rows,
        skipped_rows=[SkippedRow(row_number=row.number, text=row.text) for row in title_rows + footer_rows],
    )


def _split_at_header(rows: Sequence[TableRow]) -> tuple[list[TableRow], dict[int, str], Sequence[TableRow]]:
    """Return the title rows, the header cells (empty without a header row) and the data rows."""
    candidate_count = next((index for index, row in enumerate(rows) if _has_email_or_phone(row)), len(rows))
    max_cell_count = max((len(row.cells) for row in rows), default=0)
    # A title fills few cells, and can be a synonym: `Customer`.
    candidates = [
        row for row in rows[:candidate_count] if len(row.cells) > max_cell_count / 2 or _count_known_fields(row) > 1
    ]
    if not candidates:
        return [], {}, rows
    header_row = max(candidates, key=_count_known_fields)
    if _count_known_fields(header_row) == 1 and max_cell_count > 1:
        # One synonym is no evidence: in a table with unknown headers it can be a value.
        header_row = candidates[0]
    header_index = rows.index(header_row)
    return list(rows[:header_index]), header_row.cells, rows[header_index + 1 :]


def _count_known_fields(row: TableRow) -> int:
    return len({parse_header(cell).field for cell in row.cells.values()} - {"unused"})


def _has_email_or_phone(row: TableRow) -> bool:
    return len(row.cells) > 1 and any(
        _EMAIL_OR_PHONE_PATTERN.search(cell) and not re.match(DATE_PATTERN, cell) for cell in row.cells.values()
    )


def _is_footer(row: TableRow) -> bool:
    first_cell, *other_cells = row.cells.values()
    has_other_text = any(character.isalpha() for cell in other_cells for character in cell)
    if has_other_text or row.is_malformed or first_cell.startswith(TEXT_MARKER) or _has_email_or_phone(row):
        return False
    return resembles_footer(first_cell)
