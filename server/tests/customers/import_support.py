import csv
from io import BytesIO, StringIO
from pathlib import Path

from openpyxl import Workbook

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"


def read_fixture(file_name):
    return (FIXTURE_DIRECTORY / file_name).read_bytes()


def build_csv(rows, encoding="utf-8", **writer_options):
    stream = StringIO()
    csv.writer(stream, **writer_options).writerows(rows)
    return stream.getvalue().encode(encoding)


def save_workbook(workbook):
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()


def build_workbook(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    return workbook


def remove_empty_fields(value):
    """Also removes ids and timestamps, so that the result compares with a short literal."""
    if isinstance(value, list):
        return [remove_empty_fields(item) for item in value]
    if isinstance(value, dict):
        keys = value.keys() - {"id", "createdAt", "updatedAt"}
        return {key: remove_empty_fields(value[key]) for key in keys if value[key]}
    return value


async def post_preview(client, content, **form_fields):
    return await client.post("/customers/import/preview", files={"file": ("upload", content)}, data=form_fields)


async def get_preview(client, content, **form_fields):
    response = await post_preview(client, content, **form_fields)
    assert response.status_code == 200, response.text
    return response.json()


async def preview_rows(client, content):
    return (await get_preview(client, content))["rows"]


async def preview_customers(client, content, **form_fields):
    return [remove_empty_fields(row["customer"]) for row in (await get_preview(client, content, **form_fields))["rows"]]


async def post_import(client, customers):
    return await client.post("/customers/import", json={"customers": customers})


async def import_rows(client, rows, statuses=("new",)):
    response = await post_import(client, [row["customer"] for row in rows if row["status"] in statuses])
    return response.raise_for_status().json()


async def import_file(client, content, statuses=("new",)):
    return await import_rows(client, await preview_rows(client, content), statuses)
