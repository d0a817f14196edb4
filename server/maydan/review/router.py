from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from maydan.accounts.dependencies import CurrentReviewer
from maydan.accounts.rate_limits import LIMIT_WRITES
from maydan.applications.schemas import VersionRequest
from maydan.core.dependencies import DatabaseSession
from maydan.core.pagination import Page, PageParameters
from maydan.review import decisions, queue, service
from maydan.review.reply_templates_router import router as reply_templates_router
from maydan.review.schemas import (
    ApprovalRequest,
    DecisionRequest,
    DecisionResponse,
    QueueCounts,
    QueueFilter,
    QueueItem,
    ReturnRequest,
    ReviewResponse,
)

router = APIRouter(prefix="/review", tags=["review"])
router.include_router(reply_templates_router)


@router.get("/queue")
async def list_queue(
    session: DatabaseSession,
    reviewer: CurrentReviewer,
    page_request: PageParameters,
    queue_filter: Annotated[QueueFilter, Query(alias="filter")] = QueueFilter.ALL,
    search: Annotated[str, Query(max_length=200, description="Reference, name or ID number.")] = "",
) -> Page[QueueItem]:
    """Undecided applications, oldest first; with `filter=decided`, decided ones, newest first."""
    return await queue.list_queue(session, reviewer, queue_filter, search, page_request)


@router.get("/queue/counts")
async def count_queue(session: DatabaseSession, reviewer: CurrentReviewer) -> QueueCounts:
    return await queue.count_queue(session, reviewer)


@router.get("/applications/{application_id}")
async def get_review(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID
) -> ReviewResponse:
    return await service.get_review(session, reviewer, application_id)


@router.post("/applications/{application_id}/open", dependencies=[LIMIT_WRITES])
async def open_application(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID
) -> ReviewResponse:
    return await service.open_application(session, reviewer, application_id)


@router.post("/applications/{application_id}/reassign", dependencies=[LIMIT_WRITES])
async def reassign_application(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID, body: VersionRequest
) -> ReviewResponse:
    return await service.reassign_application(session, reviewer, application_id, body.version)


@router.post("/applications/{application_id}/approve", dependencies=[LIMIT_WRITES])
async def approve_application(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID, body: ApprovalRequest
) -> DecisionResponse:
    return await decisions.approve_application(session, reviewer, application_id, body)


@router.post("/applications/{application_id}/return", dependencies=[LIMIT_WRITES])
async def return_application(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID, body: ReturnRequest
) -> DecisionResponse:
    return await decisions.return_application(session, reviewer, application_id, body)


@router.post("/applications/{application_id}/reject", dependencies=[LIMIT_WRITES])
async def reject_application(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID, body: DecisionRequest
) -> DecisionResponse:
    return await decisions.reject_application(session, reviewer, application_id, body)
