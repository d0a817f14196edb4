from uuid import UUID

from fastapi import APIRouter, Response

from maydan.accounts.dependencies import CurrentUser
from maydan.accounts.rate_limits import LIMIT_PDFS
from maydan.core.dependencies import AppResources, DatabaseSession
from maydan.core.downloads import PDF_MEDIA_TYPE, create_pdf_response, describe_response_content
from maydan.licences import service

router = APIRouter(tags=["licences"])


@router.get(
    "/licences/{licence_id}/pdf",
    response_class=Response,
    responses=describe_response_content(PDF_MEDIA_TYPE),
    dependencies=[LIMIT_PDFS],
)
async def get_licence_pdf(
    session: DatabaseSession, resources: AppResources, user: CurrentUser, licence_id: UUID
) -> Response:
    file_name, content = await service.get_licence_pdf(session, resources.settings, user, licence_id)
    return create_pdf_response(file_name, content)
