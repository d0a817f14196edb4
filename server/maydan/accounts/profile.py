"""Validation and update of the applicant's profile."""

import re

import phonenumbers
from email_validator import EmailNotValidError, validate_email
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.locking import lock_account
from maydan.accounts.models import IdType, User
from maydan.accounts.schemas import ProfileRequest
from maydan.core.errors import FieldErrorCode, InvalidFieldsError
from maydan.core.text import normalize_digits
from maydan.settings import Settings

_ID_NUMBER_PATTERNS = {
    IdType.PERSONAL: re.compile(r"[23][0-9]{10}"),
    IdType.COMPANY: re.compile(r"[0-9]{1,8}(/[0-9]{1,3})?"),
}
_MOBILE_NUMBER_TYPES = (
    phonenumbers.PhoneNumberType.MOBILE,
    phonenumbers.PhoneNumberType.FIXED_LINE_OR_MOBILE,
)


async def update_profile(
    session: AsyncSession, settings: Settings, user: User, request: ProfileRequest
) -> User:
    """Store the normalized profile. A different mobile number must be verified again."""
    parsed_values = {
        "fullName": " ".join(request.full_name.split()),
        "idNumber": _parse_id_number(request.id_number, request.id_type),
        "mobile": _parse_mobile(request.mobile, settings.sms.country_codes),
        "email": parse_email(request.email),
    }
    typed_values = request.model_dump()
    if error_codes := {
        field: FieldErrorCode.INVALID if typed_values[field] else FieldErrorCode.REQUIRED
        for field, value in parsed_values.items()
        if not value
    }:
        raise InvalidFieldsError(error_codes)

    # The lock keeps a concurrent verification of the old number from marking the new one verified.
    await lock_account(session, user)
    user.mobile_verified = user.mobile_verified and user.mobile == parsed_values["mobile"]
    user.full_name = parsed_values["fullName"]
    user.id_type = request.id_type
    user.id_number = parsed_values["idNumber"]
    user.mobile = parsed_values["mobile"]
    user.email = parsed_values["email"]
    return user


def parse_email(text: str) -> str:
    """Return the normalized address, or an empty string if `text` is not one."""
    try:
        return validate_email(text, check_deliverability=False, allow_smtputf8=False).normalized
    except EmailNotValidError:
        return ""


def _parse_id_number(text: str, id_type: IdType) -> str:
    id_number = "".join(normalize_digits(text).split())
    return id_number if _ID_NUMBER_PATTERNS[id_type].fullmatch(id_number) else ""


def _parse_mobile(text: str, country_codes: list[int]) -> str:
    try:
        number = phonenumbers.parse(text, "QA")
    except phonenumbers.NumberParseException:
        return ""
    if (
        number.country_code not in country_codes
        or phonenumbers.number_type(number) not in _MOBILE_NUMBER_TYPES
    ):
        return ""
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)
