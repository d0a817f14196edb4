from importlib.metadata import version

import pytest
from alembic import command
from sqlalchemy import make_url
from typer.testing import CliRunner

from dev.database import create_database_if_absent, drop_database
from dev.environment import get_database_url
from maydan.cli import cli
from maydan.migrations import create_alembic_config
from maydan.settings import DatabaseSettings
from tests.support import find_free_port

pytestmark = pytest.mark.usefixtures("ports")

DATABASE_COMMANDS = ["migrate", "staff list"]


def run_with_database(arguments, database_url):
    return CliRunner().invoke(cli, arguments, env={"DATABASE_URL": database_url})


def get_unreachable_url():
    return f"postgresql://maydan:secret-password@127.0.0.1:{find_free_port()}/maydan"


@pytest.fixture
def empty_database_url():
    database_url = get_database_url("_empty")
    create_database_if_absent(database_url)
    yield database_url
    drop_database(database_url)


def test_version_option_prints_the_package_version():
    result = CliRunner().invoke(cli, "--version")
    assert (result.exit_code, result.output) == (0, f"maydan {version('maydan')}\n")


@pytest.mark.parametrize("arguments", DATABASE_COMMANDS)
def test_absent_database_is_reported_in_one_line(arguments):
    result = run_with_database(arguments, get_database_url("_absent"))
    [line] = result.stderr.splitlines()
    assert (result.exit_code, line.endswith('_absent" does not exist')) == (1, True)


@pytest.mark.parametrize("arguments", DATABASE_COMMANDS)
def test_closed_port_is_reported_in_one_line(arguments):
    result = run_with_database(arguments, get_unreachable_url())
    [line] = result.stderr.splitlines()
    assert (result.exit_code, line.startswith("Cannot connect to the database")) == (1, True)


@pytest.mark.parametrize(
    "database_url",
    [get_unreachable_url(), "postgresql://maydan:secret-password/x"],
    ids=["closed", "no_host"],
)
def test_database_error_omits_the_password(database_url):
    output = run_with_database("migrate", database_url).output
    assert ("DATABASE_URL" in output, "secret-password" in output) == (True, False)


def test_missing_table_names_the_migrate_command(empty_database_url):
    result = run_with_database("staff list", empty_database_url)
    assert (result.exit_code, result.stderr.endswith("run maydan migrate\n")) == (1, True)


def test_missing_column_names_the_migrate_command(empty_database_url):
    command.upgrade(create_alembic_config(DatabaseSettings(database_url=empty_database_url)), "0001")
    result = run_with_database("catalogue import", empty_database_url)
    assert (result.exit_code, result.stderr.endswith("run maydan migrate\n")) == (1, True)


def test_database_url_accepts_sslmode():
    database_url = make_url(get_database_url()).update_query_dict({"sslmode": "prefer"})
    assert run_with_database("migrate", database_url.render_as_string(hide_password=False)).exit_code == 0
