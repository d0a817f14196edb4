from datetime import timedelta

import pytest

from maydan.accounts.models import Role
from maydan.accounts.staff import invite_staff
from tests.accounts.support import sign_in_user


@pytest.fixture
async def invitation(session):
    await invite_staff(session, "User@Example.com", "Fahad Al-Hajri", Role.REVIEWER, "SPT")
    await session.commit()


async def test_invitation_grants_its_role(visitor, invitation):
    assert (await sign_in_user(visitor)).json()["user"]["role"] == "reviewer"


async def test_invitation_ignores_an_unverified_address(visitor, invitation):
    assert (await sign_in_user(visitor, email_verified=False)).json()["user"]["role"] == "applicant"


async def test_invitation_binds_once(visitor, invitation):
    await sign_in_user(visitor)
    assert (await sign_in_user(visitor, sub="another-subject")).json()["user"]["role"] == "applicant"


async def test_invitation_expires(visitor, invitation, time_machine):
    time_machine.shift(timedelta(days=8))
    assert (await sign_in_user(visitor)).json()["user"]["role"] == "applicant"
