"""Helpers of the account tests."""

from uuid import uuid4

from landfall.services.passwords import hash_password
from tests.support.factories import create_user

PASSWORD = "tide turns at six"
NEW_PASSWORD = "reef line at dawn"


def generate_email():
    return f"{uuid4().hex}@example.com"


async def create_user_with_password(session, **fields):
    return await create_user(session, password_hash=await hash_password(PASSWORD), **fields)


async def post_login(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})
