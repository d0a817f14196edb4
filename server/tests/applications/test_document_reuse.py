import pytest

from tests.support import attach_lease, create_draft, get_application, get_error, upload_lease


@pytest.fixture
async def submitted_application(factory, applicant):
    return await factory.create_application(applicant, "submitted")


@pytest.fixture
async def draft(applicant, submitted_application):
    return (await create_draft(applicant, submitted_application["serviceId"])).json()


async def list_reusable_ids(client, application, **parameters):
    documents = await client.get_json("/documents/reusable", serviceId=application["serviceId"], **parameters)
    return [document["id"] for document in documents]


async def test_only_documents_of_the_same_key_are_offered(factory, applicant, submitted_application):
    await factory.create_application(applicant, "submitted", "ART-06")
    assert await list_reusable_ids(applicant, submitted_application) == [
        submitted_application["documents"][0]["id"]
    ]


async def test_reused_document_is_offered_once(applicant, submitted_application, draft):
    await attach_lease(applicant, draft, submitted_application["documents"][0])
    assert len(await list_reusable_ids(applicant, draft)) == 1


async def test_attached_document_is_not_offered_to_its_application(applicant, submitted_application, draft):
    await attach_lease(applicant, draft, submitted_application["documents"][0])
    assert await list_reusable_ids(applicant, draft, applicationId=draft["id"]) == []


async def test_another_account_is_offered_nothing(factory, submitted_application):
    assert await list_reusable_ids(await factory.create_applicant(), submitted_application) == []


async def test_attached_document_has_the_original_bytes(applicant, submitted_application, draft):
    original = submitted_application["documents"][0]
    attached = (await attach_lease(applicant, draft, original)).json()
    original_content = (await applicant.get(original["fileUrl"])).content
    assert (await applicant.get(attached["fileUrl"])).content == original_content


async def test_replacing_the_copy_leaves_the_submitted_application_unchanged(
    applicant, submitted_application, draft
):
    original = submitted_application["documents"][0]
    content = (await applicant.get(original["fileUrl"])).content
    await attach_lease(applicant, draft, original)
    await upload_lease(applicant, draft)
    assert await get_application(applicant, submitted_application) == submitted_application
    assert (await applicant.get(original["fileUrl"])).content == content


async def test_another_accounts_document_cannot_be_attached(factory, submitted_application):
    other_applicant = await factory.create_applicant()
    response = await attach_lease(
        other_applicant,
        await factory.create_application(other_applicant),
        submitted_application["documents"][0],
    )
    assert get_error(response) == (404, "not_found")


async def test_submitted_application_accepts_no_attachment(applicant, submitted_application):
    response = await attach_lease(applicant, submitted_application, submitted_application["documents"][0])
    assert get_error(response) == (409, "invalid_status")


async def test_account_deletion_keeps_bytes_that_a_submission_shares(
    applicant, reviewer, submitted_application, draft
):
    await attach_lease(applicant, draft, submitted_application["documents"][0])
    (await applicant.delete("/me")).raise_for_status()
    assert (await reviewer.get(submitted_application["documents"][0]["fileUrl"])).content.startswith(b"%PDF")


async def test_offer_names_the_subject_of_its_application(factory, applicant):
    application = await factory.create_application(applicant, "submitted", centre_name="Souq Copies")
    documents = await applicant.get_json("/documents/reusable", serviceId=application["serviceId"])
    assert [document["subject"] for document in documents] == ["Souq Copies"]
