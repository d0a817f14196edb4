"""Runs the fault run on loopback and exits with status 1 unless every check passes. Needs redis-server."""

import asyncio
import os
import shutil
import signal
import sys
import time
from contextlib import AsyncExitStack
from pathlib import Path
from typing import Annotated

import typer

from dev.database import create_database_if_absent, drop_database
from dev.environment import STATE_DIRECTORY, Ports, create_environment, get_database_url
from dev.fakes import mailbox, payment_gateway
from dev.faults.checks import Check, count_duplicate_messages, run_checks
from dev.faults.components import (
    LOOPBACK_ADDRESS,
    ChildProcess,
    Component,
    HttpFake,
    SmtpFake,
    require_free_port,
)
from dev.faults.scenario import apply_during_outages
from maydan.core.resources import Resources, open_resources
from maydan.migrations import upgrade_database
from maydan.settings import Settings

OUTAGE_TIMEOUT_SECONDS = 600
RECOVERY_TIMEOUT_SECONDS = 400
CHECK_INTERVAL_SECONDS = 2
PORT_COUNT = 5


def run_faults(
    port: Annotated[int, typer.Option(help="The first of five consecutive free ports.")] = 8100,
    application_count: Annotated[int, typer.Option(min=1)] = 200,
    seed: Annotated[int, typer.Option(help="Selects the outages.")] = 1,
) -> None:
    for offset in range(PORT_COUNT):
        require_free_port(port + offset)
    state_directory = STATE_DIRECTORY / f"faults_{port}"
    shutil.rmtree(state_directory, ignore_errors=True)
    state_directory.mkdir(parents=True)
    database_url = get_database_url(f"_faults_{port}")
    components = _configure_components(database_url, port, state_directory)
    drop_database(database_url)
    create_database_if_absent(database_url)
    try:
        upgrade_database(Settings())
        checks = asyncio.run(_run_scenario(components, application_count, seed))
    finally:
        drop_database(database_url)
    for check in checks:
        result = "ok" if check.is_passed else "FAILED"
        typer.echo(f"{result:7}{check.name}: {check.actual_count} of {check.expected_count}")
    typer.echo(f"Messages received twice: {count_duplicate_messages()}\nLogs: {state_directory}")
    raise typer.Exit(0 if all(check.is_passed for check in checks) else 1)


def _configure_components(database_url: str, port: int, directory: Path) -> dict[str, Component]:
    ports, sms_port, broker_port = Ports(port, port + 1, port + 2), port + 3, port + 4
    os.environ.update(
        create_environment(database_url, ports, directory / "files"),
        SMS__URL=f"http://{LOOPBACK_ADDRESS}:{sms_port}/cgi-bin/sendsms",
        CELERY_BROKER_URL=f"redis://{LOOPBACK_ADDRESS}:{broker_port}",
    )
    # Without persistence, each kill of the broker loses every queued task.
    redis = ["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(broker_port), "--save", ""]
    uvicorn = [sys.executable, "-m", "uvicorn", "--factory", "maydan.main:create_app", f"--port={ports.api}"]
    celery = [sys.executable, "-m", "celery", "--app=maydan.worker"]
    return {
        "gateway": HttpFake(ports.fakes, payment_gateway.router),
        "sms": HttpFake(sms_port, mailbox.router),
        "smtp": SmtpFake(ports.smtp),
        "broker": ChildProcess([*redis, "--dir", str(directory)], directory / "broker.log", broker_port),
        "worker": ChildProcess([*celery, "worker", "--concurrency=4"], directory / "worker.log"),
        "beat": ChildProcess([*celery, "beat", f"--schedule={directory}/schedule"], directory / "beat.log"),
        "api": ChildProcess(uvicorn, directory / "api.log", ports.api),
    }


async def _run_scenario(components: dict[str, Component], application_count: int, seed: int) -> list[Check]:
    # SIGTERM cancels this task as Ctrl-C does, which stops the components.
    task = asyncio.current_task()
    assert task is not None
    asyncio.get_running_loop().add_signal_handler(signal.SIGTERM, task.cancel)
    async with AsyncExitStack() as exit_stack:
        for component in components.values():
            exit_stack.push_async_callback(component.stop)
            await component.start()
        resources = await exit_stack.enter_async_context(open_resources(Settings()))
        started_at = time.monotonic()
        async with asyncio.timeout(OUTAGE_TIMEOUT_SECONDS):
            await apply_during_outages(resources, components, application_count, seed)
        ended_at = time.monotonic()
        checks = await _wait_for_recovery(resources, application_count)
        typer.echo(f"Outages: {ended_at - started_at:.0f} s. Recovery: {time.monotonic() - ended_at:.0f} s")
        return checks


async def _wait_for_recovery(resources: Resources, application_count: int) -> list[Check]:
    deadline = time.monotonic() + RECOVERY_TIMEOUT_SECONDS
    while True:
        async with resources.session_factory() as session:
            checks = await run_checks(session, application_count)
        if all(check.is_passed for check in checks) or time.monotonic() > deadline:
            return checks
        await asyncio.sleep(CHECK_INTERVAL_SECONDS)


if __name__ == "__main__":
    typer.run(run_faults)
