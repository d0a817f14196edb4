"""Public reads. A list holds whole items, so the app opens a detail from its cache."""

from datetime import date, datetime
from typing import Literal, TypeVar
from uuid import UUID

from dateutil.relativedelta import relativedelta
from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.content.models import ContentItem, Event, NewsItem
from maydan.content.schemas import EventPage, EventResponse, HomeResponse, NewsResponse
from maydan.core.clock import QATAR_TIME_ZONE, get_now, get_today
from maydan.core.errors import NotFoundError
from maydan.core.pagination import Keyset, Page, PageQuery, PageRequest

HOME_NEWS_COUNT = 5
HOME_EVENT_COUNT = 3
FILTER_MONTH_COUNT = 12

Item = TypeVar("Item", bound=ContentItem)
EventPeriod = Literal["upcoming", "past"]

_ONE_MONTH = relativedelta(months=1)
_NEWEST_FIRST = Keyset(NewsItem.published_at, NewsItem.id, "descending")
_EARLIEST_FIRST = Keyset(Event.starts_at, Event.id, "ascending")
_LATEST_FIRST = Keyset(Event.starts_at, Event.id, "descending")


async def get_item(session: AsyncSession, model: type[Item], item_id: UUID, *, lock: bool = False) -> Item:
    item = await session.get(model, item_id, with_for_update=lock)
    if item is None:
        raise NotFoundError(model.__name__, item_id)
    return item


async def get_home(session: AsyncSession) -> HomeResponse:
    news = await list_news(session, PageRequest(limit=HOME_NEWS_COUNT))
    events = await _fetch_events(session, "upcoming", None, PageRequest(limit=HOME_EVENT_COUNT))
    return HomeResponse(news=news.items, events=events.items)


async def list_news(session: AsyncSession, page_request: PageRequest) -> Page[NewsResponse]:
    return await PageQuery(_NEWEST_FIRST, select(NewsItem.__table__), NewsResponse).fetch_page(
        session, page_request
    )


async def list_events(
    session: AsyncSession, period: EventPeriod, month: str | None, page_request: PageRequest
) -> EventPage:
    page = await _fetch_events(session, period, month, page_request)
    return EventPage(**dict(page), months=await _list_event_months(session))


async def _fetch_events(
    session: AsyncSession, period: EventPeriod, month: str | None, page_request: PageRequest
) -> Page[EventResponse]:
    condition: ColumnElement[bool]
    if month is not None:
        month_start = _get_month_start(date.fromisoformat(f"{month}-01"))
        keyset = _EARLIEST_FIRST
        condition = (Event.starts_at < month_start + _ONE_MONTH) & (Event.ends_at > month_start)
    elif period == "past":
        keyset, condition = _LATEST_FIRST, Event.ends_at <= get_now()
    else:
        keyset, condition = _EARLIEST_FIRST, Event.ends_at > get_now()
    statement = select(Event.__table__).where(condition)
    return await PageQuery(keyset, statement, EventResponse).fetch_page(session, page_request)


async def _list_event_months(session: AsyncSession) -> list[str]:
    first_month_start = _get_month_start(get_today())
    statement = select(Event.starts_at, Event.ends_at).where(Event.ends_at > first_month_start)
    intervals = (await session.execute(statement)).all()
    month_starts = (first_month_start + _ONE_MONTH * index for index in range(FILTER_MONTH_COUNT))
    return [
        f"{start:%Y-%m}"
        for start in month_starts
        if any(ends_at > start and starts_at < start + _ONE_MONTH for starts_at, ends_at in intervals)
    ]


def _get_month_start(day: date) -> datetime:
    return datetime(day.year, day.month, 1, tzinfo=QATAR_TIME_ZONE)
