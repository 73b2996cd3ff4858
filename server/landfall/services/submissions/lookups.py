"""Finding the records that a submission refers to, within the fisher's licence."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from landfall.domain.enums import EntityType
from landfall.errors import NotFoundError
from landfall.models.licences import Vessel
from landfall.models.operations import Operation
from landfall.models.submissions import Submission
from landfall.services.submissions.types import SubmissionContext


async def get_own_vessel(context: SubmissionContext, vessel_id: UUID) -> Vessel:
    vessel = await context.session.get(Vessel, vessel_id)
    if (
        vessel is None
        or vessel.licence_id != context.licence_id
        or (vessel.removed_at is not None and vessel.removed_at <= context.submitted_at)
    ):
        raise NotFoundError("vessel_not_found", "That boat is not on your licence.", "vesselId")
    return vessel


async def get_own_operation(context: SubmissionContext, operation_id: UUID) -> Operation:
    operation = await context.session.get(Operation, operation_id)
    if operation is None or operation.licence_id != context.licence_id:
        raise build_operation_not_found_error()
    return operation


async def list_operation_submissions(
    context: SubmissionContext, operation_id: UUID, *entity_types: EntityType
) -> Sequence[Submission]:
    """Return every version, in receipt order."""
    submissions = await context.session.scalars(
        select(Submission)
        .where(Submission.operation_id == operation_id, Submission.entity_type.in_(entity_types))
        .order_by(Submission.sequence_number)
    )
    return submissions.all()


def build_operation_not_found_error() -> NotFoundError:
    return NotFoundError("operation_not_found", "Fisheries has no record of this trip.")
