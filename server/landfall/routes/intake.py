"""What the POST route of every submission type shares."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, Any

from fastapi import Depends, Response

from landfall.routes.dependencies import CurrentFisher, DatabaseSession
from landfall.schemas.submissions import Receipt
from landfall.services.submissions.intake import receive_submission
from landfall.services.submissions.types import Body, SubmissionType

RECEIPT_RESPONSES: dict[str, Any] = {
    "status_code": HTTPStatus.CREATED,
    "responses": {200: {"model": Receipt, "description": "A replay: the original receipt"}},
}


@dataclass(frozen=True)
class RequestIntake:
    fisher: CurrentFisher
    session: DatabaseSession
    response: Response

    async def receive(self, submission_type: SubmissionType[Body], body: Body) -> Receipt:
        result = await receive_submission(self.session, self.fisher.user_id, submission_type, body)
        if result.is_replay:
            self.response.status_code = HTTPStatus.OK
        return result.receipt


async def get_request_intake(
    fisher: CurrentFisher, session: DatabaseSession, response: Response
) -> RequestIntake:
    return RequestIntake(fisher, session, response)


Intake = Annotated[RequestIntake, Depends(get_request_intake)]
