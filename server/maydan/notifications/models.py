from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from maydan.accounts.models import AuthSession, User
from maydan.core.clock import get_now
from maydan.core.database import Base, Entity, TypedJson
from maydan.core.text import Language


class Channel(StrEnum):
    SMS = "sms"
    EMAIL = "email"
    PUSH = "push"
    IN_APP = "inapp"


class NotificationKind(StrEnum):
    SUBMITTED = "submitted"
    RETURNED = "returned"
    AWAITING_PAYMENT = "awaitingPayment"
    ISSUED = "issued"
    REJECTED = "rejected"
    LICENCE_EXPIRING = "licenceExpiring"
    LICENCE_REVOKED = "licenceRevoked"


class Notification(Entity):
    """An inbox entry: one per event, in both languages, listing the channels that carried it."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "user_id", "sent_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("NOT read")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    application_id: Mapped[UUID | None] = mapped_column(ForeignKey("applications.id"))
    licence_id: Mapped[UUID | None] = mapped_column(ForeignKey("licences.id"))
    kind: Mapped[NotificationKind]
    title_ar: Mapped[str]
    title_en: Mapped[str]
    body_ar: Mapped[str]
    body_en: Mapped[str]
    subject: Mapped[str | None]
    channels: Mapped[list[Channel]] = mapped_column(TypedJson(list[Channel]))
    sent_at: Mapped[datetime] = mapped_column(default=get_now)
    read: Mapped[bool] = mapped_column(default=False)


class OutboxMessage(Entity):
    """One delivery on one channel. `next_attempt_at` is null once it is delivered or abandoned."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),)

    notification_id: Mapped[UUID] = mapped_column(ForeignKey(Notification.id, ondelete="CASCADE"), index=True)
    channel: Mapped[Channel]
    recipient: Mapped[str]
    language: Mapped[Language] = mapped_column(server_default=Language.ARABIC.value)
    subject: Mapped[str]
    body: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime | None] = mapped_column(default=get_now)
    requeued_at: Mapped[datetime | None]
    delivered_at: Mapped[datetime | None]
    last_error: Mapped[str | None]


class DevicePlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class Device(Base):
    """A push token. Revoking its auth session deletes it."""

    __tablename__ = "devices"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[DevicePlatform]
    auth_session_id: Mapped[UUID] = mapped_column(ForeignKey(AuthSession.id, ondelete="CASCADE"), index=True)
