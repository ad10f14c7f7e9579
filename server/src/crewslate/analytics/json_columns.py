"""Parsers for JSON columns that are selected as text.

The analytics read tens of thousands of rows at once. The column types would decode every row before the first is used,
which makes the garbage collector scan all those objects repeatedly. Ids stay strings, which hash faster than UUIDs.
"""

from datetime import datetime

from pydantic import TypeAdapter

from crewslate.jobs.models import MaterialLine

parse_material_lines = TypeAdapter(list[MaterialLine]).validate_json
parse_staff_ids = TypeAdapter(list[str]).validate_json
parse_arrivals = TypeAdapter(dict[str, datetime]).validate_json
