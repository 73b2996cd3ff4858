from uuid import UUID

from fastapi import APIRouter

from landfall.routes.dependencies import CurrentFisher, DatabaseSession
from landfall.schemas.base import Page
from landfall.schemas.quota import QuotaNoticeEntry, QuotaReply
from landfall.services import quota

router = APIRouter(prefix="/me/quota", tags=["quota"])


@router.get("")
async def get_own_quota(fisher: CurrentFisher, session: DatabaseSession) -> QuotaReply:
    """Every unit of every season, latest season first."""
    return await quota.get_own_quota(session, fisher.user_id)


@router.get("/{unit_id}/notices")
async def list_own_unit_notices(
    unit_id: UUID, fisher: CurrentFisher, session: DatabaseSession
) -> Page[QuotaNoticeEntry]:
    """The whole season in one page, newest first."""
    return await quota.get_own_unit_history(session, fisher.user_id, unit_id)
