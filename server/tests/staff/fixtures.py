"""Fixtures of the staff, appointment and time entry tests."""

import pytest

from tests.support.records import create_job
from tests.support.work_records import create_appointment, create_staff_member, log_in_staff_member


@pytest.fixture
async def member(pro_client):
    return await create_staff_member(pro_client)


@pytest.fixture
async def colleague(pro_client):
    return await create_staff_member(pro_client, name="Marek Nowak")


@pytest.fixture
async def staff_client(client_factory, member):
    return await log_in_staff_member(await client_factory(), member)


@pytest.fixture
async def job(pro_client):
    """Assigned to nobody, until a test requests `appointment`."""
    material_lines = [{"name": "LED light", "qty": 10, "unitPrice": 4400}]
    return await create_job(pro_client, materialLines=material_lines, recommendedPrice=146120)


@pytest.fixture
async def appointment(pro_client, job, member):
    """Assigns `member` to `job`, from 08:30 to 10:30 UTC on the clock's day."""
    return await create_appointment(
        pro_client, job, staffIds=[member["id"]], start="2027-03-15T08:30:00Z", durationMin=120
    )
