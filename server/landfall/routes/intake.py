"""The POST route of each submission type."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import APIRouter, Depends, Response

from landfall.routes.dependencies import CurrentFisher, DatabaseSession
from landfall.schemas.submission_bodies import (
    AmendingNoticeBody,
    DisposalRecordBody,
    EffortDayBody,
    ManualPositionReportBody,
    PreTripNoticeBody,
    QueryReplyBody,
    QuotaNoticeBody,
    TepReportBody,
)
from landfall.schemas.submissions import Receipt
from landfall.services.submissions.amending_notice import AMENDING_NOTICE
from landfall.services.submissions.disposal_record import DISPOSAL_RECORD
from landfall.services.submissions.effort_day import EFFORT_DAY
from landfall.services.submissions.intake import receive_submission
from landfall.services.submissions.manual_position_report import MANUAL_POSITION_REPORT
from landfall.services.submissions.pre_trip_notice import PRE_TRIP_NOTICE
from landfall.services.submissions.query_reply import QUERY_REPLY
from landfall.services.submissions.quota_notice import QUOTA_NOTICE
from landfall.services.submissions.tep_report import TEP_REPORT
from landfall.services.submissions.types import Body, SubmissionType

router = APIRouter(tags=["submissions"])

RECEIPT_RESPONSES: dict[str, Any] = {
    "status_code": HTTPStatus.CREATED,
    "responses": {200: {"model": Receipt, "description": "A replay: the original receipt"}},
}


@dataclass(frozen=True)
class RequestIntake:
    fisher: CurrentFisher
    session: DatabaseSession
    response: Response

    async def receive_body(self, submission_type: SubmissionType[Body], body: Body) -> Receipt:
        result = await receive_submission(self.session, self.fisher.user_id, submission_type, body)
        if result.is_replay:
            self.response.status_code = HTTPStatus.OK
        return result.receipt


async def get_request_intake(
    fisher: CurrentFisher, session: DatabaseSession, response: Response
) -> RequestIntake:
    return RequestIntake(fisher, session, response)


Intake = Annotated[RequestIntake, Depends(get_request_intake)]


@router.post("/pre-trip-notices", **RECEIPT_RESPONSES)
async def create_pre_trip_notice(body: PreTripNoticeBody, intake: Intake) -> Receipt:
    return await intake.receive_body(PRE_TRIP_NOTICE, body)


@router.post("/quota-notices", **RECEIPT_RESPONSES)
async def create_quota_notice(body: QuotaNoticeBody, intake: Intake) -> Receipt:
    return await intake.receive_body(QUOTA_NOTICE, body)


@router.post("/amending-notices", **RECEIPT_RESPONSES)
async def create_amending_notice(body: AmendingNoticeBody, intake: Intake) -> Receipt:
    return await intake.receive_body(AMENDING_NOTICE, body)


@router.post("/query-replies", **RECEIPT_RESPONSES)
async def create_query_reply(body: QueryReplyBody, intake: Intake) -> Receipt:
    """Allowed whatever the fisher's eligibility and the state of the submission."""
    return await intake.receive_body(QUERY_REPLY, body)


@router.post("/effort-days", **RECEIPT_RESPONSES)
async def create_effort_day(body: EffortDayBody, intake: Intake) -> Receipt:
    """A second submission for a date supersedes the first, and both are kept."""
    return await intake.receive_body(EFFORT_DAY, body)


@router.post("/disposal-records", **RECEIPT_RESPONSES)
async def create_disposal_record(body: DisposalRecordBody, intake: Intake) -> Receipt:
    """Closes the operation, and queues a mail with a PDF for each registered buyer."""
    return await intake.receive_body(DISPOSAL_RECORD, body)


@router.post("/manual-position-reports", **RECEIPT_RESPONSES)
async def create_manual_position_report(body: ManualPositionReportBody, intake: Intake) -> Receipt:
    return await intake.receive_body(MANUAL_POSITION_REPORT, body)


@router.post("/tep-reports", **RECEIPT_RESPONSES)
async def create_tep_report(body: TepReportBody, intake: Intake) -> Receipt:
    return await intake.receive_body(TEP_REPORT, body)
