from dataclasses import replace
from datetime import timedelta

import httpx2
from sqlalchemy import func, select

from dev.fakes.identity_provider import get_issuer
from maydan.accounts import sign_in
from maydan.accounts.models import SignInNonce
from maydan.core.rate_limit import RateLimitCounter
from tests.accounts import oauth
from tests.support import get_error


async def test_authorization_code_flow_ends_in_a_session(factory, visitor):
    nonce = (await visitor.post("/auth/nonce")).json()["nonce"]
    url = httpx2.URL(f"{get_issuer('google')}/authorize", params=oauth.create_authorization_query(nonce))
    (await visitor.get(url)).raise_for_status()
    code = (await oauth.submit_form(factory, url, {"email": oauth.EMAIL})).params["code"]
    tokens = (await visitor.post(f"{get_issuer('google')}/token", data=oauth.create_token_form(code))).json()
    request = {"provider": "google", "idToken": tokens["id_token"], "nonce": nonce, "language": "en"}
    assert (await visitor.post("/auth/session", json=request)).json()["user"]["email"] == oauth.EMAIL


async def test_nonce_creation_is_rate_limited(visitor, monkeypatch):
    monkeypatch.setattr(sign_in, "SIGN_IN_LIMIT", replace(sign_in.SIGN_IN_LIMIT, max_hit_count=1))
    await visitor.post("/auth/nonce")
    assert get_error(await visitor.post("/auth/nonce")) == (429, "rate_limited")


async def test_nonce_creation_deletes_expired_nonces_and_counters(applicant, visitor, session, time_machine):
    await visitor.post("/auth/nonce")
    (await applicant.post("/me/mobile/code")).raise_for_status()
    time_machine.shift(timedelta(hours=2))
    await visitor.post("/auth/nonce")
    for model in (SignInNonce, RateLimitCounter):
        assert await session.scalar(select(func.count()).select_from(model)) == 1
