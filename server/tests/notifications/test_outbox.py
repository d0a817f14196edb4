from datetime import timedelta

import pytest
from sqlalchemy import select

from dev.fakes.mailbox import sent_messages
from maydan.core.text import Language
from maydan.notifications.models import Channel, OutboxMessage
from tests.support import find_free_port


@pytest.fixture
def stop_smtp(resources, monkeypatch):
    monkeypatch.setattr(resources.settings.smtp, "port", find_free_port())


def get_sent_channels():
    return sorted(message.channel for message in sent_messages)


async def test_inbox_has_one_entry_per_notified_transition(factory, applicant):
    await factory.create_application(applicant, "issued")
    page = await applicant.get_json("/notifications")
    assert [item["kind"] for item in page["items"]] == ["issued", "awaitingPayment", "submitted"]


async def test_arabic_sms_marks_the_direction_of_the_reference(factory):
    application = await factory.create_application(
        await factory.create_applicant(language=Language.ARABIC), "submitted"
    )
    await factory.deliver_outbox()
    sms = next(message for message in sent_messages if message.channel == "sms")
    assert sms.text.endswith(f"الطلب رقم \u200e{application['reference']}\u200f")


async def test_delivered_message_is_not_sent_again(factory, applicant):
    await factory.create_application(applicant, "submitted")
    await factory.deliver_outbox()
    await factory.deliver_outbox()
    assert get_sent_channels() == ["email", "sms"]


async def test_smtp_outage_does_not_hold_back_the_sms(factory, applicant, stop_smtp):
    await factory.create_application(applicant, "submitted")
    await factory.deliver_outbox()
    assert get_sent_channels() == ["sms"]


async def test_failed_email_is_retried_after_the_backoff(
    factory, applicant, stop_smtp, monkeypatch, time_machine
):
    await factory.create_application(applicant, "submitted")
    await factory.deliver_outbox()
    monkeypatch.undo()
    time_machine.shift(timedelta(seconds=16))
    await factory.deliver_outbox()
    assert get_sent_channels() == ["email", "sms"]


async def test_retries_end_after_24_hours(factory, applicant, stop_smtp, session, time_machine):
    await factory.create_application(applicant, "submitted")
    time_machine.shift(timedelta(hours=25))
    await factory.deliver_outbox()
    message = await session.scalar(select(OutboxMessage).where(OutboxMessage.channel == Channel.EMAIL))
    assert (message.next_attempt_at, message.delivered_at) == (None, None)
