"""Reading one licence with everything that an officer can change on it."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType
from landfall.domain.time import get_now
from landfall.models.audit import AuditEntry
from landfall.models.licences import Association, Licence
from landfall.models.quota import QuotaUnit
from landfall.schemas.admin import LicenceDetail, SetupReply, SuspensionReply
from landfall.schemas.authorities import LicenceReply
from landfall.services.admin.licence_changes import build_unknown_licence_error
from landfall.services.admin.licences import find_open_suspension
from landfall.services.authorities import list_licences, list_vessels
from landfall.services.quota import list_quota_units

IS_OPEN = Association.ends_at.is_(None)


async def list_associated_licences(
    session: AsyncSession, licence_id: UUID, now: datetime
) -> list[LicenceReply]:
    primary_ids = select(Association.primary_licence_id).where(
        IS_OPEN, Association.fisher_licence_id == licence_id
    )
    fisher_ids = select(Association.fisher_licence_id).where(
        IS_OPEN, Association.primary_licence_id == licence_id
    )
    condition = or_(Licence.id.in_(primary_ids), Licence.id.in_(fisher_ids))
    return await list_licences(session, condition, now)


async def get_setup(
    session: AsyncSession,
    licence: LicenceReply,
    associated_licences: list[LicenceReply],
    now: datetime,
) -> SetupReply:
    is_unassociated_counterpart = (
        (Licence.holder_user_id == licence.holder_user_id)
        & (Licence.type != licence.type)
        & ~exists().where(IS_OPEN, Association.fisher_licence_id == Licence.id)
    )
    counterparts = associated_licences or await list_licences(
        session, is_unassociated_counterpart, now
    )
    licences_by_type = {member.type: member for member in [licence, *counterparts[:1]]}
    primary_licence = licences_by_type.get(LicenceType.PRIMARY)
    has_quota = primary_licence is not None and await session.scalar(
        select(exists().where(QuotaUnit.licence_id == primary_licence.id))
    )
    return SetupReply(
        fisher_licence=licences_by_type.get(LicenceType.FISHER),
        primary_licence=primary_licence,
        is_associated=bool(associated_licences),
        has_quota=bool(has_quota),
    )


async def get_suspension(session: AsyncSession, licence_id: UUID) -> SuspensionReply | None:
    suspension = await find_open_suspension(session, licence_id)
    if suspension is None:
        return None
    reason = await session.scalar(
        select(AuditEntry.reason)
        .where(AuditEntry.licence_id == licence_id, AuditEntry.action == "licence_suspended")
        .order_by(AuditEntry.id.desc())
        .limit(1)
    )
    return SuspensionReply(starts_at=suspension.starts_at, reason=reason)


async def get_licence_detail(session: AsyncSession, licence_id: UUID) -> LicenceDetail:
    now = get_now()
    licences = await list_licences(session, Licence.id == licence_id, now)
    if not licences:
        raise build_unknown_licence_error()
    licence = licences[0]
    associated_licences = await list_associated_licences(session, licence_id, now)
    return LicenceDetail(
        **dict(licence),
        suspension=await get_suspension(session, licence_id),
        associated_licences=associated_licences,
        vessels=await list_vessels(session, licence_id),
        quota_units=await list_quota_units(session, QuotaUnit.licence_id == licence_id),
        setup=await get_setup(session, licence, associated_licences, now),
    )
