"""Push tokens. Each belongs to one auth session and is deleted with it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import AuthSession
from maydan.core.clock import get_now
from maydan.core.errors import UnauthorizedError
from maydan.notifications.models import Device
from maydan.notifications.schemas import DeviceRequest


async def register_device(session: AsyncSession, auth_session_id: UUID, request: DeviceRequest) -> None:
    """Replace the session's token. A token that another session holds moves to this one."""
    # The lock orders this against a sign-out and against another registration of the session.
    if await session.get(AuthSession, auth_session_id, with_for_update={"key_share": True}) is None:
        raise UnauthorizedError("session_expired", f"auth_session_id={auth_session_id} is revoked")
    await session.execute(delete(Device).where(Device.auth_session_id == auth_session_id))
    columns = {"auth_session_id": auth_session_id, "platform": request.platform}
    await session.execute(
        insert(Device)
        .values(token=request.token, **columns)
        .on_conflict_do_update(index_elements=[Device.token], set_=columns)
    )


async def list_devices(session: AsyncSession, user_id: UUID) -> Sequence[Device]:
    statement = (
        select(Device)
        .join(AuthSession)
        .where(AuthSession.user_id == user_id, AuthSession.expires_at > get_now())
    )
    return (await session.scalars(statement)).all()


async def has_push_device(session: AsyncSession, auth_session_id: UUID) -> bool:
    statement = select(Device.token).where(Device.auth_session_id == auth_session_id)
    return await session.scalar(statement) is not None
