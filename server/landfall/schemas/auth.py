"""Sign-in."""

from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from landfall.domain.enums import Role
from landfall.schemas.authorities import AuthoritiesReply
from landfall.schemas.base import Schema
from landfall.schemas.fields import STORABLE_TEXT_PATTERN, Email

Password = Annotated[
    str, StringConstraints(strip_whitespace=False, max_length=200, pattern=STORABLE_TEXT_PATTERN)
]


class LoginBody(Schema):
    email: Email
    password: Password


class UserReply(Schema):
    id: UUID
    role: Role
    email: str
    display_name: str
    fisher_licence_id: UUID | None


class LoginReply(AuthoritiesReply):
    token: str
    user: UserReply
