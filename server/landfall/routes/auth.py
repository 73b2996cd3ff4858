from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request

from landfall.domain.accounts import get_network_source
from landfall.routes.dependencies import AppSettings, CurrentUser, DatabaseSession
from landfall.schemas.auth import (
    CodeRedemptionBody,
    LoginBody,
    LoginReply,
    PasswordChangeBody,
    PasswordResetRequestBody,
)
from landfall.services import sessions
from landfall.services.accounts import login, password_changes

router = APIRouter(prefix="/auth", tags=["auth"])


async def get_request_source(request: Request) -> str:
    """Behind a proxy, uvicorn takes the client from X-Forwarded-For: see FORWARDED_ALLOW_IPS."""
    return get_network_source(request.client.host if request.client else "")


RequestSource = Annotated[str, Depends(get_request_source)]


@router.post("/login")
async def log_in(
    body: LoginBody, source: RequestSource, session: DatabaseSession, settings: AppSettings
) -> LoginReply:
    return await login.log_in(session, body, source, settings.secret_key.get_secret_value())


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(user: CurrentUser, session: DatabaseSession) -> None:
    await sessions.revoke_session(session, user.session_id)


@router.post("/password-reset-requests", status_code=HTTPStatus.NO_CONTENT)
async def request_password_reset(
    body: PasswordResetRequestBody, source: RequestSource, session: DatabaseSession
) -> None:
    await password_changes.request_password_reset(session, body.email, source)


@router.post("/code-redemptions")
async def redeem_code(
    body: CodeRedemptionBody, source: RequestSource, session: DatabaseSession, settings: AppSettings
) -> LoginReply:
    secret_key = settings.secret_key.get_secret_value()
    return await password_changes.redeem_code(session, body, source, secret_key)


@router.put("/password", status_code=HTTPStatus.NO_CONTENT)
async def change_password(
    body: PasswordChangeBody, user: CurrentUser, session: DatabaseSession
) -> None:
    await password_changes.change_password(session, user, body)
