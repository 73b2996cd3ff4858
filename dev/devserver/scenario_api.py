"""Builds test data on request, in the database at DATABASE_URL, and reads saved mail.

It is a process of its own because backdating moves the clock of the whole process.
"""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path
from typing import Any

from fastapi import FastAPI

from devserver.saved_mail import read_saved_mail
from devserver.seed.scenarios import create_unique_account, read_logins, seed_once
from devserver.seed.seeder import open_seeder

clock_lock = asyncio.Lock()


@asynccontextmanager
async def manage_seeder(app: FastAPI) -> AsyncIterator[None]:
    async with open_seeder() as seeder:
        app.state.seeder = seeder
        yield


app = FastAPI(lifespan=manage_seeder)


@app.post("/accounts/{account_key}")
async def create_account(account_key: str) -> dict[str, Any]:
    """Create a new user in the state of the seeded account `account_key`."""
    async with clock_lock:
        return await create_unique_account(app.state.seeder, account_key)


@app.post("/fleet")
async def seed_fleet() -> dict[str, Any]:
    """Seed what `npm run dev` seeds, and return the logins."""
    async with clock_lock:
        await seed_once(app.state.seeder)
    return read_logins()


@app.get("/mails")
def list_mails(directory: Path) -> list[dict[str, Any]]:
    return [read_saved_mail(path) for path in sorted(directory.glob("*.eml"))]
