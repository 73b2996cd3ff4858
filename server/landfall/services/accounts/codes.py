"""The single-use codes of invitations and password resets."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.accounts import generate_account_code, hash_account_code
from landfall.domain.time import get_now
from landfall.models.accounts import AccountCode, User
from landfall.services.mail_queue import enqueue_mail

# Long enough for a fisher who is at sea when the invitation is sent.
INVITATION_LIFETIME = timedelta(days=14)
RESET_CODE_LIFETIME = timedelta(hours=1)

INVITATION_TEXT = """\
Hello {name},

Fisheries has set up a Landfall account for you.

Open the Landfall app, tap "Enter your invitation code", and enter this email address and code:

{code}

The code works once, within 14 days. After that, tap "Forgot password?" for a new one.
"""

RESET_TEXT = """\
Hello {name},

Enter this code in the Landfall app to choose a new password:

{code}

The code works once, within 1 hour. If you did not ask for it, ignore this email: your password \
has not changed.
"""


def issue_code(session: AsyncSession, user: User, lifetime: timedelta) -> str:
    """Earlier codes stay valid, or anyone could cancel a user's code by asking for another."""
    code = generate_account_code()
    expires_at = get_now() + lifetime
    session.add(
        AccountCode(code_hash=hash_account_code(code), user_id=user.id, expires_at=expires_at)
    )
    return code


def send_invitation(session: AsyncSession, user: User) -> None:
    code = issue_code(session, user, INVITATION_LIFETIME)
    body = INVITATION_TEXT.format(name=user.display_name, code=code)
    enqueue_mail(session, recipient=user.email, subject="Your invitation to Landfall", body=body)


def send_reset_code(session: AsyncSession, user: User) -> None:
    code = issue_code(session, user, RESET_CODE_LIFETIME)
    body = RESET_TEXT.format(name=user.display_name, code=code)
    enqueue_mail(session, recipient=user.email, subject="Reset your Landfall password", body=body)


async def consume_code(session: AsyncSession, code: str, user_id: UUID | None) -> bool:
    """Delete `code` if it is a valid code of `user_id`, and return whether it was."""
    code_hash = await session.scalar(
        delete(AccountCode)
        .where(
            AccountCode.code_hash == hash_account_code(code),
            AccountCode.user_id == user_id,
            AccountCode.expires_at > get_now(),
        )
        .returning(AccountCode.code_hash)
    )
    return code_hash is not None


async def revoke_codes(session: AsyncSession, user_id: UUID) -> None:
    await session.execute(delete(AccountCode).where(AccountCode.user_id == user_id))
