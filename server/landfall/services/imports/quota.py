"""Importing quota allocations."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType
from landfall.domain.formatting import format_weight
from landfall.models.licences import Licence
from landfall.models.quota import QuotaUnit
from landfall.models.reference import QuotaCategory
from landfall.schemas.imports import QuotaRow
from landfall.services.admin.allocations import audit_allocation, build_quota_unit, resolve_season
from landfall.services.imports.plans import (
    ImportPlan,
    PlannedChange,
    build_cell_error,
    load_licences,
)


class QuotaPlan(ImportPlan[QuotaRow]):
    row_model = QuotaRow

    def __init__(self) -> None:
        self.seen_keys: set[tuple[UUID, str, str]] = set()
        self.allocations: list[tuple[QuotaRow, QuotaUnit]] = []
        self.adjustments: list[tuple[QuotaRow, QuotaUnit]] = []

    async def load_records(self, session: AsyncSession, rows: list[QuotaRow]) -> None:
        self.licences = await load_licences(session, rows)
        self.categories = {
            key.upper(): category
            for category in await session.scalars(select(QuotaCategory))
            for key in (category.code, category.name)
        }
        units = await session.scalars(
            select(QuotaUnit)
            .join(Licence)
            .where(Licence.number.in_({row.licence_number for row in rows}))
        )
        self.units = {(unit.licence_id, unit.category, unit.season): unit for unit in units}

    def get_primary_licence(self, number: str) -> Licence:
        licence = self.licences.get(number)
        if licence is None:
            raise build_cell_error("licence_number", "No licence has this number.")
        if licence.type is not LicenceType.PRIMARY:
            raise build_cell_error("licence_number", "Only a primary licence has quota.")
        return licence

    def get_category(self, code_or_name: str) -> QuotaCategory:
        category = self.categories.get(code_or_name.upper())
        if category is None:
            codes = ", ".join(sorted({known.code for known in self.categories.values()}))
            raise build_cell_error("category", f"Use one of these quota categories: {codes}.")
        return category

    def add_row(self, row: QuotaRow) -> PlannedChange | None:
        licence = self.get_primary_licence(row.licence_number)
        category = self.get_category(row.category)
        season = resolve_season(category, row.season)
        # An unquoted 1,250 spills its last digits into the next column.
        if row.reason and not any(character.isalpha() for character in row.reason):
            message = "Give the reason in words. If this is part of the weight, remove its comma."
            raise build_cell_error("reason", message)

        key = (licence.id, category.code, season.label)
        title = f"{category.name} {season.label}"
        if key in self.seen_keys:
            raise build_cell_error("category", f"An earlier row gives {licence.number} {title}.")
        self.seen_keys.add(key)
        if key in self.units:
            return self.add_adjustment(row, self.units[key], title)

        unit = build_quota_unit(licence, category, season, row.allocation_kg)
        self.allocations.append((row, unit))
        return PlannedChange(
            is_new=True, description=f"{title}: {format_weight(row.allocation_kg)}"
        )

    def add_adjustment(self, row: QuotaRow, unit: QuotaUnit, title: str) -> PlannedChange | None:
        if row.allocation_kg == unit.allocation_kg:
            return None
        current_kg = format_weight(unit.allocation_kg)
        if row.reason is None:
            message = f"{title} is already {current_kg}. To change it, fill in the reason column."
            raise build_cell_error("allocation_kg", message)
        self.adjustments.append((row, unit))
        description = f"{title}: from {current_kg} to {format_weight(row.allocation_kg)}"
        return PlannedChange(is_new=False, description=description)

    async def write_changes(self, session: AsyncSession, officer_id: UUID) -> None:
        def audit_row(row: QuotaRow, unit: QuotaUnit, previous_kg: Decimal | None) -> None:
            licence = self.licences[row.licence_number]
            name = self.get_category(unit.category).name
            audit_allocation(session, officer_id, licence, unit, name, previous_kg, row.reason)

        for row, unit in self.allocations:
            session.add(unit)
            audit_row(row, unit, previous_kg=None)
        for row, unit in self.adjustments:
            previous_kg, unit.allocation_kg = unit.allocation_kg, row.allocation_kg
            audit_row(row, unit, previous_kg)
