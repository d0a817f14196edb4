"""A licence together with its membership and its renewal."""

from datetime import date
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from maydan.core.schemas import Schema
from maydan.licences.schemas import LicenceSummary


class LicenceFilter(StrEnum):
    ALL = "all"
    CURRENT = "current"
    RENEWAL_DUE = "renewalDue"
    ENDED = "ended"


class RenewalStatus(StrEnum):
    NOT_RENEWABLE = "notRenewable"
    TOO_EARLY = "tooEarly"
    AVAILABLE = "available"
    IN_PROGRESS = "inProgress"
    RENEWED = "renewed"


class Renewal(Schema):
    status: RenewalStatus = Field(description="Stays `available` while the renewal is a draft.")
    opens_on: date | None
    application_id: UUID | None = Field(description="The renewal's application, once it is started.")


class LicenceFields(LicenceSummary):
    subject: str | None = Field(description="The subject of the licence's application.")
    club_name_ar: str | None = Field(description="Set for a membership, whose holder is the member.")
    club_name_en: str | None


class LicenceItem(LicenceFields):
    renewal: Renewal


class LicenceResponse(LicenceItem):
    verify_code: str
    verify_url: str
    pdf_url: str
    revocation_reason: str | None
    paid_qar: Decimal | None
    receipt_url: str | None
