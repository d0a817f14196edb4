"""Bounds on a request's body: its size, its JSON depth and the time between its chunks."""

import asyncio
import re
from http import HTTPStatus
from itertools import accumulate

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 256 * 1024
MAX_UPLOAD_BODY_BYTES = 10 * 1024 * 1024 + 64 * 1024
MAX_JSON_DEPTH = 16
BODY_IDLE_TIMEOUT_SECONDS = 20
_MAX_BYTES_KEY = "maydan.max_body_bytes"
# A string, or a run outside strings that holds no bracket. An unterminated string matches too.
_NON_BRACKET_PATTERN = re.compile(rb'"(?:[^"\\]|\\.?)*+"?|[^"\[\]{}]+', re.DOTALL)


def allow_upload_body(scope: Scope) -> None:
    """Raise the size limit of a request that is authorized to upload."""
    scope[_MAX_BYTES_KEY] = MAX_UPLOAD_BODY_BYTES


class BodyLimitMiddleware:
    """Counts the body while it streams. Starlette's own limit answers outside the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self.app(
            scope, _LimitedBodyReceiver(scope, receive) if scope["type"] == "http" else receive, send
        )


class _LimitedBodyReceiver:
    """An ASGI `receive`. It raises `HTTPException`, which FastAPI's body parsing passes on unchanged."""

    def __init__(self, scope: Scope, receive: Receive) -> None:
        self._scope = scope
        self._receive = receive
        self._received_bytes = 0
        self._json_chunks: list[bytes] = []
        self._is_complete = False

    async def __call__(self) -> Message:
        if self._is_complete:
            return await self._receive()
        headers = Headers(scope=self._scope)
        self._require_size(int(headers.get("content-length", 0)))
        message = await self._receive_chunk()
        chunk = message.get("body", b"")
        self._received_bytes += len(chunk)
        self._require_size(self._received_bytes)
        self._is_complete = not message.get("more_body", False)
        if headers.get("content-type", "").partition(";")[0].strip().lower().endswith("json"):
            self._json_chunks.append(chunk)
            if self._is_complete:
                _require_json_depth(b"".join(self._json_chunks))
        return message

    async def _receive_chunk(self) -> Message:
        try:
            async with asyncio.timeout(BODY_IDLE_TIMEOUT_SECONDS):
                return await self._receive()
        except TimeoutError:
            message = f"body made no progress for {BODY_IDLE_TIMEOUT_SECONDS} seconds"
            raise HTTPException(HTTPStatus.REQUEST_TIMEOUT, message) from None

    def _require_size(self, byte_count: int) -> None:
        max_bytes = self._scope.get(_MAX_BYTES_KEY, MAX_BODY_BYTES)
        if byte_count > max_bytes:
            raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"body exceeds {max_bytes} bytes")


def _require_json_depth(body: bytes) -> None:
    depths = accumulate(1 if bracket in b"[{" else -1 for bracket in _NON_BRACKET_PATTERN.sub(b"", body))
    if any(depth > MAX_JSON_DEPTH for depth in depths):
        raise HTTPException(HTTPStatus.BAD_REQUEST, f"JSON is nested deeper than {MAX_JSON_DEPTH} levels")
