"""The Celery application. Run `celery -A maydan.worker worker`, and one `celery -A maydan.worker beat`."""

from celery import Celery
from celery.schedules import crontab

from maydan.applications.tasks import send_expiry_reminders
from maydan.notifications.tasks import requeue_due_messages
from maydan.payments.tasks import enqueue_pending_payments
from maydan.settings import Settings

app = Celery("maydan", broker=Settings().celery_broker_url)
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
        )
    },
)
