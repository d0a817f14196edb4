"""The public code on a licence: 80 random bits, in four groups of Crockford base 32."""

import secrets

from maydan.settings import Settings

_CROCKFORD_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
_GROUP_COUNT = 4
_GROUP_LENGTH = 4


def generate_verify_code() -> str:
    return "-".join(
        "".join(secrets.choice(_CROCKFORD_ALPHABET) for _ in range(_GROUP_LENGTH))
        for _ in range(_GROUP_COUNT)
    )


def get_verify_url(settings: Settings, verify_code: str) -> str:
    return f"{settings.public_url}/verify/{verify_code}"
