from datetime import date, datetime
from uuid import UUID

from maydan.core.schemas import Schema


class LicenceSummary(Schema):
    id: UUID
    application_id: UUID
    number: str
    holder_name: str
    service_name_ar: str
    service_name_en: str
    issued_at: datetime
    valid_from: date
    valid_to: date | None


class LicenceResponse(LicenceSummary):
    verify_code: str
    verify_url: str
    pdf_url: str
