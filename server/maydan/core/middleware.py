"""ASGI middleware that applies to every request."""

import secrets
from contextvars import ContextVar
from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 256 * 1024
MAX_MULTIPART_BODY_BYTES = 10 * 1024 * 1024 + 64 * 1024

correlation_id_variable: ContextVar[str] = ContextVar("correlation_id", default="")


class CorrelationIdMiddleware:
    """Assigns each request the id that its log lines and its error response carry."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        correlation_id_variable.set(secrets.token_hex(6).upper())
        await self.app(scope, receive, send)


class BodyLimitMiddleware:
    """Counts the body while it streams. Starlette's own limit answers outside the API's error shape."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            is_multipart = Headers(scope=scope).get("content-type", "").startswith("multipart/form-data")
            max_bytes = MAX_MULTIPART_BODY_BYTES if is_multipart else MAX_JSON_BODY_BYTES
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"body exceeds {max_bytes} bytes")
            return message

        await self.app(scope, receive_within_limit if scope["type"] == "http" else receive, send)
