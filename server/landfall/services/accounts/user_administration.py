"""What an officer does with an existing account."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.accounts import AccountStatus
from landfall.domain.enums import Role
from landfall.domain.time import get_now
from landfall.errors import ConflictError
from landfall.models.accounts import User
from landfall.models.licences import Licence
from landfall.schemas.users import UserDetail, UserDetailsBody, UserSessionReply, UserSummary
from landfall.services.accounts.codes import revoke_codes, send_invitation
from landfall.services.accounts.users import build_email_taken_error, get_user, record_user_change
from landfall.services.authorities import list_licences
from landfall.services.sessions import list_user_sessions, revoke_user_sessions


async def get_user_detail(session: AsyncSession, user_id: UUID) -> UserDetail:
    user = await get_user(session, user_id)
    user_sessions = await list_user_sessions(session, user_id)
    return UserDetail(
        **dict(UserSummary.model_validate(user)),
        licences=await list_licences(session, Licence.holder_user_id == user_id, get_now()),
        sessions=[UserSessionReply.model_validate(user_session) for user_session in user_sessions],
    )


async def update_user(
    session: AsyncSession, officer_id: UUID, user_id: UUID, body: UserDetailsBody
) -> None:
    user = await get_user(session, user_id)
    previous_email, previous_name = user.email, user.display_name
    if (body.email, body.display_name) == (previous_email, previous_name):
        return
    user.email, user.display_name = body.email, body.display_name
    try:
        await session.flush()
    except IntegrityError as error:
        raise build_email_taken_error() from error

    if user.email != previous_email:
        # A mistyped address may have delivered a code to a stranger.
        await revoke_codes(session, user_id)
        if user.status is AccountStatus.INVITED:
            send_invitation(session, user)
    details = {
        "name": user.display_name,
        "previousName": previous_name,
        "previousEmail": previous_email,
    }
    await record_user_change(session, officer_id, "user_updated", user, details)


async def resend_invitation(session: AsyncSession, officer_id: UUID, user_id: UUID) -> None:
    user = await get_user(session, user_id)
    if user.status is not AccountStatus.INVITED:
        raise ConflictError("not_invited", "This person has no invitation waiting.")
    send_invitation(session, user)
    await record_user_change(session, officer_id, "invitation_resent", user)


async def sign_user_out(session: AsyncSession, officer_id: UUID, user_id: UUID) -> None:
    user = await get_user(session, user_id)
    await revoke_user_sessions(session, user_id)
    await record_user_change(session, officer_id, "user_signed_out", user)


async def check_other_officer_remains(session: AsyncSession, user_id: UUID) -> None:
    # The row locks stop two officers from deactivating each other at the same moment.
    officer_ids = await session.scalars(
        select(User.id)
        .where(User.role == Role.OFFICER, User.is_active, User.password_hash.is_not(None))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
    if not set(officer_ids) - {user_id}:
        raise ConflictError(
            "last_officer",
            "This is the only officer who can sign in. Add another officer, and wait until they "
            "accept their invitation.",
        )


async def deactivate_user(session: AsyncSession, officer_id: UUID, user_id: UUID) -> None:
    user = await get_user(session, user_id)
    if not user.is_active:
        return
    if user.role is Role.OFFICER:
        await check_other_officer_remains(session, user_id)
    user.is_active = False
    await revoke_codes(session, user_id)
    await revoke_user_sessions(session, user_id)
    await record_user_change(session, officer_id, "user_deactivated", user)


async def reactivate_user(session: AsyncSession, officer_id: UUID, user_id: UUID) -> None:
    user = await get_user(session, user_id)
    if user.is_active:
        return
    user.is_active = True
    if user.status is AccountStatus.INVITED:
        send_invitation(session, user)
    await record_user_change(session, officer_id, "user_reactivated", user)
