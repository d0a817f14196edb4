"""HMAC-SHA256, for gateway messages and for stored one-time codes."""

import hmac

from pydantic import SecretStr

SIGNATURE_HEADER = "X-Signature"


def create_signature(secret: SecretStr, payload: bytes) -> str:
    return hmac.digest(secret.get_secret_value().encode(), payload, "sha256").hex()


def verify_signature(secret: SecretStr, payload: bytes, signature: str) -> bool:
    return hmac.compare_digest(create_signature(secret, payload).encode(), signature.encode())
