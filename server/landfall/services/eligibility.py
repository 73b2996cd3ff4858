"""Reading a fisher's eligibility at an instant."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, and_, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute, aliased

from landfall.domain.eligibility import get_ineligibility_cause, get_licence_status
from landfall.domain.enums import IneligibilityCause, LicenceType
from landfall.domain.time import get_now
from landfall.models.licences import Association, Licence, Suspension

InstantParameter = datetime | BindParameter[datetime]


@dataclass(frozen=True)
class Eligibility:
    """`cause` is None for an eligible fisher."""

    cause: IneligibilityCause | None
    fisher_licence_id: UUID | None = None
    primary_licence_id: UUID | None = None


def is_in_force(
    period: type[Association | Suspension], instant: InstantParameter
) -> ColumnElement[bool]:
    return and_(
        period.starts_at <= instant, or_(period.ends_at.is_(None), period.ends_at > instant)
    )


def is_suspended(
    licence_id: InstrumentedAttribute[UUID], instant: InstantParameter
) -> ColumnElement[bool]:
    return exists().where(Suspension.licence_id == licence_id, is_in_force(Suspension, instant))


FisherLicence = aliased(Licence)
PrimaryLicence = aliased(Licence)
SELECT_LICENCE_PAIR = (
    select(
        FisherLicence.id.label("fisher_id"),
        FisherLicence.expiry.label("fisher_expiry"),
        is_suspended(FisherLicence.id, bindparam("instant")).label("is_fisher_suspended"),
        PrimaryLicence.id.label("primary_id"),
        PrimaryLicence.expiry.label("primary_expiry"),
        is_suspended(PrimaryLicence.id, bindparam("instant")).label("is_primary_suspended"),
    )
    .select_from(FisherLicence)
    .outerjoin(
        Association,
        and_(
            Association.fisher_licence_id == FisherLicence.id,
            is_in_force(Association, bindparam("instant")),
        ),
    )
    .outerjoin(PrimaryLicence, PrimaryLicence.id == Association.primary_licence_id)
    .where(
        FisherLicence.holder_user_id == bindparam("user_id"),
        FisherLicence.type == LicenceType.FISHER,
    )
)


async def get_eligibility(session: AsyncSession, user_id: UUID, instant: datetime) -> Eligibility:
    result = await session.execute(SELECT_LICENCE_PAIR, {"user_id": user_id, "instant": instant})
    row = result.first()
    if row is None:
        return Eligibility(get_ineligibility_cause(fisher_status=None, primary_status=None))

    fisher_status = get_licence_status(row.fisher_expiry, row.is_fisher_suspended, instant)
    primary_status = (
        get_licence_status(row.primary_expiry, row.is_primary_suspended, instant)
        if row.primary_id
        else None
    )
    cause = get_ineligibility_cause(fisher_status, primary_status)
    return Eligibility(cause, fisher_licence_id=row.fisher_id, primary_licence_id=row.primary_id)


async def get_current_licence_id(session: AsyncSession, user_id: UUID) -> UUID | None:
    """Return the primary licence that the fisher now works under, whatever its status."""
    return (await get_eligibility(session, user_id, get_now())).primary_licence_id
