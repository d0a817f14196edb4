"""Headers and OpenAPI declarations of responses that are not JSON."""

from urllib.parse import quote

from fastapi import Response

PDF_MEDIA_TYPE = "application/pdf"


def describe_response_content(*media_types: str) -> dict[int | str, dict[str, object]]:
    """Return a route's `responses`. A `response_class` with a media type would apply to its errors too."""
    return {200: {"content": {media_type: {"schema": {"type": "string"}} for media_type in media_types}}}


def create_pdf_response(file_name: str, content: bytes) -> Response:
    return Response(content, media_type=PDF_MEDIA_TYPE, headers=get_download_headers(file_name))


def get_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "private, no-store",
        "X-Content-Type-Options": "nosniff",
    }
