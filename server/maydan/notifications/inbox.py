"""Reads the user's inbox and marks its entries read."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.core.changes import ChangeKind, publish_change
from maydan.core.errors import NotFoundError
from maydan.core.pagination import Keyset, Page, PageQuery, PageRequest
from maydan.notifications.models import Notification
from maydan.notifications.schemas import NotificationResponse

_NEWEST_FIRST = Keyset(Notification.sent_at, Notification.id, "descending")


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
