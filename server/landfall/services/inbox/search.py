"""Resolving search text to the boats, licences, fishers and receipt that it names."""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import (
    BindParameter,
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
    parse_receipt_number,
)
from landfall.models.accounts import User
from landfall.models.licences import Licence, Vessel
from landfall.models.submissions import Submission
from landfall.services.search import build_search_condition


@dataclass(frozen=True)
class SearchMatch:
    """A submission matches if its `column` is in the SQL array `values`."""

    column: InstrumentedAttribute[Any]
    values: BindParameter[Any]


async def find_search_matches(session: AsyncSession, search: str) -> list[SearchMatch]:
    """Search the small tables, so that submissions are then read by key."""
    has_number = build_search_condition(search, Licence.number)
    vessels = select(Vessel.id).where(build_search_condition(search, Vessel.name, Vessel.mark))
    licences = select(Licence.id).where(Licence.type == LicenceType.PRIMARY, has_number)
    users = union(
        select(User.id).where(build_search_condition(search, User.display_name)),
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
