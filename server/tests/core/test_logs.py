import logging
import re
from io import StringIO
from uuid import uuid4

import httpx
import pytest
from sqlalchemy import text

from crewslate.core.logs import LogFormatter
from tests.support.accounts import OWNER_EMAIL, PASSWORD, log_in_client
from tests.support.records import create_customer
from tests.support.server import serve_app

CUSTOMER_NAME = "Birgit Okafor"


@pytest.fixture
def log_stream(caplog):
    caplog.set_level(logging.INFO, "crewslate")
    stream = StringIO()
    handler = logging.StreamHandler(stream)
    handler.setFormatter(LogFormatter())
    logging.getLogger().addHandler(handler)
    yield stream
    logging.getLogger().removeHandler(handler)


@pytest.fixture
async def failing_constraint(database):
    """Makes PostgreSQL reject each new customer, with an error that quotes the whole row."""
    async with database.open_transaction() as session:
        await session.execute(text("ALTER TABLE customers ADD CONSTRAINT always_fails CHECK (false)"))
    yield
    async with database.open_transaction() as session:
        await session.execute(text("ALTER TABLE customers DROP CONSTRAINT always_fails"))


@pytest.fixture
async def failed_response(app, owner_client, failing_constraint, log_stream):
    async with serve_app(app) as address, httpx.AsyncClient(auth=owner_client.auth, trust_env=False) as client:
        return await client.post(f"http://{address}/customers", json={"name": CUSTOMER_NAME})


async def test_request_is_one_line_with_the_id_of_its_response(owner_client, log_stream):
    response = await owner_client.get(f"/customers/{uuid4()}")

    request_id = response.headers["X-Request-Id"]
    expected_pattern = (
        rf"\S+ INFO \S+ request_id={request_id} GET /customers/{{record_id}} status=404 duration_ms=\d+\n"
    )
    assert re.fullmatch(expected_pattern, log_stream.getvalue())


async def test_each_request_has_its_own_id(anonymous_client):
    responses = [await anonymous_client.get("/config") for _ in range(2)]

    assert len({response.headers["X-Request-Id"] for response in responses}) == 2


@pytest.mark.parametrize("url", ["/customers/Okafor", "/customers?name=Okafor", "/Okafor", "/customers/Okafor/restore"])
async def test_text_in_a_url_is_not_logged(owner_client, log_stream, url):
    await owner_client.get(url)

    assert re.findall("GET|Okafor", log_stream.getvalue()) == ["GET"]


async def test_credentials_and_records_are_not_logged(owner_client, anonymous_client, log_stream):
    client = await log_in_client(anonymous_client)
    await create_customer(client, name=CUSTOMER_NAME)

    session = client.auth.session
    private_values = [OWNER_EMAIL, PASSWORD, CUSTOMER_NAME, session["accessToken"], session["refreshToken"]]
    assert [value for value in private_values if value in log_stream.getvalue()] == []


async def test_database_error_is_logged_with_its_constraint_and_without_the_row(failed_response, log_stream):
    assert "sqlstate=23514, table_name=customers, constraint_name=always_fails" in log_stream.getvalue()
    assert CUSTOMER_NAME not in log_stream.getvalue()


async def test_stack_trace_has_the_request_id_of_the_500_response(failed_response, log_stream):
    request_id = failed_response.headers["X-Request-Id"]

    assert re.search(rf"ERROR \S+ request_id={request_id} .*\nIntegrityError.*\n  File ", log_stream.getvalue())
