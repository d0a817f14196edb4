"""Deletes expired rows, and stored files that no row refers to."""

import logging
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    SQLColumnExpression,
    Text,
    delete,
    exists,
    func,
    literal,
    or_,
    select,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import (
    AppleAuthorization,
    AuthSession,
    MobileAttemptCounter,
    MobileCode,
    RefreshToken,
    SignInNonce,
)
from maydan.accounts.sessions import SESSION_IDLE_LIFETIME
from maydan.applications.models import Document
from maydan.content.models import ContentImage, Event, NewsItem
from maydan.core.clock import get_now
from maydan.core.rate_limit import delete_expired_counters
from maydan.core.storage import FileStorage
from maydan.notifications.models import OutboxMessage
from maydan.operations.models import OrphanedFile

logger = logging.getLogger(__name__)

GRACE_PERIOD = timedelta(days=7)
OUTBOX_RETENTION = timedelta(days=90)
STORAGE_PREFIXES = ("documents", "images")


async def delete_expired_rows(session: AsyncSession) -> None:
    now = get_now()
    for statement in (
        delete(AuthSession).where(AuthSession.expires_at <= now),
        delete(RefreshToken).where(RefreshToken.used_at <= now - SESSION_IDLE_LIFETIME),
        delete(SignInNonce).where(SignInNonce.expires_at <= now),
        delete(AppleAuthorization).where(AppleAuthorization.expires_at <= now),
        delete(MobileCode).where(MobileCode.expires_at <= now),
        delete(MobileAttemptCounter).where(
            MobileAttemptCounter.failure_count == 0,
            or_(MobileAttemptCounter.locked_until.is_(None), MobileAttemptCounter.locked_until <= now),
        ),
        delete(OutboxMessage).where(
            OutboxMessage.next_attempt_at.is_(None), OutboxMessage.created_at <= now - OUTBOX_RETENTION
        ),
        delete(ContentImage).where(
            ContentImage.created_at <= now - GRACE_PERIOD,
            ~exists().where(NewsItem.image_id == ContentImage.id),
            ~exists().where(Event.image_id == ContentImage.id),
        ),
    ):
        await session.execute(statement, execution_options={"synchronize_session": False})
        await session.commit()  # Holding one table's locks at a time cannot deadlock with a request.
    await delete_expired_counters(session)


async def delete_orphaned_files(session: AsyncSession, storage: FileStorage) -> None:
    """Delete the files that have been unreferenced for `GRACE_PERIOD`.

    The period starts when a scan first finds a file unreferenced, not when the file was written. That
    protects an upload or a reuse whose row has not committed yet, and the files of a recent database dump.
    """
    await _record_orphaned_files(session, storage)
    await session.execute(delete(OrphanedFile).where(_is_referenced(OrphanedFile.storage_key)))
    await session.commit()
    expired_files = await session.scalars(
        select(OrphanedFile).where(OrphanedFile.found_at <= get_now() - GRACE_PERIOD)
    )
    for file in expired_files:
        with suppress(FileNotFoundError):
            await storage.delete_file(file.storage_key)
        await session.delete(file)
        logger.info("deleted orphaned storage_key=%s", file.storage_key)


async def _record_orphaned_files(session: AsyncSession, storage: FileStorage) -> None:
    for prefix in STORAGE_PREFIXES:
        async for storage_keys in storage.list_key_batches(prefix):
            storage_key = func.unnest(literal(storage_keys, ARRAY(Text))).column_valued("stored_key")
            rows = select(storage_key, literal(get_now())).where(~_is_referenced(storage_key))
            await session.execute(
                insert(OrphanedFile).from_select(["storage_key", "found_at"], rows).on_conflict_do_nothing()
            )
            await session.commit()


def _is_referenced(storage_key: SQLColumnExpression[str]) -> ColumnElement[bool]:
    columns = (Document.storage_key, ContentImage.list_storage_key, ContentImage.detail_storage_key)
    return or_(*(exists().where(column == storage_key) for column in columns))
