from unittest.mock import Mock

from pydantic import SecretStr
from sqlalchemy import select
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.applications.models import Submission
from tests.payments.support import start_checkout
from tests.support import get_error, get_field_errors, submit_application


async def test_failed_commit_responds_500(applicant, draft, monkeypatch):
    commit = AsyncSession.commit

    async def fail_commit(session):
        if await session.scalar(select(Submission.id)):
            raise ConnectionError("connection lost during COMMIT")
        await commit(session)

    monkeypatch.setattr(AsyncSession, "commit", fail_commit)
    response = await submit_application(applicant, draft)
    assert get_error(response) == (500, "internal_error")


async def test_correlation_id_of_an_error_is_logged(visitor, caplog):
    caplog.set_level("INFO")
    response = await visitor.get("/me")
    assert f"correlation_id={response.json()['correlationId']}" in caplog.text


async def test_cause_of_a_gateway_failure_is_logged(factory, applicant, resources, monkeypatch, caplog):
    application = await factory.create_application(applicant, "awaitingPayment")
    monkeypatch.setattr(resources.settings.payment_gateway, "secret", SecretStr("wrong-secret"))
    correlation_id = (await start_checkout(applicant, application)).json()["correlationId"]
    assert f"correlation_id={correlation_id} cause=gateway responded with status=401" in caplog.text


async def test_message_of_a_client_error_is_not_logged(visitor, caplog):
    caplog.set_level("INFO")
    response = await visitor.get("/me")
    assert response.json()["message"] not in caplog.text


async def test_unknown_path_uses_the_error_shape(visitor):
    assert get_error(await visitor.get("/unknown")) == (404, "not_found")


async def test_oversized_json_body_responds_413(visitor):
    response = await visitor.post("/auth/refresh", json={"refreshToken": "a" * 300_000})
    assert get_error(response) == (413, "body_too_large")


async def test_malformed_cursor_responds_422(applicant):
    response = await applicant.get("/applications", params={"cursor": "مؤشر"})
    assert get_field_errors(response) == {"cursor": "invalid"}


async def test_exhausted_connection_pool_responds_503(app, applicant, monkeypatch):
    pool = app.state.resources.autocommit_engine.pool
    monkeypatch.setattr(pool, "connect", Mock(side_effect=PoolTimeoutError))
    response = await applicant.get("/me")
    monkeypatch.undo()
    assert get_error(response) == (503, "server_busy")


def test_openapi_declares_every_error_as_json(app):
    media_types = {
        media_type
        for path_item in app.openapi()["paths"].values()
        for operation in path_item.values()
        for status in ("4XX", "5XX")
        for media_type in operation["responses"][status]["content"]
    }
    assert media_types == {"application/json"}
