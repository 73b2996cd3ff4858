from fastapi import APIRouter

from landfall.routes.intake import RECEIPT_RESPONSES, Intake
from landfall.schemas.submission_bodies import AmendingNoticeBody, QueryReplyBody, QuotaNoticeBody
from landfall.schemas.submissions import Receipt
from landfall.services.submissions.amending_notice import AMENDING_NOTICE
from landfall.services.submissions.query_reply import QUERY_REPLY
from landfall.services.submissions.quota_notice import QUOTA_NOTICE

router = APIRouter(tags=["submissions"])


@router.post("/quota-notices", **RECEIPT_RESPONSES)
async def create_quota_notice(body: QuotaNoticeBody, intake: Intake) -> Receipt:
    return await intake.receive(QUOTA_NOTICE, body)


@router.post("/amending-notices", **RECEIPT_RESPONSES)
async def create_amending_notice(body: AmendingNoticeBody, intake: Intake) -> Receipt:
    return await intake.receive(AMENDING_NOTICE, body)


@router.post("/query-replies", **RECEIPT_RESPONSES)
async def create_query_reply(body: QueryReplyBody, intake: Intake) -> Receipt:
    """Allowed whatever the fisher's eligibility and the state of the submission."""
    return await intake.receive(QUERY_REPLY, body)
