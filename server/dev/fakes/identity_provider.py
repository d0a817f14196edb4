"""An OpenID Connect provider (authorization code flow with PKCE) that signs in any e-mail address."""

import secrets
import time
from http import HTTPStatus
from typing import Annotated

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Form, Query
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey
from pydantic import BaseModel

from dev.environment import CLIENT_ID
from dev.fakes.pages import render_page
from dev.logins import LOGINS
from maydan.accounts.schemas import ProviderName
from maydan.settings import Settings

TOKEN_LIFETIME_SECONDS = 600

router = APIRouter(prefix="/identity/{provider}")
signing_key = RSAKey.generate_key(2048, auto_kid=True)


class AuthorizationRequest(BaseModel):
    redirect_uri: str
    state: str
    nonce: str
    code_challenge: str


_grants: dict[str, tuple[AuthorizationRequest, str]] = {}


def get_issuer(provider: ProviderName) -> str:
    settings = Settings()
    return (settings.apple if provider == "apple" else settings.google).issuers[0]


def create_id_token(provider: ProviderName, email: str, nonce: str, **claim_overrides: object) -> str:
    now = int(time.time())
    claims = {
        "iss": get_issuer(provider),
        "sub": email,
        "aud": CLIENT_ID,
        "iat": now,
        "exp": now + TOKEN_LIFETIME_SECONDS,
        "nonce": nonce,
        "email": email,
        "email_verified": True,
        "name": next((login.full_name for login in LOGINS if login.email == email), ""),
    }
    return jwt.encode({"alg": "RS256", "kid": signing_key.kid}, claims | claim_overrides, signing_key)


@router.get("/jwks")
async def get_key_set() -> JSONResponse:
    return JSONResponse(KeySet([signing_key]).as_dict(private=False))


@router.get("/authorize")
async def get_login_page(provider: ProviderName) -> HTMLResponse:
    return render_page("login.html", provider=provider, logins=LOGINS)


@router.post("/authorize")
async def grant_code(
    request: Annotated[AuthorizationRequest, Query()], email: Annotated[str, Form()]
) -> RedirectResponse:
    code = secrets.token_urlsafe()
    _grants[code] = (request, email)
    location = add_params_to_uri(request.redirect_uri, {"code": code, "state": request.state})
    return RedirectResponse(location, HTTPStatus.SEE_OTHER)


@router.post("/token")
async def exchange_code(
    provider: ProviderName, code: Annotated[str, Form()], code_verifier: Annotated[str, Form()]
) -> JSONResponse:
    grant = _grants.pop(code, None)
    if grant is None or create_s256_code_challenge(code_verifier) != grant[0].code_challenge:
        return JSONResponse({"error": "invalid_grant"}, HTTPStatus.BAD_REQUEST)
    request, email = grant
    return JSONResponse(
        {
            "token_type": "Bearer",
            "access_token": secrets.token_urlsafe(),
            "expires_in": TOKEN_LIFETIME_SECONDS,
            "id_token": create_id_token(provider, email, request.nonce),
        }
    )
