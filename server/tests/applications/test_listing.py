import pytest

from maydan.applications.models import ApplicationStatus


@pytest.mark.parametrize(
    ("application_filter", "expected_statuses"),
    [
        ("needsAction", {"returned", "awaitingPayment"}),
        ("drafts", {"draft"}),
        ("inProgress", {"submitted", "underReview"}),
        ("issued", {"issued"}),
        ("closed", {"rejected", "withdrawn"}),
    ],
)
async def test_filter_selects_its_statuses(factory, applicant, application_filter, expected_statuses):
    for status in ApplicationStatus:
        await factory.create_application(applicant, status)
    page = await applicant.get_json("/applications", filter=application_filter)
    assert {item["status"] for item in page["items"]} == expected_statuses


async def test_pages_continue_without_gap_or_overlap(factory, applicant):
    created_ids = [(await factory.create_application(applicant))["id"] for _ in range(3)]
    first_page = await applicant.get_json("/applications", limit=2)
    second_page = await applicant.get_json("/applications", limit=2, cursor=first_page["nextCursor"])
    assert [item["id"] for item in first_page["items"] + second_page["items"]] == created_ids[::-1]


async def test_list_excludes_other_users(factory, applicant):
    await factory.create_application(await factory.create_applicant())
    assert await applicant.get_json("/applications") == {"items": [], "nextCursor": None}


async def test_action_counts_cover_returned_and_awaiting_payment(factory, applicant):
    for status in ("returned", "returned", "awaitingPayment", "submitted"):
        await factory.create_application(applicant, status)
    assert await applicant.get_json("/me/action-counts") == {
        "returnedCount": 2,
        "awaitingPaymentCount": 1,
        "renewalDueCount": 0,
    }


async def test_action_counts_cover_licences_to_renew(factory, applicant):
    for remaining_days in (3, 200):
        await factory.create_licence(applicant, remaining_days=remaining_days)
    await factory.create_licence(await factory.create_applicant(), remaining_days=3)
    assert (await applicant.get_json("/me/action-counts"))["renewalDueCount"] == 1


async def test_row_names_its_subject(factory, applicant):
    await factory.create_application(applicant, centre_name="Souq Copies")
    assert (await applicant.get_json("/applications"))["items"][0]["subject"] == "Souq Copies"
