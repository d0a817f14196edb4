"""Publishes Celery tasks by name, after the transaction that created their rows has committed."""

import logging
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from uuid import UUID

from celery import Celery
from sqlalchemy import event
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.core.correlation import correlation_id_variable

logger = logging.getLogger(__name__)

TASK_QUEUE_KEY = "task_queue"
CORRELATION_ID_HEADER = "maydan_correlation_id"


class TaskQueue:
    """Publishes on a background thread, so that a request never waits for the broker."""

    def __init__(self, broker_url: str) -> None:
        self._celery = Celery(broker=broker_url, set_as_current=False)
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="task_queue")

    def enqueue_task(self, task_name: str, row_id: UUID) -> None:
        self._executor.submit(copy_context().run, self._publish_task, task_name, row_id)

    def close(self) -> None:
        self._executor.shutdown()
        self._celery.close()

    def _publish_task(self, task_name: str, row_id: UUID) -> None:
        headers = {CORRELATION_ID_HEADER: correlation_id_variable.get()}
        try:
            self._celery.send_task(
                task_name, args=[str(row_id)], headers=headers, retry=False, ignore_result=True
            )
        except Exception:
            # The row is committed, and a periodic task re-queues it.
            logger.exception("publishing task_name=%s for row_id=%s failed", task_name, row_id)


def enqueue_after_commit(session: AsyncSession, task_name: str, row_id: UUID) -> None:
    task_queue: TaskQueue = session.info[TASK_QUEUE_KEY]
    event.listen(
        session.sync_session, "after_commit", lambda _: task_queue.enqueue_task(task_name, row_id), once=True
    )
