from uuid import UUID

import pytest

from dev.fakes.payment_gateway import sign_message
from maydan.payments.gateway import HttpPaymentGateway, PaymentReport
from maydan.payments.models import Payment
from maydan.payments.settlement import reconcile_payment
from tests.support import get_error


async def get_status(client, application):
    return (await client.get_json(f"/applications/{application['id']}"))["status"]


async def send_callback(client, checkout, status, amount="150.00", currency="QAR", headers=None):
    report = PaymentReport(
        payment_id=checkout["payment"]["id"],
        gateway_ref="GW-1",
        status=status,
        amount=amount,
        currency=currency,
    )
    body, signed_headers = sign_message(report)
    return await client.post("/payments/callback", content=body, headers=signed_headers | (headers or {}))


@pytest.mark.parametrize(
    ("outcome", "expected_status"),
    [("pay", "issued"), ("fail", "awaitingPayment"), ("pending", "awaitingPayment")],
)
async def test_only_a_successful_payment_issues(
    visitor, applicant, application, checkout, outcome, expected_status
):
    await visitor.post(checkout["pageUrl"], data={"outcome": outcome})
    assert await get_status(applicant, application) == expected_status


async def test_pay_resumes_the_pending_payment(applicant, application, checkout):
    assert (await applicant.post(f"/applications/{application['id']}/payments")).json() == checkout


async def test_unapproved_application_is_not_payable(factory, applicant):
    application = await factory.create_application(applicant, "submitted")
    assert get_error(await applicant.post(f"/applications/{application['id']}/payments")) == (
        409,
        "invalid_status",
    )


async def test_callback_with_a_wrong_signature_responds_401(visitor, checkout):
    response = await send_callback(visitor, checkout, "paid", headers={"X-Signature": "0" * 64})
    assert get_error(response) == (401, "invalid_signature")


@pytest.mark.parametrize("mismatch", [{"amount": "149.99"}, {"currency": "USD"}], ids=str)
async def test_wrong_amount_is_refunded_and_issues_nothing(
    visitor, applicant, application, checkout, session, mismatch
):
    await send_callback(visitor, checkout, "paid", **mismatch)
    payment = await session.get_one(Payment, UUID(checkout["payment"]["id"]))
    assert (await get_status(applicant, application), payment.refund_reason) == (
        "awaitingPayment",
        "wrong_amount",
    )


async def test_paid_never_regresses(visitor, applicant, checkout):
    await send_callback(visitor, checkout, "paid")
    await send_callback(visitor, checkout, "failed")
    assert (await applicant.post(f"/payments/{checkout['payment']['id']}/refresh")).json()["status"] == "paid"


async def test_late_success_after_a_failure_issues(visitor, applicant, application, checkout):
    await send_callback(visitor, checkout, "failed")
    await send_callback(visitor, checkout, "paid")
    assert await get_status(applicant, application) == "issued"


async def test_second_success_is_recorded_for_refund(visitor, applicant, application, checkout, session):
    await send_callback(visitor, checkout, "failed")
    second_checkout = (await applicant.post(f"/applications/{application['id']}/payments")).json()
    await send_callback(visitor, second_checkout, "paid")
    await send_callback(visitor, checkout, "paid")
    assert (await session.get_one(Payment, UUID(checkout["payment"]["id"]))).refund_reason == "duplicate"


async def test_refresh_finds_a_payment_whose_callback_was_lost(visitor, applicant, checkout):
    await visitor.post(checkout["pageUrl"], data={"outcome": "pay_without_callback"})
    assert (await applicant.post(f"/payments/{checkout['payment']['id']}/refresh")).json()["status"] == "paid"


async def test_periodic_query_issues_after_a_lost_callback(
    visitor, applicant, application, checkout, session, resources
):
    await visitor.post(checkout["pageUrl"], data={"outcome": "pay_without_callback"})
    await reconcile_payment(session, HttpPaymentGateway(resources), UUID(checkout["payment"]["id"]))
    await session.commit()
    assert await get_status(applicant, application) == "issued"
