"""The bilingual receipt of a paid payment."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import Application
from maydan.core import pdf
from maydan.core.clock import get_local_date
from maydan.core.errors import InvalidStatusError
from maydan.core.formatting import format_amount
from maydan.core.pdf import BilingualRow, MinistryDocument
from maydan.core.text import Language, isolate_left_to_right
from maydan.payments.models import Payment, PaymentStatus
from maydan.payments.service import get_own_payment

_TOTAL_AND_NOTICE_HEIGHT = 52


async def get_receipt_pdf(session: AsyncSession, user: User, payment_id: UUID) -> tuple[str, bytes]:
    """Return the file name and the content."""
    payment = await get_own_payment(session, user, payment_id)
    if payment.status is not PaymentStatus.PAID:
        raise InvalidStatusError("payment", payment.id, payment.status, "get_receipt")
    application = await session.get_one(Application, payment.application_id)
    await session.commit()  # Returns the connection to the pool before rendering.
    return f"receipt-{application.reference}.pdf", await pdf.run_renderer(
        lambda: _render_receipt(payment, application)
    )


def _render_receipt(payment: Payment, application: Application) -> bytes:
    definition, applicant = application.submitted_definition, application.applicant_details
    assert definition is not None
    assert applicant is not None
    assert payment.paid_at is not None
    rows = [
        BilingualRow.from_text("استلمنا من", "Received from", applicant.full_name),
        BilingualRow(
            label_ar="الخدمة", label_en="Service", value_ar=definition.name_ar, value_en=definition.name_en
        ),
        BilingualRow.from_text("رقم الطلب", "Request", str(application.reference)),
        BilingualRow.from_date("تاريخ الدفع", "Paid on", get_local_date(payment.paid_at)),
        _describe_amount("رسوم الخدمة", "Service fee", definition.fee_qar),
    ]
    adjustment = payment.amount_qar - definition.fee_qar
    if adjustment > 0:
        rows.append(_describe_amount("رسوم إضافية", "Additional fee", adjustment))
    elif adjustment < 0:
        rows.append(_describe_amount("تخفيض", "Reduction", -adjustment))

    document = MinistryDocument(f"Payment receipt {application.reference}", payment.paid_at)
    document.write_title("إيصال دفع", "Payment receipt", isolate_left_to_right(str(payment.gateway_ref)))
    document.write_table(rows, _TOTAL_AND_NOTICE_HEIGHT)
    document.write_text("إجمالي المبلغ المدفوع\nTotal paid", pdf.BODY_FONT, 9, pdf.SECONDARY_TEXT_COLOR)
    for language in Language:
        document.write_text(format_amount(payment.amount_qar, language), pdf.STRONG_FONT, 18, pdf.MAROON)
    document.ln(8)
    notice = (
        "صدر هذا الإيصال إلكترونيًا، ولا يحتاج إلى توقيع أو ختم.\n"
        "Issued electronically and valid without a signature or stamp."
    )
    document.write_text(notice, pdf.BODY_FONT, 8, pdf.SECONDARY_TEXT_COLOR)
    return bytes(document.output())


def _describe_amount(label_ar: str, label_en: str, amount: Decimal) -> BilingualRow:
    value_ar, value_en = format_amount(amount, Language.ARABIC), format_amount(amount, Language.ENGLISH)
    return BilingualRow(label_ar=label_ar, label_en=label_en, value_ar=value_ar, value_en=value_en)
