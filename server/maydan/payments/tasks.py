from uuid import UUID

from celery import shared_task

from maydan.core.runners import task_runner
from maydan.payments import settlement
from maydan.payments.gateway import HttpPaymentGateway


@shared_task(name=settlement.RECONCILE_PAYMENT_TASK)
def reconcile_payment(payment_id: str) -> None:
    task_runner.run_operation(
        lambda session, resources: settlement.reconcile_payment(
            session, HttpPaymentGateway(resources), UUID(payment_id)
        )
    )


@shared_task(name="payments.enqueue_pending_payments")
def enqueue_pending_payments() -> None:
    task_runner.run_operation(lambda session, _: settlement.enqueue_pending_payments(session))
