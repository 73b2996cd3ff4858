"""The vessels at sea, which the officers' board and the fault job both read."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import OperationStatus
from landfall.domain.time import get_now
from landfall.domain.tracker import FeedStatus, TrackerState, get_manual_report_due_at
from landfall.models.accounts import User
from landfall.models.licences import Licence, Vessel
from landfall.models.operations import Operation
from landfall.models.reference import Fishery
from landfall.models.tracker import LatestPing, ManualPositionReport, TrackerFault
from landfall.schemas.fields import EARLIEST_INSTANT, LATEST_INSTANT
from landfall.schemas.submissions import VesselSummary
from landfall.schemas.tracker import TrackerBoard, TrackerBoardItem
from landfall.services.tracker.feed import get_feed_status
from landfall.services.tracker.status import build_tracker_status


@dataclass(frozen=True)
class VesselAtSea:
    vessel: Vessel
    operation_id: UUID
    depart_at: datetime
    fishery: str
    fisher_name: str
    fisher_email: str
    licence_number: str
    report_interval_minutes: int
    latest_ping: LatestPing | None
    last_report_at: datetime | None
    fault_opened_at: datetime | None

    @property
    def last_ping_at(self) -> datetime | None:
        return self.latest_ping.at if self.latest_ping else None


async def list_vessels_at_sea(session: AsyncSession, now: datetime) -> list[VesselAtSea]:
    """Return each vessel that has departed on an active operation, with its newest one."""
    last_report_at = select(func.max(ManualPositionReport.at)).where(
        ManualPositionReport.vessel_id == Vessel.id
    )
    is_open_fault = and_(TrackerFault.vessel_id == Vessel.id, TrackerFault.closed_at.is_(None))
    rows = await session.execute(
        select(
            Vessel,
            Operation.id,
            Operation.depart_at,
            Operation.fishery,
            User.display_name,
            User.email,
            Licence.number,
            Fishery.manual_report_interval_minutes,
            LatestPing,
            last_report_at.scalar_subquery(),
            TrackerFault.opened_at,
        )
        .select_from(Operation)
        .join(Vessel, Vessel.id == Operation.vessel_id)
        .join(User, User.id == Operation.user_id)
        .join(Licence, Licence.id == Operation.licence_id)
        .join(Fishery, Fishery.code == Operation.fishery)
        .outerjoin(LatestPing, LatestPing.vessel_id == Vessel.id)
        .outerjoin(TrackerFault, is_open_fault)
        .where(
            Operation.status == OperationStatus.ACTIVE,
            Operation.depart_at <= now,
            Vessel.removed_at.is_(None),
        )
        .ext(distinct_on(Vessel.id))
        .order_by(Vessel.id, Operation.created_at.desc())
    )
    return [VesselAtSea(*row) for row in rows]


async def get_tracker_board(session: AsyncSession) -> TrackerBoard:
    now = get_now()
    feed = await get_feed_status(session, now)
    items = [
        build_board_item(at_sea, feed, now) for at_sea in await list_vessels_at_sea(session, now)
    ]
    return TrackerBoard(
        items=sorted(items, key=get_severity_key),
        checked_at=now,
        feed_state=feed.state,
        outage_started_at=feed.outage_started_at,
    )


def build_board_item(at_sea: VesselAtSea, feed: FeedStatus, now: datetime) -> TrackerBoardItem:
    status = build_tracker_status(at_sea.vessel, at_sea.latest_ping, feed, now)
    has_fault = (
        status.tracker_id is not None
        and status.state is TrackerState.NOT_REPORTING
        and not status.is_feed_outage
    )
    due_at = None
    if has_fault and at_sea.vessel.is_primary:
        due_at = get_manual_report_due_at(
            at_sea.depart_at,
            at_sea.last_ping_at,
            at_sea.last_report_at,
            timedelta(minutes=at_sea.report_interval_minutes),
        )
    return TrackerBoardItem(
        **dict(status),
        vessel=VesselSummary.model_validate(at_sea.vessel),
        operation_id=at_sea.operation_id,
        fishery=at_sea.fishery,
        fisher_name=at_sea.fisher_name,
        licence_number=at_sea.licence_number,
        fault_opened_at=at_sea.fault_opened_at,
        last_manual_report_at=at_sea.last_report_at,
        manual_report_due_at=due_at,
        is_overdue=due_at is not None and due_at < now,
    )


def get_severity_key(item: TrackerBoardItem) -> tuple[bool, datetime, str]:
    """Sort overdue vessels first and silent ones by their silence; reporting ones by name."""
    is_reporting = item.state is TrackerState.REPORTING
    silent_since = LATEST_INSTANT if is_reporting else item.last_ping_at or EARLIEST_INSTANT
    return (not item.is_overdue, silent_since, item.vessel.name)
