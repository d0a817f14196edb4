"""Links an application to the licence that it renews, and checks that link at submission."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from maydan.applications.models import Application, ApplicationStatus
from maydan.catalogue.definitions import ServiceDefinition, ServiceKind
from maydan.catalogue.models import Service
from maydan.catalogue.values import FormValues
from maydan.core.clock import get_today
from maydan.core.errors import ConflictError
from maydan.licences.models import Licence
from maydan.licences.validity import RENEWAL_WINDOW_DAYS
from maydan.memberships import service as memberships
from maydan.memberships.schemas import MembershipForm

CLOSED_STATUSES = (ApplicationStatus.REJECTED, ApplicationStatus.WITHDRAWN)
_PENDING_STATUSES = (
    ApplicationStatus.SUBMITTED,
    ApplicationStatus.UNDER_REVIEW,
    ApplicationStatus.RETURNED,
    ApplicationStatus.AWAITING_PAYMENT,
)
# The statuses are rendered as literals, so that a prepared statement can use the partial renewal index.
_IS_NOT_CLOSED = Application.status.not_in(bindparam("closed", list(CLOSED_STATUSES), literal_execute=True))


def is_renewal_of(application_id: UUID | InstrumentedAttribute[UUID]) -> ColumnElement[bool]:
    """Select the open or issued renewal of the licence of `application_id`. There is at most one."""
    return and_(Application.renewed_application_id == application_id, _IS_NOT_CLOSED)


def is_renewal_due() -> ColumnElement[bool]:
    """Select renewable licences that end within `RENEWAL_WINDOW_DAYS` of today, with no renewal submitted."""
    today, window = get_today(), timedelta(days=RENEWAL_WINDOW_DAYS)
    has_active_service = exists().where(
        Application.id == Licence.application_id, Service.id == Application.service_id, Service.active
    )
    has_submitted_renewal = exists().where(
        is_renewal_of(Licence.application_id), Application.status != ApplicationStatus.DRAFT
    )
    return and_(
        Licence.renewable,
        Licence.revoked_at.is_(None),
        # With `valid_to`, a prepared statement for one owner also scans that column's index of all owners.
        Licence.expiry_sort_key.between(today - window, today + window),
        has_active_service.correlate(Licence),
        ~has_submitted_renewal.correlate(Licence),
    )


async def get_renewed_licence(session: AsyncSession, application: Application) -> Licence | None:
    if application.renewed_application_id is None:
        return None
    return await session.scalar(
        select(Licence).where(Licence.application_id == application.renewed_application_id)
    )


def require_renewable(licence: Licence) -> None:
    if not licence.renewable or licence.revoked_at is not None:
        raise ConflictError(
            "licence_not_renewable", f"licence_id={licence.id} is revoked or has no renewable term"
        )


async def check_renewal_rules(
    session: AsyncSession, application: Application, definition: ServiceDefinition, values: FormValues
) -> None:
    if definition.kind is ServiceKind.MEMBERSHIP:
        await _link_membership(session, application, MembershipForm.model_validate(values))
    elif licence := await get_renewed_licence(session, application):
        require_renewable(licence)


async def _link_membership(session: AsyncSession, application: Application, form: MembershipForm) -> None:
    """The form's club and member decide which membership is renewed, however the draft was started."""
    latest_membership = await memberships.lock_latest_membership(session, application.applicant_id, form)
    memberships.require_eligibility(form, latest_membership)
    pending_id = await session.scalar(
        select(Application.id).where(
            Application.applicant_id == application.applicant_id,
            Application.id != application.id,
            Application.status.in_(_PENDING_STATUSES),
            Application.values["club"].as_string() == form.club,
            Application.values["member_id_number"].as_string() == form.member_id_number,
        )
    )
    if pending_id is not None:
        raise ConflictError(
            "membership_request_pending",
            f"application_id={pending_id} is pending for the same club and member",
            details={"applicationId": str(pending_id)},
        )
    if latest_membership is not None:
        # Any other application with this link is a draft, is revoked, or names another club or member now.
        await session.execute(
            update(Application)
            .where(is_renewal_of(latest_membership.application_id), Application.id != application.id)
            .values(renewed_application_id=None)
        )
    application.renewed_application_id = latest_membership.application_id if latest_membership else None
