"""Acknowledging several submissions at once."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import EventKind, SubmissionState
from landfall.models.submissions import Submission
from landfall.schemas.inbox import BulkAcknowledgementReply
from landfall.services.submissions.review import add_events


async def acknowledge_submissions(
    session: AsyncSession, officer_id: UUID, submission_ids: list[UUID]
) -> BulkAcknowledgementReply:
    """Skip those that no longer await review, so that another officer's query stays open."""
    condition = Submission.id.in_(submission_ids) & (Submission.state == SubmissionState.RECEIVED)
    acknowledged_ids = await add_events(session, condition, officer_id, EventKind.ACKNOWLEDGED)
    return BulkAcknowledgementReply(acknowledged_ids=list(acknowledged_ids))
