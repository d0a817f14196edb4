from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import ExcludeConstraint
from sqlalchemy.orm import Mapped, mapped_column

from maydan.accounts.models import User
from maydan.core.database import Entity, TypedJson
from maydan.licences.models import Licence


class MembershipType(StrEnum):
    NEW = "new"
    RENEWAL = "renewal"


class ClubMembership(Entity):
    """One period of one member in one club."""

    __tablename__ = "club_memberships"
    __table_args__ = (
        CheckConstraint("valid_from <= valid_to", name="period_not_empty"),
        ExcludeConstraint(
            ("owner_id", "="),
            ("club_key", "="),
            ("member_id_number", "="),
            (text("daterange(valid_from, valid_to, '[]')"), "&&"),
            where=text("NOT revoked"),
            name="ex_club_memberships_period",
        ),
        Index(None, "member_id_number", "club_key"),
    )

    application_id: Mapped[UUID] = mapped_column(ForeignKey("applications.id"), unique=True)
    licence_id: Mapped[UUID] = mapped_column(ForeignKey(Licence.id), unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    club_key: Mapped[str]
    club_name_ar: Mapped[str]
    club_name_en: Mapped[str]
    member_name: Mapped[str]
    member_id_number: Mapped[str]
    membership_type: Mapped[MembershipType]
    address: Mapped[dict[str, str]] = mapped_column(TypedJson(dict[str, str]))
    valid_from: Mapped[date]
    valid_to: Mapped[date]
    revoked: Mapped[bool] = mapped_column(default=False)
