"""Accounts, as officers administer them."""

from datetime import datetime
from uuid import UUID

from landfall.domain.accounts import AccountStatus
from landfall.domain.enums import Role
from landfall.schemas.auth import NewPassword
from landfall.schemas.authorities import LicenceReply
from landfall.schemas.base import Schema
from landfall.schemas.fields import Email, Name
from landfall.schemas.paging import SearchQuery


class OfficerCredentials(Schema):
    email: Email
    name: Name
    password: NewPassword


class UserDetailsBody(Schema):
    email: Email
    display_name: Name


class CreateUserBody(UserDetailsBody):
    role: Role


class UserQuery(SearchQuery):
    role: Role | None = None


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
