"""Reading an operation's notices, and storing the state that a new one leads to."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, or_, select, update

from landfall.domain.enums import EntityType, OperationStatus
from landfall.domain.operation_history import (
    Notice,
    OperationState,
    derive_operation_state,
    derive_state_at,
    parse_notice,
)
from landfall.errors import ConflictError
from landfall.models.operations import Operation
from landfall.models.submissions import Submission
from landfall.services.submissions.lookups import build_operation_not_found_error
from landfall.services.submissions.types import SubmissionContext

NOTICE_TYPES = [
    EntityType.PRE_TRIP_NOTICE,
    EntityType.QUOTA_NOTICE,
    EntityType.AMENDING_NOTICE,
    EntityType.DISPOSAL_RECORD,
]
SELECT_NOTICES = (
    select(
        Submission.id,
        Submission.entity_type,
        Submission.vessel_id,
        Submission.fishery,
        Submission.submitted_at,
        Submission.received_at,
        Submission.content,
        Submission.licence_id,
    )
    .where(
        Submission.operation_id == bindparam("operation_id"),
        or_(*[Submission.entity_type == entity_type for entity_type in NOTICE_TYPES]),
    )
    .order_by(Submission.sequence_number)
)
UPDATE_OPERATION = update(Operation).where(Operation.id == bindparam("operation_id"))


@dataclass(frozen=True)
class NoticeHistory:
    operation_id: UUID
    vessel_id: UUID
    fishery: str
    # The earlier of the departure and the pre-trip notice's submission.
    started_at: datetime
    # In receipt order, from the pre-trip notice on.
    notices: list[Notice]
    state: OperationState


async def get_notice_history(context: SubmissionContext, operation_id: UUID) -> NoticeHistory:
    result = await context.session.execute(SELECT_NOTICES, {"operation_id": operation_id})
    rows = result.all()
    if not rows or rows[0].licence_id != context.licence_id:
        raise build_operation_not_found_error()
    return build_notice_history(rows)


def build_notice_history(rows: Sequence[Any]) -> NoticeHistory:
    """`rows` are those of `SELECT_NOTICES`, or objects with the same attributes."""
    notices = [
        parse_notice(row.id, row.entity_type, min(row.submitted_at, row.received_at), row.content)
        for row in rows
    ]
    depart_at = datetime.fromisoformat(rows[0].content["departAt"])
    return NoticeHistory(
        operation_id=rows[0].id,
        vessel_id=rows[0].vessel_id,
        fishery=rows[0].fishery,
        started_at=min(depart_at, notices[0].submitted_at),
        notices=notices,
        state=derive_operation_state(notices),
    )


def check_not_closed(status: OperationStatus) -> None:
    if status is OperationStatus.CLOSED:
        raise ConflictError("operation_closed", "This trip is closed and cannot be changed.")


def check_operation_status(
    history: NoticeHistory, notice: Notice, allowed_statuses: Collection[OperationStatus]
) -> None:
    """Refuse `notice` unless the status allows it now, or allowed it when it was submitted."""
    if history.state.status in allowed_statuses:
        return
    if derive_state_at(history.notices, notice.submitted_at).status in allowed_statuses:
        return
    check_not_closed(history.state.status)
    raise ConflictError("operation_not_active", "This trip has already landed.")


async def update_operation(
    context: SubmissionContext, history: NoticeHistory, notice: Notice
) -> None:
    state = derive_operation_state([*history.notices, notice])
    if state != history.state:
        connection = await context.session.connection()
        await connection.execute(
            UPDATE_OPERATION, {"operation_id": history.operation_id, **vars(state)}
        )
