from fastapi import APIRouter

from landfall.routes.dependencies import AppSettings, CurrentUser, DatabaseSession
from landfall.schemas.reference import ReferenceReply
from landfall.services.reference import get_reference_data

router = APIRouter(tags=["reference"])


@router.get("/reference")
async def get_reference(
    _user: CurrentUser, session: DatabaseSession, settings: AppSettings
) -> ReferenceReply:
    data = await get_reference_data(session)
    return ReferenceReply(**dict(data), contact_phone=settings.contact_phone)
