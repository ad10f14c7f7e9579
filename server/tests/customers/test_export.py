import csv
import json
from io import StringIO

import pytest
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from sqlalchemy import delete

from crewslate.customers.models import Customer
from tests.customers.import_support import import_file, post_import, preview_customers, remove_empty_fields
from tests.support.records import build_customer_payload, create_customer, get_json

FRAGMENTS = [*"aZéß李😀019 ,;|\t\"'=+-@*.:/\\<{", ":::", "Name", "Total", "Phone: ", "10:30"]


def build_text_strategy(fragments):
    return st.lists(st.sampled_from(fragments), min_size=1, max_size=6).map("".join).map(str.strip).filter(bool)


lines = build_text_strategy(FRAGMENTS)
paragraphs = build_text_strategy([*FRAGMENTS, "\n"])
emails = st.from_regex(r"[a-z0-9+='-]{1,4}@[a-z]{1,3}\.example", fullmatch=True)
contacts = st.fixed_dictionaries({}, optional={"label": lines, "phone": lines, "email": emails}).filter(bool)
sites = st.fixed_dictionaries({"address": paragraphs}, optional={"label": lines, "accessNote": paragraphs})
customers = st.fixed_dictionaries(
    {"name": lines},
    optional={
        "company": lines,
        "email": emails,
        "phone": lines,
        "address": paragraphs,
        "notes": paragraphs,
        "vatId": lines,
        "tags": st.lists(lines, max_size=3, unique=True),
        "contacts": st.lists(contacts, max_size=3),
        "sites": st.lists(sites, max_size=3),
    },
)


async def export_file(client, export_format):
    return (await client.get("/customers/export", params={"format": export_format})).raise_for_status().content


def sort_customers(records):
    return sorted(remove_empty_fields(records), key=lambda record: json.dumps(record, sort_keys=True))


@hypothesis_settings(max_examples=60, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow])
@given(contents=st.lists(customers, min_size=1, max_size=3))
async def test_csv_export_imports_as_equal_customers(owner_client, other_tenant_client, database, contents):
    # Hypothesis runs all examples with the same fixtures.
    async with database.open_transaction() as session:
        await session.execute(delete(Customer))
    await post_import(owner_client, [build_customer_payload(**content) for content in contents])

    await import_file(other_tenant_client, await export_file(owner_client, "csv"), statuses=("new", "duplicate"))

    assert sort_customers((await get_json(other_tenant_client, "/customers"))["items"]) == sort_customers(contents)


async def test_csv_export_starts_with_a_byte_order_mark(owner_client):
    assert (await export_file(owner_client, "csv")).startswith(b'\xef\xbb\xbf"Name"')


@pytest.mark.parametrize(
    ("header", "value"),
    [("Name", "=1+1"), ("Company", "@SUM(A1)"), ("Notes", "-2+3"), ("Phone", "+49 171 3920011"), ("Address", "01067")],
)
async def test_csv_export_marks_formulas_and_numbers_as_text(owner_client, header, value):
    await create_customer(owner_client, **{header.lower(): value})

    [row] = csv.DictReader(StringIO((await export_file(owner_client, "csv")).decode("utf-8-sig")))

    assert row[header] == f"'{value}"


async def test_export_omits_deleted_customers_and_other_tenants(owner_client, other_tenant_client, deleted_customer):
    await create_customer(other_tenant_client)

    assert await export_file(owner_client, "vcard") == b""


async def test_vcard_export_imports_with_its_contact_details(owner_client):
    content = {
        "name": "Inès Köhler, jr.",
        "company": "Dach; Wand",
        "email": "ines@dach.example",
        "phone": "+49 171 3920011",
        "address": "Ulmenweg 14\n04109 Leipzig",
        "notes": "First line\nEND:VCARD " + "ü" * 80,
        "tags": ["Roof, flat", "Garden"],
        "contacts": [{"label": "Caretaker", "phone": "030 23125001"}],
        "sites": [{"label": "Yard", "address": "Seeweg 2"}],
    }
    await create_customer(owner_client, **content)

    assert await preview_customers(owner_client, await export_file(owner_client, "vcard")) == [content]


async def test_vcard_export_keeps_vat_id_and_access_notes_in_the_note(owner_client):
    await create_customer(owner_client, vatId="DE1", sites=[{"address": "Seeweg 2", "accessNote": "Code 4711"}])

    assert rb"NOTE:VAT ID: DE1\nAccess to Seeweg 2: Code 4711" in await export_file(owner_client, "vcard")
