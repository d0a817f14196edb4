"""Demo news items and events, dated relative to today. All of them are fictional."""

from datetime import datetime, time, timedelta
from pathlib import Path

import yaml
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.seed.illustrations import render_illustration
from maydan.content.images import store_image
from maydan.content.models import ContentImage, Event, NewsItem
from maydan.core.clock import QATAR_TIME_ZONE, get_today
from maydan.core.storage import FileStorage


async def seed_content(session: AsyncSession, storage: FileStorage) -> None:
    """Add the content once. Images outlive their items, so deleted demo content does not return."""
    if await session.scalar(select(exists().select_from(ContentImage))):
        return
    for file_name, model in (("news.yaml", NewsItem), ("events.yaml", Event)):
        for columns in yaml.safe_load(Path(__file__).with_name(file_name).read_bytes()):
            image = await store_image(session, storage, render_illustration(columns.pop("illustration")))
            times = {name: _get_timestamp(**value) for name, value in columns.items() if name.endswith("_at")}
            session.add(model(image_id=image.id, **columns | times))


def _get_timestamp(day_offset: int, hour: int) -> datetime:
    return datetime.combine(get_today() + timedelta(days=day_offset), time(hour), QATAR_TIME_ZONE)
