"""Parsers for JSON columns that are selected as text.

The analytics read tens of thousands of rows at once. The column types would decode every row before the first is used,
which makes the garbage collector scan all those objects repeatedly. Ids stay strings, which hash faster than UUIDs.
"""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Annotated

from pydantic import Field, TypeAdapter


@dataclass(slots=True)
class MaterialAmounts:
    """The fields of a stored `MaterialLine` that its cost needs, without the constraints that it has passed."""

    qty: Decimal
    unit_price: Annotated[int, Field(alias="unitPrice")]


parse_material_lines = TypeAdapter(list[MaterialAmounts]).validate_json
parse_staff_ids = TypeAdapter(list[str]).validate_json
parse_arrivals = TypeAdapter(dict[str, datetime]).validate_json
