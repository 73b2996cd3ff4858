"""Searching and counting licences."""

from datetime import datetime, timedelta

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.search_text import split_search_words
from landfall.domain.time import get_now, to_brisbane_date
from landfall.models.accounts import User
from landfall.models.licences import Licence, Vessel
from landfall.schemas.admin import LicenceCounts, LicenceFilter, LicenceQuery, LicenceSummary
from landfall.schemas.base import Page
from landfall.schemas.fields import Code
from landfall.services.authorities import list_licences
from landfall.services.eligibility import is_suspended
from landfall.services.paging import Keyset
from landfall.services.search import build_search_condition

EXPIRY_WARNING_PERIOD = timedelta(days=30)
LICENCE_ORDER = Keyset((Licence.number,), TypeAdapter(tuple[Code]), is_ascending=True)


def build_word_condition(word: str) -> ColumnElement[bool]:
    vessel_licence_ids = select(Vessel.licence_id).where(
        Vessel.removed_at.is_(None),
        build_search_condition(word, Vessel.name, Vessel.mark, Vessel.tracker_id),
    )
    is_own_match = build_search_condition(word, Licence.number, User.display_name)
    return is_own_match | Licence.id.in_(vessel_licence_ids)


def build_status_conditions(now: datetime) -> dict[LicenceFilter, ColumnElement[bool]]:
    today = to_brisbane_date(now)
    has_suspension = is_suspended(Licence.id, now)
    is_active = ~has_suspension & (Licence.expiry >= today)
    return {
        LicenceFilter.ACTIVE: is_active,
        LicenceFilter.EXPIRING: is_active & (Licence.expiry <= today + EXPIRY_WARNING_PERIOD),
        LicenceFilter.SUSPENDED: has_suspension,
        LicenceFilter.EXPIRED: ~has_suspension & (Licence.expiry < today),
    }


async def count_licences(session: AsyncSession) -> LicenceCounts:
    counts = [
        func.count().filter(condition).label(status)
        for status, condition in build_status_conditions(get_now()).items()
    ]
    result = await session.execute(select(*counts).select_from(Licence))
    return LicenceCounts.model_validate(result.one())


async def search_licences(session: AsyncSession, query: LicenceQuery) -> Page[LicenceSummary]:
    """List by number. The search covers the number, the holder and the vessels."""
    now = get_now()
    vessel_name = (
        select(Vessel.name).where(Vessel.licence_id == Licence.id, Vessel.is_primary)
    ).scalar_subquery()
    statement = (
        select(Licence.id, Licence.number, vessel_name.label("vessel_name"))
        .join(User, User.id == Licence.holder_user_id)
        .where(*[build_word_condition(word) for word in split_search_words(query.search)])
    )
    if query.type:
        statement = statement.where(Licence.type == query.type)
    if query.status:
        statement = statement.where(build_status_conditions(now)[query.status])

    result = await session.execute(LICENCE_ORDER.restrict_to_page(statement, query))
    rows, next_cursor = LICENCE_ORDER.split_page(result.all(), query)
    licences = await list_licences(session, Licence.id.in_([row.id for row in rows]), now)
    licences_by_id = {licence.id: licence for licence in licences}
    items = [
        LicenceSummary(**dict(licences_by_id[row.id]), primary_vessel_name=row.vessel_name)
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
