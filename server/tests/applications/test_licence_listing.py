import pytest

from tests.support import FREE_SERVICE_CODE, revoke_licence, start_renewal


async def test_list_pages_by_soonest_expiry_with_no_expiry_last(factory, applicant):
    await factory.create_licence(applicant, FREE_SERVICE_CODE)
    for remaining_days in (200, -5, 10):
        await factory.create_licence(applicant, remaining_days=remaining_days)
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
async def test_filter_separates_ended_licences(factory, applicant, licence_filter, expected_states):
    await factory.create_licence(applicant, remaining_days=60)
    await factory.create_licence(applicant, remaining_days=-1)
    await revoke_licence(await factory.create_licence(applicant))
    page = await applicant.get_json("/licences", filter=licence_filter)
    assert [item["state"] for item in page["items"]] == expected_states


async def test_list_excludes_other_accounts(factory, applicant):
    await factory.create_licence(applicant)
    assert (await (await factory.create_applicant()).get_json("/licences"))["items"] == []


@pytest.mark.parametrize(("remaining_days", "expected_count"), [(61, 0), (60, 1), (-60, 1), (-61, 0)])
async def test_renewal_is_due_within_60_days_of_the_expiry(
    factory, applicant, remaining_days, expected_count
):
    await factory.create_licence(applicant, remaining_days=remaining_days)
    assert len((await applicant.get_json("/licences", filter="renewalDue"))["items"]) == expected_count


@pytest.mark.parametrize(("renewal_status", "expected_count"), [("draft", 1), ("submitted", 0)])
async def test_renewal_is_due_until_it_is_submitted(factory, applicant, renewal_status, expected_count):
    renewal = await start_renewal(applicant, await factory.create_licence(applicant, remaining_days=10))
    await factory.advance_application(applicant, renewal.json(), renewal_status)
    assert len((await applicant.get_json("/licences", filter="renewalDue"))["items"]) == expected_count


async def test_licence_names_its_subject(factory, applicant):
    assert (await factory.create_licence(applicant, centre_name="Souq Copies"))["subject"] == "Souq Copies"
