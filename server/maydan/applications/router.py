from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from maydan.accounts.dependencies import CurrentApplicant, CurrentUser
from maydan.accounts.rate_limits import LIMIT_WRITES
from maydan.applications import listing, prefilled_drafts, service, submission
from maydan.applications.schemas import (
    ActionCounts,
    ApplicationFilter,
    ApplicationResponse,
    ApplicationSummary,
    CreateApplicationRequest,
    NewDraftRequest,
    UpdateValuesRequest,
    VersionRequest,
)
from maydan.core.dependencies import DatabaseSession
from maydan.core.pagination import Page, PageParameters

router = APIRouter(tags=["applications"])


@router.get("/applications")
async def list_applications(
    session: DatabaseSession,
    user: CurrentUser,
    page_request: PageParameters,
    application_filter: Annotated[ApplicationFilter, Query(alias="filter")] = ApplicationFilter.ALL,
    service_id: Annotated[UUID | None, Query(alias="serviceId")] = None,
) -> Page[ApplicationSummary]:
    return await listing.list_applications(session, user, application_filter, service_id, page_request)


@router.get("/me/action-counts")
async def count_actions(session: DatabaseSession, user: CurrentUser) -> ActionCounts:
    return await listing.count_actions(session, user)


@router.post("/applications", dependencies=[LIMIT_WRITES])
async def create_draft(
    session: DatabaseSession, user: CurrentApplicant, body: CreateApplicationRequest
) -> ApplicationResponse:
    return await service.create_draft(session, user, body)


@router.get("/applications/{application_id}")
async def get_application(
    session: DatabaseSession, user: CurrentUser, application_id: UUID
) -> ApplicationResponse:
    return await service.get_own_application(session, user, application_id)


@router.put("/applications/{application_id}/values", dependencies=[LIMIT_WRITES])
async def update_values(
    session: DatabaseSession, user: CurrentUser, application_id: UUID, body: UpdateValuesRequest
) -> ApplicationResponse:
    return await service.update_values(session, user, application_id, body)


@router.post("/applications/{application_id}/submit", dependencies=[LIMIT_WRITES])
async def submit_application(
    session: DatabaseSession, user: CurrentUser, application_id: UUID, body: VersionRequest
) -> ApplicationResponse:
    return await submission.submit_application(session, user, application_id, body.version)


@router.post("/applications/{application_id}/withdraw", dependencies=[LIMIT_WRITES])
async def withdraw_application(
    session: DatabaseSession, user: CurrentUser, application_id: UUID, body: VersionRequest
) -> ApplicationResponse:
    return await service.withdraw_application(session, user, application_id, body.version)


@router.post("/applications/{application_id}/copy", dependencies=[LIMIT_WRITES])
async def copy_application(
    session: DatabaseSession, user: CurrentApplicant, application_id: UUID, body: NewDraftRequest
) -> ApplicationResponse:
    """Apply again: create a draft with the answers and documents of a rejected or withdrawn application."""
    return await prefilled_drafts.copy_application(session, user, application_id, body.id)
