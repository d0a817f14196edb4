"""Account deletion. The `User` row remains, without personal data, for the records that refer to it."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.apple_relay import revoke_apple_accounts
from maydan.accounts.locking import lock_account
from maydan.accounts.models import AuthSession, Identity, MobileCode, StaffInvitation, User
from maydan.accounts.staff import revoke_role
from maydan.applications.models import Application, Document
from maydan.applications.queries import get_latest_submission, is_document_submitted, is_owned_by
from maydan.applications.stored_files import delete_unused_files
from maydan.applications.transitions import TRANSITIONS, Action, apply_transition
from maydan.core.clock import get_now
from maydan.core.resources import Resources
from maydan.notifications.models import Notification


async def delete_account(session: AsyncSession, resources: Resources, user: User) -> None:
    """Erase everything in one transaction. If Apple is unreachable, nothing changes."""
    await revoke_apple_accounts(session, resources, user)
    await lock_account(session, user)
    await revoke_role(session, user)
    storage_keys = await _close_applications(session, user)
    # Devices, refresh tokens and outbox rows are deleted by cascade.
    for model in (Notification, AuthSession, Identity, MobileCode, StaffInvitation):
        await session.execute(delete(model).where(model.user_id == user.id))
    user.full_name = user.id_number = user.mobile = user.email = ""
    user.mobile_verified = False
    user.deleted_at = get_now()
    await delete_unused_files(session, resources.storage, user, storage_keys)


async def _close_applications(session: AsyncSession, user: User) -> set[str]:
    """Erase what was never submitted and withdraw what can be. Return the erased storage keys."""
    statement = select(Application).where(is_owned_by(user)).order_by(Application.id).with_for_update()
    applications = (await session.scalars(statement)).all()
    storage_keys = await session.scalars(
        delete(Document)
        .where(
            Document.application_id.in_(select(Application.id).where(is_owned_by(user))),
            ~is_document_submitted(),
        )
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
    return set(storage_keys)
