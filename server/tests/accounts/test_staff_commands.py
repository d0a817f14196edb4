import asyncio

import pytest
from typer.testing import CliRunner

from maydan.cli import cli
from tests.accounts.support import sign_in_user

pytestmark = pytest.mark.usefixtures("resources")

INVITE_ARGUMENTS = ("invite", "user@example.com", "--name", "Fahad", "--role", "reviewer")


async def run_staff_command(*arguments):
    return await asyncio.to_thread(CliRunner().invoke, cli, ["staff", *arguments])


async def test_list_shows_an_invited_reviewer():
    await run_staff_command(*INVITE_ARGUMENTS, "--department", "spt")
    assert (await run_staff_command("list")).output.startswith(
        "user@example.com\tFahad\treviewer\tSPT\tinvited"
    )


async def test_reviewer_invitation_requires_a_department():
    result = await run_staff_command(*INVITE_ARGUMENTS)
    assert (result.exit_code, "requires a department" in result.output) == (1, True)


async def test_removal_takes_effect_on_an_existing_session(visitor):
    await run_staff_command(*INVITE_ARGUMENTS, "--department", "SPT")
    visitor.headers["Authorization"] = f"Bearer {(await sign_in_user(visitor)).json()['accessToken']}"
    await run_staff_command("remove", "user@example.com")
    assert (await visitor.get("/review/queue")).status_code == 403
