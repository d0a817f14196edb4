from datetime import timedelta

import pytest
from sqlalchemy import update

from maydan.accounts.rate_limits import WRITE_LIMIT
from maydan.core.rate_limit import RateLimitCounter
from tests.reliability.access_matrix import ACCESS_RULES, EDITOR, create_missing_path
from tests.support import count_rows, get_error

PDF_ROUTES = {"GET /licences/{licence_id}/pdf", "GET /payments/{payment_id}/receipt"}
UNLIMITED_WRITES = {"DELETE /auth/session", "DELETE /me"}


async def send_write(client):
    return await client.post("/notifications/read")


async def call_route(client, route):
    method, path = route.split()
    return await client.request(method, create_missing_path(path))


async def set_hit_counts(resources, hit_count):
    async with resources.session_factory.begin() as session:
        await session.execute(update(RateLimitCounter).values(hit_count=hit_count))


@pytest.fixture
async def limited_applicant(resources, applicant):
    await send_write(applicant)
    await set_hit_counts(resources, WRITE_LIMIT.max_hit_count)
    return applicant


async def test_limit_holds_across_api_instances(resources, applicant, create_second_client):
    await send_write(applicant)
    await set_hit_counts(resources, WRITE_LIMIT.max_hit_count - 1)
    assert (await send_write(await create_second_client(applicant))).status_code == 204
    assert get_error(await send_write(applicant)) == (429, "rate_limited")


async def test_refusal_has_a_retry_after_header(limited_applicant):
    response = await send_write(limited_applicant)
    assert int(response.headers["Retry-After"]) == response.json()["details"]["retryAfterSeconds"]


async def test_limit_ends_with_its_window(limited_applicant, time_machine):
    time_machine.shift(WRITE_LIMIT.window + timedelta(seconds=1))
    assert (await send_write(limited_applicant)).status_code == 204


@pytest.mark.usefixtures("limited_applicant")
async def test_another_account_at_the_same_address_is_not_limited(factory):
    assert (await send_write(await factory.create_applicant())).status_code == 204


async def test_failed_request_counts(session, applicant):
    await call_route(applicant, "POST /notifications/{notification_id}/read")
    assert await count_rows(session, RateLimitCounter) == 1


async def test_writes_and_pdfs_are_limited_and_other_reads_are_not(resources, applicant):
    routes = [route for route, rule in ACCESS_RULES.items() if rule.expected_statuses != EDITOR]
    routes = [route for route in routes if route not in UNLIMITED_WRITES]
    for route in routes:
        await call_route(applicant, route)
    await set_hit_counts(resources, 1_000_000)
    limited_routes = {route for route in routes if (await call_route(applicant, route)).status_code == 429}
    assert limited_routes == {route for route in routes if not route.startswith("GET")} | PDF_ROUTES


async def test_frequent_reads_write_no_counter(session, reviewer):
    for path in ("/applications", "/review/queue", "/catalogue", "/news"):
        await reviewer.get_json(path)
    assert await count_rows(session, RateLimitCounter) == 0


@pytest.mark.parametrize("route", ["POST /auth/nonce", "GET /auth/apple/authorize", "POST /auth/refresh"])
async def test_public_auth_route_is_limited_per_address(resources, visitor, route):
    await call_route(visitor, route)
    await set_hit_counts(resources, 1_000_000)
    assert get_error(await call_route(visitor, route)) == (429, "rate_limited")


async def test_refused_refresh_counts(session, visitor):
    await visitor.post("/auth/refresh", json={"refreshToken": "unknown"})
    assert await count_rows(session, RateLimitCounter) == 1
