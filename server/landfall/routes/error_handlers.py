"""Turning exceptions into the API's one error body."""

from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from landfall.errors import ApiError
from landfall.schemas.base import ErrorReply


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
        code = HTTPStatus(error.status_code).name.lower()
        return build_error_response(error.status_code, code, error.detail)
