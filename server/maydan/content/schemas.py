from datetime import UTC, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, BeforeValidator, Field, computed_field

from maydan.core.pagination import Page
from maydan.core.schemas import Schema
from maydan.core.text import remove_control_characters

ImageSize = Literal["list", "detail"]


def _trim_text(value: object) -> object:
    """Keep direction marks, which an editor needs around a number or a Latin name in Arabic text."""
    return remove_control_characters(value).strip() if isinstance(value, str) else value


ShortText = Annotated[str, Field(min_length=1, max_length=160), BeforeValidator(_trim_text)]
LongText = Annotated[str, Field(min_length=1, max_length=10_000), BeforeValidator(_trim_text)]
EventTime = Annotated[
    AwareDatetime, Field(ge=datetime(2000, 1, 1, tzinfo=UTC), le=datetime(2100, 1, 1, tzinfo=UTC))
]


def get_image_url(image_id: UUID, size: ImageSize) -> str:
    return f"/images/{image_id}/{size}"


class ImageResponse(Schema):
    id: UUID
    image_url: str
    thumbnail_url: str


class ContentRequest(Schema):
    version: int | None = Field(None, description="The version that was edited. Omit it to create the item.")
    title_ar: ShortText
    title_en: ShortText
    image_id: UUID | None = None


class NewsRequest(ContentRequest):
    body_ar: LongText
    body_en: LongText


class EventRequest(ContentRequest):
    description_ar: LongText
    description_en: LongText
    venue_ar: ShortText
    venue_en: ShortText
    starts_at: EventTime
    ends_at: EventTime


class ContentResponse(Schema):
    id: UUID
    version: int
    title_ar: str
    title_en: str
    image_id: UUID | None

    @computed_field(description="The detail image, relative to the API's address.")
    def image_url(self) -> str | None:
        return get_image_url(self.image_id, "detail") if self.image_id else None

    @computed_field(description="The list image, relative to the API's address.")
    def thumbnail_url(self) -> str | None:
        return get_image_url(self.image_id, "list") if self.image_id else None


class NewsResponse(ContentResponse):
    body_ar: str
    body_en: str
    published_at: datetime


class EventResponse(ContentResponse):
    description_ar: str
    description_en: str
    venue_ar: str
    venue_en: str
    starts_at: datetime
    ends_at: datetime


class EventPage(Page[EventResponse]):
    months: list[str] = Field(description="The months (YYYY-MM) of the coming year that have an event.")


class HomeResponse(Schema):
    news: list[NewsResponse]
    events: list[EventResponse]
