"""The durable mail queue: services add to it, and the worker sends what is due."""

import logging
from collections.abc import Awaitable, Callable
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from landfall.domain.time import get_now
from landfall.models.mail import QueuedMail

RETRY_DELAYS = [timedelta(seconds=seconds) for seconds in (10, 30, 120, 600, 3600)]

logger = logging.getLogger(__name__)

MailSender = Callable[[QueuedMail], Awaitable[None]]


class MailServerUnavailableError(Exception):
    """The SMTP connection or login failed, so no other mail could be sent either."""


def enqueue_mail(
    session: AsyncSession,
    *,
    recipient: str,
    subject: str,
    body: str,
    attachment_name: str | None = None,
    attachment_pdf: bytes | None = None,
    submission_id: UUID | None = None,
    buyer_number: str | None = None,
) -> None:
    """Queue a plain-text mail, which is sent only if the transaction of `session` commits."""
    session.add(
        QueuedMail(
            recipient=recipient,
            # A header is one line, and `subject` may hold text that a user typed.
            subject=" ".join(subject.split()),
            body=body,
            attachment_name=attachment_name,
            attachment_pdf=attachment_pdf,
            submission_id=submission_id,
            buyer_number=buyer_number,
            next_attempt_at=get_now(),
        )
    )


async def send_due_mails(
    session_factory: async_sessionmaker[AsyncSession], send_mail: MailSender
) -> None:
    """Send every due mail in a transaction of its own, so that a crash repeats at most one."""
    while True:
        async with session_factory.begin() as session:
            mail = await lock_next_due_mail(session)
            if mail is None:
                return
            mail.attempt_count += 1
            try:
                await send_mail(mail)
            except MailServerUnavailableError as error:
                schedule_retry(mail, error)
                return
            except Exception as error:
                schedule_retry(mail, error)
            else:
                mark_sent(mail)


async def lock_next_due_mail(session: AsyncSession) -> QueuedMail | None:
    return await session.scalar(
        select(QueuedMail)
        .where(QueuedMail.sent_at.is_(None), QueuedMail.next_attempt_at <= get_now())
        .order_by(QueuedMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


def schedule_retry(mail: QueuedMail, error: Exception) -> None:
    delay = RETRY_DELAYS[min(mail.attempt_count, len(RETRY_DELAYS)) - 1]
    mail.next_attempt_at = get_now() + delay
    logger.warning("Mail %s failed on attempt %d: %r", mail.id, mail.attempt_count, error)


def mark_sent(mail: QueuedMail) -> None:
    mail.sent_at = get_now()
    mail.body = ""
    mail.attachment_pdf = None
