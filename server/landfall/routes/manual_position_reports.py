from fastapi import APIRouter

from landfall.routes.intake import RECEIPT_RESPONSES, Intake
from landfall.schemas.submission_bodies import ManualPositionReportBody
from landfall.schemas.submissions import Receipt
from landfall.services.submissions.manual_position_report import MANUAL_POSITION_REPORT

router = APIRouter(tags=["submissions"])


@router.post("/manual-position-reports", **RECEIPT_RESPONSES)
async def create_manual_position_report(body: ManualPositionReportBody, intake: Intake) -> Receipt:
    return await intake.receive(MANUAL_POSITION_REPORT, body)
