from http import HTTPStatus
from typing import Annotated, get_args
from uuid import UUID

from fastapi import APIRouter, Query, Request
from fastapi.responses import StreamingResponse

from maydan.accounts.dependencies import CurrentUser
from maydan.accounts.rate_limits import LIMIT_UPLOADS, LIMIT_WRITES
from maydan.applications import document_reuse, documents
from maydan.applications.schemas import AttachDocumentRequest, DocumentResponse, ReusableDocument
from maydan.catalogue.definitions import Key
from maydan.core.dependencies import AppResources, DatabaseSession
from maydan.core.downloads import describe_response_content, get_download_headers
from maydan.core.multipart import describe_upload, read_upload
from maydan.core.uploads import MimeType

router = APIRouter(tags=["documents"])


@router.post(
    "/applications/{application_id}/documents",
    openapi_extra=describe_upload("docKey"),
    dependencies=[LIMIT_UPLOADS],
)
async def upload_document(
    request: Request,
    session: DatabaseSession,
    resources: AppResources,
    user: CurrentUser,
    application_id: UUID,
) -> DocumentResponse:
    """Replace the document of the slot `docKey`. Type and size are measured; declared values are ignored."""
    slots = await documents.get_upload_slots(session, user, application_id)
    async with read_upload(request) as upload:
        slot = documents.get_slot(slots, upload.fields.get("docKey", ""))
        document = await documents.upload_document(
            session, resources.storage, user, application_id, slot, upload.file_name, upload.content
        )
    return DocumentResponse.model_validate(document)


@router.get("/documents/reusable")
async def list_reusable_documents(
    session: DatabaseSession,
    user: CurrentUser,
    service_id: Annotated[UUID, Query(alias="serviceId")],
    application_id: Annotated[UUID | None, Query(alias="applicationId")] = None,
) -> list[ReusableDocument]:
    """Earlier documents that fit the service's slots, newest first, without those of `applicationId`."""
    return await document_reuse.list_reusable_documents(session, user, service_id, application_id)


@router.put("/applications/{application_id}/documents/{doc_key}", dependencies=[LIMIT_WRITES])
async def attach_document(
    session: DatabaseSession,
    resources: AppResources,
    user: CurrentUser,
    application_id: UUID,
    doc_key: Key,
    body: AttachDocumentRequest,
) -> DocumentResponse:
    """Replace the document of the slot with an earlier one, without an upload."""
    return await document_reuse.attach_document(
        session, resources.storage, user, application_id, doc_key, body.source_document_id
    )


@router.delete(
    "/applications/{application_id}/documents/{doc_key}",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[LIMIT_WRITES],
)
async def remove_document(
    session: DatabaseSession, resources: AppResources, user: CurrentUser, application_id: UUID, doc_key: Key
) -> None:
    await documents.remove_document(session, resources.storage, user, application_id, doc_key)


@router.get(
    "/documents/{document_id}/file",
    response_class=StreamingResponse,
    responses=describe_response_content(*get_args(MimeType)),
)
async def download_document(
    session: DatabaseSession, resources: AppResources, user: CurrentUser, document_id: UUID
) -> StreamingResponse:
    document = await documents.get_document(session, user, document_id)
    return StreamingResponse(
        resources.storage.read_chunks(document.storage_key),
        media_type=document.mime,
        headers=get_download_headers(document.file_name),
    )
