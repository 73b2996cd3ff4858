from secrets import compare_digest
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path
from fastapi.security import APIKeyHeader

from landfall.errors import AuthenticationError
from landfall.routes.dependencies import AppSettings, CurrentOfficer, CurrentUser, DatabaseSession
from landfall.schemas.tracker import PingBatch, PingBatchReply, TrackerBoard, TrackerReply
from landfall.services.tracker import board, pings, status

router = APIRouter(tags=["tracker"])
api_key_scheme = APIKeyHeader(name="X-Api-Key", auto_error=False)


async def require_provider(
    api_key: Annotated[str | None, Depends(api_key_scheme)], settings: AppSettings
) -> None:
    expected_key = settings.tracker_api_key.get_secret_value()
    if api_key is None or not compare_digest(api_key.encode(), expected_key.encode()):
        raise AuthenticationError("invalid_api_key", "The X-Api-Key header is missing or wrong.")


@router.post("/tracker/pings", dependencies=[Depends(require_provider)])
async def create_pings(body: PingBatch, session: DatabaseSession) -> PingBatchReply:
    return await pings.record_pings(session, body.pings)


@router.get("/tracker/{vesselId}")
async def get_tracker(
    vessel_id: Annotated[UUID, Path(alias="vesselId")], user: CurrentUser, session: DatabaseSession
) -> TrackerReply:
    return await status.get_tracker(session, user, vessel_id)


@router.get("/officer/trackers")
async def get_tracker_board(_officer: CurrentOfficer, session: DatabaseSession) -> TrackerBoard:
    return await board.get_tracker_board(session)
