"""Headers and OpenAPI declarations of responses that carry a user's file."""

from urllib.parse import quote

from fastapi import Response


class PdfResponse(Response):
    media_type = "application/pdf"


def get_download_headers(file_name: str) -> dict[str, str]:
    return {
        "Content-Disposition": f"attachment; filename*=UTF-8''{quote(file_name, safe='')}",
        "Cache-Control": "private, no-store",
        "X-Content-Type-Options": "nosniff",
    }
