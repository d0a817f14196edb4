from dev.fakes.mailbox import sent_messages
from maydan.notifications.models import NotificationKind
from tests.notifications.support import send_notification
from tests.support import get_sent_channels

DISABLED_PREFERENCES = {"pushEnabled": False, "expiryRemindersEnabled": False}


async def get_unread_count(client):
    return (await client.get_json("/notifications/unread-count"))["unreadCount"]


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
    await applicant.put("/me/notification-preferences", json=DISABLED_PREFERENCES)
    assert await applicant.get_json("/me/notification-preferences") == DISABLED_PREFERENCES


async def test_disabled_expiry_reminder_is_not_sent(factory, applicant):
    await applicant.put("/me/notification-preferences", json=DISABLED_PREFERENCES)
    await send_notification(factory, applicant, NotificationKind.LICENCE_EXPIRING)
    assert (await get_unread_count(applicant), sent_messages) == (0, [])


async def test_outcome_goes_by_sms_and_email_with_every_preference_disabled(factory, applicant):
    await applicant.post("/devices", json={"platform": "ios", "token": "device-1"})
    await applicant.put("/me/notification-preferences", json=DISABLED_PREFERENCES)
    await send_notification(factory, applicant, NotificationKind.REJECTED)
    assert get_sent_channels() == ["email", "sms"]


async def test_entry_names_the_subject(factory, applicant):
    await factory.create_application(applicant, "submitted", centre_name="Souq Copies")
    assert (await applicant.get_json("/notifications"))["items"][0]["subject"] == "Souq Copies"


async def test_sms_and_email_omit_the_subject(factory, applicant):
    await factory.create_application(applicant, "submitted", centre_name="Souq Copies")
    await factory.deliver_outbox()
    assert ["Souq Copies" in message.text for message in sent_messages] == [False, False]
