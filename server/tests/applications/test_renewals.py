import asyncio
from datetime import date, timedelta
from uuid import uuid4

import pytest

from maydan.core.clock import get_today
from tests.support import FREE_SERVICE_CODE, get_error, revoke_licence, start_renewal, submit_application


@pytest.fixture
async def licence(factory, applicant):
    return await factory.create_licence(applicant, days_left=60, centre_name="Corniche Copies")


async def get_renewal_status(client, licence):
    return (await client.get_json(f"/licences/{licence['id']}"))["renewal"]["status"]


async def test_draft_has_the_earlier_answers_and_documents(applicant, licence):
    draft = (await start_renewal(applicant, licence)).json()
    assert (draft["values"]["centre_name"], [item["docKey"] for item in draft["documents"]]) == (
        "Corniche Copies",
        ["lease"],
    )


async def test_concurrent_requests_return_one_draft(applicant, licence):
    responses = await asyncio.gather(*(start_renewal(applicant, licence) for _ in range(3)))
    assert len({response.json()["id"] for response in responses}) == 1


async def test_61_days_before_expiry_is_refused_with_the_opening_date(factory, applicant):
    error = (await start_renewal(applicant, await factory.create_licence(applicant, days_left=61))).json()
    assert (error["code"], error["details"]) == (
        "renewal_too_early",
        {"opensOn": str(get_today() + timedelta(days=1))},
    )


async def test_short_permit_is_not_renewable(factory, applicant):
    permit = await factory.create_licence(applicant, "ART-05")
    assert get_error(await start_renewal(applicant, permit)) == (409, "licence_not_renewable")


async def test_another_account_cannot_renew(factory, licence):
    assert get_error(await start_renewal(await factory.create_applicant(), licence)) == (404, "not_found")


@pytest.mark.parametrize(("days_left", "expected_offset"), [(20, 21), (-30, 0)])
async def test_new_term_starts_after_the_old_one_or_today(factory, applicant, days_left, expected_offset):
    licence = await factory.create_licence(applicant, days_left=days_left)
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
    draft = (await applicant.post(f"/applications/{renewal['id']}/copy", json={"id": str(uuid4())})).json()
    await submit_application(applicant, draft)
    assert await get_renewal_status(applicant, licence) == "inProgress"


async def test_list_pages_by_soonest_expiry_with_no_expiry_last(factory, applicant):
    await factory.create_licence(applicant, FREE_SERVICE_CODE)
    for days_left in (200, -5, 10):
        await factory.create_licence(applicant, days_left=days_left)
    first_page = await applicant.get_json("/licences", limit=2)
    second_page = await applicant.get_json("/licences", cursor=first_page["nextCursor"])
    assert [
        (item["state"], item["renewal"]["status"]) for item in first_page["items"] + second_page["items"]
    ] == [
        ("expired", "available"),
        ("expiresSoon", "available"),
        ("valid", "tooEarly"),
        ("valid", "notRenewable"),
    ]


@pytest.mark.parametrize(
    ("licence_filter", "expected_states"), [("current", ["expiresSoon"]), ("ended", ["expired", "revoked"])]
)
async def test_filter_separates_ended_licences(factory, applicant, licence, licence_filter, expected_states):
    await factory.create_licence(applicant, days_left=-1)
    await revoke_licence(await factory.create_licence(applicant))
    page = await applicant.get_json("/licences", filter=licence_filter)
    assert [item["state"] for item in page["items"]] == expected_states


async def test_list_excludes_other_accounts(factory, licence):
    assert (await (await factory.create_applicant()).get_json("/licences"))["items"] == []
