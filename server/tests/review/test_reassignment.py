import pytest

from maydan.accounts.models import Role
from tests.support import decide_application, get_error


@pytest.fixture
async def colleague(factory, application):
    return await factory.create_staff(Role.REVIEWER, "PUB", full_name="Saad Al-Kaabi")


async def test_retried_reassignment_is_recorded_once(colleague, application):
    await decide_application(colleague, application, "reassign")
    review = (await decide_application(colleague, application, "reassign")).json()
    assert [(item["fromReviewerName"], item["toReviewerName"]) for item in review["reassignments"]] == [
        ("Maryam Al-Sulaiti", "Saad Al-Kaabi")
    ]


async def test_only_the_new_assignee_decides(reviewer, colleague, application):
    review = (await decide_application(colleague, application, "reassign")).json()
    assert get_error(await decide_application(reviewer, review, "approve")) == (409, "not_assignee")
    assert (await decide_application(colleague, review, "approve")).status_code == 200


async def test_decided_application_cannot_be_reassigned(reviewer, colleague, application):
    decided = (await decide_application(reviewer, application, "approve")).json()
    assert get_error(await decide_application(colleague, decided, "reassign")) == (409, "invalid_status")


async def test_next_application_skips_one_assigned_to_a_colleague(
    factory, applicant, reviewer, colleague, application
):
    await decide_application(
        colleague, await factory.create_application(applicant, "underReview"), "reassign"
    )
    waiting = await factory.create_application(applicant, "submitted")
    decided = (await decide_application(reviewer, application, "approve")).json()
    assert decided["nextApplicationId"] == waiting["id"]
