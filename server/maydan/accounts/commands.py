from typing import Annotated, Literal

import typer

from maydan.accounts import staff
from maydan.accounts.models import Role, StaffInvitation
from maydan.core.clock import get_local_date, get_now
from maydan.core.commands import run_command

commands = typer.Typer(help="Manage reviewers and editors.", no_args_is_help=True)


@commands.command("invite")
def invite_staff(
    email: str,
    name: Annotated[str, typer.Option(help="Full name, as colleagues see it.")],
    role: Annotated[Literal["reviewer", "editor"], typer.Option()],
    department: Annotated[str | None, typer.Option(help="A reviewer's department code, such as SPT.")] = None,
) -> None:
    """Grant the role at the next sign-in with this verified e-mail address."""
    invitation = run_command(
        lambda session, _: staff.invite_staff(session, email, name, Role(role), department)
    )
    typer.echo(f"{invitation.email}: {_describe_state(invitation)}")


@commands.command("list")
def list_staff() -> None:
    """Print e-mail address, name, Role(role), department and state, separated by tabs."""
    for invitation, department_code in run_command(lambda session, _: staff.list_staff(session)):
        columns = [invitation.email, invitation.full_name, invitation.role, department_code or "-"]
        typer.echo("\t".join([*columns, _describe_state(invitation)]))


@commands.command("remove")
def remove_staff(email: str) -> None:
    """Revoke the role or the invitation, with immediate effect."""
    run_command(lambda session, _: staff.remove_staff(session, email))
    typer.echo(f"{email}: removed")


def _describe_state(invitation: StaffInvitation) -> str:
    if invitation.user_id is not None:
        return "active"
    if invitation.expires_at <= get_now():
        return "invitation expired"
    return f"invited until {get_local_date(invitation.expires_at)}"
