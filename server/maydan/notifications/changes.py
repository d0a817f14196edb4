from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from maydan.core.changes import ChangeKind, publish_change


async def publish_application_change(
    session: AsyncSession, application_id: UUID, applicant_id: UUID, department_id: UUID | None
) -> None:
    """Publish to the applicant and the department's reviewers, when the transaction commits."""
    await publish_change(session, ChangeKind.APPLICATION, application_id, applicant_id, department_id)
