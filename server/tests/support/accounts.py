"""Helpers of the account tests."""

import re
from uuid import uuid4

from httpx import ASGITransport, AsyncClient
from sqlalchemy import select

from landfall.models.mail import QueuedMail
from landfall.services.passwords import hash_password
from tests.support.factories import create_user

PASSWORD = "tide turns at six"
NEW_PASSWORD = "reef line at dawn"


def generate_email():
    return f"{uuid4().hex}@example.com"


def build_client_at_new_source(app):
    """Return a client that is not signed in and shares its rate limits with no other test."""
    transport = ASGITransport(app, client=(uuid4().hex, 0))
    return AsyncClient(transport=transport, base_url="http://testserver")


async def create_user_with_password(session, **fields):
    return await create_user(session, password_hash=await hash_password(PASSWORD), **fields)


async def post_login(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def post_reset_request(client, email):
    return await client.post("/auth/password-reset-requests", json={"email": email})


async def post_code(client, email, code, new_password=NEW_PASSWORD):
    body = {"email": email, "code": code, "newPassword": new_password}
    return await client.post("/auth/code-redemptions", json=body)


async def list_mailed_codes(session, email):
    """Return the codes mailed to `email`, oldest first."""
    bodies = await session.scalars(
        select(QueuedMail.body).filter_by(recipient=email).order_by(QueuedMail.next_attempt_at)
    )
    return [re.search(r"^\w{4}-\w{4}-\w{4}$", body, re.MULTILINE).group() for body in bodies]


async def is_signed_in(client):
    """The empty body is refused only after the token is accepted, and changes nothing."""
    return (await client.put("/auth/password", json={})).status_code != 401
