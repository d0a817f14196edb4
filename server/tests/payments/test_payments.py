from datetime import timedelta
from unittest.mock import AsyncMock, Mock
from uuid import UUID

import pytest

from maydan.applications import transitions
from maydan.applications.models import Application
from maydan.core.errors import UpstreamError
from maydan.licences.models import Licence
from maydan.payments import settlement
from maydan.payments.gateway import HttpPaymentGateway
from maydan.payments.models import Payment, PaymentStatus
from maydan.payments.settlement import reconcile_payment
from tests.payments.support import send_callback, start_checkout
from tests.support import count_rows, get_application, get_error

AMOUNT_MISMATCHES = [{"amount": "149.99"}, {"currency": "USD"}]


async def get_status(client, application):
    return (await get_application(client, application))["status"]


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
    assert (await start_checkout(applicant, application)).json() == checkout


async def test_unapproved_application_is_not_payable(factory, applicant):
    application = await factory.create_application(applicant, "submitted")
    response = await start_checkout(applicant, application)
    assert get_error(response) == (409, "invalid_status")


async def test_callback_with_a_wrong_signature_responds_401(visitor, checkout):
    response = await send_callback(visitor, checkout, "paid", headers={"X-Signature": "0" * 64})
    assert get_error(response) == (401, "invalid_signature")


@pytest.mark.parametrize("mismatch", AMOUNT_MISMATCHES, ids=str)
async def test_wrong_amount_is_recorded_for_refund(visitor, checkout, session, mismatch):
    await send_callback(visitor, checkout, "paid", **mismatch)
    payment = await session.get_one(Payment, UUID(checkout["payment"]["id"]))
    assert payment.refund_reason == "wrong_amount"


@pytest.mark.parametrize("mismatch", AMOUNT_MISMATCHES, ids=str)
async def test_wrong_amount_issues_nothing(visitor, applicant, application, checkout, mismatch):
    await send_callback(visitor, checkout, "paid", **mismatch)
    assert await get_status(applicant, application) == "awaitingPayment"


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
    second_checkout = (await start_checkout(applicant, application)).json()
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


@pytest.mark.parametrize(
    ("status", "age_minutes", "is_queried"),
    [("pending", 600, True), ("failed", 59, True), ("failed", 61, False), ("paid", 0, False)],
)
async def test_periodic_task_queries_payments_that_may_yet_succeed(
    visitor, checkout, session, monkeypatch, time_machine, status, age_minutes, is_queried
):
    await send_callback(visitor, checkout, status)
    time_machine.shift(timedelta(minutes=age_minutes))
    monkeypatch.setattr(settlement, "enqueue_after_commit", enqueue := Mock())
    await settlement.enqueue_pending_payments(session)
    assert enqueue.called is is_queried


async def test_payment_row_commits_before_the_gateway_is_called(applicant, application, session, monkeypatch):
    error = UpstreamError("gateway_unavailable", "connection refused")
    monkeypatch.setattr(HttpPaymentGateway, "create_hosted_page", AsyncMock(side_effect=error))
    response = await start_checkout(applicant, application)
    assert (response.status_code, await count_rows(session, Payment)) == (503, 1)


async def test_failure_during_issuance_commits_nothing(visitor, application, checkout, session, monkeypatch):
    monkeypatch.setattr(transitions, "publish_application_change", AsyncMock(side_effect=ConnectionError))
    response = await send_callback(visitor, checkout, "paid")
    paid_count = await count_rows(session, Payment, Payment.status == PaymentStatus.PAID)
    assert (response.status_code, paid_count) == (500, 0)
    assert await count_rows(session, Licence) == 0
    assert (await session.get_one(Application, UUID(application["id"]))).status == "awaitingPayment"
