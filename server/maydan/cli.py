"""The operator's command line."""

from importlib.metadata import version
from typing import Annotated

import typer
import uvicorn

from maydan.accounts.commands import commands as staff_commands
from maydan.applications.commands import commands as licence_commands
from maydan.catalogue.commands import commands as catalogue_commands
from maydan.content.ministry import load_ministry
from maydan.core.commands import exit_on_database_error, exit_with_error
from maydan.core.logs import LOGGING_CONFIG
from maydan.core.yaml_files import YamlFileError
from maydan.migrations import upgrade_database
from maydan.operations.commands import commands as operation_commands
from maydan.settings import DatabaseSettings, Settings

cli = typer.Typer(help="Operate the Maydan server.", no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(catalogue_commands, name="catalogue")
cli.add_typer(licence_commands, name="licence")
cli.add_typer(staff_commands, name="staff")
cli.add_typer(operation_commands)


def print_version(is_requested: bool) -> None:
    if is_requested:
        typer.echo(f"maydan {version('maydan')}")
        raise typer.Exit


@cli.callback()
def declare_global_options(
    _version: Annotated[
        bool, typer.Option("--version", callback=print_version, is_eager=True, help="Print the version.")
    ] = False,
) -> None:
    pass


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    with exit_on_database_error():
        upgrade_database(DatabaseSettings.load())
    typer.echo("The database is up to date.")


@cli.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    workers: Annotated[int, typer.Option(min=1, help="The number of API processes.")] = 1,
) -> None:
    """Serve the API, with JSON logs on standard output."""
    # Reports invalid settings and texts once, before any process starts.
    try:
        load_ministry(Settings.load().ministry)
    except YamlFileError as error:
        exit_with_error(str(error))
    uvicorn.run(
        "maydan.main:create_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_worker_healthcheck=120,  # The default of 5 seconds kills a process that starts slowly.
        log_config=LOGGING_CONFIG,
        access_log=False,
        server_header=False,
    )
