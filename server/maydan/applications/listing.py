"""The applicant's lists and counts."""

from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import Application, ApplicationStatus
from maydan.applications.queries import SUBJECT, is_owned_by
from maydan.applications.renewal_rules import is_renewal_due
from maydan.applications.schemas import ActionCounts, ApplicationFields, ApplicationFilter, ApplicationSummary
from maydan.catalogue.definitions import ServiceKind
from maydan.catalogue.models import Service
from maydan.core.pagination import Keyset, Page, PageQuery, PageRequest
from maydan.licences.models import Licence

_FILTER_STATUSES = {
    ApplicationFilter.NEEDS_ACTION: (ApplicationStatus.RETURNED, ApplicationStatus.AWAITING_PAYMENT),
    ApplicationFilter.DRAFTS: (ApplicationStatus.DRAFT,),
    ApplicationFilter.IN_PROGRESS: (ApplicationStatus.SUBMITTED, ApplicationStatus.UNDER_REVIEW),
    ApplicationFilter.ISSUED: (ApplicationStatus.ISSUED,),
    ApplicationFilter.CLOSED: (ApplicationStatus.REJECTED, ApplicationStatus.WITHDRAWN),
}
_LAST_UPDATED_FIRST = Keyset(Application.updated_at, Application.id, "descending")

SUMMARY_COLUMNS = (
    *(Application.__table__.columns[name] for name in ApplicationFields.model_fields),
    Service.name_ar.label("service_name_ar"),
    Service.name_en.label("service_name_en"),
)
_SELECT_SUMMARIES = (
    select(
        *SUMMARY_COLUMNS,
        SUBJECT,
        case((Service.kind == ServiceKind.MEMBERSHIP, Application.values["member_name"].as_string())).label(
            "member_name"
        ),
        Licence.valid_to.label("licence_valid_to"),
    )
    .join_from(Application, Service)
    .outerjoin(Licence, Licence.application_id == Application.id)
)


async def list_applications(
    session: AsyncSession,
    user: User,
    application_filter: ApplicationFilter,
    service_id: UUID | None,
    page_request: PageRequest,
) -> Page[ApplicationSummary]:
    query = _create_page_query(application_filter, has_service_id=service_id is not None)
    return await query.fetch_page(session, page_request, user_id=user.id, service_id=service_id)


@cache
def _create_page_query(
    application_filter: ApplicationFilter, has_service_id: bool
) -> PageQuery[ApplicationSummary]:
    statement = _SELECT_SUMMARIES.where(Application.applicant_id == bindparam("user_id"))
    if application_filter is not ApplicationFilter.ALL:
        statement = statement.where(Application.status.in_(_FILTER_STATUSES[application_filter]))
    if has_service_id:
        statement = statement.where(Application.service_id == bindparam("service_id"))
    return PageQuery(_LAST_UPDATED_FIRST, statement, ApplicationSummary)


async def count_actions(session: AsyncSession, user: User) -> ActionCounts:
    statement = select(
        func.count().filter(Application.status == ApplicationStatus.RETURNED).label("returned_count"),
        func.count()
        .filter(Application.status == ApplicationStatus.AWAITING_PAYMENT)
        .label("awaiting_payment_count"),
        select(func.count())
        .where(Licence.owner_id == user.id, is_renewal_due())
        .scalar_subquery()
        .label("renewal_due_count"),
    ).where(is_owned_by(user))
    return ActionCounts.model_validate((await session.execute(statement)).one())
