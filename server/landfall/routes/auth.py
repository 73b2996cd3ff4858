from http import HTTPStatus

from fastapi import APIRouter

from landfall.routes.dependencies import AppSettings, CurrentUser, DatabaseSession
from landfall.schemas.auth import LoginBody, LoginReply
from landfall.services import login, sessions

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def log_in(body: LoginBody, session: DatabaseSession, settings: AppSettings) -> LoginReply:
    return await login.log_in(session, body, settings.secret_key.get_secret_value())


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def log_out(user: CurrentUser, session: DatabaseSession) -> None:
    await sessions.revoke_session(session, user.session_id)
