"""What routes are given: settings, the request's transaction and the caller."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import OAuth2PasswordBearer
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.config import Settings
from landfall.domain.enums import Role
from landfall.errors import ForbiddenError
from landfall.services.sessions import Principal, authenticate_token, build_signed_out_error

bearer_scheme = OAuth2PasswordBearer(tokenUrl="auth/login", auto_error=False)


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    state = request.app.state
    # Sign-in routes give their connection back while they hash, so they must not block the queue.
    is_queued = not request.scope["path"].startswith("/auth/")
    session_context = state.session_queue.open_session() if is_queued else state.session_factory()
    async with session_context as session:
        yield session
        await session.commit()


AppSettings = Annotated[Settings, Depends(get_settings)]
# The function scope commits before the reply is sent, so a receipt is never ahead of its row.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]


async def get_principal(
    token: Annotated[str | None, Depends(bearer_scheme)],
    session: DatabaseSession,
    settings: AppSettings,
) -> Principal:
    if token is None:
        raise build_signed_out_error()
    return await authenticate_token(session, token, settings.secret_key.get_secret_value())


CurrentUser = Annotated[Principal, Depends(get_principal)]


async def require_fisher(principal: CurrentUser) -> Principal:
    if principal.role is not Role.FISHER:
        raise ForbiddenError("wrong_role", "Only fishers can do this.")
    return principal


async def require_officer(principal: CurrentUser) -> Principal:
    if principal.role is not Role.OFFICER:
        raise ForbiddenError("wrong_role", "Only fisheries officers can do this.")
    return principal


CurrentFisher = Annotated[Principal, Depends(require_fisher)]
CurrentOfficer = Annotated[Principal, Depends(require_officer)]
