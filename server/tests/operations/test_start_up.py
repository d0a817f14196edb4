import pytest
from typer.testing import CliRunner

from dev.environment import Ports, create_environment
from maydan.cli import cli
from maydan.settings import Settings


def test_command_names_the_missing_variable(ports):
    result = CliRunner().invoke(cli, ["report", "refunds"], env={"SMTP__HOST": None})
    assert (result.exit_code, result.output.splitlines()[1:]) == (1, ["  SMTP__HOST: Field required"])


def test_absent_group_names_each_variable(ports, monkeypatch):
    monkeypatch.delenv("PAYMENT_GATEWAY__URL")
    monkeypatch.delenv("PAYMENT_GATEWAY__SECRET")
    with pytest.raises(SystemExit, match=r"PAYMENT_GATEWAY__URL.*\n.*PAYMENT_GATEWAY__SECRET"):
        Settings.load()


def test_dev_host_is_used_in_the_urls(monkeypatch, tmp_path):
    monkeypatch.setenv("DEV_HOST", "127.0.0.2")
    environment = create_environment("postgresql://localhost/maydan", Ports(1, 2, 3), tmp_path)
    assert environment["PUBLIC_URL"] == "http://127.0.0.2:1"
    assert environment["PAYMENT_GATEWAY__URL"] == "http://127.0.0.2:2/gateway"
