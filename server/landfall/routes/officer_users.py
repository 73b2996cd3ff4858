from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query

from landfall.routes.dependencies import CurrentOfficer, DatabaseSession
from landfall.schemas.base import Page
from landfall.schemas.users import CreateUserBody, UserQuery, UserSummary
from landfall.services import users

router = APIRouter(prefix="/officer/users", tags=["users"])


@router.get("")
async def list_users(
    query: Annotated[UserQuery, Query()], _officer: CurrentOfficer, session: DatabaseSession
) -> Page[UserSummary]:
    return await users.list_users(session, query)


@router.post("", status_code=HTTPStatus.CREATED)
async def create_user(
    body: CreateUserBody, officer: CurrentOfficer, session: DatabaseSession
) -> UserSummary:
    return UserSummary.model_validate(await users.create_user(session, officer.user_id, body))
