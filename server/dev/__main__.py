"""Prepares the database, then runs the fakes, the API and the worker until one exits or Ctrl-C."""

import os
import shutil
import signal
import subprocess
import sys
from contextlib import ExitStack
from typing import Annotated

import typer

from dev.database import create_database_if_absent, drop_database
from dev.environment import STATE_DIRECTORY, Ports, create_environment, get_database_url, get_public_host
from dev.seed import seed_database
from maydan.core.runners import run_with_new_resources
from maydan.migrations import upgrade_database
from maydan.settings import DatabaseSettings


def run_servers(
    port: Annotated[int, typer.Option(help="The API's port. The fakes use the next two.")] = 8000,
    temporary: Annotated[bool, typer.Option(help="Use a new database, and delete it on exit.")] = False,
) -> None:
    ports = Ports(api=port, fakes=port + 1, smtp=port + 2)
    database_url = get_database_url(f"_temporary_{port}" if temporary else "")
    state_directory = STATE_DIRECTORY / (f"temporary_{port}" if temporary else "development")
    os.environ.update(create_environment(database_url, ports, state_directory / "files"))
    os.environ.setdefault("DATABASE_POOL_SIZE", "3")  # Leaves connections for tests on the same server.
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    with ExitStack() as exit_stack:
        if temporary:
            drop_database(database_url)
            exit_stack.callback(drop_database, database_url)
            exit_stack.callback(shutil.rmtree, state_directory)
        state_directory.mkdir(parents=True, exist_ok=True)
        create_database_if_absent(database_url)
        upgrade_database(DatabaseSettings())
        run_with_new_resources(seed_database)

        uvicorn = ["uvicorn", "--factory", "--log-level=warning"]
        reload_options = [] if temporary else ["--reload", "--reload-dir=maydan"]
        celery = ["celery", "--app=maydan.worker", "--quiet"]
        commands = [
            [*uvicorn, "dev.fakes.app:create_app", f"--port={ports.fakes}"],
            [*uvicorn, "maydan.main:create_app", f"--port={ports.api}", *reload_options],
            [*celery, "worker", "--pool=threads", "--concurrency=4"],
            [*celery, "beat", f"--schedule={state_directory / 'beat-schedule'}"],
        ]
        host = get_public_host()
        if host not in ("localhost", "127.0.0.1"):
            commands.append(["dev.port_forwarder", host, str(ports.api), str(ports.fakes)])
        for arguments in commands:
            process = exit_stack.enter_context(subprocess.Popen([sys.executable, "-m", *arguments]))
            exit_stack.callback(process.terminate)
        typer.echo(f"API                  http://{host}:{ports.api}")
        typer.echo(f"Sent SMS and e-mail  http://{host}:{ports.fakes}")
        os.wait()
        raise typer.Exit(1)


if __name__ == "__main__":
    typer.run(run_servers)
