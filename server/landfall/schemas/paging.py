"""The query parameters of a paged list."""

from typing import Annotated

from pydantic import Field

from landfall.schemas.base import Schema
from landfall.schemas.fields import SearchText

MAX_PAGE_SIZE = 100

# A cursor can hold a whole name, in base64 of its UTF-8.
Cursor = Annotated[str | None, Field(min_length=1, max_length=1_000)]


class PageQuery(Schema):
    """A route takes it, or a subclass with filters, as `Annotated[PageQuery, Query()]`."""

    cursor: Cursor = None
    limit: Annotated[int, Field(ge=1, le=MAX_PAGE_SIZE)] = 30


class SearchQuery(PageQuery):
    search: SearchText = ""
