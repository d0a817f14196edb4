from datetime import timedelta
from unittest.mock import AsyncMock, Mock

import pytest
from sqlalchemy import select

from maydan.core.clock import get_now
from maydan.core.text import Language
from maydan.notifications import outbox
from maydan.notifications.models import Channel, OutboxMessage
from tests.accounts.support import update_profile
from tests.support import count_rows, decide_application, find_free_port, get_sent_channels, get_sent_messages


@pytest.fixture
def smtp_outage(resources, monkeypatch):
    monkeypatch.setattr(resources.settings.smtp, "port", find_free_port())


async def test_inbox_has_one_entry_per_notified_transition(factory, applicant):
    await factory.create_application(applicant, "issued")
    page = await applicant.get_json("/notifications")
    assert [item["kind"] for item in page["items"]] == ["issued", "awaitingPayment", "submitted"]


async def test_arabic_sms_marks_the_direction_of_the_reference(factory):
    application = await factory.create_application(
        await factory.create_applicant(language=Language.ARABIC), "submitted"
    )
    await factory.deliver_outbox()
    sms = get_sent_messages("sms")[0]
    assert sms.text.endswith(f"الطلب رقم \u200e{application['reference']}\u200f")


async def test_delivered_message_is_not_sent_again(factory, applicant):
    await factory.create_application(applicant, "submitted")
    await factory.deliver_outbox()
    await factory.deliver_outbox()
    assert get_sent_channels() == ["email", "sms"]


async def test_smtp_outage_does_not_delay_the_sms(factory, applicant, smtp_outage):
    await factory.create_application(applicant, "submitted")
    await factory.deliver_outbox()
    assert get_sent_channels() == ["sms"]


async def test_failed_email_is_retried_after_the_backoff(
    factory, applicant, smtp_outage, monkeypatch, time_machine
):
    await factory.create_application(applicant, "submitted")
    await factory.deliver_outbox()
    monkeypatch.undo()
    time_machine.shift(timedelta(seconds=16))
    await factory.deliver_outbox()
    assert get_sent_channels() == ["email", "sms"]


async def test_retries_end_after_24_hours(factory, applicant, smtp_outage, session, time_machine):
    await factory.create_application(applicant, "submitted")
    time_machine.shift(timedelta(hours=25))
    await factory.deliver_outbox()
    message = await session.scalar(select(OutboxMessage).where(OutboxMessage.channel == Channel.EMAIL))
    assert (message.next_attempt_at, message.delivered_at) == (None, None)


async def test_outcome_sms_goes_to_the_submitted_number_while_a_new_one_is_unverified(factory, applicant):
    application = await factory.create_application(applicant, "submitted")
    (await update_profile(applicant, mobile="55123456")).raise_for_status()
    await factory.advance_application(applicant, application, "rejected")
    await factory.deliver_outbox()
    assert [message.recipient for message in get_sent_messages("sms")] == ["+97433123456"] * 2


async def test_deleted_account_gets_no_outcome_message(factory, applicant, reviewer, session):
    application = await factory.create_application(applicant, "underReview")
    await applicant.delete("/me")
    (await decide_application(reviewer, application, "approve")).raise_for_status()
    assert await count_rows(session, OutboxMessage) == 0


async def test_unexpected_delivery_error_backs_off(factory, applicant, session, monkeypatch):
    await factory.create_application(applicant, "submitted")
    monkeypatch.setattr(outbox, "send_message", AsyncMock(side_effect=ValueError))
    await factory.deliver_outbox()
    assert await count_rows(session, OutboxMessage, OutboxMessage.next_attempt_at > get_now()) == 2


async def test_waiting_message_is_requeued_at_doubling_intervals(
    factory, applicant, session, monkeypatch, time_machine
):
    time_machine.move_to(get_now(), tick=False)
    await factory.create_application(applicant, "submitted")
    requeue_counts = []
    for _ in range(8):
        time_machine.shift(timedelta(seconds=15))
        monkeypatch.setattr(outbox, "enqueue_after_commit", enqueue := Mock())
        await outbox.requeue_due_messages(session)
        requeue_counts.append(enqueue.call_count)
    assert requeue_counts == [2, 2, 0, 2, 0, 0, 0, 2]
