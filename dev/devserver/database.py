"""Manages the database at DATABASE_URL. Run `python -m devserver.database --help`."""

import argparse
import asyncio
import sys
from pathlib import Path

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, NullPool, create_engine, text
from sqlalchemy.exc import OperationalError, ProgrammingError

from landfall.cli import open_transaction
from landfall.config import DatabaseSettings
from landfall.database import build_driver_url
from landfall.services.reference import read_reference_files, replace_reference_data

ALEMBIC_CONFIG = Config(Path(__file__).parents[2] / "server" / "alembic.ini")
DATABASE_URL = build_driver_url(DatabaseSettings().database_url)


def connect_to_maintenance_database() -> Connection:
    url = DATABASE_URL.set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def quote_database_name(connection: Connection) -> str:
    return connection.dialect.identifier_preparer.quote(DATABASE_URL.database)


def create_database_if_absent() -> None:
    with connect_to_maintenance_database() as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if connection.scalar(query, {"name": DATABASE_URL.database}):
            return
        try:
            connection.execute(text(f"CREATE DATABASE {quote_database_name(connection)}"))
        except ProgrammingError as error:
            sys.exit(f"PostgreSQL: {error.orig}. Set DATABASE_URL to a role with CREATEDB.")


def drop_database() -> None:
    with connect_to_maintenance_database() as connection:
        name = quote_database_name(connection)
        connection.execute(text(f"DROP DATABASE IF EXISTS {name} WITH (FORCE)"))


async def load_reference_data() -> None:
    async with open_transaction() as session:
        await replace_reference_data(session, read_reference_files())


def prepare_database() -> None:
    create_database_if_absent()
    command.upgrade(ALEMBIC_CONFIG, "head")
    asyncio.run(load_reference_data())


if __name__ == "__main__":
    actions = {"prepare": prepare_database, "drop": drop_database}
    parser = argparse.ArgumentParser(
        description="`prepare` creates it if absent, migrates it and loads reference data."
    )
    parser.add_argument("action", choices=actions)
    try:
        actions[parser.parse_args().action]()
    except OperationalError as error:
        sys.exit(
            f"PostgreSQL is not reachable ({str(error.orig).splitlines()[0]}). "
            "Start it, or set DATABASE_URL."
        )
