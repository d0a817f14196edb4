"""Sign in with Apple for a public PKCE client. Apple requires an https callback and a client secret."""

import logging
import secrets
from datetime import timedelta
from typing import Annotated, Literal
from urllib.parse import quote, urlencode

from authlib.oauth2.rfc7636 import create_s256_code_challenge
from pydantic import BaseModel, Field, ValidationError
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts import apple_client
from maydan.accounts.id_tokens import verify_id_token
from maydan.accounts.models import AppleAccount, AppleAuthorization, Identity, User
from maydan.accounts.schemas import Token
from maydan.accounts.sessions import hash_token
from maydan.core.clock import get_now
from maydan.core.errors import ApiError, FieldErrorCode, InvalidFieldsError, UnauthorizedError
from maydan.core.resources import Resources
from maydan.core.schemas import NormalizedText, Schema
from maydan.settings import Settings

logger = logging.getLogger(__name__)

CALLBACK_PATH = "/auth/apple/callback"
AUTHORIZATION_LIFETIME = timedelta(minutes=15)
CODE_LIFETIME = timedelta(minutes=5)

PrintableText = Annotated[str, Field(pattern=r"^[ -~]+$", max_length=1024)]


class AuthorizationRequest(BaseModel):
    response_type: Literal["code"]
    client_id: PrintableText
    redirect_uri: PrintableText
    state: PrintableText
    nonce: Token
    code_challenge: str = Field(pattern=r"^[A-Za-z0-9_-]{43}$")
    code_challenge_method: Literal["S256"]


class AppleCallback(BaseModel):
    state: Token
    code: Token | None = None
    id_token: Token | None = None
    user: str = ""
    error: str | None = None


class AppleTokenRequest(BaseModel):
    grant_type: Literal["authorization_code"]
    client_id: PrintableText
    redirect_uri: PrintableText
    code: Token
    code_verifier: str = Field(pattern=r"^[A-Za-z0-9._~-]{43,128}$")


class _AppleName(Schema):
    first_name: NormalizedText = Field("", max_length=59)
    last_name: NormalizedText = Field("", max_length=60)


class _AppleUser(Schema):
    name: _AppleName


async def start_authorization(
    session: AsyncSession, settings: Settings, request: AuthorizationRequest
) -> str:
    """Store the app's request and return the URL of Apple's sign-in page."""
    if request.client_id != settings.apple.services_id:
        raise InvalidFieldsError({"client_id": FieldErrorCode.INVALID})
    if request.redirect_uri not in settings.apple.app_redirect_urls:
        raise InvalidFieldsError({"redirect_uri": FieldErrorCode.INVALID})
    authorization = AppleAuthorization(
        relay_state=secrets.token_urlsafe(32),
        app_state=request.state,
        redirect_uri=request.redirect_uri,
        nonce=request.nonce,
        code_challenge=request.code_challenge,
        expires_at=get_now() + AUTHORIZATION_LIFETIME,
    )
    session.add(authorization)
    return _add_query(
        f"{settings.apple.auth_url}/authorize",
        client_id=settings.apple.services_id,
        redirect_uri=settings.public_url + CALLBACK_PATH,
        response_type="code id_token",
        response_mode="form_post",
        scope="name email",
        state=authorization.relay_state,
        nonce=request.nonce,
    )


async def complete_authorization(session: AsyncSession, resources: Resources, callback: AppleCallback) -> str:
    """Return the app's redirect URL, with a single-use code or an OAuth error."""
    authorization = await session.get(AppleAuthorization, callback.state, with_for_update=True)
    if authorization is None or authorization.code_hash is not None:
        raise UnauthorizedError("invalid_state", "state is unknown or used")
    try:
        result = {"code": await _issue_code(session, resources, authorization, callback)}
    except ApiError as error:
        logger.info("Apple authorization failed with code=%s", error.code)
        is_cancelled = callback.error == "user_cancelled_authorize"
        result = {"error": "access_denied" if is_cancelled else "server_error"}
        await session.delete(authorization)
    return _add_query(authorization.redirect_uri, state=authorization.app_state, **result)


async def redeem_code(
    session: AsyncSession, resources: Resources, request: AppleTokenRequest
) -> apple_client.AppleTokens:
    """Verify PKCE and exchange Apple's code. The refresh token stays on the server."""
    authorization = await session.scalar(
        delete(AppleAuthorization)
        .where(AppleAuthorization.code_hash == hash_token(request.code))
        .returning(AppleAuthorization)
    )
    # A failed attempt consumes the code too.
    await session.commit()
    if (
        authorization is None
        or authorization.apple_code is None
        or authorization.expires_at <= get_now()
        or request.client_id != resources.settings.apple.services_id
        or request.redirect_uri != authorization.redirect_uri
        or create_s256_code_challenge(request.code_verifier) != authorization.code_challenge
    ):
        raise UnauthorizedError("invalid_grant", "code is unknown, used, expired or issued to another client")
    callback_url = resources.settings.public_url + CALLBACK_PATH
    grant = await apple_client.exchange_code(resources, authorization.apple_code, callback_url)
    await _store_account(session, resources, authorization, grant.id_token, refresh_token=grant.refresh_token)
    return apple_client.AppleTokens.model_validate(grant.model_dump())


async def revoke_apple_accounts(session: AsyncSession, resources: Resources, user: User) -> None:
    """Revoke the refresh tokens of `user` at Apple, and delete what the relay stored."""
    accounts = await session.scalars(
        select(AppleAccount)
        .join(Identity, Identity.subject == AppleAccount.subject)
        .where(Identity.user_id == user.id, Identity.issuer == resources.settings.apple.issuers[0])
    )
    for account in accounts.all():
        if account.refresh_token is not None:
            await apple_client.revoke_token(resources, account.refresh_token)
        await session.delete(account)


async def _issue_code(
    session: AsyncSession, resources: Resources, authorization: AppleAuthorization, callback: AppleCallback
) -> str:
    if callback.code is None or callback.id_token is None:
        raise UnauthorizedError("authorization_denied", "callback has no code or no id_token")
    # Apple sends the name at the first authorization only, so it must outlive an interrupted sign-in.
    if full_name := _parse_full_name(callback.user):
        await _store_account(session, resources, authorization, callback.id_token, full_name=full_name)
    if authorization.expires_at <= get_now():
        raise UnauthorizedError("authorization_expired", f"authorization exceeded {AUTHORIZATION_LIFETIME}")
    code = secrets.token_urlsafe(32)
    authorization.code_hash = hash_token(code)
    authorization.apple_code = callback.code
    authorization.expires_at = get_now() + CODE_LIFETIME
    return code


async def _store_account(
    session: AsyncSession,
    resources: Resources,
    authorization: AppleAuthorization,
    id_token: str,
    **columns: str,
) -> None:
    settings = resources.settings.apple
    identity = await verify_id_token(resources.http_client, settings, id_token, authorization.nonce)
    await session.execute(
        insert(AppleAccount)
        .values(subject=identity.subject, **columns)
        .on_conflict_do_update(index_elements=[AppleAccount.subject], set_=columns)
    )


def _parse_full_name(user_json: str) -> str:
    try:
        name = _AppleUser.model_validate_json(user_json).name
    except ValidationError:
        return ""
    return f"{name.first_name} {name.last_name}".strip()


def _add_query(url: str, **parameters: str) -> str:
    # Apple requires %20, not +, between scopes.
    return f"{url}?{urlencode(parameters, quote_via=quote)}"
