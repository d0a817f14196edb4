"""Fans changes out to every API process through PostgreSQL LISTEN/NOTIFY."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from enum import StrEnum
from uuid import UUID

import asyncpg
from sqlalchemy import NullPool, func, select
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from maydan.core.schemas import Schema
from maydan.settings import DatabaseSettings

logger = logging.getLogger(__name__)

CHANGE_CHANNEL = "maydan_changes"
LISTENER_APPLICATION_NAME = "maydan_change_listener"
HEALTH_CHECK_INTERVAL_SECONDS = 10
RECONNECT_DELAY_SECONDS = 0.5
MAX_QUEUED_CHANGE_COUNT = 256


class ChangeKind(StrEnum):
    APPLICATION = "application"
    NOTIFICATION = "notification"
    INBOX_READ = "inbox_read"
    ACCESS = "access"


class Change(Schema):
    kind: ChangeKind
    row_id: UUID
    audience_ids: list[UUID]


# None marks lost changes: the subscriber must read its state again.
ChangeQueue = asyncio.Queue[Change | None]


async def publish_change(
    session: AsyncSession, kind: ChangeKind, row_id: UUID, *audience_ids: UUID | None
) -> None:
    """Publish on commit. `audience_ids` are ids of users or departments."""
    change = Change(kind=kind, row_id=row_id, audience_ids=list(filter(None, audience_ids)))
    await session.execute(select(func.pg_notify(CHANGE_CHANNEL, change.model_dump_json())))


class ChangeListener:
    """Holds the process's one LISTEN connection and restores it after a loss."""

    def __init__(self) -> None:
        self.is_listening = asyncio.Event()
        self._queues: defaultdict[UUID, set[ChangeQueue]] = defaultdict(set)

    @contextmanager
    def subscribe(self, queue: ChangeQueue, *audience_ids: UUID | None) -> Iterator[None]:
        for audience_id in filter(None, audience_ids):
            self._queues[audience_id].add(queue)
        try:
            yield
        finally:
            for audience_id in filter(None, audience_ids):
                self._queues[audience_id].remove(queue)
                if not self._queues[audience_id]:
                    del self._queues[audience_id]

    async def listen_forever(self, engine: AsyncEngine) -> None:
        while True:
            try:
                await self._listen_until_disconnected(engine)
            except Exception as error:  # asyncpg, SQLAlchemy and the socket each raise their own types.
                logger.warning("LISTEN connection failed with %s; reconnecting", type(error).__name__)
            self.is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen_until_disconnected(self, engine: AsyncEngine) -> None:
        async with engine.connect() as engine_connection:
            connection = (await engine_connection.get_raw_connection()).driver_connection
            assert isinstance(connection, asyncpg.Connection)
            is_terminated = asyncio.Event()
            connection.add_termination_listener(lambda _: is_terminated.set())
            try:
                await connection.add_listener(CHANGE_CHANNEL, self._dispatch_change)
                for queue in set[ChangeQueue]().union(*self._queues.values()):
                    _enqueue_change(queue, None)
                self.is_listening.set()
                while True:
                    with suppress(TimeoutError):
                        await asyncio.wait_for(is_terminated.wait(), HEALTH_CHECK_INTERVAL_SECONDS)
                    # The query also detects a connection that was dropped without being closed.
                    await connection.execute("SELECT 1", timeout=HEALTH_CHECK_INTERVAL_SECONDS)
            finally:
                connection.terminate()

    def _dispatch_change(self, _connection: object, _process_id: int, _channel: str, payload: object) -> None:
        change = Change.model_validate_json(str(payload))
        subscribers = (self._queues.get(audience_id, ()) for audience_id in change.audience_ids)
        for queue in set[ChangeQueue]().union(*subscribers):
            _enqueue_change(queue, change)


def _enqueue_change(queue: ChangeQueue, change: Change | None) -> None:
    if queue.qsize() >= MAX_QUEUED_CHANGE_COUNT:
        while not queue.empty():
            queue.get_nowait()
        change = None
    queue.put_nowait(change)


@asynccontextmanager
async def open_change_listener(settings: DatabaseSettings) -> AsyncIterator[ChangeListener]:
    engine = create_async_engine(
        settings.async_database_url,
        poolclass=NullPool,
        connect_args={"server_settings": {"application_name": LISTENER_APPLICATION_NAME}},
    )
    listener = ChangeListener()
    async with asyncio.TaskGroup() as task_group:
        task = task_group.create_task(listener.listen_forever(engine))
        yield listener
        task.cancel()
