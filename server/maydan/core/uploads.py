"""Inspection of uploaded files. The type is detected from the content; declared values are ignored."""

from dataclasses import dataclass
from io import SEEK_END, BytesIO
from typing import BinaryIO, Literal

import pillow_heif
from PIL import Image, ImageOps, UnidentifiedImageError
from pypdf import PasswordType, PdfReader

from maydan.core.errors import UnprocessableError

pillow_heif.register_heif_opener()

MAX_IMAGE_PIXELS = 64_000_000
_PDF_HEADER_SEARCH_BYTES = 1024
_JPEG_QUALITY = 88

MimeType = Literal["application/pdf", "image/jpeg", "image/png"]


@dataclass(frozen=True)
class InspectedFile:
    content: BinaryIO
    mime: MimeType
    size_bytes: int


def inspect_file(source: BinaryIO, max_bytes: int) -> InspectedFile:
    """Validate a PDF, or re-encode an image upright and without metadata. Blocks; run it on a thread."""
    size_bytes = source.seek(0, SEEK_END)
    if size_bytes == 0:
        raise UnprocessableError("file_empty", "file has 0 bytes")
    if size_bytes > max_bytes:
        raise UnprocessableError("file_too_large", f"file has {size_bytes} bytes; the limit is {max_bytes}")
    source.seek(0)
    if b"%PDF-" in source.read(_PDF_HEADER_SEARCH_BYTES):
        _validate_pdf(source)
        return InspectedFile(source, "application/pdf", size_bytes)
    return _reencode_image(source)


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


def decode_image(source: BinaryIO) -> Image.Image:
    """Decode a JPEG, PNG or HEIC image and apply its EXIF orientation."""
    pixel_error = UnprocessableError("image_too_large", f"image has more than {MAX_IMAGE_PIXELS} pixels")
    try:
        image = Image.open(source, formats=["JPEG", "PNG", "HEIF"])
        if image.width * image.height > MAX_IMAGE_PIXELS:
            raise pixel_error
        ImageOps.exif_transpose(image, in_place=True)
    except UnidentifiedImageError as error:
        raise UnprocessableError("file_type_not_allowed", "file is not PDF, JPEG, PNG or HEIC") from error
    except Image.DecompressionBombError as error:
        raise pixel_error from error
    except (OSError, ValueError, SyntaxError, EOFError) as error:
        raise UnprocessableError("file_corrupt", "image cannot be decoded") from error
    return image


def _reencode_image(source: BinaryIO) -> InspectedFile:
    image = decode_image(source)
    image.info = {key: image.info[key] for key in ("icc_profile", "transparency") if key in image.info}
    output = BytesIO()
    if image.format == "PNG":
        image.save(output, "PNG")
        return InspectedFile(output, "image/png", output.tell())
    image.convert("RGB").save(output, "JPEG", quality=_JPEG_QUALITY)
    return InspectedFile(output, "image/jpeg", output.tell())
