"""Reading a fisher's licences and vessels."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.eligibility import get_licence_status
from landfall.domain.time import get_now
from landfall.models.accounts import User
from landfall.models.licences import Association, Licence, Vessel
from landfall.schemas.authorities import (
    AssociationReply,
    AuthoritiesReply,
    LicenceReply,
    VesselReply,
)
from landfall.services.eligibility import get_eligibility, is_in_force, is_suspended


async def list_licences(
    session: AsyncSession, condition: ColumnElement[bool], now: datetime
) -> list[LicenceReply]:
    rows = await session.execute(
        select(Licence, User.display_name, is_suspended(Licence.id, now), Vessel.id)
        .join(User, User.id == Licence.holder_user_id)
        .outerjoin(Vessel, and_(Vessel.licence_id == Licence.id, Vessel.is_primary))
        .where(condition)
        .order_by(Licence.type, Licence.number)
    )
    return [
        LicenceReply(
            id=licence.id,
            number=licence.number,
            type=licence.type,
            holder_user_id=licence.holder_user_id,
            holder_name=holder_name,
            status=get_licence_status(licence.expiry, has_suspension, now),
            expiry=licence.expiry,
            symbols=licence.symbols,
            primary_vessel_id=primary_vessel_id,
        )
        for licence, holder_name, has_suspension, primary_vessel_id in rows
    ]


async def list_vessels(session: AsyncSession, licence_id: UUID | None) -> list[VesselReply]:
    vessels = await session.scalars(
        select(Vessel)
        .where(Vessel.licence_id == licence_id, Vessel.removed_at.is_(None))
        .order_by(Vessel.is_primary.desc(), Vessel.name)
    )
    return [VesselReply.model_validate(vessel) for vessel in vessels]


async def get_authorities(session: AsyncSession, user_id: UUID) -> AuthoritiesReply:
    now = get_now()
    eligibility = await get_eligibility(session, user_id, now)
    licence_ids = [eligibility.fisher_licence_id, eligibility.primary_licence_id]
    association = await session.scalar(
        select(Association).where(
            Association.fisher_licence_id == eligibility.fisher_licence_id,
            is_in_force(Association, now),
        )
    )
    return AuthoritiesReply(
        eligible=eligibility.cause is None,
        ineligibility_cause=eligibility.cause,
        licences=await list_licences(session, Licence.id.in_(licence_ids), now),
        association=AssociationReply.model_validate(association) if association else None,
        vessels=await list_vessels(session, eligibility.primary_licence_id),
    )
