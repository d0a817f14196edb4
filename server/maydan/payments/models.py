from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from maydan.applications.models import Application
from maydan.core.clock import get_now
from maydan.core.database import Entity


class PaymentStatus(StrEnum):
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"


class RefundReason(StrEnum):
    DUPLICATE = "duplicate"
    WRONG_AMOUNT = "wrong_amount"


class Payment(Entity):
    __tablename__ = "payments"
    __table_args__ = (
        CheckConstraint("amount_qar > 0", name="amount_positive"),
        Index(
            "uq_payments_pending", "application_id", unique=True, postgresql_where=text("status = 'pending'")
        ),
        Index("ix_payments_failed", "created_at", postgresql_where=text("status = 'failed'")),
        Index(
            "uq_payments_settled",
            "application_id",
            unique=True,
            postgresql_where=text("status = 'paid' AND refund_reason IS NULL"),
        ),
    )

    application_id: Mapped[UUID] = mapped_column(ForeignKey(Application.id), index=True)
    amount_qar: Mapped[Decimal]
    status: Mapped[PaymentStatus] = mapped_column(default=PaymentStatus.PENDING)
    gateway_ref: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    paid_at: Mapped[datetime | None]
    refund_reason: Mapped[RefundReason | None]
    charged_amount: Mapped[str | None] = mapped_column(doc="Amount and currency that the gateway reported.")
