from uuid import UUID

from fastapi import APIRouter

from landfall.domain.enums import EventKind
from landfall.routes.dependencies import CurrentOfficer, DatabaseSession
from landfall.schemas.submissions import OfficerQueryBody, SubmissionDetail, SubmissionReply
from landfall.services.submissions.details import get_submission_detail
from landfall.services.submissions.review import review_submission

# The `uuid` convertor leaves sibling paths, such as /officer/submissions/counts, to their routes.
router = APIRouter(prefix="/officer/submissions/{submission_id:uuid}", tags=["review"])


@router.get("")
async def get_submission_for_review(
    submission_id: UUID, _officer: CurrentOfficer, session: DatabaseSession
) -> SubmissionDetail:
    return await get_submission_detail(session, submission_id)


@router.post("/acknowledge")
async def acknowledge_submission(
    submission_id: UUID, officer: CurrentOfficer, session: DatabaseSession
) -> SubmissionReply:
    return await review_submission(session, submission_id, officer.user_id, EventKind.ACKNOWLEDGED)


@router.post("/query")
async def query_submission(
    submission_id: UUID, body: OfficerQueryBody, officer: CurrentOfficer, session: DatabaseSession
) -> SubmissionReply:
    return await review_submission(
        session, submission_id, officer.user_id, EventKind.QUERIED, body.note
    )
