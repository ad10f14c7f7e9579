"""Schemathesis over the OpenAPI file: no server error, and no response outside the schema."""

import asyncio
import json
from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.api.valid_requests import get_path_record_id
from tests.support.accounts import build_bearer_header
from tests.support.server import serve_app

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = [(method, path) for path, operations in OPENAPI_DOCUMENT["paths"].items() for method in operations]
CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
RECORD_NAME_BY_FIELD = {
    "customerId": "customers",
    "jobId": "jobs",
    "otherId": "other-customer",
    "staffId": "staff",
    "staffIds": "staff",
}


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)


def insert_record_ids(value, records, field_name=None):
    """Replace generated references with the ids of `records`, so that a request gets past 404."""
    if isinstance(value, dict):
        return {key: insert_record_ids(item, records, key) for key, item in value.items()}
    if isinstance(value, list):
        return [insert_record_ids(item, records, field_name) for item in value]
    if isinstance(value, str) and field_name in RECORD_NAME_BY_FIELD:
        return records[RECORD_NAME_BY_FIELD[field_name]]["id"]
    return value


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
async def test_responses_conform_to_the_schema(app, schema, pro_client, records, method, path):
    operation = schema[path][method]
    modes = list(GenerationMode) if operation.body or operation.query else [GenerationMode.POSITIVE]
    headers = build_bearer_header(pro_client.auth.session["accessToken"])

    @settings(max_examples=settings().max_examples // 8, suppress_health_check=list(HealthCheck))
    @given(case=st.one_of([operation.as_strategy(mode) for mode in modes]))
    def check_case(base_url, case):
        case.path_parameters = {name: get_path_record_id(path, records) for name in case.path_parameters}
        case.body = insert_record_ids(case.body, records)
        case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)

    async with serve_app(app) as address:
        # Schemathesis is synchronous, and the application needs this test's event loop.
        await asyncio.to_thread(check_case, f"http://{address}")
