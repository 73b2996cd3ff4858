"""A submission together with its versions and its operation."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.models.operations import Operation
from landfall.schemas.submissions import SubmissionDetail, SubmissionReply
from landfall.services.operations import build_operation_replies
from landfall.services.submissions.reads import build_visibility_condition, get_submission


def list_versions(
    submission: SubmissionReply, operation_submissions: list[SubmissionReply]
) -> list[SubmissionReply]:
    submissions_by_id = {item.id: item for item in operation_submissions}
    versions = [submission]
    while (previous_id := versions[0].supersedes_id) is not None:
        versions.insert(0, submissions_by_id[previous_id])
    while (next_id := versions[-1].superseded_by_id) is not None:
        versions.append(submissions_by_id[next_id])
    return versions


async def get_submission_detail(
    session: AsyncSession, submission_id: UUID, *conditions: ColumnElement[bool]
) -> SubmissionDetail:
    submission = await get_submission(session, submission_id, *conditions)
    if submission.operation_id is None:
        return SubmissionDetail(**dict(submission), versions=[submission], operation=None)

    operation_row = await session.get_one(Operation, submission.operation_id)
    [operation] = await build_operation_replies(session, [operation_row])
    versions = list_versions(submission, operation.submissions)
    return SubmissionDetail(**dict(submission), versions=versions, operation=operation)


async def get_visible_submission_detail(
    session: AsyncSession, user_id: UUID, submission_id: UUID
) -> SubmissionDetail:
    is_visible = await build_visibility_condition(session, user_id)
    return await get_submission_detail(session, submission_id, is_visible)
