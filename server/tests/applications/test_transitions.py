import pytest

from maydan.applications.models import ApplicationStatus
from tests.support import withdraw_application

WITHDRAWABLE_STATUSES = {"draft", "submitted", "returned"}


@pytest.mark.parametrize("status", ApplicationStatus)
async def test_withdraw_is_allowed_only_in_draft_submitted_and_returned(factory, applicant, status):
    application = await factory.create_application(applicant, status)
    response = await withdraw_application(applicant, application)
    assert response.status_code == (200 if status in WITHDRAWABLE_STATUSES else 409)


async def test_each_transition_writes_one_event(factory, applicant):
    application = await factory.create_application(applicant, "issued")
    assert [(event["from"], event["to"]) for event in application["events"]] == [
        ("awaitingPayment", "issued"),
        ("underReview", "awaitingPayment"),
        ("submitted", "underReview"),
        ("draft", "submitted"),
    ]


@pytest.mark.parametrize("status", ApplicationStatus)
async def test_licence_exists_only_when_issued(factory, applicant, status):
    application = await factory.create_application(applicant, status)
    assert (application["licence"] is not None) == (status == "issued")
