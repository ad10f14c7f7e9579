import runpy

import pytest

from crewslate.core.receipts import RejectingReceiptVerifier


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, database_url):
    # These are global, and would outlast the test.
    monkeypatch.setattr("crewslate.core.allocator.configure_allocator", lambda: None)
    monkeypatch.setattr("crewslate.core.garbage_collection.configure_garbage_collector", lambda: None)
    monkeypatch.setattr("crewslate.core.logs.configure_logging", lambda: None)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("JWT_SECRET", "s" * 32)
    monkeypatch.setenv("STAFF_LOGIN_DOMAIN", "staff.crewslate.example")


def test_entry_point_hands_in_the_rejecting_verifier():
    app = runpy.run_module("crewslate.main")["app"]

    assert isinstance(app.state.adapters.receipt_verifier, RejectingReceiptVerifier)


async def test_unreachable_database_exits_with_one_line(monkeypatch, unused_tcp_port):
    monkeypatch.setenv("DATABASE_URL", f"postgresql://127.0.0.1:{unused_tcp_port}/crewslate")

    with pytest.raises(SystemExit, match=r"^Cannot connect to PostgreSQL at .* Check DATABASE_URL\.$"):
        runpy.run_module("crewslate.main")


async def test_database_without_a_schema_names_the_migration_command(monkeypatch, empty_database_url):
    monkeypatch.setenv("DATABASE_URL", empty_database_url)

    with pytest.raises(SystemExit, match="alembic upgrade head"):
        runpy.run_module("crewslate.main")


def test_smtp_host_requires_a_sender(monkeypatch):
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")

    with pytest.raises(SystemExit, match=r"MAIL_FROM: .*required when SMTP_HOST is set"):
        runpy.run_module("crewslate.main")
