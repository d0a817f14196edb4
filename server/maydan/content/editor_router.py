"""Content changes, for editors only. The app generates the id of a new item."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from maydan.accounts.dependencies import require_role
from maydan.accounts.models import Role
from maydan.content import editing, images
from maydan.content.models import Event, NewsItem
from maydan.content.schemas import EventRequest, EventResponse, ImageResponse, NewsRequest, NewsResponse
from maydan.core.dependencies import AppResources, DatabaseSession
from maydan.core.multipart import describe_upload, read_upload

router = APIRouter(tags=["content editing"], dependencies=[Depends(require_role(Role.EDITOR))])


@router.post("/images", openapi_extra=describe_upload())
async def upload_image(request: Request, session: DatabaseSession, resources: AppResources) -> ImageResponse:
    """Store a JPEG, PNG or HEIC image. Its `id` is the `imageId` of a later save."""
    # Release the connection that authorization used, for the duration of the transfer.
    await session.commit()
    async with read_upload(request) as upload:
        return await images.store_image(session, resources.storage, upload.content)


@router.put("/news/{news_id}")
async def save_news_item(session: DatabaseSession, news_id: UUID, body: NewsRequest) -> NewsResponse:
    return NewsResponse.model_validate(await editing.save_item(session, NewsItem, news_id, body))


@router.delete("/news/{news_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_news_item(session: DatabaseSession, news_id: UUID, version: int) -> None:
    await editing.delete_item(session, NewsItem, news_id, version)


@router.put("/events/{event_id}")
async def save_event(session: DatabaseSession, event_id: UUID, body: EventRequest) -> EventResponse:
    return EventResponse.model_validate(await editing.save_event(session, event_id, body))


@router.delete("/events/{event_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_event(session: DatabaseSession, event_id: UUID, version: int) -> None:
    await editing.delete_item(session, Event, event_id, version)
