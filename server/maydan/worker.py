"""The Celery application. Run `celery -A maydan.worker worker`, and one `celery -A maydan.worker beat`."""

import logging
from logging.config import dictConfig

from celery import Celery, Task, signals
from celery.schedules import crontab

from maydan.applications.tasks import send_expiry_reminders
from maydan.core.correlation import correlation_id_variable
from maydan.core.logs import LOGGING_CONFIG
from maydan.core.runners import task_runner
from maydan.core.task_queue import CORRELATION_ID_HEADER
from maydan.notifications.tasks import requeue_due_messages
from maydan.operations.tasks import delete_expired_rows, delete_orphaned_files
from maydan.payments.tasks import enqueue_pending_payments
from maydan.settings import Settings

logger = logging.getLogger(__name__)

app = Celery("maydan", broker=Settings.load().celery_broker_url)
app.conf.update(
    task_ignore_result=True,
    broker_connection_max_retries=None,
    timezone="Asia/Qatar",
    beat_schedule={
        task.name: {"task": task.name, "schedule": schedule}
        for task, schedule in (
            (requeue_due_messages, 15),
            (enqueue_pending_payments, 60),
            (send_expiry_reminders, crontab(minute=0, hour="9-17")),
            (delete_expired_rows, crontab(minute=30)),
            (delete_orphaned_files, crontab(minute=0, hour=3)),
        )
    },
)


@signals.setup_logging.connect
def configure_logging(loglevel: int, **_: object) -> None:
    dictConfig(LOGGING_CONFIG)
    logging.getLogger("maydan").setLevel(loglevel)
    # Celery's own failure line quotes the exception's message; `log_task` replaces it.
    logging.getLogger("celery.app.trace").setLevel(logging.CRITICAL)


@signals.task_prerun.connect
def set_correlation_id(task_id: str, task: "Task[..., object]", **_: object) -> None:
    """Continue the id of the request that queued the task. A periodic task uses its own id."""
    correlation_id_variable.set((task.request.headers or {}).get(CORRELATION_ID_HEADER) or task_id)


@signals.task_success.connect
@signals.task_failure.connect
def log_task(sender: "Task[..., object]", exception: BaseException | None = None, **_: object) -> None:
    fields = {"task": sender.name, "rowIds": sender.request.args}
    level = logging.ERROR if exception else logging.INFO
    logger.log(level, "task failed" if exception else "task", exc_info=exception, extra={"fields": fields})


@signals.worker_process_shutdown.connect
@signals.worker_shutdown.connect
def close_task_runner(**_: object) -> None:
    task_runner.close()
