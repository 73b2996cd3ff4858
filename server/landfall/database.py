"""Engine and session construction."""

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)


def build_driver_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver, so that `postgresql://` URLs work."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = 2) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        # Bound values include positions and password hashes, which must stay out of logs.
        hide_parameters=True,
        connect_args={"options": "-c timezone=UTC"},
    )


def create_session_factory(engine: AsyncEngine) -> async_sessionmaker[AsyncSession]:
    return async_sessionmaker(engine, expire_on_commit=False)
