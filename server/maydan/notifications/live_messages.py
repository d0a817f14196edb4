"""The JSON messages of the WebSocket at /live."""

from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, RootModel

from maydan.accounts.schemas import Token
from maydan.core.schemas import Schema
from maydan.notifications.schemas import NotificationResponse


class LiveAuthentication(Schema):
    """The client's first and only message."""

    access_token: Token


class LiveReady(Schema):
    """Follows authentication, and any gap in the stream. The client refetches what it shows."""

    type: Literal["ready"] = "ready"
    unread_count: int


class LiveHeartbeat(Schema):
    type: Literal["heartbeat"] = "heartbeat"


class LiveApplicationChanged(Schema):
    type: Literal["applicationChanged"] = "applicationChanged"
    application_id: UUID


class LiveNotificationCreated(Schema):
    type: Literal["notificationCreated"] = "notificationCreated"
    notification: NotificationResponse
    unread_count: int
    should_alert: bool = Field(description="Whether to raise a local notification.")


class LiveInboxRead(Schema):
    type: Literal["inboxRead"] = "inboxRead"
    unread_count: int


ServerMessage = LiveReady | LiveHeartbeat | LiveApplicationChanged | LiveNotificationCreated | LiveInboxRead


class LiveMessage(RootModel[Annotated[ServerMessage, Field(discriminator="type")]]):
    pass


class LiveProtocol(Schema):
    client_message: LiveAuthentication
    server_message: LiveMessage
