from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field, computed_field

from maydan.core.schemas import Schema
from maydan.licences.service import get_receipt_url
from maydan.payments.models import PaymentStatus


class PaymentResponse(Schema):
    id: UUID
    application_id: UUID
    amount_qar: Decimal
    status: PaymentStatus
    gateway_ref: str | None
    paid_at: datetime | None

    @computed_field
    def receipt_url(self) -> str | None:
        return get_receipt_url(self.id) if self.status is PaymentStatus.PAID else None


class CheckoutResponse(Schema):
    payment: PaymentResponse
    page_url: str = Field(description="The gateway's hosted page.")
    return_url: str = Field(description="Where the hosted page navigates when it is finished.")
