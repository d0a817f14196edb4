"""Alembic migrations, packaged with the server."""

from alembic import command
from alembic.config import Config

from maydan.settings import DatabaseSettings


def create_alembic_config(settings: DatabaseSettings) -> Config:
    config = Config(attributes={"settings": settings})
    config.set_main_option("script_location", "maydan:migrations")
    return config


def upgrade_database(settings: DatabaseSettings) -> None:
    command.upgrade(create_alembic_config(settings), "head")
