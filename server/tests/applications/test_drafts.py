from uuid import uuid4

import pytest

from tests.support import get_error


async def save_values(client, application, values, version=None):
    body = {"version": version or application["version"], "values": values}
    return await client.put(f"/applications/{application['id']}/values", json=body)


async def test_retried_create_yields_one_draft(factory, applicant):
    body = {"id": str(uuid4()), "serviceId": str((await factory.get_service()).id), "values": {}}
    for _ in range(2):
        await applicant.post("/applications", json=body)
    assert [item["id"] for item in (await applicant.get_json("/applications"))["items"]] == [body["id"]]


async def test_create_with_another_users_id_responds_404(factory, applicant):
    draft = await factory.create_application(await factory.create_applicant())
    response = await applicant.post(
        "/applications", json={"id": draft["id"], "serviceId": draft["serviceId"], "values": {}}
    )
    assert get_error(response) == (404, "not_found")


async def test_draft_keeps_invalid_values_as_typed(factory, applicant):
    values = {"machine_count": "about ٣", "premises": {"zone": "0"}}
    assert (await save_values(applicant, await factory.create_application(applicant), values)).json()[
        "values"
    ] == values


async def test_stale_version_responds_409(factory, applicant):
    draft = await factory.create_application(applicant)
    await save_values(applicant, draft, {"centre_name": "First"})
    assert get_error(await save_values(applicant, draft, {"centre_name": "Second"})) == (
        409,
        "version_conflict",
    )


async def test_retried_save_succeeds_without_a_new_version(factory, applicant):
    draft = await factory.create_application(applicant)
    responses = [await save_values(applicant, draft, {"centre_name": "First"}) for _ in range(2)]
    assert [response.json()["version"] for response in responses] == [2, 2]


@pytest.mark.parametrize(
    "status", ["submitted", "underReview", "awaitingPayment", "issued", "rejected", "withdrawn"]
)
async def test_values_are_read_only_outside_draft_and_returned(factory, applicant, status):
    application = await factory.create_application(applicant, status)
    assert get_error(await save_values(applicant, application, {})) == (409, "invalid_status")
