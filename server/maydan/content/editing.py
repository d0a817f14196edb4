"""The editor's writes, with optimistic locking by `version`."""

from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.content.models import ContentImage, ContentItem, Event
from maydan.content.schemas import ContentRequest, EventRequest
from maydan.content.service import Item, get_item
from maydan.core.errors import FieldErrorCode, InvalidFieldsError, VersionConflictError


async def save_item(session: AsyncSession, model: type[Item], item_id: UUID, request: ContentRequest) -> Item:
    """Create or update the item. Unchanged values succeed at any version, so a retry is not a conflict."""
    if request.image_id is not None and await session.get(ContentImage, request.image_id) is None:
        raise InvalidFieldsError({"imageId": FieldErrorCode.INVALID})
    columns = request.model_dump(by_alias=False, exclude={"version"})
    if request.version is None:
        await session.execute(insert(model).values(id=item_id, **columns).on_conflict_do_nothing())
    item = await get_item(session, model, item_id, lock=True)
    if any(getattr(item, name) != value for name, value in columns.items()):
        _require_version(item, request.version)
        for name, value in columns.items():
            setattr(item, name, value)
        item.version += 1
    return item


async def save_event(session: AsyncSession, event_id: UUID, request: EventRequest) -> Event:
    if request.ends_at <= request.starts_at:
        raise InvalidFieldsError({"endsAt": FieldErrorCode.BEFORE_START})
    return await save_item(session, Event, event_id, request)


async def delete_item(session: AsyncSession, model: type[Item], item_id: UUID, version: int) -> None:
    """Delete the item. A missing item is not an error, so a retry succeeds."""
    item = await session.get(model, item_id, with_for_update=True)
    if item is not None:
        _require_version(item, version)
        await session.delete(item)


def _require_version(item: ContentItem, version: int | None) -> None:
    if version != item.version:
        raise VersionConflictError("item", item.id, version, item.version)
