"""Operator commands. Run `python -m landfall.cli --help`."""

import argparse
import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from sqlalchemy.ext.asyncio import AsyncSession

from landfall.config import DatabaseSettings
from landfall.database import create_database_engine, create_session_factory
from landfall.services.reference import (
    BUNDLED_DATA_DIRECTORY,
    read_reference_files,
    replace_reference_data,
)


@asynccontextmanager
async def open_transaction() -> AsyncIterator[AsyncSession]:
    engine = create_database_engine(DatabaseSettings().database_url)
    try:
        async with create_session_factory(engine).begin() as session:
            yield session
    finally:
        await engine.dispose()


async def load_reference(arguments: argparse.Namespace) -> None:
    data = read_reference_files(arguments.directory)
    async with open_transaction() as session:
        await replace_reference_data(session, data)
    print(f"Loaded reference data from {arguments.directory}")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m landfall.cli")
    commands = parser.add_subparsers(required=True)

    command = commands.add_parser("load-reference", help="replace reference data from CSV files")
    command.add_argument("directory", nargs="?", type=Path, default=BUNDLED_DATA_DIRECTORY)
    command.set_defaults(run_command=load_reference)
    return parser


if __name__ == "__main__":
    parsed_arguments = build_parser().parse_args()
    asyncio.run(parsed_arguments.run_command(parsed_arguments))
