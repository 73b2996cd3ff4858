from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from landfall.routes.dependencies import CurrentOfficer, DatabaseSession
from landfall.schemas.admin import CategorySeasons
from landfall.schemas.admin_bodies import AdjustmentBody, AllocationBody
from landfall.schemas.base import Page
from landfall.schemas.quota import QuotaUnitReply
from landfall.services.admin import allocations

router = APIRouter(prefix="/officer", tags=["admin"])


@router.get("/quota-seasons")
async def list_category_seasons(
    _officer: CurrentOfficer, session: DatabaseSession
) -> Page[CategorySeasons]:
    return await allocations.list_category_seasons(session)


@router.post("/quota", status_code=HTTPStatus.CREATED)
async def allocate_quota(
    body: AllocationBody, officer: CurrentOfficer, session: DatabaseSession
) -> QuotaUnitReply:
    unit = await allocations.allocate_quota(session, officer.user_id, body)
    return await allocations.get_balance(session, unit.id)


@router.post("/quota/{unit_id}/adjust")
async def adjust_allocation(
    unit_id: UUID, body: AdjustmentBody, officer: CurrentOfficer, session: DatabaseSession
) -> QuotaUnitReply:
    await allocations.adjust_allocation(session, officer.user_id, unit_id, body)
    return await allocations.get_balance(session, unit_id)
