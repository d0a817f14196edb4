from datetime import date, timedelta

import pytest

from maydan.core.clock import get_today
from tests.support import (
    copy_application,
    get_error,
    start_renewal,
    submit_application,
)


@pytest.fixture
async def licence(factory, applicant):
    return await factory.create_licence(applicant, remaining_days=60, centre_name="Corniche Copies")


async def get_renewal_status(client, licence):
    return (await client.get_json(f"/licences/{licence['id']}"))["renewal"]["status"]


async def test_draft_has_the_earlier_answers_and_documents(applicant, licence):
    draft = (await start_renewal(applicant, licence)).json()
    assert (draft["values"]["centre_name"], [item["docKey"] for item in draft["documents"]]) == (
        "Corniche Copies",
        ["lease"],
    )


async def test_61_days_before_expiry_is_refused_with_the_opening_date(factory, applicant):
    error = (
        await start_renewal(applicant, await factory.create_licence(applicant, remaining_days=61))
    ).json()
    assert (error["code"], error["details"]) == (
        "renewal_too_early",
        {"opensOn": str(get_today() + timedelta(days=1))},
    )


async def test_short_permit_is_not_renewable(factory, applicant):
    permit = await factory.create_licence(applicant, "ART-05")
    assert get_error(await start_renewal(applicant, permit)) == (409, "licence_not_renewable")


async def test_another_account_cannot_renew(factory, licence):
    assert get_error(await start_renewal(await factory.create_applicant(), licence)) == (404, "not_found")


@pytest.mark.parametrize(("remaining_days", "expected_offset"), [(20, 21), (-30, 0)])
async def test_new_term_starts_after_the_old_one_or_today(
    factory, applicant, remaining_days, expected_offset
):
    licence = await factory.create_licence(applicant, remaining_days=remaining_days)
    renewal = await factory.advance_application(
        applicant, (await start_renewal(applicant, licence)).json(), "issued"
    )
    assert (date.fromisoformat(renewal["licence"]["validFrom"]) - get_today()).days == expected_offset


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [("draft", "available"), ("submitted", "inProgress"), ("rejected", "available"), ("issued", "renewed")],
)
async def test_licence_reports_its_renewal(factory, applicant, licence, status, expected_status):
    await factory.advance_application(applicant, (await start_renewal(applicant, licence)).json(), status)
    assert await get_renewal_status(applicant, licence) == expected_status


async def test_licence_is_renewed_once(factory, applicant, licence):
    await factory.advance_application(applicant, (await start_renewal(applicant, licence)).json(), "issued")
    assert get_error(await start_renewal(applicant, licence)) == (409, "already_renewed")


async def test_copy_of_a_rejected_renewal_renews_the_same_licence(factory, applicant, licence):
    renewal = await factory.advance_application(
        applicant, (await start_renewal(applicant, licence)).json(), "rejected"
    )
    draft = (await copy_application(applicant, renewal)).json()
    await submit_application(applicant, draft)
    assert await get_renewal_status(applicant, licence) == "inProgress"
