"""Setting a password, with an emailed code or with the current password."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.accounts import LimitedAction
from landfall.errors import RuleError
from landfall.models.accounts import User
from landfall.schemas.auth import CodeRedemptionBody, LoginReply, PasswordChangeBody
from landfall.services.accounts.codes import consume_code, revoke_codes, send_reset_code
from landfall.services.accounts.login import (
    find_active_user,
    lock_user,
    start_session,
    verify_password_attempt,
)
from landfall.services.accounts.rate_limits import Attempt, count_attempt, enforce_rate_limit
from landfall.services.accounts.users import get_user
from landfall.services.passwords import hash_password
from landfall.services.sessions import Principal, revoke_user_sessions


async def replace_password(
    session: AsyncSession, user: User, password: str, kept_session_id: UUID | None = None
) -> None:
    user.password_hash = await hash_password(password)
    await revoke_codes(session, user.id)
    await revoke_user_sessions(session, user.id, kept_session_id)


async def request_password_reset(session: AsyncSession, email: str, source: str) -> None:
    """Mail a code if `email` has an active account. The caller cannot tell whether it has."""
    attempt = Attempt(LimitedAction.RESET_REQUEST, email, source)
    await enforce_rate_limit(session, attempt)
    user = await find_active_user(session, email)
    if user is not None:
        send_reset_code(session, user)
    await count_attempt(session, attempt)


async def redeem_code(
    session: AsyncSession, body: CodeRedemptionBody, source: str, secret_key: str
) -> LoginReply:
    """Set the password of an invitation or a reset, and sign the user in."""
    attempt = Attempt(LimitedAction.CODE_REDEMPTION, body.email, source)
    await enforce_rate_limit(session, attempt)
    user = await find_active_user(session, body.email)
    if user is not None:
        # Before the code's row: a deactivation locks the two in that order.
        await lock_user(session, user)
    is_code_valid = await consume_code(session, body.code, user.id if user else None)
    if user is None or not is_code_valid:
        await count_attempt(session, attempt)
        raise RuleError(
            "invalid_code",
            "That code is not right for this email, or it has been used or has expired.",
            "code",
        )
    await replace_password(session, user, body.new_password)
    return await start_session(session, user, secret_key)


async def change_password(
    session: AsyncSession, principal: Principal, body: PasswordChangeBody
) -> None:
    user = await get_user(session, principal.user_id)
    attempt = Attempt(LimitedAction.PASSWORD_CHANGE, user.email, str(principal.session_id))
    if not await verify_password_attempt(session, attempt, body.current_password, user):
        # Not a 401, which the app takes to mean that the session has ended.
        raise RuleError("wrong_password", "That is not your current password.", "currentPassword")
    await replace_password(session, user, body.new_password, principal.session_id)
