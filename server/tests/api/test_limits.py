import pytest

from tests.support.records import build_customer_payload, patch_record
from tests.support.responses import get_error
from tests.support.work_records import create_staff_member, log_in_staff_member

MEBIBYTE = 1024 * 1024
JSON_START = ("application/json", b"")
FILE_START = (
    "multipart/form-data; boundary=boundary",
    b'--boundary\r\nContent-Disposition: form-data; name="file"; filename="upload"\r\n\r\n',
)
MEBIBYTE_LIMIT_BY_ROUTE = {
    "POST /auth/login": 1,
    "POST /customers": 1,
    "PUT /businesses/me/logo": 10,
    "POST /customers/import/preview": 40,
    "POST /customers/import/contacts/preview": 12,
    "POST /customers/import": 12,
}
UPLOAD_ROUTES = [route for route, limit in MEBIBYTE_LIMIT_BY_ROUTE.items() if limit > 1]


async def send_large_body(client, route, headers=None):
    """Offer 100 MiB in chunks. Return the error, and the number of mebibytes that the server read."""
    method, path = route.split()
    content_type, body_start = FILE_START if path.endswith(("/logo", "/import/preview")) else JSON_START
    read_count = 0

    async def generate_chunks():
        nonlocal read_count
        for chunk in [body_start.ljust(MEBIBYTE), *[b" " * MEBIBYTE] * 99]:
            read_count += 1
            yield chunk

    headers = {"Content-Type": content_type} | (headers or {})
    response = await client.request(method, path, content=generate_chunks(), headers=headers)
    return get_error(response), read_count


async def post_json_text(client, path, text):
    return await client.post(path, content=text, headers={"Content-Type": "application/json"})


@pytest.mark.parametrize("route", MEBIBYTE_LIMIT_BY_ROUTE)
async def test_declared_oversized_body_is_refused_unread(owner_client, route):
    result = await send_large_body(owner_client, route, {"Content-Length": str(100 * MEBIBYTE)})

    assert result == ((413, "payload_too_large"), 0)


@pytest.mark.parametrize(("route", "limit"), MEBIBYTE_LIMIT_BY_ROUTE.items())
async def test_chunked_body_is_refused_at_the_first_chunk_over_the_limit(owner_client, route, limit):
    assert await send_large_body(owner_client, route) == ((413, "payload_too_large"), limit + 1)


@pytest.mark.parametrize("route", UPLOAD_ROUTES)
async def test_unauthenticated_upload_is_refused_unread(anonymous_client, route):
    assert await send_large_body(anonymous_client, route) == ((401, "not_authenticated"), 0)


@pytest.mark.parametrize("route", UPLOAD_ROUTES)
async def test_staff_upload_is_refused_unread(owner_client, anonymous_client, route):
    staff_client = await log_in_staff_member(anonymous_client, await create_staff_member(owner_client))

    assert await send_large_body(staff_client, route) == ((403, "forbidden"), 0)


@pytest.mark.parametrize(
    "customer",
    [{"tags": [[]] * 750_000}, {f"key{index}": 1 for index in range(101)}],
    ids=["too many values", "too many keys"],
)
async def test_import_that_would_expand_in_memory_is_refused(owner_client, customer):
    response = await owner_client.post("/customers/import", json={"customers": [customer]})

    assert get_error(response) == (413, "payload_too_large")


async def test_import_of_20_001_customers_is_refused(pro_client):
    response = await pro_client.post("/customers/import", json={"customers": [build_customer_payload()] * 20_001})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["customers"])


async def test_validation_error_names_at_most_50_fields(anonymous_client):
    response = await anonymous_client.post("/auth/login", json={f"key{index}": 1 for index in range(1000)})

    assert len(response.json()["fields"]) == 50


@pytest.mark.parametrize(
    ("member_text", "expected_status"),
    [
        ('"hours": NaN', 422),
        ('"hours": 1e999', 422),
        ('"hours": "1e999999999"', 422),
        ('"hours": "1e-999999999"', 422),
        ('"hours": 1e40', 422),
        ('"hours": 1, "note": "\\ud800"', 422),
        ('"hours": 1, "note": "\\u0000"', 422),
        ('"hours": 1, "\\ud800": 1', 422),
        pytest.param('"hours": ' + "9" * 5000, 400, id="5,000 digits"),
        pytest.param('"hours": ' + "[" * 100_000, 400, id="100,000 levels"),
    ],
)
async def test_json_that_no_column_can_store_is_refused(pro_client, records, member_text, expected_status):
    text = f'{{"jobId": "{records["jobs"]["id"]}", "date": "2027-03-15", {member_text}}}'

    assert (await post_json_text(pro_client, "/time-entries", text)).status_code == expected_status


@pytest.mark.parametrize("quantity", ["1e-999999999", "1." + "0" * 40 + "1"])
async def test_quantity_beyond_the_decimal_precision_is_refused(pro_client, records, quantity):
    material_lines = [{"name": "Cable", "qty": quantity, "unitPrice": 100}]

    response = await patch_record(pro_client, f"/jobs/{records['jobs']['id']}", materialLines=material_lines)

    assert get_error(response) == (422, "invalid_input")


async def test_percentage_with_100_000_trailing_zeros_is_stored(owner_client):
    response = await patch_record(owner_client, "/businesses/me", defaultVatPct="19." + "0" * 100_000)

    assert response.json()["defaultVatPct"] == 19


@pytest.mark.parametrize(("password", "expected_status"), [("correct\\u0000horse", 401), ("correct\\ud800horse", 422)])
async def test_unencodable_password_is_refused(anonymous_client, password, expected_status):
    text = f'{{"email": "owner@example.com", "password": "{password}"}}'

    assert (await post_json_text(anonymous_client, "/auth/login", text)).status_code == expected_status
