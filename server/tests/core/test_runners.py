import asyncio
from contextlib import closing, suppress

import pytest
from sqlalchemy import func, select, update

from maydan.accounts.models import User
from maydan.core.correlation import correlation_id_variable
from maydan.core.runners import TaskRunner


@pytest.fixture
def run_task(resources):
    with closing(TaskRunner()) as runner:
        yield lambda operation: asyncio.to_thread(runner.run_operation, operation)


async def get_backend_id(session, _resources):
    return await session.scalar(select(func.pg_backend_pid()))


async def rename_users(session, _resources):
    await session.execute(update(User).values(full_name="Renamed"))


async def test_tasks_reuse_the_database_connection(run_task):
    assert await run_task(get_backend_id) == await run_task(get_backend_id)


async def test_task_succeeds_after_the_database_closes_the_connection(run_task, session):
    backend_id = await run_task(get_backend_id)
    await session.execute(select(func.pg_terminate_backend(backend_id, 5000)))
    assert await run_task(get_backend_id) != backend_id


async def test_task_is_committed(run_task, applicant):
    await run_task(rename_users)
    assert (await applicant.get_json("/me"))["fullName"] == "Renamed"


async def test_failed_task_is_not_committed_by_the_next_one(run_task, applicant):
    async def rename_and_fail(session, resources):
        await rename_users(session, resources)
        raise ValueError

    with suppress(ValueError):
        await run_task(rename_and_fail)
    await run_task(get_backend_id)
    assert (await applicant.get_json("/me"))["fullName"] == applicant.user.full_name


async def test_each_task_keeps_its_correlation_id(run_task):
    async def get_correlation_id(_session, _resources):
        return correlation_id_variable.get()

    for correlation_id in ("first", "second"):
        correlation_id_variable.set(correlation_id)
        assert await run_task(get_correlation_id) == correlation_id
