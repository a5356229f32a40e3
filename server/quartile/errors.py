"""The API's one error shape, and the handlers that convert exceptions to it."""

import logging
from collections.abc import Mapping
from enum import StrEnum
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from quartile.schemas import ApiModel

logger = logging.getLogger(__name__)

MAX_REPORTED_VALIDATION_ERRORS = 5


class ErrorCode(StrEnum):
    INVALID_REQUEST = "invalidRequest"
    INVALID_CREDENTIALS = "invalidCredentials"
    INVALID_TOKEN = "invalidToken"
    ACCOUNT_DELETED = "accountDeleted"
    EMAIL_TAKEN = "emailTaken"
    INVALID_RESET_CODE = "invalidResetCode"
    NOT_FOUND = "notFound"
    METHOD_NOT_ALLOWED = "methodNotAllowed"
    PAYLOAD_TOO_LARGE = "payloadTooLarge"
    RATE_LIMITED = "rateLimited"
    INVALID_CONTENT = "invalidContent"
    SERVICE_UNAVAILABLE = "serviceUnavailable"
    INTERNAL_ERROR = "internalError"


STATUS_BY_ERROR_CODE = {
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_TOKEN: 401,
    ErrorCode.ACCOUNT_DELETED: 401,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.INVALID_RESET_CODE: 400,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INVALID_CONTENT: 422,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
    ErrorCode.INTERNAL_ERROR: 500,
}

# The statuses that the framework raises itself. Any other means that a body could not be parsed.
ERROR_CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


class ErrorDetail(ApiModel):
    code: ErrorCode
    message: str


class ErrorResponse(ApiModel):
    error: ErrorDetail


class ApiError(Exception):
    """An expected failure. `code` determines the HTTP status."""

    def __init__(
        self, code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers


def build_error_response(
    code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(error=ErrorDetail(code=code, message=message))
    response = JSONResponse(body.model_dump(mode="json"), STATUS_BY_ERROR_CODE[code], headers)
    if response.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def summarize_error(error: Exception) -> str:
    """Return the first line of a database `error`, which omits the statement and its details."""
    return str(error).partition("\n")[0]


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.code, error.message, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        # Each detail's `input` is left out, because it can hold a password, token or code.
        message = "; ".join(
            f"{'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()[:MAX_REPORTED_VALIDATION_ERRORS]
        )
        return build_error_response(ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(code, error.detail, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_outage(_: Request, error: OperationalError) -> JSONResponse:
        logger.warning("Database unavailable: %s", summarize_error(error))
        return build_error_response(
            ErrorCode.SERVICE_UNAVAILABLE, "The database is unavailable. Retry later."
        )

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        # Starlette raises the exception again after this response, and the server logs it.
        return build_error_response(ErrorCode.INTERNAL_ERROR, "Internal server error.")
