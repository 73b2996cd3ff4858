"""Allocating quota to a primary licence, and adjusting an allocation."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType
from landfall.domain.formatting import format_weight
from landfall.domain.seasons import Season, list_allocatable_seasons
from landfall.domain.time import get_now, to_brisbane_date
from landfall.errors import ConflictError, NotFoundError, RuleError
from landfall.models.quota import QuotaUnit
from landfall.models.reference import QuotaCategory
from landfall.schemas.admin import CategorySeasons
from landfall.schemas.admin_bodies import AdjustmentBody, AllocationBody
from landfall.schemas.base import Page
from landfall.schemas.quota import QuotaUnitReply
from landfall.services.admin.conflicts import refuse_duplicates
from landfall.services.admin.licence_changes import lock_licence, record_licence_change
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


async def allocate_quota(
    session: AsyncSession, officer_id: UUID, body: AllocationBody
) -> QuotaUnit:
    licence = await lock_licence(session, body.licence_id, LicenceType.PRIMARY)
    category = await session.get(QuotaCategory, body.category)
    if category is None:
        raise RuleError("unknown_category", f"{body.category} is not a quota category.", "category")
    season = resolve_season(category, body.season)

    unit = QuotaUnit(
        licence_id=licence.id,
        category=category.code,
        season=season.label,
        starts_on=season.starts_on,
        ends_on=season.ends_on,
        allocation_kg=body.allocation_kg,
    )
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

    details = {
        "category": category.name,
        "season": season.label,
        "allocationKg": float(body.allocation_kg),
    }
    await record_licence_change(session, officer_id, licence, "quota_allocated", details)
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

    unit.allocation_kg = body.allocation_kg
    category = await session.get(QuotaCategory, unit.category)
    details = {
        "category": category.name if category else unit.category,
        "season": unit.season,
        "previousAllocationKg": float(body.previous_allocation_kg),
        "allocationKg": float(body.allocation_kg),
    }
    await record_licence_change(
        session, officer_id, licence, "quota_adjusted", details, body.reason
    )
    return unit


async def get_balance(session: AsyncSession, unit_id: UUID) -> QuotaUnitReply:
    [unit] = await list_quota_units(session, QuotaUnit.id == unit_id)
    return unit
