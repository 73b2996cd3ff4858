"""Resolving search text to the boats, licences, fishers and receipt that it names."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false, func, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType
from landfall.domain.search_text import (
    IGNORED_CHARACTERS,
    parse_receipt_number,
    split_search_words,
)
from landfall.models.accounts import User
from landfall.models.licences import Licence, Vessel


@dataclass(frozen=True)
class SearchMatches:
    vessel_ids: list[UUID]
    licence_ids: list[UUID]
    user_ids: list[UUID]
    sequence_numbers: list[int]

    def count_keys(self) -> int:
        return len(self.vessel_ids) + len(self.licence_ids) + len(self.user_ids)


def match_every_word(name: SQLColumnExpression[Any], words: list[str]) -> ColumnElement[bool]:
    if not words:
        return false()
    searched = func.lower(func.translate(name, IGNORED_CHARACTERS, ""))
    return and_(*(searched.contains(word, autoescape=True) for word in words))


async def find_search_matches(session: AsyncSession, search: str) -> SearchMatches:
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
    sequence_numbers = [] if sequence_number is None else [sequence_number]
    return SearchMatches(vessel_ids, licence_ids, user_ids, sequence_numbers)
