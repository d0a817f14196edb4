"""The OAuth endpoints that the app's sign-in library uses in place of Apple's."""

from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Form, Query, Response
from fastapi.responses import JSONResponse, RedirectResponse

from maydan.accounts import apple_relay
from maydan.accounts.apple_client import AppleTokens
from maydan.accounts.rate_limits import LIMIT_SIGN_INS
from maydan.core.dependencies import AppResources, DatabaseSession
from maydan.core.errors import UnauthorizedError

router = APIRouter(tags=["accounts"])


@router.get(
    "/auth/apple/authorize",
    response_class=RedirectResponse,
    status_code=HTTPStatus.FOUND,
    dependencies=[LIMIT_SIGN_INS],
)
async def authorize_with_apple(
    session: DatabaseSession,
    resources: AppResources,
    request: Annotated[apple_relay.AuthorizationRequest, Query()],
) -> str:
    return await apple_relay.start_authorization(session, resources.settings, request)


@router.post(apple_relay.CALLBACK_PATH, response_class=RedirectResponse, status_code=HTTPStatus.SEE_OTHER)
async def receive_apple_callback(
    session: DatabaseSession, resources: AppResources, callback: Annotated[apple_relay.AppleCallback, Form()]
) -> str:
    return await apple_relay.complete_authorization(session, resources, callback)


@router.post(
    "/auth/apple/token",
    response_model=AppleTokens,
    responses={400: {"description": "An OAuth error, which the sign-in library requires: invalid_grant"}},
)
async def redeem_apple_code(
    session: DatabaseSession,
    resources: AppResources,
    request: Annotated[apple_relay.AppleTokenRequest, Form()],
) -> Response:
    try:
        tokens = await apple_relay.redeem_code(session, resources, request)
    except UnauthorizedError as error:
        body = {"error": "invalid_grant", "error_description": str(error)}
        return JSONResponse(body, HTTPStatus.BAD_REQUEST)
    return JSONResponse(tokens.model_dump(), headers={"Cache-Control": "no-store"})
