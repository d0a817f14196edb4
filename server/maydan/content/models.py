from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from maydan.core.clock import get_now
from maydan.core.database import Entity


class ContentImage(Entity):
    """An uploaded image in two sizes. A row never changes, so its URLs are cached without expiry."""

    __tablename__ = "content_images"

    list_storage_key: Mapped[str]
    detail_storage_key: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(default=get_now, server_default=func.now())


class ContentItem(Entity):
    """The columns that news items and events share."""

    __abstract__ = True

    version: Mapped[int] = mapped_column(default=1)
    title_ar: Mapped[str]
    title_en: Mapped[str]
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey(ContentImage.id))


class NewsItem(ContentItem):
    __tablename__ = "news_items"
    __table_args__ = (Index(None, "published_at", "id"),)

    body_ar: Mapped[str]
    body_en: Mapped[str]
    published_at: Mapped[datetime] = mapped_column(default=get_now)


class Event(ContentItem):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("ends_at > starts_at", name="ends_after_start"),
        Index(None, "starts_at", "id"),
    )

    description_ar: Mapped[str]
    description_en: Mapped[str]
    venue_ar: Mapped[str]
    venue_en: Mapped[str]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime] = mapped_column(index=True)
