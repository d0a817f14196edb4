"""FastAPI dependencies that every router shares."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from maydan.core.resources import Resources


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def get_session(resources: AppResources) -> AsyncIterator[AsyncSession]:
    async with resources.session_factory() as session:
        yield session
        await session.commit()


async def get_client_address(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


# scope="function" commits before the response is sent, so a failed commit is never answered with success.
DatabaseSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
ClientAddress = Annotated[str, Depends(get_client_address)]
