from tests.support.records import create_job, get_json, patch_record
from tests.support.work_records import (
    create_appointment,
    create_document,
    create_time_entry,
    log_in_staff_member,
    send_document,
)


def build_labour_line(member=None, hours=1, rate=0):
    return {"staffId": member and member["id"], "description": "Labour", "hours": hours, "rate": rate}


def build_material_line(unit_price, qty=1):
    return {"name": "Cable", "qty": qty, "unitPrice": unit_price}


def select_fields(record, *field_names):
    return tuple(record[field_name] for field_name in field_names)


async def send_invoice(client, job, total=0, **overrides):
    """By default the invoice bills `total` as one hour of the owner's."""
    fields = {"labourLines": [build_labour_line(rate=total)], "materialLines": [], "marginPct": 0} | overrides
    return await send_document(client, await create_document(client, job, **fields))


async def log_hours(client, job, member, hours):
    return await create_time_entry(client, job, staffId=member["id"], hours=hours)


async def set_job_status(client, job, status):
    (await patch_record(client, f"/jobs/{job['id']}", status=status)).raise_for_status()


async def create_done_job(client, member, hours, total):
    job = await create_job(client)
    await log_hours(client, job, member, hours)
    await send_invoice(client, job, total)
    await set_job_status(client, job, "done")
    return job


async def attend_appointment(client, client_factory, job, member, arrival_time):
    """The appointment starts at 08:00."""
    appointment = await create_appointment(client, job, staffIds=[member["id"]], start="2027-03-10T08:00:00Z")
    staff_client = await log_in_staff_member(await client_factory(), member)
    payload = {"arrivedAt": f"2027-03-10T{arrival_time}Z"}
    (await staff_client.post(f"/appointments/{appointment['id']}/arrival", json=payload)).raise_for_status()


async def get_dashboard(client):
    return await get_json(client, "/dashboard")


async def get_ranking(client, ranking_name, *field_names):
    return [select_fields(entry, *field_names) for entry in (await get_dashboard(client))[ranking_name]]


async def get_member(client, member):
    return await get_json(client, f"/staff/{member['id']}")
