from http import HTTPStatus

from fastapi import APIRouter

from maydan.account_deletion import service
from maydan.accounts.dependencies import CurrentUser
from maydan.core.dependencies import AppResources, DatabaseSession

router = APIRouter(tags=["accounts"])


@router.delete("/me", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(session: DatabaseSession, resources: AppResources, user: CurrentUser) -> None:
    """Erase the account. Submitted applications, payments and licences remain as ministry records."""
    await service.delete_account(session, resources, user)
