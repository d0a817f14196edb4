from datetime import timedelta

from tests.support import get_error


async def refresh_session(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def test_access_token_expires(applicant, time_machine):
    time_machine.shift(timedelta(minutes=16))
    assert get_error(await applicant.get("/me")) == (401, "session_expired")


async def test_refresh_issues_a_working_access_token(applicant, time_machine):
    time_machine.shift(timedelta(minutes=16))
    tokens = (await refresh_session(applicant, applicant.refresh_token)).json()
    response = await applicant.get("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})
    assert response.status_code == 200


async def test_refresh_can_be_retried_within_60_seconds(applicant, time_machine):
    await refresh_session(applicant, applicant.refresh_token)
    time_machine.shift(timedelta(seconds=50))
    assert (await refresh_session(applicant, applicant.refresh_token)).status_code == 200


async def test_token_of_a_retried_refresh_continues_the_session(applicant, time_machine):
    await refresh_session(applicant, applicant.refresh_token)
    tokens = (await refresh_session(applicant, applicant.refresh_token)).json()
    time_machine.shift(timedelta(minutes=16))
    assert (await refresh_session(applicant, tokens["refreshToken"])).status_code == 200


async def test_retried_refresh_does_not_fork_the_token_chain(applicant, time_machine):
    first, second = [(await refresh_session(applicant, applicant.refresh_token)).json() for _ in range(2)]
    await refresh_session(applicant, first["refreshToken"])
    time_machine.shift(timedelta(seconds=61))
    assert get_error(await refresh_session(applicant, second["refreshToken"])) == (401, "session_expired")


async def test_later_reuse_revokes_the_session(applicant, time_machine):
    tokens = (await refresh_session(applicant, applicant.refresh_token)).json()
    time_machine.shift(timedelta(seconds=61))
    await refresh_session(applicant, applicant.refresh_token)
    assert (await refresh_session(applicant, tokens["refreshToken"])).status_code == 401


async def test_sign_out_revokes_the_access_token(applicant):
    await applicant.delete("/auth/session")
    assert (await applicant.get("/me")).status_code == 401
