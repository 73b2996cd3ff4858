"""The CSV export of quota balances."""

from collections.abc import AsyncIterator

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from landfall.domain.csv_output import Cell, format_csv_header, format_csv_rows
from landfall.domain.enums import LicenceType
from landfall.domain.time import get_now, to_brisbane_date
from landfall.models.accounts import User
from landfall.models.licences import Licence
from landfall.models.quota import QuotaUnit
from landfall.schemas.quota import QuotaUnitReply
from landfall.services.quota import list_quota_units

LICENCES_PER_BATCH = 100
HEADINGS = [
    *("Licence", "Holder", "Category", "Species", "Season", "Season starts", "Season ends"),
    *("Allocation kg", "Reported kg", "Available kg"),
]
SELECT_LICENCE_BATCH = (
    select(Licence.id, Licence.number, User.display_name)
    .join(User)
    .where(Licence.type == LicenceType.PRIMARY)
    .order_by(Licence.number)
    .limit(LICENCES_PER_BATCH)
)


def list_unit_cells(unit: QuotaUnitReply) -> list[Cell]:
    return [
        *(unit.category, unit.species, unit.season, unit.starts_on, unit.ends_on),
        *(unit.allocation_kg, unit.reported_kg, unit.available_kg),
    ]


async def stream_quota_csv(
    session_factory: async_sessionmaker[AsyncSession], includes_all_seasons: bool
) -> AsyncIterator[str]:
    """Each batch has its own transaction, so that a slow download holds no connection."""
    today = to_brisbane_date(get_now())
    is_current = [QuotaUnit.starts_on <= today, QuotaUnit.ends_on >= today]
    season_conditions = [] if includes_all_seasons else is_current
    yield format_csv_header(HEADINGS)

    last_number = ""
    while True:
        async with session_factory() as session:
            result = await session.execute(SELECT_LICENCE_BATCH.where(Licence.number > last_number))
            licences = result.all()
            if not licences:
                return
            is_in_batch = QuotaUnit.licence_id.in_([licence.id for licence in licences])
            units = await list_quota_units(session, is_in_batch, *season_conditions)
        yield format_csv_rows(
            [licence.number, licence.display_name, *list_unit_cells(unit)]
            for licence in licences
            for unit in units
            if unit.licence_id == licence.id
        )
        last_number = licences[-1].number
