"""Publishes changes through PostgreSQL NOTIFY, which delivers them when the transaction commits."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.core.schemas import Schema

CHANGE_CHANNEL = "maydan_changes"


class Change(Schema):
    application_id: UUID
    user_id: UUID
    department_id: UUID | None


async def publish_application_change(
    session: AsyncSession, application_id: UUID, applicant_id: UUID, department_id: UUID | None
) -> None:
    change = Change(application_id=application_id, user_id=applicant_id, department_id=department_id)
    await session.execute(select(func.pg_notify(CHANGE_CHANNEL, change.model_dump_json())))
