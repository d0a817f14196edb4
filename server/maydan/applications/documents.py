"""Upload, removal and download of an application's documents."""

from collections.abc import Sequence
from pathlib import PurePosixPath
from typing import BinaryIO
from urllib.parse import unquote
from uuid import UUID

from sqlalchemy import and_, delete, or_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.locking import lock_account
from maydan.accounts.models import User
from maydan.applications.models import Application, Document
from maydan.applications.queries import (
    get_application,
    get_definition,
    is_document_submitted,
    is_owned_by,
    is_reviewable_by,
)
from maydan.applications.quotas import enforce_storage_quota
from maydan.applications.stored_files import delete_unused_files
from maydan.applications.transitions import require_editable
from maydan.catalogue.definitions import DocDef
from maydan.core.clock import get_now
from maydan.core.errors import ApiError, FieldErrorCode, InvalidFieldsError, NotFoundError, UnprocessableError
from maydan.core.storage import FileStorage
from maydan.core.text import normalize_text
from maydan.core.uploads import MimeType, inspect_file

_MAX_FILE_STEM_LENGTH = 100
_FILE_EXTENSIONS: dict[MimeType, str] = {"application/pdf": ".pdf", "image/jpeg": ".jpg", "image/png": ".png"}


async def get_upload_slots(session: AsyncSession, user: User, application_id: UUID) -> list[DocDef]:
    """Authorize an upload before its body is read, and release the connection for the transfer."""
    application = await get_application(session, application_id, is_owned_by(user))
    require_editable(application)
    definition = await get_definition(session, application)
    await session.commit()
    return definition.required_docs


def get_slot(slots: list[DocDef], doc_key: str) -> DocDef:
    slot = next((slot for slot in slots if slot.key == doc_key), None)
    if slot is None:
        raise InvalidFieldsError({"docKey": FieldErrorCode.INVALID})
    return slot


async def upload_document(
    session: AsyncSession,
    storage: FileStorage,
    user: User,
    application_id: UUID,
    slot: DocDef,
    file_name: str,
    source: BinaryIO,
) -> Document:
    """Store the bytes, then replace the slot's document. A failure keeps the previous document."""
    inspected_file = await inspect_file(source, slot.max_bytes)
    if inspected_file.mime not in slot.mime_types:
        raise UnprocessableError(
            "file_type_not_allowed", f"mime={inspected_file.mime} is not allowed for docKey={slot.key}"
        )
    storage_key = await storage.store_file("documents", inspected_file.content)
    document = Document(
        application_id=application_id,
        doc_key=slot.key,
        storage_key=storage_key,
        file_name=_normalize_file_name(file_name, inspected_file.mime),
        mime=inspected_file.mime,
        size_bytes=inspected_file.size_bytes,
    )
    try:
        await lock_account(session, user)
        replaced_keys = await replace_document(session, user, document)
        await enforce_storage_quota(session, user)
    except ApiError:
        await session.rollback()
        await storage.delete_file(storage_key)
        raise
    await delete_unused_files(session, storage, user, replaced_keys)
    return document


async def remove_document(
    session: AsyncSession, storage: FileStorage, user: User, application_id: UUID, doc_key: str
) -> None:
    await lock_account(session, user)
    removed_keys = await _clear_slot(session, user, application_id, doc_key)
    await delete_unused_files(session, storage, user, removed_keys)


async def replace_document(session: AsyncSession, user: User, document: Document) -> Sequence[str]:
    """Make `document` its slot's current one, and return the storage keys of the rows that were deleted."""
    deleted_keys = await _clear_slot(session, user, document.application_id, document.doc_key)
    session.add(document)
    await session.flush()
    return deleted_keys


async def _clear_slot(session: AsyncSession, user: User, application_id: UUID, doc_key: str) -> Sequence[str]:
    """Lock the application and detach the slot's document. One that was never submitted is deleted."""
    application = await get_application(session, application_id, is_owned_by(user), lock=True)
    require_editable(application)
    application.updated_at = get_now()
    is_in_slot = and_(
        Document.application_id == application_id, Document.doc_key == doc_key, Document.is_current
    )
    deleted_keys = await session.scalars(
        delete(Document).where(is_in_slot, ~is_document_submitted()).returning(Document.storage_key)
    )
    await session.execute(update(Document).where(is_in_slot).values(is_current=False))
    return deleted_keys.all()


async def get_document(session: AsyncSession, user: User, document_id: UUID) -> Document:
    """The applicant reads every own document; the department's reviewers read the submitted ones."""
    document = await session.scalar(
        select(Document)
        .join(Application)
        .where(
            Document.id == document_id,
            or_(is_owned_by(user), and_(is_reviewable_by(user), is_document_submitted())),
        )
    )
    if document is None:
        raise NotFoundError("document", document_id)
    return document


def _normalize_file_name(file_name: str, mime: MimeType) -> str:
    """Decode the name, which React Native percent-encodes, and give it the extension of its real type."""
    stem = PurePosixPath(normalize_text(unquote(file_name)).replace("\\", "/")).stem
    return (stem[:_MAX_FILE_STEM_LENGTH] or "document") + _FILE_EXTENSIONS[mime]
