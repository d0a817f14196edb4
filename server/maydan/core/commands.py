"""Runs a service function for the CLI."""

from collections.abc import Awaitable, Callable
from typing import NoReturn

import typer
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.core.errors import ApiError
from maydan.core.resources import Resources, Result, run_async_task


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)


def run_command(operation: Callable[[AsyncSession, Resources], Awaitable[Result]]) -> Result:
    """Run and commit `operation`. An `ApiError` is printed and exits with status 1."""
    try:
        return run_async_task(operation)
    except ApiError as error:
        exit_with_error(str(error))
