"""Applies the gateway's reports. Nothing else marks a payment paid."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import and_, or_, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.applications.models import Application, ApplicationStatus
from maydan.applications.queries import get_application
from maydan.applications.transitions import Action, apply_transition
from maydan.core.clock import get_now
from maydan.core.errors import NotFoundError
from maydan.core.task_queue import enqueue_after_commit
from maydan.licences.service import record_payment
from maydan.payments.gateway import CURRENCY, PaymentGateway, PaymentReport
from maydan.payments.models import Payment, PaymentStatus, RefundReason

logger = logging.getLogger(__name__)

RECONCILE_PAYMENT_TASK = "payments.reconcile_payment"
UNREGISTERED_PAYMENT_LIFETIME = timedelta(hours=1)
LATE_SUCCESS_WINDOW = timedelta(hours=1)


async def apply_report(session: AsyncSession, report: PaymentReport) -> None:
    """Idempotent, and independent of the order in which reports arrive."""
    payment, application = await _lock_payment(session, report.payment_id)
    if payment.status is PaymentStatus.PAID or report.status is PaymentStatus.PENDING:
        return
    payment.gateway_ref = report.gateway_ref
    if report.status is PaymentStatus.FAILED:
        payment.status = PaymentStatus.FAILED
        return

    payment.charged_amount = f"{report.amount} {report.currency}"
    if (report.amount, report.currency) != (payment.amount_qar, CURRENCY):
        payment.status = PaymentStatus.FAILED
        _record_refund(payment, RefundReason.WRONG_AMOUNT)
        return
    payment.status = PaymentStatus.PAID
    payment.paid_at = get_now()
    payment.refund_reason = None
    if application.status is ApplicationStatus.AWAITING_PAYMENT:
        await apply_transition(session, application, Action.CONFIRM_PAYMENT, application.applicant_id)
        await record_payment(session, application.id, payment.id, payment.amount_qar)
    else:
        _record_refund(payment, RefundReason.DUPLICATE)


async def reconcile_payment(session: AsyncSession, gateway: PaymentGateway, payment_id: UUID) -> None:
    """Query the gateway and apply its answer. Call it with no transaction open."""
    report = await gateway.query_payment(payment_id)
    if report is not None:
        if report.payment_id == payment_id:
            await apply_report(session, report)
        return
    payment, _ = await _lock_payment(session, payment_id)
    if (
        payment.status is PaymentStatus.PENDING
        and get_now() - payment.created_at > UNREGISTERED_PAYMENT_LIFETIME
    ):
        payment.status = PaymentStatus.FAILED


async def enqueue_pending_payments(session: AsyncSession) -> None:
    """Queue a status query for each payment that may yet succeed, so that a lost callback still issues."""
    is_recently_failed = and_(
        Payment.status == PaymentStatus.FAILED,
        Payment.refund_reason.is_(None),
        Payment.created_at > get_now() - LATE_SUCCESS_WINDOW,
    )
    for payment_id in await session.scalars(
        select(Payment.id).where(or_(Payment.status == PaymentStatus.PENDING, is_recently_failed))
    ):
        enqueue_after_commit(session, RECONCILE_PAYMENT_TASK, payment_id)


async def _lock_payment(session: AsyncSession, payment_id: UUID) -> tuple[Payment, Application]:
    """The application's row lock guards all of its payments."""
    payment = await session.get(Payment, payment_id)
    if payment is None:
        raise NotFoundError("payment", payment_id)
    application = await get_application(session, payment.application_id, true(), lock=True)
    await session.refresh(payment)
    return payment, application


def _record_refund(payment: Payment, refund_reason: RefundReason) -> None:
    payment.refund_reason = refund_reason
    logger.warning("payment_id=%s needs a refund: refund_reason=%s", payment.id, refund_reason)
