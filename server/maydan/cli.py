"""The operator's command line."""

import typer

from maydan.accounts.commands import commands as staff_commands
from maydan.applications.commands import commands as licence_commands
from maydan.catalogue.commands import commands as catalogue_commands
from maydan.migrations import upgrade_database
from maydan.settings import DatabaseSettings

cli = typer.Typer(help="Operate the Maydan server.", no_args_is_help=True, pretty_exceptions_enable=False)
cli.add_typer(catalogue_commands, name="catalogue")
cli.add_typer(licence_commands, name="licence")
cli.add_typer(staff_commands, name="staff")


@cli.command("migrate")
def migrate_database() -> None:
    """Apply the pending database migrations."""
    upgrade_database(DatabaseSettings())
    typer.echo("The database is up to date.")
