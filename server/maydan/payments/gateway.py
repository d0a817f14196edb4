"""The payment gateway's interface, and its adapter for the signed HTTP contract in docs/gateways.md."""

from decimal import Decimal
from http import HTTPStatus
from typing import Protocol, TypeVar
from uuid import UUID

import httpx2
from pydantic import ValidationError

from maydan.core.errors import UnauthorizedError, UnprocessableError, UpstreamError
from maydan.core.resources import Resources
from maydan.core.schemas import Schema
from maydan.core.signatures import SIGNATURE_HEADER, sign_message, verify_signature
from maydan.core.text import Language
from maydan.payments.models import PaymentStatus

CURRENCY = "QAR"

ResponseSchema = TypeVar("ResponseSchema", bound=Schema)


class CheckoutOrder(Schema):
    payment_id: UUID
    amount: Decimal
    currency: str
    reference: str
    language: Language
    return_url: str
    callback_url: str


class HostedPage(Schema):
    gateway_ref: str
    page_url: str


class StatusQuery(Schema):
    payment_id: UUID


class PaymentReport(Schema):
    payment_id: UUID
    gateway_ref: str
    status: PaymentStatus
    amount: Decimal
    currency: str


class PaymentGateway(Protocol):
    async def create_hosted_page(self, order: CheckoutOrder) -> HostedPage:
        """Idempotent: the same `payment_id` yields the same page."""

    async def query_payment(self, payment_id: UUID) -> PaymentReport | None:
        """Return None if the gateway has no payment with `payment_id`."""

    def parse_callback(self, body: bytes, signature: str) -> PaymentReport:
        """Raise `UnauthorizedError` unless the gateway signed `body`."""


class HttpPaymentGateway:
    def __init__(self, resources: Resources) -> None:
        self._http_client = resources.http_client
        self._settings = resources.settings.payment_gateway

    async def create_hosted_page(self, order: CheckoutOrder) -> HostedPage:
        return self._parse_response(await self._post_message("/payments", order), HostedPage)

    async def query_payment(self, payment_id: UUID) -> PaymentReport | None:
        response = await self._post_message("/payments/query", StatusQuery(payment_id=payment_id))
        if response.status_code == HTTPStatus.NOT_FOUND:
            return None
        return self._parse_response(response, PaymentReport)

    def parse_callback(self, body: bytes, signature: str) -> PaymentReport:
        if not verify_signature(self._settings.secret, body, signature):
            raise UnauthorizedError("invalid_signature", f"{SIGNATURE_HEADER} does not match the body")
        try:
            return PaymentReport.model_validate_json(body)
        except ValidationError as error:
            raise UnprocessableError("invalid_callback", "body is not a payment report") from error

    async def _post_message(self, path: str, message: Schema) -> httpx2.Response:
        body, headers = sign_message(self._settings.secret, message)
        try:
            return await self._http_client.post(self._settings.url + path, content=body, headers=headers)
        except httpx2.TransportError as error:
            raise UpstreamError(
                "gateway_unavailable", f"POST {path} failed with {type(error).__name__}"
            ) from error

    def _parse_response(self, response: httpx2.Response, schema: type[ResponseSchema]) -> ResponseSchema:
        if not response.is_success:
            raise UpstreamError(
                "gateway_unavailable", f"gateway responded with status={response.status_code}"
            )
        signature = response.headers.get(SIGNATURE_HEADER, "")
        if not verify_signature(self._settings.secret, response.content, signature):
            raise UpstreamError(
                "gateway_unavailable", f"{SIGNATURE_HEADER} of the gateway's response is invalid"
            )
        try:
            return schema.model_validate_json(response.content)
        except ValidationError as error:
            raise UpstreamError(
                "gateway_unavailable", f"gateway's response is not a {schema.__name__}"
            ) from error
