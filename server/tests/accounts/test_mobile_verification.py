from datetime import timedelta

import pytest
from sqlalchemy import select

from maydan.accounts.models import MobileAttemptCounter, MobileCode
from maydan.core.rate_limit import RateLimitCounter
from tests.accounts.support import request_code, update_profile, verify_code
from tests.support import get_error


@pytest.fixture
async def applicant(factory):
    return await factory.create_applicant(mobile_verified=False)


async def submit_wrong_codes(client, attempt_count):
    return [await verify_code(client, "wrong") for _ in range(attempt_count)]


async def test_code_in_arabic_digits_verifies_the_number(applicant):
    code = (await request_code(applicant)).translate(str.maketrans("0123456789", "٠١٢٣٤٥٦٧٨٩"))
    assert (await verify_code(applicant, code)).json()["mobileVerified"] is True


async def test_code_is_single_use(applicant):
    code = await request_code(applicant)
    await verify_code(applicant, code)
    assert get_error(await verify_code(applicant, code)) == (422, "mobile_code_expired")


async def test_code_expires_after_5_minutes(applicant, time_machine):
    code = await request_code(applicant)
    time_machine.shift(timedelta(minutes=5, seconds=1))
    assert get_error(await verify_code(applicant, code)) == (422, "mobile_code_expired")


async def test_code_is_bound_to_its_number(applicant):
    code = await request_code(applicant)
    await update_profile(applicant, mobile="55123456")
    assert get_error(await verify_code(applicant, code)) == (422, "mobile_code_wrong")


async def test_correct_code_is_refused_after_five_wrong_ones(applicant):
    code = await request_code(applicant)
    await submit_wrong_codes(applicant, 5)
    assert get_error(await verify_code(applicant, code)) == (429, "mobile_locked")


async def test_resending_keeps_the_attempt_count(applicant):
    await request_code(applicant)
    await submit_wrong_codes(applicant, 4)
    await request_code(applicant)
    assert get_error(await verify_code(applicant, "wrong")) == (429, "mobile_locked")


async def test_lock_ends_after_10_minutes(applicant, time_machine):
    await request_code(applicant)
    await submit_wrong_codes(applicant, 5)
    time_machine.shift(timedelta(minutes=10, seconds=1))
    assert (await verify_code(applicant, await request_code(applicant))).status_code == 200


async def test_sixth_send_within_an_hour_is_refused(applicant):
    for _ in range(5):
        await request_code(applicant)
    assert get_error(await applicant.post("/me/mobile/code")) == (429, "rate_limited")


async def test_eleventh_send_to_a_number_is_refused_for_any_account(factory):
    clients = [await factory.create_applicant() for _ in range(3)]
    for client in clients[:2] * 5:
        await request_code(client)
    assert get_error(await clients[2].post("/me/mobile/code")) == (429, "rate_limited")


async def test_code_is_bound_to_its_account(factory, applicant, session):
    code = await request_code(applicant)
    stored_code = await session.get_one(MobileCode, applicant.user.id)
    other_applicant = await factory.create_applicant()
    stored_code.user_id = other_applicant.user.id
    await session.commit()
    assert get_error(await verify_code(other_applicant, code)) == (422, "mobile_code_wrong")


async def test_counters_hold_no_plain_number(applicant, session):
    await request_code(applicant)
    columns = (MobileAttemptCounter.mobile_signature, RateLimitCounter.key)
    keys = [key for column in columns for key in await session.scalars(select(column))]
    assert keys
    assert "33123456" not in "".join(keys)


async def test_account_deletion_does_not_unlock_the_number(factory, applicant):
    await request_code(applicant)
    await submit_wrong_codes(applicant, 5)
    await applicant.delete("/me")
    next_applicant = await factory.create_applicant()
    assert get_error(await next_applicant.post("/me/mobile/code")) == (429, "mobile_locked")
