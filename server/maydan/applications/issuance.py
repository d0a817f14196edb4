"""Creates the licence, and any membership, of an application that becomes Issued."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import IdType
from maydan.applications.models import ApplicantDetails, Application
from maydan.applications.queries import get_definition
from maydan.applications.renewal_rules import get_renewed_licence
from maydan.catalogue.definitions import FieldDef, FieldType, ServiceDefinition, ServiceKind
from maydan.catalogue.models import Department
from maydan.core.bilingual_rows import BilingualRow
from maydan.core.calendar import get_term_end
from maydan.core.clock import get_local_date, get_now
from maydan.core.text import isolate_direction
from maydan.licences.models import Licence
from maydan.licences.validity import MIN_RENEWABLE_MONTHS, get_term_start
from maydan.licences.verify_codes import generate_verify_code
from maydan.memberships import service as memberships
from maydan.memberships.schemas import MembershipForm

_ID_NUMBER_LABELS = {
    IdType.PERSONAL: ("الرقم الشخصي", "Qatar ID"),
    IdType.COMPANY: ("السجل التجاري", "Commercial registration"),
}


async def issue_licence(session: AsyncSession, application: Application) -> None:
    definition = await get_definition(session, application)
    if definition.kind is not ServiceKind.MEMBERSHIP:
        renewed_licence = await get_renewed_licence(session, application)
        previous_valid_to = (
            renewed_licence.valid_to if renewed_licence and renewed_licence.revoked_at is None else None
        )
        session.add(await _create_licence(session, application, definition, previous_valid_to))
        return
    form = MembershipForm.model_validate(application.values)
    latest_membership = await memberships.lock_latest_membership(session, application.applicant_id, form)
    licence = await _create_licence(
        session, application, definition, latest_membership.valid_to if latest_membership else None
    )
    licence.holder_name, licence.holder_birth_date = form.member_name, form.birth_date
    licence.particulars = _describe_values(definition, application, excluded_key="member_name")
    session.add(licence)
    await session.flush()
    memberships.add_membership(session, licence, form, definition.get_field("club").get_option(form.club))


async def _create_licence(
    session: AsyncSession,
    application: Application,
    definition: ServiceDefinition,
    previous_valid_to: date | None,
) -> Licence:
    applicant = application.applicant_details
    assert applicant is not None
    department = await session.get_one(Department, application.department_id)
    issued_at = get_now()
    valid_from = max(
        [
            get_term_start(previous_valid_to, get_local_date(issued_at)),
            *_list_start_dates(definition, application),
        ]
    )
    month_count = definition.validity_months
    id_number_row = BilingualRow.from_text(*_ID_NUMBER_LABELS[applicant.id_type], applicant.id_number)
    return Licence(
        application_id=application.id,
        owner_id=application.applicant_id,
        number=f"{department.code}-{application.reference}",
        verify_code=generate_verify_code(),
        holder_name=applicant.full_name,
        holder_birth_date=_get_latest_birth_date(applicant),
        service_name_ar=definition.name_ar,
        service_name_en=definition.name_en,
        department_name_ar=department.name_ar,
        department_name_en=department.name_en,
        particulars=[id_number_row, *_describe_values(definition, application)],
        issued_at=issued_at,
        valid_from=valid_from,
        valid_to=get_term_end(valid_from, month_count) if month_count else None,
        renewable=month_count is not None and month_count >= MIN_RENEWABLE_MONTHS,
    )


def _list_start_dates(definition: ServiceDefinition, application: Application) -> list[date]:
    values = (application.values.get(field.key) for field in definition.fields if field.starts_term)
    return [date.fromisoformat(value) for value in values if isinstance(value, str)]


def _get_latest_birth_date(applicant: ApplicantDetails) -> date | None:
    """A Qatar ID begins with the birth year less 1700, so its holder was born by the end of that year."""
    if applicant.id_type is not IdType.PERSONAL:
        return None
    return date(1700 + int(applicant.id_number[:3]), 12, 31)


def _describe_values(
    definition: ServiceDefinition, application: Application, excluded_key: str | None = None
) -> list[BilingualRow]:
    return [
        _describe_value(field, application.values[field.key])
        for field in definition.fields
        if field.key in application.values and field.key != excluded_key
    ]


def _describe_value(field: FieldDef, value: str | dict[str, str]) -> BilingualRow:
    if isinstance(value, dict):
        parts = [part for part in field.parts if part.key in value]
        value_ar = "، ".join(f"{part.label_ar} {isolate_direction(value[part.key])}" for part in parts)
        value_en = ", ".join(f"{part.label_en} {isolate_direction(value[part.key])}" for part in parts)
    elif field.type is FieldType.SELECT:
        option = field.get_option(value)
        value_ar, value_en = option.label_ar, option.label_en
    elif field.type is FieldType.DATE:
        return BilingualRow.from_date(field.label_ar, field.label_en, date.fromisoformat(value))
    else:
        value_ar = value_en = value
    return BilingualRow(
        label_ar=field.label_ar, label_en=field.label_en, value_ar=value_ar, value_en=value_en
    )
