from typing import get_args

from sqlalchemy.ext.asyncio import AsyncSession

from dev import logins
from dev.fakes.identity_provider import get_issuer
from dev.logins import Login
from maydan.accounts.models import Identity, IdType, Role, User
from maydan.accounts.schemas import ProviderName
from maydan.accounts.staff import bind_invitation, invite_staff
from maydan.core.text import Language


async def seed_accounts(session: AsyncSession) -> dict[Login, User]:
    """Create an account for each test login except the new applicant."""
    users = {
        login: await _create_user(session, login) for login in logins.LOGINS if login != logins.NEW_APPLICANT
    }
    _complete_profile(users[logins.APPLICANT], IdType.PERSONAL, "29063400123", "+97433123456")
    _complete_profile(users[logins.COMPANY], IdType.COMPANY, "104522", "+97455654321")
    staff_departments = [(login, code) for code, login in logins.REVIEWERS.items()]
    for login, department_code in (
        *staff_departments,
        (logins.SECOND_PUB_REVIEWER, "PUB"),
        (logins.EDITOR, None),
    ):
        role = Role.REVIEWER if department_code else Role.EDITOR
        await invite_staff(session, login.email, login.full_name, role, department_code)
        await bind_invitation(session, users[login], login.email)
    return users


async def create_applicant(session: AsyncSession, full_name: str, index: int) -> User:
    """Create an applicant who has no test login. `index` makes the numbers and the address distinct."""
    user = User(full_name=full_name, email=f"applicant{index}@example.com", language=Language.ARABIC)
    _complete_profile(
        user, IdType.PERSONAL, f"2{70 + index}634{1000 + 137 * index:05}", f"+974661200{index:02}"
    )
    session.add(user)
    await session.flush()
    return user


async def _create_user(session: AsyncSession, login: Login) -> User:
    user = User(full_name=login.full_name, email=login.email, language=Language.ENGLISH)
    session.add(user)
    await session.flush()
    for provider in get_args(ProviderName):
        session.add(Identity(issuer=get_issuer(provider), subject=login.email, user_id=user.id))
    return user


def _complete_profile(user: User, id_type: IdType, id_number: str, mobile: str) -> None:
    user.id_type = id_type
    user.id_number = id_number
    user.mobile = mobile
    user.mobile_verified = True
