"""Account deletion. The `User` row remains, without personal data, for the records that refer to it."""

import logging

from sqlalchemy import any_, delete, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.apple_relay import revoke_apple_accounts
from maydan.accounts.models import AuthSession, Identity, MobileCode, Role, StaffInvitation, User
from maydan.applications.models import Application, Document, Submission
from maydan.applications.queries import get_latest_submission, is_owned_by
from maydan.applications.transitions import TRANSITIONS, Action, apply_transition
from maydan.core.changes import ChangeKind, publish_change
from maydan.core.resources import Resources
from maydan.notifications.models import Notification

logger = logging.getLogger(__name__)


async def delete_account(session: AsyncSession, resources: Resources, user: User) -> None:
    """Erase everything in one transaction. If Apple is unreachable, nothing changes."""
    await revoke_apple_accounts(session, resources, user)
    storage_keys = await _close_applications(session, user)
    # Devices, refresh tokens and outbox rows are deleted by cascade.
    for model in (Notification, AuthSession, Identity, MobileCode, StaffInvitation):
        await session.execute(delete(model).where(model.user_id == user.id))
    await session.refresh(user, with_for_update={"key_share": True})
    user.full_name = user.id_number = user.mobile = user.email = ""
    user.mobile_verified = user.expiry_reminders_enabled = False
    user.role = Role.APPLICANT
    user.department_id = None
    await publish_change(session, ChangeKind.ACCESS, user.id, user.id)
    await session.commit()

    for storage_key in storage_keys:
        try:
            await resources.storage.delete_file(storage_key)
        except OSError:
            logger.exception("deleting storage_key=%s of a deleted account failed", storage_key)


async def _close_applications(session: AsyncSession, user: User) -> set[str]:
    """Erase what was never submitted and withdraw what can be. Return the storage keys now unused."""
    statement = select(Application).where(is_owned_by(user)).order_by(Application.id).with_for_update()
    applications = (await session.scalars(statement)).all()
    is_submitted = exists().where(
        Submission.application_id == Document.application_id, Document.id == any_(Submission.document_ids)
    )
    storage_keys = await session.scalars(
        delete(Document)
        .where(Document.application_id.in_(select(Application.id).where(is_owned_by(user))), ~is_submitted)
        .returning(Document.storage_key)
    )
    for application in applications:
        if application.submitted_at is None:
            await session.delete(application)
            continue
        # A returned application may hold edits that were never submitted.
        application.values = (await get_latest_submission(session, application)).values
        if (application.status, Action.WITHDRAW) in TRANSITIONS:
            await apply_transition(session, application, Action.WITHDRAW, user.id)
    # A submitted document may share its file with an erased one.
    retained_keys = await session.scalars(
        select(Document.storage_key).join(Application).where(is_owned_by(user))
    )
    return set(storage_keys) - set(retained_keys)
