"""Probes for a load balancer or an orchestrator. The app uses liveness to detect an outage."""

import asyncio
from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from maydan.core.dependencies import AppResources
from maydan.core.errors import UpstreamError

READINESS_TIMEOUT_SECONDS = 3

router = APIRouter(prefix="/health", tags=["operations"])


@router.get("/live", status_code=HTTPStatus.NO_CONTENT)
async def check_liveness() -> None:
    """The process responds."""


@router.get("/ready", status_code=HTTPStatus.NO_CONTENT)
async def check_readiness(resources: AppResources) -> None:
    """The database responds. Broker and gateways are not checked: the API serves without them."""
    try:
        async with asyncio.timeout(READINESS_TIMEOUT_SECONDS), resources.session_factory() as session:
            await session.execute(select(1))
    except Exception as error:  # asyncpg, SQLAlchemy and the socket each raise their own types.
        raise UpstreamError("not_ready", f"database check failed with {type(error).__name__}") from error
