"""Session tokens: revocable, and valid for 30 days after their last use."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from jose import JWTError, jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import Role, Topic
from landfall.domain.time import get_now
from landfall.errors import AuthenticationError
from landfall.models.accounts import User, UserSession
from landfall.services.changes import publish_change

SESSION_LIFETIME = timedelta(days=30)
# Bounds renewal to one write an hour for each session.
RENEWAL_INTERVAL = timedelta(hours=1)
TOKEN_ALGORITHM = "HS256"

SELECT_SESSION_USER = (
    select(User.id, User.role, UserSession.last_used_at)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), User.is_active)
)


@dataclass(frozen=True)
class Principal:
    """The authenticated caller."""

    user_id: UUID
    role: Role
    session_id: UUID


def build_signed_out_error() -> AuthenticationError:
    return AuthenticationError("signed_out", "You are signed out. Sign in again to carry on.")


async def create_session_token(session: AsyncSession, user_id: UUID, secret_key: str) -> str:
    now = get_now()
    user_session = UserSession(user_id=user_id, created_at=now, last_used_at=now)
    session.add(user_session)
    await session.flush()
    return jwt.encode({"sid": str(user_session.id)}, secret_key, TOKEN_ALGORITHM)


async def authenticate_token(session: AsyncSession, token: str, secret_key: str) -> Principal:
    try:
        session_id = UUID(jwt.decode(token, secret_key, [TOKEN_ALGORITHM])["sid"])
    except JWTError as error:
        raise build_signed_out_error() from error

    now = get_now()
    row = (await session.execute(SELECT_SESSION_USER, {"session_id": session_id})).first()
    if row is None or now - row.last_used_at > SESSION_LIFETIME:
        raise build_signed_out_error()
    if now - row.last_used_at > RENEWAL_INTERVAL:
        await session.execute(
            update(UserSession).where(UserSession.id == session_id).values(last_used_at=now)
        )
    return Principal(user_id=row.id, role=row.role, session_id=session_id)


async def revoke_session(session: AsyncSession, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))


async def revoke_user_sessions(
    session: AsyncSession, user_id: UUID, kept_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
    )
    # A connected phone refetches, gets a 401 and returns to sign-in at once.
    await publish_change(session, [Topic.AUTHORITIES], None, user_id)


async def list_user_sessions(session: AsyncSession, user_id: UUID) -> Sequence[UserSession]:
    """Return the unexpired sessions of `user_id`, most recently used first."""
    user_sessions = await session.scalars(
        select(UserSession)
        .where(UserSession.user_id == user_id)
        .where(UserSession.last_used_at >= get_now() - SESSION_LIFETIME)
        .order_by(UserSession.last_used_at.desc())
    )
    return user_sessions.all()
