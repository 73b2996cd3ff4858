"""The amending notice, which changes an operation's landing place and expected time."""

from functools import partial

from landfall.domain.enums import EntityType, Flag, OperationStatus
from landfall.domain.notice_flags import has_lead_time
from landfall.domain.operation_history import derive_state_at, parse_notice
from landfall.schemas.submission_bodies import AmendingNoticeBody
from landfall.services.submissions.notice_history import (
    check_operation_status,
    get_notice_history,
    update_operation,
)
from landfall.services.submissions.types import Acceptance, SubmissionContext, SubmissionType


async def check_amending_notice(context: SubmissionContext, body: AmendingNoticeBody) -> Acceptance:
    history = await get_notice_history(context, body.operation_id)
    notice = parse_notice(
        body.id, EntityType.AMENDING_NOTICE, context.submitted_at, body.dump_content()
    )
    check_operation_status(history, notice, [OperationStatus.ACTIVE])

    flags = []
    if history.state.status is not OperationStatus.ACTIVE:
        flags.append(Flag.RECEIVED_LATE)
    if not has_lead_time(body.new_expected_at, context.submitted_at):
        flags.append(Flag.INSUFFICIENT_LEAD_TIME)
    old_place = derive_state_at(history.notices, context.submitted_at).landing_place
    return Acceptance(
        apply_effect=partial(update_operation, context, history, notice),
        flags=flags,
        operation_id=history.operation_id,
        vessel_id=history.vessel_id,
        fishery=history.fishery,
        derived_content={"oldPlace": old_place},
    )


AMENDING_NOTICE = SubmissionType(EntityType.AMENDING_NOTICE, check_amending_notice)
