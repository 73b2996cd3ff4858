from fastapi import APIRouter

from landfall.routes.dependencies import CurrentFisher, DatabaseSession
from landfall.schemas.authorities import AuthoritiesReply
from landfall.services import authorities

router = APIRouter(tags=["authorities"])


@router.get("/me/authorities")
async def get_authorities(fisher: CurrentFisher, session: DatabaseSession) -> AuthoritiesReply:
    return await authorities.get_authorities(session, fisher.user_id)
