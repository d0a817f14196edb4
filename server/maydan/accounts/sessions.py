"""Access tokens and rotating refresh tokens."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import AuthSession, RefreshToken, User
from maydan.accounts.schemas import TokenPair
from maydan.core.changes import ChangeKind, publish_change
from maydan.core.clock import get_now
from maydan.core.errors import UnauthorizedError
from maydan.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
SESSION_IDLE_LIFETIME = timedelta(days=30)
REFRESH_RETRY_WINDOW = timedelta(seconds=60)
_ALGORITHM = "HS256"
_SELECT_SESSION_USER = select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))


@dataclass(frozen=True)
class AccessClaims:
    auth_session_id: UUID
    expires_at: datetime


async def create_auth_session(session: AsyncSession, settings: Settings, user: User) -> TokenPair:
    auth_session = AuthSession(user_id=user.id, expires_at=get_now() + SESSION_IDLE_LIFETIME)
    session.add(auth_session)
    await session.flush()
    return _issue_tokens(session, settings, auth_session)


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
    return _issue_tokens(session, settings, auth_session)


async def revoke_auth_session(session: AsyncSession, auth_session_id: UUID) -> None:
    user_id = await session.scalar(
        delete(AuthSession).where(AuthSession.id == auth_session_id).returning(AuthSession.user_id)
    )
    await publish_change(session, ChangeKind.ACCESS, auth_session_id, user_id)


def decode_access_token(settings: Settings, access_token: str) -> AccessClaims:
    claims = _verify_access_token(settings.secret_key, access_token)
    if claims.expires_at <= get_now():
        raise UnauthorizedError("session_expired", "access token is expired")
    return claims


@lru_cache(maxsize=4096)
def _verify_access_token(secret_key: SecretStr, access_token: str) -> AccessClaims:
    """Only valid tokens are cached. The caller checks the expiry again, and the session in the database."""
    try:
        claims = jwt.decode(
            access_token, _load_signing_key(secret_key), [_ALGORITHM], {"require": ["exp", "sid"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("session_expired", "access token is invalid or expired") from error
    return AccessClaims(UUID(claims["sid"]), datetime.fromtimestamp(claims["exp"], UTC))


async def get_session_user(session: AsyncSession, auth_session_id: UUID) -> User:
    user = await session.scalar(_SELECT_SESSION_USER, {"auth_session_id": auth_session_id})
    if user is None:
        raise UnauthorizedError("session_expired", f"auth_session_id={auth_session_id} is revoked")
    return user


def _issue_tokens(session: AsyncSession, settings: Settings, auth_session: AuthSession) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    session.add(RefreshToken(token_hash=hash_token(refresh_token), auth_session_id=auth_session.id))
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    access_token = jwt.encode(claims, _load_signing_key(settings.secret_key), _ALGORITHM)
    return TokenPair(access_token=access_token, refresh_token=refresh_token)


def hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), _ALGORITHM)
