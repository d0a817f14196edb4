"""The ministry's description, contact details and privacy notice."""

from pathlib import Path

from maydan.core.schemas import Schema
from maydan.core.yaml_files import read_yaml_file
from maydan.settings import MinistrySettings

BUNDLED_TEXTS_FILE = Path(__file__).with_name("ministry.yaml")


class PrivacySection(Schema):
    title_ar: str
    title_en: str
    body_ar: str
    body_en: str


class MinistryTexts(Schema):
    name_ar: str
    name_en: str
    about_ar: str
    about_en: str
    privacy_notice: list[PrivacySection]


class MinistryResponse(MinistryTexts):
    """A contact detail is null unless the operator has configured it."""

    phone: str | None
    email: str | None
    website: str | None
    address_ar: str | None
    address_en: str | None
    hours_ar: str | None
    hours_en: str | None


def load_ministry(settings: MinistrySettings) -> MinistryResponse:
    texts = read_yaml_file(settings.texts_file or BUNDLED_TEXTS_FILE, MinistryTexts)
    return MinistryResponse(**dict(texts), **settings.model_dump(exclude={"texts_file"}))
