from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.core.changes import ChangeKind, publish_change
from maydan.core.errors import NotFoundError
from maydan.core.pagination import Keyset, Page, PageQuery, PageRequest
from maydan.core.resources import SETTINGS_KEY
from maydan.core.text import Language
from maydan.notifications.devices import list_devices
from maydan.notifications.messages import Message
from maydan.notifications.models import Channel, Notification, NotificationKind
from maydan.notifications.outbox import add_outbox_message
from maydan.notifications.schemas import NotificationPreferences, NotificationResponse
from maydan.settings import Settings

_NEWEST_FIRST = Keyset(Notification.sent_at, Notification.id, "descending")


async def notify_user(
    session: AsyncSession,
    user: User,
    kind: NotificationKind,
    messages: dict[Language, Message],
    application_id: UUID,
    licence_id: UUID | None = None,
    fallback_mobile: str = "",
) -> None:
    """Write the inbox entry and its outbox rows in the caller's transaction.

    The SMS goes to `fallback_mobile` while the profile's number is unverified.
    """
    if user.deleted_at is not None:
        return
    if kind is NotificationKind.LICENCE_EXPIRING and not user.expiry_reminders_enabled:
        return
    recipients = await _list_recipients(session, user, fallback_mobile)
    notification = Notification(
        user_id=user.id,
        application_id=application_id,
        licence_id=licence_id,
        kind=kind,
        title_ar=messages[Language.ARABIC].title,
        title_en=messages[Language.ENGLISH].title,
        body_ar=messages[Language.ARABIC].body,
        body_en=messages[Language.ENGLISH].body,
        channels=[Channel.IN_APP, *dict(recipients)],
    )
    session.add(notification)
    await session.flush()
    for channel, recipient in recipients:
        add_outbox_message(
            session, notification.id, channel, recipient, user.language, messages[user.language]
        )
    await publish_change(session, ChangeKind.NOTIFICATION, notification.id, user.id)


async def list_notifications(
    session: AsyncSession, user: User, page_request: PageRequest
) -> Page[NotificationResponse]:
    statement = select(Notification.__table__).where(Notification.user_id == user.id)
    return await PageQuery(_NEWEST_FIRST, statement, NotificationResponse).fetch_page(session, page_request)


async def mark_notification_read(session: AsyncSession, user: User, notification_id: UUID) -> None:
    updated_id = await session.scalar(
        update(Notification)
        .where(Notification.id == notification_id, Notification.user_id == user.id)
        .values(read=True)
        .returning(Notification.id)
    )
    if updated_id is None:
        raise NotFoundError("notification", notification_id)
    await publish_change(session, ChangeKind.INBOX_READ, user.id, user.id)


async def mark_all_notifications_read(session: AsyncSession, user: User) -> None:
    await session.execute(
        update(Notification).where(Notification.user_id == user.id, ~Notification.read).values(read=True)
    )
    await publish_change(session, ChangeKind.INBOX_READ, user.id, user.id)


async def count_unread(session: AsyncSession, user: User) -> int:
    statement = select(func.count()).where(Notification.user_id == user.id, ~Notification.read)
    return (await session.scalars(statement)).one()


def update_preferences(user: User, preferences: NotificationPreferences) -> None:
    user.push_enabled = preferences.push_enabled
    user.expiry_reminders_enabled = preferences.expiry_reminders_enabled


async def _list_recipients(
    session: AsyncSession, user: User, fallback_mobile: str
) -> list[tuple[Channel, str]]:
    recipients = [
        (Channel.SMS, user.mobile if user.mobile_verified else fallback_mobile),
        (Channel.EMAIL, user.email),
    ]
    settings: Settings = session.info[SETTINGS_KEY]
    if settings.push_gateway is not None and user.push_enabled:
        recipients += [(Channel.PUSH, device.token) for device in await list_devices(session, user.id)]
    return [(channel, address) for channel, address in recipients if address]
