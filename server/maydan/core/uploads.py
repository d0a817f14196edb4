"""Inspection of uploaded files. The type is detected from the content; declared values are ignored."""

import asyncio
import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import SEEK_END, BytesIO
from typing import BinaryIO, Literal

from PIL import Image
from pypdf import PasswordType, PdfReader

from maydan.core.errors import UnprocessableError
from maydan.core.images import convert_to_rgb, decode_image, get_rgb_profile, run_on_image_thread

_PDF_HEADER_SEARCH_BYTES = 1024
# JPEG, PNG and HEIC. Their metadata can contain a PDF header.
_IMAGE_SIGNATURE_PATTERN = re.compile(rb"\xff\xd8\xff|\x89PNG|.{4}ftyp", re.DOTALL)
_JPEG_QUALITY = 88

# One PDF is inspected at a time, which bounds memory and leaves the shared threads free.
_pdf_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf_inspection")

MimeType = Literal["application/pdf", "image/jpeg", "image/png"]


@dataclass(frozen=True)
class InspectedFile:
    content: BinaryIO
    mime: MimeType
    size_bytes: int


async def inspect_file(source: BinaryIO, max_bytes: int) -> InspectedFile:
    """Validate a PDF, or re-encode an image upright and without metadata."""
    size_bytes = source.seek(0, SEEK_END)
    if size_bytes == 0:
        raise UnprocessableError("file_empty", "file has 0 bytes")
    if size_bytes > max_bytes:
        raise UnprocessableError("file_too_large", f"file has {size_bytes} bytes; the limit is {max_bytes}")
    source.seek(0)
    header = source.read(_PDF_HEADER_SEARCH_BYTES)
    if b"%PDF-" in header and not _IMAGE_SIGNATURE_PATTERN.match(header):
        await asyncio.get_running_loop().run_in_executor(_pdf_executor, _validate_pdf, source)
        return InspectedFile(source, "application/pdf", size_bytes)
    return await run_on_image_thread(lambda: _reencode_image(source, max_bytes))


def _validate_pdf(source: BinaryIO) -> None:
    try:
        reader = PdfReader(source)
        is_locked = reader.is_encrypted and reader.decrypt("") == PasswordType.NOT_DECRYPTED
        page_count = 0 if is_locked else len(reader.pages)
    except Exception as error:  # pypdf raises built-in exception types too on malformed input.
        raise UnprocessableError("file_corrupt", "PDF cannot be parsed") from error
    if is_locked:
        raise UnprocessableError("file_password_protected", "PDF requires a password")
    if page_count == 0:
        raise UnprocessableError("file_corrupt", "PDF has no pages")


def _reencode_image(source: BinaryIO, max_bytes: int) -> InspectedFile:
    """Re-encoding can enlarge a file, HEIC above all, so the image shrinks until it fits `max_bytes`."""
    image = decode_image(source)
    image.info = {key: image.info[key] for key in ("icc_profile", "transparency") if key in image.info}
    while (inspected_file := _encode_image(image)).size_bytes > max_bytes:
        max_side = max(image.size) * 3 // 4
        image.thumbnail((max_side, max_side))
        image.info.pop("icc_profile", None)
    return inspected_file


def _encode_image(image: Image.Image) -> InspectedFile:
    output = BytesIO()
    if image.format == "PNG":
        image.save(output, "PNG")
        return InspectedFile(output, "image/png", output.tell())
    convert_to_rgb(image).save(output, "JPEG", quality=_JPEG_QUALITY, icc_profile=get_rgb_profile(image))
    return InspectedFile(output, "image/jpeg", output.tell())
