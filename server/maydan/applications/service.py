"""The applicant's operations on one application, other than submission and documents."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.locking import lock_account
from maydan.accounts.models import User
from maydan.applications.corrections import list_open_flags
from maydan.applications.models import Application
from maydan.applications.queries import describe_content, get_application, is_owned_by, list_current_documents
from maydan.applications.quotas import enforce_draft_quota
from maydan.applications.schemas import ApplicationResponse, CreateApplicationRequest, UpdateValuesRequest
from maydan.applications.transitions import (
    Action,
    apply_transition,
    increment_version,
    require_editable,
    require_version,
)
from maydan.catalogue.service import get_service
from maydan.catalogue.values import FormValues
from maydan.licences.models import Licence
from maydan.licences.schemas import LicenceSummary


async def describe_application(session: AsyncSession, application: Application) -> ApplicationResponse:
    documents = await list_current_documents(session, application)
    language = (await session.get_one(User, application.applicant_id)).language
    content = await describe_content(session, application, application.values, documents, language)
    licence = await session.scalar(select(Licence).where(Licence.application_id == application.id))
    return ApplicationResponse(
        **dict(content),
        flags=await list_open_flags(session, application, documents, language),
        licence=LicenceSummary.model_validate(licence) if licence else None,
    )


async def get_own_application(session: AsyncSession, user: User, application_id: UUID) -> ApplicationResponse:
    return await describe_application(
        session, await get_application(session, application_id, is_owned_by(user))
    )


async def create_draft(
    session: AsyncSession, user: User, request: CreateApplicationRequest
) -> ApplicationResponse:
    """Create the draft. If `request.id` exists already, return that application unchanged."""
    service = await get_service(session, request.service_id)
    await lock_account(session, user)
    await insert_draft(session, user, request.id, service.id, request.values)
    return await get_own_application(session, user, request.id)


async def insert_draft(
    session: AsyncSession,
    user: User,
    draft_id: UUID,
    service_id: UUID,
    values: FormValues,
    renewed_application_id: UUID | None = None,
) -> bool:
    """Return False if `draft_id` exists already. Call it under the account lock."""
    inserted_id = await session.scalar(
        insert(Application)
        .values(
            id=draft_id,
            applicant_id=user.id,
            service_id=service_id,
            values=values,
            renewed_application_id=renewed_application_id,
        )
        .on_conflict_do_nothing()
        .returning(Application.id)
    )
    if inserted_id is None:
        return False
    await enforce_draft_quota(session, user)
    return True


async def update_values(
    session: AsyncSession, user: User, application_id: UUID, request: UpdateValuesRequest
) -> ApplicationResponse:
    """Store the values as typed. Unchanged values succeed at any version, so a retry is not a conflict."""
    application = await get_application(session, application_id, is_owned_by(user), lock=True)
    require_editable(application)
    if request.values != application.values:
        require_version(application, request.version)
        application.values = request.values
        increment_version(application)
    return await describe_application(session, application)


async def withdraw_application(
    session: AsyncSession, user: User, application_id: UUID, version: int
) -> ApplicationResponse:
    application = await get_application(session, application_id, is_owned_by(user), lock=True)
    require_version(application, version)
    await apply_transition(session, application, Action.WITHDRAW, user.id)
    return await describe_application(session, application)
