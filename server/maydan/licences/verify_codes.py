"""The public code on a licence: 80 random bits, in four groups of Crockford base 32."""

import re
import secrets

from maydan.core.text import normalize_digits
from maydan.settings import Settings

_CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
_CROCKFORD_ALIASES = str.maketrans("OIL", "011")
_GROUP_COUNT = 4
_GROUP_LENGTH = 4


def generate_verify_code() -> str:
    return "-".join(
        "".join(secrets.choice(_CROCKFORD_ALPHABET) for _ in range(_GROUP_LENGTH))
        for _ in range(_GROUP_COUNT)
    )


def normalize_verify_code(text: str) -> str:
    """Return `text` in the stored format, ignoring case, separators and look-alike letters."""
    symbols = re.sub("[^0-9A-Z]", "", normalize_digits(text).upper()).translate(_CROCKFORD_ALIASES)
    return "-".join(symbols[index : index + _GROUP_LENGTH] for index in range(0, len(symbols), _GROUP_LENGTH))


def get_verify_url(settings: Settings, verify_code: str) -> str:
    return f"{settings.public_url}/verify/{verify_code}"
