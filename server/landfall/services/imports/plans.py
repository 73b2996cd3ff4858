"""What each kind of import supplies."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Generic, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.errors import RuleError
from landfall.models.licences import Licence
from landfall.schemas.imports import ImportRow

Row = TypeVar("Row", bound=ImportRow)


@dataclass(frozen=True)
class PlannedChange:
    is_new: bool
    description: str


class ImportPlan(ABC, Generic[Row]):
    """The changes that a file asks for. Rows are checked in memory, with no query for each."""

    row_model: type[Row]
    invitation_count = 0

    @abstractmethod
    async def load_records(self, session: AsyncSession, rows: list[Row]) -> None:
        """Read the stored records that `rows` are checked against."""

    @abstractmethod
    def add_row(self, row: Row) -> PlannedChange | None:
        """Return None if `row` is already stored. A RuleError's `field` names the column."""

    @abstractmethod
    async def write_changes(self, session: AsyncSession, officer_id: UUID) -> None:
        """Write the changes, with the audit entries of the same changes made one at a time."""


def build_cell_error(column: str, message: str) -> RuleError:
    return RuleError("invalid_row", message, column)


async def load_licences(session: AsyncSession, rows: Sequence[ImportRow]) -> dict[str, Licence]:
    """Return every licence by number, and lock those that `rows` name against other changes."""
    await session.execute(
        select(Licence.id)
        .where(Licence.number.in_({row.licence_number for row in rows}))
        .order_by(Licence.type, Licence.id)
        .with_for_update(key_share=True)
    )
    return {licence.number: licence for licence in await session.scalars(select(Licence))}
