"""Normalization of typed text, and bidirectional formatting."""

import re
from enum import StrEnum

_DIGIT_TRANSLATION = str.maketrans("٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹٫٬", "01234567890123456789.,")
_DIRECTION_MARKS = re.compile("[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]")
_CONTROL_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f\ud800-\udfff]")
_GROUPED_NUMBER_PATTERN = re.compile(r"[0-9]{1,3}(,[0-9]{3})+(\.[0-9]+)?")


class Language(StrEnum):
    ARABIC = "ar"
    ENGLISH = "en"


def remove_control_characters(text: str) -> str:
    """Keep tab and newline. PostgreSQL cannot store NUL or a lone surrogate, which is removed too."""
    return _CONTROL_CHARACTERS.sub("", text)


def normalize_text(text: str) -> str:
    """Remove control characters, direction marks and surrounding whitespace."""
    return _DIRECTION_MARKS.sub("", remove_control_characters(text)).strip()


def normalize_digits(text: str) -> str:
    """Apply `normalize_text` and convert Arabic-Indic and Persian digits and separators to ASCII."""
    return normalize_text(text).translate(_DIGIT_TRANSLATION)


def normalize_number(text: str) -> str:
    """Apply `normalize_digits` and remove thousands separators. An ambiguous `1,5` stays unchanged."""
    number = normalize_digits(text)
    return number.replace(",", "") if _GROUPED_NUMBER_PATTERN.fullmatch(number) else number


def isolate_left_to_right(text: str) -> str:
    """Keep the order of a reference, code or phone number inside right-to-left text."""
    return f"\u2066{text}\u2069"


def isolate_direction(text: str) -> str:
    """Lay out a user's text in the direction of its own first letter, or left to right if it has none."""
    return f"\u2068{text}\u2069"
