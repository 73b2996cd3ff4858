"""The counts on the inbox's tiles."""

from sqlalchemy import ScalarSelect, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import NoticeKind, SubmissionState
from landfall.models.submissions import Submission
from landfall.schemas.inbox import MAX_INBOX_COUNT, InboxCounts, InboxFilters
from landfall.services.inbox.filters import build_filter_conditions, disable_generic_plans


def select_capped_count(filters: InboxFilters) -> ScalarSelect[int]:
    # Without the ordering, a large backlog is counted by a table scan from the oldest row.
    rows = (
        select(Submission.sequence_number)
        .where(*build_filter_conditions(filters))
        .order_by(Submission.received_at.desc())
        .limit(MAX_INBOX_COUNT)
    )
    return select(func.count()).select_from(rows.subquery()).scalar_subquery()


RECEIVED = SubmissionState.RECEIVED
SELECT_COUNTS = select(
    select_capped_count(InboxFilters(state=RECEIVED, kind=NoticeKind.EMERGENCY)).label("emergency"),
    select_capped_count(InboxFilters(state=RECEIVED, flag="any")).label("flagged"),
    select_capped_count(InboxFilters(state=RECEIVED)).label("to_review"),
)


async def get_inbox_counts(session: AsyncSession) -> InboxCounts:
    await disable_generic_plans(session)
    return InboxCounts.model_validate((await session.execute(SELECT_COUNTS)).one())
