"""Keyset paging."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any, TypeVar

from pydantic import TypeAdapter
from sqlalchemy import Label, Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from landfall.errors import RuleError
from landfall.schemas.paging import PageQuery

Row = TypeVar("Row")
Statement = TypeVar("Statement", bound=Select[*tuple[Any, ...]])


@dataclass(frozen=True)
class Keyset:
    """`columns` give a unique order. `adapter` validates a tuple of their values."""

    columns: tuple[InstrumentedAttribute[Any] | Label[Any], ...]
    adapter: TypeAdapter[Any]
    is_ascending: bool = False

    def restrict_to_page(self, statement: Statement, query: PageQuery) -> Statement:
        """Select one row more than `query.limit`, which tells `split_page` that a page follows."""
        if query.cursor is not None:
            key, last_key = tuple_(*self.columns), self.decode_cursor(query.cursor)
            statement = statement.where(key > last_key if self.is_ascending else key < last_key)
        order = [column.asc() if self.is_ascending else column.desc() for column in self.columns]
        return statement.order_by(*order).limit(query.limit + 1)

    def split_page(self, rows: Sequence[Row], query: PageQuery) -> tuple[Sequence[Row], str | None]:
        """Return the rows of the page, and the cursor of the next one."""
        if len(rows) <= query.limit:
            return rows, None
        last_key = tuple(getattr(rows[query.limit - 1], column.name) for column in self.columns)
        return rows[: query.limit], urlsafe_b64encode(self.adapter.dump_json(last_key)).decode()

    def decode_cursor(self, cursor: str) -> Any:  # noqa: ANN401
        try:
            return self.adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            message = "This list is out of date. Refresh it."
            raise RuleError("invalid_cursor", message, "cursor") from error
