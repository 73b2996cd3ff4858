"""Received submissions of every type, and their review history."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from landfall.domain.enums import EntityType, EventKind, NoticeKind, SubmissionState
from landfall.models.base import Base


class Submission(Base):
    """A record as the fisher lodged it. A trigger refuses changes to every column but `state`."""

    __tablename__ = "submissions"
    __table_args__ = (
        Index(None, "received_at", "sequence_number"),
        Index(None, "user_id", "received_at", "sequence_number"),
        Index(
            "uq_submissions_supersedes_id",
            "supersedes_id",
            unique=True,
            postgresql_where=text("supersedes_id IS NOT NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity(), unique=True)
    entity_type: Mapped[EntityType]
    notice_kind: Mapped[NoticeKind | None]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    licence_id: Mapped[UUID] = mapped_column(ForeignKey("licences.id"))
    # Deferred, because a pre-trip notice is inserted before the operation that it starts.
    operation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("operations.id", deferrable=True, initially="DEFERRED"), index=True
    )
    vessel_id: Mapped[UUID | None] = mapped_column(ForeignKey("vessels.id"))
    fishery: Mapped[str | None]
    supersedes_id: Mapped[UUID | None] = mapped_column(ForeignKey("submissions.id"))
    submitted_at: Mapped[datetime]
    received_at: Mapped[datetime]
    # The request body without `id` and `submittedAt`. A replay must equal it.
    content: Mapped[dict[str, Any]]
    # Fields that the server adds at receipt, such as an amending notice's `oldPlace`.
    derived_content: Mapped[dict[str, Any]]
    flags: Mapped[list[str]]
    state: Mapped[SubmissionState]


class SubmissionEvent(Base):
    """An acknowledgement, query or reply. A trigger makes the table append-only."""

    __tablename__ = "submission_events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    submission_id: Mapped[UUID] = mapped_column(ForeignKey("submissions.id"), index=True)
    kind: Mapped[EventKind]
    actor_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    at: Mapped[datetime]
    note: Mapped[str | None]
