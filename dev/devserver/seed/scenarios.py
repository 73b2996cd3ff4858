"""The whole seed, and single accounts for tests."""

import json
from dataclasses import replace
from itertools import count
from pathlib import Path
from typing import Any

from sqlalchemy import exists, func, select, text

from devserver.seed import boats, login_states
from devserver.seed.authorities import issue_authorities, issue_fisher_licence, register_receivers
from devserver.seed.fleet import schedule_fleet_history
from devserver.seed.pings import add_trackers
from devserver.seed.seeder import Seeder
from devserver.seed.users import Account, create_account
from landfall.domain.enums import Role
from landfall.models.accounts import User

ACCOUNTS_PATH = Path(__file__).parents[2] / "accounts.json"
BOAT_AND_HISTORY_BY_ACCOUNT_KEY = {
    "fisher": (boats.CORAL_DAWN, login_states.schedule_closed_operations),
    "fisherWithActiveOperation": (boats.REEF_RUNNER, login_states.schedule_active_operation),
    "fisherWithLandedOperation": (boats.MANGROVE_JACK, login_states.schedule_landed_operation),
}
# The tracker simulator creates the schema.
COMPLETION_MARKER_TABLE = "dev.completed_seed"
INELIGIBLE_SERIAL_NUMBER = 967
# Seeded serial numbers have three digits.
unique_serial_numbers = count(1001)


def read_logins() -> dict[str, dict[str, str]]:
    return json.loads(ACCOUNTS_PATH.read_text())


async def create_officer(seeder: Seeder, login: dict[str, str]) -> Account:
    return await create_account(seeder, Role.OFFICER, "Joan Whitaker", **login)


async def create_fisher(
    seeder: Seeder,
    account_key: str,
    login: dict[str, str],
    officer: Account,
    serial_number: int | None = None,
) -> Account:
    if account_key == "ineligibleFisher":
        account = await create_account(seeder, Role.FISHER, "Sam Delaney", **login)
        await issue_fisher_licence(
            seeder, officer, account, serial_number or INELIGIBLE_SERIAL_NUMBER
        )
        return account

    boat, schedule_history = BOAT_AND_HISTORY_BY_ACCOUNT_KEY[account_key]
    boat = replace(boat, serial_number=serial_number or boat.serial_number)
    account = await create_account(seeder, Role.FISHER, boat.skipper_name, **login)
    schedule_history(seeder, await issue_authorities(seeder, officer, account, boat), officer)
    await add_trackers(seeder, boat)
    return account


async def seed_once(seeder: Seeder) -> None:
    logins = read_logins()
    officer_login = logins.pop("officer")
    async with seeder.session_factory() as session:
        if await session.scalar(select(func.to_regclass(COMPLETION_MARKER_TABLE))):
            return
        if await session.scalar(select(exists().where(User.email == officer_login["email"]))):
            raise SystemExit("An earlier seed did not finish. Run `npm run dev:reset`.")

    print("Seeding the database.", flush=True)
    officer = await create_officer(seeder, officer_login)
    await register_receivers(seeder, officer)
    for account_key, login in logins.items():
        await create_fisher(seeder, account_key, login, officer)
    for boat in boats.OTHER_BOATS:
        email = f"{boat.skipper_name.lower().replace(' ', '.')}@example.com"
        account = await create_account(
            seeder, Role.FISHER, boat.skipper_name, email, officer.password
        )
        schedule_fleet_history(
            seeder, await issue_authorities(seeder, officer, account, boat), officer
        )
        await add_trackers(seeder, boat)
    await seeder.send_scheduled_requests()
    async with seeder.session_factory.begin() as session:
        await session.execute(text(f"CREATE TABLE {COMPLETION_MARKER_TABLE} ()"))


def build_unique_login(account_key: str, serial_number: int) -> dict[str, str]:
    login = read_logins()[account_key]
    return login | {"email": login["email"].replace("@", f"{serial_number}@")}


async def create_unique_account(seeder: Seeder, account_key: str) -> dict[str, Any]:
    """Create a user in the state of `account_key`, and return their credentials and records."""
    serial_number = next(unique_serial_numbers)
    account = officer = await create_officer(seeder, build_unique_login("officer", serial_number))
    records = {}
    if account_key != "officer":
        await register_receivers(seeder, officer)
        login = build_unique_login(account_key, serial_number)
        account = await create_fisher(seeder, account_key, login, officer, serial_number)
        await seeder.send_scheduled_requests()
        authorities = await seeder.send_request("GET", "/me/authorities", account.headers)
        operations = await seeder.send_request("GET", "/me/operations", account.headers)
        records = authorities | {"operations": operations["items"]}
    return {
        "userId": account.user_id,
        "displayName": account.display_name,
        "email": account.email,
        "password": account.password,
        "token": account.token,
        **records,
    }
