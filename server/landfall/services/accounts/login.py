"""Sign-in with an email address and a password."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.accounts import LimitedAction
from landfall.domain.enums import LicenceType
from landfall.errors import AuthenticationError
from landfall.models.accounts import User
from landfall.schemas.auth import LoginBody, LoginReply, UserReply
from landfall.services.accounts.rate_limits import Attempt, count_attempt, enforce_rate_limit
from landfall.services.authorities import get_authorities
from landfall.services.passwords import verify_password
from landfall.services.sessions import create_session_token


async def find_active_user(session: AsyncSession, email: str) -> User | None:
    return await session.scalar(select(User).where(User.email == email, User.is_active))


async def lock_user(session: AsyncSession, user: User) -> None:
    """Read `user` again, and make a password change or deactivation wait for this transaction."""
    await session.refresh(user, with_for_update={"key_share": True})


async def verify_password_attempt(
    session: AsyncSession, attempt: Attempt, password: str, user: User | None
) -> bool:
    """Lock `user` and return True if `password` is theirs. Count a wrong one as an attempt."""
    password_hash = user.password_hash if user else None
    await enforce_rate_limit(session, attempt)
    # Returns the connection to the pool for the duration of the hash.
    await session.commit()
    is_correct = await verify_password(password, password_hash)
    # Checked again, since parallel guesses all pass the first check before any is counted.
    await enforce_rate_limit(session, attempt)
    if user is None or not is_correct:
        await count_attempt(session, attempt)
        return False
    # A reset or a deactivation may have committed during the hash.
    await lock_user(session, user)
    return user.is_active and user.password_hash == password_hash


async def log_in(
    session: AsyncSession, body: LoginBody, source: str, secret_key: str
) -> LoginReply:
    user = await find_active_user(session, body.email)
    attempt = Attempt(LimitedAction.LOGIN, body.email, source)
    is_correct = await verify_password_attempt(session, attempt, body.password, user)
    if user is None or not is_correct:
        raise AuthenticationError("invalid_credentials", "That email or password is not right.")
    return await start_session(session, user, secret_key)


async def start_session(session: AsyncSession, user: User, secret_key: str) -> LoginReply:
    authorities = await get_authorities(session, user.id)
    fisher_licence_id = next(
        (licence.id for licence in authorities.licences if licence.type is LicenceType.FISHER), None
    )
    return LoginReply(
        **dict(authorities),
        token=await create_session_token(session, user.id, secret_key),
        user=UserReply(
            id=user.id,
            role=user.role,
            email=user.email,
            display_name=user.display_name,
            fisher_licence_id=fisher_licence_id,
        ),
    )
