from fastapi import APIRouter

from landfall.routes.intake import RECEIPT_RESPONSES, Intake
from landfall.schemas.submission_bodies import PreTripNoticeBody
from landfall.schemas.submissions import Receipt
from landfall.services.submissions.pre_trip_notice import PRE_TRIP_NOTICE

router = APIRouter(tags=["submissions"])


@router.post("/pre-trip-notices", **RECEIPT_RESPONSES)
async def create_pre_trip_notice(body: PreTripNoticeBody, intake: Intake) -> Receipt:
    return await intake.receive(PRE_TRIP_NOTICE, body)
