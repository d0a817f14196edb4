"""Serves one WebSocket: authenticates it, then forwards the changes that its user may see."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect
from pydantic import ValidationError
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.access_tokens import AccessClaims, decode_access_token
from maydan.accounts.models import User
from maydan.accounts.sessions import get_session_user
from maydan.core.changes import Change, ChangeKind, ChangeListener, ChangeQueue
from maydan.core.clock import get_now
from maydan.core.errors import ForbiddenError, UnauthorizedError
from maydan.core.resources import Resources
from maydan.notifications import live_messages as messages
from maydan.notifications.devices import has_push_device
from maydan.notifications.inbox import count_unread
from maydan.notifications.models import Channel, Notification
from maydan.notifications.schemas import NotificationResponse

AUTHENTICATION_TIMEOUT_SECONDS = 10
HEARTBEAT_INTERVAL_SECONDS = 25
# A close code is 4000 plus the HTTP status of the error.
_CLOSE_CODE_OFFSET = 4000


class LiveConnection:
    """Holds a database connection only while it builds a message."""

    def __init__(self, websocket: WebSocket, resources: Resources, claims: AccessClaims) -> None:
        self._websocket = websocket
        self._session_factory = resources.session_factory
        self._claims = claims

    async def forward_changes(self, listener: ChangeListener) -> None:
        await listener.is_listening.wait()
        async with self._session_factory() as session:
            user = await get_session_user(session, self._claims.auth_session_id)
        queue = ChangeQueue()
        # The first item checks access again, which covers a revocation before the subscription.
        queue.put_nowait(None)
        with listener.subscribe(queue, user.id, user.department_id):
            while (remaining_seconds := (self._claims.expires_at - get_now()).total_seconds()) > 0:
                if message := await self._wait_for_message(queue, user, remaining_seconds):
                    await self._websocket.send_text(message.model_dump_json())
        raise UnauthorizedError("session_expired", "access token expired")

    async def _wait_for_message(
        self, queue: ChangeQueue, user: User, remaining_seconds: float
    ) -> messages.ServerMessage | None:
        try:
            change = await asyncio.wait_for(queue.get(), min(remaining_seconds, HEARTBEAT_INTERVAL_SECONDS))
        except TimeoutError:
            return messages.LiveHeartbeat()
        if change is not None and change.kind is ChangeKind.APPLICATION:
            # NOTIFY preserves commit order, so an earlier revocation has already closed the socket.
            return messages.LiveApplicationChanged(application_id=change.row_id)
        async with self._session_factory() as session:
            current_user = await get_session_user(session, self._claims.auth_session_id)
            if (current_user.role, current_user.department_id) != (user.role, user.department_id):
                raise ForbiddenError("role_changed", f"role or department of user_id={user.id} changed")
            return await self._create_inbox_message(session, current_user, change)

    async def _create_inbox_message(
        self, session: AsyncSession, user: User, change: Change | None
    ) -> messages.ServerMessage | None:
        if change is None:
            return messages.LiveReady(unread_count=await count_unread(session, user))
        if change.kind is ChangeKind.INBOX_READ:
            return messages.LiveInboxRead(unread_count=await count_unread(session, user))
        if change.kind is ChangeKind.ACCESS:
            return None
        notification = await session.get_one(Notification, change.row_id)
        is_pushed = Channel.PUSH in notification.channels and await has_push_device(
            session, self._claims.auth_session_id
        )
        return messages.LiveNotificationCreated(
            notification=NotificationResponse.model_validate(notification),
            unread_count=await count_unread(session, user),
            should_alert=user.push_enabled and not is_pushed,
        )


async def serve_websocket(websocket: WebSocket, resources: Resources, listener: ChangeListener) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            claims = decode_access_token(resources.settings, await _receive_access_token(websocket))
            await _forward_until_disconnected(
                websocket, LiveConnection(websocket, resources, claims), listener
            )
        except (UnauthorizedError, ForbiddenError) as error:
            await websocket.close(_CLOSE_CODE_OFFSET + error.status_code, error.code)


async def _receive_access_token(websocket: WebSocket) -> str:
    try:
        frame = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return messages.LiveAuthentication.model_validate_json(frame.get("text") or "").access_token
    except (TimeoutError, ValidationError) as error:
        raise UnauthorizedError("session_expired", "first message must hold accessToken") from error


async def _forward_until_disconnected(
    websocket: WebSocket, connection: LiveConnection, listener: ChangeListener
) -> None:
    tasks = [
        asyncio.create_task(connection.forward_changes(listener)),
        asyncio.create_task(_wait_for_disconnect(websocket)),
    ]
    try:
        await next(asyncio.as_completed(tasks))
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.gather(*tasks, return_exceptions=True)


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
