import pytest

from tests.support.records import create_job
from tests.support.work_records import create_staff_member


@pytest.fixture
async def job(pro_client):
    return await create_job(pro_client)


@pytest.fixture
async def anna(pro_client):
    return await create_staff_member(pro_client, name="Anna", hourlyCost=2500)


@pytest.fixture
async def marek(pro_client):
    return await create_staff_member(pro_client, name="Marek", hourlyCost=3000)
