"""An applicant and a reviewer who use the API over HTTP and retry as the app's users do."""

import asyncio
from collections import Counter
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass
from enum import StrEnum
from http import HTTPStatus
from uuid import uuid4

import httpx2

from dev.fakes import payment_gateway
from dev.samples import create_sample_pdf, create_sample_values
from maydan.applications.schemas import ApplicationFields
from maydan.catalogue.models import Service
from maydan.core.signatures import sign_message
from maydan.payments.models import PaymentStatus
from maydan.payments.schemas import CheckoutResponse

RETRY_DELAY_SECONDS = 1


class CallbackFault(StrEnum):
    NONE = "none"
    DROPPED = "dropped"
    REPEATED = "repeated"
    REORDERED = "reordered"
    FAILED_FIRST = "failed first"
    LATE_SUCCESS_DROPPED = "late success dropped"


_REPORTED_STATUSES = {
    CallbackFault.NONE: [PaymentStatus.PAID],
    CallbackFault.DROPPED: [],
    CallbackFault.REPEATED: [PaymentStatus.PAID] * 3,
    CallbackFault.REORDERED: [PaymentStatus.PAID, PaymentStatus.FAILED, PaymentStatus.PENDING],
    CallbackFault.FAILED_FIRST: [PaymentStatus.PAID],
    CallbackFault.LATE_SUCCESS_DROPPED: [PaymentStatus.FAILED],
}


@dataclass
class Client:
    http_client: httpx2.AsyncClient
    access_token: str
    failure_counts: Counter[str]

    async def send_request(
        self,
        method: str,
        path: str,
        json: object = None,
        files: Mapping[str, tuple[str | None, bytes]] | None = None,
    ) -> httpx2.Response:
        """Repeat the identical request until the API answers it with a status below 500."""
        headers = {"Authorization": f"Bearer {self.access_token}"}
        while True:
            try:
                response = await self.http_client.request(
                    method, path, json=json, files=files, headers=headers
                )
            except httpx2.TransportError as error:
                self.failure_counts[type(error).__name__] += 1
            else:
                if not response.is_server_error:
                    return response
                self.failure_counts["5xx"] += 1
            await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def fetch_application(self, method: str, path: str, json: object = None) -> ApplicationFields:
        response = (await self.send_request(method, path, json)).raise_for_status()
        return ApplicationFields.model_validate_json(response.content)


async def apply_and_pay(applicant: Client, reviewer: Client, service: Service, fault: CallbackFault) -> None:
    application_id = str(uuid4())
    path = f"/applications/{application_id}"
    body = {
        "id": application_id,
        "serviceId": str(service.id),
        "values": create_sample_values(service.fields),
    }
    draft = await applicant.fetch_application("POST", "/applications", body)
    for slot in service.required_docs:
        files = {"docKey": (None, slot.key.encode()), "file": ("document.pdf", create_sample_pdf())}
        (await applicant.send_request("POST", f"{path}/documents", files=files)).raise_for_status()
    await applicant.fetch_application("POST", f"{path}/submit", {"version": draft.version})

    review = await reviewer.fetch_application("POST", f"/review{path}/open")
    approval = await reviewer.send_request("POST", f"/review{path}/approve", {"version": review.version})
    # A retry conflicts if the first attempt committed and its response was lost.
    if approval.status_code != HTTPStatus.CONFLICT:
        approval.raise_for_status()

    if fault is CallbackFault.FAILED_FIRST:
        failed_payment = await _open_checkout(applicant, path)
        failed_payment.status = PaymentStatus.FAILED
        await _send_callback(applicant.http_client, failed_payment, PaymentStatus.FAILED)
    await _pay_fee(applicant, path, fault)


async def _pay_fee(applicant: Client, path: str, fault: CallbackFault) -> None:
    payment = await _open_checkout(applicant, path)
    while payment.status is PaymentStatus.FAILED:
        # The failure's callback was lost, so Pay resumed that payment; the result screen refreshes it.
        await applicant.send_request("POST", f"/payments/{payment.order.payment_id}/refresh")
        payment = await _open_checkout(applicant, path)
    payment.status = PaymentStatus.PAID
    for status in _REPORTED_STATUSES[fault]:
        await _send_callback(applicant.http_client, payment, status)
    if fault is CallbackFault.REPEATED:
        # This applicant sees no result yet and pays again, on whichever page the server offers.
        response = await applicant.send_request("POST", f"{path}/payments")
        if response.status_code != HTTPStatus.CONFLICT:
            _get_gateway_payment(response).status = PaymentStatus.PAID


async def _open_checkout(applicant: Client, path: str) -> payment_gateway.GatewayPayment:
    return _get_gateway_payment(await applicant.send_request("POST", f"{path}/payments"))


def _get_gateway_payment(response: httpx2.Response) -> payment_gateway.GatewayPayment:
    checkout = CheckoutResponse.model_validate_json(response.raise_for_status().content)
    return payment_gateway.payments[checkout.payment.id]


async def _send_callback(
    http_client: httpx2.AsyncClient, payment: payment_gateway.GatewayPayment, status: PaymentStatus
) -> None:
    """The gateway does not retry, so a callback sent while the API is stopped is lost too."""
    report = payment.create_report().model_copy(update={"status": status})
    body, headers = sign_message(payment_gateway.SECRET, report)
    with suppress(httpx2.TransportError):
        await http_client.post(payment.order.callback_url, content=body, headers=headers)
