from sqlalchemy import select

from dev.logins import APPLICANT, COMPANY
from dev.seed import seed_database
from maydan.accounts.models import User


async def test_demo_accounts_cover_the_licence_and_membership_states(factory, resources, session):
    await seed_database(session, resources)
    await session.commit()
    company, applicant = [
        await factory.authenticate_user(await session.scalar(select(User).where(User.email == login.email)))
        for login in (COMPANY, APPLICANT)
    ]
    states = sorted(item["state"] for item in (await company.get_json("/licences"))["items"])
    assert states == ["expired", "expiresSoon", "revoked", *["valid"] * 5]
    assert [item["renewalOpen"] for item in await applicant.get_json("/memberships")] == [True, False]
