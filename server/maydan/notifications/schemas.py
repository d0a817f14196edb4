from datetime import datetime
from uuid import UUID

from pydantic import Field

from maydan.core.schemas import Schema
from maydan.notifications.models import Channel, DevicePlatform, NotificationKind


class NotificationResponse(Schema):
    id: UUID
    application_id: UUID | None
    licence_id: UUID | None
    kind: NotificationKind
    title_ar: str
    title_en: str
    body_ar: str
    body_en: str
    subject: str | None = Field(description="The subject of the application. No other channel carries it.")
    channels: list[Channel]
    sent_at: datetime
    read: bool


class UnreadCountResponse(Schema):
    unread_count: int


class NotificationPreferences(Schema):
    """The SMS and e-mail about an outcome are always sent."""

    push_enabled: bool
    expiry_reminders_enabled: bool


class DeviceRequest(Schema):
    platform: DevicePlatform
    token: str = Field(pattern=r"^[!-~]+$", max_length=1024)
