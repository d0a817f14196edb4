from uuid import UUID

from celery import shared_task

from maydan.core.runners import task_runner
from maydan.notifications import outbox


@shared_task(name=outbox.DELIVER_MESSAGE_TASK)
def deliver_message(message_id: str) -> None:
    task_runner.run_operation(
        lambda session, resources: outbox.deliver_message(session, resources, UUID(message_id))
    )


@shared_task(name="notifications.requeue_due_messages")
def requeue_due_messages() -> None:
    task_runner.run_operation(lambda session, _: outbox.requeue_due_messages(session))
