"""A payment gateway whose hosted page can pay, fail, stay pending, or confirm late or never."""

import asyncio
from contextlib import suppress
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, Literal
from uuid import UUID

import httpx2
from fastapi import APIRouter, BackgroundTasks, Depends, Form, HTTPException, Request, Response
from fastapi.responses import HTMLResponse
from pydantic import SecretStr

from dev.environment import GATEWAY_SECRET
from dev.fakes.pages import render_page
from maydan.core.schemas import Schema
from maydan.core.signatures import SIGNATURE_HEADER, sign_message, verify_signature
from maydan.payments.gateway import CheckoutOrder, HostedPage, PaymentReport, StatusQuery
from maydan.payments.models import PaymentStatus

DELAY_SECONDS = 8
SECRET = SecretStr(GATEWAY_SECRET)

Outcome = Literal["pay", "fail", "pending", "delay", "pay_without_callback"]

router = APIRouter(prefix="/gateway")


@dataclass
class GatewayPayment:
    order: CheckoutOrder
    status: PaymentStatus = PaymentStatus.PENDING

    def create_report(self) -> PaymentReport:
        return PaymentReport(
            payment_id=self.order.payment_id,
            gateway_ref=f"GW-{self.order.payment_id.hex[:10].upper()}",
            status=self.status,
            amount=self.order.amount,
            currency=self.order.currency,
        )


payments: dict[UUID, GatewayPayment] = {}


async def require_signature(request: Request) -> None:
    if not verify_signature(SECRET, await request.body(), request.headers.get(SIGNATURE_HEADER, "")):
        raise HTTPException(HTTPStatus.UNAUTHORIZED)


@router.post("/payments", dependencies=[Depends(require_signature)])
async def create_payment(request: Request, order: CheckoutOrder) -> Response:
    payment = payments.setdefault(order.payment_id, GatewayPayment(order))
    page_url = str(request.url_for("get_hosted_page", payment_id=order.payment_id))
    return _create_signed_response(
        HostedPage(gateway_ref=payment.create_report().gateway_ref, page_url=page_url)
    )


@router.post("/payments/query", dependencies=[Depends(require_signature)])
async def query_payment(query: StatusQuery) -> Response:
    return _create_signed_response(_get_payment(query.payment_id).create_report())


@router.get("/pages/{payment_id}")
async def get_hosted_page(payment_id: UUID) -> HTMLResponse:
    return render_page("payment.html", order=_get_payment(payment_id).order, delay_seconds=DELAY_SECONDS)


@router.post("/pages/{payment_id}")
async def complete_hosted_page(
    payment_id: UUID, outcome: Annotated[Outcome, Form()], background_tasks: BackgroundTasks
) -> HTMLResponse:
    payment = _get_payment(payment_id)
    match outcome:
        case "pay":
            await _settle_payment(payment, PaymentStatus.PAID)
        case "fail":
            await _settle_payment(payment, PaymentStatus.FAILED)
        case "delay":
            background_tasks.add_task(_settle_payment, payment, PaymentStatus.PAID, DELAY_SECONDS)
        case "pay_without_callback":
            payment.status = PaymentStatus.PAID
    return render_page("redirect.html", url=payment.order.return_url)


async def _settle_payment(payment: GatewayPayment, status: PaymentStatus, delay_seconds: int = 0) -> None:
    await asyncio.sleep(delay_seconds)
    if payment.status is not PaymentStatus.PAID:
        payment.status = status
    body, headers = sign_message(SECRET, payment.create_report())
    with suppress(httpx2.TransportError):
        async with httpx2.AsyncClient() as client:
            await client.post(payment.order.callback_url, content=body, headers=headers)


def _get_payment(payment_id: UUID) -> GatewayPayment:
    if payment_id not in payments:
        raise HTTPException(HTTPStatus.NOT_FOUND)
    return payments[payment_id]


def _create_signed_response(message: Schema) -> Response:
    body, headers = sign_message(SECRET, message)
    return Response(body, headers=headers)
