"""Loading and reading reference data."""

import csv
from pathlib import Path

from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import Topic
from landfall.errors import RuleError
from landfall.models.base import Base
from landfall.schemas.reference import ReferenceData
from landfall.services.changes import publish_change

BUNDLED_DATA_DIRECTORY = Path(__file__).parent.parent / "data"
TABLES = [Base.metadata.tables[name] for name in ReferenceData.model_fields]


def read_csv_rows(path: Path) -> list[dict[str, str | None]]:
    with path.open(encoding="utf-8-sig", newline="") as file:
        rows = list(csv.DictReader(file))
    if not rows:
        raise RuleError("empty_reference_file", f"{path} has no rows.")
    return [{column: cell or None for column, cell in row.items()} for row in rows]


def read_reference_files(directory: Path = BUNDLED_DATA_DIRECTORY) -> ReferenceData:
    return ReferenceData.model_validate(
        {table.name: read_csv_rows(directory / f"{table.name}.csv") for table in TABLES}
    )


async def replace_reference_data(session: AsyncSession, data: ReferenceData) -> None:
    rows_by_table_name = data.model_dump(by_alias=False)
    for table in TABLES:
        await session.execute(delete(table))
        await session.execute(insert(table), rows_by_table_name[table.name])
    await publish_change(session, [Topic.REFERENCE], licence_id=None)


async def get_reference_data(session: AsyncSession) -> ReferenceData:
    rows_by_table_name = {}
    for table in TABLES:
        result = await session.execute(select(table).order_by(*table.primary_key))
        rows_by_table_name[table.name] = [row._asdict() for row in result]
    return ReferenceData.model_validate(rows_by_table_name)
