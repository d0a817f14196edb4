import pytest

from maydan.accounts.models import Role
from tests.accounts.support import sign_in_user
from tests.support import decide_application, get_review, run_cli

pytestmark = pytest.mark.usefixtures("resources")

INVITE_ARGUMENTS = ("invite", "user@example.com", "--name", "Fahad", "--role", "reviewer")


async def run_staff_command(*arguments):
    return await run_cli("staff", *arguments)


async def test_list_shows_an_invited_reviewer():
    await run_staff_command(*INVITE_ARGUMENTS, "--department", "spt")
    assert (await run_staff_command("list")).output.startswith(
        "user@example.com\tFahad\treviewer\tSPT\tinvited"
    )


async def test_reviewer_invitation_requires_a_department():
    result = await run_staff_command(*INVITE_ARGUMENTS)
    assert (result.exit_code, "requires a department" in result.output) == (1, True)


async def test_unknown_department_error_lists_the_codes():
    result = await run_staff_command(*INVITE_ARGUMENTS, "--department", "PUBS")
    assert (result.exit_code, "ART, BRD, CLB, PUB, RES, SPT" in result.output) == (1, True)


async def test_role_error_offers_only_staff_roles():
    output = (await run_staff_command("invite", "user@example.com", "--name", "Fahad", "--role", "x")).output
    assert ("editor" in output, "applicant" in output) == (True, False)


async def test_invitation_requires_a_name():
    result = await run_staff_command("invite", "user@example.com", "--name", " ", "--role", "editor")
    assert (result.exit_code, result.output) == (1, "name must not be blank\n")


async def test_removal_takes_effect_on_an_existing_session(visitor):
    await run_staff_command(*INVITE_ARGUMENTS, "--department", "SPT")
    visitor.headers["Authorization"] = f"Bearer {(await sign_in_user(visitor)).json()['accessToken']}"
    await run_staff_command("remove", "user@example.com")
    assert (await visitor.get("/review/queue")).status_code == 403


async def test_second_invitation_does_not_change_a_staff_role(visitor):
    await run_staff_command(*INVITE_ARGUMENTS, "--department", "SPT")
    await sign_in_user(visitor)
    await run_staff_command("invite", "renamed@example.com", "--name", "Fahad", "--role", "editor")
    response = await sign_in_user(visitor, sub="user@example.com", email="renamed@example.com")
    assert response.json()["user"]["role"] == "reviewer"


@pytest.fixture
async def released_application(factory, visitor, applicant):
    """An application whose reviewer was removed while it was under review."""
    await run_staff_command(*INVITE_ARGUMENTS, "--department", "PUB")
    await sign_in_user(visitor)
    application = await factory.create_application(applicant, "underReview")
    await run_staff_command("remove", "user@example.com")
    return application


async def test_removed_reviewers_application_is_listed_as_unassigned(released_application, factory):
    colleague = await factory.create_staff(Role.REVIEWER, "PUB")
    page = await colleague.get_json("/review/queue", filter="unassigned")
    assert [item["id"] for item in page["items"]] == [released_application["id"]]


@pytest.mark.parametrize("action", ["open", "reassign"])
async def test_colleague_decides_a_removed_reviewers_application(released_application, factory, action):
    colleague = await factory.create_staff(Role.REVIEWER, "PUB")
    review = await get_review(colleague, released_application)
    review = (await decide_application(colleague, review, action)).json()
    assert (await decide_application(colleague, review, "approve")).status_code == 200
