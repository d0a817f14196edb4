"""Layout of the licence certificate."""

from datetime import date

from fpdf import Align

from maydan.core import pdf
from maydan.core.clock import get_local_date
from maydan.core.formatting import format_date
from maydan.core.pdf import MinistryDocument
from maydan.core.text import Language
from maydan.licences.models import Licence

_QR_CODE_SIDE = 27
_VALIDITY_HEIGHT = 27
_VERIFICATION_HEIGHT = 38


def render_licence_pdf(licence: Licence, verify_url: str) -> bytes:
    document = MinistryDocument(f"{licence.service_name_en} {licence.number}", licence.issued_at)
    _write_title(document, licence)
    document.write_table(licence.particulars, _VALIDITY_HEIGHT + _VERIFICATION_HEIGHT + 8)
    _write_validity(document, licence)
    _write_verification(document, licence, verify_url)
    return bytes(document.output())


def _write_title(document: MinistryDocument, licence: Licence) -> None:
    document.write_title(licence.service_name_ar, licence.service_name_en, licence.number)
    if licence.revoked_at is not None:
        document.write_text("ملغى\nREVOKED", pdf.STRONG_FONT, 14, pdf.MAROON)
    document.write_text("صدر لصالح\nIssued to", pdf.BODY_FONT, 9, pdf.SECONDARY_TEXT_COLOR)
    document.write_text(licence.holder_name, pdf.ARABIC_HEADING_FONT, 22)
    document.ln(3)


def _write_validity(document: MinistryDocument, licence: Licence) -> None:
    columns = {
        "تاريخ الإصدار\nIssued on": _format_bilingual_date(get_local_date(licence.issued_at)),
        "يسري من\nValid from": _format_bilingual_date(licence.valid_from),
        "يسري حتى\nValid until": (
            _format_bilingual_date(licence.valid_to) if licence.valid_to else "غير محدد المدة\nNo expiry"
        ),
    }
    document.reserve_height(_VALIDITY_HEIGHT)
    column_width, top = document.epw / len(columns), document.y + 5
    for index, (label, value) in enumerate(columns.items()):
        document.set_xy(pdf.MARGIN + index * column_width, top)
        document.write_text(label, pdf.BODY_FONT, 8, pdf.SECONDARY_TEXT_COLOR, width=column_width)
        document.write_text(value, pdf.STRONG_FONT, 10, width=column_width)


def _write_verification(document: MinistryDocument, licence: Licence, verify_url: str) -> None:
    document.reserve_height(_VERIFICATION_HEIGHT)
    top = document.page_break_trigger - _VERIFICATION_HEIGHT + 3
    document.draw_qr_code(verify_url, (document.w - _QR_CODE_SIDE) / 2, top, _QR_CODE_SIDE)
    column_width = (document.epw - _QR_CODE_SIDE) / 2 - 6
    english_notice = (
        "Issued electronically and valid without a signature or stamp. Scan the code to verify it."
    )
    arabic_notice = "صدرت هذه الوثيقة إلكترونيًا، ولا تحتاج إلى توقيع أو ختم. امسح الرمز للتحقق منها."
    for department_name, notice, left, align in (
        (licence.department_name_en, english_notice, pdf.MARGIN, Align.L),
        (licence.department_name_ar, arabic_notice, document.w - pdf.MARGIN - column_width, Align.R),
    ):
        document.set_xy(left, top + 2)
        document.write_text(department_name, pdf.STRONG_FONT, 9, pdf.MAROON, width=column_width, align=align)
        document.write_text(
            notice, pdf.BODY_FONT, 8, pdf.SECONDARY_TEXT_COLOR, width=column_width, align=align
        )
    document.set_y(top + _QR_CODE_SIDE + 2)
    document.write_text(licence.verify_code, pdf.STRONG_FONT, 10)


def _format_bilingual_date(value: date) -> str:
    return f"{format_date(value, Language.ARABIC)}\n{format_date(value, Language.ENGLISH)}"
