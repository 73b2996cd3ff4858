"""Creating and finding accounts."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from landfall.domain.enums import Role, Topic
from landfall.domain.search_text import split_search_words
from landfall.errors import ConflictError, NotFoundError
from landfall.models.accounts import User
from landfall.models.licences import Licence
from landfall.schemas.base import Page
from landfall.schemas.fields import SearchText
from landfall.schemas.users import CreateUserBody, OfficerCredentials, UserQuery, UserSummary
from landfall.services.accounts.codes import send_invitation
from landfall.services.audit import record_audit_entry
from landfall.services.changes import publish_change
from landfall.services.paging import Keyset
from landfall.services.passwords import hash_password
from landfall.services.search import build_search_condition

SORT_NAME = func.lower(User.display_name).label("sort_name")
USER_ORDER = Keyset((SORT_NAME, User.id), TypeAdapter(tuple[SearchText, UUID]), is_ascending=True)


def build_email_taken_error() -> ConflictError:
    return ConflictError("email_taken", "Someone already has an account with this email.", "email")


async def record_user_change(
    session: AsyncSession,
    officer_id: UUID,
    action: str,
    user: User,
    details: dict[str, str] | None = None,
) -> None:
    record_audit_entry(session, officer_id, action, user.email, details=details)
    await publish_change(session, [Topic.AUTHORITIES], None, user.id)


async def insert_user(
    session: AsyncSession, body: CreateUserBody, password_hash: str | None = None
) -> User:
    user = await session.scalar(
        insert(User)
        .values(**dict(body), password_hash=password_hash)
        .on_conflict_do_nothing()
        .returning(User)
    )
    if user is None:
        raise build_email_taken_error()
    return user


async def create_officer(session: AsyncSession, credentials: OfficerCredentials) -> User:
    """Create an officer with a password. No one is signed in, so the audit actor is the officer."""
    body = CreateUserBody(email=credentials.email, display_name=credentials.name, role=Role.OFFICER)
    user = await insert_user(session, body, await hash_password(credentials.password))
    record_audit_entry(session, user.id, "officer_created_by_command", user.email)
    return user


def invite_new_user(session: AsyncSession, officer_id: UUID, user: User) -> None:
    send_invitation(session, user)
    details = {"name": user.display_name, "role": user.role}
    record_audit_entry(session, officer_id, "user_created", user.email, details=details)


async def create_user(session: AsyncSession, officer_id: UUID, body: CreateUserBody) -> User:
    """Create an account with no password, and mail its invitation."""
    user = await insert_user(session, body)
    invite_new_user(session, officer_id, user)
    await publish_change(session, [Topic.AUTHORITIES], None, user.id)
    return user


async def get_user(session: AsyncSession, user_id: UUID) -> User:
    user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError("user_not_found", "This person was not found.")
    return user


def build_word_condition(word: str) -> ColumnElement[bool]:
    holder_ids = select(Licence.holder_user_id).where(build_search_condition(word, Licence.number))
    return build_search_condition(word, User.display_name, User.email) | User.id.in_(holder_ids)


async def list_users(session: AsyncSession, query: UserQuery) -> Page[UserSummary]:
    """List users by name. Each word of `query.search` must be in a name, email or licence."""
    statement = select(User, SORT_NAME, User.id.label("id")).where(
        *[build_word_condition(word) for word in split_search_words(query.search)]
    )
    if query.role:
        statement = statement.where(User.role == query.role)
    result = await session.execute(USER_ORDER.restrict_to_page(statement, query))
    rows, next_cursor = USER_ORDER.split_page(result.all(), query)
    items = [UserSummary.model_validate(row.User) for row in rows]
    return Page(items=items, next_cursor=next_cursor)
