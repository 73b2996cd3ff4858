"""The text search that every officer's list shares."""

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false, func, or_, true

from landfall.domain.search_text import IGNORED_CHARACTERS, split_search_words


def build_search_condition(
    search: str, *columns: SQLColumnExpression[str | None]
) -> ColumnElement[bool]:
    """Match when each word of `search` is in one of `columns`, ignoring case and punctuation."""
    words = split_search_words(search)
    if not words:
        return false() if search else true()
    texts = [func.translate(column, IGNORED_CHARACTERS, "") for column in columns]
    return and_(
        *(or_(*(text.icontains(word, autoescape=True) for text in texts)) for word in words)
    )
