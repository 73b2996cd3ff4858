"""Acknowledgements, queries and replies: the events that change a submission's state."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import EventKind, SubmissionState, Topic
from landfall.domain.time import get_now
from landfall.models.submissions import Submission, SubmissionEvent
from landfall.schemas.submissions import SubmissionReply
from landfall.services.changes import publish_change
from landfall.services.submissions.reads import IS_LISTED, get_submission

STATE_AFTER_EVENT = {
    EventKind.ACKNOWLEDGED: SubmissionState.ACKNOWLEDGED,
    EventKind.QUERIED: SubmissionState.QUERIED,
    EventKind.REPLIED: SubmissionState.RECEIVED,
}


async def add_events(
    session: AsyncSession,
    condition: ColumnElement[bool],
    actor_user_id: UUID,
    kind: EventKind,
    note: str | None = None,
) -> Sequence[UUID]:
    """Add an event to each submission that matches `condition` once locked. Return their ids."""
    result = await session.execute(
        select(Submission.id, Submission.licence_id, Submission.user_id)
        .where(condition, IS_LISTED)
        # A fixed lock order keeps two bulk actions from deadlocking.
        .order_by(Submission.id)
        .with_for_update(key_share=True)
    )
    rows = result.all()
    submission_ids = [row.id for row in rows]
    if not submission_ids:
        return []

    await session.execute(
        update(Submission)
        .where(Submission.id.in_(submission_ids))
        .values(state=STATE_AFTER_EVENT[kind])
    )
    event = {"kind": kind, "actor_user_id": actor_user_id, "at": get_now(), "note": note}
    await session.execute(
        insert(SubmissionEvent),
        [event | {"submission_id": submission_id} for submission_id in submission_ids],
    )
    for licence_id, user_id in {(row.licence_id, row.user_id) for row in rows}:
        await publish_change(session, [Topic.SUBMISSIONS], licence_id, user_id)
    return submission_ids


async def review_submission(
    session: AsyncSession,
    submission_id: UUID,
    officer_id: UUID,
    kind: EventKind,
    note: str | None = None,
) -> SubmissionReply:
    await add_events(session, Submission.id == submission_id, officer_id, kind, note)
    return await get_submission(session, submission_id)
