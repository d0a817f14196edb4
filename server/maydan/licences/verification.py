"""The public details of a licence, by its verify code."""

from dataclasses import dataclass
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.core.bilingual_rows import BilingualRow
from maydan.core.clock import get_local_date, get_today
from maydan.core.rate_limit import RateLimit, enforce_rate_limit
from maydan.licences.models import Licence
from maydan.licences.validity import LicenceState, get_licence_state
from maydan.licences.verify_codes import normalize_verify_code

# Sized for carrier-grade NAT. An 80-bit code cannot be guessed at this rate.
VERIFICATION_RATE_LIMIT = RateLimit("licence_verification", 600, timedelta(minutes=1))
_AGE_OF_MAJORITY = relativedelta(years=18)


@dataclass(frozen=True)
class Verification:
    state: LicenceState
    service_name_ar: str
    service_name_en: str
    rows: list[BilingualRow]


async def verify_licence(session: AsyncSession, client_address: str, code: str) -> Verification | None:
    await enforce_rate_limit(session, VERIFICATION_RATE_LIMIT, client_address)
    licence = await session.scalar(select(Licence).where(Licence.verify_code == normalize_verify_code(code)))
    if licence is None:
        return None
    today = get_today()
    rows = [
        BilingualRow.from_text("صدر لصالح", "Issued to", _get_public_holder_name(licence, today)),
        BilingualRow.from_text("رقم الترخيص", "Licence number", licence.number),
        BilingualRow.from_date("يسري من", "Valid from", licence.valid_from),
    ]
    if licence.valid_to is not None:
        rows.append(BilingualRow.from_date("يسري حتى", "Valid until", licence.valid_to))
    if licence.revoked_at is not None:
        rows.append(BilingualRow.from_date("تاريخ الإلغاء", "Revoked on", get_local_date(licence.revoked_at)))
    state = get_licence_state(
        today,
        licence.valid_from,
        licence.valid_to,
        renewable=licence.renewable,
        revoked=licence.revoked_at is not None,
    )
    public_state = LicenceState.VALID if state is LicenceState.EXPIRES_SOON else state
    return Verification(public_state, licence.service_name_ar, licence.service_name_en, rows)


def _get_public_holder_name(licence: Licence, today: date) -> str:
    if licence.holder_birth_date is None or licence.holder_birth_date + _AGE_OF_MAJORITY <= today:
        return licence.holder_name
    return " ".join(f"{word[0]}." for word in licence.holder_name.split())
