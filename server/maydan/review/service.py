"""Reading and opening an application for review."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import Application, ApplicationStatus, Document
from maydan.applications.queries import (
    describe_content,
    get_application,
    get_latest_submission,
    is_reviewable_by,
)
from maydan.applications.transitions import Action, apply_transition
from maydan.review.schemas import ReviewResponse


async def describe_review(session: AsyncSession, application: Application) -> ReviewResponse:
    assert application.applicant_details is not None
    submission = await get_latest_submission(session, application)
    documents = (
        await session.scalars(select(Document).where(Document.id.in_(submission.document_ids)))
    ).all()
    assignee = await session.get(User, application.reviewer_id) if application.reviewer_id else None
    return ReviewResponse(
        **dict(await describe_content(session, application, submission.values, documents)),
        applicant=application.applicant_details,
        last_submitted_at=submission.submitted_at,
        reviewer_id=application.reviewer_id,
        reviewer_name=assignee.full_name if assignee else None,
    )


async def get_review(session: AsyncSession, reviewer: User, application_id: UUID) -> ReviewResponse:
    return await describe_review(
        session, await get_application(session, application_id, is_reviewable_by(reviewer))
    )


async def open_application(session: AsyncSession, reviewer: User, application_id: UUID) -> ReviewResponse:
    """Assign a Submitted application to `reviewer`. In any other status, only return it."""
    application = await get_application(session, application_id, is_reviewable_by(reviewer), lock=True)
    if application.status is ApplicationStatus.SUBMITTED:
        application.reviewer_id = reviewer.id
        await apply_transition(session, application, Action.OPEN, reviewer.id)
    return await describe_review(session, application)
