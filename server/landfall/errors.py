"""Refusals that services raise. `message` is shown to the user as it is."""

from http import HTTPStatus


class ApiError(Exception):
    status_code: HTTPStatus

    def __init__(self, code: str, message: str, field: str | None = None) -> None:
        """`field` is the camelCase path of the request field at fault, as in `lines.0.species`."""
        super().__init__(message)
        self.code = code
        self.message = message
        self.field = field


class AuthenticationError(ApiError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(ApiError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(ApiError):
    """The record does not exist, or belongs to another licence."""

    status_code = HTTPStatus.NOT_FOUND


class ConflictError(ApiError):
    """The request conflicts with stored state."""

    status_code = HTTPStatus.CONFLICT


class RuleError(ApiError):
    """The request breaks a reporting or validation rule."""

    status_code = HTTPStatus.UNPROCESSABLE_ENTITY
