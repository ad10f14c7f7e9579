import csv
from collections.abc import Iterator
from io import StringIO

from crewslate.customers.importing.tables import Table, build_table, iterate_table_rows, score_rows

_DELIMITERS = ("\t", ";", ",", "|")


def read_csv_table(text: str) -> Table:
    # `csv.Sniffer` expects an equal number of delimiters on each line, which title rows and multi-line cells break.
    stream = StringIO(text, newline=None)
    delimiter = max(_DELIMITERS, key=lambda candidate: score_rows(iterate_table_rows(_split_rows(stream, candidate))))
    return build_table(iterate_table_rows(_split_rows(stream, delimiter)))


def _split_rows(stream: StringIO, delimiter: str) -> Iterator[list[str] | str]:
    stream.seek(0)
    reader = csv.reader(stream, delimiter=delimiter, skipinitialspace=True, strict=True)
    while True:
        row_offset = stream.tell()
        try:
            yield next(reader)
        except StopIteration:
            return
        except csv.Error:
            # An unbalanced quote consumes the following rows, so reading resumes at the next line.
            stream.seek(row_offset)
            yield stream.readline()
