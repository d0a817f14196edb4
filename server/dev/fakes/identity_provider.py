"""What the fake Google and Apple share: the signing key, ID tokens and single-use authorization codes."""

import secrets
import time
from dataclasses import dataclass, field
from http import HTTPStatus

from fastapi import APIRouter, Request
from fastapi.responses import JSONResponse
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey

from dev.environment import CLIENT_ID
from dev.logins import LOGINS
from maydan.accounts.schemas import ProviderName
from maydan.settings import Settings

TOKEN_LIFETIME_SECONDS = 600
CODE_LIFETIME_SECONDS = 300

router = APIRouter(prefix="/identity/{provider}")
signing_key = RSAKey.generate_key(2048, auto_kid=True)


class OAuthError(Exception):
    """The message is the OAuth error code."""


@dataclass(frozen=True)
class Grant:
    provider: ProviderName
    email: str
    redirect_uri: str
    nonce: str
    code_challenge: str = ""
    issued_at: float = field(default_factory=lambda: time.time())


_grants: dict[str, Grant] = {}


async def handle_oauth_error(_request: Request, error: Exception) -> JSONResponse:
    return JSONResponse({"error": str(error)}, HTTPStatus.BAD_REQUEST)


def require_condition(is_met: bool, error_code: str) -> None:
    if not is_met:
        raise OAuthError(error_code)


def get_issuer(provider: ProviderName) -> str:
    settings = Settings()
    return (settings.apple if provider == "apple" else settings.google).issuers[0]


def get_full_name(email: str) -> str:
    return next((login.full_name for login in LOGINS if login.email == email), "")


def create_id_token(provider: ProviderName, email: str, nonce: str, **claim_overrides: object) -> str:
    now = int(time.time())
    claims: dict[str, object] = {
        "iss": get_issuer(provider),
        "sub": email,
        "aud": CLIENT_ID,
        "iat": now,
        "exp": now + TOKEN_LIFETIME_SECONDS,
        "nonce": nonce,
        "email": email,
    }
    if provider == "apple":
        claims |= {"email_verified": "true"}
    else:
        claims |= {"email_verified": True, "azp": CLIENT_ID, "name": get_full_name(email)}
    return jwt.encode({"alg": "RS256", "kid": signing_key.kid}, claims | claim_overrides, signing_key)


def issue_code(grant: Grant) -> str:
    code = secrets.token_urlsafe()
    _grants[code] = grant
    return code


def consume_code(provider: ProviderName, code: str, redirect_uri: str | None) -> Grant:
    grant = _grants.pop(code, None)
    if grant is None or grant.provider != provider or redirect_uri not in (None, grant.redirect_uri):
        raise OAuthError("invalid_grant")
    require_condition(time.time() - grant.issued_at < CODE_LIFETIME_SECONDS, "invalid_grant")
    return grant


def create_token_response(grant: Grant, **extra_fields: str) -> JSONResponse:
    body = {
        "token_type": "Bearer",
        "access_token": secrets.token_urlsafe(),
        "expires_in": TOKEN_LIFETIME_SECONDS,
        "id_token": create_id_token(grant.provider, grant.email, grant.nonce),
    }
    return JSONResponse(body | extra_fields)


@router.get("/jwks")
async def get_key_set() -> JSONResponse:
    return JSONResponse(KeySet([signing_key]).as_dict(private=False))
