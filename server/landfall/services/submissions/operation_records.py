"""What the catch log and the disposal record need to know of an operation."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import EntityType, OperationStatus
from landfall.errors import ConflictError
from landfall.models.submissions import Submission


def check_not_closed(status: OperationStatus) -> None:
    if status is OperationStatus.CLOSED:
        raise ConflictError("operation_closed", "This trip is closed and cannot be changed.")


async def list_current_submissions(
    session: AsyncSession, operation_id: UUID, entity_type: EntityType
) -> list[Submission]:
    """Return the submissions that no later version supersedes, in receipt order."""
    result = await session.scalars(
        select(Submission)
        .where(Submission.operation_id == operation_id, Submission.entity_type == entity_type)
        .order_by(Submission.sequence_number)
    )
    submissions = result.all()
    superseded_ids = {submission.supersedes_id for submission in submissions}
    return [submission for submission in submissions if submission.id not in superseded_ids]
