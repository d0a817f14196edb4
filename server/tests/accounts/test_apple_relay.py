from datetime import timedelta

import pytest

from tests.accounts import oauth
from tests.support import get_error, get_field_errors


@pytest.fixture
async def code(factory):
    return (await oauth.authorize_with_apple(factory)).params["code"]


async def redeem_code(client, code, **overrides):
    return await client.post("/auth/apple/token", data=oauth.create_token_form(code, **overrides))


def get_oauth_error(response):
    return response.status_code, response.json()["error"]


async def test_sign_in_creates_an_account_with_the_name_from_apple(factory):
    user = await (await oauth.sign_in_with_apple(factory)).get_json("/me")
    assert (user["fullName"], user["email"]) == ("Khalid Al-Marri", oauth.EMAIL)


async def test_name_is_kept_after_an_interrupted_first_sign_in(factory, code):
    user = await (await oauth.sign_in_with_apple(factory)).get_json("/me")
    assert user["fullName"] == "Khalid Al-Marri"


async def test_cancellation_returns_to_the_app(factory):
    url = await oauth.authorize_with_apple(factory, email="")
    assert str(url) == "qa.maydan.app:/oauth2redirect?state=app-state&error=access_denied"


@pytest.mark.parametrize(
    ("name", "value"),
    [("redirect_uri", "https://other.example/"), ("client_id", "other"), ("code_challenge_method", "plain")],
)
async def test_invalid_authorization_request_is_not_redirected(visitor, name, value):
    query = oauth.create_authorization_query(**{name: value})
    assert get_field_errors(await visitor.get("/auth/apple/authorize", params=query)) == {name: "invalid"}


async def test_callback_is_single_use(factory, visitor):
    url, fields = await oauth.get_apple_callback(visitor)
    await oauth.submit_form(factory, url, fields)
    assert get_error(await visitor.post(url, data=fields)) == (401, "invalid_state")


async def test_callback_with_an_invalid_id_token_yields_no_code(factory, visitor):
    url, fields = await oauth.get_apple_callback(visitor)
    redirect_url = await oauth.submit_form(factory, url, fields | {"id_token": "a.b.c"})
    assert dict(redirect_url.params) == {"state": "app-state", "error": "server_error"}


async def test_refresh_token_stays_on_the_server(visitor, code):
    tokens = (await redeem_code(visitor, code)).json()
    assert set(tokens) == {"access_token", "token_type", "expires_in", "id_token"}


@pytest.mark.parametrize(
    "overrides", [{"code_verifier": "x" * 43}, {"redirect_uri": "other:/"}, {"client_id": "other"}], ids=str
)
async def test_code_is_bound_to_its_authorization_request(visitor, code, overrides):
    assert get_oauth_error(await redeem_code(visitor, code, **overrides)) == (400, "invalid_grant")


async def test_failed_attempt_consumes_the_code(visitor, code):
    await redeem_code(visitor, code, code_verifier="x" * 43)
    assert get_oauth_error(await redeem_code(visitor, code)) == (400, "invalid_grant")


async def test_code_expires(visitor, code, time_machine):
    time_machine.shift(timedelta(minutes=6))
    assert get_oauth_error(await redeem_code(visitor, code)) == (400, "invalid_grant")


async def test_client_secret_that_apple_refuses_is_an_upstream_error(visitor, code, resources, monkeypatch):
    monkeypatch.setattr(resources.settings.apple, "team_id", "OTHERTEAM0")
    assert get_error(await redeem_code(visitor, code)) == (503, "provider_unavailable")
