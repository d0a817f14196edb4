"""Makes HTTP requests overlap deterministically."""

import asyncio

from sqlalchemy import text

_COUNT_BLOCKED_BACKENDS = text(
    "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def send_concurrently(resources, table_name, *requests):
    """Return the responses of `requests`, which all run until they wait for a lock before any finishes.

    The table lock allows plain reads, so code that reads `table_name` without a row lock acts on stale data.
    """
    tasks = []
    async with resources.session_factory.begin() as session, asyncio.timeout(30):
        await session.execute(text(f"LOCK TABLE {table_name} IN EXCLUSIVE MODE"))
        for request in requests:
            tasks.append(asyncio.ensure_future(request))
            while await session.scalar(_COUNT_BLOCKED_BACKENDS) < len(tasks):
                assert not tasks[-1].done(), f"request finished without a lock: {tasks[-1].result().text}"
                await session.execute(text("SELECT pg_stat_clear_snapshot()"))
    return await asyncio.gather(*tasks)


def get_status_codes(responses):
    return sorted(response.status_code for response in responses)
