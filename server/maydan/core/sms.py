"""Client for Kannel's `sendsms` HTTP interface."""

import logging

import httpx2

from maydan.core.delivery import DeliveryError
from maydan.core.resources import Resources

# httpx2 logs each URL at INFO, and a sendsms URL holds the password and the text.
logging.getLogger("httpx2").setLevel(logging.WARNING)

_GSM_CODING = "0"
_UCS2_CODING = "2"


async def send_sms(resources: Resources, recipient: str, text: str) -> None:
    settings = resources.settings.sms
    parameters = {
        "username": settings.username,
        "password": settings.password.get_secret_value(),
        "from": settings.sender,
        "to": recipient,
        "text": text,
        "charset": "UTF-8",
        "coding": _GSM_CODING if text.isascii() else _UCS2_CODING,
    }
    try:
        response = await resources.http_client.get(settings.url, params=parameters)
    except httpx2.TransportError as error:
        raise DeliveryError(f"sendsms failed with {type(error).__name__}", is_retryable=True) from None
    if not response.is_success:
        raise DeliveryError(
            f"sendsms responded with status={response.status_code}", is_retryable=not response.is_client_error
        )
