from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from maydan.accounts.dependencies import AuthSessionId, CurrentUser
from maydan.accounts.rate_limits import LIMIT_WRITES
from maydan.core.dependencies import DatabaseSession
from maydan.core.pagination import Page, PageParameters
from maydan.notifications import devices, inbox
from maydan.notifications.schemas import (
    DeviceRequest,
    NotificationPreferences,
    NotificationResponse,
    UnreadCountResponse,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: DatabaseSession, user: CurrentUser, page_request: PageParameters
) -> Page[NotificationResponse]:
    return await inbox.list_notifications(session, user, page_request)


@router.post(
    "/notifications/{notification_id}/read", status_code=HTTPStatus.NO_CONTENT, dependencies=[LIMIT_WRITES]
)
async def mark_notification_read(session: DatabaseSession, user: CurrentUser, notification_id: UUID) -> None:
    await inbox.mark_notification_read(session, user, notification_id)


@router.post("/notifications/read", status_code=HTTPStatus.NO_CONTENT, dependencies=[LIMIT_WRITES])
async def mark_all_notifications_read(session: DatabaseSession, user: CurrentUser) -> None:
    await inbox.mark_all_notifications_read(session, user)


@router.get("/notifications/unread-count")
async def get_unread_count(session: DatabaseSession, user: CurrentUser) -> UnreadCountResponse:
    return UnreadCountResponse(unread_count=await inbox.count_unread(session, user))


@router.get("/me/notification-preferences")
async def get_notification_preferences(user: CurrentUser) -> NotificationPreferences:
    return NotificationPreferences.model_validate(user)


@router.put("/me/notification-preferences", dependencies=[LIMIT_WRITES])
async def update_notification_preferences(
    user: CurrentUser, body: NotificationPreferences
) -> NotificationPreferences:
    user.push_enabled = body.push_enabled
    user.expiry_reminders_enabled = body.expiry_reminders_enabled
    return body


@router.post("/devices", status_code=HTTPStatus.NO_CONTENT, dependencies=[LIMIT_WRITES])
async def register_device(
    session: DatabaseSession, auth_session_id: AuthSessionId, body: DeviceRequest
) -> None:
    """Bind the push token to the caller's session, until sign-out."""
    await devices.register_device(session, auth_session_id, body)
