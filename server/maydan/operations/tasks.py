from celery import shared_task

from maydan.core.resources import run_async_task
from maydan.operations import cleanup


@shared_task(name="operations.delete_expired_rows")
def delete_expired_rows() -> None:
    run_async_task(lambda session, _: cleanup.delete_expired_rows(session))


@shared_task(name="operations.delete_orphaned_files")
def delete_orphaned_files() -> None:
    run_async_task(lambda session, resources: cleanup.delete_orphaned_files(session, resources.storage))
