"""Per-account rate limits, as route dependencies. Reads other than PDFs have none, so they never write."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.dependencies import CurrentUser
from maydan.accounts.models import User
from maydan.core.dependencies import DatabaseSession
from maydan.core.rate_limit import RateLimit, enforce_rate_limit

# One phone saves a draft 40 times a minute while its user types, and polls a payment 20 times.
WRITE_LIMIT = RateLimit("writes_per_account", 600, timedelta(minutes=1))
UPLOAD_LIMIT = RateLimit("uploads_per_account", 120, timedelta(minutes=1))
PDF_LIMIT = RateLimit("pdfs_per_account", 120, timedelta(minutes=1))


def _limit_account(rate_limit: RateLimit) -> Callable[[AsyncSession, User], Awaitable[None]]:
    async def count_request(session: DatabaseSession, user: CurrentUser) -> None:
        await enforce_rate_limit(session, rate_limit, user.id)
        # A request that fails later still counts, and does not hold the counter's row lock.
        await session.commit()

    return count_request


LIMIT_WRITES = Depends(_limit_account(WRITE_LIMIT))
LIMIT_UPLOADS = Depends(_limit_account(UPLOAD_LIMIT))
LIMIT_PDFS = Depends(_limit_account(PDF_LIMIT))
