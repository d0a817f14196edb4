from datetime import timedelta

import pytest
from sqlalchemy import select

from maydan.applications.reminders import send_expiry_reminders
from maydan.notifications.models import Notification, NotificationKind
from tests.support import revoke_licence, start_renewal


async def run_reminders(session):
    """Run the periodic task, and return the licence id of every reminder sent so far."""
    await send_expiry_reminders(session)
    await session.commit()
    statement = select(Notification.licence_id).where(Notification.kind == NotificationKind.LICENCE_EXPIRING)
    return [str(licence_id) for licence_id in await session.scalars(statement)]


async def test_reminders_are_sent_30_and_7_days_before_expiry(factory, applicant, session, time_machine):
    await factory.create_licence(applicant, remaining_days=32)
    reminder_counts = {}
    for remaining_days in range(32, -3, -1):
        reminder_counts.setdefault(len(await run_reminders(session)), remaining_days)
        time_machine.shift(timedelta(days=1))
    assert reminder_counts == {0: 32, 1: 30, 2: 7}


async def test_licence_past_both_thresholds_gets_one_reminder(factory, applicant, session):
    licence = await factory.create_licence(applicant, remaining_days=3)
    await run_reminders(session)
    assert await run_reminders(session) == [licence["id"]]


@pytest.mark.parametrize(("status", "expected_count"), [("draft", 1), ("submitted", 0), ("rejected", 1)])
async def test_submitted_renewal_stops_reminders(factory, applicant, session, status, expected_count):
    licence = await factory.create_licence(applicant, remaining_days=30)
    await factory.advance_application(applicant, (await start_renewal(applicant, licence)).json(), status)
    assert len(await run_reminders(session)) == expected_count


async def test_short_permit_gets_no_reminder(factory, applicant, session):
    await factory.create_licence(applicant, "ART-05", remaining_days=5)
    assert await run_reminders(session) == []


async def test_revoked_licence_gets_no_reminder(factory, applicant, session):
    await revoke_licence(await factory.create_licence(applicant, remaining_days=5))
    assert await run_reminders(session) == []
