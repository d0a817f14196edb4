"""The licence certificate."""

from io import BytesIO

import segno

from maydan.core.bilingual_rows import BilingualRow
from maydan.core.clock import get_local_date
from maydan.core.pdf import render_pdf
from maydan.core.schemas import Schema
from maydan.licences.models import Licence

_NO_EXPIRY_ROW = BilingualRow(
    label_ar="يسري حتى", label_en="Valid until", value_ar="غير محدد المدة", value_en="No expiry"
)


class _LicenceData(Schema):
    number: str
    verify_code: str
    holder_name: str
    service_name_ar: str
    service_name_en: str
    department_name_ar: str
    department_name_en: str
    particulars: list[BilingualRow]
    dates: list[BilingualRow]
    is_revoked: bool
    qr_code_svg: str


async def render_licence_pdf(licence: Licence, verify_url: str) -> bytes:
    data = _LicenceData(
        number=licence.number,
        verify_code=licence.verify_code,
        holder_name=licence.holder_name,
        service_name_ar=licence.service_name_ar,
        service_name_en=licence.service_name_en,
        department_name_ar=licence.department_name_ar,
        department_name_en=licence.department_name_en,
        particulars=licence.particulars,
        dates=[
            BilingualRow.from_date("تاريخ الإصدار", "Issued on", get_local_date(licence.issued_at)),
            BilingualRow.from_date("يسري من", "Valid from", licence.valid_from),
            BilingualRow.from_date("يسري حتى", "Valid until", licence.valid_to)
            if licence.valid_to
            else _NO_EXPIRY_ROW,
        ],
        is_revoked=licence.revoked_at is not None,
        qr_code_svg=_create_qr_code_svg(verify_url),
    )
    return await render_pdf("licence.typ", data, licence.issued_at)


def _create_qr_code_svg(content: str) -> str:
    output = BytesIO()
    segno.make_qr(content, error="m").save(output, kind="svg", border=0)
    return output.getvalue().decode()
