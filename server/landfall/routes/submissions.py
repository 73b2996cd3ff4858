from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from landfall.routes.dependencies import CurrentFisher, DatabaseSession
from landfall.schemas.base import Page
from landfall.schemas.paging import Cursor
from landfall.schemas.submissions import (
    OperationReply,
    OwnSubmissionQuery,
    SubmissionDetail,
    SubmissionReply,
)
from landfall.services import operations
from landfall.services.submissions import details, reads

router = APIRouter(prefix="/me", tags=["submissions"])


@router.get("/submissions")
async def list_own_submissions(
    query: Annotated[OwnSubmissionQuery, Query()], fisher: CurrentFisher, session: DatabaseSession
) -> Page[SubmissionReply]:
    return await reads.get_own_submission_page(session, fisher.user_id, query, query.state)


@router.get("/submissions/{submission_id}")
async def get_own_submission(
    submission_id: UUID, fisher: CurrentFisher, session: DatabaseSession
) -> SubmissionDetail:
    return await details.get_visible_submission_detail(session, fisher.user_id, submission_id)


@router.get("/operations")
async def list_own_operations(
    fisher: CurrentFisher, session: DatabaseSession, cursor: Cursor = None
) -> Page[OperationReply]:
    """Newest first. A page holds 5 closed operations; the first also holds every open one."""
    return await operations.get_own_operation_page(session, fisher.user_id, cursor)
