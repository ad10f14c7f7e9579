from uuid import uuid4

# The server clamps a future `updatedAt` to its own time, so an update with this one is always the latest.
FUTURE_TIME = "2099-01-01T00:00:00Z"


def build_idempotency_header():
    return {"Idempotency-Key": str(uuid4())}


async def create_record(client, path, payload):
    response = await client.post(path, json=payload)
    assert response.status_code == 201, response.text
    return response.json()


async def patch_record(client, path, **fields):
    return await client.patch(path, json={"updatedAt": FUTURE_TIME} | fields)


async def get_json(client, path, **params):
    return (await client.get(path, params=params)).raise_for_status().json()


async def get_cursor(client):
    return (await get_json(client, "/changes"))["cursor"]


async def pull_pages(client, **params):
    pages = [await get_json(client, "/changes", **params)]
    while pages[-1]["hasMore"]:
        pages.append(await get_json(client, "/changes", **params | {"cursor": pages[-1]["cursor"]}))
    return pages


def build_customer_payload(**overrides):
    return {"id": str(uuid4()), "name": "Birgit Müller"} | overrides


async def create_customer(client, **overrides):
    return await create_record(client, "/customers", build_customer_payload(**overrides))


async def create_customers(client, customer_count):
    return [await create_customer(client, name=f"Customer {index}") for index in range(customer_count)]


async def create_note(client, customer, text="Called about the stairwell"):
    return await create_record(client, "/customer-notes", {"customerId": customer["id"], "text": text})


def build_job_payload(customer, **overrides):
    return {
        "id": str(uuid4()),
        "customerId": customer["id"],
        "title": "Stairwell lighting",
        "projectType": "installation",
    } | overrides


async def create_job(client, customer=None, **overrides):
    customer = customer or await create_customer(client)
    return await create_record(client, "/jobs", build_job_payload(customer, **overrides))
