"""The boats that officers can expect at the wharf."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import EntityType, NoticeKind, OperationStatus
from landfall.domain.operation_history import FORECAST_KINDS, parse_lines, sum_weights
from landfall.domain.versions import list_current_versions
from landfall.models.accounts import User
from landfall.models.licences import Licence, Vessel
from landfall.models.operations import Operation
from landfall.models.submissions import Submission
from landfall.schemas.arrivals import (
    AmendmentSummary,
    ArrivalReply,
    ArrivalsPage,
    ArrivalsQuery,
    LandingPlaceCount,
    OnBoard,
    OnBoardLine,
)
from landfall.schemas.submissions import VesselSummary

PAGE_SIZE = 30

# Literal values, so that a prepared statement can still use the partial indexes.
IS_ARRIVING = (
    Operation.status == literal(OperationStatus.ACTIVE.value, literal_execute=True)
) & Operation.expected_land_at.is_not(None)
HAS_EMERGENCY = exists().where(
    Submission.operation_id == Operation.id,
    Submission.notice_kind == literal(NoticeKind.EMERGENCY.value, literal_execute=True),
)


async def list_arrivals(session: AsyncSession, query: ArrivalsQuery) -> ArrivalsPage:
    """Return active operations with a landing time: emergencies first, then by that time."""
    page = select(Operation.id).where(IS_ARRIVING)
    if query.landing_place is not None:
        page = page.where(Operation.landing_place == query.landing_place)
    page = page.order_by(HAS_EMERGENCY.desc(), Operation.expected_land_at, Operation.id)
    ids = list(await session.scalars(page.offset(query.cursor).limit(PAGE_SIZE + 1)))
    return ArrivalsPage(
        items=await load_arrivals(session, ids[:PAGE_SIZE]),
        next_cursor=str(query.cursor + PAGE_SIZE) if len(ids) > PAGE_SIZE else None,
        landing_places=await count_arrivals_by_place(session),
    )


async def count_arrivals_by_place(session: AsyncSession) -> list[LandingPlaceCount]:
    rows = await session.execute(
        select(Operation.landing_place, func.count())
        .where(IS_ARRIVING)
        .group_by(Operation.landing_place)
        .order_by(Operation.landing_place)
    )
    return [LandingPlaceCount(name=name, arrival_count=count) for name, count in rows]


async def load_arrivals(session: AsyncSession, operation_ids: list[UUID]) -> list[ArrivalReply]:
    submissions: dict[UUID | None, list[Submission]] = defaultdict(list)
    for submission in await session.scalars(
        select(Submission)
        .where(Submission.operation_id.in_(operation_ids))
        .order_by(
            func.least(Submission.submitted_at, Submission.received_at), Submission.sequence_number
        )
    ):
        submissions[submission.operation_id].append(submission)
    rows = await session.execute(
        select(Operation, Vessel, Licence.number, User.display_name)
        .join(Vessel, Vessel.id == Operation.vessel_id)
        .join(Licence, Licence.id == Operation.licence_id)
        .join(User, User.id == Operation.user_id)
        .where(Operation.id.in_(operation_ids))
    )
    arrivals = {row.Operation.id: build_arrival(row, submissions[row.Operation.id]) for row in rows}
    return [arrivals[operation_id] for operation_id in operation_ids]


def build_arrival(row: Row[Any, Any, str, str], submissions: list[Submission]) -> ArrivalReply:
    """`submissions` are those of the row's operation, in the order of submission."""
    operation, vessel, licence_number, fisher_name = row
    notices = [item for item in submissions if item.notice_kind in FORECAST_KINDS]
    emergencies = [item for item in notices if item.notice_kind is NoticeKind.EMERGENCY]
    amendments = [item for item in submissions if item.entity_type is EntityType.AMENDING_NOTICE]
    declarations = [item for item in submissions if item in notices or item in amendments]
    return ArrivalReply(
        operation_id=operation.id,
        vessel=VesselSummary.model_validate(vessel),
        licence_number=licence_number,
        fisher_name=fisher_name,
        fishery=operation.fishery,
        landing_place=operation.landing_place,
        expected_land_at=operation.expected_land_at,
        emergency_reason=emergencies[-1].content["reason"] if emergencies else None,
        on_board=(
            OnBoard(source="notice", lines=summarise_lines(notices[-1].content["lines"]))
            if notices
            else OnBoard(source="log", lines=summarise_lines(list_logged_lines(submissions)))
        ),
        amendment=summarise_amendment(amendments[-1]) if amendments else None,
        latest_notice_id=declarations[-1].id if declarations else operation.id,
    )


def summarise_amendment(notice: Submission) -> AmendmentSummary:
    return AmendmentSummary.model_validate(
        notice.content | notice.derived_content | {"submittedAt": notice.submitted_at}
    )


def list_logged_lines(submissions: list[Submission]) -> list[dict[str, Any]]:
    return [
        line
        for submission in list_current_versions(submissions)
        if submission.entity_type is EntityType.EFFORT_DAY
        for line in submission.content["catch"]
    ]


def summarise_lines(lines: list[dict[str, Any]]) -> list[OnBoardLine]:
    totals = sum_weights(parse_lines(lines))
    return [
        OnBoardLine(species=species, weight_kg=weight_kg)
        for species, weight_kg in sorted(totals.items(), key=lambda total: -total[1])
    ]
