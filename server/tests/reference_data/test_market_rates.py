import asyncio

import pytest
from sqlalchemy import delete, update

from crewslate.reference_data.market_rates import seed_market_rates
from crewslate.reference_data.models import MarketRate
from tests.support.records import get_json


@pytest.fixture(autouse=True)
async def market_rates(database):
    await seed_market_rates(database)


async def get_rates_by_project_type(client):
    return {rate["projectType"]: rate for rate in await get_json(client, "/market-rates")}


async def test_installation_rate_is_a_dated_euro_estimate(owner_client):
    rates = await get_rates_by_project_type(owner_client)

    assert rates["installation"] == {
        "projectType": "installation",
        "currency": "EUR",
        "medianHourly": 4800,
        "updatedAt": "2027-01-09",
    }


async def test_every_project_type_except_other_has_a_rate(owner_client):
    rates = await get_rates_by_project_type(owner_client)

    assert list(rates) == ["cleaning", "consulting", "garden", "installation", "repair"]


async def test_seeding_replaces_an_outdated_rate(owner_client, database):
    async with database.open_transaction() as session:
        await session.execute(update(MarketRate).values(median_hourly=1))

    await seed_market_rates(database)

    assert (await get_rates_by_project_type(owner_client))["installation"]["medianHourly"] == 4800


async def test_concurrent_workers_seed_each_rate_once(owner_client, database):
    async with database.open_transaction() as session:
        await session.execute(delete(MarketRate))

    await asyncio.gather(*(seed_market_rates(database) for _ in range(8)))

    assert len(await get_json(owner_client, "/market-rates")) == 5
