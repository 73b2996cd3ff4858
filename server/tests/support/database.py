"""Temporary databases on the PostgreSQL server of DATABASE_URL, or on the local one."""

import os
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

from alembic.config import Config
from sqlalchemy import NullPool, create_engine, text

from landfall.database import build_driver_url

ALEMBIC_CONFIG = Config(Path(__file__).parents[2] / "alembic.ini")
MAINTENANCE_URL = build_driver_url(os.environ.get("DATABASE_URL", "postgresql://")).set(
    database="postgres"
)


@contextmanager
def create_temporary_database():
    """Yield the URL of an empty database, and drop the database afterwards."""
    name = f"landfall_test_{uuid4().hex}"
    engine = create_engine(MAINTENANCE_URL, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    with engine.connect() as connection:
        connection.execute(text(f"CREATE DATABASE {name}"))
        try:
            yield MAINTENANCE_URL.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.execute(text(f"DROP DATABASE {name} WITH (FORCE)"))
