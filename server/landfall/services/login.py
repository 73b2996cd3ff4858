"""Sign-in with an email address and a password."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import LicenceType
from landfall.errors import AuthenticationError
from landfall.models.accounts import User
from landfall.schemas.auth import LoginBody, LoginReply, UserReply
from landfall.services.authorities import get_authorities
from landfall.services.passwords import verify_password
from landfall.services.sessions import create_session_token


async def log_in(session: AsyncSession, body: LoginBody, secret_key: str) -> LoginReply:
    user = await session.scalar(select(User).where(User.email == body.email, User.is_active))
    # Returns the connection to the pool for the duration of the hash.
    await session.commit()
    is_password_correct = await verify_password(body.password, user.password_hash if user else None)
    if user is None or not is_password_correct:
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
