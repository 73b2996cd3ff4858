"""Adding, changing and removing the vessels of a primary licence, with their trackers."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType
from landfall.domain.time import get_now
from landfall.errors import ConflictError, NotFoundError
from landfall.models.licences import Licence, Vessel
from landfall.schemas.admin_bodies import VesselBody
from landfall.services.admin.conflicts import refuse_duplicates
from landfall.services.admin.licence_changes import (
    audit_licence_change,
    lock_licence,
    publish_licence_change,
    record_licence_change,
)


async def demote_primary_vessel(session: AsyncSession, licence_id: UUID) -> None:
    await session.execute(
        update(Vessel)
        .where(Vessel.licence_id == licence_id, Vessel.is_primary)
        .values(is_primary=False, primary_until=get_now())
    )


async def save_vessel(session: AsyncSession, vessel: Vessel, body: VesselBody) -> None:
    conflicts = {
        "uq_vessels_mark": ConflictError(
            "duplicate_mark", f"Another boat already has the mark {body.mark}.", "mark"
        ),
        "uq_vessels_tracker_id": ConflictError(
            "duplicate_tracker", f"Tracker {body.tracker_id} is on another boat.", "trackerId"
        ),
    }
    async with refuse_duplicates(session, conflicts):
        if body.is_primary != vessel.is_primary:
            await demote_primary_vessel(session, vessel.licence_id)
        vessel.name = body.name
        vessel.mark = body.mark
        vessel.is_primary = body.is_primary
        vessel.tracker_id = body.tracker_id
        session.add(vessel)


def audit_new_vessel(
    session: AsyncSession, officer_id: UUID, licence: Licence, body: VesselBody
) -> None:
    audit_licence_change(session, officer_id, licence, "vessel_added", body.model_dump())


async def add_vessel(
    session: AsyncSession, officer_id: UUID, licence_id: UUID, body: VesselBody
) -> Vessel:
    licence = await lock_licence(session, licence_id, LicenceType.PRIMARY)
    vessel = Vessel(licence_id=licence_id, is_primary=False)
    await save_vessel(session, vessel, body)
    audit_new_vessel(session, officer_id, licence, body)
    await publish_licence_change(session, licence)
    return vessel


async def lock_vessel(session: AsyncSession, vessel_id: UUID) -> tuple[Licence, Vessel]:
    """Lock the vessel's licence, and read the vessel again under that lock."""
    vessel = await session.get(Vessel, vessel_id)
    if vessel is None:
        raise NotFoundError("unknown_vessel", "That boat was not found.")
    licence = await lock_licence(session, vessel.licence_id)
    await session.refresh(vessel)
    if vessel.removed_at:
        raise ConflictError("vessel_removed", f"{vessel.name} has been removed from the licence.")
    return licence, vessel


async def update_vessel(
    session: AsyncSession, officer_id: UUID, vessel_id: UUID, body: VesselBody
) -> None:
    licence, vessel = await lock_vessel(session, vessel_id)
    previous = VesselBody.model_validate(vessel)
    if body == previous:
        return
    await save_vessel(session, vessel, body)
    details = body.model_dump() | {"previous": previous.model_dump()}
    await record_licence_change(session, officer_id, licence, "vessel_updated", details)


async def remove_vessel(session: AsyncSession, officer_id: UUID, vessel_id: UUID) -> None:
    """Keep the row for the vessel's trips, and release its mark and tracker for reuse."""
    licence, vessel = await lock_vessel(session, vessel_id)
    details = VesselBody.model_validate(vessel).model_dump()
    if vessel.is_primary:
        await demote_primary_vessel(session, licence.id)
    vessel.removed_at = get_now()
    vessel.tracker_id = None
    await record_licence_change(session, officer_id, licence, "vessel_removed", details)
