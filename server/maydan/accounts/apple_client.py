"""Client for Apple's token and revocation endpoints."""

from datetime import timedelta

import httpx2
from joserfc import jwt
from joserfc.jwk import ECKey
from pydantic import BaseModel, ValidationError

from maydan.core.clock import get_now
from maydan.core.errors import UnauthorizedError, UpstreamError
from maydan.core.resources import Resources
from maydan.settings import AppleSettings

CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


class AppleTokens(BaseModel):
    """The OAuth token response, so its names are snake_case."""

    access_token: str
    token_type: str
    expires_in: int
    id_token: str


class AppleGrant(AppleTokens):
    refresh_token: str


async def exchange_code(resources: Resources, code: str, redirect_uri: str) -> AppleGrant:
    response = await _post_form(
        resources, "token", {"grant_type": "authorization_code", "code": code, "redirect_uri": redirect_uri}
    )
    if response.is_client_error and "invalid_grant" in response.text:
        raise UnauthorizedError("invalid_grant", "Apple refused the authorization code")
    _require_success(response)
    try:
        return AppleGrant.model_validate_json(response.content)
    except ValidationError:
        raise UpstreamError("provider_unavailable", "Apple's token response is malformed") from None


async def revoke_token(resources: Resources, refresh_token: str) -> None:
    form = {"token": refresh_token, "token_type_hint": "refresh_token"}
    _require_success(await _post_form(resources, "revoke", form))


def create_client_secret(settings: AppleSettings) -> str:
    now = get_now()
    claims = {
        "iss": settings.team_id,
        "sub": settings.services_id,
        "aud": settings.issuers[0],
        "iat": now,
        "exp": now + CLIENT_SECRET_LIFETIME,
    }
    key = ECKey.import_key(settings.private_key.get_secret_value())
    return jwt.encode({"alg": "ES256", "kid": settings.key_id}, claims, key)


async def _post_form(resources: Resources, endpoint: str, form: dict[str, str]) -> httpx2.Response:
    settings = resources.settings.apple
    credentials = {"client_id": settings.services_id, "client_secret": create_client_secret(settings)}
    try:
        return await resources.http_client.post(f"{settings.auth_url}/{endpoint}", data=form | credentials)
    except httpx2.TransportError as error:
        raise UpstreamError(
            "provider_unavailable", f"POST {endpoint} to Apple failed with {type(error).__name__}"
        ) from error


def _require_success(response: httpx2.Response) -> None:
    if not response.is_success:
        raise UpstreamError("provider_unavailable", f"Apple responded with status={response.status_code}")
