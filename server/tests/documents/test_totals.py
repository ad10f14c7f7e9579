import json
from decimal import Decimal
from pathlib import Path

import pytest
from pydantic.alias_generators import to_camel

from crewslate.documents.models import LabourLine
from crewslate.documents.totals import calculate_totals
from crewslate.jobs.models import MaterialLine

VECTORS_PATH = Path(__file__).parents[3] / "test-vectors" / "document-totals.json"
VECTORS = json.loads(VECTORS_PATH.read_bytes(), parse_float=Decimal)


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_totals_match_the_shared_vectors(vector):
    document = vector["input"]

    totals = calculate_totals(
        [LabourLine.model_validate(line) for line in document["labourLines"]],
        [MaterialLine.model_validate(line) for line in document["materialLines"]],
        Decimal(document["marginPct"]),
        Decimal(document["vatPct"]),
    )

    assert {to_camel(name): cents for name, cents in totals._asdict().items()} == vector["expected"]
