import pytest
from sqlalchemy import select

from dev.logins import APPLICANT, COMPANY
from dev.seed import seed_database
from dev.seed.content import seed_content
from maydan.accounts.models import User


@pytest.fixture
async def authenticate_login(factory, resources, session):
    await seed_database(session, resources)
    await session.commit()

    async def authenticate_login(login):
        return await factory.authenticate_user(
            await session.scalar(select(User).filter_by(email=login.email))
        )

    return authenticate_login


async def test_company_has_expired_expiring_revoked_and_valid_licences(authenticate_login):
    company = await authenticate_login(COMPANY)
    states = sorted(item["state"] for item in (await company.get_json("/licences"))["items"])
    assert states == ["expired", "expiresSoon", "revoked", *["valid"] * 5]


async def test_applicant_has_one_renewable_membership_of_two(authenticate_login):
    applicant = await authenticate_login(APPLICANT)
    assert [item["renewalOpen"] for item in await applicant.get_json("/memberships")] == [True, False]


async def test_demo_content_is_seeded_once_with_distinct_illustrations(resources, visitor):
    for _ in range(2):
        async with resources.session_factory.begin() as session:
            await seed_content(session, resources.storage)
    news, events = [(await visitor.get_json(path, limit=100))["items"] for path in ("/news", "/events")]
    images = {(await visitor.get(item["thumbnailUrl"])).content for item in news + events}
    assert (len(news), len(events), len(images)) == (12, 10, 22)
