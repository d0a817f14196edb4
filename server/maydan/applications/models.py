from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ARRAY, CheckConstraint, ForeignKey, Index, UniqueConstraint, Uuid, text
from sqlalchemy.orm import Mapped, mapped_column

from maydan.accounts.models import IdType, User
from maydan.catalogue.definitions import ServiceDefinition
from maydan.catalogue.models import Department, Service
from maydan.catalogue.values import FormValues
from maydan.core.clock import get_now
from maydan.core.database import Base, Entity, TypedJson
from maydan.core.schemas import Schema
from maydan.core.text import Language


class ApplicationStatus(StrEnum):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    UNDER_REVIEW = "underReview"
    RETURNED = "returned"
    AWAITING_PAYMENT = "awaitingPayment"
    ISSUED = "issued"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class ApplicantDetails(Schema):
    full_name: str
    id_type: IdType
    id_number: str
    mobile: str
    email: str


class LocalizedText(Schema):
    """A reviewer's text. It is a copy, so editing or deleting a reply template does not change it."""

    ar: str
    en: str

    def get_text(self, language: Language) -> str:
        return self.ar if language is Language.ARABIC else self.en


class FlagTarget(StrEnum):
    FIELD = "field"
    DOCUMENT = "document"


class CorrectionFlag(Schema):
    target: FlagTarget
    key: str
    comment: LocalizedText


class Application(Entity):
    __tablename__ = "applications"
    __table_args__ = (
        CheckConstraint("fee_qar >= 0", name="fee_not_negative"),
        CheckConstraint("reviewer_id <> applicant_id", name="reviewer_is_not_applicant"),
        CheckConstraint("status IN ('draft', 'withdrawn') OR reference IS NOT NULL", name="has_reference"),
        Index(None, "applicant_id", "updated_at", "id"),
        Index(
            "ix_applications_queue",
            "department_id",
            "submitted_at",
            "id",
            postgresql_where=text("status IN ('submitted', 'underReview')"),
        ),
        Index(None, "department_id", "decided_at", "id", postgresql_where=text("decided_at IS NOT NULL")),
        Index(None, "search_text", postgresql_using="gin", postgresql_ops={"search_text": "gin_trgm_ops"}),
        Index(
            "uq_applications_renewal",
            "renewed_application_id",
            unique=True,
            postgresql_where=text(
                "renewed_application_id IS NOT NULL AND status NOT IN ('rejected', 'withdrawn')"
            ),
        ),
    )

    applicant_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    service_id: Mapped[UUID] = mapped_column(ForeignKey(Service.id))
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.DRAFT)
    version: Mapped[int] = mapped_column(default=1)
    values: Mapped[FormValues] = mapped_column(TypedJson(FormValues))
    created_at: Mapped[datetime] = mapped_column(default=get_now)
    updated_at: Mapped[datetime] = mapped_column(default=get_now)
    renewed_application_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("applications.id"), doc="The application whose licence this one renews."
    )

    # Set at the first submission, and kept by resubmissions.
    reference: Mapped[str | None] = mapped_column(unique=True)
    submitted_at: Mapped[datetime | None]
    department_id: Mapped[UUID | None] = mapped_column(ForeignKey(Department.id))
    submitted_definition: Mapped[ServiceDefinition | None] = mapped_column(TypedJson(ServiceDefinition))

    # Set at each submission.
    applicant_details: Mapped[ApplicantDetails | None] = mapped_column(TypedJson(ApplicantDetails))
    expected_decision_date: Mapped[date | None]
    search_text: Mapped[str | None]

    # Set by review.
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id))
    reviewer_note: Mapped[LocalizedText | None] = mapped_column(TypedJson(LocalizedText))
    correction_count: Mapped[int] = mapped_column(default=0, server_default="0")
    fee_qar: Mapped[Decimal | None]
    decided_at: Mapped[datetime | None]


class Document(Entity):
    """An uploaded file. A replaced document remains while a `Submission` refers to it.

    A reused document is a copy of the row, so several rows can have the same `storage_key`.
    """

    __tablename__ = "documents"
    __table_args__ = (
        Index(
            "uq_documents_current",
            "application_id",
            "doc_key",
            unique=True,
            postgresql_where=text("is_current"),
        ),
    )

    application_id: Mapped[UUID] = mapped_column(ForeignKey(Application.id, ondelete="CASCADE"), index=True)
    doc_key: Mapped[str]
    is_current: Mapped[bool] = mapped_column(default=True)
    storage_key: Mapped[str] = mapped_column(index=True)
    file_name: Mapped[str]
    mime: Mapped[str]
    size_bytes: Mapped[int]
    uploaded_at: Mapped[datetime] = mapped_column(default=get_now)

    @property
    def file_url(self) -> str:
        return f"/documents/{self.id}/file"


class Submission(Entity):
    """The values and documents of one submission. Reviewers read these, never the working copy."""

    __tablename__ = "submissions"
    __table_args__ = (UniqueConstraint("application_id", "application_version"),)

    application_id: Mapped[UUID] = mapped_column(ForeignKey(Application.id))
    application_version: Mapped[int] = mapped_column(doc="The version that the submit request named.")
    values: Mapped[FormValues] = mapped_column(TypedJson(FormValues))
    document_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    flags: Mapped[list[CorrectionFlag]] = mapped_column(
        TypedJson(list[CorrectionFlag]), default=list, server_default="[]", doc="Set when it is returned."
    )
    submitted_at: Mapped[datetime] = mapped_column(default=get_now)


class StatusEvent(Entity):
    __tablename__ = "status_events"
    __table_args__ = (UniqueConstraint("application_id", "application_version"),)

    application_id: Mapped[UUID] = mapped_column(ForeignKey(Application.id, ondelete="CASCADE"))
    application_version: Mapped[int] = mapped_column(doc="The version that the transition produced.")
    from_status: Mapped[ApplicationStatus]
    to_status: Mapped[ApplicationStatus]
    actor_id: Mapped[UUID] = mapped_column(ForeignKey(User.id))
    note: Mapped[LocalizedText | None] = mapped_column(TypedJson(LocalizedText))
    at: Mapped[datetime] = mapped_column(default=get_now)


class ReferenceCounter(Base):
    __tablename__ = "reference_counters"

    year: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_number: Mapped[int]
