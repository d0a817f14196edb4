"""Content that everyone reads, without a session."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request, Response

from maydan.content import images, service
from maydan.content.ministry import MinistryResponse
from maydan.content.models import Event, NewsItem
from maydan.content.schemas import EventPage, EventResponse, HomeResponse, ImageSize, NewsResponse
from maydan.core.caching import ResponseCache, create_conditional_response
from maydan.core.dependencies import AppResources, DatabaseSession
from maydan.core.downloads import describe_response_content
from maydan.core.pagination import Page, PageParameters, PageRequest

router = APIRouter(tags=["content"], responses={304: {"description": "Not modified"}})
_first_news_page_cache = ResponseCache("news", lambda session: service.list_news(session, PageRequest()))


@router.get("/home", response_model=HomeResponse)
async def get_home(request: Request, session: DatabaseSession) -> Response:
    """The latest 5 news items and the next 3 events."""
    return create_conditional_response(request, await service.get_home(session))


@router.get("/news", response_model=Page[NewsResponse])
async def list_news(request: Request, resources: AppResources, page_request: PageParameters) -> Response:
    if page_request == PageRequest():
        return await _first_news_page_cache.get_response(request, resources)
    async with resources.session_factory() as session:
        return create_conditional_response(request, await service.list_news(session, page_request))


@router.get("/news/{news_id}", response_model=NewsResponse)
async def get_news_item(request: Request, session: DatabaseSession, news_id: UUID) -> Response:
    news_item = await service.get_item(session, NewsItem, news_id)
    return create_conditional_response(request, NewsResponse.model_validate(news_item))


@router.get("/events", response_model=EventPage)
async def list_events(
    request: Request,
    session: DatabaseSession,
    page_request: PageParameters,
    period: service.EventPeriod = "upcoming",
    month: Annotated[str | None, Query(pattern=r"^20[0-9]{2}-(0[1-9]|1[0-2])$")] = None,
) -> Response:
    """`upcoming` includes running events. `month` overrides `period`: all that overlap it in Asia/Qatar."""
    return create_conditional_response(
        request, await service.list_events(session, period, month, page_request)
    )


@router.get("/events/{event_id}", response_model=EventResponse)
async def get_event(request: Request, session: DatabaseSession, event_id: UUID) -> Response:
    event = await service.get_item(session, Event, event_id)
    return create_conditional_response(request, EventResponse.model_validate(event))


@router.get("/ministry", response_model=MinistryResponse)
async def get_ministry(request: Request) -> Response:
    return create_conditional_response(request, request.app.state.ministry)


@router.get(
    "/images/{image_id}/{size}", response_class=Response, responses=describe_response_content("image/jpeg")
)
async def get_image(
    session: DatabaseSession, resources: AppResources, image_id: UUID, size: ImageSize
) -> Response:
    content = await images.read_image(session, resources.storage, image_id, size)
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(content, media_type="image/jpeg", headers=headers)
