from collections.abc import Iterator, Sequence
from contextlib import closing

from openpyxl.cell import Cell, MergedCell
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.worksheet import Worksheet

from crewslate.customers.importing.limits import MAX_ROW_LENGTH, ImportFileError, check_limit
from crewslate.customers.importing.tables import Table, TableRow, build_table, iterate_table_rows, score_rows
from crewslate.customers.importing.xlsx_validation import load_validated_workbook

_MAX_SEARCHED_SHEET_COUNT = 10


def read_xlsx_table(content: bytes) -> tuple[Table, list[str]]:
    """Return the visible sheet that most resembles a table of customers, and the names of the other sheets."""
    try:
        with closing(load_validated_workbook(content)) as workbook:
            sheets = [sheet for sheet in workbook.worksheets if sheet.sheet_state == "visible"]
            best_sheet = max(sheets[:_MAX_SEARCHED_SHEET_COUNT], key=lambda sheet: score_rows(_iterate_rows(sheet)))
            return build_table(_iterate_rows(best_sheet)), [sheet.title for sheet in sheets if sheet is not best_sheet]
    except ImportFileError:
        raise
    except Exception as error:
        # openpyxl has no error base class: damaged parts raise KeyError, TypeError, ParseError, zlib.error and more.
        raise ImportFileError("file_unreadable", f"XLSX file is damaged: {type(error).__name__}") from error


def _iterate_rows(sheet: Worksheet) -> Iterator[TableRow]:
    # Declared dimensions can be too small, which drops cells, or huge, which pads every row.
    sheet.reset_dimensions()  # type: ignore[attr-defined]  # The read-only worksheet class is not public.
    return iterate_table_rows(map(_format_row, sheet.rows))


def _format_row(row: Sequence[Cell | MergedCell]) -> list[str]:
    row_length = sum(len(cell.value) for cell in row if isinstance(cell.value, str))
    check_limit("too_many_columns", "row_length", row_length, MAX_ROW_LENGTH)
    return ["" if cell.value is None else _format_cell(cell) for cell in row]


def _format_cell(cell: Cell | MergedCell) -> str:
    if isinstance(cell.value, bool) or not isinstance(cell.value, int | float) or cell.value % 1:
        # An escape such as `_xD83D_` is one UTF-16 code unit. This joins surrogate pairs and replaces lone ones.
        return unescape(str(cell.value)).encode("utf-16", "surrogatepass").decode("utf-16", "replace")
    # The number format `00000` displays the leading zeros of a postcode or phone number.
    digit_count = len(cell.number_format) if set(cell.number_format) == {"0"} else 0
    return str(int(cell.value)).zfill(digit_count)
