"""Rate limits, as route dependencies. Signed-in reads other than PDFs have none, so they never write."""

from collections.abc import Awaitable, Callable
from datetime import timedelta

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.dependencies import CurrentUser
from maydan.accounts.models import User
from maydan.core.dependencies import ClientAddress, DatabaseSession
from maydan.core.rate_limit import RateLimit, enforce_rate_limit

# One phone saves a draft 40 times a minute while its user types, and polls a payment 20 times.
WRITE_LIMIT = RateLimit("writes_per_account", 600, timedelta(minutes=1))
UPLOAD_LIMIT = RateLimit("uploads_per_account", 120, timedelta(minutes=1))
PDF_LIMIT = RateLimit("pdfs_per_account", 120, timedelta(minutes=1))
# Carrier-grade NAT shares one address among many users.
SIGN_IN_LIMIT = RateLimit("sign_in_per_address", 3000, timedelta(minutes=10))
REFRESH_LIMIT = RateLimit("refresh_per_address", 3000, timedelta(minutes=1))


async def _count_request(session: AsyncSession, rate_limit: RateLimit, subject: object) -> None:
    await enforce_rate_limit(session, rate_limit, subject)
    # A request that fails later still counts, and does not hold the counter's row lock.
    await session.commit()


def _limit_account(rate_limit: RateLimit) -> Callable[[AsyncSession, User], Awaitable[None]]:
    async def count_account_request(session: DatabaseSession, user: CurrentUser) -> None:
        await _count_request(session, rate_limit, user.id)

    return count_account_request


def _limit_address(rate_limit: RateLimit) -> Callable[[AsyncSession, str], Awaitable[None]]:
    async def count_address_request(session: DatabaseSession, client_address: ClientAddress) -> None:
        await _count_request(session, rate_limit, client_address)

    return count_address_request


LIMIT_SIGN_INS = Depends(_limit_address(SIGN_IN_LIMIT))
LIMIT_REFRESHES = Depends(_limit_address(REFRESH_LIMIT))
LIMIT_WRITES = Depends(_limit_account(WRITE_LIMIT))
LIMIT_UPLOADS = Depends(_limit_account(UPLOAD_LIMIT))
LIMIT_PDFS = Depends(_limit_account(PDF_LIMIT))
