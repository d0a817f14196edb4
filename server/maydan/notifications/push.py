"""The push gateway's interface, and its adapter for the signed HTTP contract in docs/gateways.md."""

from http import HTTPStatus
from typing import Protocol
from uuid import UUID

import httpx2

from maydan.core.delivery import DeliveryError
from maydan.core.schemas import Schema
from maydan.core.signatures import sign_message
from maydan.notifications.models import DevicePlatform
from maydan.settings import GatewaySettings


class PushData(Schema):
    notification_id: UUID
    application_id: UUID | None
    licence_id: UUID | None


class PushMessage(Schema):
    message_id: UUID
    platform: DevicePlatform
    token: str
    title: str
    body: str
    data: PushData


class UnregisteredTokenError(DeliveryError):
    def __init__(self) -> None:
        super().__init__("device token is no longer registered", is_retryable=False)


class PushGateway(Protocol):
    async def send_message(self, message: PushMessage) -> None:
        """Raise `DeliveryError` unless the gateway accepted `message`."""


class HttpPushGateway:
    def __init__(self, http_client: httpx2.AsyncClient, settings: GatewaySettings) -> None:
        self._http_client = http_client
        self._settings = settings

    async def send_message(self, message: PushMessage) -> None:
        body, headers = sign_message(self._settings.secret, message)
        try:
            response = await self._http_client.post(
                f"{self._settings.url}/messages", content=body, headers=headers
            )
        except httpx2.TransportError as error:
            raise DeliveryError(f"push failed with {type(error).__name__}", is_retryable=True) from None
        if response.status_code == HTTPStatus.GONE:
            raise UnregisteredTokenError
        if not response.is_success:
            raise DeliveryError(
                f"push gateway responded with status={response.status_code}",
                is_retryable=not response.is_client_error
                or response.status_code == HTTPStatus.TOO_MANY_REQUESTS,
            )
