import asyncio
from importlib import import_module
from typing import Literal

from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from maydan.core.database import Base, TypedJson
from maydan.settings import DatabaseSettings

# These imports register every model in Base.metadata.
import_module("maydan.main")
import_module("maydan.operations.models")


def render_item(item_type: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render `TypedJson` as plain JSONB, so that a migration imports no application code."""
    if not isinstance(item, TypedJson):
        return False
    autogen_context.imports.add("from sqlalchemy.dialects import postgresql")
    return "postgresql.JSONB()"


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


async def migrate_database() -> None:
    settings = context.config.attributes.get("settings") or DatabaseSettings()
    async with create_async_engine(settings.async_database_url, poolclass=NullPool).connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database())
