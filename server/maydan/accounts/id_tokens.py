"""Verification of OpenID Connect ID tokens."""

from dataclasses import dataclass
from datetime import datetime, timedelta

import httpx2
from authlib.oidc.core import CodeIDToken
from joserfc import jwt
from joserfc.errors import InvalidKeyIdError, JoseError
from joserfc.jwk import KeySet

from maydan.core.clock import get_now
from maydan.core.errors import UnauthorizedError, UpstreamError
from maydan.core.text import normalize_text
from maydan.settings import IdentityProviderSettings

KEY_SET_MAX_AGE = timedelta(hours=1)
KEY_SET_MIN_AGE = timedelta(minutes=1)
CLOCK_LEEWAY_SECONDS = 60

_key_set_cache: dict[str, tuple[KeySet, datetime]] = {}


@dataclass(frozen=True)
class VerifiedIdentity:
    issuer: str
    subject: str
    full_name: str
    verified_email: str | None


async def verify_id_token(
    http_client: httpx2.AsyncClient, provider: IdentityProviderSettings, id_token: str, nonce: str
) -> VerifiedIdentity:
    """Check signature, issuer, audience, expiry and nonce."""
    try:
        token = await _decode_token(http_client, provider.jwks_url, id_token)
        claims = CodeIDToken(
            token.claims,
            token.header,
            options={"iss": {"values": provider.issuers}, "aud": {"values": provider.client_ids}},
            params={"nonce": nonce},
        )
        claims.validate(leeway=CLOCK_LEEWAY_SECONDS)
    except (JoseError, ValueError) as error:
        raise UnauthorizedError("invalid_id_token", f"idToken is invalid: {type(error).__name__}") from error
    # Apple sends email_verified as a boolean or as a string.
    is_email_verified = claims.get("email_verified") in (True, "true")
    return VerifiedIdentity(
        # Google spells its issuer in two ways; the first configured spelling identifies the account.
        issuer=provider.issuers[0],
        subject=claims["sub"],
        full_name=normalize_text(claims.get("name", "")),
        verified_email=claims.get("email") if is_email_verified else None,
    )


async def _decode_token(http_client: httpx2.AsyncClient, jwks_url: str, id_token: str) -> jwt.Token:
    try:
        return jwt.decode(id_token, await _get_key_set(http_client, jwks_url, KEY_SET_MAX_AGE), ["RS256"])
    except InvalidKeyIdError:
        # The provider may have rotated its keys since they were cached.
        return jwt.decode(id_token, await _get_key_set(http_client, jwks_url, KEY_SET_MIN_AGE), ["RS256"])


async def _get_key_set(http_client: httpx2.AsyncClient, jwks_url: str, max_age: timedelta) -> KeySet:
    cache_entry = _key_set_cache.get(jwks_url)
    if cache_entry is None or get_now() - cache_entry[1] > max_age:
        try:
            response = (await http_client.get(jwks_url)).raise_for_status()
            key_set = KeySet.import_key_set(response.json())
        except (httpx2.HTTPError, JoseError, KeyError, TypeError, ValueError) as error:
            raise UpstreamError(
                "provider_unavailable", f"reading jwks_url={jwks_url} failed with {type(error).__name__}"
            ) from error
        cache_entry = _key_set_cache[jwks_url] = (key_set, get_now())
    return cache_entry[0]
