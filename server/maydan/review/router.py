from uuid import UUID

from fastapi import APIRouter

from maydan.accounts.dependencies import CurrentReviewer
from maydan.core.dependencies import DatabaseSession
from maydan.core.pagination import Page, PageParameters
from maydan.review import decisions, queue, service
from maydan.review.schemas import ApprovalRequest, DecisionRequest, QueueItem, ReviewResponse

router = APIRouter(prefix="/review", tags=["review"])


@router.get("/queue")
async def list_queue(
    session: DatabaseSession, reviewer: CurrentReviewer, page_request: PageParameters
) -> Page[QueueItem]:
    return await queue.list_queue(session, reviewer, page_request)


@router.get("/applications/{application_id}")
async def get_review(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID
) -> ReviewResponse:
    return await service.get_review(session, reviewer, application_id)


@router.post("/applications/{application_id}/open")
async def open_application(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID
) -> ReviewResponse:
    return await service.open_application(session, reviewer, application_id)


@router.post("/applications/{application_id}/approve")
async def approve_application(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID, body: ApprovalRequest
) -> ReviewResponse:
    return await decisions.approve_application(session, reviewer, application_id, body)


@router.post("/applications/{application_id}/return")
async def return_application(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID, body: DecisionRequest
) -> ReviewResponse:
    return await decisions.return_application(session, reviewer, application_id, body)


@router.post("/applications/{application_id}/reject")
async def reject_application(
    session: DatabaseSession, reviewer: CurrentReviewer, application_id: UUID, body: DecisionRequest
) -> ReviewResponse:
    return await decisions.reject_application(session, reviewer, application_id, body)
