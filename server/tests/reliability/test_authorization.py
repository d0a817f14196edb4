import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from maydan.accounts.models import Role
from tests.reliability.access_matrix import (
    ACCESS_RULES,
    ACTORS,
    OK,
    PUBLIC_ROUTES,
    TEMPLATE,
    WEBSOCKET_ROUTES,
    create_missing_path,
)
from tests.support import get_application, withdraw_application

UUID_PATTERN = re.compile("[0-9a-f-]{36}")


@pytest.fixture
async def clients(factory, visitor, applicant, reviewer, editor):
    """The other applicant has the owner's ID number and mobile number, which grant no access."""
    other_applicant = await factory.create_applicant()
    other_reviewer = await factory.create_staff(Role.REVIEWER, "SPT")
    actor_clients = (visitor, applicant, other_applicant, reviewer, other_reviewer, editor)
    return dict(zip(ACTORS, actor_clients, strict=True))


async def create_rows(factory, clients, status):
    """Return the ids that path parameters and bodies name."""
    owner = clients["owner"]
    ids = {"doc_key": "lease", "news_id": uuid4(), "event_id": uuid4()}
    if status == "issued":
        licence = await factory.create_licence(owner, remaining_days=10)
        ids |= {"licence_id": licence["id"], "payment_id": licence["receiptUrl"].split("/")[2]}
        application = await get_application(owner, {"id": licence["applicationId"]})
    else:
        application = await factory.create_application(owner, status)
    if status == "submitted":
        ids["notification_id"] = (await owner.get_json("/notifications"))["items"][0]["id"]
    template = await clients["own_reviewer"].post("/review/reply-templates", json=TEMPLATE)
    return ids | {
        "application_id": application["id"],
        "service_id": application["serviceId"],
        "version": application["version"],
        "document_id": application["documents"][0]["id"],
        "template_id": template.json()["id"],
    }


def describe_refusal(response):
    return UUID_PATTERN.sub("<id>", str(response.json() | {"correlationId": ""}))


async def test_matrix_lists_every_route(app):
    routes = [
        f"{method} {route.path}"
        for route in iter_route_contexts(app.routes)
        for method in route.methods or ["WEBSOCKET"]
        if method != "HEAD"
    ]
    assert sorted(routes) == sorted([*ACCESS_RULES, *PUBLIC_ROUTES, *WEBSOCKET_ROUTES])


@pytest.mark.parametrize("route", ACCESS_RULES)
async def test_route_admits_only_its_actors(factory, clients, route):
    rule, (method, path) = ACCESS_RULES[route], route.split()
    ids = await create_rows(factory, clients, rule.status)
    expected_statuses = dict(zip(ACTORS, rule.expected_statuses, strict=True))
    statuses = {}
    # Refused actors call first, so that none is refused only because the state has changed.
    for actor in sorted(ACTORS, key=lambda actor: expected_statuses[actor] == OK):
        client = clients[actor]
        response = await client.request(method, path.format(**ids), **rule.create_arguments(ids))
        statuses[actor] = OK if response.is_success else response.status_code
        if response.status_code == 404:
            missing = await client.request(method, create_missing_path(path), **rule.create_arguments(ids))
            assert describe_refusal(response) == describe_refusal(missing)
    assert statuses == expected_statuses


async def test_public_routes_respond_equally_to_every_actor(clients):
    for route in PUBLIC_ROUTES:
        method, path = route.split()
        responses = [await client.request(method, create_missing_path(path)) for client in clients.values()]
        statuses = {response.status_code for response in responses}
        assert statuses in ({200}, {204}, {404}, {422}, {426}), route


async def test_lists_hold_no_row_of_another_account_or_department(factory, clients):
    await factory.create_licence(clients["owner"], "CLB-01")
    await factory.create_licence(clients["owner"])
    await factory.create_application(clients["owner"], "submitted")
    paths = ["/applications", "/licences", "/memberships", "/notifications"]
    responses = [await clients[actor].get(path) for actor in ACTORS[2:] for path in paths]
    for queue_filter in ("all", "decided"):
        responses.append(await clients["other_reviewer"].get(f"/review/queue?filter={queue_filter}"))
    assert {response.text for response in responses} == {"[]", '{"items":[],"nextCursor":null}'}


@pytest.mark.parametrize("is_withdrawn", [False, True])
async def test_reviewer_cannot_read_what_was_never_submitted(factory, applicant, reviewer, is_withdrawn):
    draft = await factory.create_application(applicant)
    if is_withdrawn:
        await withdraw_application(applicant, draft)
    assert (await reviewer.get(f"/review/applications/{draft['id']}")).status_code == 404
