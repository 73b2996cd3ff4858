"""Allocating quota to a primary licence, and adjusting an allocation."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType
from landfall.domain.formatting import format_weight
from landfall.domain.seasons import Season, list_allocatable_seasons
from landfall.domain.time import get_now, to_brisbane_date
from landfall.errors import ConflictError, NotFoundError, RuleError
from landfall.models.licences import Licence
from landfall.models.quota import QuotaUnit
from landfall.models.reference import QuotaCategory
from landfall.schemas.admin import CategorySeasons
from landfall.schemas.admin_bodies import AdjustmentBody, AllocationBody
from landfall.schemas.base import Page
from landfall.schemas.quota import QuotaUnitReply
from landfall.services.admin.conflicts import refuse_duplicates
from landfall.services.admin.licence_changes import (
    audit_licence_change,
    lock_licence,
    publish_licence_change,
)
from landfall.services.quota import list_quota_units


async def list_category_seasons(session: AsyncSession) -> Page[CategorySeasons]:
    today = to_brisbane_date(get_now())
    categories = await session.scalars(select(QuotaCategory).order_by(QuotaCategory.name))
    items = [
        CategorySeasons(
            code=category.code,
            name=category.name,
            fisheries=category.fisheries,
            seasons=list_allocatable_seasons(category.season_start, today),
        )
        for category in categories
    ]
    return Page(items=items)


def resolve_season(category: QuotaCategory, label: str | None) -> Season:
    """Return the season of `category` with `label`, or the current season for None."""
    seasons = list_allocatable_seasons(category.season_start, to_brisbane_date(get_now()))
    previous, current, following = seasons
    if label is None:
        return current
    for season in seasons:
        if season.label == label:
            return season
    choices = f"{previous.label}, {current.label} or {following.label}"
    raise RuleError("invalid_season", f"The {category.name} season must be {choices}.", "season")


def build_quota_unit(
    licence: Licence, category: QuotaCategory, season: Season, allocation_kg: Decimal
) -> QuotaUnit:
    return QuotaUnit(
        licence_id=licence.id,
        category=category.code,
        season=season.label,
        starts_on=season.starts_on,
        ends_on=season.ends_on,
        allocation_kg=allocation_kg,
    )


def audit_allocation(
    session: AsyncSession,
    officer_id: UUID,
    licence: Licence,
    unit: QuotaUnit,
    category_name: str,
    previous_kg: Decimal | None = None,
    reason: str | None = None,
) -> None:
    """Record the allocation of `unit`. `previous_kg` is None for a new unit."""
    details = {
        "category": category_name,
        "season": unit.season,
        "allocationKg": float(unit.allocation_kg),
    }
    if previous_kg is not None:
        details["previousAllocationKg"] = float(previous_kg)
    action = "quota_allocated" if previous_kg is None else "quota_adjusted"
    audit_licence_change(session, officer_id, licence, action, details, reason)


async def allocate_quota(
    session: AsyncSession, officer_id: UUID, body: AllocationBody
) -> QuotaUnit:
    licence = await lock_licence(session, body.licence_id, LicenceType.PRIMARY)
    category = await session.get(QuotaCategory, body.category)
    if category is None:
        raise RuleError("unknown_category", f"{body.category} is not a quota category.", "category")
    season = resolve_season(category, body.season)

    unit = build_quota_unit(licence, category, season, body.allocation_kg)
    duplicate = ConflictError(
        "duplicate_allocation",
        f"{licence.number} already has {category.name} quota for {season.label}. "
        "Adjust that allocation instead.",
        "category",
    )
    async with refuse_duplicates(
        session, {"uq_quota_units_licence_id_category_starts_on": duplicate}
    ):
        session.add(unit)

    audit_allocation(session, officer_id, licence, unit, category.name)
    await publish_licence_change(session, licence)
    return unit


async def adjust_allocation(
    session: AsyncSession, officer_id: UUID, unit_id: UUID, body: AdjustmentBody
) -> QuotaUnit:
    unit = await session.get(QuotaUnit, unit_id)
    if unit is None:
        raise NotFoundError("unknown_quota_unit", "That quota was not found.")
    licence = await lock_licence(session, unit.licence_id)
    await session.refresh(unit)
    if unit.allocation_kg != body.previous_allocation_kg:
        current_kg = format_weight(unit.allocation_kg)
        message = f"This allocation has just been changed to {current_kg}. Check it and try again."
        raise ConflictError("allocation_changed", message)
    if body.allocation_kg == unit.allocation_kg:
        raise RuleError("allocation_unchanged", "That is the current allocation.", "allocationKg")

    category = await session.get(QuotaCategory, unit.category)
    category_name = category.name if category else unit.category
    previous_kg, unit.allocation_kg = unit.allocation_kg, body.allocation_kg
    audit_allocation(session, officer_id, licence, unit, category_name, previous_kg, body.reason)
    await publish_licence_change(session, licence)
    return unit


async def get_balance(session: AsyncSession, unit_id: UUID) -> QuotaUnitReply:
    [unit] = await list_quota_units(session, QuotaUnit.id == unit_id)
    return unit
