"""The id that links a request's log lines, its error response and the tasks that it queues."""

import secrets
from contextvars import ContextVar

from starlette.types import ASGIApp, Receive, Scope, Send

correlation_id_variable: ContextVar[str] = ContextVar("correlation_id", default="")


class CorrelationIdMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        correlation_id_variable.set(secrets.token_hex(6).upper())
        await self.app(scope, receive, send)
