from datetime import date, datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from maydan.accounts.models import User
from maydan.core.bilingual_rows import BilingualRow
from maydan.core.database import Entity, TypedJson


class Licence(Entity):
    """Holds every value that its PDF prints, so later changes to profile or catalogue do not alter it."""

    __tablename__ = "licences"
    __table_args__ = (
        CheckConstraint("(revoked_at IS NULL) = (revocation_reason IS NULL)", name="revocation_has_reason"),
        Index(None, "valid_to", postgresql_where=text("renewable")),
    )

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
    expiry_sort_key: Mapped[date] = mapped_column(
        Computed("COALESCE(valid_to, '9999-01-01'::date)", persisted=True)
    )
    holder_birth_date: Mapped[date | None] = mapped_column(doc="Decides whether the holder is a minor.")
    renewable: Mapped[bool] = mapped_column(server_default="false", doc="Whether the term allows renewal.")
    last_reminder_days: Mapped[int | None] = mapped_column(doc="Threshold of the last expiry reminder.")
    payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    paid_qar: Mapped[Decimal | None]
    revoked_at: Mapped[datetime | None]
    revocation_reason: Mapped[str | None]
