"""Reads a multipart upload inside the route.

FastAPI parses an `UploadFile` parameter before dependencies run, which would accept the body of an
unauthorized request.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import BinaryIO

from fastapi import Request
from starlette.datastructures import UploadFile
from starlette.types import Message

from maydan.core.body_limits import allow_upload_body
from maydan.core.errors import FieldErrorCode, InvalidFieldsError

_MAX_FIELD_COUNT = 10
_chunk_lock = asyncio.Lock()


@dataclass(frozen=True)
class Upload:
    file_name: str
    content: BinaryIO
    fields: dict[str, str]


@asynccontextmanager
async def read_upload(request: Request) -> AsyncIterator[Upload]:
    """Spool the part named `file` to a temporary file, which is deleted on exit."""
    allow_upload_body(request.scope)
    async with _throttle_body(request).form(max_files=1, max_fields=_MAX_FIELD_COUNT) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldsError({"file": FieldErrorCode.REQUIRED})
        fields = {name: value for name, value in form.items() if isinstance(value, str)}
        yield Upload(file.filename or "", file.file, fields)


def _throttle_body(request: Request) -> Request:
    """Release at most one upload chunk per event loop iteration, across all uploads.

    Chunks are parsed on the event loop. Unthrottled, each step of another request waits for a chunk of every
    upload. The lock is not held while waiting for the network, so a slow client delays nobody.
    """

    async def receive_chunk() -> Message:
        message = await request.receive()
        async with _chunk_lock:
            await asyncio.sleep(0)
        return message

    return Request(request.scope, receive_chunk)


def describe_upload(*field_names: str) -> dict[str, object]:
    """Return the `openapi_extra` of a route that calls `read_upload`."""
    properties = {name: {"type": "string"} for name in field_names} | {
        "file": {"type": "string", "format": "binary"}
    }
    schema = {"type": "object", "properties": properties, "required": list(properties)}
    return {"requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}}
