from sqlalchemy import text

from dev.database import create_database_if_absent, drop_database
from dev.environment import get_database_url
from maydan.main import create_app
from tests.conftest import serve_app
from tests.support import find_free_port, get_error


async def test_probes_succeed(visitor):
    assert (await visitor.get("/health/live")).status_code == 204
    assert (await visitor.get("/health/ready")).status_code == 204


async def test_readiness_follows_the_database(visitor, monkeypatch):
    database_url = get_database_url("_absent")
    monkeypatch.setenv("DATABASE_URL", database_url)
    port = find_free_port()
    health_url = f"http://127.0.0.1:{port}/health"
    try:
        async with serve_app(create_app(), port):
            assert (await visitor.get(f"{health_url}/live")).status_code == 204
            assert get_error(await visitor.get(f"{health_url}/ready")) == (503, "not_ready")
            create_database_if_absent(database_url)
            assert (await visitor.get(f"{health_url}/ready")).status_code == 204
    finally:
        drop_database(database_url)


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
