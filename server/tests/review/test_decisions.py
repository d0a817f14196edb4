import pytest

from maydan.accounts.models import Role
from tests.support import FREE_SERVICE_CODE, decide_application, get_application, get_error, get_field_errors


@pytest.mark.parametrize("decision", ["return", "reject"])
async def test_decision_without_note_responds_422(reviewer, application, decision):
    response = await decide_application(reviewer, application, decision, note=" ")
    assert get_field_errors(response) == {"note": "required"}


async def test_applicant_reads_the_return_note(reviewer, applicant, application):
    await decide_application(reviewer, application, "return", note="The lease has expired.")
    returned = await get_application(applicant, application)
    assert (returned["status"], returned["reviewerNote"]) == ("returned", "The lease has expired.")


@pytest.mark.parametrize("body", [{}, {"feeQar": "١٥٠٫٠٠"}, {"feeQar": "150"}], ids=str)
async def test_approval_with_the_quoted_fee_awaits_payment(reviewer, application, body):
    approved = (await decide_application(reviewer, application, "approve", **body)).json()
    assert (approved["status"], approved["feeQar"]) == ("awaitingPayment", "150.00")


async def test_different_fee_requires_a_note(reviewer, application):
    response = await decide_application(reviewer, application, "approve", feeQar="200")
    assert get_field_errors(response) == {"note": "required"}


@pytest.mark.parametrize("fee", ["-1", "1.005", "1e3", "150,5", ""])
async def test_malformed_fee_responds_422(reviewer, application, fee):
    response = await decide_application(reviewer, application, "approve", feeQar=fee, note="Adjusted")
    assert get_field_errors(response) == {"feeQar": "invalid"}


async def test_approval_of_a_free_service_issues_at_once(reviewer, factory, applicant):
    application = await factory.create_application(applicant, "underReview", FREE_SERVICE_CODE)
    assert (await decide_application(reviewer, application, "approve")).json()["status"] == "issued"


async def test_only_the_assignee_decides(factory, application):
    colleague = await factory.create_staff(Role.REVIEWER, "PUB")
    assert get_error(await decide_application(colleague, application, "approve")) == (409, "not_assignee")


async def test_second_decision_responds_409(reviewer, application):
    await decide_application(reviewer, application, "approve")
    response = await decide_application(reviewer, application, "reject", note="No")
    assert get_error(response) == (409, "version_conflict")
