from datetime import datetime
from typing import Annotated
from uuid import UUID

import typer

from maydan.core.clock import QATAR_TIME_ZONE
from maydan.core.commands import exit_with_error, run_command
from maydan.operations import audit_trail, failed_deliveries, refunds

commands = typer.Typer()
report_commands = typer.Typer(help="Print a report as CSV.", no_args_is_help=True)
commands.add_typer(report_commands, name="report")


@report_commands.command("refunds")
def print_refunds(
    since: Annotated[
        datetime | None, typer.Option(formats=["%Y-%m-%d"], help="Only payments started on or after it.")
    ] = None,
) -> None:
    """Payments that were charged and issued nothing."""
    start_time = since.replace(tzinfo=QATAR_TIME_ZONE) if since else None
    typer.echo(run_command(lambda session, _: refunds.export_refunds(session, start_time)), nl=False)


@report_commands.command("failed-deliveries")
def print_failed_deliveries() -> None:
    """SMS, e-mail and push messages that the worker no longer retries."""
    typer.echo(run_command(lambda session, _: failed_deliveries.export_failed_deliveries(session)), nl=False)


@report_commands.command("audit-trail")
def print_audit_trail(reference: Annotated[str, typer.Argument(help="Such as 2027-000123.")]) -> None:
    """A request's transitions, reassignments, payments and licence."""
    typer.echo(run_command(lambda session, _: audit_trail.export_audit_trail(session, reference)), nl=False)


@commands.command("retry-deliveries")
def retry_deliveries(
    message_ids: Annotated[list[UUID] | None, typer.Argument(help="From `report failed-deliveries`.")] = None,
    retry_all: Annotated[bool, typer.Option("--all", help="Retry every failed delivery.")] = False,
) -> None:
    """Have the worker attempt failed deliveries again."""
    if bool(message_ids) == retry_all:
        exit_with_error("pass either MESSAGE_IDS or --all")
    message_count = run_command(
        lambda session, _: failed_deliveries.retry_deliveries(session, message_ids or None)
    )
    typer.echo(f"Deliveries queued: {message_count}")
