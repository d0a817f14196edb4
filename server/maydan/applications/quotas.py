"""Per-account quotas. Check one under the account lock, after the insert: a refusal rolls the insert back."""

from datetime import timedelta

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import Application, ApplicationStatus, Document
from maydan.applications.queries import is_owned_by
from maydan.core.clock import get_now
from maydan.core.errors import ConflictError

MAX_DRAFT_COUNT = 100
MAX_STORAGE_BYTES = 1024 * 1024 * 1024
# Submitted documents are retained, so a quota without a window would lock an account out permanently.
STORAGE_WINDOW = timedelta(days=30)


async def enforce_draft_quota(session: AsyncSession, user: User) -> None:
    statement = select(func.count()).where(is_owned_by(user), Application.status == ApplicationStatus.DRAFT)
    if (await session.scalars(statement)).one() > MAX_DRAFT_COUNT:
        raise ConflictError(
            "draft_limit_reached",
            f"user_id={user.id} has {MAX_DRAFT_COUNT} drafts",
            details={"count": MAX_DRAFT_COUNT},
        )


async def enforce_storage_quota(session: AsyncSession, user: User) -> None:
    """A file that several documents share counts once."""
    files = (
        select(Document.storage_key, Document.size_bytes)
        .join(Application)
        .where(is_owned_by(user), Document.uploaded_at > get_now() - STORAGE_WINDOW)
        .distinct()
        .subquery()
    )
    if (await session.scalars(select(func.sum(files.c.size_bytes)))).one() > MAX_STORAGE_BYTES:
        raise ConflictError(
            "storage_limit_reached",
            f"user_id={user.id} exceeds {MAX_STORAGE_BYTES} stored bytes in {STORAGE_WINDOW.days} days",
        )
