from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from landfall.routes.dependencies import CurrentOfficer, DatabaseSession
from landfall.schemas.base import Page
from landfall.schemas.users import (
    CreateUserBody,
    UserDetail,
    UserDetailsBody,
    UserQuery,
    UserSummary,
)
from landfall.services.accounts import user_administration, users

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


@router.get("/{user_id}")
async def get_user(user_id: UUID, _officer: CurrentOfficer, session: DatabaseSession) -> UserDetail:
    return await user_administration.get_user_detail(session, user_id)


@router.put("/{user_id}", status_code=HTTPStatus.NO_CONTENT)
async def update_user(
    user_id: UUID, body: UserDetailsBody, officer: CurrentOfficer, session: DatabaseSession
) -> None:
    await user_administration.update_user(session, officer.user_id, user_id, body)


@router.post("/{user_id}/resend-invitation", status_code=HTTPStatus.NO_CONTENT)
async def resend_invitation(
    user_id: UUID, officer: CurrentOfficer, session: DatabaseSession
) -> None:
    await user_administration.resend_invitation(session, officer.user_id, user_id)


@router.post("/{user_id}/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_user_out(user_id: UUID, officer: CurrentOfficer, session: DatabaseSession) -> None:
    await user_administration.sign_user_out(session, officer.user_id, user_id)


@router.post("/{user_id}/deactivate", status_code=HTTPStatus.NO_CONTENT)
async def deactivate_user(user_id: UUID, officer: CurrentOfficer, session: DatabaseSession) -> None:
    await user_administration.deactivate_user(session, officer.user_id, user_id)


@router.post("/{user_id}/reactivate", status_code=HTTPStatus.NO_CONTENT)
async def reactivate_user(user_id: UUID, officer: CurrentOfficer, session: DatabaseSession) -> None:
    await user_administration.reactivate_user(session, officer.user_id, user_id)
