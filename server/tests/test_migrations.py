import sys

from alembic import command

from maydan.migrations import create_alembic_config
from maydan.settings import DatabaseSettings


def test_migrations_match_the_models(ports, capsys):
    config = create_alembic_config(DatabaseSettings())
    config.stdout = sys.stdout
    command.check(config)
    assert "No new upgrade operations detected" in capsys.readouterr().out
