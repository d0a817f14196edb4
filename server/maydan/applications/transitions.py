"""The application state machine: one table, applied by one function."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.issuance import issue_licence
from maydan.applications.models import Application, ApplicationStatus, LocalizedText, StatusEvent
from maydan.applications.queries import get_definition, get_subject
from maydan.core.clock import get_now
from maydan.core.errors import InvalidStatusError, VersionConflictError
from maydan.notifications.changes import publish_application_change
from maydan.notifications.messages import create_status_messages
from maydan.notifications.models import NotificationKind
from maydan.notifications.service import notify_user


class Action(StrEnum):
    SUBMIT = "submit"
    OPEN = "open"
    RETURN = "return"
    APPROVE_WITH_FEE = "approve_with_fee"
    APPROVE_WITHOUT_FEE = "approve_without_fee"
    REJECT = "reject"
    CONFIRM_PAYMENT = "confirm_payment"
    WITHDRAW = "withdraw"


TRANSITIONS: dict[tuple[ApplicationStatus, Action], ApplicationStatus] = {
    (ApplicationStatus.DRAFT, Action.SUBMIT): ApplicationStatus.SUBMITTED,
    (ApplicationStatus.RETURNED, Action.SUBMIT): ApplicationStatus.SUBMITTED,
    (ApplicationStatus.SUBMITTED, Action.OPEN): ApplicationStatus.UNDER_REVIEW,
    (ApplicationStatus.UNDER_REVIEW, Action.RETURN): ApplicationStatus.RETURNED,
    (ApplicationStatus.UNDER_REVIEW, Action.APPROVE_WITH_FEE): ApplicationStatus.AWAITING_PAYMENT,
    (ApplicationStatus.UNDER_REVIEW, Action.APPROVE_WITHOUT_FEE): ApplicationStatus.ISSUED,
    (ApplicationStatus.UNDER_REVIEW, Action.REJECT): ApplicationStatus.REJECTED,
    (ApplicationStatus.AWAITING_PAYMENT, Action.CONFIRM_PAYMENT): ApplicationStatus.ISSUED,
    (ApplicationStatus.DRAFT, Action.WITHDRAW): ApplicationStatus.WITHDRAWN,
    (ApplicationStatus.SUBMITTED, Action.WITHDRAW): ApplicationStatus.WITHDRAWN,
    (ApplicationStatus.RETURNED, Action.WITHDRAW): ApplicationStatus.WITHDRAWN,
}

EDITABLE_STATUSES = (ApplicationStatus.DRAFT, ApplicationStatus.RETURNED)

_NOTIFICATION_KINDS = {
    ApplicationStatus.SUBMITTED: NotificationKind.SUBMITTED,
    ApplicationStatus.RETURNED: NotificationKind.RETURNED,
    ApplicationStatus.AWAITING_PAYMENT: NotificationKind.AWAITING_PAYMENT,
    ApplicationStatus.ISSUED: NotificationKind.ISSUED,
    ApplicationStatus.REJECTED: NotificationKind.REJECTED,
}


def require_version(application: Application, version: int) -> None:
    if version != application.version:
        raise VersionConflictError("application", application.id, version, application.version)


def require_editable(application: Application) -> None:
    if application.status not in EDITABLE_STATUSES:
        raise InvalidStatusError("application", application.id, application.status, "edit")


def increment_version(application: Application) -> None:
    application.version += 1
    application.updated_at = get_now()


async def apply_transition(
    session: AsyncSession,
    application: Application,
    action: Action,
    actor_id: UUID,
    note: LocalizedText | None = None,
) -> None:
    """Change the status of a locked `application`, with its event, licence and notifications."""
    from_status = application.status
    to_status = TRANSITIONS.get((from_status, action))
    if to_status is None:
        raise InvalidStatusError("application", application.id, from_status, action)
    application.status = to_status
    increment_version(application)
    session.add(
        StatusEvent(
            application_id=application.id,
            application_version=application.version,
            from_status=from_status,
            to_status=to_status,
            actor_id=actor_id,
            note=note,
        )
    )
    if to_status is ApplicationStatus.ISSUED:
        await issue_licence(session, application)
    if kind := _NOTIFICATION_KINDS.get(to_status):
        await _notify_applicant(session, application, kind)
    await publish_application_change(
        session, application.id, application.applicant_id, application.department_id
    )


async def _notify_applicant(session: AsyncSession, application: Application, kind: NotificationKind) -> None:
    assert application.reference is not None
    assert application.applicant_details is not None
    applicant = await session.get_one(User, application.applicant_id)
    definition = await get_definition(session, application)
    messages = create_status_messages(kind, definition.name_ar, definition.name_en, application.reference)
    await notify_user(
        session,
        applicant,
        kind,
        messages,
        application.id,
        subject=await get_subject(session, application.id),
        fallback_mobile=application.applicant_details.mobile,
    )
