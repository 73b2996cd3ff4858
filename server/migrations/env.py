"""Runs migrations against the database at DATABASE_URL."""

from alembic import context
from sqlalchemy import NullPool, create_engine

from landfall.config import DatabaseSettings
from landfall.database import build_driver_url
from landfall.models.base import Base

engine = create_engine(build_driver_url(DatabaseSettings().database_url), poolclass=NullPool)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
