from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.core.errors import NotFoundError
from maydan.core.pagination import Keyset, Page, PageRequest
from maydan.core.text import Language
from maydan.notifications.messages import Message
from maydan.notifications.models import Channel, Notification, NotificationKind
from maydan.notifications.outbox import add_outbox_message
from maydan.notifications.schemas import NotificationResponse

_NEWEST_FIRST = Keyset(Notification.sent_at, Notification.id, "descending")


async def notify_user(
    session: AsyncSession,
    user: User,
    kind: NotificationKind,
    messages: dict[Language, Message],
    application_id: UUID,
    licence_id: UUID | None = None,
) -> None:
    """Write the inbox entry and its outbox rows in the caller's transaction."""
    addresses = {Channel.SMS: user.mobile if user.mobile_verified else "", Channel.EMAIL: user.email}
    recipients = {channel: address for channel, address in addresses.items() if address}
    notification = Notification(
        user_id=user.id,
        application_id=application_id,
        licence_id=licence_id,
        kind=kind,
        title_ar=messages[Language.ARABIC].title,
        title_en=messages[Language.ENGLISH].title,
        body_ar=messages[Language.ARABIC].body,
        body_en=messages[Language.ENGLISH].body,
        channels=[Channel.IN_APP, *recipients],
    )
    session.add(notification)
    await session.flush()
    for channel, recipient in recipients.items():
        add_outbox_message(session, notification.id, channel, recipient, messages[user.language])


async def list_notifications(
    session: AsyncSession, user: User, page_request: PageRequest
) -> Page[NotificationResponse]:
    statement = select(Notification.__table__).where(Notification.user_id == user.id)
    return await _NEWEST_FIRST.fetch_page(session, statement, NotificationResponse, page_request)


async def mark_notification_read(session: AsyncSession, user: User, notification_id: UUID) -> None:
    updated_id = await session.scalar(
        update(Notification)
        .where(Notification.id == notification_id, Notification.user_id == user.id)
        .values(read=True)
        .returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError("notification", notification_id)
