"""Decoding and conversion of uploaded images, with bounded memory."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from math import ceil
from typing import BinaryIO, TypeVar

import pillow_heif
from PIL import Image, ImageOps, UnidentifiedImageError

from maydan.core.errors import UnprocessableError

pillow_heif.register_heif_opener()

MAX_IMAGE_PIXELS = 64_000_000
MAX_STORED_SIDE_PIXELS = 4096

Result = TypeVar("Result")

_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image_processing")


async def run_on_image_thread(process_image: Callable[[], Result]) -> Result:
    """One image is processed at a time, which bounds memory and leaves the shared threads free."""
    return await asyncio.get_running_loop().run_in_executor(_executor, process_image)


def decode_image(source: BinaryIO) -> Image.Image:
    """Decode a JPEG, PNG or HEIC image, upright and within `MAX_STORED_SIDE_PIXELS`."""
    pixel_error = UnprocessableError("image_too_large", f"image has more than {MAX_IMAGE_PIXELS} pixels")
    try:
        image = Image.open(source, formats=["JPEG", "PNG", "HEIF"])
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise pixel_error
        # A JPEG is decoded at the reduced scale, so its full size is never in memory.
        scale = ceil(max(image.size) / MAX_STORED_SIDE_PIXELS)
        image.draft(None, (max(1, image.width // scale), max(1, image.height // scale)))
        image.thumbnail((MAX_STORED_SIDE_PIXELS, MAX_STORED_SIDE_PIXELS), reducing_gap=None)
        ImageOps.exif_transpose(image, in_place=True)
    except UnidentifiedImageError as error:
        raise UnprocessableError("file_type_not_allowed", "file is not PDF, JPEG, PNG or HEIC") from error
    except Image.DecompressionBombError as error:
        raise pixel_error from error
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        raise UnprocessableError("file_corrupt", "image cannot be decoded") from error
    return image


def convert_to_rgb(image: Image.Image) -> Image.Image:
    """Transparent pixels become white. An RGB image is returned without a copy."""
    if image.mode == "I;16":
        image = image.point(lambda value: value / 256)  # `convert` would clip the values, not scale them.
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    foreground = image.convert("RGBA")
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(foreground, mask=foreground)
    return canvas


def get_rgb_profile(image: Image.Image) -> bytes | None:
    """Return the ICC profile, unless it is for a colour space that `convert_to_rgb` replaces."""
    return image.info.get("icc_profile") if image.mode in ("RGB", "RGBA") else None
