"""Reads of one application and its rows, shared by the applicant's and the reviewer's services."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, any_, exists, false, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import Role, User
from maydan.applications.models import Application, Document, StatusEvent, Submission
from maydan.applications.schemas import (
    ApplicationContent,
    ApplicationFields,
    DocumentResponse,
    StatusEventResponse,
)
from maydan.catalogue.definitions import ServiceDefinition
from maydan.catalogue.models import Service
from maydan.catalogue.values import FormValues
from maydan.core.errors import NotFoundError
from maydan.core.text import Language

# Needs a join of `Application` and `Service`.
SUBJECT = Application.values[Service.subject_key].as_string().label("subject")


def is_owned_by(user: User) -> ColumnElement[bool]:
    return Application.applicant_id == user.id


def is_reviewable_by(user: User) -> ColumnElement[bool]:
    """An application has no department until it is submitted, so staff never see a draft."""
    if user.role is not Role.REVIEWER:
        return false()
    return and_(Application.department_id == user.department_id, Application.applicant_id != user.id)


def is_document_submitted() -> ColumnElement[bool]:
    return exists().where(
        Submission.application_id == Document.application_id, Document.id == any_(Submission.document_ids)
    )


async def get_application(
    session: AsyncSession, application_id: UUID, access_condition: ColumnElement[bool], *, lock: bool = False
) -> Application:
    statement = select(Application).where(Application.id == application_id, access_condition)
    if lock:
        statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    application = await session.scalar(statement)
    if application is None:
        raise NotFoundError("application", application_id)
    return application


async def get_definition(session: AsyncSession, application: Application) -> ServiceDefinition:
    """Return the definition that `application` was submitted with; a draft follows the catalogue."""
    if application.submitted_definition is not None:
        return application.submitted_definition
    return ServiceDefinition.model_validate(await session.get_one(Service, application.service_id))


async def get_subject(session: AsyncSession, application_id: UUID) -> str | None:
    return await session.scalar(
        select(SUBJECT).join_from(Application, Service).where(Application.id == application_id)
    )


async def list_current_documents(session: AsyncSession, application: Application) -> Sequence[Document]:
    statement = select(Document).where(Document.application_id == application.id, Document.is_current)
    return (await session.scalars(statement)).all()


async def list_latest_submissions(session: AsyncSession, application: Application) -> Sequence[Submission]:
    """Return the last two submissions, newest first."""
    statement = (
        select(Submission)
        .where(Submission.application_id == application.id)
        .order_by(Submission.application_version.desc())
        .limit(2)
    )
    return (await session.scalars(statement)).all()


async def get_latest_submission(session: AsyncSession, application: Application) -> Submission:
    return (await list_latest_submissions(session, application))[0]


async def list_submitted_documents(session: AsyncSession, submission: Submission) -> Sequence[Document]:
    return (await session.scalars(select(Document).where(Document.id.in_(submission.document_ids)))).all()


async def describe_content(
    session: AsyncSession,
    application: Application,
    values: FormValues,
    documents: Sequence[Document],
    language: Language,
) -> ApplicationContent:
    events = await session.scalars(
        select(StatusEvent)
        .where(StatusEvent.application_id == application.id)
        .order_by(StatusEvent.application_version.desc())
    )
    return ApplicationContent(
        **dict(ApplicationFields.model_validate(application)),
        definition=await get_definition(session, application),
        values=values,
        documents=[DocumentResponse.model_validate(document) for document in documents],
        events=[_describe_event(event, language) for event in events],
        reviewer_note=application.reviewer_note.get_text(language) if application.reviewer_note else None,
    )


def _describe_event(event: StatusEvent, language: Language) -> StatusEventResponse:
    return StatusEventResponse(
        id=event.id,
        from_status=event.from_status,
        to_status=event.to_status,
        note=event.note.get_text(language) if event.note else None,
        at=event.at,
    )
