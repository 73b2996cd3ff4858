from fastapi import APIRouter

from landfall.routes.intake import RECEIPT_RESPONSES, Intake
from landfall.schemas.submission_bodies import EffortDayBody
from landfall.schemas.submissions import Receipt
from landfall.services.submissions.effort_day import EFFORT_DAY

router = APIRouter(tags=["submissions"])


@router.post("/effort-days", **RECEIPT_RESPONSES)
async def create_effort_day(body: EffortDayBody, intake: Intake) -> Receipt:
    """A second submission for a date supersedes the first, and both are kept."""
    return await intake.receive(EFFORT_DAY, body)
