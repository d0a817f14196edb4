from unittest.mock import Mock

import pytest
from typer.testing import CliRunner

from maydan.cli import cli
from maydan.content.ministry import load_ministry
from maydan.core.yaml_files import YamlFileError
from maydan.settings import MinistrySettings


async def test_ministry_has_the_configured_contact_details(visitor):
    assert (await visitor.get_json("/ministry"))["email"] == "info@maydan.example"


def test_ministry_has_no_default_contact_details():
    ministry = load_ministry(MinistrySettings())
    assert (ministry.phone, ministry.email, ministry.website) == (None, None, None)


def test_incomplete_texts_file_names_the_missing_key(tmp_path):
    texts_file = tmp_path / "ministry.yaml"
    texts_file.write_text("nameEn: Ministry")
    with pytest.raises(YamlFileError, match=r"ministry\.yaml: aboutAr"):
        load_ministry(MinistrySettings(texts_file=texts_file))


@pytest.fixture
def run_serve_command(ports, monkeypatch):
    monkeypatch.setattr("uvicorn.run", Mock(side_effect=AssertionError("the API must not start")))
    return lambda texts_file: CliRunner().invoke(cli, "serve", env={"MINISTRY__TEXTS_FILE": str(texts_file)})


def test_serve_reports_a_missing_texts_file(run_serve_command, tmp_path):
    texts_file = tmp_path / "absent.yaml"
    result = run_serve_command(texts_file)
    assert (result.exit_code, result.stderr) == (1, f"{texts_file}: No such file or directory\n")


def test_serve_reports_malformed_yaml(run_serve_command, tmp_path):
    texts_file = tmp_path / "texts.yaml"
    texts_file.write_text("nameEn: [")
    result = run_serve_command(texts_file)
    assert (result.exit_code, result.stderr.startswith("texts.yaml: while parsing")) == (1, True)
