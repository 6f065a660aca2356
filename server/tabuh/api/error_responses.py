"""Translation of exceptions to {code, message, details} responses."""

import errno
import logging

from flask import Flask, Response, jsonify
from pydantic import ValidationError
from sqlalchemy.exc import DataError
from sqlalchemy.orm.exc import StaleDataError
from werkzeug.exceptions import HTTPException

from tabuh.api.errors import (
    ApiError,
    DiskFullError,
    InternalError,
    InvalidRequestError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    ServiceUnavailableError,
    VersionConflictError,
)
from tabuh.database import DATABASE_OUTAGE_ERRORS

logger = logging.getLogger(__name__)

ERRORS_BY_HTTP_STATUS: dict[int | None, type[ApiError]] = {
    error.status: error
    for error in (NotFoundError, PayloadTooLargeError, RateLimitedError, InternalError)
}


def create_error_response(error: ApiError) -> Response:
    response = jsonify(code=error.code, message=str(error), details=error.details)
    response.status_code = error.status
    return response


def create_outage_response(reason: str) -> Response:
    # The later lines quote the statement's parameters, which can hold secrets.
    logger.error("Database operation failed: %s", reason.partition("\n")[0])
    return create_error_response(ServiceUnavailableError("The database is unavailable."))


def handle_database_outage(error: Exception) -> Response:
    return create_outage_response(str(error))


def handle_validation_error(error: ValidationError) -> Response:
    """Detect an outage in a lazy load, of which Pydantic keeps only "<class name>: <message>"."""
    outage_prefixes = tuple(f"{error_class.__name__}:" for error_class in DATABASE_OUTAGE_ERRORS)
    for item in error.errors():
        if item["type"] == "get_attribute_error":
            reason = item["ctx"]["error"]
            if reason.startswith(outage_prefixes):
                return create_outage_response(reason)
    # Invalid input is an InvalidRequestError by now, so this is a fault of the server.
    raise error


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, create_error_response)
    app.register_error_handler(ValidationError, handle_validation_error)
    for error_class in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_class, handle_database_outage)

    @app.errorhandler(HTTPException)
    def handle_http_error(error: HTTPException) -> Response:
        error_class = ERRORS_BY_HTTP_STATUS.get(error.code, InvalidRequestError)
        response = create_error_response(error_class(error.description or error.name))
        response.status_code = error.code or error_class.status
        return response

    @app.errorhandler(DataError)
    def handle_data_error(error: DataError) -> Response:
        return create_error_response(InvalidRequestError(f"Unstorable value: {error.orig}"))

    @app.errorhandler(StaleDataError)
    def handle_stale_data(_error: StaleDataError) -> Response:
        return create_error_response(VersionConflictError("A concurrent write changed the row."))

    @app.errorhandler(OSError)
    def handle_os_error(error: OSError) -> Response:
        logger.error("Operating system error", exc_info=error)
        error_class = DiskFullError if error.errno == errno.ENOSPC else InternalError
        return create_error_response(error_class(error.strerror or "Operating system error."))
