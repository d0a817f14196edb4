"""Date rules that licences and memberships share."""

from datetime import date, timedelta
from enum import StrEnum

from maydan.core.errors import ConflictError

MIN_RENEWABLE_MONTHS = 12
RENEWAL_WINDOW_DAYS = 60
_SHORT_TERM_WARNING_DAYS = 7


class LicenceState(StrEnum):
    VALID = "valid"
    EXPIRES_SOON = "expiresSoon"
    NOT_YET_VALID = "notYetValid"
    EXPIRED = "expired"
    REVOKED = "revoked"


def get_licence_state(
    today: date, valid_from: date, valid_to: date | None, *, renewable: bool, revoked: bool
) -> LicenceState:
    """A renewable licence expires soon throughout its renewal window; a shorter one in its last week."""
    if revoked:
        return LicenceState.REVOKED
    if today < valid_from:
        return LicenceState.NOT_YET_VALID
    if valid_to is None:
        return LicenceState.VALID
    if today > valid_to:
        return LicenceState.EXPIRED
    warning_days = RENEWAL_WINDOW_DAYS if renewable else _SHORT_TERM_WARNING_DAYS
    return LicenceState.EXPIRES_SOON if (valid_to - today).days <= warning_days else LicenceState.VALID


def get_renewal_opening_date(valid_to: date) -> date:
    return valid_to - timedelta(days=RENEWAL_WINDOW_DAYS)


def require_renewal_window(valid_to: date, today: date) -> None:
    opening_date = get_renewal_opening_date(valid_to)
    if today < opening_date:
        raise ConflictError(
            "renewal_too_early",
            f"renewal of a term with valid_to={valid_to} opens on {opening_date}",
            details={"opensOn": opening_date.isoformat()},
        )


def get_term_start(previous_valid_to: date | None, today: date) -> date:
    return today if previous_valid_to is None else max(previous_valid_to + timedelta(days=1), today)
