"""One day of an operation's catch and effort log."""

from uuid import UUID

from landfall.domain.effort_dates import is_within_operation_dates
from landfall.domain.enums import EntityType, Flag, OperationStatus
from landfall.domain.operation_history import derive_state_at
from landfall.domain.versions import list_current_versions
from landfall.errors import RuleError
from landfall.schemas.submission_bodies import EffortDayBody
from landfall.services.submissions.lookups import get_own_operation, list_operation_submissions
from landfall.services.submissions.notice_history import check_not_closed, get_notice_history
from landfall.services.submissions.species import check_species_codes
from landfall.services.submissions.types import Acceptance, SubmissionContext, SubmissionType


async def check_effort_day(context: SubmissionContext, body: EffortDayBody) -> Acceptance:
    operation = await get_own_operation(context, body.operation_id)
    history = await get_notice_history(context, operation.id)
    # Another phone may have landed or closed the operation while this day was queued.
    state = derive_state_at(history.notices, context.submitted_at)
    check_not_closed(state.status)
    if not is_within_operation_dates(
        body.date, operation.depart_at, state.landed_at, context.submitted_at
    ):
        raise RuleError("day_outside_operation", "Day outside operation dates", "date")

    if body.no_fishing_reason is None:
        check_effort_fields(body)
        await check_species_codes(context.session, [line.species for line in body.catch], "catch")
    elif body.catch or body.effort_value is not None:
        message = "A day with no fishing cannot have catch or effort."
        raise RuleError("catch_on_no_fishing_day", message, "noFishingReason")

    return Acceptance(
        flags=[Flag.RECEIVED_LATE] if operation.status is OperationStatus.CLOSED else [],
        operation_id=operation.id,
        vessel_id=operation.vessel_id,
        fishery=operation.fishery,
        supersedes_id=await find_current_version_id(context, body),
    )


def check_effort_fields(body: EffortDayBody) -> None:
    required_fields = [
        ("lat", body.lat, "the position"),
        ("lon", body.lon, "the position"),
        ("gear", body.gear, "the gear"),
        ("effortValue", body.effort_value, "the effort"),
        ("effortUnit", body.effort_unit, "the effort unit"),
    ]
    for field, value, label in required_fields:
        if value is None:
            message = f"Enter {label}, or give a reason for not fishing."
            raise RuleError("effort_incomplete", message, field)


async def find_current_version_id(context: SubmissionContext, body: EffortDayBody) -> UUID | None:
    days = await list_operation_submissions(context, body.operation_id, EntityType.EFFORT_DAY)
    ids_by_date = {day.content["date"]: day.id for day in list_current_versions(days)}
    return ids_by_date.get(body.date.isoformat())


EFFORT_DAY = SubmissionType(EntityType.EFFORT_DAY, check_effort_day)
