"""API errors. The timetable reader raises them too, so this module imports no web framework."""

from typing import Any, ClassVar

from pydantic import ValidationError


class ApiError(Exception):
    """Each subclass defines a stable code, which the OpenAPI document lists as ErrorCode."""

    status: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, message: str, details: dict[str, Any] | None = None) -> None:
        super().__init__(message)
        self.details = details or {}


class InvalidRequestError(ApiError):
    status = 422
    code = "invalid_request"


class ForbiddenError(ApiError):
    status = 403
    code = "forbidden"


class LocalOnlyError(ApiError):
    status = 403
    code = "local_only"


class NotFoundError(ApiError):
    status = 404
    code = "not_found"


class VersionConflictError(ApiError):
    status = 409
    code = "version_conflict"


class PayloadTooLargeError(ApiError):
    status = 413
    code = "payload_too_large"


class RateLimitedError(ApiError):
    status = 429
    code = "rate_limited"


class InternalError(ApiError):
    status = 500
    code = "internal_error"


class ServiceUnavailableError(ApiError):
    status = 503
    code = "service_unavailable"


class DiskFullError(ApiError):
    status = 507
    code = "disk_full"


def create_field_error(field_name: str, reason: str) -> InvalidRequestError:
    return InvalidRequestError(f"{field_name}: {reason}", {"fields": {field_name: reason}})


def convert_validation_error(error: ValidationError) -> InvalidRequestError:
    fields = {".".join(map(str, item["loc"])): item["msg"] for item in error.errors()}
    message = "; ".join(f"{name or 'body'}: {reason}" for name, reason in fields.items())
    return InvalidRequestError(message, {"fields": fields})
