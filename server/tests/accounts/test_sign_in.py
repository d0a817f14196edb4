import pytest
from joserfc.jwk import RSAKey

from dev.fakes import identity_provider
from tests.accounts.support import create_sign_in_request, sign_in_user
from tests.support import get_error


async def test_first_sign_in_creates_an_applicant_without_a_profile(visitor):
    user = (await sign_in_user(visitor)).json()["user"]
    assert (user["role"], user["profileComplete"]) == ("applicant", False)


async def test_second_sign_in_finds_the_same_account(visitor):
    user_ids = {(await sign_in_user(visitor)).json()["user"]["id"] for _ in range(2)}
    assert len(user_ids) == 1


@pytest.mark.parametrize(
    "claims", [{"iss": "https://other.example"}, {"aud": "other-client"}, {"exp": 1}], ids=str
)
async def test_id_token_with_a_wrong_claim_is_refused(visitor, claims):
    assert get_error(await sign_in_user(visitor, **claims)) == (401, "invalid_id_token")


async def test_id_token_for_another_nonce_is_refused(visitor):
    request = await create_sign_in_request(visitor)
    request["nonce"] = (await visitor.post("/auth/nonce")).json()["nonce"]
    assert get_error(await visitor.post("/auth/session", json=request)) == (401, "invalid_id_token")


async def test_id_token_signed_with_another_key_is_refused(visitor, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(
            identity_provider,
            "signing_key",
            RSAKey.generate_key(2048, {"kid": identity_provider.signing_key.kid}),
        )
        request = await create_sign_in_request(visitor)
    assert get_error(await visitor.post("/auth/session", json=request)) == (401, "invalid_id_token")


@pytest.mark.parametrize("path", ["/payments/return", "/ministry"], ids=["HTML", "other JSON"])
async def test_malformed_key_set_is_a_provider_outage(visitor, resources, monkeypatch, path):
    monkeypatch.setattr(resources.settings.google, "jwks_url", resources.settings.public_url + path)
    assert get_error(await sign_in_user(visitor)) == (503, "provider_unavailable")


async def test_nonce_is_single_use(visitor):
    request = await create_sign_in_request(visitor)
    await visitor.post("/auth/session", json=request)
    assert get_error(await visitor.post("/auth/session", json=request)) == (401, "invalid_id_token")
