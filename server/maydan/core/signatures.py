"""HMAC-SHA256, for gateway messages, stored one-time codes and derived tokens."""

import hmac

from pydantic import BaseModel, SecretStr

SIGNATURE_HEADER = "X-Signature"


def create_signature(secret: SecretStr, payload: bytes) -> str:
    return hmac.digest(secret.get_secret_value().encode(), payload, "sha256").hex()


def verify_signature(secret: SecretStr, payload: bytes, signature: str) -> bool:
    return hmac.compare_digest(create_signature(secret, payload).encode(), signature.encode())


def sign_message(secret: SecretStr, message: BaseModel) -> tuple[bytes, dict[str, str]]:
    """Return the JSON body and the headers of a gateway message."""
    body = message.model_dump_json().encode()
    return body, {"Content-Type": "application/json", SIGNATURE_HEADER: create_signature(secret, body)}
