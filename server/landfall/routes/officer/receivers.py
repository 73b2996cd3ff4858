from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from landfall.routes.dependencies import CurrentOfficer, DatabaseSession
from landfall.schemas.admin import RegisteredReceiver
from landfall.schemas.admin_bodies import ReceiverBody
from landfall.schemas.base import Page
from landfall.schemas.paging import SearchQuery
from landfall.services.admin import receivers

router = APIRouter(prefix="/officer/receivers", tags=["admin"])


@router.get("")
async def search_receivers(
    query: Annotated[SearchQuery, Query()], _officer: CurrentOfficer, session: DatabaseSession
) -> Page[RegisteredReceiver]:
    return await receivers.search_receivers(session, query)


@router.post("", status_code=HTTPStatus.CREATED)
async def add_receiver(
    body: ReceiverBody, officer: CurrentOfficer, session: DatabaseSession
) -> RegisteredReceiver:
    receiver = await receivers.add_receiver(session, officer.user_id, body)
    return RegisteredReceiver.model_validate(receiver)


@router.put("")
async def update_receiver(
    body: ReceiverBody, officer: CurrentOfficer, session: DatabaseSession
) -> RegisteredReceiver:
    """`buyerNumber` names the receiver. It is not in the path, because it may contain a slash."""
    receiver = await receivers.update_receiver(session, officer.user_id, body)
    return RegisteredReceiver.model_validate(receiver)
