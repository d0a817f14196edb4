"""Runs a service function for the CLI."""

from typing import NoReturn

import typer

from maydan.core.errors import ApiError
from maydan.core.runners import Operation, Result, run_with_new_resources


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def run_command(operation: Operation[Result]) -> Result:
    """Run and commit `operation`. An `ApiError` is printed and exits with status 1."""
    try:
        return run_with_new_resources(operation)
    except ApiError as error:
        exit_with_error(str(error))
