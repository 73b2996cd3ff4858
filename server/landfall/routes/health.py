from fastapi import APIRouter
from sqlalchemy import select

from landfall.routes.dependencies import DatabaseSession

router = APIRouter(tags=["health"])


@router.get("/health")
async def check_health(session: DatabaseSession) -> dict[str, str]:
    """Succeeds when the server can reach its database."""
    await session.execute(select(1))
    return {"status": "ok"}
