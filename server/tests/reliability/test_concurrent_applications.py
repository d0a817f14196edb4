from datetime import UTC, datetime

import pytest

from dev.samples import create_sample_pdf
from maydan.accounts.models import Role
from maydan.applications.models import Application, Submission
from maydan.notifications.models import OutboxMessage
from tests.reliability.concurrency import get_status_codes, send_concurrently
from tests.support import (
    MEMBERSHIP_SERVICE_CODE,
    attach_lease,
    count_rows,
    create_draft,
    decide_application,
    get_application,
    get_review,
    save_values,
    start_renewal,
    submit_application,
    upload_file,
    withdraw_application,
)


@pytest.fixture
async def submit_responses(resources, applicant, draft, create_second_client):
    clients = [applicant] * 3 + [await create_second_client(applicant)] * 2
    requests = [submit_application(client, draft) for client in clients]
    return await send_concurrently(resources, "applications", *requests)


async def test_five_submits_yield_one_reference_and_one_event(submit_responses):
    results = [response.json() for response in submit_responses]
    assert {(result["reference"][-6:], len(result["events"])) for result in results} == {("000001", 1)}


@pytest.mark.usefixtures("submit_responses")
async def test_five_submits_send_one_message_per_channel(session):
    assert await count_rows(session, OutboxMessage) == 2


async def test_open_concurrent_with_withdraw_makes_one_transition(resources, factory, applicant, reviewer):
    application = await factory.create_application(applicant, "submitted")
    open_response, withdraw_response = await send_concurrently(
        resources,
        "applications",
        reviewer.post(f"/review/applications/{application['id']}/open"),
        withdraw_application(applicant, application),
    )
    events = (await get_application(applicant, application))["events"]
    outcome = (
        open_response.json()["status"],
        withdraw_response.status_code,
        [event["to"] for event in events],
    )
    assert outcome in [
        ("underReview", 409, ["underReview", "submitted"]),
        ("withdrawn", 200, ["withdrawn", "submitted"]),
    ]


async def test_two_opens_assign_one_reviewer(resources, factory, applicant, reviewer):
    application = await factory.create_application(applicant, "submitted")
    clients = [reviewer, await factory.create_staff(Role.REVIEWER, "PUB")]
    requests = [client.post(f"/review/applications/{application['id']}/open") for client in clients]
    first, second = await send_concurrently(resources, "applications", *requests)
    assert first.json()["reviewerId"] == second.json()["reviewerId"]


async def test_approve_concurrent_with_reject_makes_and_sends_one_decision(
    resources, session, factory, applicant, reviewer, create_second_client
):
    application = await factory.create_application(applicant, "underReview")
    earlier_message_count = await count_rows(session, OutboxMessage)
    responses = await send_concurrently(
        resources,
        "applications",
        decide_application(reviewer, application, "approve"),
        decide_application(await create_second_client(reviewer), application, "reject", note="No."),
    )
    new_message_count = await count_rows(session, OutboxMessage) - earlier_message_count
    assert (get_status_codes(responses), new_message_count) == ([200, 409], 2)


async def test_decision_concurrent_with_reassignment_has_one_success(resources, factory, applicant, reviewer):
    application = await factory.create_application(applicant, "underReview")
    colleague = await factory.create_staff(Role.REVIEWER, "PUB")
    responses = await send_concurrently(
        resources,
        "applications",
        decide_application(reviewer, application, "approve"),
        decide_application(colleague, application, "reassign"),
    )
    assert get_status_codes(responses) == [200, 409]


async def test_two_saves_of_one_version_have_one_success(resources, applicant, draft):
    requests = [save_values(applicant, draft, {"centre_name": name}) for name in ("First", "Second")]
    assert get_status_codes(await send_concurrently(resources, "applications", *requests)) == [200, 409]


async def test_upload_that_precedes_submit_is_submitted(resources, applicant, reviewer, draft):
    upload_response, _ = await send_concurrently(
        resources,
        "applications",
        upload_file(applicant, draft, create_sample_pdf()),
        submit_application(applicant, draft),
    )
    review = await get_review(reviewer, draft)
    assert review["documents"] == [upload_response.json()]


async def test_upload_that_follows_submit_is_refused_and_leaves_no_file(resources, factory, applicant, draft):
    stored_files = factory.list_stored_files()
    responses = await send_concurrently(
        resources,
        "applications",
        submit_application(applicant, draft),
        upload_file(applicant, draft, create_sample_pdf()),
    )
    assert (get_status_codes(responses), factory.list_stored_files()) == ([200, 409], stored_files)


async def test_two_uploads_leave_one_document(resources, applicant, draft):
    requests = [upload_file(applicant, draft, create_sample_pdf(title)) for title in ("First", "Second")]
    responses = await send_concurrently(resources, "documents", *requests)
    documents = (await get_application(applicant, draft))["documents"]
    assert (get_status_codes(responses), len(documents)) == ([200, 200], 1)


async def test_attach_concurrent_with_removal_of_its_source_keeps_the_file(
    resources, factory, applicant, draft
):
    target = await factory.create_application(applicant)
    attach_response, _ = await send_concurrently(
        resources,
        "documents",
        attach_lease(applicant, target, draft["documents"][0]),
        applicant.delete(f"/applications/{draft['id']}/documents/lease"),
    )
    assert (await applicant.get(attach_response.json()["fileUrl"])).content.startswith(b"%PDF-")


async def test_two_renewals_yield_one_draft(resources, factory, applicant, create_second_client):
    licence = await factory.create_licence(applicant, remaining_days=10)
    requests = [
        start_renewal(client, licence) for client in (applicant, await create_second_client(applicant))
    ]
    first, second = await send_concurrently(resources, "applications", *requests)
    assert first.json()["id"] == second.json()["id"]


async def test_two_renewal_forms_of_one_membership_have_one_success(resources, factory, applicant):
    licence = await factory.create_licence(applicant, MEMBERSHIP_SERVICE_CODE, remaining_days=10)
    drafts = [
        await factory.create_application(
            applicant, "draft", MEMBERSHIP_SERVICE_CODE, membership_type="renewal"
        ),
        (await start_renewal(applicant, licence)).json(),
    ]
    requests = [submit_application(applicant, draft) for draft in drafts]
    assert get_status_codes(await send_concurrently(resources, "applications", *requests)) == [200, 409]


async def test_two_new_membership_forms_of_one_member_have_one_success(resources, factory, applicant):
    drafts = [await factory.create_application(applicant, "draft", MEMBERSHIP_SERVICE_CODE) for _ in range(2)]
    requests = [submit_application(applicant, draft) for draft in drafts]
    assert get_status_codes(await send_concurrently(resources, "applications", *requests)) == [200, 409]


async def test_first_references_of_a_new_year_are_consecutive(resources, factory, applicant, time_machine):
    await factory.create_application(applicant, "submitted")
    time_machine.move_to(datetime(2039, 12, 31, 21, 0, tzinfo=UTC))
    clients = [await factory.create_applicant() for _ in range(5)]
    drafts = [await factory.create_application(client) for client in clients]
    requests = map(submit_application, clients, drafts)
    responses = await send_concurrently(resources, "reference_counters", *requests)
    references = sorted(response.json()["reference"] for response in responses)
    assert references == [f"2040-00000{number}" for number in range(1, 6)]


async def test_draft_created_during_account_deletion_is_refused(resources, session, factory, applicant):
    service = await factory.get_service()
    responses = await send_concurrently(
        resources, "applications", applicant.delete("/me"), create_draft(applicant, service.id)
    )
    assert (get_status_codes(responses), await count_rows(session, Application)) == ([204, 401], 0)


async def test_submit_during_account_deletion_is_refused(resources, session, applicant, draft):
    responses = await send_concurrently(
        resources, "applications", applicant.delete("/me"), submit_application(applicant, draft)
    )
    assert (get_status_codes(responses), await count_rows(session, Submission)) == ([204, 401], 0)
