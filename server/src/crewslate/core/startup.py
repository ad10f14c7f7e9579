"""The database check of the production entry point."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

import asyncpg

from crewslate.core.database import CONNECT_TIMEOUT_SECONDS, exit_on_connection_error


def check_database(database_url: str) -> None:
    """Exit with one line unless `database_url` is reachable and has a schema.

    This runs at import, because Starlette prints a stack trace for each lifespan failure. It uses a thread, because
    a uvicorn worker imports the application inside its running event loop.
    """
    with exit_on_connection_error(database_url), ThreadPoolExecutor() as executor:
        has_schema = executor.submit(asyncio.run, _has_schema(database_url)).result()
    if not has_schema:
        raise SystemExit("The database at DATABASE_URL has no schema. Run `alembic upgrade head`.")


async def _has_schema(database_url: str) -> bool:
    connection = await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        return await connection.fetchval("SELECT to_regclass('alembic_version')") is not None
    finally:
        await connection.close()
