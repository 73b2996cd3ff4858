import asyncio

from devserver.seed.scenarios import seed_once
from devserver.seed.seeder import open_seeder


async def run_seed() -> None:
    async with open_seeder() as seeder:
        await seed_once(seeder)


asyncio.run(run_seed())
