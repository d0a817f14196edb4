"""JSON log lines that hold no token, code, ID number or form value."""

import json
import logging
import time
import traceback
from datetime import UTC, datetime
from http import HTTPStatus

from starlette.types import ASGIApp, Message, Receive, Scope, Send

from maydan.core.correlation import correlation_id_variable

logger = logging.getLogger(__name__)

LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "maydan.core.logs.JsonFormatter"}},
    "handlers": {
        "stdout": {"class": "logging.StreamHandler", "formatter": "json", "stream": "ext://sys.stdout"}
    },
    # At INFO, Uvicorn and httpx2 log whole URLs, which can hold a verify code, a search or an SMS text.
    "root": {"level": "WARNING", "handlers": ["stdout"]},
    "loggers": {
        "maydan": {"level": "INFO"},
        # Their warnings quote the content of files and forms.
        **{name: {"level": "CRITICAL"} for name in ("pypdf", "python_multipart")},
    },
}


class JsonFormatter(logging.Formatter):
    """`extra={"fields": {...}}` adds keys to the line."""

    def format(self, record: logging.LogRecord) -> str:
        line = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": record.getMessage(),
            "correlationId": correlation_id_variable.get() or None,
            **vars(record).get("fields", {}),
        }
        if record.exc_info:
            line["exceptions"] = _describe_exceptions(record.exc_info[1])
        return json.dumps(line)


def _describe_exceptions(error: BaseException | None) -> list[dict[str, object]]:
    """Describe `error` and its causes without their messages, which can quote a row or an input."""
    errors: list[BaseException] = []
    while error is not None and error not in errors:
        errors.append(error)
        error = error.__cause__ or error.__context__
    return [
        {
            "type": f"{type(error).__module__}.{type(error).__qualname__}",
            "stack": [
                f"{frame.filename}:{frame.lineno} {frame.name}"
                for frame in traceback.extract_tb(error.__traceback__)
            ],
        }
        for error in errors
    ]


class AccessLogMiddleware:
    """Logs each request by its OpenAPI operation id, never by its URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_and_record_status(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record_status)
        finally:
            fields = {
                "method": scope["method"],
                "operation": scope["route"].name if "route" in scope else None,
                "status": status_code,
                "durationMs": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("request", extra={"fields": fields})
