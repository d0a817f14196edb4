"""Outbox rows that the worker no longer retries."""

from uuid import UUID

from sqlalchemy import and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.applications.models import Application
from maydan.core.clock import get_now
from maydan.core.errors import NotFoundError
from maydan.notifications.models import Notification, OutboxMessage
from maydan.operations.csv_export import export_rows

_IS_ABANDONED = and_(OutboxMessage.delivered_at.is_(None), OutboxMessage.next_attempt_at.is_(None))


async def export_failed_deliveries(session: AsyncSession) -> bytes:
    statement = (
        select(
            OutboxMessage.id.label("message_id"),
            OutboxMessage.created_at,
            Application.reference,
            Notification.kind,
            OutboxMessage.channel,
            OutboxMessage.attempt_count,
            OutboxMessage.last_error,
        )
        .join_from(OutboxMessage, Notification)
        .outerjoin(Application, Application.id == Notification.application_id)
        .where(_IS_ABANDONED)
        .order_by(OutboxMessage.created_at)
    )
    return await export_rows(session, statement)


async def retry_deliveries(session: AsyncSession, message_ids: list[UUID] | None) -> int:
    """Make the failed deliveries `message_ids`, or all of them, due. Return their number."""
    statement = update(OutboxMessage).where(_IS_ABANDONED).values(next_attempt_at=get_now())
    if message_ids is not None:
        statement = statement.where(OutboxMessage.id.in_(message_ids))
    retried_ids = set(await session.scalars(statement.returning(OutboxMessage.id)))
    if unknown_ids := set(message_ids or ()) - retried_ids:
        raise NotFoundError("failed delivery", min(unknown_ids))
    return len(retried_ids)
