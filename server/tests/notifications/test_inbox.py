import pytest

from dev.fakes.mailbox import sent_messages
from maydan.accounts.models import User
from maydan.core.text import Language
from maydan.notifications.messages import Message
from maydan.notifications.models import NotificationKind
from maydan.notifications.service import notify_user

ALL_OFF = {"pushEnabled": False, "expiryRemindersEnabled": False}


async def get_unread_count(client):
    return (await client.get_json("/notifications/unread-count"))["unreadCount"]


async def send_notification(factory, client, kind, body="Body"):
    messages = dict.fromkeys(Language, Message("Title", body))
    async with factory.resources.session_factory.begin() as session:
        user = await session.get_one(User, client.user.id)
        await notify_user(session, user, kind, messages, None)
    await factory.deliver_outbox()


def get_email():
    return next(message for message in sent_messages if message.channel == "email")


async def test_reading_an_entry_lowers_the_unread_count(factory, applicant):
    await factory.create_application(applicant, "returned")
    entry = (await applicant.get_json("/notifications"))["items"][0]
    await applicant.post(f"/notifications/{entry['id']}/read")
    assert await get_unread_count(applicant) == 1


async def test_mark_all_read_affects_only_the_caller(factory, applicant):
    other_applicant = await factory.create_applicant()
    for client in (applicant, other_applicant):
        await factory.create_application(client, "returned")
    await applicant.post("/notifications/read")
    assert (await get_unread_count(applicant), await get_unread_count(other_applicant)) == (0, 2)


async def test_preferences_are_stored(applicant):
    await applicant.put("/me/notification-preferences", json=ALL_OFF)
    assert await applicant.get_json("/me/notification-preferences") == ALL_OFF


async def test_disabled_expiry_reminder_is_not_sent(factory, applicant):
    await applicant.put("/me/notification-preferences", json=ALL_OFF)
    await send_notification(factory, applicant, NotificationKind.LICENCE_EXPIRING)
    assert (await get_unread_count(applicant), sent_messages) == (0, [])


async def test_outcome_goes_by_sms_and_email_with_every_preference_off(factory, applicant):
    await applicant.post("/devices", json={"platform": "ios", "token": "device-1"})
    await applicant.put("/me/notification-preferences", json=ALL_OFF)
    await send_notification(factory, applicant, NotificationKind.REJECTED)
    assert sorted(message.channel for message in sent_messages) == ["email", "sms"]


@pytest.mark.parametrize("kind", NotificationKind)
async def test_email_has_a_text_and_an_html_part(factory, applicant, kind):
    await send_notification(factory, applicant, kind, "2027-000123")
    assert "2027-000123" in get_email().text
    assert "2027-000123" in get_email().html


async def test_arabic_email_is_right_to_left(factory):
    applicant = await factory.create_applicant(language=Language.ARABIC)
    await send_notification(factory, applicant, NotificationKind.ISSUED)
    assert '<html lang="ar" dir="rtl">' in get_email().html


async def test_email_escapes_markup(factory, applicant):
    await send_notification(factory, applicant, NotificationKind.ISSUED, "<b>Club</b>")
    assert "&lt;b&gt;Club" in get_email().html
