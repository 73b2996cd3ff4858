"""Users, created with a known password in place of an invitation."""

from dataclasses import dataclass
from functools import cache
from uuid import UUID

from devserver.seed.seeder import Headers, Seeder
from landfall.domain.enums import Role
from landfall.models.accounts import User
from landfall.services.passwords import password_context
from landfall.services.sessions import create_session_token

MINIMUM_BCRYPT_ROUNDS = 4


@dataclass(frozen=True)
class Account:
    user_id: UUID
    display_name: str
    email: str
    password: str
    token: str

    @property
    def headers(self) -> Headers:
        return {"Authorization": f"Bearer {self.token}"}


@cache
def hash_dev_password(password: str) -> str:
    return password_context.handler().using(rounds=MINIMUM_BCRYPT_ROUNDS).hash(password)


async def create_account(
    seeder: Seeder, role: Role, display_name: str, email: str, password: str
) -> Account:
    user = User(
        role=role, display_name=display_name, email=email, password_hash=hash_dev_password(password)
    )
    async with seeder.session_factory.begin() as session:
        session.add(user)
        await session.flush()
        secret_key = seeder.settings.secret_key.get_secret_value()
        token = await create_session_token(session, user.id, secret_key)
    return Account(user.id, display_name, email, password, token)
