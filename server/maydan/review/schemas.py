from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from maydan.applications.models import ApplicantDetails, ApplicationStatus, FlagTarget
from maydan.applications.schemas import (
    ApplicationContent,
    ApplicationFields,
    DocumentResponse,
    FlagResponse,
    VersionRequest,
)
from maydan.catalogue.definitions import Key
from maydan.core.clock import get_today
from maydan.core.schemas import NormalizedText, Schema
from maydan.licences.schemas import LicenceSummary
from maydan.memberships.schemas import MembershipPeriod

MAX_NOTE_LENGTH = 2000
UNDECIDED_STATUSES = (ApplicationStatus.SUBMITTED, ApplicationStatus.UNDER_REVIEW)

NoteText = Annotated[NormalizedText, Field(max_length=MAX_NOTE_LENGTH)]


class QueueFilter(StrEnum):
    UNASSIGNED = "unassigned"
    MINE = "mine"
    ALL = "all"
    DECIDED = "decided"


class QueueCounts(Schema):
    waiting_count: int
    overdue_count: int
    decided_today_count: int


class ReviewFields(ApplicationFields):
    reviewer_id: UUID | None
    reviewer_name: str | None

    @computed_field(
        description="Calendar days until the decision is due: negative if overdue, null if decided."
    )
    def due_in_days(self) -> int | None:
        if self.status not in UNDECIDED_STATUSES or self.expected_decision_date is None:
            return None
        return (self.expected_decision_date - get_today()).days


class QueueItem(ReviewFields):
    service_name_ar: str
    service_name_en: str
    applicant_name: str
    member_name: str | None


class ValueChange(Schema):
    key: str
    previous_value: str | dict[str, str] | None


class DocumentChange(Schema):
    doc_key: str
    previous_document: DocumentResponse | None


class Resubmission(Schema):
    """How the last submission differs from the one before it."""

    changed_values: list[ValueChange]
    replaced_documents: list[DocumentChange]
    flags: list[FlagResponse] = Field(description="What the applicant was asked to correct.")


class ReassignmentResponse(Schema):
    from_reviewer_name: str
    to_reviewer_name: str
    at: datetime


class ReviewResponse(ApplicationContent, ReviewFields):
    applicant: ApplicantDetails
    last_submitted_at: datetime
    flags: list[FlagResponse] = Field(description="The flags with which the last submission was returned.")
    resubmission: Resubmission | None
    reassignments: list[ReassignmentResponse] = Field(description="Newest first.")
    renewed_licence: LicenceSummary | None
    overlapping_memberships: list[MembershipPeriod] = Field(
        description="Unexpired periods of the same club and member in other accounts."
    )


class DecisionResponse(ReviewResponse):
    next_application_id: UUID | None = Field(description="The oldest application that the caller can decide.")


class DecisionRequest(VersionRequest):
    note: NoteText = ""
    note_template_id: UUID | None = Field(
        default=None, description="A reply template, which precedes `note`."
    )


class FlagRequest(Schema):
    target: FlagTarget
    key: Key
    comment: NoteText = ""
    template_id: UUID | None = Field(default=None, description="A reply template, which precedes `comment`.")


class ReturnRequest(DecisionRequest):
    flags: list[FlagRequest] = Field(default=[])


class ApprovalRequest(DecisionRequest):
    fee_qar: str | None = Field(
        default=None,
        max_length=40,
        description="Defaults to the quoted fee. A different fee requires a note.",
    )


class ReplyTemplateRequest(Schema):
    text_ar: NoteText
    text_en: NoteText


class ReplyTemplateResponse(Schema):
    id: UUID
    text_ar: str
    text_en: str
