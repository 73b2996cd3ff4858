"""Searching and paging the registers, which are listed in ascending order."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, or_, true, tuple_

from landfall.schemas.paging import PageQuery
from landfall.services.paging import Keyset, Statement


class AscendingKeyset(Keyset):
    def restrict_to_page(self, statement: Statement, query: PageQuery) -> Statement:
        if query.cursor is not None:
            statement = statement.where(tuple_(*self.columns) > self.decode_cursor(query.cursor))
        return statement.order_by(*self.columns).limit(query.limit + 1)


def build_search_condition(
    search: str, *columns: SQLColumnExpression[str | None]
) -> ColumnElement[bool]:
    """Match when each word of `search` is in one of `columns`, in any case."""
    word_conditions = [
        or_(*[column.icontains(word, autoescape=True) for column in columns])
        for word in search.split()
    ]
    return and_(true(), *word_conditions)
