"""Accounts, as officers administer them."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from landfall.domain.accounts import AccountStatus
from landfall.domain.enums import Role
from landfall.schemas.auth import NewPassword
from landfall.schemas.authorities import LicenceReply
from landfall.schemas.base import Schema
from landfall.schemas.fields import STORABLE_TEXT_PATTERN, Email, Name
from landfall.schemas.paging import MAX_PAGE_SIZE


class OfficerCredentials(Schema):
    email: Email
    name: Name
    password: NewPassword


class UserDetailsBody(Schema):
    email: Email
    display_name: Name


class CreateUserBody(UserDetailsBody):
    role: Role


class UserQuery(Schema):
    search: Annotated[str, StringConstraints(max_length=254, pattern=STORABLE_TEXT_PATTERN)] = ""
    role: Role | None = None
    cursor: UUID | None = None
    limit: int = Field(default=50, ge=1, le=MAX_PAGE_SIZE)


class UserSummary(Schema):
    id: UUID
    role: Role
    email: str
    display_name: str
    status: AccountStatus


class UserSessionReply(Schema):
    id: UUID
    created_at: datetime
    last_used_at: datetime


class UserDetail(UserSummary):
    licences: list[LicenceReply]
    sessions: list[UserSessionReply]
