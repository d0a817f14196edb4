from datetime import timedelta

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from maydan.accounts.models import Role
from maydan.core.clock import get_today
from maydan.memberships.models import ClubMembership
from tests.support import (
    MEMBERSHIP_SERVICE_CODE,
    get_error,
    get_field_errors,
    get_review,
    revoke_licence,
    save_values,
    start_renewal,
    submit_application,
)

SIBLING = {"member_name": "Sara Al-Kuwari", "member_id_number": "31763401264"}


async def create_membership(factory, client, remaining_days=None, **values):
    return await factory.create_licence(
        client, MEMBERSHIP_SERVICE_CODE, remaining_days=remaining_days, **values
    )


async def submit_form(factory, client, **values):
    return await submit_application(
        client, await factory.create_application(client, "draft", MEMBERSHIP_SERVICE_CODE, **values)
    )


async def test_catalogue_marks_the_membership_service(visitor):
    services = (await visitor.get_json("/catalogue"))["services"]
    assert [service["code"] for service in services if service["kind"] == "membership"] == ["CLB-01"]


@pytest.mark.parametrize(
    ("values", "expected_errors"),
    [
        ({"address": {"zone": "0", "street": "1", "building": "1"}}, {"values.address.zone": "out_of_range"}),
        ({"member_id_number": "12345"}, {"values.member_id_number": "invalid"}),
        ({"birth_date": "2999-01-01"}, {"values.birth_date": "out_of_range"}),
    ],
)
async def test_invalid_value_is_refused(factory, applicant, values, expected_errors):
    assert get_field_errors(await submit_form(factory, applicant, **values)) == expected_errors


async def test_licence_names_club_and_member(factory, applicant):
    licence = await create_membership(factory, applicant, club="al_sadd", **SIBLING)
    assert (licence["clubNameEn"], licence["holderName"]) == ("Al Sadd", "Sara Al-Kuwari")


async def test_request_row_names_the_member(factory, applicant):
    await submit_form(factory, applicant, **SIBLING)
    assert (await applicant.get_json("/applications"))["items"][0]["memberName"] == "Sara Al-Kuwari"


async def test_queue_row_names_the_submitted_member_not_the_working_copy(factory, applicant):
    reviewer = await factory.create_staff(Role.REVIEWER, "CLB")
    application = await factory.create_application(applicant, "returned", MEMBERSHIP_SERVICE_CODE, **SIBLING)
    await save_values(applicant, application, {"member_name": "Not submitted"})
    page = await reviewer.get_json("/review/queue", filter="decided")
    assert page["items"][0]["memberName"] == "Sara Al-Kuwari"


async def test_account_lists_each_member_with_the_renewal_window(factory, applicant):
    await create_membership(factory, applicant, 61)
    await create_membership(factory, applicant, 60, **SIBLING)
    assert [
        (item["memberName"], item["renewalOpen"]) for item in await applicant.get_json("/memberships")
    ] == [
        ("Sara Al-Kuwari", True),
        ("Hamad Al-Kuwari", False),
    ]


async def test_renewal_continues_the_membership(factory, applicant):
    draft = (await start_renewal(applicant, await create_membership(factory, applicant, 10))).json()
    await factory.advance_application(applicant, draft, "issued")
    memberships = await applicant.get_json("/memberships")
    assert [item["validFrom"] for item in memberships] == [str(get_today() + timedelta(days=11))]


async def test_early_renewal_form_is_refused_with_the_opening_date(factory, applicant):
    await create_membership(factory, applicant, 200)
    error = (await submit_form(factory, applicant, membership_type="renewal")).json()
    assert (error["code"], error["details"]) == (
        "renewal_too_early",
        {"opensOn": str(get_today() + timedelta(days=140))},
    )


@pytest.mark.parametrize("values", [SIBLING, {"club": "al_khor"}], ids=["member", "club"])
async def test_renewal_needs_the_same_club_and_member(factory, applicant, values):
    await create_membership(factory, applicant, 10)
    response = await submit_form(factory, applicant, membership_type="renewal", **values)
    assert get_error(response) == (409, "no_membership_to_renew")


async def test_another_accounts_membership_is_not_disclosed(factory, applicant):
    await create_membership(factory, await factory.create_applicant(), 200)
    error = (await submit_form(factory, applicant, membership_type="renewal")).json()
    assert (error["code"], error["details"], await applicant.get_json("/memberships")) == (
        "no_membership_to_renew",
        {},
        [],
    )


async def test_new_request_cannot_overlap_a_current_membership(factory, applicant):
    await create_membership(factory, applicant, 0)
    assert get_error(await submit_form(factory, applicant)) == (409, "membership_exists")


async def test_revoked_membership_allows_a_new_one(factory, applicant):
    await revoke_licence(await create_membership(factory, applicant))
    assert (await create_membership(factory, applicant))["validFrom"] == str(get_today())


async def test_submitted_form_replaces_a_renewal_draft(factory, applicant):
    licence = await create_membership(factory, applicant, 10)
    await start_renewal(applicant, licence)
    submitted = (await submit_form(factory, applicant, membership_type="renewal")).json()
    assert (await start_renewal(applicant, licence)).json()["id"] == submitted["id"]


async def test_reviewer_sees_an_overlap_with_another_account(factory, applicant):
    reviewer = await factory.create_staff(Role.REVIEWER, "CLB")
    licence = await create_membership(factory, await factory.create_applicant())
    application = (await submit_form(factory, applicant)).json()
    review = await get_review(reviewer, application)
    assert review["overlappingMemberships"] == [
        {"validFrom": licence["validFrom"], "validTo": licence["validTo"]}
    ]


async def test_database_refuses_overlapping_periods(factory, applicant, session):
    await create_membership(factory, applicant)
    await create_membership(factory, applicant, **SIBLING)
    with pytest.raises(IntegrityError, match="ex_club_memberships_period"):
        await session.execute(update(ClubMembership).values(member_id_number=SIBLING["member_id_number"]))
