"""Engine and session construction."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from sqlalchemy import URL, exc, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

# Below the app's 15 s request timeout, so that the app gets a 503 and not silence.
POOL_TIMEOUT_SECONDS = 10
CONNECTION_OPTIONS: dict[str, Any] = {
    "options": "-c timezone=UTC",
    "connect_timeout": 5,
    # A database host that vanishes without closing its connections is noticed within a minute.
    "keepalives_idle": 30,
    "keepalives_interval": 10,
    "keepalives_count": 3,
    "tcp_user_timeout": 60_000,
}
# A lost connection also makes SQLAlchemy replace every other connection of the pool.
DATABASE_OUTAGE_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError, TimeoutError)


def build_libpq_url(database_url: str) -> str:
    """Return `database_url` with no driver name, as psycopg itself takes it."""
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def build_driver_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver, so that `postgresql://` URLs work."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = 2) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        # Bound values include positions and password hashes, which must stay out of logs.
        hide_parameters=True,
        connect_args=CONNECTION_OPTIONS,
    )


def create_session_factory(engine: AsyncEngine) -> async_sessionmaker[AsyncSession]:
    return async_sessionmaker(engine, expire_on_commit=False)


class SessionQueue:
    """Opens sessions in arrival order.

    SQLAlchemy's pool gives a free connection to a newcomer ahead of the requests that are waiting,
    so in a burst some of those would wait until they time out.
    """

    def __init__(self, session_factory: async_sessionmaker[AsyncSession], pool_size: int) -> None:
        self.session_factory = session_factory
        self.semaphore = asyncio.Semaphore(pool_size)

    @asynccontextmanager
    async def open_session(self) -> AsyncIterator[AsyncSession]:
        async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
            await self.semaphore.acquire()
        try:
            async with self.session_factory() as session:
                yield session
        finally:
            self.semaphore.release()
