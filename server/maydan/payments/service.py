"""The applicant's payment operations."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import Application, ApplicationStatus
from maydan.applications.queries import get_application, is_owned_by
from maydan.core.errors import InvalidStatusError, NotFoundError
from maydan.payments.gateway import CURRENCY, CheckoutOrder, PaymentGateway
from maydan.payments.models import Payment, PaymentStatus
from maydan.payments.schemas import CheckoutResponse, PaymentResponse
from maydan.payments.settlement import reconcile_payment
from maydan.settings import Settings


async def start_checkout(
    session: AsyncSession, settings: Settings, gateway: PaymentGateway, user: User, application_id: UUID
) -> CheckoutResponse:
    """Resume the application's pending payment, or create one."""
    application = await get_application(session, application_id, is_owned_by(user), lock=True)
    if application.status is not ApplicationStatus.AWAITING_PAYMENT:
        raise InvalidStatusError("application", application.id, application.status, "pay")
    assert application.reference is not None
    payment = await session.scalar(
        select(Payment).where(
            Payment.application_id == application.id, Payment.status == PaymentStatus.PENDING
        )
    )
    if payment is None:
        payment = Payment(application_id=application.id, amount_qar=application.fee_qar)
        session.add(payment)
    # The row commits first, so that the gateway never holds a payment that the database lacks.
    await session.commit()

    order = CheckoutOrder(
        payment_id=payment.id,
        amount=payment.amount_qar,
        currency=CURRENCY,
        reference=application.reference,
        language=user.language,
        return_url=f"{settings.public_url}/payments/return",
        callback_url=f"{settings.public_url}/payments/callback",
    )
    hosted_page = await gateway.create_hosted_page(order)
    payment.gateway_ref = hosted_page.gateway_ref
    return CheckoutResponse(
        payment=PaymentResponse.model_validate(payment),
        page_url=hosted_page.page_url,
        return_url=order.return_url,
    )


async def refresh_payment(
    session: AsyncSession, gateway: PaymentGateway, user: User, payment_id: UUID
) -> PaymentResponse:
    """Return the payment, after querying the gateway if it is still pending."""
    payment = await get_own_payment(session, user, payment_id)
    if payment.status is PaymentStatus.PENDING:
        await session.commit()
        await reconcile_payment(session, gateway, payment.id)
    return PaymentResponse.model_validate(payment)


async def list_payments(session: AsyncSession, user: User, application_id: UUID) -> list[PaymentResponse]:
    application = await get_application(session, application_id, is_owned_by(user))
    payments = await session.scalars(
        select(Payment).where(Payment.application_id == application.id).order_by(Payment.created_at.desc())
    )
    return [PaymentResponse.model_validate(payment) for payment in payments]


async def get_own_payment(session: AsyncSession, user: User, payment_id: UUID) -> Payment:
    payment = await session.scalar(
        select(Payment).join(Application).where(Payment.id == payment_id, is_owned_by(user))
    )
    if payment is None:
        raise NotFoundError("payment", payment_id)
    return payment
