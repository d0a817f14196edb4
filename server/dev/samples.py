"""Valid sample values and files for any service."""

import re
from datetime import timedelta
from functools import cache
from io import BytesIO

import typst
from PIL import Image, ImageDraw

from maydan.catalogue.definitions import DocDef, FieldDef, FieldType
from maydan.catalogue.values import FormValues
from maydan.core.clock import get_today

SAMPLE_ADDRESS = {"zone": "55", "street": "840", "building": "12"}
SAMPLE_ID_NUMBER = "29063400123"
_SAMPLE_PDF_TEMPLATE = b"""
#text(26pt, weight: "bold", sys.inputs.title)
#for index in range(22) {
  block(width: if calc.rem(index, 6) == 5 { 56% } else { 100% }, height: 2.5mm, above: 6.5mm, fill: luma(215))
}
"""
_DEFAULT_SAMPLE_TEXT = "Al Bidda"
# The first pattern that a field's key matches selects its value.
_SAMPLE_TEXTS = {
    "member_name": "Hamad Al-Kuwari",
    "author|writer|playwright": "Salem Al-Binali",
    "manager|editor|director|chief|consultant|engineer|calligrapher": "Hind Al-Muftah",
    "countr": "Lebanon",
    "language": "Arabic and English",
    "link|domain|web_address": "corniche.example",
    "_number": "PUB-2026-000214",
    "printer|publisher|supplier|studios": "Gulf Printing and Publishing",
    "locations|area|site$": "Souq Waqif and the Corniche",
}


def create_sample_values(fields: list[FieldDef]) -> FormValues:
    return {field.key: _create_sample_value(field) for field in fields}


def create_sample_file(slot: DocDef) -> tuple[str, bytes]:
    """Return a file name and content that `slot` accepts."""
    file_stem = slot.key.replace("_", "-")
    if "application/pdf" in slot.mime_types:
        return f"{file_stem}.pdf", create_sample_pdf(slot.label_en)
    return f"{file_stem}.jpg", create_sample_photo()


@cache
def create_sample_pdf(title: str = "Sample document") -> bytes:
    return typst.compile(
        _SAMPLE_PDF_TEMPLATE,
        ignore_system_fonts=True,
        sys_inputs={"title": title},
        timestamp=0,
        pdf_tags=False,
    )


@cache
def create_sample_photo() -> bytes:
    image = Image.new("RGB", (600, 800), "#DCF1F9")
    drawing = ImageDraw.Draw(image)
    drawing.circle((300, 300), 130, fill="#0A5570")
    drawing.circle((300, 760), 290, fill="#0A5570")
    output = BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()


def _create_sample_value(field: FieldDef) -> str | dict[str, str]:
    match field.type:
        case FieldType.NUMBER:
            return str(max(field.minimum, min(field.maximum, 8)))
        case FieldType.DATE if field.not_in_future:
            return "2015-04-12"
        case FieldType.DATE:
            return (get_today() + timedelta(days=45 if field.not_before else 40)).isoformat()
        case FieldType.SELECT:
            return field.options[0].key
        case FieldType.ADDRESS:
            return dict(SAMPLE_ADDRESS)
        case FieldType.TEXT if field.pattern:
            return SAMPLE_ID_NUMBER
        case FieldType.TEXT:
            texts = (text for pattern, text in _SAMPLE_TEXTS.items() if re.search(pattern, field.key))
            return next(texts, _DEFAULT_SAMPLE_TEXT)
