"""Compares the database and the fakes' records with their expected final counts."""

from collections import Counter
from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.fakes import mailbox, payment_gateway
from maydan.applications.models import Application, StatusEvent
from maydan.licences.models import Licence
from maydan.notifications.models import Notification, OutboxMessage
from maydan.payments.models import Payment, PaymentStatus

# Submitted, UnderReview, AwaitingPayment and Issued; all but UnderReview notify, by SMS and e-mail.
EVENTS_PER_APPLICATION = 4
NOTIFICATIONS_PER_APPLICATION = 3
CHANNEL_COUNT = 2


@dataclass(frozen=True)
class Check:
    name: str
    expected_count: int
    actual_count: int

    @property
    def is_passed(self) -> bool:
        return self.actual_count == self.expected_count


async def run_checks(session: AsyncSession, application_count: int) -> list[Check]:
    notification_count = application_count * NOTIFICATIONS_PER_APPLICATION
    message_count = notification_count * CHANNEL_COUNT
    queries = (
        ("licences with their fee", application_count, select(func.count(Licence.payment_id))),
        ("references", application_count, select(func.count(Application.reference))),
        ("status events", application_count * EVENTS_PER_APPLICATION, select(func.count(StatusEvent.id))),
        (
            "paid payments",
            application_count,
            select(func.count()).where(Payment.status == PaymentStatus.PAID),
        ),
        ("payments to refund", 0, select(func.count(Payment.refund_reason))),
        ("inbox entries", notification_count, select(func.count(Notification.id))),
        ("outbox rows delivered", message_count, select(func.count(OutboxMessage.delivered_at))),
    )
    charge_counts = Counter(
        payment.order.reference
        for payment in payment_gateway.payments.values()
        if payment.status is PaymentStatus.PAID
    )
    return [
        *[Check(name, expected, (await session.scalars(query)).one()) for name, expected, query in queries],
        Check("applications charged once", application_count, list(charge_counts.values()).count(1)),
        Check("distinct messages received", message_count, len(set(mailbox.sent_messages))),
    ]


def count_duplicate_messages() -> int:
    """Delivery is at least once: a worker that dies between sending and committing sends again."""
    return len(mailbox.sent_messages) - len(set(mailbox.sent_messages))
