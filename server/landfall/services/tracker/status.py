"""One vessel's tracker status and its recent history."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import Role
from landfall.domain.time import get_now
from landfall.domain.tracker import FeedStatus, TrackerState, get_tracker_state, group_ping_times
from landfall.errors import NotFoundError
from landfall.models.licences import Vessel
from landfall.models.submissions import Submission
from landfall.models.tracker import LatestPing, ManualPositionReport, TrackerPing
from landfall.schemas.tracker import ManualReportReply, PingPeriod, TrackerReply, TrackerStatus
from landfall.services.eligibility import get_current_licence_id
from landfall.services.sessions import Principal
from landfall.services.submissions.intake import build_receipt
from landfall.services.tracker.feed import get_feed_status

HISTORY_PERIOD = timedelta(hours=12)
MAX_REPORT_COUNT = 50


async def get_tracker(session: AsyncSession, principal: Principal, vessel_id: UUID) -> TrackerReply:
    now = get_now()
    vessel = await session.get(Vessel, vessel_id)
    if vessel is None or not await can_view_vessel(session, principal, vessel):
        raise NotFoundError("vessel_not_found", "That boat is not on your licence.")
    latest_ping = await session.get(LatestPing, vessel_id)
    status = build_tracker_status(vessel, latest_ping, await get_feed_status(session, now), now)
    return TrackerReply(
        **dict(status),
        vessel_id=vessel_id,
        checked_at=now,
        ping_periods=await list_ping_periods(session, vessel_id, now),
        manual_reports=await list_manual_reports(session, vessel_id),
    )


async def can_view_vessel(session: AsyncSession, principal: Principal, vessel: Vessel) -> bool:
    if principal.role is Role.OFFICER:
        return True
    return vessel.licence_id == await get_current_licence_id(session, principal.user_id)


def build_tracker_status(
    vessel: Vessel, latest_ping: LatestPing | None, feed: FeedStatus, now: datetime
) -> TrackerStatus:
    last_ping_at = latest_ping.at if latest_ping else None
    state = get_tracker_state(last_ping_at, now)
    is_silent = vessel.tracker_id is not None and state is not TrackerState.REPORTING
    return TrackerStatus(
        tracker_id=vessel.tracker_id,
        state=state,
        last_ping_at=last_ping_at,
        lat=latest_ping.lat if latest_ping else None,
        lon=latest_ping.lon if latest_ping else None,
        is_feed_outage=is_silent and feed.explains_silence(last_ping_at),
    )


async def list_ping_periods(
    session: AsyncSession, vessel_id: UUID, now: datetime
) -> list[PingPeriod]:
    ping_times = await session.scalars(
        select(TrackerPing.at)
        .where(TrackerPing.vessel_id == vessel_id, TrackerPing.at >= now - HISTORY_PERIOD)
        .order_by(TrackerPing.at)
    )
    return [
        PingPeriod(first_at=first_at, last_at=last_at)
        for first_at, last_at in group_ping_times(ping_times)
    ]


async def list_manual_reports(session: AsyncSession, vessel_id: UUID) -> list[ManualReportReply]:
    rows = await session.execute(
        select(ManualPositionReport.at, Submission)
        .join(Submission)
        .where(ManualPositionReport.vessel_id == vessel_id)
        .order_by(ManualPositionReport.at.desc())
        .limit(MAX_REPORT_COUNT)
    )
    return [
        ManualReportReply(
            **dict(build_receipt(submission)),
            at=at,
            lat=submission.content["lat"],
            lon=submission.content["lon"],
            note=submission.content["note"],
        )
        for at, submission in rows
    ]
