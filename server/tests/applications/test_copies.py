from uuid import uuid4

import pytest

from tests.support import copy_application, get_error


@pytest.mark.parametrize("status", ["rejected", "withdrawn"])
async def test_copy_starts_from_the_answers_and_documents(factory, applicant, status):
    source = await factory.create_application(applicant, status)
    copy = (await copy_application(applicant, source)).json()
    assert (copy["status"], copy["values"], len(copy["documents"])) == ("draft", source["values"], 1)


async def test_retried_copy_returns_the_same_draft(factory, applicant):
    source, draft_id = await factory.create_application(applicant, "rejected"), uuid4()
    copy = (await copy_application(applicant, source, draft_id)).json()
    assert (await copy_application(applicant, source, draft_id)).json() == copy


async def test_open_application_cannot_be_copied(factory, applicant):
    application = await factory.create_application(applicant, "submitted")
    assert get_error(await copy_application(applicant, application)) == (409, "invalid_status")
