import csv
from io import StringIO
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from dev.fakes import mailbox
from maydan.notifications.models import Channel, OutboxMessage
from maydan.operations.csv_export import create_csv
from maydan.payments.models import Payment, PaymentStatus, RefundReason
from tests.support import decide_application, run_cli


def parse_csv(content):
    return list(csv.DictReader(StringIO(content.decode("utf-8-sig"))))


async def get_report(*arguments):
    result = await run_cli("report", *arguments)
    assert result.exit_code == 0, result.output
    return parse_csv(result.stdout_bytes)


@pytest.fixture
async def duplicate_payment(factory, applicant, session):
    application = await factory.create_application(applicant, "issued")
    payment = Payment(
        application_id=UUID(application["id"]),
        amount_qar=150,
        status=PaymentStatus.PAID,
        refund_reason=RefundReason.DUPLICATE,
        charged_amount="150.00 QAR",
    )
    session.add(payment)
    await session.commit()
    return payment


@pytest.fixture
async def failed_sms(factory, applicant, session):
    await factory.create_application(applicant, "submitted")
    message_id = await session.scalar(
        update(OutboxMessage)
        .where(OutboxMessage.channel == Channel.SMS)
        .values(next_attempt_at=None, last_error="status=403")
        .returning(OutboxMessage.id)
    )
    await session.commit()
    await factory.deliver_outbox()
    mailbox.sent_messages.clear()
    return str(message_id)


async def test_refund_report_omits_the_payment_that_issued_the_licence(duplicate_payment):
    (row,) = await get_report("refunds")
    assert (row["payment_id"], row["charged_amount"]) == (str(duplicate_payment.id), "150.00 QAR")


async def test_refund_report_omits_payments_before_since(duplicate_payment):
    assert await get_report("refunds", "--since", "2099-01-01") == []


async def test_delivery_report_lists_only_failures(failed_sms):
    (row,) = await get_report("failed-deliveries")
    assert (row["message_id"], row["last_error"]) == (failed_sms, "status=403")


@pytest.mark.parametrize("retry_all", [False, True])
async def test_retry_delivers_only_the_failed_message(factory, failed_sms, retry_all):
    await run_cli("retry-deliveries", "--all" if retry_all else failed_sms)
    await factory.deliver_outbox()
    assert len(mailbox.sent_messages) == 1


async def test_retry_with_an_unknown_id_changes_nothing(failed_sms):
    assert (await run_cli("retry-deliveries", failed_sms, str(uuid4()))).exit_code == 1
    assert len(await get_report("failed-deliveries")) == 1


async def test_audit_trail_is_chronological(factory, applicant):
    application = await factory.create_application(applicant, "issued")
    events = [row["event"] for row in await get_report("audit-trail", application["reference"])]
    assert events[:4] == ["status_changed"] * 3 + ["payment_paid"]
    assert sorted(events[4:]) == ["licence_issued", "status_changed"]


async def test_audit_trail_names_the_reviewer_and_the_note(factory, applicant, reviewer):
    application = await factory.create_application(applicant, "underReview")
    await decide_application(reviewer, application, "reject", note="العقد منتهي")
    row = (await get_report("audit-trail", application["reference"]))[-1]
    assert (row["actor_name"], row["note"]) == (reviewer.user.full_name, "العقد منتهي")


async def test_audit_trail_of_an_unknown_reference_fails(resources):
    result = await run_cli("report", "audit-trail", "2020-000001")
    assert (result.exit_code, "2020-000001" in result.stderr) == (1, True)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("=1+1", "'=1+1"), (" @A1", "' @A1"), ("a;-2", "a;'-2"), ("2027-000123", "2027-000123")],
)
def test_csv_cell_is_never_a_formula(text, expected):
    assert parse_csv(create_csv(["note"], [[text]])) == [{"note": expected}]
