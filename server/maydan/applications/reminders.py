"""Expiry reminders for renewable licences."""

from datetime import timedelta

from sqlalchemy import or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.queries import get_subject
from maydan.applications.renewal_rules import is_renewal_due
from maydan.core.clock import get_today
from maydan.licences.messages import create_expiry_messages
from maydan.licences.models import Licence
from maydan.notifications.models import NotificationKind
from maydan.notifications.service import notify_user

# Ascending, so that a licence which has passed both thresholds gets one reminder.
REMINDER_DAYS = (7, 30)


async def send_expiry_reminders(session: AsyncSession) -> None:
    """Send each reminder once, unless a renewal has been submitted."""
    today = get_today()
    for day_count in REMINDER_DAYS:
        due_licences = await session.execute(
            select(Licence, User)
            .join(User, User.id == Licence.owner_id)
            .where(
                is_renewal_due(),
                Licence.valid_to.between(today, today + timedelta(days=day_count)),
                or_(Licence.last_reminder_days.is_(None), Licence.last_reminder_days > day_count),
            )
            .with_for_update(of=Licence, key_share=True, skip_locked=True)
        )
        for licence, owner in due_licences:
            licence.last_reminder_days = day_count
            messages = create_expiry_messages(licence)
            await notify_user(
                session,
                owner,
                NotificationKind.LICENCE_EXPIRING,
                messages,
                licence.application_id,
                subject=await get_subject(session, licence.application_id),
                licence_id=licence.id,
            )
