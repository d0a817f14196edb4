from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from maydan.accounts.models import User
from maydan.applications.models import Application
from maydan.catalogue.models import Department
from maydan.core.clock import get_now
from maydan.core.database import Entity


class ReplyTemplate(Entity):
    __tablename__ = "reply_templates"

    department_id: Mapped[UUID] = mapped_column(ForeignKey(Department.id), index=True)
    text_ar: Mapped[str]
    text_en: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now)


class Reassignment(Entity):
    """Records the reassignment of an application from one reviewer to another."""

    __tablename__ = "reassignments"

    application_id: Mapped[UUID] = mapped_column(ForeignKey(Application.id), index=True)
    from_reviewer_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    to_reviewer_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    at: Mapped[datetime] = mapped_column(default=get_now)
