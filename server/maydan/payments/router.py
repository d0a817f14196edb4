from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Header, Request, Response
from fastapi.responses import HTMLResponse

from maydan.accounts.dependencies import CurrentUser
from maydan.accounts.rate_limits import LIMIT_PDFS, LIMIT_WRITES
from maydan.core.dependencies import AppResources, DatabaseSession
from maydan.core.downloads import PDF_MEDIA_TYPE, create_pdf_response, describe_response_content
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


@router.get(
    "/payments/{payment_id}/receipt",
    response_class=Response,
    responses=describe_response_content(PDF_MEDIA_TYPE),
    dependencies=[LIMIT_PDFS],
)
async def get_receipt_pdf(session: DatabaseSession, user: CurrentUser, payment_id: UUID) -> Response:
    file_name, content = await receipt.get_receipt_pdf(session, user, payment_id)
    return create_pdf_response(file_name, content)


@router.post("/payments/callback", status_code=HTTPStatus.NO_CONTENT)
async def receive_callback(
    request: Request,
    session: DatabaseSession,
    gateway: Gateway,
    signature: Annotated[str, Header(alias=SIGNATURE_HEADER)],
) -> None:
    await settlement.apply_report(session, gateway.parse_callback(await request.body(), signature))


@router.get("/payments/return", response_class=Response, responses=describe_response_content("text/html"))
async def get_return_page() -> HTMLResponse:
    """The hosted page's return URL. The app closes its browser here; it does not confirm a payment."""
    return HTMLResponse(render_template("payment_return.html"))
