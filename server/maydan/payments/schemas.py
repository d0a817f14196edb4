from datetime import datetime
from decimal import Decimal
from uuid import UUID

from pydantic import Field

from maydan.core.schemas import Schema
from maydan.payments.models import PaymentStatus


class PaymentResponse(Schema):
    id: UUID
    application_id: UUID
    amount_qar: Decimal
    status: PaymentStatus
    gateway_ref: str | None
    paid_at: datetime | None


class CheckoutResponse(Schema):
    payment: PaymentResponse
    page_url: str = Field(description="The gateway's hosted page.")
    return_url: str = Field(description="Where the hosted page navigates when it is finished.")
