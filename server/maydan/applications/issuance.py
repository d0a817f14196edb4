"""Creates the licence of an application that becomes Issued."""

from datetime import date

from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import IdType
from maydan.applications.models import ApplicantDetails, Application
from maydan.applications.queries import get_definition
from maydan.catalogue.definitions import FieldDef, FieldType
from maydan.catalogue.models import Department
from maydan.core.calendar import get_term_end
from maydan.core.clock import get_local_date, get_now
from maydan.core.formatting import format_date
from maydan.core.pdf import BilingualRow
from maydan.core.text import Language
from maydan.licences.models import Licence
from maydan.licences.verify_codes import generate_verify_code

_ID_NUMBER_LABELS = {
    IdType.PERSONAL: ("الرقم الشخصي", "Qatar ID"),
    IdType.COMPANY: ("السجل التجاري", "Commercial registration"),
}


async def issue_licence(session: AsyncSession, application: Application) -> None:
    applicant = application.applicant_details
    assert applicant is not None
    definition = await get_definition(session, application)
    department = await session.get_one(Department, application.department_id)
    issued_at = get_now()
    valid_from = get_local_date(issued_at)
    value_rows = [
        _describe_value(field, application.values[field.key])
        for field in definition.fields
        if field.key in application.values
    ]
    session.add(
        Licence(
            application_id=application.id,
            owner_id=application.applicant_id,
            number=f"{department.code}-{application.reference}",
            verify_code=generate_verify_code(),
            holder_name=applicant.full_name,
            service_name_ar=definition.name_ar,
            service_name_en=definition.name_en,
            department_name_ar=department.name_ar,
            department_name_en=department.name_en,
            particulars=[_describe_id_number(applicant), *value_rows],
            issued_at=issued_at,
            valid_from=valid_from,
            valid_to=get_term_end(valid_from, definition.validity_months)
            if definition.validity_months
            else None,
        )
    )


def _describe_id_number(applicant: ApplicantDetails) -> BilingualRow:
    label_ar, label_en = _ID_NUMBER_LABELS[applicant.id_type]
    return BilingualRow(
        label_ar=label_ar, label_en=label_en, value_ar=applicant.id_number, value_en=applicant.id_number
    )


def _describe_value(field: FieldDef, value: str | dict[str, str]) -> BilingualRow:
    if isinstance(value, dict):
        parts = [part for part in field.parts if part.key in value]
        value_ar = "، ".join(f"{part.label_ar} {value[part.key]}" for part in parts)
        value_en = ", ".join(f"{part.label_en} {value[part.key]}" for part in parts)
    elif field.type is FieldType.SELECT:
        option = next(option for option in field.options if option.key == value)
        value_ar, value_en = option.label_ar, option.label_en
    elif field.type is FieldType.DATE:
        value_ar = format_date(date.fromisoformat(value), Language.ARABIC)
        value_en = format_date(date.fromisoformat(value), Language.ENGLISH)
    else:
        value_ar = value_en = value
    return BilingualRow(
        label_ar=field.label_ar, label_en=field.label_en, value_ar=value_ar, value_en=value_en
    )
