from maydan.accounts.models import User
from maydan.notifications.models import Device
from tests.accounts.support import create_sign_in_request, request_code, update_profile, verify_code
from tests.reliability.concurrency import get_status_codes, send_concurrently
from tests.support import count_rows


async def test_two_refreshes_both_keep_the_user_signed_in(resources, visitor, applicant):
    body = {"refreshToken": applicant.refresh_token}
    requests = [visitor.post("/auth/refresh", json=body) for _ in range(2)]
    responses = await send_concurrently(resources, "refresh_tokens", *requests)
    headers = [{"Authorization": f"Bearer {response.json()['accessToken']}"} for response in responses]
    assert get_status_codes([await visitor.get("/me", headers=header) for header in headers]) == [200, 200]


async def test_concurrent_wrong_codes_of_two_accounts_lock_the_number_at_the_fifth(resources, factory):
    clients = [await factory.create_applicant(mobile_verified=False) for _ in range(2)]
    for client in clients:
        await request_code(client)
    requests = [verify_code(client, "wrong") for client in clients * 4]
    responses = await send_concurrently(resources, "mobile_attempt_counters", *requests)
    assert get_status_codes(responses) == [422] * 4 + [429] * 4


async def test_code_sent_twice_concurrently_is_accepted_once(resources, factory):
    applicant = await factory.create_applicant(mobile_verified=False)
    code = await request_code(applicant)
    requests = [verify_code(applicant, code) for _ in range(2)]
    assert get_status_codes(await send_concurrently(resources, "mobile_codes", *requests)) == [200, 422]


async def test_verification_concurrent_with_a_number_change_leaves_the_new_number_unverified(
    resources, factory
):
    applicant = await factory.create_applicant(mobile_verified=False)
    code = await request_code(applicant)
    await send_concurrently(
        resources, "users", verify_code(applicant, code), update_profile(applicant, mobile="55123456")
    )
    user = await applicant.get_json("/me")
    assert (user["mobile"], user["mobileVerified"]) == ("+97455123456", False)


async def test_two_first_sign_ins_create_one_account(resources, session, visitor):
    bodies = [await create_sign_in_request(visitor) for _ in range(2)]
    requests = [visitor.post("/auth/session", json=body) for body in bodies]
    responses = await send_concurrently(resources, "identities", *requests)
    assert (get_status_codes(responses), await count_rows(session, User)) == ([200, 200], 1)


async def test_nonce_sent_twice_concurrently_is_accepted_once(resources, visitor):
    body = await create_sign_in_request(visitor)
    requests = [visitor.post("/auth/session", json=body) for _ in range(2)]
    assert get_status_codes(await send_concurrently(resources, "sign_in_nonces", *requests)) == [200, 401]


async def test_profile_update_during_account_deletion_restores_nothing(resources, session, applicant):
    await send_concurrently(resources, "identities", applicant.delete("/me"), update_profile(applicant))
    assert (await session.get_one(User, applicant.user.id)).full_name == ""


async def test_two_device_registrations_leave_one_token(resources, session, applicant):
    requests = [applicant.post("/devices", json={"platform": "ios", "token": token}) for token in "ab"]
    await send_concurrently(resources, "devices", *requests)
    assert await count_rows(session, Device) == 1
