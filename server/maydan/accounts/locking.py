"""The account lock. Take it before any application's row lock, so that the lock order is the same."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.core.errors import UnauthorizedError


async def lock_account(session: AsyncSession, user: User) -> None:
    """Serialize changes that span the account's rows, and reload `user`. A deleted account is refused."""
    locked_user = await session.scalar(
        select(User)
        .where(User.id == user.id, User.deleted_at.is_(None))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if locked_user is None:
        raise UnauthorizedError("session_expired", f"user_id={user.id} is deleted")
