import pytest
from joserfc.jwk import ECKey, RSAKey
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


@pytest.mark.parametrize(
    ("name", "value", "expected_message"),
    [
        ("GOOGLE__CLIENT_IDS", "a,b", "must be a JSON list"),
        ("SMS__COUNTRY_CODES", "974", "must be a JSON list"),
        ("SMTP__PASWORD", "secret", "unknown variable"),
        ("PUSH_GATEWAY__SECRETS", "secret", "unknown variable"),
        ("STORAGE_URL", "files", "must be an absolute directory"),
        ("APPLE__PRIVATE_KEY", "/etc/maydan/AuthKey.p8", "must be the content of the .p8 file"),
        ("DATABASE_URL", "postgresql://localhost:port/maydan", "must have the form"),
        ("DATABASE_URL", "postgresql://localhost:543200/maydan", "port must be between"),
        ("DATABASE_URL", "postgresql://localhost/maydan?sslcert=a", "unsupported parameters: sslcert"),
    ],
)
def test_invalid_variable_is_named(ports, monkeypatch, name, value, expected_message):
    monkeypatch.setenv(name, value)
    with pytest.raises(SystemExit, match=f"{name}: {expected_message}"):
        Settings.load()


@pytest.mark.parametrize(
    "pem",
    [
        ECKey.generate_key("P-256").as_pem(private=False),
        ECKey.generate_key("P-384").as_pem(private=True),
        RSAKey.generate_key().as_pem(private=True),
    ],
    ids=["public", "P-384", "RSA"],
)
def test_apple_key_that_cannot_sign_es256_is_refused(ports, monkeypatch, pem):
    monkeypatch.setenv("APPLE__PRIVATE_KEY", pem.decode())
    with pytest.raises(SystemExit, match="APPLE__PRIVATE_KEY"):
        Settings.load()


def test_s3_storage_url_is_accepted(ports, monkeypatch):
    monkeypatch.setenv("STORAGE_URL", "s3://bucket/prefix")
    assert Settings.load().storage_url == "s3://bucket/prefix"


def test_list_is_read_from_json(ports, monkeypatch):
    monkeypatch.setenv("SMS__COUNTRY_CODES", "[974, 966]")
    assert Settings.load().sms.country_codes == [974, 966]
