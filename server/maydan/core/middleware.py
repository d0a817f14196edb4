"""ASGI middleware that applies to every request."""

import secrets
from contextvars import ContextVar

from starlette.types import ASGIApp, Receive, Scope, Send

from maydan.core.body_limits import LimitedBodyReceiver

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
        await self.app(
            scope, LimitedBodyReceiver(scope, receive) if scope["type"] == "http" else receive, send
        )
