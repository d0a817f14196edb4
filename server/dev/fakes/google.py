"""Google's authorization code flow for installed apps: PKCE, no secret, registered redirect URIs only."""

import re
from http import HTTPStatus
from typing import Annotated, Literal

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from fastapi import APIRouter, Form, Query
from fastapi.responses import HTMLResponse, JSONResponse, RedirectResponse
from pydantic import BaseModel

from dev.environment import CLIENT_ID
from dev.fakes.identity_provider import (
    Grant,
    consume_code,
    create_token_response,
    issue_code,
    require_condition,
)
from dev.fakes.pages import render_page
from dev.logins import LOGINS

REDIRECT_URI_PATTERN = re.compile(r"qa\.maydan\.app:/oauth2redirect|http://localhost:[0-9]+/redirect\.html")

router = APIRouter(prefix="/identity/google")


class LoginRequest(BaseModel):
    redirect_uri: str
    state: str
    nonce: str
    code_challenge: str


class AuthorizationRequest(LoginRequest):
    client_id: str
    response_type: Literal["code"]
    scope: str
    code_challenge_method: Literal["S256"]


class TokenRequest(BaseModel):
    """A script may omit the first three fields. The app's sign-in library sends them all."""

    grant_type: Literal["authorization_code"] = "authorization_code"
    client_id: str = CLIENT_ID
    redirect_uri: str | None = None
    code: str
    code_verifier: str


@router.get("/authorize")
async def get_login_page(request: Annotated[AuthorizationRequest, Query()]) -> HTMLResponse:
    require_condition(request.client_id == CLIENT_ID, "invalid_client")
    require_condition("openid" in request.scope.split(), "invalid_scope")
    _require_registered_redirect(request)
    return render_page("login.html", provider="google", logins=LOGINS)


@router.post("/authorize")
async def grant_code(
    request: Annotated[LoginRequest, Query()], email: Annotated[str, Form()] = ""
) -> RedirectResponse:
    """Submit the login page. A form without `email` cancels."""
    _require_registered_redirect(request)
    grant = Grant("google", email, request.redirect_uri, request.nonce, request.code_challenge)
    result = {"code": issue_code(grant)} if email else {"error": "access_denied"}
    location = add_params_to_uri(request.redirect_uri, result | {"state": request.state})
    return RedirectResponse(location, HTTPStatus.SEE_OTHER)


@router.post("/token")
async def exchange_code(request: Annotated[TokenRequest, Form()]) -> JSONResponse:
    require_condition(request.client_id == CLIENT_ID, "invalid_client")
    grant = consume_code("google", request.code, request.redirect_uri)
    code_challenge = create_s256_code_challenge(request.code_verifier)
    require_condition(code_challenge == grant.code_challenge, "invalid_grant")
    return create_token_response(grant)


def _require_registered_redirect(request: LoginRequest) -> None:
    require_condition(bool(REDIRECT_URI_PATTERN.fullmatch(request.redirect_uri)), "redirect_uri_mismatch")
