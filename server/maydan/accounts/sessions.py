"""Auth sessions and their rotating refresh tokens."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.access_tokens import create_access_token
from maydan.accounts.models import AuthSession, RefreshToken, User
from maydan.accounts.schemas import TokenPair
from maydan.core.changes import ChangeKind, publish_change
from maydan.core.clock import get_now
from maydan.core.errors import UnauthorizedError
from maydan.core.signatures import create_signature
from maydan.settings import Settings

SESSION_IDLE_LIFETIME = timedelta(days=30)
REFRESH_RETRY_WINDOW = timedelta(seconds=60)
_SELECT_SESSION_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))


async def create_auth_session(session: AsyncSession, settings: Settings, user: User) -> TokenPair:
    auth_session = AuthSession(user_id=user.id, expires_at=get_now() + SESSION_IDLE_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return await _issue_tokens(session, settings, auth_session, secrets.token_urlsafe(32))


async def rotate_refresh_token(session: AsyncSession, settings: Settings, refresh_token: str) -> TokenPair:
    """Issue new tokens. Reuse after `REFRESH_RETRY_WINDOW` indicates theft and revokes the session."""
    now = get_now()
    token_hash = hash_token(refresh_token)
    auth_session = await session.scalar(
        select(AuthSession)
        .join(RefreshToken)
        .where(RefreshToken.token_hash == token_hash, AuthSession.expires_at > now)
        .with_for_update(of=AuthSession)
    )
    if auth_session is None:
        raise UnauthorizedError("session_expired", "refreshToken is unknown, revoked or expired")
    stored_token = await session.get_one(RefreshToken, token_hash)
    stored_token.used_at = stored_token.used_at or now
    if now - stored_token.used_at > REFRESH_RETRY_WINDOW:
        await revoke_auth_session(session, auth_session.id)
        await session.commit()
        raise UnauthorizedError("session_expired", "refreshToken was reused; the session is revoked")
    auth_session.expires_at = now + SESSION_IDLE_LIFETIME
    # The successor is derived, not random, so a retry receives the same one and the chain never forks.
    next_token = create_signature(settings.secret_key, f"refresh_token:{refresh_token}".encode())
    return await _issue_tokens(session, settings, auth_session, next_token)


async def revoke_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    user_id = await session.scalar(
        delete(AuthSession).where(AuthSession.id == auth_session_id).returning(AuthSession.user_id)
    )
    await publish_change(session, ChangeKind.ACCESS, auth_session_id, user_id)


async def get_session_user(session: AsyncSession, auth_session_id: UUID) -> User:
    user = await session.scalar(_SELECT_SESSION_USER, {"auth_session_id": auth_session_id})
    if user is None:
        raise UnauthorizedError("session_expired", f"auth_session_id={auth_session_id} is revoked")
    return user


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


async def _issue_tokens(
    session: AsyncSession, settings: Settings, auth_session: AuthSession, refresh_token: str
) -> TokenPair:
    await session.execute(
        insert(RefreshToken)
        .values(token_hash=hash_token(refresh_token), auth_session_id=auth_session.id)
        .on_conflict_do_nothing()
    )
    return TokenPair(access_token=create_access_token(settings, auth_session), refresh_token=refresh_token)
