from datetime import timedelta

import pytest

from dev.samples import create_sample_pdf
from maydan.applications import quotas
from tests.reliability.concurrency import get_status_codes, send_concurrently
from tests.support import (
    create_draft,
    get_application,
    get_error,
    start_renewal,
    upload_file,
)


@pytest.fixture
def full_storage(draft, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_STORAGE_BYTES", draft["documents"][0]["sizeBytes"] * 3 // 2)


async def test_concurrent_creates_cannot_exceed_the_draft_limit(resources, applicant, draft, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_DRAFT_COUNT", 2)
    requests = [create_draft(applicant, draft["serviceId"]) for _ in range(3)]
    assert get_status_codes(await send_concurrently(resources, "applications", *requests)) == [200, 409, 409]


async def test_retried_create_succeeds_at_the_draft_limit(applicant, draft, monkeypatch):
    monkeypatch.setattr(quotas, "MAX_DRAFT_COUNT", 1)
    assert (await create_draft(applicant, draft["serviceId"], draft["id"])).status_code == 200


async def test_renewal_counts_toward_the_draft_limit(factory, applicant, monkeypatch):
    licence = await factory.create_licence(applicant, remaining_days=10)
    monkeypatch.setattr(quotas, "MAX_DRAFT_COUNT", 0)
    assert get_error(await start_renewal(applicant, licence)) == (409, "draft_limit_reached")


@pytest.mark.usefixtures("full_storage")
async def test_upload_over_the_storage_limit_keeps_the_original(applicant, draft):
    response = await upload_file(applicant, draft, create_sample_pdf().ljust(100_000))
    assert get_error(response) == (409, "storage_limit_reached")
    assert (await get_application(applicant, draft))["documents"] == draft["documents"]


@pytest.mark.usefixtures("full_storage")
async def test_replaced_document_frees_its_storage(applicant, draft):
    assert (await upload_file(applicant, draft, create_sample_pdf())).status_code == 200


@pytest.mark.usefixtures("full_storage")
async def test_old_documents_leave_the_storage_window(factory, applicant, draft, time_machine):
    time_machine.shift(quotas.STORAGE_WINDOW + timedelta(seconds=1))
    client = await factory.authenticate_user(applicant.user)
    new_draft = (await create_draft(client, draft["serviceId"])).json()
    assert (await upload_file(client, new_draft, create_sample_pdf())).status_code == 200
