"""The bilingual receipt of a paid payment."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import Application
from maydan.core.bilingual_rows import BilingualRow
from maydan.core.clock import get_local_date
from maydan.core.errors import InvalidStatusError
from maydan.core.pdf import render_pdf
from maydan.core.schemas import Schema
from maydan.payments.models import Payment, PaymentStatus
from maydan.payments.service import get_own_payment


class _ReceiptData(Schema):
    reference: str
    gateway_ref: str
    rows: list[BilingualRow]
    total: BilingualRow


async def get_receipt_pdf(session: AsyncSession, user: User, payment_id: UUID) -> tuple[str, bytes]:
    """Return the file name and the content."""
    payment = await get_own_payment(session, user, payment_id)
    if payment.status is not PaymentStatus.PAID:
        raise InvalidStatusError("payment", payment.id, payment.status, "get_receipt")
    application = await session.get_one(Application, payment.application_id)
    await session.commit()  # Returns the connection to the pool before rendering.
    return f"receipt-{application.reference}.pdf", await _render_receipt(payment, application)


async def _render_receipt(payment: Payment, application: Application) -> bytes:
    definition, applicant = application.submitted_definition, application.applicant_details
    assert definition is not None
    assert applicant is not None
    assert application.reference is not None
    assert payment.gateway_ref is not None
    assert payment.paid_at is not None
    rows = [
        BilingualRow.from_text("استلمنا من", "Received from", applicant.full_name),
        BilingualRow(
            label_ar="الخدمة", label_en="Service", value_ar=definition.name_ar, value_en=definition.name_en
        ),
        BilingualRow.from_text("رقم الطلب", "Request", application.reference),
        BilingualRow.from_date("تاريخ الدفع", "Paid on", get_local_date(payment.paid_at)),
        BilingualRow.from_amount("رسوم الخدمة", "Service fee", definition.fee_qar),
    ]
    adjustment = payment.amount_qar - definition.fee_qar
    if adjustment > 0:
        rows.append(BilingualRow.from_amount("رسوم إضافية", "Additional fee", adjustment))
    elif adjustment < 0:
        rows.append(BilingualRow.from_amount("تخفيض", "Reduction", -adjustment))

    data = _ReceiptData(
        reference=application.reference,
        gateway_ref=payment.gateway_ref,
        rows=rows,
        total=BilingualRow.from_amount("إجمالي المبلغ المدفوع", "Total paid", payment.amount_qar),
    )
    return await render_pdf("receipt.typ", data, payment.paid_at)
