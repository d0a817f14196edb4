"""Sockets connect to a second API instance; changes are made through the first."""

import asyncio
import json
from contextlib import AsyncExitStack
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text
from websockets import ConnectionClosed, connect

from maydan.accounts.access_tokens import ACCESS_TOKEN_LIFETIME
from maydan.accounts.models import Role, User
from maydan.accounts.staff import bind_invitation, invite_staff, remove_staff
from maydan.core import changes
from maydan.notifications import live
from maydan.notifications.changes import publish_application_change

TIMEOUT_SECONDS = 10


@pytest.fixture
async def open_socket(second_api_port, resources):
    async with AsyncExitStack() as exit_stack:

        async def open_socket(client=None):
            connection = connect(f"ws://127.0.0.1:{second_api_port}/live", proxy=None)
            socket = await exit_stack.enter_async_context(connection)
            if client is not None:
                await socket.send(json.dumps({"accessToken": client.headers["Authorization"].split()[1]}))
                await receive_message(socket, "ready")
            return socket

        yield open_socket


async def receive_message(socket, expected_type=None):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            message = json.loads(await socket.recv())
            if expected_type in (None, message["type"]):
                return message


async def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as error:
        await receive_message(socket, "close")
    return error.value.rcvd.code


async def assert_nothing_received(socket, client):
    """Messages keep commit order, so a marker that arrives first proves that nothing preceded it."""
    await client.post("/notifications/read")
    assert (await receive_message(socket))["type"] == "inboxRead"


async def test_submission_is_sent_to_applicant_and_reviewer(factory, applicant, reviewer, open_socket):
    sockets = [await open_socket(applicant), await open_socket(reviewer)]
    application = await factory.create_application(applicant, "submitted")
    for socket in sockets:
        assert (await receive_message(socket, "applicationChanged"))["applicationId"] == application["id"]


async def test_other_users_receive_nothing(factory, applicant, editor, open_socket):
    clients = [editor, await factory.create_applicant(), await factory.create_staff(Role.REVIEWER, "SPT")]
    sockets = [await open_socket(client) for client in clients]
    await factory.create_application(applicant, "submitted")
    for socket, client in zip(sockets, clients, strict=True):
        await assert_nothing_received(socket, client)


async def test_rolled_back_change_is_not_sent(applicant, session, open_socket):
    socket = await open_socket(applicant)
    await publish_application_change(session, uuid4(), applicant.user.id, None)
    await session.rollback()
    await assert_nothing_received(socket, applicant)


@pytest.fixture
async def notification_message(factory, applicant, open_socket):
    socket = await open_socket(applicant)
    await factory.create_application(applicant, "submitted")
    return await receive_message(socket, "notificationCreated")


async def test_notification_message_holds_the_inbox_entry(applicant, notification_message):
    assert notification_message["notification"] == (await applicant.get_json("/notifications"))["items"][0]


async def test_notification_message_holds_the_unread_count(notification_message):
    assert notification_message["unreadCount"] == 1


async def test_local_alert_is_raised_without_a_push_device(notification_message):
    assert notification_message["shouldAlert"] is True


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("POST", "/devices", {"platform": "ios", "token": "device-1"}),
        ("PUT", "/me/notification-preferences", {"pushEnabled": False, "expiryRemindersEnabled": True}),
    ],
    ids=["device gets a push", "push is off"],
)
async def test_local_alert_is_suppressed(factory, applicant, open_socket, method, path, body):
    socket = await open_socket(applicant)
    await applicant.request(method, path, json=body)
    await factory.create_application(applicant, "submitted")
    assert (await receive_message(socket, "notificationCreated"))["shouldAlert"] is False


@pytest.mark.parametrize("first_message", ['{"accessToken": "a.b.c"}', "text", b"\x00"])
async def test_invalid_first_message_closes_the_socket(open_socket, first_message):
    socket = await open_socket()
    await socket.send(first_message)
    assert await receive_close_code(socket) == 4401


async def test_unauthenticated_client_is_disconnected(open_socket, monkeypatch):
    monkeypatch.setattr(live, "AUTHENTICATION_TIMEOUT_SECONDS", 0)
    assert await receive_close_code(await open_socket()) == 4401


async def test_token_expiry_closes_the_socket(applicant, open_socket, monkeypatch, time_machine):
    monkeypatch.setattr(live, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    socket = await open_socket(applicant)
    time_machine.shift(ACCESS_TOKEN_LIFETIME + timedelta(seconds=1))
    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("path", ["/auth/session", "/me"])
async def test_revoking_the_session_closes_the_socket(applicant, open_socket, path):
    socket = await open_socket(applicant)
    await applicant.delete(path)
    assert await receive_close_code(socket) == 4401


async def test_sign_out_on_another_device_keeps_the_socket(factory, applicant, open_socket):
    socket = await open_socket(applicant)
    await (await factory.authenticate_user(applicant.user)).delete("/auth/session")
    await assert_nothing_received(socket, applicant)


async def test_removing_a_reviewer_closes_the_socket(applicant, session, open_socket):
    email = applicant.user.email
    await invite_staff(session, email, "Maryam Al-Sulaiti", Role.REVIEWER, "PUB")
    await bind_invitation(session, await session.get_one(User, applicant.user.id), email)
    await session.commit()
    socket = await open_socket(applicant)
    await remove_staff(session, email)
    await session.commit()
    assert await receive_close_code(socket) == 4403


async def test_socket_stays_open_after_a_lost_listen_connection(applicant, session, open_socket):
    socket = await open_socket(applicant)
    await session.execute(
        text(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
            "WHERE datname = current_database() AND application_name = :name"
        ),
        {"name": changes.LISTENER_APPLICATION_NAME},
    )
    await receive_message(socket, "ready")
    await assert_nothing_received(socket, applicant)


async def test_queue_overflow_sends_ready(applicant, session, open_socket, monkeypatch):
    socket = await open_socket(applicant)
    monkeypatch.setattr(changes, "MAX_QUEUED_CHANGE_COUNT", 0)
    await publish_application_change(session, uuid4(), applicant.user.id, None)
    await session.commit()
    assert (await receive_message(socket))["type"] == "ready"
