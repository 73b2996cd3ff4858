"""Reading a fisher's eligibility at an instant."""

from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    DateTime,
    Row,
    Select,
    and_,
    bindparam,
    exists,
    literal_column,
    or_,
    select,
)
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
# A literal, so that a prepared statement's generic plan can use the partial index on the holder.
IS_FISHER_LICENCE = FisherLicence.type == literal_column(f"'{LicenceType.FISHER}'")


def build_licence_pair_select(instant_name: str) -> Select[*tuple[Any, ...]]:
    """Select the two licences of the `user_id` parameter at the parameter `instant_name`."""
    instant = bindparam(instant_name, type_=DateTime(timezone=True))
    return (
        select(
            instant.label("instant"),
            FisherLicence.id.label("fisher_id"),
            FisherLicence.expiry.label("fisher_expiry"),
            is_suspended(FisherLicence.id, instant).label("is_fisher_suspended"),
            PrimaryLicence.id.label("primary_id"),
            PrimaryLicence.expiry.label("primary_expiry"),
            is_suspended(PrimaryLicence.id, instant).label("is_primary_suspended"),
        )
        .select_from(FisherLicence)
        .outerjoin(
            Association,
            and_(
                Association.fisher_licence_id == FisherLicence.id, is_in_force(Association, instant)
            ),
        )
        .outerjoin(PrimaryLicence, PrimaryLicence.id == Association.primary_licence_id)
        .where(FisherLicence.holder_user_id == bindparam("user_id"), IS_FISHER_LICENCE)
    )


SELECT_LICENCE_PAIR = build_licence_pair_select("first")
SELECT_TWO_LICENCE_PAIRS = SELECT_LICENCE_PAIR.union_all(build_licence_pair_select("second"))
# The primary licence that the `user_id` parameter works under at `now`, whatever its status.
SELECT_CURRENT_LICENCE_ID = (
    select(Association.primary_licence_id)
    .join(FisherLicence, FisherLicence.id == Association.fisher_licence_id)
    .where(
        FisherLicence.holder_user_id == bindparam("user_id"),
        IS_FISHER_LICENCE,
        is_in_force(Association, bindparam("now")),
    )
    .limit(1)
)


def build_eligibility(row: Row[*tuple[Any, ...]] | None) -> Eligibility:
    if row is None:
        return Eligibility(get_ineligibility_cause(fisher_status=None, primary_status=None))

    fisher_status = get_licence_status(row.fisher_expiry, row.is_fisher_suspended, row.instant)
    primary_status = (
        get_licence_status(row.primary_expiry, row.is_primary_suspended, row.instant)
        if row.primary_id
        else None
    )
    cause = get_ineligibility_cause(fisher_status, primary_status)
    return Eligibility(cause, fisher_licence_id=row.fisher_id, primary_licence_id=row.primary_id)


async def get_eligibility(session: AsyncSession, user_id: UUID, instant: datetime) -> Eligibility:
    result = await session.execute(SELECT_LICENCE_PAIR, {"user_id": user_id, "first": instant})
    return build_eligibility(result.first())


async def get_eligibility_at_both(
    session: AsyncSession, user_id: UUID, first: datetime, second: datetime
) -> tuple[Eligibility, Eligibility]:
    parameters = {"user_id": user_id, "first": first, "second": second}
    rows = {row.instant: row for row in await session.execute(SELECT_TWO_LICENCE_PAIRS, parameters)}
    return build_eligibility(rows.get(first)), build_eligibility(rows.get(second))


async def get_current_licence_id(session: AsyncSession, user_id: UUID) -> UUID | None:
    return await session.scalar(SELECT_CURRENT_LICENCE_ID, {"user_id": user_id, "now": get_now()})
