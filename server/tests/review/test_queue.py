from datetime import timedelta

import pytest
from sqlalchemy import update

from maydan.accounts.models import Role, User
from maydan.applications.models import Application
from maydan.core.clock import get_now, get_today
from tests.support import get_review, save_values


async def list_queue_ids(client, **parameters):
    return [item["id"] for item in (await client.get_json("/review/queue", **parameters))["items"]]


async def test_queue_lists_undecided_applications_oldest_first(reviewer, factory, applicant):
    statuses = ("underReview", "draft", "issued", "submitted")
    application_ids = [(await factory.create_application(applicant, status))["id"] for status in statuses]
    assert await list_queue_ids(reviewer) == [application_ids[0], application_ids[3]]


async def test_queue_excludes_other_departments(reviewer, factory, applicant):
    await factory.create_application(applicant, "submitted", "SPT-12")
    assert await list_queue_ids(reviewer) == []


async def test_queue_excludes_the_reviewers_own_application(reviewer, factory, applicant, session):
    await factory.create_application(applicant, "submitted")
    await session.execute(
        update(User)
        .where(User.id == applicant.user.id)
        .values(role=Role.REVIEWER, department_id=reviewer.user.department_id)
    )
    await session.commit()
    assert await list_queue_ids(applicant) == []


async def test_opening_assigns_the_reviewer(reviewer, factory, applicant):
    application = await factory.create_application(applicant, "submitted")
    opened = (await reviewer.post(f"/review/applications/{application['id']}/open")).json()
    assert (opened["status"], opened["reviewerId"]) == ("underReview", str(reviewer.user.id))


async def test_reviewer_reads_submitted_values_not_the_working_copy(reviewer, factory, applicant):
    application = await factory.create_application(applicant, "returned")
    await save_values(applicant, application, {})
    assert (await get_review(reviewer, application))["values"] == application["values"]


@pytest.mark.parametrize(
    ("queue_filter", "expected_statuses"),
    [
        ("unassigned", ["submitted"]),
        ("mine", ["underReview"]),
        ("all", ["submitted", "underReview"]),
        ("decided", ["returned", "issued"]),
    ],
)
async def test_filter_selects_its_applications(reviewer, factory, applicant, queue_filter, expected_statuses):
    for status in ("submitted", "underReview", "issued", "returned", "withdrawn"):
        await factory.create_application(applicant, status)
    page = await reviewer.get_json("/review/queue", filter=queue_filter)
    assert [item["status"] for item in page["items"]] == expected_statuses


@pytest.mark.parametrize(
    "search", ["000002", "-٠٠٠٠٠٢", "28563400777", "٢٨٥٦٣٤", "فاطمه احمد", "أَحْمـد", "SMITH"]
)
async def test_search_finds_reference_name_or_id_number(reviewer, factory, applicant, search):
    await factory.create_application(applicant, "submitted")
    other_applicant = await factory.create_applicant(full_name="أحمد فاطمة Smith", id_number="28563400777")
    application = await factory.create_application(other_applicant, "submitted")
    assert await list_queue_ids(reviewer, search=search) == [application["id"]]


@pytest.mark.parametrize("search", ["%", "_", "\\", "/", "No%ra", "x\x00"])
async def test_search_metacharacters_are_escaped(reviewer, application, search):
    assert await list_queue_ids(reviewer, search=search) == []


@pytest.mark.parametrize(("due_in_days", "expected_overdue_count"), [(0, 0), (-1, 1)])
async def test_application_is_overdue_after_its_due_date(
    reviewer, application, session, due_in_days, expected_overdue_count
):
    await session.execute(
        update(Application).values(expected_decision_date=get_today() + timedelta(days=due_in_days))
    )
    await session.commit()
    assert (await reviewer.get_json("/review/queue"))["items"][0]["dueInDays"] == due_in_days
    assert (await reviewer.get_json("/review/queue/counts"))["overdueCount"] == expected_overdue_count


async def test_counts_cover_the_departments_waiting_and_todays_decisions(
    reviewer, factory, applicant, session
):
    await factory.create_application(applicant, "rejected")
    await session.execute(update(Application).values(decided_at=get_now() - timedelta(days=1)))
    await session.commit()
    for status in ("submitted", "underReview", "returned"):
        await factory.create_application(applicant, status)
    await factory.create_application(applicant, "returned", "SPT-12")
    assert await reviewer.get_json("/review/queue/counts") == {
        "waitingCount": 2,
        "overdueCount": 0,
        "decidedTodayCount": 1,
    }
