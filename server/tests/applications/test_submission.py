import re
from datetime import UTC, datetime

import pytest

from dev.samples import create_sample_file, create_sample_values
from tests.support import (
    SERVICE_CODES,
    create_draft,
    get_error,
    get_field_errors,
    get_sent_channels,
    submit_application,
    upload_file,
)


@pytest.mark.parametrize("service_code", SERVICE_CODES)
async def test_every_service_accepts_a_valid_application(factory, applicant, service_code):
    service = await factory.get_service(service_code)
    draft = (await create_draft(applicant, service.id, values=create_sample_values(service.fields))).json()
    for slot in service.required_docs:
        file_name, content = create_sample_file(slot)
        await upload_file(applicant, draft, content, file_name, slot.key)
    assert (await submit_application(applicant, draft)).json()["status"] == "submitted"


async def test_reference_has_year_and_six_digits(factory, applicant):
    application = await factory.create_application(applicant, "submitted")
    assert re.fullmatch("20[0-9]{2}-000001", application["reference"])


async def test_reference_year_is_the_year_in_qatar(factory, time_machine):
    time_machine.move_to(datetime(2027, 12, 31, 21, 15, tzinfo=UTC))
    application = await factory.create_application(await factory.create_applicant(), "submitted")
    assert application["reference"] == "2028-000001"


async def test_missing_value_and_document_are_both_reported(factory, applicant):
    draft = await factory.create_application(applicant, centre_name=" ")
    await applicant.delete(f"/applications/{draft['id']}/documents/lease")
    response = await submit_application(applicant, draft)
    assert get_field_errors(response) == {"values.centre_name": "required", "documents.lease": "required"}


async def test_submission_requires_a_verified_mobile(factory):
    applicant = await factory.create_applicant(mobile_verified=False)
    response = await submit_application(applicant, await factory.create_application(applicant))
    assert get_error(response) == (409, "profile_incomplete")


async def test_repeated_submit_returns_the_first_result(factory, applicant):
    draft = await factory.create_application(applicant)
    results = [(await submit_application(applicant, draft)).json() for _ in range(2)]
    assert (results[0]["status"], results[1]) == ("submitted", results[0])


async def test_repeated_submit_sends_one_message_per_channel(factory, applicant):
    draft = await factory.create_application(applicant)
    for _ in range(5):
        await submit_application(applicant, draft)
    await factory.deliver_outbox()
    assert get_sent_channels() == ["email", "sms"]


async def test_resubmission_keeps_reference_and_queue_position(factory, applicant):
    returned = await factory.create_application(applicant, "returned")
    resubmitted = (await submit_application(applicant, returned)).json()
    assert (resubmitted["reference"], resubmitted["submittedAt"]) == (
        returned["reference"],
        returned["submittedAt"],
    )
