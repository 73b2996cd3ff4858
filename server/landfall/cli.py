"""Operator commands. Run `python -m landfall.cli --help`."""

import argparse
import asyncio
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from getpass import getpass
from pathlib import Path

from pydantic import ValidationError
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.config import DatabaseSettings
from landfall.database import create_database_engine, create_session_factory
from landfall.errors import ApiError
from landfall.schemas.users import OfficerCredentials
from landfall.services.accounts import users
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


def read_password() -> str:
    """Prompt on a terminal, and otherwise read the first line of standard input."""
    if not sys.stdin.isatty():
        return sys.stdin.readline().rstrip("\r\n")
    password = getpass("Password: ")
    if getpass("Password again: ") != password:
        sys.exit("error: the two passwords differ")
    return password


async def create_officer(arguments: argparse.Namespace) -> None:
    credentials = OfficerCredentials(
        email=arguments.email, name=arguments.name, password=read_password()
    )
    async with open_transaction() as session:
        await users.create_officer(session, credentials)
    print(f"Created officer {credentials.email}")


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="python -m landfall.cli")
    commands = parser.add_subparsers(required=True)

    command = commands.add_parser("load-reference", help="replace reference data from CSV files")
    command.add_argument("directory", nargs="?", type=Path, default=BUNDLED_DATA_DIRECTORY)
    command.set_defaults(run_command=load_reference)

    command = commands.add_parser(
        "create-officer",
        help="create an officer who can sign in at once",
        description="The password is prompted for, or read from standard input if that is a pipe.",
    )
    command.add_argument("--email", required=True)
    command.add_argument("--name", required=True, help="the name that fishers and officers see")
    command.set_defaults(run_command=create_officer)
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        asyncio.run(arguments.run_command(arguments))
    except ApiError as error:
        sys.exit(f"error: {error.message}")
    except DBAPIError as error:
        sys.exit(f"error: {error.orig}")
    except (OSError, UnicodeDecodeError) as error:
        sys.exit(f"error: {error}")
    except ValidationError as error:
        # str(error) would print the input values, which include the password.
        lines = [
            f"error: {'.'.join(map(str, detail['loc']))}: {detail['msg']}"
            for detail in error.errors()
        ]
        sys.exit("\n".join(lines))


if __name__ == "__main__":
    main()
