"""The manual position report, which stands in for the pings of a failed tracker."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, or_, select

from landfall.domain.enums import EntityType, Flag, Topic
from landfall.domain.time import MAX_CLOCK_SKEW
from landfall.domain.tracker import DELAYED_AFTER
from landfall.errors import RuleError
from landfall.models.operations import Operation
from landfall.models.tracker import ManualPositionReport, TrackerPing
from landfall.schemas.submission_bodies import ManualPositionReportBody
from landfall.services.changes import publish_change
from landfall.services.submissions.lookups import get_own_vessel
from landfall.services.submissions.types import Acceptance, SubmissionContext, SubmissionType


async def check_manual_position_report(
    context: SubmissionContext, body: ManualPositionReportBody
) -> Acceptance:
    vessel = await get_own_vessel(context, body.vessel_id)
    if not vessel.is_primary_since(context.submitted_at):
        message = "Positions can be reported by hand only for your primary boat."
        raise RuleError("not_primary_vessel", message, "vesselId")
    # Both times come from the phone's clock, so a fast clock alone refuses nothing.
    if body.at > body.submitted_at + MAX_CLOCK_SKEW:
        raise RuleError("time_in_future", "The time of the position cannot be in the future.", "at")
    at = min(body.at, context.submitted_at)
    operation = await find_operation_at(context, vessel.id, at)

    async def index_report() -> None:
        context.session.add(ManualPositionReport(submission_id=body.id, vessel_id=vessel.id, at=at))
        await publish_change(context.session, [Topic.TRACKER], context.licence_id)

    return Acceptance(
        apply_effect=index_report,
        flags=[Flag.TRACKER_REPORTING] if await was_reporting(context, vessel.id, at) else [],
        operation_id=operation.id if operation else None,
        vessel_id=vessel.id,
        fishery=operation.fishery if operation else None,
    )


async def find_operation_at(
    context: SubmissionContext, vessel_id: UUID, at: datetime
) -> Operation | None:
    return await context.session.scalar(
        select(Operation)
        .where(
            Operation.licence_id == context.licence_id,
            Operation.vessel_id == vessel_id,
            Operation.depart_at <= at,
            or_(Operation.landed_at.is_(None), Operation.landed_at >= at),
        )
        .order_by(Operation.created_at.desc())
        .limit(1)
    )


async def was_reporting(context: SubmissionContext, vessel_id: UUID, at: datetime) -> bool:
    has_recent_ping = exists().where(
        TrackerPing.vessel_id == vessel_id, TrackerPing.at.between(at - DELAYED_AFTER, at)
    )
    return bool(await context.session.scalar(select(has_recent_ping)))


MANUAL_POSITION_REPORT = SubmissionType(
    EntityType.MANUAL_POSITION_REPORT, check_manual_position_report
)
