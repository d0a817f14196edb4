from datetime import date
from uuid import UUID

from pydantic import computed_field

from maydan.core.clock import get_today
from maydan.core.schemas import Schema
from maydan.licences.validity import get_renewal_opening_date
from maydan.memberships.models import MembershipType


class MembershipForm(Schema):
    """The validated values of a service with kind=membership."""

    club: str
    membership_type: MembershipType
    member_name: str
    member_id_number: str
    birth_date: date
    address: dict[str, str]


class MembershipPeriod(Schema):
    valid_from: date
    valid_to: date


class MembershipResponse(MembershipPeriod):
    id: UUID
    licence_id: UUID
    club_key: str
    club_name_ar: str
    club_name_en: str
    member_name: str
    address: dict[str, str]

    @computed_field
    def renewal_opens_on(self) -> date:
        return get_renewal_opening_date(self.valid_to)

    @computed_field
    def renewal_open(self) -> bool:
        return get_renewal_opening_date(self.valid_to) <= get_today()
