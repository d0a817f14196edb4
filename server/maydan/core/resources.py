"""The connections that a process holds: one set per API process, worker process or CLI command."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, closing
from dataclasses import dataclass

import httpx2
from sqlalchemy import event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker, create_async_engine
from sqlalchemy.pool import ConnectionPoolEntry

from maydan.core.storage import FileStorage
from maydan.core.task_queue import TASK_QUEUE_KEY, TaskQueue
from maydan.settings import Settings

UPSTREAM_TIMEOUT_SECONDS = 10
POOL_TIMEOUT_SECONDS = 15
SETTINGS_KEY = "settings"


@dataclass(frozen=True)
class Resources:
    settings: Settings
    session_factory: async_sessionmaker[AsyncSession]
    # For reads, which need no BEGIN and COMMIT round trips. Its own pool keeps them from waiting for writes.
    autocommit_engine: AsyncEngine
    storage: FileStorage
    http_client: httpx2.AsyncClient


def _replace_closed_connection(_connection: object, pool_entry: ConnectionPoolEntry, _proxy: object) -> None:
    """Recover from a database restart. Unlike `pool_pre_ping`, this check costs no round trip."""
    assert pool_entry.driver_connection is not None
    if pool_entry.driver_connection.is_closed():
        raise DisconnectionError


def _create_engine(settings: Settings, isolation_level: str) -> AsyncEngine:
    engine = create_async_engine(
        settings.async_database_url,
        isolation_level=isolation_level,
        hide_parameters=True,  # Keeps ID numbers and form values out of exceptions.
        pool_size=settings.database_pool_size,
        max_overflow=0,  # An overflow connection is closed after each use, which is slowest under load.
        pool_timeout=POOL_TIMEOUT_SECONDS,
    )
    event.listen(engine.sync_engine, "checkout", _replace_closed_connection)
    return engine


@asynccontextmanager
async def open_resources(settings: Settings) -> AsyncIterator[Resources]:
    engine = _create_engine(settings, "READ COMMITTED")
    autocommit_engine = _create_engine(settings, "AUTOCOMMIT")
    try:
        async with httpx2.AsyncClient(timeout=UPSTREAM_TIMEOUT_SECONDS) as http_client:
            with closing(TaskQueue(settings.celery_broker_url)) as task_queue:
                session_factory = async_sessionmaker(
                    engine, expire_on_commit=False, info={TASK_QUEUE_KEY: task_queue, SETTINGS_KEY: settings}
                )
                storage = FileStorage(settings.storage_url)
                yield Resources(settings, session_factory, autocommit_engine, storage, http_client)
    finally:
        await engine.dispose()
        await autocommit_engine.dispose()
