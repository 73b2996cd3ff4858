"""Linking a fisher licence to the primary licence that it works under."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType
from landfall.domain.time import get_now
from landfall.errors import ConflictError
from landfall.models.licences import Association, Licence
from landfall.services.admin.licence_changes import (
    audit_licence_change,
    lock_licence,
    publish_licence_change,
    record_licence_change,
)


async def find_open_association(
    session: AsyncSession, fisher_licence_id: UUID
) -> Association | None:
    associations = await session.scalars(
        select(Association).where(
            Association.fisher_licence_id == fisher_licence_id, Association.ends_at.is_(None)
        )
    )
    return associations.first()


def start_association(
    session: AsyncSession,
    officer_id: UUID,
    fisher_licence: Licence,
    primary_licence: Licence,
    starts_at: datetime,
) -> None:
    session.add(
        Association(
            fisher_licence_id=fisher_licence.id,
            primary_licence_id=primary_licence.id,
            starts_at=starts_at,
        )
    )
    details = {"primaryLicenceNumber": primary_licence.number}
    audit_licence_change(session, officer_id, fisher_licence, "association_started", details)


async def close_association(
    session: AsyncSession,
    officer_id: UUID,
    fisher_licence: Licence,
    association: Association,
    ends_at: datetime,
) -> None:
    association.ends_at = ends_at
    primary_licence = await session.get_one(Licence, association.primary_licence_id)
    details = {"primaryLicenceNumber": primary_licence.number}
    await record_licence_change(session, officer_id, fisher_licence, "association_ended", details)


async def associate_licences(
    session: AsyncSession, officer_id: UUID, fisher_licence_id: UUID, primary_licence_id: UUID
) -> None:
    """Start the association now, and end the fisher licence's current one at the same instant."""
    fisher_licence = await lock_licence(session, fisher_licence_id, LicenceType.FISHER)
    primary_licence = await lock_licence(session, primary_licence_id, LicenceType.PRIMARY)
    current = await find_open_association(session, fisher_licence_id)
    if current and current.primary_licence_id == primary_licence_id:
        message = f"{fisher_licence.number} already works under {primary_licence.number}."
        raise ConflictError("already_associated", message, "primaryLicenceId")
    now = get_now()
    if current:
        await close_association(session, officer_id, fisher_licence, current, now)
    start_association(session, officer_id, fisher_licence, primary_licence, now)
    await publish_licence_change(session, fisher_licence)


async def end_association(session: AsyncSession, officer_id: UUID, fisher_licence_id: UUID) -> None:
    fisher_licence = await lock_licence(session, fisher_licence_id, LicenceType.FISHER)
    current = await find_open_association(session, fisher_licence_id)
    if current is None:
        message = f"{fisher_licence.number} does not work under a primary licence."
        raise ConflictError("not_associated", message)
    await close_association(session, officer_id, fisher_licence, current, get_now())
