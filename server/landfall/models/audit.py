"""The log of officers' administrative changes."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from landfall.models.base import Base


class AuditEntry(Base):
    """A trigger makes the table append-only."""

    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    actor_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]
    # A snake_case past-tense name, as in "licence_suspended".
    action: Mapped[str]
    # What was changed, as an officer knows it: a licence number, an email address or a name.
    subject: Mapped[str]
    licence_id: Mapped[UUID | None] = mapped_column(ForeignKey("licences.id"), index=True)
    details: Mapped[dict[str, Any]]
    reason: Mapped[str | None]
