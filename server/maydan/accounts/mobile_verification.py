"""Confirms the profile's mobile number with a 6-digit SMS code."""

import secrets
from datetime import timedelta
from math import ceil

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.locking import lock_account
from maydan.accounts.models import MobileAttemptCounter, MobileCode, User
from maydan.core.clock import get_now
from maydan.core.delivery import DeliveryError
from maydan.core.errors import ConflictError, TooManyRequestsError, UnprocessableError, UpstreamError
from maydan.core.rate_limit import RateLimit, enforce_rate_limit
from maydan.core.resources import Resources
from maydan.core.signatures import create_signature, verify_signature
from maydan.core.sms import send_sms
from maydan.core.text import Language, normalize_digits
from maydan.settings import Settings

CODE_LIFETIME = timedelta(minutes=5)
MAX_FAILURE_COUNT = 5
LOCK_DURATION = timedelta(minutes=10)

ACCOUNT_SEND_LIMIT = RateLimit("mobile_code_per_account", 5, timedelta(hours=1))
NUMBER_SEND_LIMIT = RateLimit("mobile_code_per_number", 10, timedelta(hours=1))
# Carrier-grade NAT shares one address among many users.
ADDRESS_SEND_LIMIT = RateLimit("mobile_code_per_address", 2000, timedelta(hours=1))

_SMS_TEMPLATES = {
    Language.ARABIC: "رمز التأكيد في ميدان: {code}\nلا تشاركه مع أحد.",
    Language.ENGLISH: "Your Maydan code is {code}. Do not share it with anyone.",
}


async def send_mobile_code(
    session: AsyncSession, resources: Resources, user: User, client_address: str
) -> None:
    counter = await _lock_attempt_counter(session, resources.settings, user)
    await enforce_rate_limit(session, ACCOUNT_SEND_LIMIT, user.id)
    await enforce_rate_limit(session, NUMBER_SEND_LIMIT, counter.mobile_signature)
    await enforce_rate_limit(session, ADDRESS_SEND_LIMIT, client_address)
    code = f"{secrets.randbelow(1_000_000):06}"
    signature = create_signature(resources.settings.secret_key, _get_signed_payload(user, code))
    await session.merge(
        MobileCode(user_id=user.id, code_signature=signature, expires_at=get_now() + CODE_LIFETIME)
    )
    await session.commit()
    # The code bypasses the outbox, which would store it in plain text.
    try:
        await send_sms(resources, user.mobile, _SMS_TEMPLATES[user.language].format(code=code))
    except DeliveryError as error:
        raise UpstreamError("sms_unavailable", str(error)) from error


async def verify_mobile_code(session: AsyncSession, settings: Settings, user: User, typed_code: str) -> User:
    counter = await _lock_attempt_counter(session, settings, user)
    mobile_code = await session.get(MobileCode, user.id)
    if mobile_code is None or mobile_code.expires_at <= get_now():
        raise UnprocessableError("mobile_code_expired", f"user_id={user.id} has no unexpired code")

    payload = _get_signed_payload(user, "".join(normalize_digits(typed_code).split()))
    if verify_signature(settings.secret_key, payload, mobile_code.code_signature):
        await session.delete(mobile_code)
        counter.failure_count = 0
        user.mobile_verified = True
        return user

    counter.failure_count += 1
    remaining_count = MAX_FAILURE_COUNT - counter.failure_count
    if remaining_count == 0:
        counter.failure_count = 0
        counter.locked_until = get_now() + LOCK_DURATION
    await session.commit()
    _require_unlocked(counter)
    raise UnprocessableError("mobile_code_wrong", "code does not match", details={"count": remaining_count})


async def _lock_attempt_counter(
    session: AsyncSession, settings: Settings, user: User
) -> MobileAttemptCounter:
    await lock_account(session, user)
    if not user.mobile:
        raise ConflictError("profile_incomplete", f"user_id={user.id} has no mobile number")
    mobile_signature = create_signature(settings.secret_key, user.mobile.encode())
    # The no-op update locks an existing row in the same statement, so the clean-up cannot delete it first.
    statement = (
        insert(MobileAttemptCounter)
        .values(mobile_signature=mobile_signature)
        .on_conflict_do_update(
            index_elements=[MobileAttemptCounter.mobile_signature],
            set_={"mobile_signature": mobile_signature},
        )
        .returning(MobileAttemptCounter)
    )
    counter = (await session.scalars(statement)).one()
    _require_unlocked(counter)
    return counter


def _require_unlocked(counter: MobileAttemptCounter) -> None:
    now = get_now()
    if counter.locked_until is not None and counter.locked_until > now:
        raise TooManyRequestsError(
            "mobile_locked",
            f"number is locked after {MAX_FAILURE_COUNT} wrong codes",
            ceil((counter.locked_until - now).total_seconds()),
        )


def _get_signed_payload(user: User, code: str) -> bytes:
    return f"{user.id}:{user.mobile}:{code}".encode()
