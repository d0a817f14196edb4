"""Sign in with Apple: a registered callback, form_post, an ES256 client secret, the name sent once."""

import json
import secrets
import time
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Form, Query
from fastapi.responses import HTMLResponse, JSONResponse
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import ECKey
from pydantic import BaseModel

from dev.environment import APPLE_KEY_ID, APPLE_PRIVATE_KEY, APPLE_TEAM_ID, CLIENT_ID
from dev.fakes import identity_provider as provider
from dev.fakes.identity_provider import require_condition
from dev.fakes.pages import render_page
from dev.logins import LOGINS
from maydan.accounts.apple_relay import CALLBACK_PATH
from maydan.settings import Settings

MAX_CLIENT_SECRET_LIFETIME_SECONDS = 15_777_000

router = APIRouter(prefix="/identity/apple")

# The users who have authorized the app and not revoked it, with their refresh tokens.
authorized_users: dict[str, list[str]] = {}


class AuthorizationRequest(BaseModel):
    client_id: str
    redirect_uri: str
    response_type: Literal["code", "code id_token"]
    response_mode: Literal["form_post"]
    scope: str = ""
    state: str
    nonce: str


async def validate_request(request: Annotated[AuthorizationRequest, Query()]) -> AuthorizationRequest:
    require_condition(request.client_id == CLIENT_ID, "invalid_client")
    require_condition(request.redirect_uri == Settings().public_url + CALLBACK_PATH, "invalid_request")
    require_condition(set(request.scope.split()) <= {"name", "email"}, "invalid_scope")
    return request


async def authenticate_client(
    client_id: Annotated[str, Form()], client_secret: Annotated[str, Form()]
) -> None:
    try:
        token = jwt.decode(client_secret, ECKey.import_key(APPLE_PRIVATE_KEY), ["ES256"])
    except (JoseError, ValueError) as error:
        raise provider.OAuthError("invalid_client") from error
    actual = (client_id, token.header.get("kid"), *map(token.claims.get, ("iss", "sub", "aud")))
    expected = (CLIENT_ID, APPLE_KEY_ID, APPLE_TEAM_ID, CLIENT_ID, provider.get_issuer("apple"))
    remaining_seconds = token.claims.get("exp", 0) - time.time()
    require_condition(actual == expected and "iat" in token.claims, "invalid_client")
    require_condition(0 < remaining_seconds <= MAX_CLIENT_SECRET_LIFETIME_SECONDS, "invalid_client")


@router.get("/authorize", dependencies=[Depends(validate_request)])
async def get_login_page() -> HTMLResponse:
    return render_page("login.html", provider="apple", logins=LOGINS)


@router.post("/authorize")
async def grant_code(
    request: Annotated[AuthorizationRequest, Depends(validate_request)], email: Annotated[str, Form()] = ""
) -> HTMLResponse:
    """Submit the login page. A form without `email` cancels."""
    result = _authorize_user(request, email) if email else {"error": "user_cancelled_authorize"}
    return render_page("form_post.html", url=request.redirect_uri, fields=result | {"state": request.state})


@router.post("/token", dependencies=[Depends(authenticate_client)])
async def exchange_code(
    grant_type: Annotated[str, Form()], code: Annotated[str, Form()], redirect_uri: Annotated[str, Form()]
) -> JSONResponse:
    require_condition(grant_type == "authorization_code", "unsupported_grant_type")
    grant = provider.consume_code("apple", code, redirect_uri)
    refresh_token = secrets.token_urlsafe()
    authorized_users.setdefault(grant.email, []).append(refresh_token)
    return provider.create_token_response(grant, refresh_token=refresh_token)


@router.post("/revoke", dependencies=[Depends(authenticate_client)])
async def revoke_token(token: Annotated[str, Form()]) -> None:
    """Like Apple, answer 200 for a token that is unknown or already revoked."""
    for email in [email for email, tokens in authorized_users.items() if token in tokens]:
        del authorized_users[email]


def _authorize_user(request: AuthorizationRequest, email: str) -> dict[str, str]:
    fields = {
        "code": provider.issue_code(provider.Grant("apple", email, request.redirect_uri, request.nonce))
    }
    if "id_token" in request.response_type:
        fields["id_token"] = provider.create_id_token("apple", email, request.nonce)
    if email not in authorized_users and "name" in request.scope.split():
        first_name, _, last_name = provider.get_full_name(email).partition(" ")
        fields["user"] = json.dumps(
            {"name": {"firstName": first_name, "lastName": last_name}, "email": email}
        )
    authorized_users.setdefault(email, [])
    return fields
