from datetime import datetime
from uuid import UUID

from maydan.core.schemas import Schema
from maydan.notifications.models import Channel, NotificationKind


class NotificationResponse(Schema):
    id: UUID
    application_id: UUID | None
    licence_id: UUID | None
    kind: NotificationKind
    title_ar: str
    title_en: str
    body_ar: str
    body_en: str
    channels: list[Channel]
    sent_at: datetime
    read: bool
