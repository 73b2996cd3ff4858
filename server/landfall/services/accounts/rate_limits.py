"""Rate limits, kept in PostgreSQL so that they hold across workers.

Only an email address and a source together are ever blocked, so guesses from elsewhere, or at
other accounts from a shared connection, lock no one out. Limits never consult the accounts.
"""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.accounts import LimitedAction
from landfall.domain.time import get_now
from landfall.errors import ApiError
from landfall.models.accounts import CountedAttempt

WINDOW_MINUTES = 15
WINDOW = timedelta(minutes=WINDOW_MINUTES)
ATTEMPT_LIMIT = 10
# This many attempts at one email, or from one source, mean automated guessing.
AUTOMATION_THRESHOLD = 50
ATTEMPT_LIMIT_UNDER_AUTOMATION = 2


class RateLimitError(ApiError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


@dataclass(frozen=True)
class Attempt:
    action: LimitedAction
    email: str
    # A network address, or a session id for a caller who is signed in.
    source: str


async def enforce_rate_limit(session: AsyncSession, attempt: Attempt) -> None:
    """Raise if `attempt` is over its limit. Others like it wait until the transaction ends."""
    lock_key = func.hashtextextended(f"{attempt.action} {attempt.email} {attempt.source}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))

    is_same_email = CountedAttempt.email == attempt.email
    is_same_source = CountedAttempt.source == attempt.source
    counts = await session.execute(
        select(func.count().filter(is_same_email, is_same_source), func.count()).where(
            or_(is_same_email, is_same_source),
            CountedAttempt.action == attempt.action,
            CountedAttempt.at > get_now() - WINDOW,
        )
    )
    own_count, related_count = counts.one()
    is_automated = related_count >= AUTOMATION_THRESHOLD
    if own_count >= (ATTEMPT_LIMIT_UNDER_AUTOMATION if is_automated else ATTEMPT_LIMIT):
        raise RateLimitError(
            "too_many_attempts", f"Too many tries. Wait {WINDOW_MINUTES} minutes, then try again."
        )


async def count_attempt(session: AsyncSession, attempt: Attempt) -> None:
    """Record `attempt` and commit, because the refusal that follows rolls the request back."""
    now = get_now()
    expired_ids = (
        select(CountedAttempt.id)
        .where(CountedAttempt.at <= now - WINDOW)
        .with_for_update(skip_locked=True)
    )
    await session.execute(delete(CountedAttempt).where(CountedAttempt.id.in_(expired_ids)))
    session.add(
        CountedAttempt(action=attempt.action, email=attempt.email, source=attempt.source, at=now)
    )
    await session.commit()
