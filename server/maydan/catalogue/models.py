from decimal import Decimal
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from maydan.catalogue.definitions import DocDef, FieldDef, ServiceKind
from maydan.core.database import Entity, TypedJson


class Department(Entity):
    __tablename__ = "departments"

    code: Mapped[str] = mapped_column(unique=True)
    name_ar: Mapped[str]
    name_en: Mapped[str]
    short_name_ar: Mapped[str]
    short_name_en: Mapped[str]
    icon: Mapped[str]
    order: Mapped[int]


class Service(Entity):
    __tablename__ = "services"
    __table_args__ = (CheckConstraint("fee_qar >= 0", name="fee_not_negative"),)

    department_id: Mapped[UUID] = mapped_column(ForeignKey(Department.id))
    code: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[ServiceKind] = mapped_column(server_default=ServiceKind.LICENCE.value)
    name_ar: Mapped[str]
    name_en: Mapped[str]
    description_ar: Mapped[str]
    description_en: Mapped[str]
    keywords_ar: Mapped[str] = mapped_column(server_default="")
    keywords_en: Mapped[str] = mapped_column(server_default="")
    subject_key: Mapped[str | None]
    fields: Mapped[list[FieldDef]] = mapped_column(TypedJson(list[FieldDef]))
    required_docs: Mapped[list[DocDef]] = mapped_column(TypedJson(list[DocDef]))
    fee_qar: Mapped[Decimal]
    processing_days: Mapped[int]
    validity_months: Mapped[int | None]
    active: Mapped[bool]
