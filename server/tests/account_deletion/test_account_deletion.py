import pytest
from sqlalchemy import select

from dev.fakes import apple
from dev.fakes.mailbox import sent_messages
from maydan.accounts.models import Role, User
from maydan.accounts.staff import invite_staff, list_staff
from maydan.applications.models import Application, Document
from maydan.licences.models import Licence
from maydan.payments.models import Payment
from tests.accounts import oauth
from tests.accounts.support import sign_in_user
from tests.support import count_rows, find_free_port, get_application, get_error


async def delete_account(client):
    (await client.delete("/me")).raise_for_status()


async def test_profile_is_erased(applicant, session):
    await delete_account(applicant)
    user = await session.get_one(User, applicant.user.id)
    assert (user.full_name, user.id_number, user.mobile, user.email) == ("", "", "", "")


async def test_every_session_is_revoked(factory, applicant):
    other_device = await factory.authenticate_user(applicant.user)
    await delete_account(applicant)
    assert get_error(await other_device.get("/me")) == (401, "session_expired")


async def test_draft_is_erased(applicant, draft, session):
    await delete_account(applicant)
    assert await count_rows(session, Application) == 0


async def test_file_of_a_draft_is_erased(factory, applicant):
    stored_files = factory.list_stored_files()
    await factory.create_application(applicant)
    await delete_account(applicant)
    assert factory.list_stored_files() == stored_files


@pytest.mark.parametrize(
    ("status", "expected_status"),
    [
        ("submitted", "withdrawn"),
        ("returned", "withdrawn"),
        ("underReview", "underReview"),
        ("awaitingPayment", "awaitingPayment"),
        ("issued", "issued"),
    ],
)
async def test_submitted_application_is_kept(factory, applicant, session, status, expected_status):
    await factory.create_application(applicant, status)
    await delete_account(applicant)
    assert await session.scalar(select(Application.status).join(Document)) == expected_status


async def test_licence_and_payment_are_kept(factory, applicant, session):
    await factory.create_application(applicant, "issued")
    await delete_account(applicant)
    assert [await count_rows(session, model) for model in (Licence, Payment)] == [1, 1]


async def test_pending_messages_are_not_delivered(factory, applicant):
    await factory.create_application(applicant, "submitted")
    await delete_account(applicant)
    await factory.deliver_outbox()
    assert sent_messages == []


async def test_another_users_draft_is_unchanged(factory, applicant):
    draft = await factory.create_application(applicant)
    await delete_account(await factory.create_applicant())
    assert await get_application(applicant, draft) == draft


async def test_staff_invitation_is_erased(visitor, session):
    await invite_staff(session, "user@example.com", "Fahad Al-Hajri", Role.REVIEWER, "SPT")
    await session.commit()
    visitor.headers["Authorization"] = f"Bearer {(await sign_in_user(visitor)).json()['accessToken']}"
    await delete_account(visitor)
    assert await list_staff(session) == []


async def test_next_sign_in_creates_a_new_account(factory):
    client = await oauth.sign_in_with_apple(factory)
    user_id = (await client.get_json("/me"))["id"]
    await delete_account(client)
    assert (await (await oauth.sign_in_with_apple(factory)).get_json("/me"))["id"] != user_id


async def test_apple_token_is_revoked(factory):
    await delete_account(await oauth.sign_in_with_apple(factory))
    assert apple.authorized_users == {}


async def test_account_remains_while_apple_is_unreachable(factory, resources, monkeypatch):
    client = await oauth.sign_in_with_apple(factory)
    monkeypatch.setattr(resources.settings.apple, "auth_url", f"http://127.0.0.1:{find_free_port()}")
    assert get_error(await client.delete("/me")) == (503, "provider_unavailable")
    assert (await client.get_json("/me"))["email"] == oauth.EMAIL
