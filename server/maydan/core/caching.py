"""Conditional responses for public data."""

import hashlib
from http import HTTPStatus

from fastapi import Request, Response


def create_conditional_response(request: Request, json_body: bytes) -> Response:
    """Answer 304 when the client already holds `json_body`."""
    headers = {"ETag": f'W/"{hashlib.sha256(json_body).hexdigest()[:32]}"', "Cache-Control": "no-cache"}
    if request.headers.get("If-None-Match") == headers["ETag"]:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    return Response(json_body, media_type="application/json", headers=headers)
