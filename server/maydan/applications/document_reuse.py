"""Attaches earlier documents without an upload. A copy is a new row that shares the stored bytes."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.locking import lock_account
from maydan.accounts.models import User
from maydan.applications.documents import get_slot, replace_document
from maydan.applications.models import Application, Document
from maydan.applications.queries import (
    SUBJECT,
    get_application,
    get_definition,
    is_owned_by,
    list_current_documents,
)
from maydan.applications.schemas import DocumentResponse, ReusableDocument
from maydan.applications.stored_files import delete_unused_files
from maydan.catalogue.definitions import DocDef
from maydan.catalogue.models import Service
from maydan.catalogue.service import get_service
from maydan.core.errors import FieldErrorCode, InvalidFieldsError, NotFoundError
from maydan.core.storage import FileStorage

MAX_REUSABLE_DOCUMENTS_PER_SLOT = 5


async def list_reusable_documents(
    session: AsyncSession, user: User, service_id: UUID, application_id: UUID | None
) -> list[ReusableDocument]:
    service = await get_service(session, service_id)
    own_documents = select(Document).join(Application).where(is_owned_by(user))
    attached_documents = await session.scalars(own_documents.where(Application.id == application_id))
    seen_storage_keys = {document.storage_key for document in attached_documents}
    slots = {slot.key: slot for slot in service.required_docs}
    candidates = await session.execute(
        own_documents.add_columns(SUBJECT)
        .join(Service)
        .where(Document.is_current, Document.doc_key.in_(slots))
        .order_by(Document.uploaded_at.desc())
    )
    documents_by_slot: dict[str, list[ReusableDocument]] = {key: [] for key in slots}
    for document, subject in candidates:
        if document.storage_key not in seen_storage_keys and fits_slot(document, slots[document.doc_key]):
            seen_storage_keys.add(document.storage_key)
            documents_by_slot[document.doc_key].append(
                ReusableDocument(**dict(DocumentResponse.model_validate(document)), subject=subject)
            )
    return [
        document
        for documents in documents_by_slot.values()
        for document in documents[:MAX_REUSABLE_DOCUMENTS_PER_SLOT]
    ]


async def attach_document(
    session: AsyncSession,
    storage: FileStorage,
    user: User,
    application_id: UUID,
    doc_key: str,
    source_document_id: UUID,
) -> DocumentResponse:
    # The lock keeps the source's file from being deleted before the copy commits.
    await lock_account(session, user)
    application = await get_application(session, application_id, is_owned_by(user))
    slot = get_slot((await get_definition(session, application)).required_docs, doc_key)
    source = await session.scalar(
        select(Document).join(Application).where(Document.id == source_document_id, is_owned_by(user))
    )
    if source is None:
        raise NotFoundError("document", source_document_id)
    if not fits_slot(source, slot):
        raise InvalidFieldsError({"sourceDocumentId": FieldErrorCode.INVALID})
    document = _copy_document(source, application_id)
    await delete_unused_files(session, storage, user, await replace_document(session, user, document))
    return DocumentResponse.model_validate(document)


async def copy_documents(
    session: AsyncSession, source: Application, draft_id: UUID, slots: list[DocDef]
) -> None:
    for document in await list_current_documents(session, source):
        if any(fits_slot(document, slot) for slot in slots):
            session.add(_copy_document(document, draft_id))


def fits_slot(document: Document, slot: DocDef) -> bool:
    return (
        document.doc_key == slot.key
        and document.mime in slot.mime_types
        and document.size_bytes <= slot.max_bytes
    )


def _copy_document(source: Document, application_id: UUID) -> Document:
    return Document(
        application_id=application_id,
        doc_key=source.doc_key,
        storage_key=source.storage_key,
        file_name=source.file_name,
        mime=source.mime,
        size_bytes=source.size_bytes,
        uploaded_at=source.uploaded_at,
    )
