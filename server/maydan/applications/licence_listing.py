"""The holder's licences. They are read here because a licence's renewal is an application."""

from uuid import UUID

from sqlalchemy import and_, select, true
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from maydan.accounts.models import User
from maydan.applications.licence_schemas import (
    LicenceFields,
    LicenceFilter,
    LicenceItem,
    LicenceResponse,
    Renewal,
    RenewalStatus,
)
from maydan.applications.models import Application, ApplicationStatus
from maydan.applications.renewal_rules import is_renewal_due, is_renewal_of
from maydan.catalogue.models import Service
from maydan.core.clock import get_today
from maydan.core.pagination import Keyset, Page, PageQuery, PageRequest
from maydan.licences.models import Licence
from maydan.licences.schemas import LicenceSummary
from maydan.licences.service import get_own_licence, get_receipt_url
from maydan.licences.validity import get_renewal_opening_date
from maydan.licences.verify_codes import get_verify_url
from maydan.memberships.models import ClubMembership
from maydan.settings import Settings


class _LicenceRow(LicenceFields):
    service_active: bool
    renewal_id: UUID | None
    renewal_status: ApplicationStatus | None


_EARLIEST_EXPIRY_FIRST = Keyset(Licence.expiry_sort_key, Licence.id, "ascending")
_issued_application = aliased(Application)
_SELECT_ROWS = (
    select(
        *(Licence.__table__.columns[name] for name in LicenceSummary.model_fields),
        Licence.expiry_sort_key,
        _issued_application.values[Service.subject_key].as_string().label("subject"),
        ClubMembership.club_name_ar,
        ClubMembership.club_name_en,
        Service.active.label("service_active"),
        Application.id.label("renewal_id"),
        Application.status.label("renewal_status"),
    )
    .select_from(Licence)
    .join(_issued_application, _issued_application.id == Licence.application_id)
    .join(Service, Service.id == _issued_application.service_id)
    .outerjoin(ClubMembership, ClubMembership.licence_id == Licence.id)
    .outerjoin(Application, is_renewal_of(Licence.application_id))
)


async def list_licences(
    session: AsyncSession, user: User, licence_filter: LicenceFilter, page_request: PageRequest
) -> Page[LicenceItem]:
    is_current = and_(Licence.revoked_at.is_(None), Licence.expiry_sort_key >= get_today())
    filter_conditions = {
        LicenceFilter.ALL: true(),
        LicenceFilter.CURRENT: is_current,
        LicenceFilter.RENEWAL_DUE: is_renewal_due(),
        LicenceFilter.ENDED: ~is_current,
    }
    statement = _SELECT_ROWS.where(Licence.owner_id == user.id, filter_conditions[licence_filter])
    page = await PageQuery(_EARLIEST_EXPIRY_FIRST, statement, _LicenceRow).fetch_page(session, page_request)
    return Page(items=[_describe_row(row) for row in page.items], next_cursor=page.next_cursor)


async def get_licence(
    session: AsyncSession, settings: Settings, user: User, licence_id: UUID
) -> LicenceResponse:
    licence = await get_own_licence(session, user, licence_id)
    row = (await session.execute(_SELECT_ROWS.where(Licence.id == licence.id))).one()
    return LicenceResponse(
        **dict(_describe_row(_LicenceRow.model_validate(row))),
        verify_code=licence.verify_code,
        verify_url=get_verify_url(settings, licence.verify_code),
        pdf_url=f"/licences/{licence.id}/pdf",
        revocation_reason=licence.revocation_reason,
        paid_qar=licence.paid_qar,
        receipt_url=get_receipt_url(licence.payment_id) if licence.payment_id else None,
    )


def _describe_row(row: _LicenceRow) -> LicenceItem:
    is_renewable = row.renewable and row.revoked_at is None and row.service_active
    opens_on = get_renewal_opening_date(row.valid_to) if is_renewable and row.valid_to else None
    if row.renewal_status is ApplicationStatus.ISSUED:
        status = RenewalStatus.RENEWED
    elif row.renewal_status not in (None, ApplicationStatus.DRAFT):
        status = RenewalStatus.IN_PROGRESS
    elif opens_on is None:
        status = RenewalStatus.NOT_RENEWABLE
    else:
        status = RenewalStatus.TOO_EARLY if get_today() < opens_on else RenewalStatus.AVAILABLE
    return LicenceItem(
        **dict(row), renewal=Renewal(status=status, opens_on=opens_on, application_id=row.renewal_id)
    )
