from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from maydan.accounts.models import User
from maydan.core.database import Entity, TypedJson
from maydan.core.pdf import BilingualRow


class Licence(Entity):
    """Holds every value that its PDF prints, so later changes to profile or catalogue do not alter it."""

    __tablename__ = "licences"

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id"), unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    number: Mapped[str] = mapped_column(unique=True)
    verify_code: Mapped[str] = mapped_column(unique=True)
    holder_name: Mapped[str]
    service_name_ar: Mapped[str]
    service_name_en: Mapped[str]
    department_name_ar: Mapped[str]
    department_name_en: Mapped[str]
    particulars: Mapped[list[BilingualRow]] = mapped_column(TypedJson(list[BilingualRow]))
    issued_at: Mapped[datetime]
    valid_from: Mapped[date]
    valid_to: Mapped[date | None]
