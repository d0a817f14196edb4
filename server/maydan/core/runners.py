"""Runs an asynchronous operation from synchronous code, and commits its session."""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import ExitStack
from threading import Lock
from typing import TypeVar

from anyio.from_thread import BlockingPortal, start_blocking_portal
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.core.resources import Resources, open_resources
from maydan.settings import Settings

Result = TypeVar("Result")
Operation = Callable[[AsyncSession, Resources], Awaitable[Result]]


def run_with_new_resources(operation: Operation[Result]) -> Result:
    settings = Settings.load()

    async def open_and_run() -> Result:
        async with open_resources(settings) as resources:
            return await _run_operation(resources, operation)

    return asyncio.run(open_and_run())


class TaskRunner:
    """Keeps one event loop thread and its resources for all the tasks of a worker process.

    They are opened by the first task, because Celery forks its processes after importing the task modules.
    """

    def __init__(self) -> None:
        self._lock = Lock()
        self._exit_stack = ExitStack()
        self._runtime: tuple[BlockingPortal, Resources] | None = None

    def run_operation(self, operation: Operation[Result]) -> Result:
        with self._lock:
            if self._runtime is None:
                self._runtime = self._open_runtime()
            portal, resources = self._runtime
        return portal.call(_run_operation, resources, operation)

    def close(self) -> None:
        with self._lock:
            self._exit_stack.close()
            self._runtime = None

    def _open_runtime(self) -> tuple[BlockingPortal, Resources]:
        portal = self._exit_stack.enter_context(start_blocking_portal())
        resources = portal.wrap_async_context_manager(open_resources(Settings.load()))
        return portal, self._exit_stack.enter_context(resources)


task_runner = TaskRunner()


async def _run_operation(resources: Resources, operation: Operation[Result]) -> Result:
    async with resources.session_factory() as session:
        result = await operation(session, resources)
        await session.commit()
        return result
