"""Converts every exception to the API's one error shape."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from maydan.core.correlation import correlation_id_variable
from maydan.core.errors import ApiError, FieldError, FieldErrorCode, InvalidFieldsError
from maydan.core.schemas import Schema

logger = logging.getLogger(__name__)

_FIELD_ERROR_CODES = {
    "missing": FieldErrorCode.REQUIRED,
    "string_too_short": FieldErrorCode.REQUIRED,
    "string_too_long": FieldErrorCode.TOO_LONG,
    "too_long": FieldErrorCode.TOO_LONG,
    "greater_than_equal": FieldErrorCode.OUT_OF_RANGE,
    "less_than_equal": FieldErrorCode.OUT_OF_RANGE,
}
_HTTP_ERROR_CODES = {
    404: "not_found",
    405: "method_not_allowed",
    408: "request_timeout",
    413: "body_too_large",
}


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: list[FieldError]
    details: dict[str, str | int]
    correlation_id: str


def _create_response(status_code: int, error: ApiError) -> JSONResponse:
    body = ErrorResponse(
        code=error.code,
        message=str(error),
        field_errors=error.field_errors,
        details=error.details,
        correlation_id=correlation_id_variable.get(),
    )
    log_message = f"status={status_code} code={body.code} correlation_id={body.correlation_id}"
    if status_code >= HTTPStatus.INTERNAL_SERVER_ERROR:
        logger.error("%s cause=%s", log_message, body.message)
    else:
        logger.info(log_message)  # The message of a 4xx error can quote the request.
    return JSONResponse(body.model_dump(mode="json"), status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return _create_response(error.status_code, error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
        error_codes = {
            ".".join(map(str, item["loc"][1:])): _FIELD_ERROR_CODES.get(item["type"], FieldErrorCode.INVALID)
            for item in error.errors()
        }
        return _create_response(InvalidFieldsError.status_code, InvalidFieldsError(error_codes))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = _HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        response = _create_response(error.status_code, ApiError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_request: Request, _error: ClientDisconnect) -> JSONResponse:
        error = ApiError("bad_request", "client disconnected before the body was complete")
        return _create_response(HTTPStatus.BAD_REQUEST, error)

    @app.exception_handler(PoolTimeoutError)
    async def handle_pool_timeout(_request: Request, _error: PoolTimeoutError) -> JSONResponse:
        error = ApiError("server_busy", "timed out waiting for a pooled database connection")
        return _create_response(HTTPStatus.SERVICE_UNAVAILABLE, error)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        # Starlette re-raises the exception after this response, so the ASGI server logs its traceback.
        error = ApiError("internal_error", "unexpected server error")
        return _create_response(HTTPStatus.INTERNAL_SERVER_ERROR, error)
