import asyncio
from typing import Literal

from alembic import context
from sqlalchemy import TypeDecorator
from sqlalchemy.orm import Session

import crewslate.app  # noqa: F401  Importing the application registers every model with `Base.metadata`.
from crewslate.core.database import Database, create_engine, exit_on_connection_error
from crewslate.core.models import Base
from crewslate.core.settings import DatabaseSettings, load_settings


def render_item(item_type: str, item: object, autogen_context: object) -> str | Literal[False]:
    """Render a custom column type as its SQL type, so that migrations do not import application code."""
    return f"sa.{item.impl!r}" if isinstance(item, TypeDecorator) else False


def run_migrations(session: Session) -> None:
    context.configure(connection=session.connection(), target_metadata=Base.metadata, render_item=render_item)
    context.run_migrations()


async def migrate_database(database_url: str) -> None:
    database = Database(create_engine(database_url))
    async with database.open_transaction() as session:
        await session.run_sync(run_migrations)
    await database.engine.dispose()


database_url = context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
with exit_on_connection_error(database_url):
    asyncio.run(migrate_database(database_url))
