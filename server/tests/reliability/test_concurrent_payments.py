import pytest

from maydan.licences.models import Licence
from maydan.notifications.models import OutboxMessage
from maydan.payments.models import Payment
from tests.payments.support import send_callback, start_checkout
from tests.reliability.concurrency import get_status_codes, send_concurrently
from tests.support import count_rows, get_application


@pytest.fixture
async def application(factory, applicant):
    return await factory.create_application(applicant, "awaitingPayment")


async def test_pay_on_two_phones_yields_one_payment(resources, applicant, application, create_second_client):
    clients = (applicant, await create_second_client(applicant))
    requests = [start_checkout(client, application) for client in clients]
    first, second = await send_concurrently(resources, "payments", *requests)
    assert first.json()["payment"]["id"] == second.json()["payment"]["id"]


async def test_two_successful_payments_yield_one_licence_and_one_refund(
    resources, session, visitor, applicant, application
):
    first_checkout = (await start_checkout(applicant, application)).json()
    await send_callback(visitor, first_checkout, "failed")
    second_checkout = (await start_checkout(applicant, application)).json()
    requests = [send_callback(visitor, checkout, "paid") for checkout in (first_checkout, second_checkout)]
    responses = await send_concurrently(resources, "payments", *requests)
    refund_count = await count_rows(session, Payment, Payment.refund_reason == "duplicate")
    assert get_status_codes(responses) == [204, 204]
    assert (await count_rows(session, Licence), refund_count) == (1, 1)


async def test_callback_concurrent_with_status_query_makes_and_sends_one_transition(
    resources, session, visitor, applicant, application, create_second_client
):
    checkout = (await start_checkout(applicant, application)).json()
    await visitor.post(checkout["pageUrl"], data={"outcome": "pay_without_callback"})
    earlier_message_count = await count_rows(session, OutboxMessage)
    responses = await send_concurrently(
        resources,
        "payments",
        send_callback(visitor, checkout, "paid"),
        (await create_second_client(applicant)).post(f"/payments/{checkout['payment']['id']}/refresh"),
    )
    assert get_status_codes(responses) == [200, 204]
    assert len((await get_application(applicant, application))["events"]) == len(application["events"]) + 1
    assert await count_rows(session, OutboxMessage) == earlier_message_count + 2
    assert await count_rows(session, Payment, Payment.refund_reason.is_not(None)) == 0


async def test_failure_concurrent_with_success_ends_paid(resources, visitor, applicant, application):
    checkout = (await start_checkout(applicant, application)).json()
    requests = [send_callback(visitor, checkout, status) for status in ("paid", "failed")]
    await send_concurrently(resources, "payments", *requests)
    payments = await applicant.get_json(f"/applications/{application['id']}/payments")
    assert [payment["status"] for payment in payments] == ["paid"]
