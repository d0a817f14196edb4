import pytest
from sqlalchemy import text

from dev.database import create_database_if_absent, drop_database
from dev.environment import get_database_url
from maydan.main import create_app
from tests.support import find_free_port, get_error, serve_app


@pytest.fixture
async def absent_database(app, monkeypatch):
    """Yields the database URL and the probes' URL of an API instance whose database does not exist."""
    port = find_free_port()
    database_url = get_database_url(f"_absent_{port}")
    monkeypatch.setenv("DATABASE_URL", database_url)
    async with serve_app(create_app(), port):
        yield database_url, f"http://127.0.0.1:{port}/health"
    drop_database(database_url)


async def test_liveness_succeeds_without_the_database(visitor, absent_database):
    _, health_url = absent_database
    assert (await visitor.get(f"{health_url}/live")).status_code == 204


async def test_readiness_fails_without_the_database(visitor, absent_database):
    _, health_url = absent_database
    assert get_error(await visitor.get(f"{health_url}/ready")) == (503, "not_ready")


async def test_readiness_succeeds_once_the_database_exists(visitor, absent_database):
    database_url, health_url = absent_database
    await visitor.get(f"{health_url}/ready")
    create_database_if_absent(database_url)
    assert (await visitor.get(f"{health_url}/ready")).status_code == 204


async def test_request_succeeds_after_the_database_closes_the_pooled_connections(applicant, session):
    await session.connection()
    await applicant.get_json("/me")
    await session.execute(
        text("""
            SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
            WHERE datname = current_database() AND pid <> pg_backend_pid() AND application_name = ''
            AND backend_type = 'client backend'
        """)
    )
    assert (await applicant.get("/me")).status_code == 200
