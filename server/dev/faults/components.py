"""What the fault run starts and stops: its own child processes and the fakes in its own process."""

import asyncio
import os
import signal
import socket
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Protocol

import uvicorn
from aiosmtpd.controller import Controller
from fastapi import APIRouter, FastAPI

from dev.fakes.mailbox import SmtpHandler

LOOPBACK_ADDRESS = "127.0.0.1"
_POLL_INTERVAL_SECONDS = 0.1
_START_TIMEOUT_SECONDS = 60


class Component(Protocol):
    async def start(self) -> None: ...

    async def stop(self) -> None: ...


def require_free_port(port: int) -> None:
    """Raise `OSError` if another server holds `port`, so that the run connects only to its own."""
    socket.create_server((LOOPBACK_ADDRESS, port)).close()


async def _wait_for_port(port: int) -> None:
    async with asyncio.timeout(_START_TIMEOUT_SECONDS):
        while True:
            try:
                _, writer = await asyncio.open_connection(LOOPBACK_ADDRESS, port)
            except ConnectionError:
                await asyncio.sleep(_POLL_INTERVAL_SECONDS)
            else:
                writer.close()
                return


class ChildProcess:
    """Stopped with SIGKILL, together with its own children."""

    def __init__(self, arguments: list[str], log_file: Path, port: int | None = None) -> None:
        self._arguments = arguments
        self._log_file = log_file
        self._port = port
        self._process: asyncio.subprocess.Process | None = None

    async def start(self) -> None:
        with self._log_file.open("ab") as log:
            self._process = await asyncio.create_subprocess_exec(
                *self._arguments, stdout=log, stderr=log, start_new_session=True
            )
        if self._port is not None:
            await _wait_for_port(self._port)

    async def stop(self) -> None:
        if self._process is not None and self._process.returncode is None:
            os.killpg(self._process.pid, signal.SIGKILL)
            await self._process.wait()


class _EmbeddedServer(uvicorn.Server):
    @contextmanager
    def capture_signals(self) -> Iterator[None]:
        """Leave Ctrl-C to the fault run."""
        yield


class HttpFake:
    def __init__(self, port: int, *routers: APIRouter) -> None:
        self._port = port
        self._app = FastAPI()
        for router in routers:
            self._app.include_router(router)
        self._running: tuple[uvicorn.Server, asyncio.Task[None]] | None = None

    async def start(self) -> None:
        server = _EmbeddedServer(uvicorn.Config(self._app, LOOPBACK_ADDRESS, self._port, log_level="warning"))
        self._running = server, asyncio.create_task(server.serve())
        await _wait_for_port(self._port)

    async def stop(self) -> None:
        if self._running is not None:
            server, task = self._running
            server.should_exit = True
            await asyncio.shield(task)


class SmtpFake:
    def __init__(self, port: int) -> None:
        self._port = port
        self._controller: Controller | None = None

    async def start(self) -> None:
        self._controller = Controller(SmtpHandler(), hostname=LOOPBACK_ADDRESS, port=self._port)
        self._controller.start()

    async def stop(self) -> None:
        if self._controller is not None:
            self._controller.stop()
            self._controller = None
