"""Sign-in, emailed codes and passwords."""

from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from landfall.domain.enums import Role
from landfall.schemas.authorities import AuthoritiesReply
from landfall.schemas.base import Schema
from landfall.schemas.fields import STORABLE_TEXT_PATTERN, Code, Email

MIN_PASSWORD_LENGTH = 10

Password = Annotated[
    str, StringConstraints(strip_whitespace=False, max_length=200, pattern=STORABLE_TEXT_PATTERN)
]
NewPassword = Annotated[Password, Field(min_length=MIN_PASSWORD_LENGTH)]


class LoginBody(Schema):
    email: Email
    password: Password


class PasswordResetRequestBody(Schema):
    email: Email


class CodeRedemptionBody(Schema):
    email: Email
    code: Code
    new_password: NewPassword


class PasswordChangeBody(Schema):
    current_password: Password
    new_password: NewPassword


class UserReply(Schema):
    id: UUID
    role: Role
    email: str
    display_name: str
    fisher_licence_id: UUID | None


class LoginReply(AuthoritiesReply):
    token: str
    user: UserReply
