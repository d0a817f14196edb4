from uuid import UUID

from fastapi import APIRouter

from maydan.accounts.dependencies import CurrentUser
from maydan.accounts.rate_limits import LIMIT_PDFS
from maydan.core.dependencies import AppResources, DatabaseSession
from maydan.core.downloads import PdfResponse, get_download_headers
from maydan.licences import service

router = APIRouter(tags=["licences"])


@router.get("/licences/{licence_id}/pdf", response_class=PdfResponse, dependencies=[LIMIT_PDFS])
async def get_licence_pdf(
    session: DatabaseSession, resources: AppResources, user: CurrentUser, licence_id: UUID
) -> PdfResponse:
    file_name, content = await service.get_licence_pdf(session, resources.settings, user, licence_id)
    return PdfResponse(content, headers=get_download_headers(file_name))
