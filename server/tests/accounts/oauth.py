"""Simulates the app's sign-in library and the browser that it opens."""

import html
import re

import httpx2
from authlib.oauth2.rfc7636 import create_s256_code_challenge

from dev.environment import CLIENT_ID

CODE_VERIFIER = "v" * 43
CLIENT = {"client_id": CLIENT_ID, "redirect_uri": "qa.maydan.app:/oauth2redirect"}
EMAIL = "new@example.com"


def create_authorization_query(nonce="nonce", **overrides):
    parameters = {
        "response_type": "code",
        "scope": "openid email",
        "state": "app-state",
        "nonce": nonce,
        "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
        "code_challenge_method": "S256",
    }
    return CLIENT | parameters | overrides


def create_token_form(code, **overrides):
    form = {"grant_type": "authorization_code", "code": code, "code_verifier": CODE_VERIFIER}
    return CLIENT | form | overrides


async def submit_form(factory, url, form):
    """Return the redirect's URL. This uses the transport, because a client rejects the app's scheme."""
    response = await factory.transport.handle_async_request(httpx2.Request("POST", url, data=form))
    await response.aread()
    assert response.status_code == 303
    return httpx2.URL(response.headers["Location"])


async def get_apple_callback(client, nonce="nonce", email=EMAIL):
    """Return the URL and the fields of the form that Apple posts."""
    response = await client.get("/auth/apple/authorize", params=create_authorization_query(nonce))
    page = (await client.post(response.headers["Location"], data={"email": email})).raise_for_status().text
    fields = {name: html.unescape(value) for name, value in re.findall(r'name="(\w+)" value="(.*?)"', page)}
    return re.search(r'action="(.*?)"', page)[1], fields


async def authorize_with_apple(factory, nonce="nonce", email=EMAIL):
    return await submit_form(factory, *await get_apple_callback(factory.create_visitor(), nonce, email))


async def sign_in_with_apple(factory):
    client = factory.create_visitor()
    nonce = (await client.post("/auth/nonce")).json()["nonce"]
    code = (await authorize_with_apple(factory, nonce)).params["code"]
    id_token = (await client.post("/auth/apple/token", data=create_token_form(code))).json()["id_token"]
    request = {"provider": "apple", "idToken": id_token, "nonce": nonce, "language": "en"}
    tokens = (await client.post("/auth/session", json=request)).json()
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    return client
