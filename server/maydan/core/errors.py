"""Errors that services raise. The app selects the user's text by `code`; `message` is technical."""

from collections.abc import Sequence
from enum import StrEnum

from maydan.core.schemas import Schema


class FieldErrorCode(StrEnum):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_LONG = "too_long"
    OUT_OF_RANGE = "out_of_range"
    BEFORE_START = "before_start"


class FieldError(Schema):
    field: str
    code: FieldErrorCode


class ApiError(Exception):
    status_code: int

    def __init__(
        self,
        code: str,
        message: str,
        *,
        field_errors: Sequence[FieldError] = (),
        details: dict[str, str | int] | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.field_errors = list(field_errors)
        self.details = details or {}
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """Also raised for a resource that exists but belongs to another user or department."""

    status_code = 404

    def __init__(self, resource_name: str, resource_id: object) -> None:
        super().__init__("not_found", f"{resource_name} with id={resource_id} does not exist")


class ConflictError(ApiError):
    status_code = 409


class InvalidStatusError(ConflictError):
    def __init__(self, resource_name: str, resource_id: object, status: str, action: str) -> None:
        super().__init__(
            "invalid_status",
            f"action={action} is not allowed in status={status} of {resource_name}_id={resource_id}",
        )


class VersionConflictError(ConflictError):
    def __init__(
        self, resource_name: str, resource_id: object, version: int | None, current_version: int
    ) -> None:
        super().__init__(
            "version_conflict",
            f"version {version} does not match current version {current_version} "
            f"of {resource_name}_id={resource_id}",
        )


class UnprocessableError(ApiError):
    status_code = 422


class InvalidFieldsError(UnprocessableError):
    def __init__(self, error_codes: dict[str, FieldErrorCode]) -> None:
        super().__init__(
            "invalid_fields",
            "invalid fields: " + ", ".join(f"{field} ({code})" for field, code in error_codes.items()),
            field_errors=[FieldError(field=field, code=code) for field, code in error_codes.items()],
        )


class TooManyRequestsError(ApiError):
    status_code = 429

    def __init__(self, code: str, message: str, retry_after_seconds: int) -> None:
        super().__init__(code, message, details={"retryAfterSeconds": retry_after_seconds})
        self.headers["Retry-After"] = str(retry_after_seconds)


class UpstreamError(ApiError):
    """An identity provider or a gateway is unreachable or gave an unusable response."""

    status_code = 503
