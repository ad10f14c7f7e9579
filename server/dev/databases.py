"""Creates development and test databases on the PostgreSQL server that `DATABASE_URL` names."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from uuid import uuid4

import asyncpg
from alembic import command
from alembic.config import Config
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql://localhost:5432/crewslate_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, then migrate it."""
    database_name = make_url(database_url).database
    async with connect_to_server(database_url) as connection:
        if not await connection.fetchval("SELECT 1 FROM pg_database WHERE datname = $1", database_name):
            await connection.execute(f"CREATE DATABASE \"{database_name}\" ENCODING 'UTF8' TEMPLATE template0")
    # Alembic starts its own event loop.
    await asyncio.to_thread(command.upgrade, build_alembic_config(database_url), "head")


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the URL of a new, migrated database, and drop it on exit."""
    database_name = f"crewslate_test_{uuid4().hex}"
    database_url = make_url(get_database_url()).set(database=database_name).render_as_string(hide_password=False)
    await prepare_database(database_url)
    try:
        yield database_url
    finally:
        async with connect_to_server(database_url) as connection:
            await connection.execute(f'DROP DATABASE "{database_name}" WITH (FORCE)')


@asynccontextmanager
async def connect_to_server(database_url: str) -> AsyncIterator[asyncpg.Connection]:
    connection = await asyncpg.connect(database_url, database="postgres", timeout=5)
    try:
        yield connection
    finally:
        await connection.close()
