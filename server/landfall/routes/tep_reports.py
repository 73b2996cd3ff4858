from fastapi import APIRouter

from landfall.routes.intake import RECEIPT_RESPONSES, Intake
from landfall.schemas.submission_bodies import TepReportBody
from landfall.schemas.submissions import Receipt
from landfall.services.submissions.tep_report import TEP_REPORT

router = APIRouter(tags=["submissions"])


@router.post("/tep-reports", **RECEIPT_RESPONSES)
async def create_tep_report(body: TepReportBody, intake: Intake) -> Receipt:
    return await intake.receive(TEP_REPORT, body)
