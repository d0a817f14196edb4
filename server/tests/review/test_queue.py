from sqlalchemy import update

from maydan.accounts.models import Role, User


async def list_queue_ids(client):
    return [item["id"] for item in (await client.get_json("/review/queue"))["items"]]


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
    await applicant.put(
        f"/applications/{application['id']}/values", json={"version": application["version"], "values": {}}
    )
    assert (await reviewer.get_json(f"/review/applications/{application['id']}"))["values"] == application[
        "values"
    ]
