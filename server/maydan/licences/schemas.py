from datetime import date, datetime
from uuid import UUID

from pydantic import Field, computed_field

from maydan.core.clock import get_today
from maydan.core.schemas import Schema
from maydan.licences.validity import LicenceState, get_licence_state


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
    renewable: bool = Field(description="Whether the term is long enough to be renewed.")
    revoked_at: datetime | None

    @computed_field
    def state(self) -> LicenceState:
        return get_licence_state(
            get_today(),
            self.valid_from,
            self.valid_to,
            renewable=self.renewable,
            revoked=self.revoked_at is not None,
        )
