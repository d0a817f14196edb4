"""Creates a notification."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.core.changes import ChangeKind, publish_change
from maydan.core.resources import SETTINGS_KEY
from maydan.core.text import Language
from maydan.notifications.devices import list_devices
from maydan.notifications.messages import Message
from maydan.notifications.models import Channel, Notification, NotificationKind
from maydan.notifications.outbox import add_outbox_message
from maydan.settings import Settings


async def notify_user(
    session: AsyncSession,
    user: User,
    kind: NotificationKind,
    messages: dict[Language, Message],
    application_id: UUID,
    subject: str | None = None,
    licence_id: UUID | None = None,
    fallback_mobile: str = "",
) -> None:
    """Write the inbox entry and its outbox rows in the caller's transaction.

    Only the inbox shows `subject`.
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
        subject=subject,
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
