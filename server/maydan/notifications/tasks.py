from uuid import UUID

from celery import shared_task

from maydan.core.resources import run_async_task
from maydan.notifications import outbox


@shared_task(name=outbox.DELIVER_MESSAGE_TASK)
def deliver_message(message_id: str) -> None:
    run_async_task(lambda session, resources: outbox.deliver_message(session, resources, UUID(message_id)))


@shared_task(name="notifications.requeue_due_messages")
def requeue_due_messages() -> None:
    run_async_task(lambda session, _: outbox.requeue_due_messages(session))
