"""A fisher's reply to an officer's query, which returns the submission for review."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import EntityType, EventKind
from landfall.models.submissions import Submission
from landfall.schemas.submission_bodies import QueryReplyBody
from landfall.services.eligibility import get_eligibility
from landfall.services.submissions.reads import (
    IS_LISTED,
    build_submission_not_found_error,
    build_visibility_condition,
)
from landfall.services.submissions.review import add_events
from landfall.services.submissions.types import Acceptance, SubmissionContext, SubmissionType


async def get_target_licence_id(session: AsyncSession, user_id: UUID, body: QueryReplyBody) -> UUID:
    # The fisher may have left the licence while the reply was queued.
    at_submission = await get_eligibility(session, user_id, body.submitted_at)
    is_visible = await build_visibility_condition(session, user_id) | (
        Submission.licence_id == at_submission.primary_licence_id
    )
    licence_id = await session.scalar(
        select(Submission.licence_id).where(
            Submission.id == body.submission_id, is_visible, IS_LISTED
        )
    )
    if licence_id is None:
        raise build_submission_not_found_error()
    return licence_id


async def check_query_reply(context: SubmissionContext, body: QueryReplyBody) -> Acceptance:
    async def add_reply_event() -> None:
        is_target = Submission.id == body.submission_id
        await add_events(context.session, is_target, context.user_id, EventKind.REPLIED, body.note)

    return Acceptance(apply_effect=add_reply_event)


QUERY_REPLY = SubmissionType(
    EntityType.QUERY_REPLY, check_query_reply, get_licence_id=get_target_licence_id
)
