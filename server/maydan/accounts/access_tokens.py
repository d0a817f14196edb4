"""Short-lived JWTs that name an auth session."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr

from maydan.accounts.models import AuthSession
from maydan.core.clock import get_now
from maydan.core.errors import UnauthorizedError
from maydan.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    auth_session_id: UUID
    expires_at: datetime


def create_access_token(settings: Settings, auth_session: AuthSession) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "exp": get_now() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_signing_key(settings.secret_key), _ALGORITHM)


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


def _load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), _ALGORITHM)
