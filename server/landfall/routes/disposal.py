from uuid import UUID

from fastapi import APIRouter

from landfall.routes.dependencies import CurrentFisher, DatabaseSession
from landfall.schemas.base import Page
from landfall.schemas.disposal import DisposalMailReply, ReceiverSummary
from landfall.services.disposal import mails, receivers

router = APIRouter(tags=["disposal"])


@router.get("/disposal-records/{submission_id}/mails")
async def list_disposal_mails(
    submission_id: UUID, fisher: CurrentFisher, session: DatabaseSession
) -> Page[DisposalMailReply]:
    """A buyer number that is not in the register has no mail."""
    return await mails.list_disposal_mails(session, fisher.user_id, submission_id)


@router.get("/receivers")
async def list_receivers(_fisher: CurrentFisher, session: DatabaseSession) -> Page[ReceiverSummary]:
    """The whole register in one page, so that the app can keep it for use offline."""
    return await receivers.list_receivers(session)
