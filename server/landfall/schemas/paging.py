"""The query parameters of a paged list."""

from typing import Annotated

from pydantic import Field

from landfall.schemas.base import Schema

MAX_PAGE_SIZE = 100

Cursor = Annotated[str | None, Field(min_length=1, max_length=200)]


class PageQuery(Schema):
    """A route takes it, or a subclass with filters, as `Annotated[PageQuery, Query()]`."""

    cursor: Cursor = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 30
