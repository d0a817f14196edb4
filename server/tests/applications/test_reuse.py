from uuid import uuid4

import pytest

from tests.support import get_error, upload_lease


@pytest.fixture
async def submitted(factory, applicant):
    return await factory.create_application(applicant, "submitted")


@pytest.fixture
async def draft(applicant, submitted):
    body = {"id": str(uuid4()), "serviceId": submitted["serviceId"], "values": {}}
    return (await applicant.post("/applications", json=body)).json()


async def list_offer_ids(client, application, **parameters):
    offers = await client.get_json("/documents/reusable", serviceId=application["serviceId"], **parameters)
    return [offer["id"] for offer in offers]


async def attach_lease(client, application, document):
    return await client.put(
        f"/applications/{application['id']}/documents/lease", json={"sourceDocumentId": document["id"]}
    )


async def copy_application(client, application, draft_id):
    return await client.post(f"/applications/{application['id']}/copy", json={"id": str(draft_id)})


async def test_only_documents_of_the_same_key_are_offered(factory, applicant, submitted):
    await factory.create_application(applicant, "submitted", "ART-06")
    assert await list_offer_ids(applicant, submitted) == [submitted["documents"][0]["id"]]


async def test_reused_document_is_offered_once(applicant, submitted, draft):
    await attach_lease(applicant, draft, submitted["documents"][0])
    assert len(await list_offer_ids(applicant, draft)) == 1


async def test_attached_document_is_not_offered_to_its_application(applicant, submitted, draft):
    await attach_lease(applicant, draft, submitted["documents"][0])
    assert await list_offer_ids(applicant, draft, applicationId=draft["id"]) == []


async def test_another_account_is_offered_nothing(factory, submitted):
    assert await list_offer_ids(await factory.create_applicant(), submitted) == []


async def test_attached_document_has_the_original_bytes(applicant, submitted, draft):
    original = submitted["documents"][0]
    attached = (await attach_lease(applicant, draft, original)).json()
    assert (await applicant.get(attached["fileUrl"])).content == (
        await applicant.get(original["fileUrl"])
    ).content


async def test_replacing_the_copy_leaves_the_submitted_application_unchanged(applicant, submitted, draft):
    original = submitted["documents"][0]
    content = (await applicant.get(original["fileUrl"])).content
    await attach_lease(applicant, draft, original)
    await upload_lease(applicant, draft)
    assert await applicant.get_json(f"/applications/{submitted['id']}") == submitted
    assert (await applicant.get(original["fileUrl"])).content == content


async def test_another_accounts_document_cannot_be_attached(factory, submitted):
    other_applicant = await factory.create_applicant()
    response = await attach_lease(
        other_applicant, await factory.create_application(other_applicant), submitted["documents"][0]
    )
    assert get_error(response) == (404, "not_found")


async def test_submitted_application_accepts_no_attachment(applicant, submitted):
    assert get_error(await attach_lease(applicant, submitted, submitted["documents"][0])) == (
        409,
        "invalid_status",
    )


async def test_account_deletion_keeps_bytes_that_a_submission_shares(applicant, reviewer, submitted, draft):
    await attach_lease(applicant, draft, submitted["documents"][0])
    (await applicant.delete("/me")).raise_for_status()
    assert (await reviewer.get(submitted["documents"][0]["fileUrl"])).content.startswith(b"%PDF")


@pytest.mark.parametrize("status", ["rejected", "withdrawn"])
async def test_copy_starts_from_the_answers_and_documents(factory, applicant, status):
    source = await factory.create_application(applicant, status)
    copy = (await copy_application(applicant, source, uuid4())).json()
    assert (copy["status"], copy["values"], len(copy["documents"])) == ("draft", source["values"], 1)


async def test_retried_copy_returns_the_same_draft(factory, applicant):
    source, draft_id = await factory.create_application(applicant, "rejected"), uuid4()
    copy = (await copy_application(applicant, source, draft_id)).json()
    assert (await copy_application(applicant, source, draft_id)).json() == copy


async def test_open_application_cannot_be_copied(applicant, submitted):
    assert get_error(await copy_application(applicant, submitted, uuid4())) == (409, "invalid_status")
