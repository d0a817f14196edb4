from uuid import uuid4

import pytest

from tests.support import create_draft, get_error, save_values


async def test_retried_create_yields_one_draft(factory, applicant):
    service, draft_id = await factory.get_service(), uuid4()
    for _ in range(2):
        await create_draft(applicant, service.id, draft_id)
    assert [item["id"] for item in (await applicant.get_json("/applications"))["items"]] == [str(draft_id)]


async def test_create_with_another_users_id_responds_404(factory, applicant):
    draft = await factory.create_application(await factory.create_applicant())
    response = await create_draft(applicant, draft["serviceId"], draft["id"])
    assert get_error(response) == (404, "not_found")


async def test_draft_keeps_invalid_values_as_typed(applicant, draft):
    values = {"machine_count": "about ٣", "premises": {"zone": "0"}}
    assert (await save_values(applicant, draft, values)).json()["values"] == values


async def test_stale_version_responds_409(applicant, draft):
    await save_values(applicant, draft, {"centre_name": "First"})
    response = await save_values(applicant, draft, {"centre_name": "Second"})
    assert get_error(response) == (409, "version_conflict")


async def test_retried_save_succeeds_without_a_new_version(applicant, draft):
    responses = [await save_values(applicant, draft, {"centre_name": "First"}) for _ in range(2)]
    assert [response.json()["version"] for response in responses] == [2, 2]


@pytest.mark.parametrize(
    "status", ["submitted", "underReview", "awaitingPayment", "issued", "rejected", "withdrawn"]
)
async def test_values_are_read_only_outside_draft_and_returned(factory, applicant, status):
    application = await factory.create_application(applicant, status)
    assert get_error(await save_values(applicant, application, {})) == (409, "invalid_status")
