import httpx2

from dev.fakes.identity_provider import get_issuer
from tests.accounts import oauth


async def test_authorization_code_flow_ends_in_a_session(factory, visitor):
    nonce = (await visitor.post("/auth/nonce")).json()["nonce"]
    url = httpx2.URL(f"{get_issuer('google')}/authorize", params=oauth.create_authorization_query(nonce))
    (await visitor.get(url)).raise_for_status()
    code = (await oauth.submit_form(factory, url, {"email": oauth.EMAIL})).params["code"]
    tokens = (await visitor.post(f"{get_issuer('google')}/token", data=oauth.create_token_form(code))).json()
    request = {"provider": "google", "idToken": tokens["id_token"], "nonce": nonce, "language": "en"}
    assert (await visitor.post("/auth/session", json=request)).json()["user"]["email"] == oauth.EMAIL
