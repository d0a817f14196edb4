from typing import Annotated

import typer

from maydan.applications import revocation
from maydan.core.commands import run_command

commands = typer.Typer(help="Manage issued licences.", no_args_is_help=True)


@commands.command("revoke")
def revoke_licence(
    number: Annotated[str, typer.Argument(help="The licence number, such as PUB-2027-000123.")],
    reason: Annotated[str, typer.Option(help="Shown to the holder, and not on the public page.")],
) -> None:
    """Revoke a licence or membership permanently, and inform its holder."""
    licence = run_command(lambda session, _: revocation.revoke_licence(session, number, reason))
    typer.echo(f"{licence.number}: revoked")
