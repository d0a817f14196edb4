"""Authentication and role checks. Role and department are read from the database on each request."""

from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from maydan.accounts.access_tokens import decode_access_token
from maydan.accounts.models import Role, User
from maydan.accounts.sessions import get_session_user
from maydan.core.dependencies import DatabaseSession, get_resources
from maydan.core.errors import ForbiddenError, UnauthorizedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_auth_session_id(request: Request, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise UnauthorizedError("session_expired", "Authorization header with a bearer token is required")
    settings = (await get_resources(request)).settings
    return decode_access_token(settings, credentials.credentials).auth_session_id


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


async def get_current_user(
    request: Request, session: DatabaseSession, credentials: BearerCredentials
) -> User:
    # FastAPI resolves each nested dependency anew for each request, so this one makes a direct call.
    return await get_session_user(session, await get_auth_session_id(request, credentials))


CurrentUser = Annotated[User, Depends(get_current_user)]


def require_role(role: Role) -> Callable[[User], Awaitable[User]]:
    async def get_user_with_role(user: CurrentUser) -> User:
        if user.role is not role:
            raise ForbiddenError("forbidden", f"role={role} is required; the user has role={user.role}")
        return user

    return get_user_with_role


CurrentApplicant = Annotated[User, Depends(require_role(Role.APPLICANT))]
CurrentReviewer = Annotated[User, Depends(require_role(Role.REVIEWER))]
