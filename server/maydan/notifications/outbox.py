"""Delivers outbox rows at least once. Each row retries on its own, with exponential backoff."""

import logging
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import func, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.core.clock import get_now
from maydan.core.delivery import DeliveryError
from maydan.core.resources import Resources
from maydan.core.task_queue import enqueue_after_commit
from maydan.core.text import Language
from maydan.notifications.channels import send_message
from maydan.notifications.messages import Message
from maydan.notifications.models import Channel, OutboxMessage

logger = logging.getLogger(__name__)

DELIVER_MESSAGE_TASK = "notifications.deliver_message"
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=30)
RETRY_PERIOD = timedelta(hours=24)
REQUEUE_BATCH_SIZE = 1000
MAX_REQUEUE_INTERVAL = timedelta(minutes=5)
_MAX_BACKOFF_EXPONENT = 10


def add_outbox_message(
    session: AsyncSession,
    notification_id: UUID,
    channel: Channel,
    recipient: str,
    language: Language,
    message: Message,
) -> None:
    outbox_message = OutboxMessage(
        id=uuid4(),
        notification_id=notification_id,
        channel=channel,
        recipient=recipient,
        language=language,
        subject=message.title,
        body=message.format_sms() if channel is Channel.SMS else message.body,
    )
    session.add(outbox_message)
    enqueue_after_commit(session, DELIVER_MESSAGE_TASK, outbox_message.id)


async def deliver_message(session: AsyncSession, resources: Resources, message_id: UUID) -> None:
    """Attempt the delivery if it is due. The row lock makes a duplicate task a no-op."""
    message = await session.scalar(
        select(OutboxMessage)
        .where(OutboxMessage.id == message_id, OutboxMessage.next_attempt_at <= get_now())
        .with_for_update(skip_locked=True)
    )
    if message is None:
        return
    message.attempt_count += 1
    try:
        await send_message(session, resources, message)
    except DeliveryError as error:
        logger.warning("delivery of message_id=%s failed: %s", message.id, error)
        _schedule_retry(message, error)
    except Exception as error:
        # Without a backoff, such a row would stay at the head of every requeued batch.
        logger.exception("delivery of message_id=%s failed unexpectedly", message.id)
        _schedule_retry(message, DeliveryError(type(error).__name__, is_retryable=True))
    else:
        message.delivered_at = get_now()
        message.next_attempt_at = None


async def requeue_due_messages(session: AsyncSession) -> None:
    """Queue the retries that are due, and the rows whose task was lost.

    A row that stays due is queued again at doubling intervals. Its task may only be waiting behind a
    backlog, which a duplicate on every run would make grow faster than the workers drain it.
    """
    now = get_now()
    interval = func.least(OutboxMessage.requeued_at - OutboxMessage.next_attempt_at, MAX_REQUEUE_INTERVAL)
    due_ids = (
        select(OutboxMessage.id)
        .where(
            OutboxMessage.next_attempt_at <= now,
            or_(OutboxMessage.requeued_at.is_(None), OutboxMessage.requeued_at + interval <= now),
        )
        .order_by(OutboxMessage.next_attempt_at)
        .limit(REQUEUE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    message_ids = await session.scalars(
        update(OutboxMessage)
        .where(OutboxMessage.id.in_(due_ids))
        .values(requeued_at=now)
        .returning(OutboxMessage.id)
    )
    for message_id in message_ids:
        enqueue_after_commit(session, DELIVER_MESSAGE_TASK, message_id)


def _schedule_retry(message: OutboxMessage, error: DeliveryError) -> None:
    now = get_now()
    exponent = min(message.attempt_count - 1, _MAX_BACKOFF_EXPONENT)
    delay = min(FIRST_RETRY_DELAY * 2**exponent, MAX_RETRY_DELAY)
    should_retry = error.is_retryable and now - message.created_at < RETRY_PERIOD
    message.next_attempt_at = now + delay if should_retry else None
    message.last_error = str(error)
