"""Quota balances. The reported weight is always summed from the notices' debits."""

from decimal import Decimal
from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, case, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import NoticeKind
from landfall.domain.receipt_number import format_receipt_number
from landfall.domain.time import get_now
from landfall.errors import NotFoundError
from landfall.models.accounts import User
from landfall.models.licences import Vessel
from landfall.models.quota import QuotaDebit, QuotaUnit
from landfall.models.reference import QuotaCategory
from landfall.models.submissions import Submission
from landfall.schemas.base import Page
from landfall.schemas.quota import QuotaNoticeEntry, QuotaReply, QuotaUnitReply
from landfall.services.eligibility import SELECT_CURRENT_LICENCE_ID, get_current_licence_id

RECENT_NOTICE_COUNT = 20

IS_DEBIT_OF_UNIT = and_(
    QuotaDebit.licence_id == QuotaUnit.licence_id,
    QuotaDebit.category == QuotaUnit.category,
    QuotaDebit.counted_on.between(QuotaUnit.starts_on, QuotaUnit.ends_on),
)


def build_reported_kg(*conditions: ColumnElement[bool]) -> ColumnElement[Decimal]:
    """Return the reported weight of the enclosing statement's `QuotaUnit`."""
    return (
        select(func.coalesce(func.sum(QuotaDebit.weight_kg), 0))
        .where(IS_DEBIT_OF_UNIT, ~QuotaDebit.is_superseded, *conditions)
        .correlate(QuotaUnit)
        .scalar_subquery()
    )


# Each row validates as a `QuotaUnitReply`. Add conditions on `QuotaUnit`, and an order.
SELECT_BALANCES = select(
    *QuotaUnit.__table__.columns,
    func.coalesce(QuotaCategory.name, QuotaUnit.category).label("species"),
    build_reported_kg().label("reported_kg"),
).outerjoin_from(QuotaUnit, QuotaCategory, QuotaCategory.code == QuotaUnit.category)

recent_notices = (
    select(Submission.id, Submission.received_at)
    .where(
        Submission.user_id == bindparam("user_id"),
        (Submission.notice_kind == NoticeKind.WEIGHT)
        | (Submission.notice_kind == NoticeKind.RETAINED),
    )
    .order_by(Submission.received_at.desc(), Submission.sequence_number.desc())
    .limit(RECENT_NOTICE_COUNT)
    .subquery()
)
notice_summary = select(
    func.json_agg(
        aggregate_order_by(recent_notices.c.id, recent_notices.c.received_at.desc())
    ).label("recent_notice_ids"),
    func.max(recent_notices.c.received_at).label("last_notice_received_at"),
).subquery()
licence_balances = SELECT_BALANCES.where(
    QuotaUnit.licence_id == SELECT_CURRENT_LICENCE_ID.scalar_subquery()
).subquery()
# One statement reads one snapshot. A licence with no units gives one row with a null `id`.
SELECT_OWN_QUOTA = (
    select(notice_summary, licence_balances)
    .outerjoin_from(notice_summary, licence_balances, true())
    .order_by(licence_balances.c.ends_on.desc(), licence_balances.c.species)
)


async def list_quota_units(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> list[QuotaUnitReply]:
    """Return the matching units, latest season first."""
    rows = await session.execute(
        SELECT_BALANCES.where(*conditions).order_by(QuotaUnit.ends_on.desc(), "species")
    )
    return [QuotaUnitReply.model_validate(row._asdict()) for row in rows]


async def get_own_quota(session: AsyncSession, user_id: UUID) -> QuotaReply:
    result = await session.execute(SELECT_OWN_QUOTA, {"user_id": user_id, "now": get_now()})
    rows = result.all()
    return QuotaReply(
        items=[QuotaUnitReply.model_validate(row._asdict()) for row in rows if row.id],
        recent_notice_ids=rows[0].recent_notice_ids or [],
        last_notice_received_at=rows[0].last_notice_received_at,
    )


async def get_unit_history(
    session: AsyncSession, unit_id: UUID, *conditions: ColumnElement[bool]
) -> Page[QuotaNoticeEntry]:
    """Return every notice of the unit's season, newest first, with the balance after each."""
    is_unit = QuotaUnit.id == unit_id
    if await session.scalar(select(QuotaUnit.id).where(is_unit, *conditions)) is None:
        raise NotFoundError("quota_unit_not_found", "That quota is not on your licence.")

    order = (QuotaDebit.counted_on, Submission.sequence_number)
    counted_kg = case((QuotaDebit.is_superseded, 0), else_=QuotaDebit.weight_kg)
    rows = await session.execute(
        select(
            QuotaDebit.submission_id,
            QuotaDebit.counted_on,
            QuotaDebit.weight_kg,
            QuotaDebit.is_superseded,
            Submission.sequence_number,
            Submission.notice_kind.label("kind"),
            Submission.submitted_at,
            User.display_name.label("fisher_name"),
            Vessel.name.label("vessel_name"),
            (QuotaUnit.allocation_kg - func.sum(counted_kg).over(order_by=order)).label(
                "balance_kg"
            ),
        )
        .join_from(QuotaUnit, QuotaDebit, IS_DEBIT_OF_UNIT)
        .join(Submission, Submission.id == QuotaDebit.submission_id)
        .join(User, User.id == Submission.user_id)
        .join(Vessel, Vessel.id == Submission.vessel_id)
        .where(is_unit)
        .order_by(*[column.desc() for column in order])
    )
    return Page(
        items=[
            QuotaNoticeEntry.model_validate(
                row._asdict() | {"receipt_no": format_receipt_number(row.sequence_number)}
            )
            for row in rows
        ]
    )


async def get_own_unit_history(
    session: AsyncSession, user_id: UUID, unit_id: UUID
) -> Page[QuotaNoticeEntry]:
    licence_id = await get_current_licence_id(session, user_id)
    return await get_unit_history(session, unit_id, QuotaUnit.licence_id == licence_id)
