"""Reading, opening and reassigning an application for review."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from maydan.accounts.models import User
from maydan.applications.corrections import FormItem, describe_flags, index_content, list_changed_items
from maydan.applications.models import Application, ApplicationStatus, FlagTarget, Submission
from maydan.applications.queries import (
    describe_content,
    get_application,
    is_reviewable_by,
    list_latest_submissions,
    list_submitted_documents,
)
from maydan.applications.renewal_rules import get_renewed_licence
from maydan.applications.schemas import DocumentResponse
from maydan.applications.transitions import Action, apply_transition, increment_version, require_version
from maydan.catalogue.definitions import ServiceDefinition, ServiceKind
from maydan.core.errors import InvalidStatusError
from maydan.core.text import Language
from maydan.licences.schemas import LicenceSummary
from maydan.memberships.schemas import MembershipForm
from maydan.memberships.service import list_other_account_periods
from maydan.notifications.changes import publish_application_change
from maydan.review.models import Reassignment
from maydan.review.schemas import (
    DocumentChange,
    ReassignmentResponse,
    Resubmission,
    ReviewResponse,
    ValueChange,
)


async def describe_review(session: AsyncSession, reviewer: User, application: Application) -> ReviewResponse:
    assert application.applicant_details is not None
    submission, *earlier_submissions = await list_latest_submissions(session, application)
    documents = await list_submitted_documents(session, submission)
    content = await describe_content(session, application, submission.values, documents, reviewer.language)
    assignee = await session.get(User, application.reviewer_id) if application.reviewer_id else None
    renewed_licence = await get_renewed_licence(session, application)
    resubmission, overlapping_memberships = None, []
    if earlier_submissions:
        resubmission = await _describe_resubmission(
            session,
            content.definition,
            earlier_submissions[0],
            index_content(submission.values, documents),
            reviewer.language,
        )
    if content.definition.kind is ServiceKind.MEMBERSHIP:
        form = MembershipForm.model_validate(submission.values)
        overlapping_memberships = await list_other_account_periods(session, application.applicant_id, form)
    return ReviewResponse(
        **dict(content),
        applicant=application.applicant_details,
        last_submitted_at=submission.submitted_at,
        reviewer_id=application.reviewer_id,
        reviewer_name=assignee.full_name if assignee else None,
        flags=describe_flags(content.definition, submission, [], reviewer.language),
        resubmission=resubmission,
        reassignments=await _list_reassignments(session, application),
        renewed_licence=LicenceSummary.model_validate(renewed_licence) if renewed_licence else None,
        overlapping_memberships=overlapping_memberships,
    )


async def get_review(session: AsyncSession, reviewer: User, application_id: UUID) -> ReviewResponse:
    application = await get_application(session, application_id, is_reviewable_by(reviewer))
    return await describe_review(session, reviewer, application)


async def open_application(session: AsyncSession, reviewer: User, application_id: UUID) -> ReviewResponse:
    """Assign an application that is Submitted, or whose reviewer was removed. Others are unchanged."""
    application = await get_application(session, application_id, is_reviewable_by(reviewer), lock=True)
    if application.status is ApplicationStatus.SUBMITTED:
        application.reviewer_id = reviewer.id
        await apply_transition(session, application, Action.OPEN, reviewer.id)
    elif application.status is ApplicationStatus.UNDER_REVIEW and application.reviewer_id is None:
        await _assign_reviewer(session, application, reviewer)
    return await describe_review(session, reviewer, application)


async def reassign_application(
    session: AsyncSession, reviewer: User, application_id: UUID, version: int
) -> ReviewResponse:
    """Assign a colleague's application to `reviewer` and record it. Repeating the request changes nothing."""
    application = await get_application(session, application_id, is_reviewable_by(reviewer), lock=True)
    if application.status is not ApplicationStatus.UNDER_REVIEW:
        raise InvalidStatusError("application", application.id, application.status, "reassign")
    if application.reviewer_id != reviewer.id:
        require_version(application, version)
        await _assign_reviewer(session, application, reviewer)
    return await describe_review(session, reviewer, application)


async def _assign_reviewer(session: AsyncSession, application: Application, reviewer: User) -> None:
    if application.reviewer_id is not None:
        session.add(
            Reassignment(
                application_id=application.id,
                from_reviewer_id=application.reviewer_id,
                to_reviewer_id=reviewer.id,
            )
        )
    application.reviewer_id = reviewer.id
    increment_version(application)
    await publish_application_change(
        session, application.id, application.applicant_id, application.department_id
    )


async def _describe_resubmission(
    session: AsyncSession,
    definition: ServiceDefinition,
    previous_submission: Submission,
    content: dict[FormItem, object],
    language: Language,
) -> Resubmission:
    documents = await list_submitted_documents(session, previous_submission)
    changed_items = list_changed_items(
        definition, index_content(previous_submission.values, documents), content
    )
    previous_documents = {
        document.doc_key: DocumentResponse.model_validate(document) for document in documents
    }
    return Resubmission(
        changed_values=[
            ValueChange(key=key, previous_value=previous_submission.values.get(key))
            for target, key in changed_items
            if target is FlagTarget.FIELD
        ],
        replaced_documents=[
            DocumentChange(doc_key=key, previous_document=previous_documents.get(key))
            for target, key in changed_items
            if target is FlagTarget.DOCUMENT
        ],
        flags=describe_flags(definition, previous_submission, changed_items, language),
    )


async def _list_reassignments(session: AsyncSession, application: Application) -> list[ReassignmentResponse]:
    from_reviewer, to_reviewer = aliased(User), aliased(User)
    rows = await session.execute(
        select(
            Reassignment.at,
            from_reviewer.full_name.label("from_reviewer_name"),
            to_reviewer.full_name.label("to_reviewer_name"),
        )
        .join(from_reviewer, from_reviewer.id == Reassignment.from_reviewer_id)
        .join(to_reviewer, to_reviewer.id == Reassignment.to_reviewer_id)
        .where(Reassignment.application_id == application.id)
        .order_by(Reassignment.at.desc())
    )
    return [ReassignmentResponse.model_validate(row) for row in rows]
