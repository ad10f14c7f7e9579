import asyncio

import pytest

from crewslate.cli import main
from tests.support.accounts import OWNER_EMAIL
from tests.support.records import get_json


@pytest.fixture(autouse=True)
def database_environment(monkeypatch, database_url):
    monkeypatch.setenv("DATABASE_URL", database_url)


async def run_command(*argv):
    """Return the exit message, or None on success."""

    def call_main():
        try:
            main(list(argv))
        except SystemExit as error:
            return error.code

    return await asyncio.to_thread(call_main)


async def test_set_plan_grants_pro_through_the_local_day(owner_client):
    await run_command("set-plan", OWNER_EMAIL, "pro", "--until", "2098-06-30")

    business = await get_json(owner_client, "/businesses/me")

    assert (business["plan"], business["planRenewsAt"]) == ("pro", "2098-06-30T22:00:00Z")


async def test_set_plan_free_ends_pro(pro_client):
    await run_command("set-plan", OWNER_EMAIL, "free")

    assert (await get_json(pro_client, "/businesses/me"))["plan"] == "free"


async def test_set_plan_names_an_unknown_owner():
    message = await run_command("set-plan", "nobody@example.com", "free")

    assert message == "no owner has the e-mail address nobody@example.com"


@pytest.mark.parametrize("last_date", ["2020-01-01", "9999-12-31"])
async def test_set_plan_names_a_date_outside_its_range(owner_client, last_date):
    message = await run_command("set-plan", OWNER_EMAIL, "pro", "--until", last_date)

    assert message == f"--until must be between today and 2199-12-31, got {last_date}"


async def test_missing_setting_is_one_line(monkeypatch):
    monkeypatch.delenv("DATABASE_URL")

    assert await run_command("reset-sync") == "Invalid environment variables. DATABASE_URL: Field required"


async def test_unreachable_database_is_named_without_its_password(monkeypatch, unused_tcp_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://app:secret@127.0.0.1:{unused_tcp_port}/crewslate")

    message = await run_command("reset-sync")

    assert message.startswith(f"Cannot connect to PostgreSQL at postgresql://app:***@127.0.0.1:{unused_tcp_port}/")


async def test_database_without_a_schema_names_the_migration_command(monkeypatch, empty_database_url):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)

    assert await run_command("reset-sync") == "The database at DATABASE_URL has no schema. Run `alembic upgrade head`."
