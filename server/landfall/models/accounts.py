"""Users, their sessions and codes, and the attempts that rate limits count."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from landfall.domain.accounts import AccountStatus, LimitedAction
from landfall.domain.enums import Role
from landfall.models.base import Base


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    role: Mapped[Role]
    # None until the user accepts their invitation.
    password_hash: Mapped[str | None]
    is_active: Mapped[bool] = mapped_column(default=True)

    @property
    def status(self) -> AccountStatus:
        if not self.is_active:
            return AccountStatus.DEACTIVATED
        return AccountStatus.INVITED if self.password_hash is None else AccountStatus.ACTIVE


class UserSession(Base):
    """One signed-in device. Deleting the row revokes its token."""

    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    created_at: Mapped[datetime]
    last_used_at: Mapped[datetime]


class AccountCode(Base):
    """An emailed single-use code that lets its user set a password."""

    __tablename__ = "account_codes"

    code_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]


class CountedAttempt(Base):
    """An attempt that counts towards a rate limit. `email` need not belong to an account."""

    __tablename__ = "counted_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    action: Mapped[LimitedAction]
    email: Mapped[str] = mapped_column(index=True)
    source: Mapped[str] = mapped_column(index=True)
    at: Mapped[datetime] = mapped_column(index=True)
