from datetime import datetime
from uuid import UUID

from pydantic import Field

from maydan.applications.models import ApplicantDetails
from maydan.applications.schemas import ApplicationContent, ApplicationFields, VersionRequest
from maydan.core.schemas import NormalizedText

MAX_NOTE_LENGTH = 2000


class QueueItem(ApplicationFields):
    service_name_ar: str
    service_name_en: str
    applicant_name: str
    reviewer_id: UUID | None
    reviewer_name: str | None


class ReviewResponse(ApplicationContent):
    applicant: ApplicantDetails
    last_submitted_at: datetime
    reviewer_id: UUID | None
    reviewer_name: str | None


class DecisionRequest(VersionRequest):
    note: NormalizedText = Field(default="", max_length=MAX_NOTE_LENGTH)


class ApprovalRequest(DecisionRequest):
    fee_qar: str | None = Field(
        default=None,
        max_length=40,
        description="Defaults to the quoted fee. A different fee requires a note.",
    )
