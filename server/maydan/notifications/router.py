from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from maydan.accounts.dependencies import CurrentUser
from maydan.core.dependencies import DatabaseSession
from maydan.core.pagination import Page, PageParameters
from maydan.notifications import service
from maydan.notifications.schemas import NotificationResponse

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession, user: CurrentUser, page_request: PageParameters
) -> Page[NotificationResponse]:
    return await service.list_notifications(session, user, page_request)


@router.post("/notifications/{notification_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(session: DatabaseSession, user: CurrentUser, notification_id: UUID) -> None:
    await service.mark_notification_read(session, user, notification_id)
