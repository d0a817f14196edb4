from celery import shared_task

from maydan.applications import reminders
from maydan.core.runners import task_runner


@shared_task(name="applications.send_expiry_reminders")
def send_expiry_reminders() -> None:
    task_runner.run_operation(lambda session, _: reminders.send_expiry_reminders(session))
