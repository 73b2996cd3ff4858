"""Reading operations with their submissions."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import OperationStatus
from landfall.models.operations import Operation
from landfall.models.submissions import Submission
from landfall.schemas.base import Page
from landfall.schemas.fields import Instant
from landfall.schemas.paging import PageQuery
from landfall.schemas.submissions import OperationReply
from landfall.services.paging import Keyset
from landfall.services.submissions.reads import list_submissions

CREATION_ORDER = Keyset((Operation.created_at, Operation.id), TypeAdapter(tuple[Instant, UUID]))
CLOSED_OPERATIONS_PER_PAGE = 5


async def build_operation_replies(
    session: AsyncSession, operations: Sequence[Operation]
) -> list[OperationReply]:
    operation_ids = [operation.id for operation in operations]
    submissions_by_operation_id = defaultdict(list)
    for submission in await list_submissions(session, Submission.operation_id.in_(operation_ids)):
        submissions_by_operation_id[submission.operation_id].append(submission)
    return [
        OperationReply(
            id=operation.id,
            licence_id=operation.licence_id,
            vessel_id=operation.vessel_id,
            symbol=operation.symbol,
            crew=operation.crew,
            status=operation.status,
            landing_place=operation.landing_place,
            created_at=operation.created_at,
            depart_at=operation.depart_at,
            expected_land_at=operation.expected_land_at,
            landed_at=operation.landed_at,
            submissions=submissions_by_operation_id[operation.id],
        )
        for operation in operations
    ]


async def get_own_operation_page(
    session: AsyncSession, user_id: UUID, cursor: str | None
) -> Page[OperationReply]:
    """The first page also holds every open operation, so that a phone has them all offline."""
    select_own = select(Operation).where(Operation.user_id == user_id)
    is_closed = Operation.status == OperationStatus.CLOSED
    # Read first: an operation that closes between the two statements is then in both, not neither.
    open_operations = [] if cursor else list(await session.scalars(select_own.where(~is_closed)))

    query = PageQuery(cursor=cursor, limit=CLOSED_OPERATIONS_PER_PAGE)
    rows = await session.scalars(
        CREATION_ORDER.restrict_to_page(select_own.where(is_closed), query)
    )
    closed_operations, next_cursor = CREATION_ORDER.split_page(rows.all(), query)

    operations = sorted(
        {*open_operations, *closed_operations},
        key=lambda operation: (operation.created_at, operation.id),
        reverse=True,
    )
    return Page(items=await build_operation_replies(session, operations), next_cursor=next_cursor)
