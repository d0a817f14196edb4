"""Revokes a licence. Its application stays Issued."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import Application
from maydan.applications.queries import get_subject
from maydan.core.clock import get_now
from maydan.core.errors import ConflictError, FieldErrorCode, InvalidFieldsError, NotFoundError
from maydan.core.text import normalize_digits, normalize_text
from maydan.licences.messages import create_revocation_messages
from maydan.licences.models import Licence
from maydan.memberships.service import revoke_membership
from maydan.notifications.changes import publish_application_change
from maydan.notifications.models import NotificationKind
from maydan.notifications.service import notify_user


async def revoke_licence(session: AsyncSession, number: str, reason: str) -> Licence:
    if not normalize_text(reason):
        raise InvalidFieldsError({"reason": FieldErrorCode.REQUIRED})
    licence = await session.scalar(
        select(Licence)
        .where(Licence.number == normalize_digits(number).upper())
        .with_for_update(key_share=True)
    )
    if licence is None:
        raise NotFoundError("licence", number)
    if licence.revoked_at is not None:
        raise ConflictError("already_revoked", f"licence number={licence.number} is already revoked")
    licence.revoked_at = get_now()
    licence.revocation_reason = normalize_text(reason)
    await revoke_membership(session, licence.id)

    owner = await session.get_one(User, licence.owner_id)
    application = await session.get_one(Application, licence.application_id)
    assert application.applicant_details is not None
    messages = create_revocation_messages(licence)
    await notify_user(
        session,
        owner,
        NotificationKind.LICENCE_REVOKED,
        messages,
        application.id,
        subject=await get_subject(session, application.id),
        licence_id=licence.id,
        fallback_mobile=application.applicant_details.mobile,
    )
    await publish_application_change(session, application.id, owner.id, application.department_id)
    return licence
