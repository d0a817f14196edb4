from celery import shared_task

from maydan.applications import reminders
from maydan.core.resources import run_async_task


@shared_task(name="applications.send_expiry_reminders")
def send_expiry_reminders() -> None:
    run_async_task(lambda session, _: reminders.send_expiry_reminders(session))
