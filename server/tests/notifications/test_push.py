from datetime import timedelta

import pytest
from sqlalchemy import select

from maydan.notifications.models import Device
from tests.support import find_free_port, get_error, get_sent_messages


async def register_device(client, token="device-1"):
    return await client.post("/devices", json={"platform": "ios", "token": token})


def get_pushed_tokens():
    return sorted(message.recipient for message in get_sent_messages("push"))


@pytest.fixture
async def pending_push(factory, applicant):
    await register_device(applicant)
    await factory.create_application(applicant, "submitted")


async def test_each_device_gets_one_push(factory, applicant):
    await register_device(applicant)
    await register_device(applicant)
    await register_device(await factory.authenticate_user(applicant.user), "device-2")
    await factory.create_application(applicant, "submitted")
    await factory.deliver_outbox()
    assert get_pushed_tokens() == ["device-1", "device-2"]


async def test_inbox_entry_lists_the_push_channel(applicant, pending_push):
    [entry] = (await applicant.get_json("/notifications"))["items"]
    assert entry["channels"] == ["inapp", "sms", "email", "push"]


async def test_sign_out_cancels_a_pending_push(factory, applicant, pending_push):
    await applicant.delete("/auth/session")
    await factory.deliver_outbox()
    assert get_pushed_tokens() == []


async def test_next_user_of_a_device_gets_no_push_of_the_previous_one(factory, pending_push):
    await register_device(await factory.create_applicant())
    await factory.deliver_outbox()
    assert get_pushed_tokens() == []


async def test_revoked_session_cannot_register_a_device(applicant):
    await applicant.delete("/auth/session")
    assert get_error(await register_device(applicant)) == (401, "session_expired")


async def test_token_that_the_gateway_reports_gone_is_deleted(factory, applicant, session):
    await register_device(applicant, "gone-1")
    await factory.create_application(applicant, "submitted")
    await factory.deliver_outbox()
    assert await session.scalar(select(Device)) is None


async def test_push_is_retried_after_an_outage(factory, resources, pending_push, monkeypatch, time_machine):
    with monkeypatch.context() as patch:
        patch.setattr(resources.settings.push_gateway, "url", f"http://127.0.0.1:{find_free_port()}")
        await factory.deliver_outbox()
    assert get_pushed_tokens() == []
    time_machine.shift(timedelta(seconds=16))
    await factory.deliver_outbox()
    assert get_pushed_tokens() == ["device-1"]


async def test_push_channel_is_absent_without_a_gateway(factory, resources, applicant, monkeypatch):
    monkeypatch.setattr(resources.settings, "push_gateway", None)
    await register_device(applicant)
    await factory.create_application(applicant, "submitted")
    [entry] = (await applicant.get_json("/notifications"))["items"]
    assert "push" not in entry["channels"]
