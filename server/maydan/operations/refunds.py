"""Payments that were charged and issued nothing."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.applications.models import Application
from maydan.operations.csv_export import export_rows
from maydan.payments.models import Payment


async def export_refunds(session: AsyncSession, since: datetime | None) -> bytes:
    statement = (
        select(
            Payment.id.label("payment_id"),
            Payment.created_at,
            Application.reference,
            Payment.gateway_ref,
            Payment.refund_reason,
            Payment.charged_amount,
            Payment.amount_qar.label("fee_qar"),
        )
        .join_from(Payment, Application)
        .where(Payment.refund_reason.is_not(None))
        .order_by(Payment.created_at)
    )
    return await export_rows(session, statement.where(Payment.created_at >= since) if since else statement)
