from celery import shared_task

from maydan.core.runners import task_runner
from maydan.operations import cleanup


@shared_task(name="operations.delete_expired_rows")
def delete_expired_rows() -> None:
    task_runner.run_operation(lambda session, _: cleanup.delete_expired_rows(session))


@shared_task(name="operations.delete_orphaned_files")
def delete_orphaned_files() -> None:
    task_runner.run_operation(
        lambda session, resources: cleanup.delete_orphaned_files(session, resources.storage)
    )
