"""Conventions of every request and reply body."""

from typing import Generic, TypeVar

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

Item = TypeVar("Item")


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
        # A logged validation error must not quote a password or a position.
        hide_input_in_errors=True,
    )


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = None


class ErrorReply(Schema):
    code: str
    message: str
    field_errors: dict[str, str]
