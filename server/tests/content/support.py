from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image

from maydan.core.clock import get_now
from tests.support import encode_image

NEWS = {"titleAr": "خبر", "titleEn": "Season opens", "bodyAr": "نص", "bodyEn": "Twelve plays."}
EVENT = {
    "titleAr": "معرض",
    "titleEn": "Book fair",
    "descriptionAr": "وصف",
    "descriptionEn": "Ten days of books.",
    "venueAr": "الدوحة",
    "venueEn": "Doha",
}


async def save_news(client, news_id=None, **overrides):
    return await client.put(f"/news/{news_id or uuid4()}", json=NEWS | overrides)


async def save_event(client, start_day=1, end_day=2, **overrides):
    now = get_now()
    times = {
        "startsAt": (now + timedelta(days=start_day)).isoformat(),
        "endsAt": (now + timedelta(days=end_day)).isoformat(),
    }
    return await client.put(f"/events/{uuid4()}", json=EVENT | times | overrides)


async def upload_image(client, image, image_format="PNG", **save_options):
    content = encode_image(image, image_format, **save_options)
    return await client.post("/images", files={"file": ("image", content)})


async def download_image(client, url):
    return Image.open(BytesIO((await client.get(url)).content))


def get_titles(items):
    return [item["titleEn"] for item in items]
