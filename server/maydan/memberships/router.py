from fastapi import APIRouter

from maydan.accounts.dependencies import CurrentUser
from maydan.core.dependencies import DatabaseSession
from maydan.memberships import service
from maydan.memberships.schemas import MembershipResponse

router = APIRouter(tags=["memberships"])


@router.get("/memberships")
async def list_memberships(session: DatabaseSession, user: CurrentUser) -> list[MembershipResponse]:
    """The latest period of each club and member. Renew one with `POST /licences/{licenceId}/renewal`."""
    return await service.list_memberships(session, user)
