"""Password hashing, off the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# bcrypt_sha256 is bcrypt over a digest, so that characters past byte 72 count too.
password_context = CryptContext(schemes=["bcrypt_sha256"])
hashing_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="password-hashing")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(hashing_executor, password_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """For a `password_hash` of None, passlib takes the usual time and returns False."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        hashing_executor, password_context.verify, password, password_hash
    )
