"""Document totals. `client/domain/documents/totals.js` computes the same, and both run one file of test vectors."""

from collections.abc import Sequence
from decimal import Decimal
from typing import NamedTuple

from crewslate.core.money import round_to_cents
from crewslate.documents.models import LabourLine
from crewslate.jobs.models import MaterialLine


class Totals(NamedTuple):
    subtotal: int
    total: int
    vat_amount: int
    gross_total: int


def calculate_totals(
    labour_lines: Sequence[LabourLine], material_lines: Sequence[MaterialLine], margin_pct: Decimal, vat_pct: Decimal
) -> Totals:
    labour_amount = sum(round_to_cents(line.hours * line.rate) for line in labour_lines)
    material_amount = sum(round_to_cents(line.qty * line.unit_price) for line in material_lines)
    subtotal = labour_amount + material_amount
    total = round_to_cents(subtotal * (100 + margin_pct) / 100)
    vat_amount = round_to_cents(total * vat_pct / 100)
    return Totals(subtotal, total, vat_amount, total + vat_amount)
