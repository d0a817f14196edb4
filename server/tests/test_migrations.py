import asyncio
import os
import sys

import asyncpg
import pytest
from alembic import command

from dev.database import create_database_if_absent, drop_database
from dev.environment import get_database_url
from maydan.migrations import create_alembic_config
from maydan.settings import DatabaseSettings


def test_migrations_match_the_models(ports, capsys):
    config = create_alembic_config(DatabaseSettings())
    config.stdout = sys.stdout
    command.check(config)
    assert "No new upgrade operations detected" in capsys.readouterr().out


@pytest.fixture
def released_database():
    """The settings of an empty database with the schema of release 1.0.0."""
    database_url = get_database_url(f"_test_released_{os.getpid()}")
    create_database_if_absent(database_url)
    settings = DatabaseSettings(database_url=database_url)
    command.upgrade(create_alembic_config(settings), "0008")
    yield settings
    drop_database(database_url)


async def fetch_value(settings, statement):
    connection = await asyncpg.connect(settings.database_url)
    try:
        return await connection.fetchval(statement)
    finally:
        await connection.close()


async def test_upgrade_gives_a_stored_service_its_subject_key(released_database):
    await fetch_value(
        released_database,
        """
        WITH department AS (
            INSERT INTO departments (id, code, name_ar, name_en, short_name_ar, short_name_en, icon, "order")
            VALUES (gen_random_uuid(), 'PUB', '', '', '', '', '', 1) RETURNING id
        )
        INSERT INTO services (
            id, department_id, code, name_ar, name_en, description_ar, description_en,
            required_docs, fee_qar, processing_days, active, fields
        )
        SELECT id, id, 'PUB-23', '', '', '', '', '[]', 0, 1, true, '[
            {"key": "flight_date", "type": "date", "prefill": null},
            {"key": "pilot_name", "type": "text", "prefill": "fullName"},
            {"key": "flight_area", "type": "text", "prefill": null}
        ]' FROM department
        """,
    )
    await asyncio.to_thread(command.upgrade, create_alembic_config(released_database), "head")
    assert await fetch_value(released_database, "SELECT subject_key FROM services") == "flight_area"
