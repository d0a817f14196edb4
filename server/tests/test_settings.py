import pytest
from pydantic import ValidationError

from maydan.settings import Settings


def test_missing_setting_is_named(ports, monkeypatch):
    monkeypatch.delenv("SECRET_KEY")
    with pytest.raises(ValidationError, match="secret_key"):
        Settings()


def test_settings_error_hides_secret_values(ports, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")
    with pytest.raises(ValidationError) as error:
        Settings()
    assert "short-secret" not in str(error.value)
