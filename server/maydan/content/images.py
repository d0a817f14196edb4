"""Resizes and stores the images of news items and events."""

from io import BytesIO
from typing import BinaryIO
from uuid import UUID

from anyio import to_thread
from sqlalchemy.ext.asyncio import AsyncSession

from maydan.content.models import ContentImage
from maydan.content.schemas import ImageResponse, ImageSize, get_image_url
from maydan.core.errors import NotFoundError
from maydan.core.images import convert_to_rgb, decode_image, get_rgb_profile, run_on_image_thread
from maydan.core.storage import FileStorage

DETAIL_MAX_SIDE_PIXELS = 1280
LIST_MAX_SIDE_PIXELS = 720
_JPEG_QUALITY = 85


async def store_image(session: AsyncSession, storage: FileStorage, source: BinaryIO) -> ImageResponse:
    detail_file, list_file = await run_on_image_thread(lambda: _resize_image(source))
    image = ContentImage(
        detail_storage_key=await storage.store_file("images", detail_file),
        list_storage_key=await storage.store_file("images", list_file),
    )
    session.add(image)
    await session.flush()
    return ImageResponse(
        id=image.id,
        image_url=get_image_url(image.id, "detail"),
        thumbnail_url=get_image_url(image.id, "list"),
    )


async def read_image(session: AsyncSession, storage: FileStorage, image_id: UUID, size: ImageSize) -> bytes:
    image = await session.get(ContentImage, image_id)
    if image is None:
        raise NotFoundError("image", image_id)
    storage_key = image.list_storage_key if size == "list" else image.detail_storage_key
    return await to_thread.run_sync(b"".join, storage.read_chunks(storage_key))


def _resize_image(source: BinaryIO) -> list[BytesIO]:
    """Return the detail and the list JPEG: upright, on white where transparent, without EXIF data."""
    original = decode_image(source)
    image, icc_profile = convert_to_rgb(original), get_rgb_profile(original)
    files = []
    for max_side in (DETAIL_MAX_SIDE_PIXELS, LIST_MAX_SIDE_PIXELS):
        image.thumbnail((max_side, max_side))
        output = BytesIO()
        image.save(output, "JPEG", quality=_JPEG_QUALITY, subsampling="4:4:4", icc_profile=icc_profile)
        files.append(output)
    return files
