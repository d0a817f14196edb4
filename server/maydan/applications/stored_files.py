"""Deletes the bytes of deleted documents. Several documents of one account can share a file."""

import logging
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.accounts.models import User
from maydan.applications.models import Application, Document
from maydan.applications.queries import is_owned_by
from maydan.core.storage import FileStorage

logger = logging.getLogger(__name__)


async def delete_unused_files(
    session: AsyncSession, storage: FileStorage, user: User, storage_keys: Collection[str]
) -> None:
    """Commit, then delete the files that no document refers to. Call it last, under the account lock."""
    if not storage_keys:
        return
    used_keys = await session.scalars(
        select(Document.storage_key)
        .join(Application)
        .where(is_owned_by(user), Document.storage_key.in_(storage_keys))
    )
    unused_keys = set(storage_keys) - set(used_keys)
    await session.commit()
    for storage_key in unused_keys:
        try:
            await storage.delete_file(storage_key)
        except OSError:
            # The periodic clean-up deletes it as an orphan.
            logger.exception("deleting storage_key=%s failed", storage_key)
