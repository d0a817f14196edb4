"""Drafts that start from an earlier application: a renewal, or a copy of a closed one."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.locking import lock_account
from maydan.accounts.models import User
from maydan.applications.document_reuse import copy_documents
from maydan.applications.models import Application, ApplicationStatus
from maydan.applications.queries import get_application, is_owned_by
from maydan.applications.renewal_rules import CLOSED_STATUSES, is_renewal_of, require_renewable
from maydan.applications.schemas import ApplicationResponse
from maydan.applications.service import describe_application, get_own_application, insert_draft
from maydan.catalogue.definitions import ServiceKind
from maydan.catalogue.service import get_active_service
from maydan.core.clock import get_today
from maydan.core.errors import ConflictError, InvalidStatusError
from maydan.licences.service import get_own_licence
from maydan.licences.validity import require_renewal_window
from maydan.memberships.models import MembershipType


async def start_renewal(
    session: AsyncSession, user: User, licence_id: UUID, draft_id: UUID
) -> ApplicationResponse:
    """Return the licence's open renewal, or create one with the id `draft_id`."""
    await lock_account(session, user)
    licence = await get_own_licence(session, user, licence_id)
    require_renewable(licence)
    assert licence.valid_to is not None
    require_renewal_window(licence.valid_to, get_today())
    if renewal := await _find_open_renewal(session, licence.application_id):
        return await describe_application(session, renewal)
    source = await session.get_one(Application, licence.application_id)
    return await _create_prefilled_draft(session, user, source, draft_id, source.id)


async def copy_application(
    session: AsyncSession, user: User, application_id: UUID, draft_id: UUID
) -> ApplicationResponse:
    """The copy of a renewal renews the same licence, so an open renewal is returned instead."""
    await lock_account(session, user)
    source = await get_application(session, application_id, is_owned_by(user))
    if source.status not in CLOSED_STATUSES:
        raise InvalidStatusError("application", source.id, source.status, "copy")
    renewed_id = source.renewed_application_id
    if renewed_id and (renewal := await _find_open_renewal(session, renewed_id)):
        return await describe_application(session, renewal)
    return await _create_prefilled_draft(session, user, source, draft_id, renewed_id)


async def _find_open_renewal(session: AsyncSession, renewed_id: UUID) -> Application | None:
    renewal = await session.scalar(select(Application).where(is_renewal_of(renewed_id)))
    if renewal is not None and renewal.status is ApplicationStatus.ISSUED:
        raise ConflictError(
            "already_renewed",
            f"application_id={renewal.id} has renewed the licence",
            details={"applicationId": str(renewal.id)},
        )
    return renewal


async def _create_prefilled_draft(
    session: AsyncSession, user: User, source: Application, draft_id: UUID, renewed_id: UUID | None
) -> ApplicationResponse:
    service = await get_active_service(session, source.service_id)
    values = dict(source.values)
    if renewed_id is not None and service.kind is ServiceKind.MEMBERSHIP:
        values["membership_type"] = MembershipType.RENEWAL.value
    if await insert_draft(session, user, draft_id, service.id, values, renewed_id):
        await copy_documents(session, source, draft_id, service.required_docs)
    return await get_own_application(session, user, draft_id)
