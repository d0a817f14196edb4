from pathlib import Path
from typing import Annotated

import typer

from maydan.catalogue.files import BUNDLED_CATALOGUE_DIRECTORY, read_catalogue
from maydan.catalogue.importer import import_catalogue
from maydan.core.commands import exit_with_error, run_command
from maydan.core.yaml_files import YamlFileError

commands = typer.Typer(help="Manage the service catalogue.", no_args_is_help=True)


@commands.command("import")
def import_files(
    directory: Annotated[
        Path, typer.Argument(exists=True, file_okay=False, show_default="the bundled catalogue")
    ] = BUNDLED_CATALOGUE_DIRECTORY,
) -> None:
    """Load one YAML file per department, all or nothing. A service that is absent becomes inactive."""
    try:
        departments = read_catalogue(directory)
    except YamlFileError as error:
        exit_with_error(str(error))
    summary = run_command(lambda session, _: import_catalogue(session, departments))
    typer.echo(f"Imported {summary.service_count} services in {len(departments)} departments.")
    if summary.added_codes:
        typer.echo(f"Added: {', '.join(summary.added_codes)}")
    if summary.retired_codes:
        typer.echo(f"Retired: {', '.join(summary.retired_codes)}")
    for change in summary.fee_changes:
        typer.echo(f"Fee of {change.service_code}: {change.old_fee_qar:.2f} -> {change.new_fee_qar:.2f} QAR")
