"""A labelled value in both languages, for the PDFs and the verification page."""

from datetime import date
from decimal import Decimal
from typing import Self

from maydan.core.formatting import format_amount, format_date
from maydan.core.schemas import Schema
from maydan.core.text import Language


class BilingualRow(Schema):
    label_ar: str
    label_en: str
    value_ar: str
    value_en: str

    @classmethod
    def from_text(cls, label_ar: str, label_en: str, value: str) -> Self:
        return cls(label_ar=label_ar, label_en=label_en, value_ar=value, value_en=value)

    @classmethod
    def from_date(cls, label_ar: str, label_en: str, value: date) -> Self:
        value_ar, value_en = format_date(value, Language.ARABIC), format_date(value, Language.ENGLISH)
        return cls(label_ar=label_ar, label_en=label_en, value_ar=value_ar, value_en=value_en)

    @classmethod
    def from_amount(cls, label_ar: str, label_en: str, value: Decimal) -> Self:
        value_ar, value_en = format_amount(value, Language.ARABIC), format_amount(value, Language.ENGLISH)
        return cls(label_ar=label_ar, label_en=label_en, value_ar=value_ar, value_en=value_en)
