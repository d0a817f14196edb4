import pytest
from pydantic import ValidationError
from typer.testing import CliRunner

from maydan.cli import cli
from maydan.settings import Settings


def test_settings_error_hides_secret_values(ports, monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "short-secret")
    with pytest.raises(ValidationError) as error:
        Settings()
    assert "short-secret" not in str(error.value)


def test_command_names_the_missing_variable(ports):
    result = CliRunner().invoke(cli, ["report", "refunds"], env={"SMTP__HOST": None})
    assert (result.exit_code, result.output.splitlines()[1:]) == (1, ["  SMTP__HOST: Field required"])


def test_absent_group_names_each_variable(ports, monkeypatch):
    monkeypatch.delenv("PAYMENT_GATEWAY__URL")
    monkeypatch.delenv("PAYMENT_GATEWAY__SECRET")
    with pytest.raises(SystemExit, match=r"PAYMENT_GATEWAY__URL.*\n.*PAYMENT_GATEWAY__SECRET"):
        Settings.load()
