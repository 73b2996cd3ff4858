from typing import Annotated

from fastapi import APIRouter, Query

from landfall.routes.dependencies import CurrentOfficer, DatabaseSession
from landfall.schemas.base import Page
from landfall.schemas.inbox import (
    BulkAcknowledgementBody,
    BulkAcknowledgementReply,
    InboxCounts,
    InboxQuery,
)
from landfall.schemas.submissions import SubmissionReply
from landfall.services.inbox import bulk_acknowledgement, counts, pages

router = APIRouter(prefix="/officer/submissions", tags=["review"])


@router.get("")
async def list_inbox_submissions(
    query: Annotated[InboxQuery, Query()], _officer: CurrentOfficer, session: DatabaseSession
) -> Page[SubmissionReply]:
    """Newest first, by receipt time."""
    return await pages.get_inbox_page(session, filters=query, query=query)


@router.get("/counts")
async def get_inbox_counts(_officer: CurrentOfficer, session: DatabaseSession) -> InboxCounts:
    return await counts.get_inbox_counts(session)


@router.post("/acknowledge")
async def acknowledge_submissions(
    body: BulkAcknowledgementBody, officer: CurrentOfficer, session: DatabaseSession
) -> BulkAcknowledgementReply:
    return await bulk_acknowledgement.acknowledge_submissions(
        session, officer.user_id, body.submission_ids
    )
