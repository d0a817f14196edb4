"""FastAPI dependencies that every router shares."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from maydan.core.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def get_session(request: Request) -> AsyncIterator[AsyncSession]:
    """A GET request commits each statement on its own. Any other request is one transaction."""
    resources = await get_resources(request)
    options = {"bind": resources.autocommit_engine} if request.method == "GET" else {}
    async with resources.session_factory(**options) as session:
        yield session
        await session.commit()


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


# scope="function" commits before the response is sent, so a failed commit is never answered with success.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
