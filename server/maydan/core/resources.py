"""The connections that a process holds: one set per API process, one per worker task or CLI command."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, closing
from dataclasses import dataclass
from typing import TypeVar

import httpx2
from sqlalchemy import NullPool, Pool
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from maydan.core.storage import FileStorage
from maydan.core.task_queue import TASK_QUEUE_KEY, TaskQueue
from maydan.settings import Settings

UPSTREAM_TIMEOUT_SECONDS = 10
SETTINGS_KEY = "settings"

Result = TypeVar("Result")


@dataclass(frozen=True)
class Resources:
    settings: Settings
    session_factory: async_sessionmaker[AsyncSession]
    storage: FileStorage
    http_client: httpx2.AsyncClient


@asynccontextmanager
async def open_resources(
    settings: Settings, pool_class: type[Pool] | None = None
) -> AsyncIterator[Resources]:
    # hide_parameters keeps ID numbers and form values out of logged exceptions.
    engine = create_async_engine(settings.async_database_url, poolclass=pool_class, hide_parameters=True)
    try:
        async with httpx2.AsyncClient(timeout=UPSTREAM_TIMEOUT_SECONDS) as http_client:
            with closing(TaskQueue(settings.celery_broker_url)) as task_queue:
                session_factory = async_sessionmaker(
                    engine, expire_on_commit=False, info={TASK_QUEUE_KEY: task_queue, SETTINGS_KEY: settings}
                )
                yield Resources(settings, session_factory, FileStorage(settings.storage_url), http_client)
    finally:
        await engine.dispose()


def run_async_task(operation: Callable[[AsyncSession, Resources], Awaitable[Result]]) -> Result:
    """Run `operation` from synchronous code (a Celery task, a CLI command) and commit its session."""

    async def run_operation() -> Result:
        async with open_resources(Settings(), NullPool) as resources, resources.session_factory() as session:
            result = await operation(session, resources)
            await session.commit()
            return result

    return asyncio.run(run_operation())
