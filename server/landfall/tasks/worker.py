"""The Celery application. Run it with `celery -A landfall.tasks.worker worker --beat`.

Every job reads its work from PostgreSQL, so a task that Redis loses is made up by the next one.
"""

import asyncio
from collections.abc import Awaitable, Callable

from celery import Celery
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from landfall.config import WorkerSettings
from landfall.database import create_database_engine, create_session_factory
from landfall.services.mail_queue import send_due_mails
from landfall.services.smtp import create_smtp_sender
from landfall.services.tracker.faults import update_tracker_faults
from landfall.services.tracker.pings import delete_expired_pings

# Ticks that queue up behind a stopped worker are dropped after this time.
TASK_EXPIRY_SECONDS = 60

SessionFactory = async_sessionmaker[AsyncSession]

settings = WorkerSettings()
app = Celery("landfall", broker=settings.redis_url)
app.conf.update(
    broker_transport_options={
        "global_keyprefix": settings.redis_key_prefix,
        # With emulation, kombu stops the worker if Redis is lost while a task is prefetched.
        # A lost task needs no redelivery.
        "ack_emulation": False,
    },
    # The schedule holds only short intervals, so it needs no state file.
    beat_scheduler="celery.beat:Scheduler",
)


def run_job(job: Callable[[SessionFactory], Awaitable[None]]) -> None:
    """Run `job` with an engine of its own, because connections cannot outlive their event loop."""

    async def run_with_engine() -> None:
        engine = create_database_engine(settings.database_url)
        try:
            await job(create_session_factory(engine))
        finally:
            await engine.dispose()

    asyncio.run(run_with_engine())


@app.task
def send_mails() -> None:
    run_job(lambda session_factory: send_due_mails(session_factory, create_smtp_sender(settings)))


@app.task
def check_trackers() -> None:
    async def check_in_transaction(session_factory: SessionFactory) -> None:
        async with session_factory.begin() as session:
            await update_tracker_faults(session, settings.contact_phone)
            await delete_expired_pings(session)

    run_job(check_in_transaction)


for task in (send_mails, check_trackers):
    app.add_periodic_task(settings.job_interval_seconds, task.s(), expires=TASK_EXPIRY_SECONDS)
