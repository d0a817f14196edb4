"""Search over submitted applications by reference, name or ID number, on a trigram index."""

import unicodedata

from sqlalchemy import ColumnElement

from maydan.applications.models import Application
from maydan.core.text import normalize_digits

_LETTER_VARIANTS = str.maketrans("ٱةى", "اهي", "ـ")


def create_search_text(application: Application) -> str:
    applicant = application.applicant_details
    assert applicant is not None
    member_values = [application.values.get(key) for key in ("member_name", "member_id_number")]
    parts = [application.reference, applicant.full_name, applicant.id_number, *member_values]
    return _fold_text(" ".join(part for part in parts if isinstance(part, str)))


def create_search_conditions(search: str) -> list[ColumnElement[bool]]:
    """Every word of `search` must occur. LIKE metacharacters match themselves."""
    return [Application.search_text.contains(word, autoescape=True) for word in _fold_text(search).split()]


def _fold_text(text: str) -> str:
    """Ignore case, digit script, diacritics, hamza forms, tatweel and Arabic final-letter variants."""
    characters = unicodedata.normalize("NFKD", normalize_digits(text).casefold())
    return "".join(character for character in characters if not unicodedata.combining(character)).translate(
        _LETTER_VARIANTS
    )
