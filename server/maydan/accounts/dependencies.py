"""Authentication and role checks. Role and department are read from the database on each request."""

from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from maydan.accounts.models import Role, User
from maydan.accounts.sessions import decode_access_token, get_session_user
from maydan.core.dependencies import AppResources, DatabaseSession
from maydan.core.errors import ForbiddenError, UnauthorizedError

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_auth_session_id(resources: AppResources, credentials: BearerCredentials) -> UUID:
    if credentials is None:
        raise UnauthorizedError("session_expired", "Authorization header with a bearer token is required")
    return decode_access_token(resources.settings, credentials.credentials).auth_session_id


AuthSessionId = Annotated[UUID, Depends(get_auth_session_id)]


async def get_current_user(session: DatabaseSession, auth_session_id: AuthSessionId) -> User:
    return await get_session_user(session, auth_session_id)


CurrentUser = Annotated[User, Depends(get_current_user)]


def require_role(role: Role) -> Callable[[User], Awaitable[User]]:
    async def get_user_with_role(user: CurrentUser) -> User:
        if user.role is not role:
            raise ForbiddenError("forbidden", f"role={role} is required; the user has role={user.role}")
        return user

    return get_user_with_role


CurrentApplicant = Annotated[User, Depends(require_role(Role.APPLICANT))]
CurrentReviewer = Annotated[User, Depends(require_role(Role.REVIEWER))]
