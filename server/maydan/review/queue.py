"""The department's undecided applications, oldest first."""

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.listing import SUMMARY_COLUMNS
from maydan.applications.models import Application, ApplicationStatus
from maydan.applications.queries import is_reviewable_by
from maydan.catalogue.models import Service
from maydan.core.pagination import Keyset, Page, PageRequest
from maydan.review.schemas import QueueItem

_OLDEST_FIRST = Keyset(Application.submitted_at, Application.id, "ascending")

# The statuses are rendered as literals, so that a prepared statement can use the partial queue index.
_IS_UNDECIDED = Application.status.in_(
    bindparam(
        "undecided", [ApplicationStatus.SUBMITTED, ApplicationStatus.UNDER_REVIEW], literal_execute=True
    )
)
_SELECT_QUEUE_ITEMS = (
    select(
        *SUMMARY_COLUMNS,
        Application.applicant_details["fullName"].as_string().label("applicant_name"),
        Application.reviewer_id,
        User.full_name.label("reviewer_name"),
    )
    .join_from(Application, Service)
    .outerjoin(User, User.id == Application.reviewer_id)
)


async def list_queue(session: AsyncSession, reviewer: User, page_request: PageRequest) -> Page[QueueItem]:
    statement = _SELECT_QUEUE_ITEMS.where(is_reviewable_by(reviewer), _IS_UNDECIDED)
    return await _OLDEST_FIRST.fetch_page(session, statement, QueueItem, page_request)
