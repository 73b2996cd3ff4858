from typing import Annotated

from fastapi import APIRouter, Depends, Query

from landfall.routes.dependencies import DatabaseSession, require_officer
from landfall.schemas.arrivals import ArrivalsPage, ArrivalsQuery
from landfall.services import arrivals

router = APIRouter(tags=["review"], dependencies=[Depends(require_officer)])


@router.get("/officer/arrivals")
async def list_arrivals(
    query: Annotated[ArrivalsQuery, Query()], session: DatabaseSession
) -> ArrivalsPage:
    """Active operations that have an expected landing time, emergencies first."""
    return await arrivals.list_arrivals(session, query)
