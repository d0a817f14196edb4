from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Request
from fastapi.responses import HTMLResponse

from maydan.accounts.dependencies import CurrentUser
from maydan.accounts.rate_limits import LIMIT_PDFS, LIMIT_WRITES
from maydan.core.dependencies import AppResources, DatabaseSession
from maydan.core.downloads import PdfResponse, get_download_headers
from maydan.core.signatures import SIGNATURE_HEADER
from maydan.core.templates import render_template
from maydan.payments import receipt, service, settlement
from maydan.payments.gateway import HttpPaymentGateway, PaymentGateway
from maydan.payments.schemas import CheckoutResponse, PaymentResponse

router = APIRouter(tags=["payments"])


async def get_gateway(resources: AppResources) -> PaymentGateway:
    return HttpPaymentGateway(resources)


Gateway = Annotated[PaymentGateway, Depends(get_gateway)]


@router.post("/applications/{application_id}/payments", dependencies=[LIMIT_WRITES])
async def start_checkout(
    session: DatabaseSession,
    resources: AppResources,
    gateway: Gateway,
    user: CurrentUser,
    application_id: UUID,
) -> CheckoutResponse:
    return await service.start_checkout(session, resources.settings, gateway, user, application_id)


@router.get("/applications/{application_id}/payments")
async def list_payments(
    session: DatabaseSession, user: CurrentUser, application_id: UUID
) -> list[PaymentResponse]:
    return await service.list_payments(session, user, application_id)


@router.post("/payments/{payment_id}/refresh", dependencies=[LIMIT_WRITES])
async def refresh_payment(
    session: DatabaseSession, gateway: Gateway, user: CurrentUser, payment_id: UUID
) -> PaymentResponse:
    return await service.refresh_payment(session, gateway, user, payment_id)


@router.get("/payments/{payment_id}/receipt", response_class=PdfResponse, dependencies=[LIMIT_PDFS])
async def get_receipt_pdf(session: DatabaseSession, user: CurrentUser, payment_id: UUID) -> PdfResponse:
    file_name, content = await receipt.get_receipt_pdf(session, user, payment_id)
    return PdfResponse(content, headers=get_download_headers(file_name))


@router.post("/payments/callback", status_code=HTTPStatus.NO_CONTENT)
async def receive_callback(
    request: Request,
    session: DatabaseSession,
    gateway: Gateway,
    signature: Annotated[str, Header(alias=SIGNATURE_HEADER)],
) -> None:
    await settlement.apply_report(session, gateway.parse_callback(await request.body(), signature))


@router.get("/payments/return", response_class=HTMLResponse)
async def get_return_page() -> str:
    """Where the hosted page ends. The app closes its browser here; the page proves nothing."""
    return render_template("payment_return.html")
