"""Turning exceptions into the API's one error body."""

import logging
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from landfall.database import DATABASE_OUTAGE_ERRORS
from landfall.errors import ApiError
from landfall.schemas.base import ErrorReply

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "body_too_large"}

logger = logging.getLogger(__name__)


def build_error_response(
    status_code: int, code: str, message: str, field_errors: dict[str, str] | None = None
) -> JSONResponse:
    reply = ErrorReply(code=code, message=message, field_errors=field_errors or {})
    return JSONResponse(reply.model_dump(), status_code)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        field_errors = {error.field: error.message} if error.field else None
        return build_error_response(error.status_code, error.code, error.message, field_errors)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        field_errors = {
            ".".join(str(part) for part in detail["loc"][1:]): detail["msg"]
            for detail in error.errors()
        }
        message = f"Some details are not valid. {next(iter(field_errors.values()))}."
        return build_error_response(
            HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message, field_errors
        )

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> JSONResponse:
        code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
        response = build_error_response(error.status_code, code, error.detail)
        response.headers.update(error.headers or {})
        return response

    async def handle_database_outage(_request: Request, error: Exception) -> JSONResponse:
        logger.warning("The database is unavailable: %r", error)
        message = "Fisheries' server is busy or unavailable. Try again shortly."
        return build_error_response(HTTPStatus.SERVICE_UNAVAILABLE, "service_unavailable", message)

    for error_class in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_class, handle_database_outage)

    # Starlette raises the exception again after the reply, so the server still logs it.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
        message = "Something went wrong on Fisheries' server. Try again shortly."
        return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, "server_error", message)
