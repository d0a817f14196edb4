import pytest
from pydantic import ValidationError

from maydan.content.ministry import load_ministry
from maydan.settings import MinistrySettings


async def test_ministry_has_the_configured_contact_details(visitor):
    assert (await visitor.get_json("/ministry"))["email"] == "info@maydan.example"


def test_ministry_has_no_default_contact_details():
    ministry = load_ministry(MinistrySettings())
    assert (ministry.phone, ministry.email, ministry.website) == (None, None, None)


def test_incomplete_texts_file_names_the_missing_key(tmp_path):
    texts_file = tmp_path / "ministry.yaml"
    texts_file.write_text("nameEn: Ministry")
    with pytest.raises(ValidationError, match="aboutAr"):
        load_ministry(MinistrySettings(texts_file=texts_file))
