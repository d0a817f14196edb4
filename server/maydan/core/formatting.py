"""Dates and amounts as users read them: Gregorian, with the digits 0-9 in both languages."""

from datetime import date
from decimal import Decimal

from maydan.core.text import Language

_MONTH_NAMES = {
    Language.ARABIC: "يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر",
    Language.ENGLISH: "January February March April May June July August September October November December",
}


def format_date(value: date, language: Language) -> str:
    return f"{value.day} {_MONTH_NAMES[language].split()[value.month - 1]} {value.year}"


def format_amount(amount: Decimal, language: Language) -> str:
    return f"{amount:,.2f} ر.ق." if language is Language.ARABIC else f"QAR {amount:,.2f}"
