"""Runs a service function for the CLI."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import NoReturn

import typer
from asyncpg import UndefinedColumnError, UndefinedTableError
from sqlalchemy.exc import DBAPIError

from maydan.core.errors import ApiError
from maydan.core.runners import Operation, Result, run_with_new_resources


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    """Print one line and exit with status 1. It omits the URL, which holds the password."""
    try:
        yield
    except OSError as error:  # SQLAlchemy does not wrap the errors of asyncpg's socket.
        exit_with_error(f"Cannot connect to the database at DATABASE_URL: {str(error) or 'timed out'}")
    except DBAPIError as error:
        reason = str(error.orig).partition("\n")[0]
        if isinstance(error.driver_exception, UndefinedTableError | UndefinedColumnError):
            exit_with_error(f"The database at DATABASE_URL lacks a migration ({reason}): run maydan migrate")
        exit_with_error(f"The database at DATABASE_URL reported an error: {reason}")


def run_command(operation: Operation[Result]) -> Result:
    """Run and commit `operation`. An `ApiError` or a database error is printed and exits with status 1."""
    try:
        with exit_on_database_error():
            return run_with_new_resources(operation)
    except ApiError as error:
        exit_with_error(str(error))
