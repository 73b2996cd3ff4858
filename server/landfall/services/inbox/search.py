"""Resolving search text to the boats, licences, fishers and receipt that it names."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    SQLColumnExpression,
    and_,
    false,
    func,
    literal,
    select,
    union,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from landfall.domain.enums import LicenceType
from landfall.domain.search_text import (
    IGNORED_CHARACTERS,
    parse_receipt_number,
    split_search_words,
)
from landfall.models.accounts import User
from landfall.models.licences import Licence, Vessel
from landfall.models.submissions import Submission


@dataclass(frozen=True)
class SearchMatch:
    """A submission matches if its `column` is in the SQL array `values`."""

    column: InstrumentedAttribute[Any]
    values: BindParameter[Any]


def match_every_word(name: SQLColumnExpression[Any], words: list[str]) -> ColumnElement[bool]:
    if not words:
        return false()
    searched = func.lower(func.translate(name, IGNORED_CHARACTERS, ""))
    return and_(*(searched.contains(word, autoescape=True) for word in words))


async def find_search_matches(session: AsyncSession, search: str) -> list[SearchMatch]:
    """Search the small tables, so that submissions are then read by key."""
    words = split_search_words(search)
    has_number = match_every_word(Licence.number, words)
    vessels = select(Vessel.id).where(match_every_word(Vessel.name + " " + Vessel.mark, words))
    licences = select(Licence.id).where(Licence.type == LicenceType.PRIMARY, has_number)
    users = union(
        select(User.id).where(match_every_word(User.display_name, words)),
        select(Licence.holder_user_id).where(Licence.type == LicenceType.FISHER, has_number),
    )
    id_arrays = [func.array(ids.scalar_subquery()) for ids in (vessels, licences, users)]
    vessel_ids, licence_ids, user_ids = (await session.execute(select(*id_arrays))).one()
    sequence_number = parse_receipt_number(search)
    values_by_column: list[tuple[InstrumentedAttribute[Any], list[Any]]] = [
        (Submission.vessel_id, vessel_ids),
        (Submission.licence_id, licence_ids),
        (Submission.user_id, user_ids),
        (Submission.sequence_number, [] if sequence_number is None else [sequence_number]),
    ]
    return [
        SearchMatch(column, literal(values, ARRAY(column.type)))
        for column, values in values_by_column
        if values
    ]
